import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockText, dateText, followHabits, weekStartOf } from './format.js';

// Intl's space before AM and PM differs between versions.
const clock = (time, locale) => clockText(time, locale).replace(/\s/, ' ');

test('without a device, as on the server, the habits are European', () => {
  assert.equal(dateText('2027-01-05', 'en'), '5 Jan 2027');
  assert.equal(clock('20:05', 'en'), '20:05');
  assert.equal(weekStartOf('2027-01-03'), '2026-12-28');
});

test('an American phone has the month first, twelve hours and Sunday first', () => {
  followHabits({ region: 'US', twelveHours: true, firstWeekday: 0 });
  assert.equal(dateText('2027-01-05', 'en'), 'Jan 5, 2027');
  assert.equal(dateText('2027-01-05', 'de'), '5. Jan. 2027');
  assert.equal(clock('00:05', 'en'), '12:05 AM');
  assert.equal(clock('12:00', 'en'), '12:00 PM');
  assert.equal(clock('20:05', 'ro'), '8:05 p.m.');
  assert.equal(clockText(null, 'en'), null);
  assert.deepEqual(['2027-01-02', '2027-01-03'].map(weekStartOf), ['2026-12-27', '2027-01-03']);
});

test('each habit is followed by itself', () => {
  followHabits({ region: 'RO', twelveHours: true, firstWeekday: 6 });
  assert.equal(dateText('2027-01-05', 'en'), '5 Jan 2027');
  assert.equal(clock('12:05', 'en'), '12:05 pm');
  assert.equal(weekStartOf('2027-01-08'), '2027-01-02');

  followHabits({ region: 'US', twelveHours: false, firstWeekday: 1 });
  assert.equal(dateText('2027-01-05', 'en'), 'Jan 5, 2027');
  assert.equal(clock('20:05', 'en'), '20:05');
});
