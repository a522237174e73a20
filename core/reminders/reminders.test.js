import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDice } from '../../test/support/journal/dice.js';
import { datesBetween, shiftDate, weekdayOf } from '../basics/dates.js';
import { emptyDay } from '../journal/days.js';
import { MOST_NOTIFICATIONS, notificationsFor } from './notifications.js';
import { reminderSeries } from './series.js';

const TODAY = '2026-10-21';
const EVENING = { time: '20:00', enabled: true, days: [0, 1, 2, 3, 4, 5, 6] };

const plan = (factorId, times, more) => ({
  factorId,
  startsOn: '2026-10-01',
  kind: 'scheduled',
  slots: times.map((time) => ({ key: time, time, remind: true })),
  ...more,
});
const taken = (factorId, slot) => ({ factorId, slot, dayLogId: TODAY });

function held({ reminders = [], plans = [], day, time = '07:00', date = TODAY }) {
  const factors = [...new Set(plans.map(({ factorId }) => factorId))].map((id) => ({ id }));
  return notificationsFor(
    reminderSeries({ reminders, factors, medicinePlans: plans }, { ...emptyDay(date), ...day }, time),
  );
}

/** What a phone does with them on a date, if the app is never opened again. */
const ringsOn = (notifications, date) =>
  notifications.filter(
    ({ days }) =>
      (days.weekday ?? weekdayOf(date)) === weekdayOf(date) &&
      (days.dayOfMonth ?? Number(date.slice(8))) === Number(date.slice(8)) &&
      (days.date ?? date).slice(5) === date.slice(5),
  );
const daysAhead = (from, to, start = TODAY) => datesBetween(shiftDate(start, from), shiftDate(start, to));
const ringCounts = (notifications, ...span) =>
  daysAhead(...span)
    .map((date) => ringsOn(notifications, date).length)
    .join('');

test('a gentle reminder is quiet on a filled day, and rings on each of the 90 days after it', () => {
  const day = { log: { noSymptoms: true }, meals: [{ type: 'dinner' }] };
  const notifications = held({ reminders: [EVENING, EVENING], day, time: '19:00' });
  assert.equal(ringCounts(notifications, 0, 90), `0${'1'.repeat(90)}`);
  assert.ok(ringCounts(notifications, 700, 706).replaceAll('0', '').length >= 6);
});

test('breakfast and a symptom silence the morning’s reminder, and not the evening’s', () => {
  const day = { symptoms: [{ intensity: 2 }], meals: [{ type: 'breakfast' }] };
  const notifications = held({ reminders: [EVENING, { ...EVENING, time: '08:00' }], day });
  assert.deepEqual(
    ringsOn(notifications, TODAY).map(({ time }) => time),
    ['20:00'],
  );
});

test('a dose reminder names only what may be named and is still open', () => {
  const plans = [
    plan('a', ['08:00'], { namedInReminders: true }),
    plan('b', ['08:00'], { namedInReminders: true }),
    plan('secret', ['08:00']),
  ];
  const named = (day, date = TODAY) => ringsOn(held({ plans, day }), date).map((ring) => ring.named);
  assert.deepEqual(named({}), [['a', 'b']]);
  assert.deepEqual(named({ doses: [taken('a', '08:00')] }), [['b']]);
  const answered = { doses: [taken('a', '08:00'), taken('b', '08:00')], doseMarks: [taken('secret', '08:00')] };
  assert.deepEqual(named(answered), []);
  assert.deepEqual(named(answered, shiftDate(TODAY, 7)), [['a', 'b']]);
});

test('"every 2 days" is exact for 27 days from any date, and never runs out', () => {
  for (const date of daysAhead(0, 140)) {
    const notifications = held({ date, plans: [plan('a', ['08:00'], { everyDays: 2, countedFrom: date })] });
    assert.equal(ringCounts(notifications, 0, 26, date), `${'10'.repeat(13)}1`, date);
    assert.match(ringCounts(notifications, 500, 510, date), /1/);
    assert.doesNotMatch(ringCounts(notifications, 0, 90, date), /2/);
  }
});

test('a reminder with room to spare misses no ring in half a year away from the app', () => {
  const day = { log: { noSymptoms: true }, meals: [{ type: 'dinner' }] };
  assert.equal(ringCounts(held({ reminders: [EVENING], day, time: '19:00' }), 1, 182), '1'.repeat(182));
  for (const everyDays of [2, 3, 10, 14, 28, 60]) {
    const notifications = held({ plans: [plan('a', ['08:00'], { everyDays, countedFrom: TODAY })] });
    const missed = daysAhead(0, 182).filter((date, at) => at % everyDays === 0 && !ringsOn(notifications, date).length);
    assert.deepEqual(missed, [], `every ${everyDays} days`);
  }
});

test('a weekly dose that is ticked early stays quiet, and goes on ringing', () => {
  const plans = [plan('a', ['08:00'], { weekdays: [weekdayOf(TODAY)] })];
  const notifications = held({ plans, day: { doses: [taken('a', '08:00')] } });
  assert.equal(ringCounts(notifications, 0, 28), `0${'0000001'.repeat(4)}`);
  assert.match(ringCounts(notifications, 200, 230), /1/);
});

test('a plan rings from its start to its end, and at its new time only', () => {
  const course = plan('a', ['08:00'], { startsOn: shiftDate(TODAY, 2), endsOn: shiftDate(TODAY, 11) });
  assert.equal(ringCounts(held({ plans: [course] }), 0, 59), `00${'1'.repeat(10)}${'0'.repeat(48)}`);
  const moved = held({ plans: [plan('a', ['08:00']), plan('a', ['09:00'], { startsOn: TODAY })] });
  assert.deepEqual(moved, [{ about: 'doses', time: '09:00', days: {}, named: [] }]);
});

test('any crowd fits into 64, misses no ring in its first four weeks and never falls silent', () => {
  for (let seed = 1; seed <= 25; seed += 1) {
    const dice = createDice(seed);
    const many = (most, make) => Array.from({ length: dice.between(1, most) }, (_, index) => make(index));
    const time = () => dice.timeAfter('08:00', 0, 900);
    const weekdays = () => many(6, () => dice.between(0, 6));
    const reminders = many(10, () => ({ time: time(), enabled: true, days: weekdays() }));
    const plans = many(8, (index) =>
      plan(`m${index}`, many(4, time), dice.pick([{}, { everyDays: 2 }, { everyDays: 3 }, { weekdays: weekdays() }])),
    );
    const factors = plans.map(({ factorId: id }) => ({ id }));
    const series = reminderSeries({ reminders, factors, medicinePlans: plans }, emptyDay(TODAY), '07:00');
    const notifications = notificationsFor(series);
    assert.ok(notifications.length <= MOST_NOTIFICATIONS);
    for (const one of series) {
      const own = notifications.filter((ring) => ring.about === one.about && ring.time === one.time);
      for (const { date, named } of one.days.slice(0, 27))
        assert.ok(!named || ringsOn(own, date).length === 1, `seed ${seed}`);
      assert.match(ringCounts(own, 500, 531), /1/);
    }
  }
});
