import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { putRow } from '#core/sync/changes.js';
import { openTestStore } from '../../../test/support/device.js';
import { generateJournal, toSyncOps } from '../../../test/support/generateJournal.js';
import { keepEveryDay } from './everyDay.js';

test('the months hold every day once, also after a write, which rereads no other month', async () => {
  const store = await openTestStore();
  const records = generateJournal({ days: 100, endDate: '2026-03-18' });
  const migraine = { type: 'migraine', intensity: 4, onset: '09:00' };
  records.Symptom.push({ id: 'long-ago', dayLogId: '2021-01-31', laterDays: 30, ...migraine });
  await store.mergeIn(toSyncOps(records));
  const onChange = mock.fn();
  const journal = keepEveryDay(store, onChange);
  const readAll = async () => Promise.all((await journal.months()).map(journal.daysIn));

  const before = await readAll();
  assert.deepEqual(before.flat().reverse(), await store.days());

  await store.commit([putRow('Symptom', { dayLogId: '2025-12-31', laterDays: 2, ...migraine })]);
  assert.ok(onChange.mock.callCount() > 0);
  const after = await readAll();
  assert.deepEqual(after.flat().reverse(), await store.days());
  assert.equal(after[0], before[0]);
});
