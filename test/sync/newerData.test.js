import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contextSchema } from '#core/assistant/context.js';
import { contextOf } from '#core/assistant/sharedFields.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { readSymptomUse } from '../../src/storage/queries/journal.js';
import { csvRecords, exported, restoreInto, unzipped } from '../backup/support.js';
import { mealOp, upsertOp } from '../support/apiClient.js';
import { mealOn, openDevice, openTestStore, transportTo } from '../support/device.js';
import { createSqlite } from '../support/sqliteAdapter.js';
import { importNewer, newerApp } from './newerRelease.js';
import { DATE, NOTHING_WAITING, accountWithServer } from './support.js';

const SYMPTOM = {
  dayLogId: DATE,
  type: 'tinnitus',
  intensity: 3,
  onset: '09:00',
  durationMinutes: 999_999,
  side: 'left',
};
const FROM_NEWER_APP = [
  upsertOp('Symptom', 's', SYMPTOM),
  mealOp('m', { dayLogId: DATE, place: 'canteen' }),
  upsertOp('Mood', 'x', { level: 2 }),
];

async function storeWithNewerData() {
  const store = await openTestStore();
  await store.sync.savePulled({
    rows: FROM_NEWER_APP,
    since: 'x',
    more: false,
    serverTime: Date.now(),
    schema: 'newer',
  });
  return store;
}

async function assertWhole(store) {
  for (const { table, payload } of FROM_NEWER_APP)
    assert.deepEqual((await store.exportRows(table))[0].payload, payload);
}

const openNewerStore = async () =>
  (await newerApp()).openStore(await createSqlite().openDatabaseAsync('journal'), { userId: 'user' });

test('an unknown symptom reads as another symptom, also for the assistant, and gets no chip', async () => {
  const store = await storeWithNewerData();
  assert.deepEqual(await readSymptomUse(store, 30, DATE), []);
  const journal = await store.journal();
  const { logs } = contextSchema.parse(contextOf(journal, 'en'));
  assert.deepEqual(
    logs[0].symptoms.map(({ type }) => type),
    ['other'],
  );
  assert.ok(!('side' in journal.days[0].symptoms[0]));
});

test('an edit, a delete and their Undo lose none of it', async () => {
  const store = await storeWithNewerData();
  const [{ id, ...shown }] = await store.records('Symptom');
  const edited = await store.commit([putRow('Symptom', { ...shown, intensity: 5 }, id)]);
  assert.deepEqual((await store.exportRows('Symptom'))[0].payload, { ...SYMPTOM, intensity: 5 });
  await store.commit(edited.undo);
  for (const change of [putRow('Symptom', { type: 'hives' }, id), removeRow('Symptom', id), removeRow('Meal', 'm')]) {
    await store.commit((await store.commit([change])).undo);
    await assertWhole(store);
  }
  await assert.rejects(
    store.commit([putRow('Symptom', { type: 'hiccups' }, id)]),
    ({ problem }) => problem.code === 'bad_value',
  );
});

test('an export and its restore lose none of it', async () => {
  const bytes = await exported(await storeWithNewerData());
  const files = await unzipped(bytes);
  assert.deepEqual(csvRecords(files['Mood.csv']), [{ id: 'x', level: '2' }]);
  assert.equal(csvRecords(files['Meal.csv'])[0].place, 'canteen');
  const store = await openTestStore();
  await restoreInto(store, bytes);
  await assertWhole(store);
});

test('a new field waits for an older server, and its meal goes once the field is cleared', async (t) => {
  const { server, account, held } = await accountWithServer(t);
  const { store, sync } = await openDevice(transportTo(server.url, account.token), { store: await openNewerStore() });
  await sync();
  const changes = mealOn(DATE, ['rice'], { place: 'canteen' });
  await store.commit(changes);
  await sync();
  const [{ row, problem }, ...others] = await store.outbox.pending(10);
  assert.deepEqual([row.payload.place, problem.code, others], ['canteen', 'unknown_field', []]);
  assert.deepEqual(await store.outbox.count(), { pending: 1, failed: 0 });

  await store.commit([putRow('Meal', { place: null }, changes[0].rowId)]);
  await sync();
  await sync();
  assert.deepEqual(await store.outbox.count(), NOTHING_WAITING);
  assert.equal((await held('Meal')).length, 1);
});

test('a table and a field that were only declared are stored, assembled and held back by the switches', async () => {
  const store = await openNewerStore();
  const [meal, item] = mealOn(DATE, ['rice'], { place: 'wine bar' });
  const photoOf = (caption) => putRow('MealPhoto', { mealId: meal.rowId, caption }, caption);
  await store.commit([meal, item, photoOf('beer'), photoOf('plate')]);
  const { privacyFilter } = await importNewer('core/doctor/privacy.js');
  const whole = await store.journal();
  const [{ place, photos }] = privacyFilter({ alcohol: false }, whole).journal(whole).days[0].meals;
  assert.deepEqual([place, ...photos.map(({ caption }) => caption)], [null, null, 'plate']);
});
