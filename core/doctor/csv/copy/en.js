export default {
  column: {
    date: 'Date',
    time: 'Time',
    kind: 'Kind',
    name: 'Entry',
    value: 'Value',
    unit: 'Unit',
    details: 'Details',
    note: 'Note',
  },
  kind: {
    day: 'Day',
    meal: 'Meal',
    symptom: 'Symptom',
    factor: 'Factor',
    medicine: 'Medicine',
    reintroduction: 'Reintroduction',
  },
  unit: { hours: 'hours', scale: 'scale 1 to 5', reaction: 'reaction 0 to 5' },
};
