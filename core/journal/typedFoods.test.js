import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foodsMatching, itemsFromNames, mealWith, splitTypedFoods } from './typedFoods.js';

const itemsOf = (text, locale = 'en') => itemsFromNames(splitTypedFoods(text, locale), locale);
const shown = (items) =>
  items.map(({ foodId, freeText, amount }) => `${amount ?? ''} ${foodId ?? `“${freeText}”`}`.trim());
const read = (text, locale) => shown(itemsOf(text, locale));

test('a phrase of exact names gives its foods, with their amounts', () => {
  assert.deepEqual(read('sarmale cu mamaliga și smântână', 'ro'), ['sarmale', 'polenta', 'sour-cream']);
  assert.deepEqual(read('2 Eggs with 200 g of rice', 'en'), ['2 egg', '200 g rice']);
  assert.deepEqual(read('0,5l Milch und Äpfel', 'de'), ['0,5l milk', 'apple']);
});

test('what is left out after a comma stays with its dish', () => {
  assert.deepEqual(read('Pizza, ohne Tomaten, ohne Käse, Apfel', 'de'), ['“Pizza, ohne Tomaten, ohne Käse”', 'apple']);
  assert.deepEqual(read('Pizza, aber keine Tomaten', 'de'), ['“Pizza, aber keine Tomaten”']);
  assert.deepEqual(read('burger, no cheese, no sugar yoghurt'), ['“burger, no cheese”', '“no sugar yoghurt”']);
  assert.deepEqual(read('pizza, fără roșii', 'ro'), ['“pizza, fără roșii”']);
  assert.deepEqual(read('rice, satsivi without walnuts'), ['rice', '“satsivi without walnuts”']);
});

test('an amount may be in words, have a unit, or follow the name', () => {
  const phrases = [
    ['en', 'a banana and ½ avocado and half an apple', ['banana', '½ avocado', 'half an apple']],
    ['en', '1 cup rice with a glass of red wine', ['1 cup rice', 'a glass red-wine']],
    ['en', 'rice 100g and chicken (150 g) and eggs x2', ['100g rice', '150 g chicken', 'x2 egg']],
    ['en', '2.5 litres of water', ['2.5 litres water']],
    ['en', 'rice 100 g chicken 150 g', ['100 g rice', '150 g chicken']],
    ['en', '200 g of boiled rice', ['200 g “boiled rice”']],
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

test('a phrase with any other word stays as typed', () => {
  for (const text of [
    'rice with grandma’s sauce',
    'pizza without tomato',
    '1 tin of peaches',
    'milk 1,5%',
    'a cup',
    '2',
    'Heinz Ketchup',
    'rice chicken broccoli',
    'Milka',
    'fish or chicken',
  ]) {
    assert.deepEqual(read(text), [`“${text}”`]);
  }
});

test('a food that is typed twice keeps both amounts', () => {
  assert.deepEqual(shown(mealWith({ items: [] }, itemsOf('100 ml milk, oats, 200 ml milk')).items), [
    '100 ml + 200 ml milk',
    'oats',
  ]);
});

test('a leftover is its food, and marks the meal unless the user has said otherwise', () => {
  for (const [text, locale] of [
    ['leftover rice', 'en'],
    ['Reis von gestern', 'de'],
    ['orez de ieri', 'ro'],
  ]) {
    const { items, freshness } = mealWith({ items: [] }, itemsOf(text, locale));
    assert.deepEqual([shown(items), freshness], [['rice'], 'leftover'], text);
  }
  assert.equal(mealWith({ items: [], freshness: 'frozen' }, itemsOf('leftover rice')).freshness, 'frozen');
});

test('a name that lacks only its end is that food, and is not offered as one of the user’s own', () => {
  assert.deepEqual(read('tomat'), ['tomato']);
  assert.equal(foodsMatching('toma', [{ foodId: null, freeText: 'tomat', uses: 1 }], 'en')[0].foodId, 'tomato');
});

test('a food is offered while it is typed after an amount, and keeps that amount', () => {
  assert.equal(shown(foodsMatching('200 g chick', [], 'en'))[0], '200 g chicken');
  assert.equal(shown(foodsMatching('2 EL Haferfl', [], 'de'))[0], '2 EL oats');
});
