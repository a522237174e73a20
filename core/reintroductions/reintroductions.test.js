import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  abandonChanges,
  arrangeTrials,
  checkInChanges,
  startChanges,
  statusOf,
  stepDue,
  tallyOf,
  trialDays,
  verdictChanges,
} from './index.js';

const [DAY_1, DAY_2, DAY_3, AFTER] = ['2026-03-28', '2026-03-29', '2026-03-30', '2026-03-31'];
const ANSWERS = { ate: true, reaction: 0, note: '' };

const trial = (fields) => ({
  id: 'a',
  foodId: 'tomato',
  startDate: DAY_1,
  days: 3,
  status: 'active',
  checks: [],
  ...fields,
});
const checkedIn = (...dayIndexes) => trial({ checks: dayIndexes.map((dayIndex) => ({ dayIndex, ...ANSWERS })) });
const openDays = (subject, today) =>
  trialDays(subject, today)
    .filter(({ open }) => open)
    .map(({ index }) => index);

test('a check-in is allowed only for today or a missed day', () => {
  assert.deepEqual(openDays(trial(), DAY_1), [0]);
  assert.deepEqual(openDays(trial(), DAY_2), [0, 1]);
  assert.deepEqual(openDays(checkedIn(0, 1), DAY_2), [1]);
  assert.deepEqual(openDays(checkedIn(0, 2), AFTER), [1]);
  assert.deepEqual(openDays(trial({ status: 'abandoned' }), DAY_2), []);
  for (const dayIndex of [0, 2, 3]) {
    assert.throws(() => checkInChanges(checkedIn(0), dayIndex, ANSWERS, DAY_2), /only for today or a missed day/);
  }
});

test('a check-in is keyed by its trial and day, so two devices write one row', () => {
  assert.deepEqual(checkInChanges(trial(), 1, { ate: false, reaction: 0, note: '  ' }, DAY_2), [
    {
      table: 'ReintroCheck',
      rowId: 'a/1',
      fields: { reintroductionId: 'a', dayIndex: 1, ate: false, reaction: 0, note: null },
    },
    { table: 'DayLog', rowId: DAY_2, fields: { date: DAY_2 } },
  ]);
});

test('an undone check-in leaves its day missed', () => {
  const undone = trial({ checks: [{ dayIndex: 0, ate: null, reaction: null }] });
  assert.equal(trialDays(undone, DAY_2)[0].state, 'missed');
  assert.equal(tallyOf(undone).worstReaction, null);
});

test('after flying west on the first day, the trial waits', () => {
  assert.deepEqual(openDays(trial(), '2026-03-27'), []);
  assert.equal(statusOf(trial(), '2026-03-27'), 'active');
});

test('the verdict is due once the last day is checked in or has passed', () => {
  assert.equal(statusOf(checkedIn(0, 1), DAY_3), 'active');
  assert.equal(statusOf(checkedIn(2), DAY_3), 'awaitingVerdict');
  assert.equal(statusOf(trial(), AFTER), 'awaitingVerdict');
  assert.equal(statusOf(trial({ status: 'completed' }), AFTER), 'completed');
  assert.throws(() => verdictChanges(checkedIn(0, 1), 'tolerated', DAY_3), /after the last day/);
});

test('a verdict completes the trial and sets the tolerance with its source', () => {
  const [completed, tolerance] = verdictChanges(checkedIn(0, 1, 2), 'moderate', DAY_3);
  assert.deepEqual(completed.fields, { status: 'completed', verdict: 'moderate' });
  assert.equal(tolerance.rowId, 'tomato');
  assert.deepEqual([tolerance.fields.verdict, tolerance.fields.source], ['moderate', 'reintroduction']);
});

test('abandoning writes no tolerance', () => {
  assert.deepEqual(abandonChanges([trial()]), [
    { table: 'Reintroduction', rowId: 'a', fields: { status: 'abandoned', verdict: null } },
  ]);
});

test('a trial cannot start until the one before has a verdict or is abandoned', () => {
  const next = { id: 'b', foodId: 'banana', startDate: AFTER, days: 5 };
  assert.throws(() => startChanges([checkedIn(0, 1, 2)], next), /Only one/);
  assert.equal(startChanges([trial({ status: 'abandoned' })], next)[0].fields.status, 'active');
});

test('of trials started on two devices the earlier is current, in whatever order they arrived', () => {
  const trials = [trial({ id: 'a', startDate: DAY_2 }), trial({ id: 'c' }), trial({ id: 'b' })];
  for (const arrived of [trials, [...trials].reverse()]) {
    const { current, rivals } = arrangeTrials(arrived);
    assert.deepEqual(
      [current, ...rivals].map(({ id }) => id),
      ['b', 'c', 'a'],
    );
  }
});

test('the worst reaction counts whether or not the food was eaten that day', () => {
  const withReaction = (reaction) =>
    trial({
      checks: [
        { dayIndex: 0, ...ANSWERS },
        { dayIndex: 1, ate: false, reaction },
      ],
    });
  assert.deepEqual(tallyOf(withReaction(4)), { daysEaten: 1, worstReaction: 4 });
});

test('a trial asks for today’s check-in until it has one, and for its verdict once it is over', () => {
  assert.equal(stepDue(checkedIn(0), DAY_2), 'checkIn');
  assert.equal(stepDue(checkedIn(1), DAY_2), null);
  assert.equal(stepDue(trial(), AFTER), 'verdict');
});
