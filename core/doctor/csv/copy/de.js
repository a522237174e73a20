export default {
  column: {
    date: 'Datum',
    time: 'Uhrzeit',
    kind: 'Art',
    name: 'Eintrag',
    value: 'Wert',
    unit: 'Einheit',
    details: 'Details',
    note: 'Notiz',
  },
  kind: {
    day: 'Tag',
    meal: 'Mahlzeit',
    symptom: 'Symptom',
    factor: 'Faktor',
    medicine: 'Medikament',
    reintroduction: 'Wiedereinführung',
  },
  unit: { hours: 'Stunden', scale: 'Skala 1 bis 5', reaction: 'Reaktion 0 bis 5' },
};
