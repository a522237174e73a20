import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assembleJournal } from './days.js';
import { listOwnWords, mapOwnWords } from './ownWords.js';

const dayLogId = '2026-03-01';
const journal = assembleJournal({
  Profile: [{ id: 'me', locale: 'de', allergies: 'wine' }],
  Meal: [
    { id: 'lunch', dayLogId, type: 'lunch', time: '12:00', note: 'wine' },
    { id: 'drink', dayLogId, type: 'snack', time: '20:00' },
  ],
  MealItem: [
    { id: 'a', mealId: 'lunch', foodId: 'rice', amount: 'a bowl' },
    { id: 'b', mealId: 'drink', freeText: 'wine' },
  ],
});

test('all typed words are listed with their place, and no keys of the app', () => {
  assert.deepEqual(
    listOwnWords(journal).map(({ id, field, text }) => `${id}.${field}: ${text}`),
    ['me.allergies: wine', 'lunch.note: wine', 'a.amount: a bowl', 'b.freeText: wine'],
  );
});

test('held-back words empty a note, take a typed food and its meal along, and never touch allergies', () => {
  const { profile, days } = mapOwnWords(journal, (text) => (text === 'wine' ? null : text.toUpperCase()));
  assert.equal(profile.allergies, 'wine');
  assert.deepEqual(
    days[0].meals.map(({ id, note, items }) => [id, note, items[0].amount]),
    [['lunch', null, 'A BOWL']],
  );
});
