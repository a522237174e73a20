import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gatherFacts } from '#core/doctor/facts.js';
import { countDays } from '#core/doctor/figures.js';
import { worstIntensity } from '#core/journal/days.js';
import { listOwnWords } from '#core/journal/ownWords.js';
import { putRow } from '#core/sync/changes.js';
import { openTestStore } from './support/device.js';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function storeWith(fields, ...changes) {
  const store = await openTestStore();
  const migraine = { dayLogId: '2026-02-27', type: 'migraine', intensity: 4, onset: '18:00', ...fields };
  await store.commit([putRow('Symptom', migraine), ...changes]);
  return store;
}

const marks = (days) => days.map((day) => `${day.date.slice(5)}: ${worstIntensity(day)}`);

test('a symptom marks the days that it lasts into, whichever range is read, and outweighs "No symptoms"', async () => {
  const clear = (date) => putRow('DayLog', { date, noSymptoms: true });
  const store = await storeWith({ durationMinutes: 3 * 24 * 60 }, clear('2026-03-02'), clear('2026-03-03'));
  assert.deepEqual(marks(await store.days(MARCH.from, MARCH.to)), ['03-01: 4', '03-02: 4', '03-03: 0']);
  assert.deepEqual(marks(await store.days('2026-02-28', '2026-02-28')), ['02-28: 4']);
  assert.equal((await store.days('0000-01-01', MARCH.to)).length, 5);

  const facts = gatherFacts(await store.journal(MARCH), { range: MARCH, today: MARCH.to });
  const { withSymptoms, symptomFree, notLogged } = countDays(facts.days, MARCH);
  assert.deepEqual([withSymptoms, symptomFree, notLogged], [2, 1, 28]);
});

test('one that is still going covers the days that were confirmed, each at the intensity logged for it', async () => {
  const milder = putRow('Symptom', { dayLogId: '2026-03-02', type: 'migraine', intensity: 2, onset: '09:00' });
  const store = await storeWith({ ongoing: true, laterDays: 3 }, milder);
  assert.deepEqual(marks(await store.days(MARCH.from, MARCH.to)), ['03-01: 4', '03-02: 2']);
});

test("its note passes the doctor's switch on every day that it covers, and is listed once", async () => {
  const journal = await (await storeWith({ laterDays: 5, note: 'after the quarrel' })).journal(MARCH);
  assert.equal(listOwnWords(journal).length, 1);
  const { days } = gatherFacts(journal, { range: MARCH, today: MARCH.to, include: { notes: false } });
  assert.equal(days.length, 4);
  assert.doesNotMatch(JSON.stringify(days), /quarrel/);
});
