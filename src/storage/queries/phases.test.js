import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '#core/basics/dates.js';
import { beforeAndSince } from '#core/phases/index.js';
import { putRow } from '#core/sync/changes.js';
import { openTestStore } from '../../../test/support/device.js';
import { generateJournal, toSyncOps } from '../../../test/support/generateJournal.js';
import { readAroundMedicine } from './phases.js';

const TODAY = '2026-06-30';
const daysAgo = (count) => shiftDate(TODAY, -count);

test('a medicine’s turns are compared as on the whole journal, without reading the time between them', async () => {
  const store = await openTestStore();
  await store.mergeIn(toSyncOps(generateJournal({ days: 600, endDate: TODAY, seed: 3 })));
  const dates = (await store.records('DayLog', { date: { from: daysAgo(540) } })).map(({ date }) => date);
  const amountOn = (date) => (date < daysAgo(60) ? '1 mg' : '2 mg');
  await store.commit([
    putRow('Factor', { name: 'Rupatadine', kind: 'medicine' }, 'own'),
    ...dates.map((date) => putRow('Dose', { dayLogId: date, factorId: 'own', time: '08:00', amount: amountOn(date) })),
  ]);

  const own = (comparisons) => comparisons.filter(({ turn }) => turn.subjectId === 'own');
  const counts = (comparisons) => own(comparisons).map(({ turn, before, since }) => [turn.key, before, since]);
  const { comparisons, worstByDate } = await readAroundMedicine(store, 'own', TODAY);
  assert.equal(
    own(comparisons)
      .map(({ turn }) => turn.type)
      .join(),
    'start,change',
  );
  assert.deepEqual(counts(comparisons), counts(beforeAndSince(await store.journal(), TODAY)));
  assert.ok(!Object.keys(worstByDate).some((date) => date > daysAgo(380) && date < daysAgo(220)));
});
