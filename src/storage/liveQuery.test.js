import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { putRow, removeRow } from '#core/sync/changes.js';
import { DAY_TABLES } from '#core/journal/days.js';
import { mealOn, openTestStore } from '../../test/support/device.js';
import { createLiveQuery, sharedLiveQuery } from './liveQuery.js';

test('a live query runs again for its own tables only, until it is dropped', async () => {
  const store = await openTestStore();
  const query = createLiveQuery(store, () => store.count('Meal'), ['Meal']);
  const shown = [];
  const drop = query.subscribe(() => shown.push(query.getSnapshot()));
  assert.equal(query.getSnapshot(), undefined);

  await store.commit([putRow('Question', { text: 'Why?' })]);
  await store.commit(mealOn('2026-03-01'));
  await store.commit(mealOn('not a date')).catch(() => {});
  await settled();
  drop();
  await store.commit(mealOn('2026-03-01'));
  await settled();
  assert.deepEqual(shown, [0, 1]);
});

test('a query of some days runs again only when an entry enters, changes in or leaves them', async () => {
  const store = await openTestStore();
  const [inside, outside] = ['2026-03-01', '2026-03-02'];
  let runs = 0;
  createLiveQuery(store, async () => (runs += 1), DAY_TABLES, { to: inside }).subscribe(() => {});
  async function rerunsFor(changes) {
    const before = runs;
    await store.commit(changes);
    await settled();
    return runs - before;
  }
  const [meal, ...items] = mealOn(outside, ['rice', 'peas', 'cod']);
  const editItem = (amount) => [putRow('MealItem', { amount }, items[0].rowId)];
  const moveTo = (dayLogId) => [putRow('Meal', { dayLogId }, meal.rowId)];

  assert.equal(await rerunsFor([meal, ...items]), 0);
  assert.equal(await rerunsFor(editItem('a bowl')), 0);
  assert.equal(await rerunsFor(moveTo(inside)), 1);
  assert.equal(await rerunsFor(editItem('a cup')), 1);
  assert.equal(await rerunsFor([removeRow('MealItem', items[1].rowId)]), 1);
  assert.equal(await rerunsFor([putRow('DayLog', { date: inside, stress: 2 })]), 1);
  assert.equal(await rerunsFor(moveTo(outside)), 1);
  assert.equal(await rerunsFor([removeRow('Meal', meal.rowId)]), 0);
});

test('days and records that did not change stay the same objects, and an equal result is not announced', async () => {
  const store = await openTestStore();
  await store.commit([...mealOn('2026-03-02'), ...mealOn('2026-03-03')]);
  const query = createLiveQuery(store, () => store.days('2026-03-01', '2026-03-03'), DAY_TABLES);
  const shown = [];
  query.subscribe(() => shown.push(query.getSnapshot()));
  await store.commit(mealOn('2026-04-01'));
  await store.commit([...mealOn('2026-03-01'), ...mealOn('2026-03-03', ['oats'], { time: '07:00' })]);
  await settled();

  assert.equal(shown.length, 2);
  const [[second, third], [, secondAgain, thirdAgain]] = shown;
  assert.deepEqual(shown[1], await store.days('2026-03-01', '2026-03-03'));
  assert.equal(secondAgain, second);
  assert.equal(thirdAgain.meals[1], third.meals[0]);
  assert.equal(thirdAgain.symptoms, third.symptoms);
});

test('writes that land during a slow read cause one more run, which sees them all', async () => {
  const store = await openTestStore();
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const query = createLiveQuery(store, () => store.count('Meal').finally(() => slow), ['Meal']);
  const shown = [];
  query.subscribe(() => shown.push(query.getSnapshot()));
  for (let meal = 0; meal < 5; meal += 1) await store.commit(mealOn('2026-03-01'));
  finish();
  await settled();
  assert.deepEqual(shown, [0, 5]);
});

test('readers of the same thing share one read, until the last of them leaves', async () => {
  const store = await openTestStore();
  let runs = 0;
  const count = (_, table) => store.count(table).finally(() => (runs += 1));
  const queryOf = (table) => sharedLiveQuery(store, count, [table], [table]);
  const drops = [queryOf('Meal').subscribe(() => {})];
  await settled();
  drops.push(queryOf('Meal').subscribe(() => {}));
  assert.deepEqual([queryOf('Meal').getSnapshot(), queryOf('Symptom').getSnapshot()], [0, undefined]);

  drops.shift()();
  await store.commit(mealOn('2026-03-01'));
  await settled();
  assert.deepEqual([queryOf('Meal').getSnapshot(), runs], [1, 2]);
  drops.shift()();
  assert.equal(queryOf('Meal').getSnapshot(), undefined);
});

test('a reader that comes right after a write, or from another journal, gets no earlier result', async () => {
  const store = await openTestStore();
  const count = (journal) => journal.count('Meal').finally(settled);
  const shownIn = (journal) => sharedLiveQuery(journal, count, ['Meal']).getSnapshot();
  await new Promise((read) => sharedLiveQuery(store, count, ['Meal']).subscribe(read));
  assert.deepEqual([shownIn(store), shownIn(await openTestStore())], [0, undefined]);
  await store.commit(mealOn('2026-03-01'));
  assert.equal(shownIn(store), undefined);
});

test('a failed read throws, unless the store has been closed', async () => {
  const store = await openTestStore();
  const run = async () => {
    const query = createLiveQuery(store, () => store.query('SELECT * FROM missing'), []);
    query.subscribe(() => {});
    await settled();
    return query.getSnapshot();
  };
  await assert.rejects(run(), /no such table/);
  await store.close();
  assert.equal(await run(), undefined);
});
