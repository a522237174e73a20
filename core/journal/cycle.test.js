import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cycleDayOn, periodStarts } from './cycle.js';

const marked = (...dates) => dates.map((date) => ({ date, menstruating: true }));

test('a forgotten day does not start a new period', () => {
  const starts = periodStarts(marked('2027-01-01', '2027-01-02', '2027-01-05', '2027-01-29'));
  assert.deepEqual(starts, ['2027-01-01', '2027-01-29']);
  assert.deepEqual(
    ['2027-01-01', '2027-01-28', '2027-01-30'].map((date) => cycleDayOn(date, starts)),
    [1, 28, 2],
  );
});

test('a correction moves the start, and later days count on from it', () => {
  const starts = periodStarts([...marked('2027-01-03'), { date: '2027-01-04', cycleDay: 4 }, ...marked('2027-01-05')]);
  assert.deepEqual(starts, ['2027-01-01']);
});

test('there is no cycle day before the first period, or long after the last', () => {
  assert.equal(cycleDayOn('2026-12-31', ['2027-01-01']), null);
  assert.equal(cycleDayOn('2027-06-01', ['2027-01-01']), null);
});

const daysOn = (logs, ...dates) => dates.map((date) => cycleDayOn(date, periodStarts(logs)));

test('a period that begins on a day typed as 28 counts from 1', () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'];
  const [first, ...later] = marked(...dates);
  assert.deepEqual(daysOn([{ ...first, cycleDay: 28 }, ...later], '2027-01-09', ...dates), [27, 1, 2, 3, 4]);
  assert.deepEqual(daysOn([{ ...first, cycleDay: 28 }], dates[0]), [1]);
  assert.deepEqual(daysOn([{ ...first, cycleDay: 3 }, ...later], ...dates), [3, 4, 5, 6]);
});

test('spotting starts no cycle however it was marked, and does not hide the next period', () => {
  const period = marked('2027-01-01', '2027-01-02');
  for (const mark of [{ spotting: true }, { menstruating: true }]) {
    const logs = [...period, { date: '2027-01-16', ...mark }, ...marked('2027-01-23')];
    assert.deepEqual(periodStarts(logs), ['2027-01-01', '2027-01-23']);
  }
});

test('an early period counts once it has a second day, or is typed as day 1', () => {
  for (const early of [marked('2027-01-15', '2027-01-16'), [{ date: '2027-01-15', menstruating: true, cycleDay: 1 }]]) {
    assert.deepEqual(periodStarts([...marked('2027-01-01'), ...early]), ['2027-01-01', '2027-01-15']);
  }
});
