import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aboutNow, choiceOf, dateOfEntry, timeNowOn, timesAround, whenAt, whenChoices } from './timeOfDay.js';

const [YESTERDAY, TODAY] = ['2027-01-04', '2027-01-05'];
const at = (time) => new Date(`${TODAY}T${time}`);
const stored = (date, when) => `${dateOfEntry(date, when)} ${when.approximate ? '~' : ''}${when.time}`;

test('on yesterday’s page, "after midnight" is tonight, and never ahead of the clock', () => {
  assert.equal(stored(YESTERDAY, whenChoices(YESTERDAY, at('02:00')).night), `${TODAY} ~02:00`);
  assert.equal(stored(YESTERDAY, whenChoices(YESTERDAY, at('09:00')).night), `${TODAY} ~03:00`);
  assert.equal(stored(YESTERDAY, whenChoices(YESTERDAY, at('02:00')).earlyHours), `${YESTERDAY} ~03:00`);
});

test('today offers the parts that have begun, and in the small hours last night too', () => {
  assert.deepEqual(Object.keys(whenChoices(TODAY, at('06:00'))), ['now', 'night', 'morning']);
  assert.equal(stored(TODAY, whenChoices(TODAY, at('02:00')).lastNight), `${YESTERDAY} ~22:00`);
});

test('each choice shows as chosen, and the time of logging does not pass for "now"', () => {
  for (const [date, clock] of [
    [TODAY, '02:00'],
    [TODAY, '23:00'],
    [YESTERDAY, '02:00'],
  ]) {
    for (const [name, when] of Object.entries(whenChoices(date, at(clock))))
      assert.equal(choiceOf(when, timeNowOn(date, at(clock))), name);
  }
  assert.equal(choiceOf(aboutNow('20:05'), '20:05'), 'evening');
});

test('a typed time goes on the day that it must mean', () => {
  const dayOf = (time, page, clock, before) => dateOfEntry(page, whenAt(time, page, before, at(clock)));
  assert.equal(dayOf('11:45', TODAY, '02:00'), YESTERDAY);
  assert.equal(dayOf('23:30', TODAY, '09:00'), YESTERDAY);
  assert.equal(dayOf('02:05', TODAY, '02:00'), TODAY);
  assert.equal(dayOf('12:30', TODAY, '09:00'), TODAY);
  assert.equal(dayOf('12:30', TODAY, '09:00', { lastNight: true }), YESTERDAY);
  assert.equal(dayOf('19:00', TODAY, '02:00', { movedTo: TODAY }), TODAY);
  assert.equal(dayOf('01:30', YESTERDAY, '02:00'), TODAY);
  assert.equal(dayOf('01:30', YESTERDAY, '02:00', { opened: {} }), YESTERDAY);
  assert.equal(dayOf('01:30', YESTERDAY, '09:00', { nextDay: true }), TODAY);
  assert.equal(dayOf('23:00', YESTERDAY, '09:00', { nextDay: true }), YESTERDAY);
});

test('the times for a correction lie around the guess, within the day and behind the clock', () => {
  assert.deepEqual(timesAround('18:05', '20:05', 4), ['17:00', '17:30', '18:30', '19:00']);
  assert.deepEqual(timesAround('18:05', '18:05', 4), ['15:00', '16:00', '17:00', '17:30']);
  assert.deepEqual(timesAround('00:40', '00:40', 4), ['00:00']);
  assert.deepEqual(timesAround('23:50', null, 2), ['23:00', '23:30']);
});
