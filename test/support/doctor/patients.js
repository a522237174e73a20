import { shiftDate } from '#core/basics/dates.js';
import { generateJournal } from '../generateJournal.js';
import { createDice } from '../journal/dice.js';
import { addMcasRegimen } from '../journal/regimen.js';
import { threePhaseJournal } from '../journal/threePhaseDiet.js';
import { simulatedPerson } from '../people/index.js';
import { dayRecordsOf } from '../people/records.js';

/** Adds a record with an id of its own. */
export function addRow(records, table, fields) {
  const rows = (records[table] ??= []);
  rows.push({ id: `added-${table}-${String(rows.length).padStart(6, '0')}`, ...fields });
  return rows.at(-1);
}

/** Meals in the person's own words, logged late and in part. */
function untidyRecords(kind, { days, endDate, seed }) {
  const { journal } = simulatedPerson(kind, { seed, dayCount: days, to: endDate });
  return { ...generateJournal({ days, endDate, seed }), ...dayRecordsOf(journal), Factor: journal.factors };
}

function introduce(records, today, reason, profile) {
  Object.assign(records.Profile[0], { name: 'Test Patient', birthDate: '1986-02-17', ...profile });
  addRow(records, 'Appointment', { date: shiftDate(today, 2), reason });
  return records;
}

function newPatient(today) {
  const records = untidyRecords({ causes: ['load'] }, { days: 12, endDate: today, seed: 5 });
  Object.assign(records, { Tolerance: [], Reintroduction: [], ReintroCheck: [] });
  return introduce(records, today, 'Flushing and stomach trouble after meals', {
    conditions: ['unsure'],
    dietSince: null,
  });
}

function onTheDiet(today) {
  const records = threePhaseJournal({ endDate: today });
  const dice = createDice(3);
  for (const log of records.DayLog.filter(() => dice.chance(0.6))) {
    Object.assign(log, { stoolCount: dice.between(1, 3), bristolType: dice.between(3, 6) });
  }
  records.ReintroCheck.at(-1).note = 'Face burning after 20 minutes';
  addRow(records, 'TestResult', { date: shiftDate(today, -90), name: 'DAO', value: '<3', unit: 'U/ml', range: '>10' });
  for (const [back, value] of [
    [80, '64,5'],
    [3, '61'],
  ]) {
    addRow(records, 'TestResult', { date: shiftDate(today, -back), name: 'Weight', value, unit: 'kg' });
  }
  return introduce(records, today, 'Review after the three-phase diet');
}

/** Ten current medicines and a stopped one, constant fatigue, long flares, an emergency sign and six test results. */
function withMcas(today, { planned = true } = {}) {
  const base = untidyRecords({ causes: ['tomato', 'heat'] }, { days: 120, endDate: today, seed: 8 });
  const records = addMcasRegimen({ ...base, Dose: [] }, { planned });
  const add = (table, fields) => addRow(records, table, fields);
  const ago = (days) => shiftDate(today, -days);
  const others = {
    EpiPen: { kind: 'asNeeded', amount: '0.3 mg' },
    Ondansetron: { kind: 'asNeeded', amount: '4 mg' },
    Omalizumab: { kind: 'scheduled', everyDays: 28, slots: [{ key: 'a', time: '10:00', amount: '300 mg' }] },
  };
  for (const [name, regimen] of Object.entries(others)) {
    const { id: factorId } = add('Factor', { name, kind: 'medicine', position: 40 });
    if (planned) add('MedicinePlan', { factorId, startsOn: ago(119), ...regimen });
    for (const days of regimen.slots ? [119, 91, 63, 35, 7] : []) {
      add('Dose', { dayLogId: ago(days), factorId, time: '10:00', amount: '300 mg', rescue: false });
    }
  }
  for (const { date } of records.DayLog) {
    add('Symptom', { dayLogId: date, type: 'fatigue', intensity: 2, onset: '00:00', approximate: true, allDay: true });
  }
  for (const days of [75, 66, 48, 20]) {
    const note = 'Kept me off work';
    add('Symptom', { dayLogId: ago(days), type: 'hives', intensity: 5, onset: '14:10', durationMinutes: 3000, note });
  }
  add('Symptom', { dayLogId: ago(66), type: 'throatSwelling', intensity: 3, onset: '14:30' });
  const tryptase = { name: 'Tryptase', unit: 'µg/l', range: '<11,4' };
  [
    { date: ago(200), name: 'Total IgE', value: '88', unit: 'kU/l', range: '<100' },
    { date: ago(200), ...tryptase, value: '7,9', duringEpisode: false },
    { date: ago(66), ...tryptase, value: '19,2', duringEpisode: true, minutesAfterOnset: 90 },
    { date: ago(65), name: 'N-methylhistamine', value: '245', unit: 'µg/g', range: '30–200', duringEpisode: true },
    { date: ago(40), ...tryptase, value: '8,1', duringEpisode: false },
    { date: ago(5), name: 'Weight', value: '58', unit: 'kg' },
  ].forEach((result) => add('TestResult', result));
  const profile = { conditions: ['mcas'], diagnoses: 'POTS, hypermobile EDS', allergies: 'Aspirin, contrast dye' };
  return introduce(records, today, 'Is the higher dose of cromolyn working?', profile);
}

/** Invented people whose summaries differ most: their records for a given today, and the days to print. */
export const PATIENTS = {
  new: { recordsOn: newPatient, days: 14 },
  diet: { recordsOn: onTheDiet, days: 105 },
  mcas: { recordsOn: withMcas, days: 84 },
  mcasWithoutPlans: { recordsOn: (today) => withMcas(today, { planned: false }), days: 84 },
};
