import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRow } from '#core/sync/changes.js';
import { assembleJournal, byField } from '#core/journal/days.js';
import { mealOn, openTestStore, watched } from '../../test/support/device.js';
import { generateJournal, toSyncOps } from '../../test/support/generateJournal.js';
import { createSqlite } from '../../test/support/sqliteAdapter.js';

test('a journal reads back exactly as it was written', async () => {
  const store = await openTestStore();
  const records = generateJournal({ days: 40, endDate: '2026-03-01' });
  await store.mergeIn(toSyncOps(records));
  const comparable = (journal) => ({
    ...journal,
    tolerances: journal.tolerances.sort(byField('id')),
    days: journal.days.map((day) => ({ ...day, factorValues: day.factorValues.sort(byField('id')) })),
  });
  const expected = comparable(assembleJournal(records));
  assert.deepEqual(comparable(await store.journal()), expected);

  const { days } = comparable(await store.journal({ from: '2026-02-27', to: '2026-02-28' }));
  assert.deepEqual(days, expected.days.slice(-3, -1));
});

test('records are found by value, list, range and null', async () => {
  const store = await openTestStore();
  const dose = (id, dayLogId, fields) => putRow('Dose', { dayLogId, factorId: 'antihistamine', ...fields }, id);
  await store.commit([
    dose('a', '2026-03-01', { rescue: true }),
    dose('b', '2026-03-02', { rescue: false }),
    dose('c', '2026-03-03', { amount: '10' }),
  ]);
  const found = async (where) =>
    (await store.records('Dose', where))
      .map(({ id }) => id)
      .sort()
      .join('');

  assert.equal(await found({ rescue: true }), 'a');
  assert.equal(await found({ rescue: false }), 'b');
  assert.equal(await found({ rescue: null, amount: '10' }), 'c');
  assert.equal(await found({ id: ['a', 'c', 'z'] }), 'ac');
  assert.equal(await found({ id: [] }), '');
  assert.equal(await found({ dayLogId: { from: '2026-03-02' } }), 'bc');
  assert.equal(await found({ dayLogId: { from: '2026-03-01', to: '2026-03-02' } }), 'ab');
  await assert.rejects(found({ day: '2026-03-01' }), /Dose has no field day/);
});

test('a child is hidden until its parent arrives', async () => {
  const store = await openTestStore();
  const [meal, item] = mealOn('2026-03-01');
  const shown = async () => [
    (await store.records('MealItem')).length,
    await store.count('MealItem'),
    (await store.exportRows('MealItem')).length,
  ];
  await store.commit([item]);
  assert.deepEqual(await shown(), [0, 0, 0]);
  await store.commit([meal]);
  assert.deepEqual(await shown(), [1, 1, 1]);
});

test('reading and saving a day never walks a whole table', async () => {
  const connection = await createSqlite().openDatabaseAsync('journal');
  const steps = [];
  async function explain(sql, params) {
    if (!params) return;
    steps.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
  }
  const store = await openTestStore({ connection: watched(connection, explain) });
  steps.length = 0;
  const { undo } = await store.commit(mealOn('2026-03-01'));
  await store.days('2026-03-01', '2026-03-01');
  await store.commit(undo);

  assert.ok(steps.some((step) => step.startsWith('SEARCH MealItem USING INDEX MealItem_mealId')));
  assert.deepEqual(
    steps.filter((step) => /^SCAN (?!json_each|CONSTANT ROW|\(subquery)/.test(step)),
    [],
  );
});
