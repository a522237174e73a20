import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessMealTime, guessMealType, mealHabitsFrom } from './habits.js';
import { mealChanges } from './mealChanges.js';
import { leftoversFor, offersFor, offersOnDay } from './offers.js';

const mealOf = (type, time, foods, more) => ({
  type,
  time,
  items: foods.split(',').map((food) => ({ foodId: food.split('=')[0], amount: food.split('=')[1] ?? null })),
  ...more,
});
const often = (count, meal) => Array(count).fill(meal);
const knownFrom = (meals, ownFoods = []) => ({
  habits: mealHabitsFrom(meals),
  mealsBefore: meals.slice(0, 1),
  ownFoods,
});
const namesOf = (offers) => offers.map(({ items }) => items.map((item) => item.foodId ?? item.freeText).join('+'));

/** What a tap on the day's first offer stores. */
function tapped(history, timeNow) {
  const [offer] = offersOnDay([], timeNow, knownFrom(history));
  const [meal, ...items] = mealChanges('2027-01-05', { ...offer, ...offer.when }).map(({ fields }) => fields);
  return { ...meal, amounts: items.map(({ amount }) => amount) };
}

test('an offer takes its usual time once that is well past, and no time of it is exact', () => {
  const dinners = often(7, mealOf('dinner', '18:00', 'rice'));
  const times = ['17:40', '18:50', '20:05', null].map((clock) => tapped(dinners, clock));
  assert.deepEqual(
    times.map(({ time }) => time),
    ['17:40', '18:50', '18:00', '18:00'],
  );
  assert.ok(times.every(({ approximate }) => approximate));
  assert.equal(guessMealTime('dinner', mealHabitsFrom(dinners), '20:05', { logged: [dinners[0]] }).time, '20:05');
  const snacks = [...often(7, mealOf('snack', '10:15', 'apple')), ...often(3, mealOf('snack', '21:00', 'almond'))];
  assert.equal(tapped(snacks, '22:20').time, '10:15');
});

test('an offer has the usual amount or none, and the usual freshness', () => {
  const dinner = (amount, more) => mealOf('dinner', '19:00', `red-wine=${amount}`, more);
  assert.deepEqual(tapped([dinner('1 bottle'), ...often(6, dinner('1 glass'))], '19:00').amounts, ['1 glass']);
  assert.deepEqual(tapped([dinner('1 bottle'), dinner('1 glass')], '19:00').amounts, [null]);
  const kept = dinner('1', { freshness: 'leftover' });
  assert.equal(tapped(often(7, kept), '19:00').freshness, 'leftover');
  assert.equal(tapped([kept, ...often(6, dinner('1'))], '19:00').freshness, null);
});

test('a usual meal was eaten twice in any order; the day before and own dishes follow it', () => {
  const lunches = ['potato', 'apple,rice', 'rice,apple'].map((foods) => mealOf('lunch', '12:00', foods));
  const dishes = [
    { ownId: 'own:a', name: 'Bowl', mealType: 'lunch' },
    { ownId: 'own:b', name: 'Old bowl', mealType: 'lunch', archived: true },
  ];
  assert.deepEqual(namesOf(offersFor('lunch', knownFrom(lunches, dishes))), ['apple+rice', 'potato', 'Bowl']);
});

test('each missing meal has one offer before any has two, and a snack is offered once it is due', () => {
  const history = [
    ['breakfast', '08:00'],
    ['lunch', '12:00'],
    ['snack', '16:00'],
    ['dinner', '19:00'],
  ].flatMap(([type, time]) => [...often(3, mealOf(type, time, 'rice')), ...often(2, mealOf(type, time, 'millet'))]);
  const typesAt = (timeNow, meals = []) =>
    offersOnDay(meals, timeNow, knownFrom(history))
      .map(({ type }) => type)
      .sort();
  assert.deepEqual(typesAt('02:00'), []);
  assert.deepEqual(typesAt('08:00'), ['breakfast', 'breakfast']);
  assert.deepEqual(typesAt('21:00'), ['breakfast', 'dinner', 'lunch', 'snack']);
  assert.deepEqual(typesAt('13:00', [history[0]]), ['lunch', 'lunch']);
});

test('a meal eaten out is neither repeated nor offered as leftovers', () => {
  const cooked = mealOf('lunch', '12:00', 'rice');
  const eatenOut = mealOf('dinner', '19:00', 'pizza', { freshness: 'restaurant' });
  assert.deepEqual(offersFor('dinner', knownFrom([eatenOut])), []);
  assert.deepEqual(namesOf(leftoversFor('lunch', [cooked, eatenOut])), ['rice']);
  assert.deepEqual(leftoversFor('breakfast', [cooked]), []);
});

test('the clock guesses the type, and a meal chosen long before its hours is yesterday’s', () => {
  assert.deepEqual(
    ['02:00', '07:00', '12:00', '16:00', '19:00'].map((now) => guessMealType([], now)),
    ['snack', 'breakfast', 'lunch', 'snack', 'dinner'],
  );
  for (const [type, clock, expected] of [
    ['dinner', '00:30', 'yesterday 19:00'],
    ['dinner', '05:10', 'yesterday 19:00'],
    ['dinner', '09:00', 'yesterday 19:00'],
    ['lunch', '02:00', 'yesterday 12:30'],
    ['lunch', '10:30', 'today 10:30'],
    ['dinner', '16:00', 'today 16:00'],
    ['snack', '00:30', 'today 00:30'],
    ['breakfast', '03:30', 'today 03:30'],
    ['breakfast', '21:00', 'today 08:00'],
  ]) {
    const { time, lastNight } = guessMealTime(type, mealHabitsFrom([]), clock);
    assert.equal(`${lastNight ? 'yesterday' : 'today'} ${time}`, expected, `${type} at ${clock}`);
  }
});
