import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toleranceChange } from '#core/foods/index.js';
import { toggledInReading } from '#core/meals/corrections.js';
import { mergeChanges, nameProblem, ownFoodChanges } from '#core/meals/ownFoodChanges.js';
import { nameOfFood, ownFoodsInUse } from '#core/meals/ownFoods.js';
import { personalRater } from '#core/meals/personalReader.js';
import { putRow } from '#core/sync/changes.js';
import { readItemsNaming } from '../src/storage/queries/meals.js';
import { mealOn, openTestStore } from './support/device.js';

const listed = (...ids) => ids.map((foodId) => ({ foodId }));

/** What the screens do with a store. */
function kitchenOf(store) {
  const rater = async () => personalRater(await store.journal(), 'en');
  const eaten = async (ownId) => readItemsNaming(store, ownId, await rater());
  return {
    store,
    rater,
    async save(form) {
      const changes = ownFoodChanges(form, await store.records('OwnFood'), await eaten(form.ownId));
      await store.commit(changes);
      return changes[0].rowId;
    },
    async merge(ownId, targetId) {
      const [food] = await store.records('OwnFood', { ownId });
      return store.commit(mergeChanges(food, targetId, await store.journal(), await eaten(ownId)));
    },
    async toggle(freeText, foodId) {
      await store.commit([toggledInReading(freeText, (await rater()).read({ freeText }).foodIds, foodId, 'en')]);
    },
    async meals() {
      const { read } = await rater();
      const items = (await store.journal()).days.flatMap((day) => day.meals).flatMap((meal) => meal.items);
      return items.map((item) => `${item.freeText ?? '-'}: ${read(item).foodIds.join(' ')}`);
    },
  };
}

const openKitchen = async () => kitchenOf(await openTestStore());

test('a dish explains the entries that named it before, and a new recipe leaves them as eaten', async () => {
  const { store, save, meals } = await openKitchen();
  await store.commit(mealOn('2027-01-01', ['grans special', 'Gran’s special with bread']));
  const ownId = await save({ name: 'Gran’s special', items: listed('tomato', 'beef') });
  await save({ ownId, name: 'Gran’s special', items: listed('pumpkin', 'beef') });
  await store.commit(mealOn('2027-01-02', ['Gran’s special']));
  assert.deepEqual(await meals(), [
    'grans special: tomato beef',
    'Gran’s special with bread: tomato beef bread',
    'Gran’s special: pumpkin beef',
  ]);

  await save({ ownId, name: 'Sunday pot', items: listed('lamb'), fixesPast: true });
  assert.deepEqual(await meals(), ['Sunday pot: lamb', 'Gran’s special with bread: lamb bread', 'Sunday pot: lamb']);
  assert.equal(nameOfFood(ownId, 'de', await store.records('OwnFood')), 'Sunday pot');
});

test('a dish is rated by its ingredients, is safe only if all are known, and its own verdict replaces them', async () => {
  const { store, save, rater } = await openKitchen();
  const ratingOf = async (foodId) => (await rater()).rate({ foodId }).rating;
  const red = await save({ name: 'Red bowl', items: listed('rice', 'tomato') });
  const white = await save({ name: 'White bowl', items: listed('rice') });
  const odd = await save({ name: 'Odd bowl', items: [{ freeText: 'White bowl' }, { freeText: 'zorblax' }] });
  assert.deepEqual(await Promise.all([red, white, odd].map(ratingOf)), ['avoid', 'safe', 'unrated']);
  assert.deepEqual((await rater()).read({ freeText: 'red bowl without tomatoes' }).foodIds, ['rice']);
  await store.commit([toleranceChange(red, 'tolerated', 'manual'), toleranceChange('rice', 'reaction', 'manual')]);
  assert.deepEqual(await Promise.all([red, white, odd].map(ratingOf)), ['safe', 'avoid', 'avoid']);
});

test('a merge hands over meals, tests and the stricter verdict, and can be undone', async () => {
  const { store, save, merge, meals, rater } = await openKitchen();
  const old = await save({ name: 'Bowl one', items: listed('rice') });
  const kept = await save({ name: 'Bowl two', items: listed('millet') });
  await store.commit([
    ...mealOn('2027-01-01', ['Bowl one']),
    toleranceChange(old, 'reaction', 'manual'),
    toleranceChange(kept, 'tolerated', 'manual'),
    putRow('Reintroduction', { foodId: old, startDate: '2027-01-01', days: 3, status: 'active' }),
  ]);
  const { undo } = await merge(old, kept);
  const { tolerances, reintroductions } = await store.journal();
  assert.deepEqual(await meals(), ['Bowl two: rice']);
  assert.deepEqual(
    tolerances.map(({ foodId, verdict }) => [foodId, verdict]),
    [[kept, 'reaction']],
  );
  assert.equal(reintroductions[0].foodId, kept);
  assert.deepEqual((await rater()).read({ freeText: 'bowl one' }).ownIds, [kept]);

  await store.commit(undo);
  assert.deepEqual(await meals(), ['Bowl one: rice']);
  await merge(old, 'tomato');
  assert.deepEqual(await meals(), ['-: tomato']);
});

test('two foods that two devices merged into each other are one food', async () => {
  const { store, save, rater } = await openKitchen();
  const [a, b] = [await save({ name: 'Bowl A', items: [] }), await save({ name: 'Bowl B', items: [] })];
  await store.commit([putRow('OwnFood', { ownId: a, mergedInto: b }), putRow('OwnFood', { ownId: b, mergedInto: a })]);
  assert.deepEqual(
    ownFoodsInUse(await store.records('OwnFood')).map(({ ownId }) => ownId),
    [a],
  );
  assert.deepEqual((await rater()).read({ freeText: 'Bowl B' }).ownIds, [a]);
});

test('a name must be the food’s alone', () => {
  const ownFoods = [{ ownId: 'own:a', name: 'Müsli Mix' }];
  const problems = [' ', '??', 'musli-mix', 'Pizza', 'My pizza'].map((name) => nameProblem(name, null, ownFoods, 'en'));
  assert.deepEqual(problems, ['empty', 'empty', 'taken', 'listed', null]);
  assert.equal(nameProblem('MÜSLI MIX', 'own:a', ownFoods, 'en'), null);
});

test('a correction holds for every spelling and entry, and makes nothing safe that was not understood', async () => {
  const { store, toggle, meals, rater } = await openKitchen();
  const text = 'zorblax tomato rice';
  const rating = async () => (await rater()).rate({ freeText: text }).rating;
  await store.commit(mealOn('2027-01-01', ['Zorblax Tomato-Rice', 'ripe tomato']));
  await toggle(text, 'tomato');
  assert.deepEqual(await meals(), ['Zorblax Tomato-Rice: rice', 'ripe tomato: tomato']);
  assert.equal(await rating(), 'unrated');
  await toggle(text, 'carrot');
  assert.equal(await rating(), 'safe');

  await toggle(text, 'carrot');
  await toggle(text, 'tomato');
  assert.deepEqual((await store.journal()).corrections, []);
});
