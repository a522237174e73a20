import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDay } from './days.js';
import { mealChanges, symptomChanges } from './entryChanges.js';
import {
  guessMealTime,
  guessMealType,
  leftoversFor,
  mealHabitsFrom,
  mealTypesToOffer,
  mealsToRepeat,
} from './mealHabits.js';
import { sleepChoices } from './sleep.js';
import { symptomChoices } from './symptomChoices.js';
import { whenAt, whenChoices, whenMovedTo } from './timeOfDay.js';
import { mergeSpellings } from './foodUse.js';
import { itemsFromNames, splitTypedFoods, withItems } from './typedFoods.js';

const date = '2027-01-05';
const lunchDay = (time, ...foods) => ({
  ...emptyDay(date),
  meals: [{ type: 'lunch', time, items: foods.map((foodId) => ({ foodId })) }],
});
const guessed = (time) => ({ time, approximate: true, isNow: false, lastNight: false });
const foodsOf = (meals) => meals.map((meal) => meal.items.map((item) => item.foodId).join('+'));

test('a usual meal was eaten twice, in any order, and the day before is always offered', () => {
  const days = [lunchDay('12:00', 'rice', 'apple'), lunchDay('13:10', 'apple', 'rice'), lunchDay('14:00', 'potato')];
  const habits = mealHabitsFrom(days);
  assert.deepEqual(foodsOf(mealsToRepeat('lunch', habits, [], 2)), ['apple+rice']);
  assert.deepEqual(foodsOf(mealsToRepeat('lunch', habits, days[2].meals, 2)), ['apple+rice', 'potato']);
  assert.deepEqual(foodsOf(mealsToRepeat('lunch', habits, days[0].meals, 2)), ['rice+apple']);
  assert.deepEqual(guessMealTime('lunch', habits, '21:00'), guessed('13:10'));
});

test('the clock guesses the type, and a guessed time never lies ahead', () => {
  const habits = mealHabitsFrom([]);
  assert.deepEqual(
    ['02:00', '07:00', '12:00', '16:00', '19:00'].map((now) => guessMealType([], now)),
    ['snack', 'breakfast', 'lunch', 'snack', 'dinner'],
  );
  assert.deepEqual(guessMealTime('lunch', habits, '12:05'), whenChoices('12:05').now);
  assert.deepEqual(guessMealTime('dinner', habits, '16:00'), guessed('16:00'));
  assert.deepEqual(mealTypesToOffer(lunchDay('12:00', 'rice').meals, '13:00'), ['breakfast']);
});

test('a meal eaten out is neither repeated nor offered as leftovers', () => {
  const [cooked] = lunchDay('12:00', 'rice').meals;
  const eatenOut = { type: 'dinner', freshness: 'restaurant', items: [{ foodId: 'pizza' }] };
  assert.deepEqual(mealsToRepeat('dinner', mealHabitsFrom([]), [eatenOut], 2), []);
  assert.deepEqual(foodsOf(leftoversFor('lunch', [cooked, eatenOut])), ['rice']);
  assert.deepEqual(leftoversFor('breakfast', [cooked]), []);
});

test('in the small hours, an evening time belongs to yesterday', () => {
  const dayOf = (when) =>
    symptomChanges(date, { picked: [{ type: 'hives', intensity: 2 }], ...when })[0].fields.dayLogId;
  assert.equal(dayOf(whenChoices('02:00').lastNight), '2027-01-04');
  assert.equal(dayOf(whenAt('23:30', '02:00')), '2027-01-04');
  assert.equal(dayOf(whenAt('02:05', '02:00')), date);
  assert.equal(dayOf(whenAt('23:30', '09:00')), date);
  assert.deepEqual(Object.keys(whenChoices('06:00')), ['now', 'night', 'morning']);
});

test('a dinner entered after midnight is the one of the evening before', () => {
  const stored = (type, timeNow) => {
    const when = guessMealTime(type, mealHabitsFrom([]), timeNow);
    const { dayLogId, time, approximate } = mealChanges(date, { type, items: [], ...when })[0].fields;
    return [dayLogId, time, Boolean(approximate)];
  };
  assert.deepEqual(stored('dinner', '00:30'), ['2027-01-04', '19:00', true]);
  assert.deepEqual(stored('snack', '00:30'), [date, '00:30', false]);
  assert.deepEqual(stored('breakfast', '03:30'), [date, '03:30', true]);
  assert.deepEqual(stored('dinner', '06:00'), [date, '06:00', true]);
});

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
  const spellings = [
    { freeText: 'platzchen', uses: 2, lastUsed: '1' },
    { freeText: 'Plätzchen', uses: 1, lastUsed: '2' },
  ];
  assert.deepEqual(mergeSpellings(spellings), [{ freeText: 'Plätzchen', uses: 3, lastUsed: '2' }]);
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
  const nights = [6, 6.4, 9].map((sleepHours) => ({ log: { sleepHours } }));
  assert.deepEqual(sleepChoices([], null), [5, 6, 7, 8, 9]);
  assert.deepEqual(sleepChoices(nights, 0), [0, 6, 6.5, 7, 7.5]);
});

test('an "other" that bears a listed symptom’s name is stored as that symptom', () => {
  const stored = (label) => {
    const picked = [{ type: 'other', label, intensity: 3 }];
    const [{ fields }] = symptomChanges('2026-03-02', { picked, time: '10:00' });
    return [fields.type, fields.label];
  };
  assert.deepEqual(stored(' throat SWELLING '), ['throatSwelling', null]);
  assert.deepEqual(stored('Ubelkeit'), ['nausea', null]);
  assert.deepEqual(stored('Tinnitus '), ['other', 'Tinnitus']);
});
