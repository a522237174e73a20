import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRow, removeRow } from '#core/sync/changes.js';
import { nextStamp } from '#core/sync/stamps.js';
import { mealOn, openTestStore } from '../../test/support/device.js';
import { createSqlite } from '../../test/support/sqliteAdapter.js';

const DATE = '2026-03-01';
const setDay = (fields) => [putRow('DayLog', { date: DATE, ...fields })];
const dayIn = async (store) => (await store.days(DATE, DATE))[0];
const stampsIn = async (store, table) => (await store.exportRows(table))[0].updatedAt;
const pendingIn = async (store) => (await store.outbox.count()).pending;

test('a meal with its items and its new day is one pending entry, however often it is edited', async () => {
  const store = await openTestStore();
  const [meal, item] = mealOn(DATE);
  await store.commit([meal, item]);
  await store.commit([putRow('Meal', { note: 'cold' }, meal.rowId)]);
  await store.commit([putRow('MealItem', { amount: '1 cup' }, item.rowId)]);
  assert.equal(await store.count('DayLog'), 1);
  assert.equal(await pendingIn(store), 1);

  await store.commit(setDay({ stress: 2 }));
  await store.commit(setDay({ energy: 4 }));
  assert.equal(await pendingIn(store), 2);
});

test('only a changed field gets a new stamp, and an unchanged save writes nothing', async () => {
  const store = await openTestStore();
  await store.commit(setDay({ stress: 2, energy: 3 }));
  const before = await stampsIn(store, 'DayLog');
  await store.commit(setDay({ stress: 2, energy: 4, transit: null, sleepHours: undefined }));
  const after = await stampsIn(store, 'DayLog');
  assert.deepEqual({ ...after, energy: before.energy }, before);
  assert.ok(after.energy > before.energy);

  const queue = await store.query('SELECT * FROM outbox');
  assert.deepEqual(await store.commit([...setDay({ energy: 4 }), removeRow('Meal', 'never-made')]), { undo: [] });
  assert.deepEqual(await store.query('SELECT * FROM outbox'), queue);
});

test('fields that belong together are stamped together', async () => {
  const store = await openTestStore();
  await store.commit([putRow('Reintroduction', { foodId: 'egg', startDate: DATE, days: 3, status: 'active' }, 'r')]);
  await store.commit([putRow('Reintroduction', { status: 'abandoned' }, 'r')]);
  const { status, verdict, days } = await stampsIn(store, 'Reintroduction');
  assert.equal(status, verdict);
  assert.ok(status > days);
});

test('a bad change names its problem, and nothing of the action is saved', async () => {
  const store = await openTestStore();
  const refusals = [
    [setDay({ stress: 6 })[0], { code: 'too_big', field: 'stress', limit: 5 }],
    [setDay({ mood: 1 })[0], { code: 'unknown_field', field: 'mood' }],
    [putRow('Symptom', { dayLogId: DATE, type: 'hives', onset: '09:00' }), { code: 'required', field: 'intensity' }],
    [putRow('Question', { text: 'a\0b' }), { code: 'bad_text', field: 'text' }],
    [putRow('Report', { kind: 'weekly' }), { code: 'server_owned' }],
    [removeRow('DayLog', DATE), { code: 'keyed_delete' }],
  ];
  for (const [change, problem] of refusals) {
    await assert.rejects(store.commit([...mealOn(DATE), change]), { problem: { table: change.table, ...problem } });
  }
  assert.deepEqual(await store.days(DATE, DATE), []);
  assert.equal(await pendingIn(store), 0);
});

test('saving into a deleted entry is refused rather than silently lost', async () => {
  const store = await openTestStore();
  const [meal] = mealOn(DATE);
  await store.commit([meal]);
  await store.commit([removeRow('Meal', meal.rowId)]);
  for (const change of [meal, putRow('MealItem', { mealId: meal.rowId, freeText: 'rice' })]) {
    await assert.rejects(store.commit([change]), { problem: { table: change.table, code: 'deleted' } });
  }
});

test('a full disk fails the whole action, and the same action saves once there is room', async () => {
  const connection = await createSqlite().openDatabaseAsync('journal');
  const store = await openTestStore({ connection });
  await store.commit(setDay({ stress: 2 }));
  const feast = mealOn(DATE, Array(200).fill('rice'));

  await connection.execAsync('PRAGMA max_page_count = 1');
  await assert.rejects(store.commit(feast), /disk is full/);
  assert.deepEqual((await dayIn(store)).meals, []);
  assert.equal(await pendingIn(store), 1);

  await connection.execAsync('PRAGMA max_page_count = 100000');
  await store.commit(feast);
  assert.equal((await dayIn(store)).meals[0].items.length, 200);
});

test('actions started at once do not share a transaction', async () => {
  const store = await openTestStore();
  const outcomes = await Promise.allSettled(
    [2, 9, 3].map((stress) => store.commit([...mealOn(DATE), ...setDay({ stress })])),
  );
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.equal(await store.count('Meal'), 2);
});

test('undo brings a deleted meal back with its items, under new ids until a server has said that it can keep them', async () => {
  const store = await openTestStore();
  const changes = mealOn(DATE, ['rice', 'Käse 🧀'], { note: 'late' });
  await store.commit(changes);
  const { undo } = await store.commit([removeRow('Meal', changes[0].rowId)]);
  assert.deepEqual(await store.query('SELECT id FROM MealItem'), []);

  await store.commit(undo);
  const [meal] = (await dayIn(store)).meals;
  assert.deepEqual([meal.note, ...meal.items.map((item) => item.freeText)], ['late', 'rice', 'Käse 🧀']);
  assert.ok([meal, ...meal.items].every(({ id }) => changes.every(({ rowId }) => rowId !== id)));
});

test('undo brings back a keyed child under its new parent', async () => {
  const store = await openTestStore();
  await store.commit([
    putRow('Reintroduction', { foodId: 'egg', startDate: DATE, days: 3, status: 'active' }, 'r'),
    putRow('ReintroCheck', { reintroductionId: 'r', dayIndex: 1, ate: true }),
  ]);
  await store.commit((await store.commit([removeRow('Reintroduction', 'r')])).undo);
  const [{ id, checks }] = (await store.journal()).reintroductions;
  assert.deepEqual(
    checks.map((check) => [check.id, check.ate]),
    [[`${id}/1`, true]],
  );
});

test('undo removes what was added, restores what was replaced, and leaves later edits of other fields', async () => {
  const store = await openTestStore();
  await store.commit(setDay({ stress: 2 }));
  const { undo } = await store.commit([
    ...mealOn(DATE),
    ...setDay({ stress: 5, noSymptoms: true }),
    putRow('Factor', { name: 'Sauna' }, 'sauna'),
    putRow('FactorValue', { dayLogId: DATE, factorId: 'sauna', present: true }),
  ]);
  await store.commit(setDay({ energy: 1 }));
  await store.commit(undo);

  const { log, meals, factorValues } = await dayIn(store);
  assert.deepEqual([log.stress, log.noSymptoms, log.energy, meals, factorValues[0].present], [2, null, 1, [], null]);
  assert.equal((await store.records('Factor'))[0].archived, true);
});

test("a food's unsent edit survives when its meal's delete is undone first, and its own removal later", async () => {
  const store = await openTestStore();
  const pull = (...rows) =>
    store.sync.savePulled({ rows, since: 'x', more: false, serverTime: Date.now(), schema: 's' });
  const [meal, item] = mealOn(DATE);
  await store.commit([meal, item]);
  const [asSent] = await store.exportRows('MealItem');
  await store.commit([putRow('MealItem', { amount: '1 cup' }, item.rowId)]);
  const { undo } = await store.commit([removeRow('Meal', meal.rowId)]);

  const [deletedAt, editedAt] = [60_000, 120_000].map((later) => nextStamp(Date.now() + later));
  await pull({ table: 'MealItem', rowId: item.rowId, op: 'delete', deletedAt });
  await store.commit(undo);
  assert.equal(await store.count('MealItem'), 0);
  await pull({ ...asSent, deletedAt, editedAt });
  assert.equal((await dayIn(store)).meals[0].items[0].amount, '1 cup');
});
