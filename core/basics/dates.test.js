import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, lastOfMonth, mondayOf, shiftDate, wallMinutes } from './dates.js';

test('dates step evenly over leap days, year ends and clock changes', () => {
  assert.deepEqual(datesBetween('2028-02-28', '2028-03-01'), ['2028-02-28', '2028-02-29', '2028-03-01']);
  assert.deepEqual(datesBetween('2027-01-05', '2027-01-01'), []);
  assert.equal(shiftDate('2027-01-01', -1), '2026-12-31');
  assert.equal(wallMinutes('2027-03-28', '08:00') - wallMinutes('2027-03-27', '08:00'), 24 * 60);
});

test('weeks begin on Monday, and months end on their last day', () => {
  assert.deepEqual(['2027-01-03', '2027-01-04'].map(mondayOf), ['2026-12-28', '2027-01-04']);
  assert.deepEqual(['2027-01-31', '2028-02-01', '2027-12-15'].map(lastOfMonth), [
    '2027-01-31',
    '2028-02-29',
    '2027-12-31',
  ]);
});
