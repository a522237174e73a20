import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeHolding } from '../../test/backup/support.js';
import { writtenJournal } from '../../test/support/writtenJournal.js';
import { gatherFacts } from '../doctor/facts.js';
import { isLoggedDay } from '../journal/days.js';
import { trialDiary, worstIn } from './diary.js';

const [FIRST, SECOND, LATER] = ['2026-03-02', '2026-03-03', '2026-04-01'];

const testOf = (foodId, status, ...checks) => ({
  Reintroduction: [{ id: 'test', foodId, startDate: FIRST, days: 7, status }],
  ReintroCheck: checks.map((check, dayIndex) => ({
    id: `test/${dayIndex}`,
    reintroductionId: 'test',
    dayIndex,
    ...check,
  })),
});

function diaryOf(days, records, today) {
  const { journal } = writtenJournal(days, records, FIRST);
  return trialDiary(journal.reintroductions[0], journal.days, today);
}

test('a reaction in the night stands beside the check-in of the evening before', () => {
  const diary = diaryOf(
    [{}, { bad: '02:30', mild: '09:00' }],
    testOf('tomato', 'active', { ate: true, reaction: 0 }),
    SECOND,
  );
  const onsets = (symptoms) => symptoms.map(({ onset }) => onset).join();
  assert.deepEqual(
    diary.map((day) => `${onsets(day.symptoms)}|${onsets(day.thatNight)}`),
    ['|02:30', '09:00|'],
  );
  assert.equal(worstIn(diary), 4);
});

test('symptoms from long after a test was abandoned are not laid at its door', () => {
  const diary = diaryOf(
    [{}, {}, {}, { bad: '12:00' }],
    testOf('tomato', 'abandoned', { ate: true, reaction: 0 }),
    LATER,
  );
  assert.deepEqual([diary.length, worstIn(diary)], [1, 0]);
});

test('a food that was not eaten yet is not blamed', () => {
  const checks = [
    { ate: false, reaction: 3 },
    { ate: true, reaction: 0 },
  ];
  assert.equal(worstIn(diaryOf([{ bad: '12:00' }], testOf('tomato', 'abandoned', ...checks), LATER)), 0);
});

test('a check-in makes its day a logged one, and one that was undone does not', async () => {
  const checks = [{ ate: true, reaction: 0 }, ...Array(5).fill({}), { ate: true, reaction: 3 }];
  const store = await storeHolding(testOf('tomato', 'active', ...checks));
  const days = await store.days(SECOND, LATER);
  assert.deepEqual(
    days.map((day) => [day.date, isLoggedDay(day), day.checkIns[0].reaction]),
    [['2026-03-08', true, 3]],
  );
  assert.deepEqual(await store.days('2026-03-08', '2026-03-08'), days);
  assert.deepEqual((await store.journal({ from: SECOND })).days, days);
});

test('the doctor’s days hold a check-in only as far as the privacy switches allow', () => {
  const { journal, range } = writtenJournal([{}], testOf('red-wine', 'active', { ate: true, note: 'Hives' }), FIRST);
  const notes = (include) =>
    gatherFacts(journal, { range, today: FIRST, include }).days.flatMap((day) => day.checkIns.map(({ note }) => note));
  assert.deepEqual([{}, { notes: false }, { alcohol: false }].map(notes), [['Hives'], [null], []]);
});
