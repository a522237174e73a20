import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assembleJournal, isLoggedDay } from '#core/journal/days.js';
import { foodById } from '#core/foods/index.js';
import { addressProblem, payloadProblem, wholeRowProblem } from '#core/schema/validate.js';
import { generateJournal, toSyncOps } from './generateJournal.js';

const OPTIONS = { days: 120, endDate: '2026-03-31', trigger: 'tomato' };

test('every generated row is one that the server accepts', () => {
  const ops = toSyncOps(generateJournal(OPTIONS));
  assert.equal(new Set(ops.map(({ table, rowId }) => `${table}/${rowId}`)).size, ops.length);
  for (const { table, rowId, payload } of ops) {
    const problem =
      addressProblem(table, rowId) ?? payloadProblem(table, payload) ?? wholeRowProblem(table, rowId, payload);
    assert.equal(problem, null, `${table} ${JSON.stringify(payload)}`);
  }
});

test('a seed gives the same journal each time, and another seed another', () => {
  assert.deepEqual(generateJournal(OPTIONS), generateJournal(OPTIONS));
  assert.notDeepEqual(generateJournal(OPTIONS).Meal, generateJournal({ ...OPTIONS, seed: 2 }).Meal);
});

test('a short journal has every day logged, and a long one has gaps', () => {
  const logged = (days) => assembleJournal(generateJournal({ ...OPTIONS, days })).days.filter(isLoggedDay).length;
  assert.equal(logged(3), 3);
  assert.ok(logged(365) < 365);
});

test('every generated food is on the food list', () => {
  const { MealItem, Tolerance } = generateJournal({ ...OPTIONS, days: 365 });
  const unknown = [...MealItem, ...Tolerance].filter(({ foodId }) => foodId && !foodById(foodId));
  assert.deepEqual(unknown, []);
});
