import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateJournal } from '../../test/support/generateJournal.js';
import { repeated, writtenJournal, writtenRecords } from '../../test/support/writtenJournal.js';
import { shiftDate } from '../basics/dates.js';
import { assembleJournal } from '../journal/days.js';
import { findPatterns } from './index.js';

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
  const spellings = ['Brânză de casă', ' branza de  casa', 'BRANZA DE CASA'].map((freeText) => ({ freeText }));
  const days = spellings.flatMap((item) => [badAfter(item, spellings[0]), lunch()]);
  assert.deepEqual(countsIn(days), ['text:branza de casa 3/3 0/3']);
});

test('a suspect stands out only when the counts are beyond chance', () => {
  assert.deepEqual(standingOutIn(repeated(3, badAfter('tomato'), lunch())), []);
  assert.deepEqual(standingOutIn(repeated(3, badAfter('tomato'), ...repeated(3, lunch()))), ['tomato']);
});

test('the same counts stop standing out when many foods were tested', () => {
  const staples = Array.from({ length: 20 }, (_, index) => `staple-${index}`);
  const days = repeated(3, badAfter('tomato', ...staples), ...repeated(3, lunch(...staples)));
  assert.deepEqual([countsIn(days), standingOutIn(days)], [['tomato 3/3 0/9'], []]);
});

test('a flare logged at 23:00 and again at 01:00 is one occasion for the test', () => {
  const flare = [
    { meals: { '19:00': ['rice', 'tomato'] }, bad: '23:00' },
    { ...lunch(), bad: '01:00' },
  ];
  const days = repeated(2, ...flare, ...repeated(3, lunch()));
  assert.deepEqual([countsIn(days), standingOutIn(days)], [['tomato 4/4 0/6'], []]);
});

test('one dish eaten all through one long flare does not stand out', () => {
  const days = [...repeated(4, badAfter('soup')), ...repeated(12, lunch())];
  assert.deepEqual([countsIn(days), standingOutIn(days)], [['soup 4/4 0/12'], []]);
});

test('a bland food that is eaten once a flare has begun stays a suspect, but does not stand out', () => {
  const quiet = repeated(3, lunch());
  const afterMildSymptom = (food) => repeated(6, { ...badAfter(food), mild: '10:00' }, ...quiet);
  const onSecondDay = (food) => repeated(6, badAfter(), badAfter(food), ...quiet);
  const inOneSitting = (food) => repeated(6, { meals: { '15:00': [food] }, bad: '15:00' }, ...quiet);
  for (const daysWith of [afterMildSymptom, onSecondDay, inOneSitting]) {
    for (const food of ['oats', 'tea', { freeText: 'Magentee' }]) {
      assert.deepEqual([suspectsIn(daysWith(food)).length, standingOutIn(daysWith(food))], [1, []]);
    }
    assert.deepEqual(standingOutIn(daysWith('tomato')), ['tomato']);
  }
  assert.deepEqual(standingOutIn(repeated(6, badAfter('oats'), ...quiet)), ['oats']);
});

test('tea "in the afternoon" is not known to come before a symptom of that afternoon', () => {
  const days = repeated(6, { meals: { '15:30': ['tea'] }, bad: '17:00' }, ...repeated(3, lunch()));
  const standsOutIf = (approximate) => {
    const Meal = writtenRecords('2026-03-02', days).Meal.map((meal) => ({ ...meal, approximate }));
    const { journal, range } = writtenJournal(days, { Meal });
    return findPatterns(journal, range).suspects[0].standsOut;
  };
  assert.deepEqual([standsOutIf(false), standsOutIf(true)], [true, false]);
});

test('the usual lunch does not stand out because good days hold only a breakfast', () => {
  const breakfast = { '08:00': ['bread'] };
  const badDay = { meals: { ...breakfast, '13:00': ['pasta'] }, bad: '15:00' };
  const days = repeated(6, badDay, ...repeated(3, { meals: breakfast }));
  assert.deepEqual([countsIn(days), standingOutIn(days)], [['pasta 6/6 0/18'], []]);
});

test('foods that were nearly always eaten together are one finding', () => {
  const days = [
    ...repeated(7, badAfter('tomato', 'basil'), lunch()),
    badAfter('tomato'),
    ...repeated(3, lunch(), badAfter('salami')),
  ];
  const groups = suspectsIn(days).map(({ items }) => items.map(({ foodId }) => foodId));
  assert.deepEqual(groups, [['tomato', 'basil'], ['salami']]);
});

test('in a generated year, the planted trigger and nothing else stands out', () => {
  const range = { from: '2025-01-01', to: '2025-12-31' };
  const standingOut = (trigger) => {
    const { suspects } = findPatterns(
      assembleJournal(generateJournal({ days: 365, endDate: range.to, trigger })),
      range,
    );
    return suspects.filter(({ standsOut }) => standsOut).map(({ key }) => key);
  };
  assert.deepEqual([standingOut('tomato'), standingOut(null)], [['tomato'], []]);
});
