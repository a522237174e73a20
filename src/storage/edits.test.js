import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatChanges } from '#core/journal/repeatSymptoms.js';
import { putRow } from '#core/sync/changes.js';
import { openTestStore } from '../../test/support/device.js';

const DATE = '2026-03-02';
const sameAsYesterday = () => repeatChanges(DATE, [{ type: 'fatigue', label: null, intensity: 2 }]);

async function symptomsAfter(edit) {
  const store = await openTestStore();
  await store.commit(sameAsYesterday());
  await store.commit([putRow('Symptom', edit, sameAsYesterday()[0].rowId)]);
  await store.commit(sameAsYesterday());
  return (await store.records('Symptom')).map(({ dayLogId, type }) => `${dayLogId} ${type}`).sort();
}

test('an entry that is added once is not doubled, and does not replace what it was edited into', async () => {
  assert.deepEqual(await symptomsAfter({ note: 'heavy legs' }), [`${DATE} fatigue`]);
  assert.deepEqual(await symptomsAfter({ type: 'headache' }), [`${DATE} fatigue`, `${DATE} headache`]);
  assert.deepEqual(await symptomsAfter({ dayLogId: '2026-03-01' }), ['2026-03-01 fatigue', `${DATE} fatigue`]);
});
