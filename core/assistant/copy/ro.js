export default {
  urgentExtra:
    'Dacă ți s-a prescris un autoinjector cu adrenalină, folosește-l cum ți-a spus medicul. Nu aștepta un răspuns aici.',
  whenToCall:
    'Dacă tu sau cineva de lângă tine respiră, înghite ori vorbește greu, se umflă, simte că leșină sau se simte tot mai rău, sună acum la 112 (în UE) sau la numărul local de urgență.',
  guarded: {
    otherwise: 'Dacă nu este cazul:',
    unknown: 'Nu cunosc cuvântul „{{word}}”.',
    askAgain: 'Pentru o evaluare, întreabă doar despre aliment, de exemplu „{{food}}?”',
    ideas: 'Iată câteva idei de masă:',
    foods: 'Poți încerca: {{foods}}.',
  },
  rating: {
    safe: '{{name}}: evaluarea pentru tine este „sigur”.',
    moderate: '{{name}}: evaluarea pentru tine este „moderat”, deci rămâi la o porție mică.',
    avoid: '{{name}}: evaluarea pentru tine este „de evitat”.',
    unrated: '{{name}}: lista nu oferă o evaluare, așa că urmărește cum te simți după.',
  },
  ratingWord: { safe: 'sigur', moderate: 'moderat', avoid: 'de evitat', unrated: 'neevaluat' },
  without: '{{name}} fără {{foods}}',
  source: {
    own: 'Aceasta este toleranța ta personală, care înlocuiește evaluarea „{{listRating}}” din listă.',
    ownAndList: 'Toleranța ta personală și lista spun același lucru.',
    ownParts: 'Asta rezultă din toleranțele tale personale; lista singură spune „{{listRating}}”.',
  },
  allergy: 'Atenție: în profilul tău apare o alergie la {{foods}}, de care evaluarea pentru histamină nu ține cont.',
  cured:
    'Afumarea, maturarea, murarea, uscarea și conservarea cresc de obicei histamina. Lista nu are această formă, deci consider-o neevaluată. Ce urmează este despre alimentul simplu.',
  ratedFresh: 'Ce urmează este despre alimentul proaspăt gătit.',
  caution: {
    reaction:
      'Poți reacționa la un aliment indiferent de evaluarea lui. Notează masa și simptomul, iar dacă este puternic sau nou, spune-i medicului.',
    onlyHistamine:
      'Evaluările privesc doar histamina. Nu spun nimic despre alimente crude ori alterate, despre sarcină sau despre copii: pentru acestea, întreabă medicul.',
  },
  group: { safe: 'Sigur: {{foods}}.', moderate: 'Moderat: {{foods}}.', avoid: 'De evitat: {{foods}}.' },
  reason: {
    ingredients: 'Se face de obicei cu {{foods}}.',
    like: 'În listă are aceeași evaluare ca: {{food}}.',
    none: 'Lista nu semnalează nicio problemă.',
    unknown: 'Lista nu dă alt motiv decât experiența oamenilor cu acest aliment.',
  },
  journal: {
    eaten_one: 'Apare în jurnalul tău în {{count}} din ultimele 14 zile.',
    eaten_few: 'Apare în jurnalul tău în {{count}} din ultimele 14 zile.',
    eaten_other: 'Apare în jurnalul tău în {{count}} din ultimele 14 zile.',
  },
  instead: {
    some: 'Poți încerca în schimb: {{foods}}.',
    none: 'Nu știu ceva asemănător care să fie sigur pentru tine.',
  },
  unrated: {
    food: 'Nu am o evaluare pentru „{{name}}”, ceea ce nu înseamnă că este sigur.',
    near: 'Ai vrut să spui: {{foods}}?',
    advice:
      'Dacă este un fel de mâncare, întreabă-mă despre ingrediente. Îl poți nota și ca text liber, ca să vezi cum te simți.',
  },
  badDays: {
    nothingLogged:
      'Jurnalul tău nu are nimic din ultimele 14 zile. Notează mesele și simptomele câteva zile, apoi întreabă-mă din nou.',
    logged_one: 'Ai notat {{count}} din ultimele 14 zile.',
    logged_few: 'Ai notat {{count}} din ultimele 14 zile.',
    logged_other: 'Ai notat {{count}} din ultimele 14 zile.',
    none: 'Niciuna nu a avut un simptom de 4 sau mai mult.',
    some_one: 'A fost {{count}} zi proastă, cu un simptom de 4 sau mai mult ({{dates}}).',
    some_few: 'Au fost {{count}} zile proaste, cu un simptom de 4 sau mai mult ({{dates}}).',
    some_other: 'Au fost {{count}} de zile proaste, cu un simptom de 4 sau mai mult ({{dates}}).',
  },
  day: {
    nothing: 'Jurnalul tău nu are nimic pentru {{date}}.',
    symptoms: 'În ziua de {{date}} ai notat:',
    noSymptoms: 'În ziua de {{date}} nu ai notat niciun simptom.',
    symptom: '{{name}}, {{level}} din 5 ({{time}})',
    about: 'pe la {{time}}',
    allDay: 'toată ziua',
    earlier: 'a început într-o zi anterioară',
    meals: 'Mesele tale:',
    mealsBefore: 'Mesele din cele 24 de ore dinaintea celui mai puternic simptom:',
    mealsLater: 'Mesele de mai târziu din acea zi:',
    noMeals: 'Nu este notată nicio masă în cele 24 de ore dinaintea celui mai puternic simptom.',
    avoid: '{{name}} (de evitat)',
    sleepHours: 'Ore de somn: {{value}}.',
    stress: 'Stres: {{value}} din 5.',
    period: 'Ai fost la menstruație.',
    noProof: 'O singură zi nu arată o cauză.',
  },
  figures: {
    standingOut: 'Începând cu {{date}}, iese în evidență:',
    amongFoods: 'Dintre alimentele de mai sus, începând cu {{date}} iese în evidență:',
    onDay: 'Din ce a fost în acea zi, începând cu {{date}} iese în evidență:',
    compared: 'Începând cu {{date}}:',
    nothing: 'Începând cu {{date}}, nimic nu se deosebește de întâmplare.',
    noProof: 'Aceste cifre nu arată o cauză. Un test de reintroducere sau medicul tău îți poate spune mai mult.',
    recorded: 'În acea zi ai mai notat:',
    toTest: 'Merită testat în continuare: {{name}}. {{reason}}',
    nothingToTest:
      'Acum nu am un aliment de propus. Este nevoie de 14 zile notate, de câteva zile liniștite și să nu fie în curs un test sau o fază strictă.',
    noChange: 'Nu am găsit o fază de dietă sau un medicament cu acest nume pe care să le compar.',
  },
  tolerances: {
    own: 'Toleranțele tale personale.',
    more: 'Harta toleranțelor le arată pe toate.',
    none: 'Nu ai stabilit încă nicio toleranță personală. O poți face din pagina unui aliment.',
    list: 'Alimente din listă pe care să le eviți, în total: {{avoided}}. Cele mai multe sunt maturate, fermentate, afumate sau nu mai sunt proaspete. Întreabă-mă despre oricare.',
  },
  ideas: {
    any: 'Câteva mese în care fiecare aliment este sigur pentru tine:',
    breakfast: 'La micul dejun, doar cu alimente sigure pentru tine:',
    lunch: 'La prânz, doar cu alimente sigure pentru tine:',
    dinner: 'La cină, doar cu alimente sigure pentru tine:',
    snack: 'Ca gustare, doar cu alimente sigure pentru tine:',
    fresh: 'Pregătește totul proaspăt, fiindcă histamina se acumulează la păstrare.',
    none: 'Nu am găsit nimic care să ți se potrivească. Un dietetician te poate ajuta să mănânci variat.',
    noMore: 'Acestea au fost toate ideile mele. În „Alimente” găsești mai multe din care să alegi.',
  },
  topic: {
    crisis:
      'Îmi pare rău că îți este atât de greu. Te rog, vorbește acum cu cineva: un om de încredere, medicul tău sau o linie de criză. Dacă ai putea să îți faci rău, sună la 112 în UE sau la numărul local de urgență.',
    allergy:
      'Evaluarea pentru histamină nu spune nimic despre alergii. Nu mânca și nu testa un aliment la care ai alergie și întreabă medicul despre cele înrudite. Trece-ți alergiile în „Pregătire pentru medic”, la „Despre tine”, iar eu te voi avertiza și nu ți le voi propune.',
    unwell:
      'Îmi pare rău că nu te simți bine. Nu pot trata simptome: urmează planul primit de la medic și sună-l dacă sunt puternice, noi sau se agravează.',
    diet: 'O dietă strictă se ține puțin timp și sub supraveghere. Dacă mănânci doar câteva alimente sau slăbești, mergi curând la medic ori la un dietetician. Reintroducerile te ajută să recâștigi alimente, unul câte unul.',
    reintroduce:
      'Deschide alimentul în „Alimente” și alege „Începe o reintroducere”. Încerci o porție mică timp de 3–7 zile și notezi zilnic cum a fost. Nu testa niciodată acasă un aliment care ți-a dat o reacție severă sau la care ai alergie.',
    lookUp: 'În „Azi” vezi mesele fiecărei zile: mergi înapoi cu săgețile sau atinge lupa ca să cauți un aliment.',
    medical:
      'Nu pot pune un diagnostic și nu pot da sfaturi despre medicamente sau suplimente. Întreabă medicul sau farmacistul. Pregătirea pentru medic face din jurnalul tău un rezumat și o listă de întrebări.',
    leftovers:
      'Histamina se acumulează în mâncarea păstrată, mai ales în pește și carne, iar reîncălzirea nu o îndepărtează. Răcește și congelează resturile imediat, apoi decongelează-le repede.',
    restaurant:
      'Scanează meniul și îți ordonez preparatele. Mâncarea simplă, gătită pe loc, este cea mai ușoară alegere: cere sosurile separat și întreabă de supa de bază, oțet și marinade.',
    histamine:
      'Histamina este un mesager produs de organism, care se acumulează și în alimentele maturate, fermentate sau păstrate mult. Enzima DAO o descompune în intestin; în MCAS, mastocitele o eliberează prea ușor. Doar un medic poate spune dacă este cazul tău.',
    thanks: 'Cu plăcere.',
    standsOut: 'În „Tipare” vezi ce se deosebește de întâmplare, pe o perioadă mai lungă din jurnal.',
    factor:
      'Oamenii nu reacționează doar la mâncare: mulți vorbesc despre căldură, frig, stres, efort, somn scurt sau ciclu. Notează zilnic, iar „Tipare” va compara zilele cu și fără.',
    nextTest:
      '„Tipare” îți propune un aliment de testat când jurnalul este suficient. Nu testa niciodată acasă un aliment care ți-a dat o reacție severă.',
    change:
      'Jurnalul poate compara zilele de dinainte și de după începutul unei faze de dietă sau al unui medicament. Asta arată ce s-a schimbat, nu și de ce, așa că discută cu medicul înainte să schimbi un medicament.',
    unknown:
      'Nu am înțeles. Îți pot spune dacă un aliment ți se potrivește, cu ce să-l înlocuiești, ce să mănânci la o masă, ce a precedat o zi proastă, ce iese în evidență și ce să testezi în continuare. Pentru simptome și medicamente, întreabă medicul.',
  },
};
