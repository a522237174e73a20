import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealChanges } from '../meals/mealChanges.js';
import { symptomChanges } from './symptomChanges.js';
import { sleepChoices } from './sleep.js';
import { storedKindOf } from './symptomChoices.js';
import { symptomChoices } from './symptomUse.js';
import { whenMovedTo } from './timeOfDay.js';
import { foodUseIn } from './foodUse.js';
import { itemsFromNames, splitTypedFoods, withItems } from './typedFoods.js';

const date = '2027-01-05';

test('typed foods split at commas, but not at a decimal comma', () => {
  assert.deepEqual(splitTypedFoods(' rice,chicken ;\nmilk  1,5%,, 2 eggs,3 figs'), [
    'rice',
    'chicken',
    'milk 1,5%',
    '2 eggs',
    '3 figs',
  ]);
});

test('a last "and" is no part of a food, and a comma in brackets does not end one', () => {
  assert.deepEqual(splitTypedFoods('rice, chicken, and zucchini'), ['rice', 'chicken', 'zucchini']);
  assert.deepEqual(splitTypedFoods('Reis, Möhren, und Lachs'), ['Reis', 'Möhren', 'Lachs']);
  assert.deepEqual(splitTypedFoods('orez, și pui, andouille'), ['orez', 'pui', 'andouille']);
  assert.deepEqual(splitTypedFoods('pizza (no tomato, olives), apple'), ['pizza (no tomato, olives)', 'apple']);
});

test('a pasted list splits at its bullets, and a dash inside a name does not', () => {
  assert.deepEqual(splitTypedFoods('- 200 g salmon - 2 eggs - stir-fry'), ['200 g salmon', '2 eggs', 'stir-fry']);
  assert.deepEqual(splitTypedFoods('\t•\tOats\n\t•\tMilk'), ['Oats', 'Milk']);
  assert.deepEqual(splitTypedFoods('pizza - no cheese'), ['pizza - no cheese']);
});

test('only an exact name becomes a listed food, and spellings of typed text are one food', () => {
  assert.equal(itemsFromNames(['RICE'], 'en')[0].foodId, 'rice');
  assert.deepEqual(itemsFromNames(['ric'], 'en'), [{ foodId: null, freeText: 'ric' }]);
  assert.equal(withItems([{ freeText: 'Plätzchen' }], [{ freeText: 'platzchen' }]).length, 1);
  const meals = ['Plätzchen', 'platzchen'].map((freeText) => ({ items: [{ foodId: null, freeText }] }));
  assert.deepEqual(foodUseIn(meals, []), [{ foodId: null, freeText: 'Plätzchen', uses: 2 }]);
});

test('an amount typed for a food that the meal already has is kept beside the first', () => {
  const egg = { id: 'i1', foodId: 'egg', freeText: null, amount: '1' };
  assert.deepEqual(withItems([egg], itemsFromNames(['2 eggs'], 'en')), [{ ...egg, amount: '1 + 2' }]);
  assert.deepEqual(withItems([egg], itemsFromNames(['eggs'], 'en')), [egg]);
});

test('an edit writes only what the user changed', () => {
  const items = [
    { id: 'i1', foodId: 'rice', amount: null, position: 0 },
    { id: 'i2', foodId: 'apple', amount: null, position: 1 },
  ];
  const opened = {
    id: 'm',
    dayLogId: date,
    type: 'lunch',
    time: '12:00',
    approximate: null,
    note: null,
    freshness: null,
    items,
  };
  assert.deepEqual(mealChanges(date, { ...opened, approximate: false, note: ' ' }, opened), []);
  assert.deepEqual(mealChanges(date, { ...opened, time: '12:30', items: [{ ...items[0], amount: '1 cup' }] }, opened), [
    { table: 'Meal', rowId: 'm', fields: { time: '12:30', approximate: null } },
    { table: 'MealItem', rowId: 'i1', fields: { amount: '1 cup' } },
    { table: 'MealItem', rowId: 'i2', remove: true },
  ]);
});

test('an entry moved to another day changes only its day, and takes back that day’s "No symptoms"', () => {
  const moved = whenMovedTo('2027-01-03');
  const meal = { id: 'm', dayLogId: date, type: 'lunch', time: '12:00', items: [] };
  assert.deepEqual(mealChanges(date, { ...meal, ...moved }, meal), [
    { table: 'Meal', rowId: 'm', fields: { dayLogId: '2027-01-03' } },
  ]);
  const hives = { id: 's', dayLogId: date, type: 'hives', intensity: 2, onset: '10:00' };
  assert.deepEqual(
    symptomChanges(date, { picked: [hives], time: '10:00', ...moved }, hives).map(({ fields }) => fields),
    [{ dayLogId: '2027-01-03' }, { date: '2027-01-03', noSymptoms: null }],
  );
});

test('a meal deleted elsewhere while it was edited is saved whole under new ids', () => {
  const [meal, item] = mealChanges(date, { type: 'lunch', time: '12:00', items: [{ id: 'old', foodId: 'rice' }] });
  assert.equal(item.fields.mealId, meal.rowId);
  assert.notEqual(item.rowId, 'old');
});

test('a symptom takes back "No symptoms"', () => {
  const changes = symptomChanges(date, { picked: [{ type: 'hives', intensity: 2 }], time: '10:00' });
  assert.deepEqual(changes.at(-1).fields, { date, noSymptoms: null });
});

test('frequent symptoms come first, named ones among them', () => {
  const used = [
    ['other', 'Ringing ears', 2],
    ['other', 'ringing EARS', 2],
    ['nausea', null, 3],
    ['fainting', null, 9],
  ];
  const choices = symptomChoices(used.map(([type, label, uses]) => ({ type, label, uses })));
  assert.deepEqual(
    choices.slice(0, 3).map(({ type, label }) => label ?? type),
    ['Ringing ears', 'nausea', 'headache'],
  );
});

test('sleep answers centre on the usual night, and show what is recorded', () => {
  const nights = [6, 6.4, 9].map((sleepHours) => ({ sleepHours }));
  assert.deepEqual(sleepChoices([], null), [5, 6, 7, 8, 9]);
  assert.deepEqual(sleepChoices(nights, 0), [0, 6, 6.5, 7, 7.5]);
});

test('an "other" that bears a listed symptom’s name is stored as that symptom', () => {
  const stored = (label) => Object.values(storedKindOf({ type: 'other', label }));
  assert.deepEqual(stored(' throat SWELLING '), ['throatSwelling', null]);
  assert.deepEqual(stored('Ubelkeit'), ['nausea', null]);
  assert.deepEqual(stored('Tinnitus '), ['other', 'Tinnitus']);
});
