import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateJournal } from '../../test/support/generateJournal.js';
import { plainDay, reactionAfter, spread } from '../../test/support/patternDays.js';
import { repeated, writtenJournal } from '../../test/support/writtenJournal.js';
import { assembleJournal } from '../journal/days.js';
import { LANGUAGES } from '../schema/choices.js';
import { chartColumns, periodAfter, periodBefore, periodOf, reportFor } from './index.js';

const WEEK = periodOf('weekly', '2026-03-02');
const weeklyReport = (days) => reportFor(writtenJournal(days).journal, WEEK);

test('weeks run from Monday to Sunday, and months know leap years', () => {
  assert.deepEqual(periodOf('weekly', '2027-01-03'), {
    kind: 'weekly',
    periodStart: '2026-12-28',
    periodEnd: '2027-01-03',
  });
  assert.equal(periodAfter(periodOf('monthly', '2028-01-31')).periodEnd, '2028-02-29');
  assert.equal(periodBefore(periodOf('monthly', '2027-01-15')).periodStart, '2026-12-01');
});

test('three logged days are insufficient, and a day whose values were cleared is not a fourth', () => {
  const { text, stats } = weeklyReport([...repeated(3, { stress: 2 }), { stress: null }]);
  assert.equal(text, 'Insufficient data. Log 4 days to see patterns.');
  assert.deepEqual([stats.insufficient, stats.loggedDays, stats.suspects], [true, 3, []]);
  assert.equal(weeklyReport(repeated(4, { stress: 2 })).stats.insufficient, false);
});

test('no symptoms, no answer and not logged stay apart, and averages skip what was not recorded', () => {
  const { stats } = weeklyReport([
    { noSymptoms: true, sleepHours: 0 },
    { sleepHours: 7.5 },
    null,
    { mild: '02:00' },
    { bad: '23:59' },
  ]);
  assert.deepEqual(
    stats.days.map(({ worst }) => worst),
    [0, null, null, 3, 4, null, null],
  );
  const { loggedDays, symptomDays, symptomFreeDays, badDays, averageSleep, averageStress } = stats;
  assert.deepEqual(
    [loggedDays, symptomDays, symptomFreeDays, badDays, averageSleep, averageStress],
    [4, 2, 1, 1, 3.8, null],
  );
});

test('a report names its suspects and the effect of sleep in counts', () => {
  const bad = { meals: { '13:00': ['rice', 'tomato'] }, bad: '15:00', sleepHours: 5 };
  const { text, stats } = weeklyReport(repeated(3, bad, { meals: { '13:00': ['rice'] }, sleepHours: 8 }));
  assert.deepEqual(
    stats.suspects.map(({ name, beforeBad, standsOut }) => [name, beforeBad, standsOut]),
    [['Tomato', 3, false]],
  );
  assert.match(text, /^You logged 6 of 7 days\./);
  assert.match(text, /Tomato: Eaten before 3 of 3 bad days and 0 of 3 other days\. Could be chance\./);
  assert.match(text, /on 3 of 3 days with short or poor sleep, and on 0 of 3 with better sleep/);
});

test('a month puts what stands out first with both of its counts, and what could be chance apart', () => {
  const days = [
    ...spread(6, reactionAfter('tomato')),
    ...spread(3, [{ ...plainDay('apple'), bad: '23:30' }, plainDay()]).with(-2, plainDay('apple')),
  ];
  const { text, stats } = reportFor(writtenJournal(days).journal, periodOf('monthly', '2026-03-01'));
  assert.deepEqual(
    stats.findings.map(({ subjects }) => subjects),
    [['tomato']],
  );
  assert.match(
    text,
    /What stands out: Tomato\.\n\nTomato: A reaction followed 6 of 6 meals.*\nTomato: Eaten before 6 of 9 bad days/,
  );
  assert.match(text, /no reason to drop one\.\nApple: Eaten before 3 of 9 bad days/);
  assert.deepEqual(stats, JSON.parse(JSON.stringify(stats)));
});

test('a long range is charted by the week, ending on its last day', () => {
  const days = Array.from({ length: 50 }, (_, index) => ({
    date: index,
    worst: index > 46 ? 5 : index > 7 ? 0 : null,
  }));
  const columns = chartColumns(days, 'worst');
  assert.deepEqual(
    [columns.length, columns[1], columns[7]],
    [8, { date: 1, value: null, marked: false }, { date: 43, value: 2.1, marked: true }],
  );
  assert.equal(chartColumns(days.slice(-31), 'worst').length, 31);
});

test('in every language, a month is whole sentences that claim no cause', () => {
  const texts = LANGUAGES.map((locale) => {
    const journal = assembleJournal(generateJournal({ endDate: '2026-03-31', trigger: 'tomato', locale }));
    return reportFor(journal, periodOf('monthly', '2026-03-01')).text;
  });
  assert.equal(new Set(texts).size, LANGUAGES.length);
  for (const text of texts)
    assert.doesNotMatch(text, /\{\{|undefined|null|NaN|caus|trigger|cauz|provoac|ursach|auslös/i);
});
