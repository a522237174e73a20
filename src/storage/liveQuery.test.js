import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { putRow } from '#core/changes.js';
import { mealOn, openTestStore } from '../../test/support/device.js';
import { createDraft } from './draft.js';
import { createLiveQuery } from './liveQuery.js';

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

test('a draft is written from its first change until it is cleared', async () => {
  const store = await openTestStore();
  async function opened() {
    const draft = createDraft(store, 'meal');
    draft.subscribe(() => {});
    await settled();
    return draft;
  }
  const draft = await opened();
  assert.equal(draft.getSnapshot(), null);

  for (const note of ['r', 'ri', 'rice']) draft.set({ note });
  assert.deepEqual(draft.getSnapshot(), { note: 'rice' });
  await settled();
  assert.deepEqual((await opened()).getSnapshot(), { note: 'rice' });

  draft.set({ note: 'rice and' });
  draft.set({ note: 'rice and peas' });
  draft.clear();
  assert.equal((await opened()).getSnapshot(), null);
  assert.equal((await opened()).getSnapshot(), null);
});
