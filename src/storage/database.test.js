import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealOn, openTestStore, watched } from '../../test/support/device.js';
import { createSqlite } from '../../test/support/sqliteAdapter.js';

const DATE = '2026-03-01';

async function openWatched(sqlite = createSqlite()) {
  const statements = [];
  const connection = watched(await sqlite.openDatabaseAsync('journal'), (sql) => statements.push(sql));
  return { store: await openTestStore({ connection }), statements };
}

test('reads that are made together share one statement', async () => {
  const { store, statements } = await openWatched();
  await store.commit(mealOn(DATE, ['rice', 'peas']));
  statements.length = 0;
  const [days, items, draft] = await Promise.all([
    store.days(DATE, DATE),
    store.count('MealItem'),
    store.local.get('a'),
  ]);
  assert.deepEqual([days[0].meals.length, items, draft, statements.length], [1, 2, null, 1]);
});

test('a read sees the writes that were asked for before it, and none after', async () => {
  const { store } = await openWatched();
  const counts = [store.count('Meal')];
  for (const meal of [mealOn(DATE), mealOn(DATE)]) {
    store.commit(meal);
    counts.push(store.count('Meal'));
  }
  assert.deepEqual(await Promise.all(counts), [0, 1, 2]);
});

test('a statement runs again after it failed, and after many others have displaced it', async () => {
  const { store } = await openWatched();
  const parse = async (text) => (await store.query('SELECT json(?) AS value', [text]))[0].value;
  await assert.rejects(parse('{'));
  assert.equal(await parse('1'), '1');
  for (let other = 0; other < 300; other += 1) await store.query(`SELECT ${other}`);
  assert.equal(await parse('2'), '2');
});

test('an unchanged file opens with its settings and one read', async () => {
  const sqlite = createSqlite();
  await (await openWatched(sqlite)).store.close();
  assert.equal((await openWatched(sqlite)).statements.length, 2);
});
