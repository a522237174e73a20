export default {
  phase: { start: '{{name}} begonnen', stop: '{{name}} beendet' },
  medicine: {
    start: '{{name}} begonnen, {{regimen}}',
    change: '{{name}} geändert auf {{regimen}} (vorher: {{before}})',
    stop: '{{name}} abgesetzt',
    asRecorded: '{{text}}, laut den erfassten Einnahmen',
  },
  tested: 'Wiedereinführung von {{food}}',
  before: 'Vorher',
  since: 'Seitdem',
  measure: {
    symptomDays: 'Tage mit Symptomen',
    badDays: 'Schlechte Tage',
    flares: 'Schübe',
    rescueDoses: 'Einnahmen bei Bedarf',
  },
  outOf: 'von {{count}}',
  inDays_one: 'an {{count}} Tag',
  inDays_other: 'in {{count}} Tagen',
  spans_one: 'Der Tag davor ({{before}}) wird mit dem Tag seitdem ({{since}}) verglichen.',
  spans_other:
    'Die {{count}} Tage davor ({{before}}) werden mit {{count}} Tagen seitdem ({{since}}) verglichen. Nur erfasste Tage zählen.',
  row: '{{label}}: vorher {{before}}, seitdem {{since}}.',
  tooShort_one:
    'Zu wenig für einen Vergleich: Das umfasst nur {{count}} Tag, und nötig sind {{fewest}} erfasste Tage auf jeder Seite.',
  tooShort_other:
    'Zu wenig für einen Vergleich: Das umfasst nur {{count}} Tage, und nötig sind {{fewest}} erfasste Tage auf jeder Seite.',
  tooFewLogged:
    'Zu wenig für einen Vergleich: Nötig sind {{fewest}} erfasste Tage auf jeder Seite, und das Tagebuch hat vorher {{before}} und seitdem {{since}}.',
  alsoChanged: 'In dieser Zeit ebenfalls geändert',
  uneven:
    'Die beiden Zeiträume sind nicht gleich vollständig erfasst. Schon das kann die Zahlen verschieben. Tage mit einer Angabe zu Symptomen: vorher {{before}}, seitdem {{since}}.',
  caution:
    'Ein Schub erreicht Stärke 4 oder 5 oder hat ein Notfallzeichen. Das sind Zählungen. Sie zeigen nicht, woher ein Unterschied kommt. Viele beginnen eine Behandlung, wenn es ihnen am schlechtesten geht, und erholen sich dann ohnehin.',
};
