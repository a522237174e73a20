import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { mealOn, openTestStore } from '../../test/support/device.js';
import { createDraft, readDraftKeys } from './draft.js';

async function opened(store) {
  const draft = createDraft(store, 'meal');
  draft.subscribe(() => {});
  await settled();
  return draft;
}

const saving = (store, changes) => (ends) => store.commit(changes, { ends }).then(Boolean, () => false);

test('a draft is written from its first change until it is cleared', async () => {
  const store = await openTestStore();
  const draft = await opened(store);
  assert.equal(draft.getSnapshot(), null);

  for (const note of ['r', 'ri', 'rice']) draft.set({ note });
  assert.deepEqual([draft.getSnapshot(), draft.isResumed()], [{ note: 'rice' }, false]);
  await settled();
  const again = await opened(store);
  assert.deepEqual([again.getSnapshot(), again.isResumed()], [{ note: 'rice' }, true]);
  assert.deepEqual([await readDraftKeys(store, 'me'), await readDraftKeys(store, 'eal')], [['meal'], []]);

  draft.set({ note: 'rice and' });
  draft.set({ note: 'rice and peas' });
  draft.clear();
  assert.equal((await opened(store)).getSnapshot(), null);
  assert.equal((await opened(store)).getSnapshot(), null);
});

test('the disk never holds both a meal and its draft, even with keystrokes still being written', async () => {
  const store = await openTestStore();
  const draft = await opened(store);
  const afterEachWrite = [];
  const held = `SELECT (SELECT count(*) FROM Meal) + (SELECT count(*) FROM local WHERE key = 'draft:meal') AS copies`;
  store.watch(['Meal', 'local:draft:meal'], () => afterEachWrite.push(store.query(held, [])));

  for (const note of ['r', 'ri', 'rice']) draft.set({ note });
  assert.equal(await draft.endWith(saving(store, mealOn('2026-03-01'))), true);
  await settled();
  assert.deepEqual((await Promise.all(afterEachWrite)).flat(), [{ copies: 1 }, { copies: 1 }]);
  assert.deepEqual([await store.count('Meal'), (await opened(store)).getSnapshot()], [1, null]);
});

test('a save that fails keeps the draft, with its last keystroke', async () => {
  const store = await openTestStore();
  const draft = await opened(store);
  for (const note of ['r', 'ri', 'rice']) draft.set({ note });
  assert.equal(await draft.endWith(saving(store, mealOn('not a date'))), false);
  await settled();
  assert.deepEqual((await opened(store)).getSnapshot(), { note: 'rice' });
});
