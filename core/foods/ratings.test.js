import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOODS, effectiveRating, verdictsByFood } from './index.js';

const rated = (foodId, verdicts = {}) => effectiveRating(foodId, new Map(Object.entries(verdicts)));

test('without a tolerance every food has its list rating', () => {
  for (const { id, listRating } of FOODS) assert.deepEqual(rated(id), { rating: listRating, personal: false });
});

test('a tolerance replaces the list rating', () => {
  assert.deepEqual(rated('tomato', { tomato: 'tolerated' }), { rating: 'safe', personal: true });
  assert.deepEqual(rated('tomato', { tomato: 'moderate' }), { rating: 'moderate', personal: true });
  assert.deepEqual(rated('rice', { rice: 'reaction' }), { rating: 'avoid', personal: true });
});

test('a cleared tolerance counts for nothing', () => {
  const verdicts = verdictsByFood([{ foodId: 'tomato', verdict: null }]);
  assert.deepEqual(effectiveRating('tomato', verdicts), { rating: 'avoid', personal: false });
});

test('free text and unknown ids are unrated, never safe', () => {
  for (const id of [null, undefined, 'constructor', 'newer-food']) assert.equal(rated(id).rating, 'unrated');
});

test('a dish is as bad as its worst ingredient, however deep', () => {
  assert.deepEqual(rated('pizza', { tomato: 'tolerated' }), { rating: 'moderate', personal: true });
  assert.deepEqual(rated('salami-pizza', { tomato: 'tolerated' }), { rating: 'avoid', personal: false });
  assert.deepEqual(rated('porridge', { milk: 'reaction' }), { rating: 'avoid', personal: true });
  assert.equal(rated('garlic-bread', { wheat: 'reaction' }).rating, 'avoid');
});

test('the user’s verdict on a dish beats those on its ingredients', () => {
  assert.equal(rated('pizza', { pizza: 'tolerated', tomato: 'reaction' }).rating, 'safe');
});

test('tolerating the ingredients does not lift a food that is listed in its own right', () => {
  assert.equal(rated('oat-milk', { oats: 'tolerated' }).rating, 'moderate');
  assert.equal(rated('oat-milk', { oats: 'reaction' }).rating, 'avoid');
});

test('a verdict does not spread to other forms, or to foods that are only rated alike', () => {
  assert.equal(rated('cheese', { mozzarella: 'tolerated' }).rating, 'avoid');
  assert.equal(rated('tomato-paste', { tomato: 'tolerated' }).rating, 'avoid');
  assert.equal(rated('lamb', { beef: 'reaction' }).rating, 'safe');
  assert.equal(rated('parmesan', { 'aged-cheese': 'tolerated' }).rating, 'avoid');
});
