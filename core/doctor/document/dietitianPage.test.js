import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstDays, offsets } from '../../../test/support/doctor/handwritten.js';
import { htmlOf, includes, sectionsIn, wordsIn } from '../../../test/support/doctor/summaries.js';

const section = (title, write, options) =>
  sectionsIn(htmlOf(write, { dietitian: true, range: firstDays(42), ...options }), title)[0].text;

test('the page is there only when chosen', () => {
  assert.doesNotMatch(
    htmlOf((j) => j.meal(0, '12:00', ['rice'])),
    /For the dietitian/,
  );
});

test('a food that still comes in a dish was not dropped', () => {
  const thenEating = (later) => (j) =>
    offsets(42).forEach((day) => j.meal(day, '12:00', [day < 14 ? 'tomato' : later]));
  includes(section('Dropped', thenEating('rice')), 'Tomato (15 Mar)');
  assert.doesNotMatch(section('Dropped', thenEating('pizza')), /Tomato/);
});

test('what is left out is not named, but makes no group absent and no meal free of avoid-rated foods', () => {
  const write = (j) => j.meal(0, '19:00', ['rice', { freeText: 'cod and a glass of red wine' }]);
  const options = { include: { alcohol: false }, dietitian: true };
  includes(section('Food groups', write, options), 'fish and seafood (1)');
  includes(section('Avoid-rated foods', write, options), '1 of 1');
  assert.doesNotMatch(htmlOf(write, options), /wine/i);
});

test('day by day marks avoid-rated foods, also in typed words', () => {
  const write = (j) => j.meal(0, '12:00', ['rice', 'salami', { freeText: 'two tomatoes' }]);
  includes(wordsIn(htmlOf(write, { dayByDay: true })), 'Lunch Rice, ▲ Salami, ▲ two tomatoes');
});

test('day by day has stool, the counted cycle day, and no onset for a symptom that lasts all day', () => {
  const write = (j) => {
    j.log(-2, { menstruating: true });
    j.log(0, { stoolCount: 2, bristolType: 6, noSymptoms: true });
    j.symptom(0, 'fatigue', 2, '00:00', { allDay: true });
  };
  assert.match(
    wordsIn(htmlOf(write, { dayByDay: true })),
    /Number of stools: 2 · Bristol type: 6 · Cycle day: 3 · Fatigue: 2\/5; all day $/,
  );
});
