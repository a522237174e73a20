import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FOODS,
  allergensIn,
  allergensOf,
  effectiveRating,
  foodById,
  foodName,
  groupsOf,
  maySuggest,
  rateReading,
  reactionsReaching,
  readFoods,
} from './index.js';
import { KINDS, PREPARED, PRODUCTS } from './relationTables.js';

const verdictsOf = (verdicts) => new Map(Object.entries(verdicts));

test('a reaction reaches a food’s kinds, products and dishes, and leaves their ratings', () => {
  for (const [marked, reached] of [
    ['cheese', 'mozzarella'],
    ['cheese', 'pizza'],
    ['fish', 'trout'],
    ['nuts', 'macadamia'],
    ['milk', 'ricotta'],
    ['grapes', 'raisins'],
  ]) {
    const verdicts = verdictsOf({ [marked]: 'reaction' });
    assert.deepEqual(reactionsReaching(reached, verdicts), [marked]);
    assert.equal(maySuggest(reached, { verdicts }), false);
    assert.equal(effectiveRating(reached, verdicts).rating, foodById(reached).listRating);
  }
});

test('it stops at a food’s own verdict, and goes neither up nor sideways', () => {
  const verdicts = verdictsOf({ cheese: 'reaction', mozzarella: 'tolerated', walnut: 'reaction', wheat: 'reaction' });
  for (const id of ['mozzarella', 'caprese', 'nuts', 'macadamia', 'milk', 'spelt-pasta', 'vegan-cheese'])
    assert.deepEqual(reactionsReaching(id, verdicts), [], id);
});

test('a typed text warns of a reaction to what it holds, but not to what it leaves out', () => {
  const rate = (text, verdicts) => rateReading(readFoods(text, 'en'), { verdicts: verdictsOf(verdicts) });
  assert.deepEqual(rate('boiled rice', { rice: 'reaction' }), {
    rating: 'avoid',
    personal: true,
    reactions: ['rice'],
    allergens: [],
    warns: true,
  });
  assert.deepEqual(rate('grated mozzarella', { cheese: 'reaction' }), {
    rating: 'safe',
    personal: false,
    reactions: ['cheese'],
    allergens: [],
    warns: true,
  });
  assert.deepEqual(rate('pizza without cheese', { cheese: 'reaction' }).reactions, []);
});

test('a stated allergy covers its family, however it is worded', () => {
  for (const [locale, allergies, warned, spared] of [
    ['en', 'nuts', 'macadamia', 'nutmeg'],
    ['en', 'Walnuts, penicillin', 'pesto', 'rice'],
    ['en', 'nuts milk', 'butter', 'rice'],
    ['en', 'shellfish', 'paella', 'chicken'],
    ['en', 'coeliac', 'spelt-bread', 'gluten-free-pasta'],
    ['en', 'chicken', 'chicken-soup', 'lamb'],
    ['de', 'Erdbeerallergie', 'berries', 'blueberry'],
    ['de', 'Milcheiweißallergie', 'mozzarella', 'oat-milk'],
    ['de', 'Hühnereiallergie', 'pancakes', 'rice'],
    ['ro', 'alergie la ouă', 'egg-yolk', 'milk'],
  ]) {
    const allergens = allergensOf({ allergies }, locale);
    assert.notDeepEqual(allergensIn([warned], allergens), [], allergies);
    assert.deepEqual(allergensIn([spared], allergens), [], allergies);
  }
});

test('the relations name only listed foods, and leave out no cheese', () => {
  const ids = [KINDS, PREPARED, PRODUCTS].flatMap(Object.entries).flatMap((entry) => entry.join(' ').split(/\s+/));
  assert.deepEqual(
    ids.filter((id) => !foodById(id)),
    [],
  );
  const dairy = FOODS.filter(({ category }) => category === 'dairy').map(({ id }) => id);
  const cheeses = dairy.slice(dairy.indexOf('cheese') + 1);
  assert.deepEqual(
    cheeses.filter((id) => !groupsOf(id).includes('cheese')).map((id) => foodName(id, 'en')),
    [],
  );
});
