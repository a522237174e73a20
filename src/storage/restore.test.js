import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRow, removeRow } from '#core/sync/changes.js';
import { DEVICE_TABLES } from '#core/schema/tables.js';
import { mealOn, openTestStore } from '../../test/support/device.js';
import { generateJournal, toSyncOps } from '../../test/support/generateJournal.js';

const DATE = '2026-03-01';
const exported = async (store) => (await Promise.all(DEVICE_TABLES.map((table) => store.exportRows(table)))).flat();
const totals = ({ added, updated, unchanged, deleted }) => [added, updated, unchanged, deleted];

async function storeWithMeal() {
  const store = await openTestStore();
  const changes = mealOn(DATE, ['rice', 'peas']);
  await store.commit([...changes, putRow('DayLog', { date: DATE, stress: 2, sleepHours: 22 / 3 })]);
  return { store, mealId: changes[0].rowId, rows: await exported(store) };
}

test('a preview writes nothing, a restore queues what it adds, and a second one adds nothing', async () => {
  const { rows } = await storeWithMeal();
  const store = await openTestStore();
  const preview = await store.previewMerge([...rows, ...rows]);
  assert.deepEqual(totals(preview), [4, 0, 0, 0]);
  assert.equal(preview.tables.MealItem.added, 2);
  assert.deepEqual(await exported(store), []);

  assert.deepEqual(await store.mergeIn(rows), preview);
  assert.deepEqual(await exported(store), rows);
  assert.deepEqual(await store.outbox.count(), { pending: 2, failed: 0 });
  assert.deepEqual(totals(await store.mergeIn(rows)), [0, 0, 4, 0]);
});

test('a newer value is kept, and a missing one is filled in', async () => {
  const { rows } = await storeWithMeal();
  const store = await openTestStore({ now: () => Date.now() + 1000 });
  await store.commit([putRow('DayLog', { date: DATE, stress: 5 })]);
  assert.deepEqual(totals(await store.mergeIn(rows)), [3, 1, 0, 0]);
  const [{ stress, sleepHours }] = await store.records('DayLog');
  assert.deepEqual([stress, sleepHours], [5, 22 / 3]);
});

test('entries deleted since stay deleted and are counted, even a child never seen here', async () => {
  const { store, mealId, rows } = await storeWithMeal();
  await store.commit([removeRow('Meal', mealId)]);
  const unseen = { ...rows.find(({ table }) => table === 'MealItem'), rowId: 'unseen' };
  assert.deepEqual(totals(await store.mergeIn([...rows, unseen])), [0, 0, 1, 4]);
  assert.deepEqual(await store.query('SELECT id FROM Meal UNION ALL SELECT id FROM MealItem'), []);
});

test('one bad row refuses the whole restore', async () => {
  const { rows } = await storeWithMeal();
  const store = await openTestStore();
  const [day] = rows;
  const damaged = [
    [{ ...day, payload: { ...day.payload, stress: 7 } }, 'too_big'],
    [{ ...day, updatedAt: { ...day.updatedAt, stress: 'yesterday' } }, 'bad_value'],
    [{ ...day, rowId: '2026-03-09' }, 'bad_value'],
    [{ ...day, table: 'outbox' }, 'unknown_table'],
    [{ table: 'Meal', rowId: 'm', op: 'delete' }, 'bad_value'],
  ];
  for (const [row, code] of damaged)
    await assert.rejects(store.mergeIn([...rows, row]), ({ problem }) => problem.code === code);
  assert.deepEqual(await exported(store), []);
});

test('an export pages through a table without gaps or repeats', async () => {
  const store = await openTestStore();
  await store.commit(mealOn(DATE, Array(5).fill('rice')));
  const first = await store.exportRows('MealItem', { limit: 3 });
  const second = await store.exportRows('MealItem', { after: first.at(-1).rowId, limit: 3 });
  assert.deepEqual([first.length, second.length], [3, 2]);
  assert.deepEqual([...first, ...second], await store.exportRows('MealItem'));
});

test('a long restore reports its progress, and a bad row on its last page undoes the earlier ones', async () => {
  const rows = toSyncOps(generateJournal({ days: 70, endDate: DATE }));
  const store = await openTestStore();
  await assert.rejects(store.mergeIn([...rows, { ...rows[0], rowId: 'no id' }]));
  assert.deepEqual([await exported(store), await store.outbox.count()], [[], { pending: 0, failed: 0 }]);

  const progress = [];
  assert.equal((await store.mergeIn(rows, (done) => progress.push(done))).added, rows.length);
  assert.deepEqual(progress.slice(0, 3), [0, 500 / rows.length, 1000 / rows.length]);
});
