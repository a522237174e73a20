import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listedItems } from './index.js';

const read = (text, locale) =>
  listedItems(text, locale)?.map(({ foodId, amount }) => `${amount ?? ''} ${foodId}`.trim());

test('a phrase of exact names gives its foods, with their amounts', () => {
  assert.deepEqual(read('sarmale cu mamaliga și smântână', 'ro'), ['sarmale', 'polenta', 'sour-cream']);
  assert.deepEqual(read('2 Eggs with 200 g of rice', 'en'), ['2 egg', '200 g rice']);
  assert.deepEqual(read('0,5l Milch und Äpfel', 'de'), ['0,5l milk', 'apple']);
});

test('a name that holds a joining word stays whole', () => {
  assert.deepEqual(read('cafea cu lapte si paine', 'ro'), [...read('cafea cu lapte', 'ro'), 'bread']);
  assert.equal(read('cafea cu lapte', 'ro').length, 1);
});

test('a phrase with any other word is not guessed at', () => {
  for (const text of [
    'rice with grandma’s sauce',
    'pizza without tomato',
    'rice and',
    '2',
    '',
    'rice and '.repeat(99),
  ]) {
    assert.equal(listedItems(text, 'en'), null);
  }
});
