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

test('an amount may be in words, have a unit, or follow the name', () => {
  const phrases = [
    ['en', 'a banana and ½ avocado and half an apple', ['banana', '½ avocado', 'half an apple']],
    ['en', '1 cup rice with a glass of red wine', ['1 cup rice', 'a glass red-wine']],
    ['en', 'rice 100g and chicken (150 g) and eggs x2', ['100g rice', '150 g chicken', 'x2 egg']],
    ['de', '1 Glas Rotwein und zwei Scheiben Brot', ['1 Glas red-wine', 'zwei Scheiben bread']],
    ['de', 'eine halbe Banane mit 2 EL Honig', ['eine halbe banana', '2 EL honey']],
    ['ro', 'două felii de pâine și un măr', ['două felii bread', 'apple']],
  ];
  for (const [locale, text, foods] of phrases) assert.deepEqual(read(text, locale), foods);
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
    '1 tin of peaches',
    'milk 1,5%',
    'a cup',
    '2',
    '',
    'rice and '.repeat(99),
  ]) {
    assert.equal(listedItems(text, 'en'), null);
  }
});
