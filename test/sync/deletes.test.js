import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealChanges } from '#core/meals/mealChanges.js';
import { removeRow } from '#core/sync/changes.js';
import { exported, restoreInto } from '../backup/support.js';
import { deleteOp } from '../support/apiClient.js';
import { everythingIn } from '../support/databases.js';
import { mealOn } from '../support/device.js';
import { DATE, NOTHING_WAITING, accountWithServer, syncInTurn } from './support.js';

const mealsOn = async ({ store }) => (await store.days(DATE, DATE))[0].meals;
const plateOn = async (device) =>
  (await mealsOn(device)).map(({ note, items }) => [note, ...items.map((item) => item.freeText)]);
const setAsideOn = ({ store }) => store.query('SELECT row FROM setAside');

/** Two devices that both hold one meal. Each action happens a minute after the last. */
async function twoDevices(t) {
  const { server, account, device } = await accountWithServer(t);
  const { clock } = server;
  clock.set(Date.now());
  const [a, b] = [await device({}, { now: clock.now }), await device({}, { now: clock.now })];
  const changes = mealOn(DATE, ['rice', 'peas']);
  const mealId = changes[0].rowId;
  await a.store.commit(changes);
  await syncInTurn(a, b);

  function act({ store }, list) {
    clock.advance(60_000);
    return store.commit(list);
  }
  async function editMeal(on, edit) {
    const [meal] = await mealsOn(on);
    return act(on, mealChanges(DATE, { ...meal, ...edit(meal) }, meal));
  }
  async function expectEverywhere(plates) {
    await syncInTurn(a, b, a, b, a);
    for (const each of [a, b, await device()]) {
      assert.deepEqual(await plateOn(each), plates);
      assert.deepEqual(await each.store.outbox.count(), NOTHING_WAITING);
    }
  }
  const addButter = (on, note) => editMeal(on, ({ items }) => ({ note, items: [...items, { freeText: 'butter' }] }));
  const deleteMeal = (on) => act(on, [removeRow('Meal', mealId)]);
  return { server, account, a, b, mealId, act, editMeal, addButter, deleteMeal, expectEverywhere };
}

for (const moment of ['after the Undo', 'between the delete and the Undo', 'before the delete, unseen']) {
  test(`an undone delete costs no edit that is sent ${moment}`, async (t) => {
    const { a, b, act, addButter, deleteMeal, expectEverywhere } = await twoDevices(t);
    await addButter(b, 'late');
    if (moment.startsWith('before')) await b.sync();
    const { undo } = await deleteMeal(a);
    await a.sync();
    if (!moment.startsWith('after')) await b.sync();
    await act(a, undo);
    await expectEverywhere([['late', 'rice', 'peas', 'butter']]);
    for (const { store } of [a, b]) assert.equal(await store.local.get('sync.kept'), null);
  });
}

for (const first of ['delete', 'edit']) {
  test(`a meal edited after its delete is kept whole and both devices say so (the ${first} arrives first)`, async (t) => {
    const { a, b, mealId, addButter, deleteMeal, expectEverywhere } = await twoDevices(t);
    await deleteMeal(a);
    await addButter(b);
    await (first === 'edit' ? b : a).sync();
    await expectEverywhere([[null, 'rice', 'peas', 'butter']]);
    for (const { store } of [a, b]) assert.deepEqual(await store.local.get('sync.kept'), [`Meal/${mealId}`]);
  });
}

test('a later delete wins, leaves nothing on the server, and after 30 days nothing on any device', async (t) => {
  const { server, a, b, addButter, deleteMeal, expectEverywhere } = await twoDevices(t);
  await addButter(b, 'felt sick');
  await deleteMeal(a);
  await expectEverywhere([]);
  assert.doesNotMatch(await everythingIn(server.db), /rice|peas|butter|felt sick/);
  server.clock.advance(31 * 86_400_000);
  await syncInTurn(a, b);
  assert.deepEqual([await setAsideOn(a), await setAsideOn(b)], [[], []]);
});

test('a delete that met no edit is erased at once, and no restore or repeated upload brings it back', async (t) => {
  const { a, b, deleteMeal, expectEverywhere } = await twoDevices(t);
  const bytes = await exported(a.store);
  await deleteMeal(a);
  await a.sync();
  for (const { store } of [a, b]) await restoreInto(store, bytes);
  await b.store.sync.startOver();
  await expectEverywhere([]);
  assert.deepEqual([await setAsideOn(a), await setAsideOn(b)], [[], []]);
});

test('a delete without a stamp beats a later edit, and Undo then makes the meal anew', async (t) => {
  const { account, a, b, mealId, act, addButter, deleteMeal, expectEverywhere } = await twoDevices(t);
  await account.push([deleteOp('Meal', mealId)]);
  const { undo } = await deleteMeal(a);
  await addButter(b);
  await expectEverywhere([]);
  await act(a, undo);
  await expectEverywhere([[null, 'rice', 'peas']]);
});

test('butter added on two devices is there once, also when it is added again after being taken out', async (t) => {
  const { a, b, editMeal, addButter, expectEverywhere } = await twoDevices(t);
  for (let round = 0; round < 2; round += 1) {
    for (const each of [a, b]) await addButter(each);
    await expectEverywhere([[null, 'rice', 'peas', 'butter']]);
    await editMeal(a, ({ items }) => ({ items: items.slice(0, 2) }));
    await expectEverywhere([[null, 'rice', 'peas']]);
  }
});
