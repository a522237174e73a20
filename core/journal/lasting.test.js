import assert from 'node:assert/strict';
import { test } from 'node:test';
import { laterDaysOf, minutesLasted } from './lasting.js';
import { symptomsToRepeat } from './repeatSymptoms.js';
import { symptomChanges } from './symptomChanges.js';
import { endChoices, endedChange, stillGoingChange } from './symptomEnds.js';

const MIGRAINE = { id: 'm', dayLogId: '2027-03-01', type: 'migraine', intensity: 4, onset: '18:00', ongoing: true };
const namesOfEnds = (symptom, now) => endChoices(symptom, new Date(now)).map(({ name }) => name);
const after = (...changes) => Object.assign({ ...MIGRAINE }, ...changes.map(({ fields }) => fields));

test('an end is offered only between the last confirmation and the clock', () => {
  const always = ['now', 'unknown'];
  assert.deepEqual(namesOfEnds(MIGRAINE, '2027-03-01T19:00'), always);
  assert.deepEqual(namesOfEnds(MIGRAINE, '2027-03-02T07:00'), ['yesterday.evening', 'today.night', ...always]);
  assert.deepEqual(namesOfEnds({ ...MIGRAINE, laterDays: 1 }, '2027-03-02T09:00'), ['today.morning', ...always]);
  assert.deepEqual(namesOfEnds(MIGRAINE, '2027-03-04T01:00').slice(0, 3), ['day', 'day', 'yesterday.night']);
});

test('an end gives the length in minutes up to a week, and in days beyond it or without a time', () => {
  const lengthTo = (end) => {
    const symptom = after(endedChange(MIGRAINE, end));
    return [symptom.durationMinutes, minutesLasted(symptom), laterDaysOf(symptom)];
  };
  assert.deepEqual(lengthTo({ date: '2027-03-02', time: '03:00' }), [540, 540, 0]);
  assert.deepEqual(lengthTo({ date: '2027-03-03', time: '08:00' }), [2280, 2280, 2]);
  assert.deepEqual(lengthTo({ date: '2027-03-12', time: '03:00' }), [10080, null, 10]);
  assert.deepEqual(lengthTo({ date: '2027-03-03' }), [undefined, null, 2]);
});

test('an end in a part of the day gives whole hours, and an end now gives minutes', () => {
  const symptom = { ...MIGRAINE, onset: '09:07' };
  const lengths = endChoices(symptom, new Date('2027-03-01T17:00')).map((end) => [
    end.name,
    endedChange(symptom, end).fields.durationMinutes,
  ]);
  assert.deepEqual(Object.fromEntries(lengths), { 'today.afternoon': 360, now: 473, unknown: undefined });
});

test('"still going" from another device does not undo an end', () => {
  const ended = endedChange(MIGRAINE, { date: '2027-03-01', time: '20:00' });
  const symptom = after(ended, stillGoingChange(MIGRAINE, '2027-03-02'));
  assert.deepEqual([symptom.ongoing, laterDaysOf(symptom)], [null, 0]);
});

test('an edit confirms no further day, but "still going" on a past day reaches to today', () => {
  const entry = { picked: [MIGRAINE], time: '18:00', ongoing: true, note: ' left side ' };
  const [edit] = symptomChanges(MIGRAINE.dayLogId, entry, MIGRAINE, '2027-03-04');
  assert.deepEqual(edit.fields, { note: 'left side' });
  assert.equal(symptomChanges(MIGRAINE.dayLogId, entry, undefined, '2027-03-04')[0].fields.laterDays, 3);
});

test('"Same as yesterday" repeats the all-day symptoms, or else the recurring ones, and no attack', () => {
  const [fatigue, fog, wheezing] = ['fatigue', 'brainFog', 'wheezing'].map((type) => ({ type }));
  const flush = { type: 'flushing', durationMinutes: 30 };
  const marked = { ...fatigue, allDay: true };
  assert.deepEqual(symptomsToRepeat([], [marked, fog], [fog]), [marked]);
  assert.deepEqual(symptomsToRepeat([], [fatigue, fog, fog, flush, wheezing], [fog, flush, wheezing]), [fog]);
  assert.deepEqual(symptomsToRepeat([fatigue], [marked]), []);
});
