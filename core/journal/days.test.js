import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assembleDays, emptyDay, isBadDay, isLoggedDay, worstIntensity } from './days.js';

const date = '2027-01-05';
const dayWith = (parts) => ({ ...emptyDay(date), ...parts });

test('entries need no DayLog, come in time order, and an item without its meal is hidden', () => {
  const [day, ...others] = assembleDays({
    Meal: [
      { id: 'b', dayLogId: date, time: '19:00' },
      { id: 'a', dayLogId: date, time: '08:00' },
    ],
    MealItem: [
      { id: '1', mealId: 'a', position: 1 },
      { id: '2', mealId: 'a', position: 0 },
      { id: '3', mealId: 'gone' },
    ],
  });
  assert.deepEqual(others, []);
  assert.deepEqual(
    day.meals.map((meal) => [meal.id, meal.items.map((item) => item.id)]),
    [
      ['a', ['2', '1']],
      ['b', []],
    ],
  );
});

test('zero and "no" are answers, and a cleared value is not', () => {
  assert.equal(isLoggedDay(dayWith({ log: { date, sleepHours: 0 } })), true);
  assert.equal(isLoggedDay(dayWith({ factorValues: [{ present: false }] })), true);
  assert.equal(isLoggedDay(dayWith({ log: { date, stress: null }, factorValues: [{ present: null }] })), false);
});

test('a symptom outweighs "No symptoms" from another device, and 4 makes a bad day', () => {
  const log = { date, noSymptoms: true };
  assert.equal(worstIntensity(emptyDay(date)), null);
  assert.equal(worstIntensity(dayWith({ log })), 0);
  assert.deepEqual(
    [3, 4].map((intensity) => isBadDay(dayWith({ log, symptoms: [{ intensity: 1 }, { intensity }] }))),
    [false, true],
  );
});
