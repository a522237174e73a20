import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDate, timeFromMinutes } from '../basics/dates.js';
import { assembleDays } from './days.js';
import { constantSymptomsIn, flaresIn } from './flares.js';

const dateOf = (day) => shiftDate('2027-01-01', day);
const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const had = (day, type, intensity, onset, more) => ({ dayLogId: dateOf(day), type, intensity, onset, ...more });

const daysWith = (symptoms, loggedDays = 0) =>
  assembleDays({
    DayLog: upTo(loggedDays).map((day) => ({ date: dateOf(day), stress: 2 })),
    Symptom: symptoms.map((symptom, index) => ({ id: `s${index}`, ...symptom })),
  });
const lengthsOf = (...symptoms) => flaresIn(daysWith(symptoms)).map(({ days }) => days);

test('seven flares that were logged afresh on each of three days are seven, with or without the days between', () => {
  const symptoms = upTo(7).flatMap((week) => [
    had(7 * week, 'headache', 4, '14:00'),
    had(7 * week + 1, 'headache', 5, '08:00'),
    had(7 * week + 1, 'nausea', 3, '15:00'),
    had(7 * week + 2, 'other', 4, '21:00', { label: 'Kopfweh' }),
  ]);
  for (const loggedDays of [49, 0]) {
    const days = daysWith(symptoms, loggedDays);
    assert.deepEqual(
      flaresIn(days).map((flare) => [flare.date, flare.onset, flare.days, flare.minutes, flare.worst]),
      upTo(7).map((week) => [dateOf(7 * week), '14:00', 3, null, 5]),
    );
    assert.deepEqual(constantSymptomsIn(days), []);
  }
});

test('a lasting symptom is one flare with its length, as far as that is known', () => {
  const lengthOf = (more) => {
    const [{ days, minutes, ongoing }] = flaresIn(daysWith([had(0, 'migraine', 4, '18:00', more)]));
    return [days, minutes, ongoing];
  };
  assert.deepEqual(lengthOf({ durationMinutes: 38 * 60 }), [3, 38 * 60, false]);
  assert.deepEqual(lengthOf({ durationMinutes: 9 * 60 }), [1, 9 * 60, false]);
  assert.deepEqual(lengthOf({ ongoing: true }), [1, null, true]);
  assert.deepEqual(lengthOf({ ongoing: true, laterDays: 2 }), [3, null, true]);
  assert.deepEqual(lengthOf({ ongoing: true, laterDays: 2, durationMinutes: 60 }), [1, 60, false]);
  assert.deepEqual(lengthOf({ durationMinutes: 7 * 24 * 60, laterDays: 11 }), [12, null, false]);
});

test('attacks stay apart after a clear day or a short recorded length, and so do different symptoms', () => {
  assert.deepEqual(lengthsOf(had(0, 'hives', 4, '14:00'), had(2, 'hives', 4, '14:00')), [1, 1]);
  const brief = { durationMinutes: 30 };
  assert.deepEqual(lengthsOf(had(0, 'flushing', 4, '14:00', brief), had(1, 'flushing', 4, '14:00', brief)), [1, 1]);
  assert.deepEqual(lengthsOf(had(0, 'hives', 4, '09:00'), had(0, 'nausea', 4, '20:00')), [1, 1]);
  assert.deepEqual(lengthsOf(had(0, 'itching', 1, '09:00'), had(0, 'hives', 4, '10:30')), [1]);
});

test('only what reaches 4 or has an emergency sign is a flare', () => {
  const together = [had(2, 'hives', 3, '09:00', { laterDays: 2 }), had(2, 'nausea', 3, '09:30')];
  assert.deepEqual(lengthsOf(had(0, 'itching', 1, '09:00'), ...together), []);
  assert.deepEqual(lengthsOf(...together, had(3, 'hives', 4, '09:00')), [3]);
  assert.deepEqual(lengthsOf(had(0, 'throatSwelling', 2, '09:00')), [1]);
});

test('a flare may fade into mild days, but mild days before it do not move its start', () => {
  const levels = [2, 2, 4, 3, 2, 5];
  assert.deepEqual(lengthsOf(...levels.map((level, day) => had(day, 'headache', level, '10:00'))), [3, 1]);
  assert.deepEqual(lengthsOf(had(0, 'cough', 2, '09:00', { laterDays: 9 }), had(4, 'hives', 4, '20:00')), [1]);
});

test('constant symptoms are apart from flares, marked or not, and a day well above the usual is a flare', () => {
  const fatigue = upTo(20).map((day) => had(day, 'fatigue', day === 12 ? 5 : 3, '21:10'));
  const fog = upTo(3).map((day) => had(day, 'brainFog', 2, '00:00', { allDay: true }));
  const days = daysWith([...fatigue, ...fog]);
  assert.deepEqual(
    flaresIn(days).map(({ date, days: length }) => [date, length]),
    [[dateOf(12), 1]],
  );
  assert.deepEqual(
    constantSymptomsIn(days).map((symptom) => [symptom.type, symptom.days, symptom.usual]),
    [
      ['fatigue', 19, 3],
      ['brainFog', 3, 2],
    ],
  );
});

test('an emergency sign never becomes a constant symptom by being frequent', () => {
  const days = daysWith(upTo(10).map((day) => had(day, 'wheezing', 3, '20:00', { durationMinutes: 15 })));
  assert.equal(flaresIn(days).length, 10);
});

test('every strong entry is in one flare or is constant, and two ranges share no flare', () => {
  const entry = fc
    .tuple(
      fc.nat(11),
      fc.constantFrom('headache', 'headache', 'headache', 'hives'),
      fc.integer({ min: 4, max: 5 }),
      fc.nat(1439).map(timeFromMinutes),
      fc.constantFrom({}, { allDay: true }, { ongoing: true }, { durationMinutes: 45 }, { durationMinutes: 3000 }),
    )
    .map((parts) => had(...parts));
  const holds = fc.property(fc.array(entry, { maxLength: 50, size: 'max' }), (symptoms) => {
    const days = daysWith(symptoms);
    const flares = flaresIn(days);
    const ids = flares.flatMap((flare) => flare.symptoms.map(({ id }) => id));
    assert.equal(new Set(ids).size, ids.length);
    const left = symptoms.filter((_, index) => !ids.includes(`s${index}`));
    assert.equal(
      constantSymptomsIn(days).reduce((total, symptom) => total + symptom.days, 0),
      new Set(left.map(({ dayLogId, type }) => dayLogId + type)).size,
    );
    assert.deepEqual([...flaresIn(days, { to: dateOf(5) }), ...flaresIn(days, { from: dateOf(6) })], flares);
  });
  fc.assert(holds, { seed: 15 });
});
