import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '#core/basics/dates.js';
import { findPatterns } from '#core/patterns/index.js';
import { demoJournal } from '../../../scripts/lib/demoJournal.js';
import { mealOn, openTestStore } from '../../../test/support/device.js';
import { toSyncOps } from '../../../test/support/generateJournal.js';
import { writtenRecords } from '../../../test/support/writtenJournal.js';
import { readKeptJournal, readPatterns } from './patterns.js';

const range = { from: shiftDate('2026-03-18', -119), to: '2026-03-18' };

test('a device reads in pieces what the whole journal gives, with an emergency sign of years ago', async () => {
  const store = await openTestStore();
  await store.mergeIn(toSyncOps(demoJournal(range.to)));
  const [{ subject }] = (await readPatterns(store, range)).tolerated;

  const longAgo = writtenRecords('2022-05-01', [{ meals: { '19:00': [subject.id] } }, { bad: '01:00' }]);
  Object.assign(longAgo.Symptom[0], { type: 'other', label: 'swollen tongue' });
  await store.mergeIn(toSyncOps(longAgo));
  const patterns = await readPatterns(store, range);
  assert.ok(!patterns.tolerated.some(({ subjects }) => subjects.includes(subject.id)));
  assert.deepEqual(patterns, findPatterns(await store.journal({ from: '2022-01-01', to: range.to }), range));
});

test('the journal of a range is read once, and again for a screen that a write calls first', async () => {
  const store = await openTestStore();
  const first = await readKeptJournal(store, range);
  assert.equal(await readKeptJournal(store, { ...range }), first);

  let afterWrite;
  store.watch(['Meal'], () => (afterWrite = readKeptJournal(store, range)));
  await store.commit(mealOn(range.to));
  assert.deepEqual([first.days.length, (await afterWrite).days.length], [0, 1]);
});
