import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeated, writtenJournal } from '../../test/support/writtenJournal.js';
import { shiftDate } from '../basics/dates.js';
import { describeSuspect, findPatterns } from './index.js';

const lunch = (...foods) => ({ meals: { '13:00': ['rice', ...foods] } });
const badAfter = (...foods) => ({ ...lunch(...foods), bad: '15:00' });

function suspectsIn(days, skipDays = 0) {
  const { journal, range } = writtenJournal(days);
  return findPatterns(journal, { ...range, from: shiftDate(range.from, skipDays) }).suspects;
}
const countsIn = (...args) =>
  suspectsIn(...args).map((one) => `${one.key} ${one.beforeBad}/${one.badDays} ${one.beforeOther}/${one.otherDays}`);
const standingOutIn = (days) => suspectsIn(days).flatMap(({ key, standsOut }) => (standsOut ? key : []));

test('two occasions are not enough, and three are', () => {
  assert.deepEqual(countsIn([...repeated(2, badAfter('tomato'), lunch()), badAfter(), lunch()]), []);
  assert.deepEqual(countsIn(repeated(3, badAfter('tomato'), lunch())), ['tomato 3/3 0/3']);
});

test('exactly double the rate is a suspect, and just under is not', () => {
  const badDays = repeated(3, badAfter('tomato'));
  const otherDays = (withIt, without) => [...repeated(withIt, lunch('tomato')), ...repeated(without, lunch())];
  assert.deepEqual(countsIn([...badDays, ...otherDays(50, 50)]), ['tomato 3/3 50/100']);
  assert.deepEqual(countsIn([...badDays, ...otherDays(50, 49)]), []);
});

test('a meal 24 hours before the onset counts, and one a minute earlier does not', () => {
  const eatenAt = (time) => repeated(3, { meals: { [time]: ['tomato'] } }, badAfter(), ...repeated(2, lunch()));
  assert.match(countsIn(eatenAt('15:00'))[0], /^tomato 3\/3/);
  assert.deepEqual(countsIn(eatenAt('14:59')), []);
});

test('a meal at the onset counts, and one a minute later does not', () => {
  const eatenAt = (time) =>
    repeated(3, { meals: { '09:00': ['rice'], [time]: ['tomato'] }, bad: '15:00' }, null, lunch());
  assert.deepEqual(countsIn(eatenAt('15:00')), ['tomato 3/3 0/3']);
  assert.deepEqual(countsIn(eatenAt('15:01')), []);
});

test('a dinner counts for a flare after midnight, also from before the period', () => {
  const days = repeated(
    3,
    { meals: { '13:00': ['rice'], '23:30': ['tomato'] } },
    { ...lunch(), bad: '00:30' },
    lunch(),
  );
  assert.deepEqual(countsIn(days, 1), ['tomato 3/3 0/5']);
});

test('the window ends at the first strong symptom, not at an earlier mild one', () => {
  assert.deepEqual(countsIn(repeated(3, { ...badAfter('tomato'), mild: '08:00' }, lunch())), ['tomato 3/3 0/3']);
});

test('intensity 3 is not a bad day, and with no other days there is nothing to compare', () => {
  assert.deepEqual(countsIn(repeated(5, { ...lunch('tomato'), mild: '15:00' }, lunch())), []);
  assert.deepEqual(countsIn(repeated(5, badAfter('tomato'))), []);
});

test('unlogged days and days with no meal in their window are in neither group', () => {
  const days = repeated(3, badAfter('tomato'), null, { stress: 2 }, { bad: '15:00' }, lunch());
  assert.deepEqual(countsIn(days), ['tomato 3/3 0/3']);
});

test('a food counts once a window, however its free text was spelled', () => {
  const spellings = ['Gustarea Ioanei', ' gustărea  ioanei', 'GUSTAREA IOANEI'].map((freeText) => ({ freeText }));
  const days = spellings.flatMap((item) => [badAfter(item, spellings[0]), lunch()]);
  assert.deepEqual(countsIn(days), ['text:gustarea ioanei 3/3 0/3']);
  const typed = ['tomato', { freeText: '2 tomatoes' }, { freeText: 'gehackte Tomaten' }];
  assert.deepEqual(countsIn(typed.flatMap((item) => [badAfter(item), lunch()])), ['tomato 3/3 0/3']);
});

test('a suspect stands out only when a finding names it, and its dishes are told apart from chance', () => {
  assert.deepEqual(standingOutIn(repeated(3, badAfter('tomato'), lunch())), []);
  const days = repeated(6, badAfter('tomato'), ...repeated(3, lunch()), badAfter('pizza'), ...repeated(2, lunch()));
  assert.deepEqual(
    suspectsIn(days).map(({ key, standsOut, bystander }) => [key, standsOut, bystander]),
    [
      ['tomato', true, undefined],
      ['pizza', false, true],
    ],
  );
});

test('a dinner before a flare at 23:00 and 01:00 is before two bad days, and the text says so', () => {
  const flare = [
    { meals: { '19:00': ['rice', 'tomato'] }, bad: '23:00' },
    { ...lunch(), bad: '01:00' },
  ];
  assert.equal(
    describeSuspect(suspectsIn(repeated(2, ...flare, ...repeated(3, lunch())))[0], 'en').sentence,
    'Tomato: Eaten before 4 of 4 bad days and 0 of 6 other days. That is 2 meals, since a meal can lie in the 24 hours before two days. Could be chance.',
  );
});

test('foods that were nearly always eaten together are one finding', () => {
  const days = [...repeated(7, badAfter('tomato', 'basil'), lunch()), ...repeated(3, lunch(), badAfter('salami'))];
  const groups = suspectsIn(days).map(({ items }) => items.map(({ foodId }) => foodId));
  assert.deepEqual(groups, [['basil', 'tomato'], ['salami']]);
});
