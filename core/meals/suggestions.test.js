import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOODS, foodById } from '../foods/index.js';
import { LANGUAGES, MEAL_TYPES } from '../schema/choices.js';
import { foodsFor, withCompanions } from './suggestions.js';

const itemsOf = (ids) => ids.map((foodId) => ({ foodId }));
const mealOf = (type, ids) => ({ type, dayLogId: '2027-01-05', items: itemsOf(ids) });
const eaterOf = (meals, more) => ({ meals, ownFoods: [], locale: 'en', mayOffer: () => true, ...more });
const namesOf = (items) => items.map(({ foodId, freeText }) => foodId ?? freeText);
const ofCategory = (wanted) =>
  FOODS.filter(({ category }) => category === wanted)
    .slice(0, 24)
    .map(({ id }) => id);

test('a new user has twelve listed foods for each meal and language, none rated avoid', () => {
  for (const locale of LANGUAGES) {
    for (const type of MEAL_TYPES) {
      const ratings = namesOf(foodsFor(type, eaterOf([], { locale }))).map((id) => foodById(id).listRating);
      assert.equal(ratings.length, 12);
      assert.ok(!ratings.includes('avoid'));
    }
  }
  assert.ok(namesOf(foodsFor('lunch', eaterOf([], { locale: 'ro-RO' }))).includes('polenta'));
});

test('the chips follow the meal type, begin with own dishes, and leave out what may not be offered', () => {
  const meals = [mealOf('breakfast', ofCategory('fruit')), mealOf('dinner', ofCategory('vegetables'))];
  assert.deepEqual(namesOf(foodsFor('breakfast', eaterOf(meals))).sort(), ofCategory('fruit').sort());
  assert.deepEqual(namesOf(foodsFor('lunch', eaterOf(meals))).sort(), ofCategory('vegetables').sort());

  const ownFoods = [{ ownId: 'own:z', name: 'Zesty bowl' }];
  const chips = namesOf(
    foodsFor('breakfast', eaterOf(meals, { ownFoods, mayOffer: ({ foodId }) => foodId !== 'apple' })),
  );
  assert.equal(chips[0], 'Zesty bowl');
  assert.ok(!chips.includes('apple'));
});

test('long names make fewer chips, and the foods eaten most keep theirs', () => {
  const typed = (number) => ({
    ...mealOf('lunch', []),
    items: [{ freeText: `Kartoffeln mit Kräuterquark ${number}` }],
  });
  const meals = [...Array.from({ length: 24 }, (_, number) => typed(number)), typed(23)];
  const chips = namesOf(foodsFor('lunch', eaterOf(meals, { locale: 'de' })));
  assert.equal(chips.length, 12);
  assert.ok(chips.includes('Kartoffeln mit Kräuterquark 23'));
});

test('what went with the plate is offered next, and only ever at the end', () => {
  const staples = mealOf('dinner', ofCategory('vegetables'));
  const eater = eaterOf([staples, staples, mealOf('dinner', ['pasta', 'basil']), mealOf('dinner', ['lamb', 'mint'])]);
  const chips = foodsFor('dinner', eater);
  const after = (shown, ids) => withCompanions(shown, mealOf('dinner', ids), chips, eater);
  assert.deepEqual(after([], []), []);
  assert.deepEqual(namesOf(after([], ['pasta'])), ['basil']);
  assert.deepEqual(namesOf(after(after([], ['pasta']), ['lamb'])), ['basil', 'mint']);
});
