export default {
  readme: `{{app}}: toate datele tale, exportate la {{date}}

Acestea sunt date despre sănătate și nu sunt criptate. Păstrează-le într-un loc privat.

Fiecare fișier CSV este un tabel și se deschide într-un program de calcul tabelar. Numărul de rânduri este în paranteze.

{{files}}

O celulă goală înseamnă „neînregistrat”, ceea ce nu este același lucru cu false (nu) sau 0.
Datele și orele sunt cele arătate de ceasul tău. dayLogId este data înregistrării.
Apostroful dinaintea unui text precum '- mâncărime îl împiedică să fie citit ca formulă sau ca dată.

journal.json conține exact aceleași date. Ca să îți readuci jurnalul, în orice cont, alege această arhivă ZIP
din Setări, Exportă toate datele, Restaurează. Modificările făcute în fișierele CSV nu sunt restaurate.
`,
  newerTable: 'Dintr-o aplicație mai nouă ({{table}})',
  table: {
    User: 'Cont',
    Profile: 'Profil',
    DayLog: 'Zile',
    Meal: 'Mese',
    MealItem: 'Alimente din mese',
    OwnFood: 'Alimente și preparate proprii',
    Correction: 'Interpretări corectate',
    Symptom: 'Simptome',
    Factor: 'Factori și medicamente',
    FactorValue: 'Înregistrări de factori',
    Dose: 'Doze',
    DoseMark: 'Doze omise',
    MedicinePlan: 'Planuri de administrare',
    Tolerance: 'Toleranțe personale',
    Reintroduction: 'Reintroduceri',
    ReintroCheck: 'Verificări zilnice',
    Phase: 'Fazele dietei',
    Reminder: 'Mementouri',
    Appointment: 'Consultații',
    Question: 'Întrebări pentru medic',
    Printout: 'Rezumate tipărite pentru consultații',
    TestResult: 'Rezultatele analizelor',
    WordChoice: 'Alegeri despre ce se omite din rezumat',
    ChatMessage: 'Mesaje cu asistentul',
    MenuScan: 'Meniuri scanate',
    Report: 'Rapoarte',
  },
};
