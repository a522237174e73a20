import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOODS, partsWithin } from '../foods/index.js';
import { emptyDay } from '../journal/days.js';
import { DRINKS_OF_FACTOR } from './drinks.js';
import { catalogueFactor, changesForNoneOfTheOthers, factorEntry } from './index.js';

const dayWith = (items, factorValues = []) => ({
  ...emptyDay('2026-05-27'),
  factorValues,
  meals: [{ time: '19:00', items }],
});

test('the drinks are those of the food list', () => {
  const idsOf = (fits) => FOODS.filter(fits).map(({ id }) => id);
  const holdsCoffee = ({ id, category }) =>
    category === 'drinks' &&
    id !== 'decaf' &&
    [id, ...partsWithin(id)].some((part) => ['coffee', 'espresso'].includes(part));
  assert.deepEqual(DRINKS_OF_FACTOR.get('alcohol'), new Set(idsOf(({ category }) => category === 'alcohol')));
  assert.deepEqual(DRINKS_OF_FACTOR.get('coffee'), new Set(idsOf(holdsCoffee)));
});

test('red wine and a latte answer their factors, also over a "no"', () => {
  const drinks = [{ foodId: 'red-wine' }, { foodId: 'latte' }];
  const noes = changesForNoneOfTheOthers(['coffee', 'alcohol', 'heat'].map(catalogueFactor), dayWith(drinks));
  assert.deepEqual(
    noes.map(({ fields }) => fields.factorId),
    ['heat'],
  );
  const { present, time } = factorEntry(dayWith(drinks, [{ factorId: 'alcohol', present: false }]), 'alcohol');
  assert.deepEqual([present, time], [true, '19:00']);
});

test('a drink in the user’s own words counts, and one that was cooked or has none of it does not', () => {
  const answered = (freeText) =>
    ['coffee', 'alcohol'].filter((id) => factorEntry(dayWith([{ freeText }]), id).present).join();
  const expected = {
    'oat latte': 'coffee',
    'a glass of Malbec': 'alcohol',
    'gin and tonic': 'alcohol',
    'ein großes Bier': 'alcohol',
    'pizza and a beer': 'alcohol',
    'decaf latte': '',
    'coffee cake': '',
    'alcohol-free beer': '',
    'chicken in red wine': '',
    'white wine sauce': '',
    'beer battered fish': '',
  };
  for (const [text, factors] of Object.entries(expected)) assert.equal(answered(text), factors, text);
});

test('a drink in an own dish counts, unless it is alcohol that was cooked with a food', () => {
  const answered = (...ingredients) => {
    const day = dayWith([{ freeText: 'My usual', recipes: [{ ownId: 'own:my-usual.0', ingredients }] }]);
    return ['coffee', 'alcohol'].filter((id) => factorEntry(day, id).present).join();
  };
  const listed = (...foodIds) => foodIds.map((foodId) => ({ foodId }));
  assert.equal(answered(...listed('oats', 'coffee')), 'coffee');
  assert.equal(answered({ foodId: 'oats' }, { freeText: 'oat latte' }), 'coffee');
  assert.equal(answered(...listed('rum', 'lime', 'mint', 'sugar')), 'alcohol');
  assert.equal(answered(...listed('pizza', 'beer')), 'alcohol');
  assert.equal(answered({ freeText: 'a glass of Malbec' }), 'alcohol');
  assert.equal(answered(...listed('beef', 'onion', 'red-wine')), '');
  assert.equal(answered({ freeText: 'arborio rice' }, { foodId: 'white-wine' }), '');
  assert.equal(answered({ foodId: 'oats' }, { freeText: 'decaf latte' }), '');
});
