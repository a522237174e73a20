import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeated, writtenJournal } from '../../test/support/writtenJournal.js';
import { shiftDate } from '../basics/dates.js';
import { beforeAndSince, phaseWording } from './index.js';

const dayAt = (index) => shiftDate('2026-03-02', index);
const [BAD, MILD, CLEAR] = [{ bad: '20:00' }, { mild: '09:00' }, { noSymptoms: true }];
const WORSE_WEEK = [BAD, CLEAR, BAD, MILD, BAD, CLEAR, CLEAR];
const BETTER_FORTNIGHT = [BAD, ...repeated(13, CLEAR)];

const phase = (kind, index, more) => ({ id: kind, kind, startsOn: dayAt(index), ...more });
const plan = (index, amount) => ({
  id: `plan${index}`,
  factorId: 'ketotifen',
  startsOn: dayAt(index),
  ...(amount ? { kind: 'scheduled', slots: [{ key: 'night', time: '22:00', amount }] } : { kind: 'stopped' }),
});

function compared(days, records) {
  const Factor = [{ id: 'ketotifen', name: 'Ketotifen', kind: 'medicine' }];
  const { journal, range } = writtenJournal(days, { Factor, ...records });
  const wordsIn = (locale) => phaseWording(journal, locale, range.to);
  return { comparisons: beforeAndSince(journal, range.to), words: wordsIn('en'), wordsIn };
}

test('bad days that fall from 18 of 42 to 3 of 42 are told as counts', () => {
  const rescue = (index, id) => ({ id, dayLogId: dayAt(index), factorId: 'other', rescue: true });
  const { comparisons, words, wordsIn } = compared(
    [...repeated(6, ...WORSE_WEEK), ...repeated(3, ...BETTER_FORTNIGHT)],
    {
      MedicinePlan: [plan(42, '1 mg')],
      Dose: [0, 0, 41, 42].map(rescue),
    },
  );
  assert.deepEqual(words.sentences(comparisons[0]), [
    '13 Apr: Ketotifen started, 1 mg once a day.',
    'The 42 days before (2 Mar – 12 Apr) are compared with 42 days since (13 Apr – 24 May). Only logged days count.',
    'Days with symptoms: 24 of 42 before, 3 of 42 since.',
    'Bad days: 18 of 42 before, 3 of 42 since.',
    'Flares: 18 in 42 days before, 3 in 42 days since.',
    'Rescue doses: 3 in 42 days before, 1 in 42 days since.',
    words.labels.caution,
  ]);
  assert.equal(wordsIn('de').sentences(comparisons[0])[3], 'Schlechte Tage: vorher 18 von 42, seitdem 3 von 42.');
});

test('a span ends at the same treatment’s next turn, and what else changed in the spans is named', () => {
  const { comparisons, words } = compared(repeated(16, ...WORSE_WEEK), {
    Phase: [phase('avoidance', 28), phase('test', 42)],
    MedicinePlan: [plan(35, '1 mg'), plan(70, '2 mg'), plan(100)],
    Reintroduction: [{ id: 'tomato', foodId: 'tomato', startDate: dayAt(20), days: 3, status: 'abandoned' }],
    ReintroCheck: [{ id: 'tomato/0', reintroductionId: 'tomato', dayIndex: 0, ate: true }],
  });
  assert.deepEqual(
    comparisons.map(({ turn, days }) => [words.turn(turn), days]),
    [
      ['Avoidance began', 14],
      ['Ketotifen started, 1 mg once a day', 35],
      ['Test phase began', 42],
      ['Ketotifen changed to 2 mg once a day (before: 1 mg)', 30],
      ['Ketotifen stopped', 12],
    ],
  );
  assert.deepEqual(words.others(comparisons[0]), [
    '22 Mar: Reintroduction of Tomato',
    '6 Apr: Ketotifen started, 1 mg once a day',
  ]);
});

test('a span is at most twelve weeks, and a turn that lies ahead is not compared', () => {
  const { comparisons } = compared(repeated(40, ...WORSE_WEEK), { Phase: [phase('own', 120), phase('test', 300)] });
  assert.deepEqual(
    comparisons.map(({ before, since }) => [before.from, since.to]),
    [[dayAt(36), dayAt(203)]],
  );
});

test('with under seven logged days on a side there are no counts', () => {
  const told = (days, index) => {
    const { comparisons, words } = compared(days, { Phase: [phase('avoidance', index)] });
    return words.sentences(comparisons[0]).slice(1);
  };
  assert.deepEqual(told([...repeated(6, BAD, null), ...BETTER_FORTNIGHT], 12), [
    'Too little to compare: it takes 7 logged days on each side, and the journal has 6 before and 14 since.',
  ]);
  assert.match(told(repeated(20, CLEAR), 15)[0], /covers only 5 days/);
  assert.match(told(repeated(20, null), 0)[0], /0 before and 0 since/);
});

test('days that are logged but say nothing of symptoms are pointed out', () => {
  const days = [...repeated(2, ...WORSE_WEEK), BAD, ...repeated(13, { stress: 2 })];
  const { comparisons, words } = compared(days, { Phase: [phase('avoidance', 14)] });
  assert.match(words.unevenness(comparisons[0]), /about symptoms: 14 before, 1 since/);
});
