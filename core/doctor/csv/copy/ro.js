export default {
  column: {
    date: 'Data',
    time: 'Ora',
    kind: 'Tip',
    name: 'Înregistrare',
    value: 'Valoare',
    unit: 'Unitate',
    details: 'Detalii',
    note: 'Notă',
  },
  kind: {
    day: 'Zi',
    meal: 'Masă',
    symptom: 'Simptom',
    factor: 'Factor',
    medicine: 'Medicament',
    reintroduction: 'Reintroducere',
  },
  unit: { hours: 'ore', scale: 'scala de la 1 la 5', reaction: 'reacție de la 0 la 5' },
};
