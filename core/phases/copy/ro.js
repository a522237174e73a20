export default {
  phase: { start: '{{name}} – început', stop: '{{name}} – sfârșit' },
  medicine: {
    start: '{{name}} – început, {{regimen}}',
    change: '{{name}} – schimbat la {{regimen}} (înainte: {{before}})',
    stop: '{{name}} – oprit',
    asRecorded: '{{text}}, după dozele notate',
  },
  tested: 'Reintroducere – {{food}}',
  before: 'Înainte',
  since: 'De atunci',
  measure: { symptomDays: 'Zile cu simptome', badDays: 'Zile proaste', flares: 'Pusee', rescueDoses: 'Doze la nevoie' },
  outOf: 'din {{count}}',
  inDays_one: 'într-o zi',
  inDays_few: 'în {{count}} zile',
  inDays_other: 'în {{count}} de zile',
  spans_one: 'Ziua dinainte ({{before}}) este comparată cu ziua de după ({{since}}).',
  spans_few:
    'Cele {{count}} zile dinainte ({{before}}) sunt comparate cu {{count}} zile de atunci ({{since}}). Contează doar zilele notate.',
  spans_other:
    'Cele {{count}} de zile dinainte ({{before}}) sunt comparate cu {{count}} de zile de atunci ({{since}}). Contează doar zilele notate.',
  row: '{{label}}: {{before}} înainte, {{since}} de atunci.',
  tooShort_one:
    'Prea puțin pentru o comparație: este vorba de o singură zi, și e nevoie de {{fewest}} zile notate de fiecare parte.',
  tooShort_few:
    'Prea puțin pentru o comparație: sunt doar {{count}} zile, și e nevoie de {{fewest}} zile notate de fiecare parte.',
  tooShort_other:
    'Prea puțin pentru o comparație: sunt doar {{count}} de zile, și e nevoie de {{fewest}} zile notate de fiecare parte.',
  tooFewLogged:
    'Prea puțin pentru o comparație: e nevoie de {{fewest}} zile notate de fiecare parte, iar jurnalul are {{before}} înainte și {{since}} de atunci.',
  alsoChanged: 'Alte schimbări din această perioadă',
  uneven:
    'Cele două perioade nu sunt notate la fel de complet, ceea ce poate schimba cifrele. Zile cu un răspuns despre simptome: {{before}} înainte, {{since}} de atunci.',
  caution:
    'Un puseu atinge intensitatea 4 sau 5 ori are un semn de urgență. Acestea sunt doar cifre și nu arată de unde vine o diferență. Mulți încep un tratament când le este cel mai rău și apoi se simt oricum mai bine.',
};
