import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRows } from '#core/backup/index.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { changesForChoices, changesToAnswer, changesToSetAmount } from '#core/factors/index.js';
import { TABLE_NAMES } from '#core/schema/tables.js';
import { mealOn, openTestStore } from '../support/device.js';
import { generateJournal } from '../support/generateJournal.js';
import { csvRecords, exported, storeHolding, unzipped } from './support.js';

const DATE = '2026-05-27';

async function filesAfter(changes, options) {
  const store = await openTestStore();
  await store.commit(changes);
  return unzipped(await exported(store, options));
}

test('the ZIP has a CSV for each table with the rows that the app counts, journal.json and a README', async () => {
  const records = generateJournal({ days: 120, endDate: DATE });
  const store = await storeHolding(records);
  const files = await unzipped(await exported(store));
  const counts = await countRows(store);

  const tables = ['User', ...TABLE_NAMES];
  assert.deepEqual(Object.keys(files), [...tables.map((table) => `${table}.csv`), 'journal.json', 'README.txt']);
  for (const table of tables) assert.equal(csvRecords(files[`${table}.csv`]).length, counts[table], table);
  assert.equal(counts.MealItem, records.MealItem.length);
  assert.equal(JSON.parse(files['journal.json']).tables.MealItem.length, records.MealItem.length);
  assert.match(files['README.txt'], new RegExp(`Meal.csv \\(${records.Meal.length}\\): Meals`));
});

test('625 entries, none of them synced, are 625 rows; a deleted one is not among them', async () => {
  const store = await openTestStore();
  const meals = Array.from({ length: 626 }, () => mealOn(DATE));
  await store.commit(meals.flat());
  await store.commit([removeRow('Meal', meals[0][0].rowId)]);
  const files = await unzipped(await exported(store));
  assert.equal(new Set(csvRecords(files['Meal.csv']).map(({ id }) => id)).size, 625);
  assert.equal(csvRecords(files['MealItem.csv']).length, 625);
});

test('a symptom at 02:00 keeps its day and time', async () => {
  const files = await filesAfter([putRow('Symptom', { dayLogId: DATE, type: 'hives', intensity: 4, onset: '02:00' })]);
  const [{ dayLogId, onset }] = csvRecords(files['Symptom.csv']);
  assert.deepEqual([dayLogId, onset], [DATE, '02:00']);
});

test('notes stay text in the CSV, and exact in journal.json', async () => {
  const notes = ['Käse, brânză, 50 µg', 'a, "b"\nc', '=1+1', '- itchy', '<b>x</b>'];
  const files = await filesAfter(
    notes.map((note, index) => putRow('Appointment', { date: DATE, reason: note }, `a${index}`)),
  );
  assert.ok(files['Appointment.csv'].startsWith('\ufeffid,'));
  assert.deepEqual(
    csvRecords(files['Appointment.csv']).map(({ reason }) => reason),
    [notes[0], notes[1], "'=1+1", "'- itchy", notes[4]],
  );
  assert.deepEqual(
    JSON.parse(files['journal.json']).tables.Appointment.map(({ fields }) => fields.reason),
    notes,
  );
});

test('no, zero, a half and not recorded stay apart, in the style of the language', async () => {
  const files = await filesAfter(
    [
      ...changesForChoices(['coffee']),
      ...changesToAnswer('2026-05-01', 'coffee', false),
      ...changesToSetAmount('2026-05-02', 'coffee', 0),
      ...changesToSetAmount('2026-05-03', 'coffee', 0.5),
      ...changesToAnswer('2026-05-04', 'coffee', null),
    ],
    { locale: 'de' },
  );
  assert.deepEqual(
    csvRecords(files['FactorValue.csv'], ';').map(({ present, amount }) => `${present}|${amount}`),
    ['false|', 'false|0', 'true|0,5', '|'],
  );
  assert.match(files['README.txt'], /Gesundheitsdaten/);
});

test('the account record is exported without anything secret', async () => {
  const files = await filesAfter([], { user: { id: 'u1', subscription: 'active', token: 'hush', credential: 'hush' } });
  assert.equal(csvRecords(files['User.csv'])[0].subscription, 'active');
  assert.doesNotMatch(Object.values(files).join(), /hush/);
});

test('progress only rises, from the first page to the end', async () => {
  const steps = [];
  await exported(await storeHolding(generateJournal({ days: 120 })), { onProgress: (done) => steps.push(done) });
  assert.ok(steps[0] < 0.1 && steps.at(-1) === 1 && new Set(steps).size > 10);
  assert.deepEqual(
    steps,
    [...steps].sort((a, b) => a - b),
  );
});
