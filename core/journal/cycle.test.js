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
