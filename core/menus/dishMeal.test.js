import assert from 'node:assert/strict';
import { it } from 'node:test';
import { rate } from '../../test/support/menuCards.js';
import { FOODS, contentsOf, readFoods } from '../foods/index.js';
import { toppingsOf } from './dishKinds.js';
import { dishMealChanges, expectedFoods } from './dishMeal.js';
import { readDish } from './readDish.js';
import { nameWithout } from './wording.js';

function logged(dish, eaten = expectedFoods(dish)) {
  const [, ...items] = dishMealChanges(dish, { eaten, language: 'en' });
  return items.map(({ fields }) => fields.foodId ?? fields.freeText);
}

it('logs the foods on the card, less those left off', () => {
  assert.deepEqual(logged(rate('en', ['Lamb | with rice and olives'])[0]), ['lamb', 'rice']);
  assert.deepEqual(logged(rate('en', ['Ratatouille'])[0]), ['ratatouille', 'aubergine', 'tomato']);
  const [pizza] = rate('en', ['Pizza | with broccoli']);
  assert.deepEqual(logged(pizza), ['Pizza without tomato', 'broccoli']);
  assert.deepEqual(logged(pizza, ['pizza', 'tomato']), ['pizza', 'tomato']);
});

it('shows a misread food as unsure, and logs it unless it is dropped', () => {
  const misread = readDish({ title: 'Lamb with broccoll' }, 'en', { unsure: new Set(['broccoll']) });
  const [dish] = rate('en', ['?'], {}, misread);
  assert.deepEqual(
    [dish.foods[1].unsure, logged(dish), logged(dish, ['lamb'])],
    [true, ['lamb', 'broccoli'], ['lamb']],
  );
});

it('words each dish without its toppings so that the journal reads it back', () => {
  for (const { id } of FOODS.filter((food) => toppingsOf(food.id).length > 0)) {
    for (const language of ['en', 'de', 'ro']) {
      const text = nameWithout(id, toppingsOf(id), language);
      const held = contentsOf(readFoods(text, language));
      assert.deepEqual([held[0], held.filter((part) => toppingsOf(id).includes(part))], [id, []], text);
    }
  }
});

it('logs a dish with no known food under its name', () => {
  const when = { eaten: [], language: 'en', now: new Date(2026, 2, 1, 19, 30) };
  const [{ fields, rowId }, item, ...rest] = dishMealChanges(rate('en', ['Chef’s surprise'])[0], when);
  assert.deepEqual(
    [fields.dayLogId, fields.time, fields.type, fields.source],
    ['2026-03-01', '19:30', 'dinner', 'menuScan'],
  );
  assert.deepEqual([item.fields.mealId, item.fields.freeText, rest], [rowId, 'Chef’s surprise', []]);
});
