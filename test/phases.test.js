import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { phaseChanges, phaseEnding, phaseRemoval } from '#core/phases/editing.js';
import { phasesOf } from '#core/phases/phases.js';
import { putRow } from '#core/sync/changes.js';
import { csvRecords, exported, restoreInto, unzipped } from './backup/support.js';
import { openTestStore } from './support/device.js';
import { toSyncOps } from './support/generateJournal.js';
import { DATE, accountWithServer, syncInTurn } from './sync/support.js';

const RELEASED_EXPORT = readFileSync(new URL('fixtures/export-1.0.zip', import.meta.url));

const phasesIn = async ({ store }) => phasesOf(await store.journal());
const shown = async (device) => (await phasesIn(device)).map(({ kind, from, to }) => [kind, from, to]);

/** As an app of release 1.0 sends it. */
const sendDietDate = (account, dietSince, at = Date.now()) =>
  account.push(toSyncOps({ Profile: [{ id: 'me', dietSince }] }, at));

test('the diet date of release 1.0 is one phase on two devices that both edit it', async (t) => {
  const { account, device } = await accountWithServer(t);
  await sendDietDate(account, DATE);
  const [one, two] = [await device(), await device()];
  assert.deepEqual(await shown(two), [['restricted', DATE, null]]);

  const phases = await phasesIn(one);
  await one.store.commit(phaseChanges({ ...phases[0], kind: 'avoidance', from: '2026-03-02' }, phases));
  await two.store.commit(phaseEnding(phases[0], '2026-03-15'));
  await syncInTurn(one, two, one);
  for (const each of [one, two]) assert.deepEqual(await shown(each), [['avoidance', '2026-03-02', '2026-03-15']]);

  await sendDietDate(account, '2026-03-04', Date.now() + 1000);
  await one.sync();
  assert.deepEqual(await shown(one), [['avoidance', '2026-03-04', '2026-03-15']]);
});

test('once removed, that date makes no phase when it is sent again, but a new date does', async (t) => {
  const { account, device } = await accountWithServer(t);
  await sendDietDate(account, DATE);
  const one = await device();
  await one.store.commit(phaseRemoval((await phasesIn(one))[0]));
  await sendDietDate(account, DATE, Date.now() + 1000);
  await one.sync();
  assert.deepEqual([await shown(one), await shown(await device())], [[], []]);

  await sendDietDate(account, '2026-06-01', Date.now() + 2000);
  await one.sync();
  assert.deepEqual(await shown(one), [['restricted', '2026-06-01', null]]);
});

test('the export of release 1.0 gives one phase however often it is restored, and none after its removal', async () => {
  const store = await openTestStore();
  await restoreInto(store, RELEASED_EXPORT);
  await restoreInto(store, RELEASED_EXPORT);
  const phases = await phasesIn({ store });
  assert.deepEqual(
    phases.map(({ kind }) => kind),
    ['restricted'],
  );

  await store.commit(phaseRemoval(phases[0]));
  await restoreInto(store, RELEASED_EXPORT);
  assert.deepEqual(await phasesIn({ store }), []);
});

test('Undo takes back each step, also on the diet date', async () => {
  const store = await openTestStore();
  await store.commit([putRow('Profile', { dietSince: DATE })]);
  await store.commit(phaseChanges({ kind: 'own', name: 'No gluten', from: '2026-03-09' }, []));
  const phases = await phasesIn({ store });
  const steps = phases.flatMap((phase) => [
    phaseChanges({ ...phase, kind: 'test', from: '2026-02-02' }, phases),
    phaseEnding(phase, '2026-03-20'),
    phaseRemoval(phase),
  ]);
  for (const changes of [...steps, phaseChanges({ kind: 'avoidance', from: '2026-04-01' }, phases)]) {
    const { undo } = await store.commit(changes);
    assert.notDeepEqual(await phasesIn({ store }), phases);
    await store.commit(undo);
    assert.deepEqual(await phasesIn({ store }), phases);
  }
});

test('two offline devices that begin avoidance on one day make one phase', async (t) => {
  const { device } = await accountWithServer(t);
  const [one, two] = [await device(), await device()];
  for (const { store } of [one, two]) await store.commit(phaseChanges({ kind: 'avoidance', from: DATE }, []));
  await syncInTurn(one, two, one);
  assert.deepEqual(await shown(one), [['avoidance', DATE, null]]);
});

test('a phase is exported and restored', async () => {
  const [store, other] = [await openTestStore(), await openTestStore()];
  await store.commit(phaseChanges({ kind: 'own', name: ' Fără gluten, "strict" ', from: DATE, plannedDays: 28 }, []));
  const bytes = await exported(store);
  assert.equal(csvRecords((await unzipped(bytes))['Phase.csv'])[0].name, 'Fără gluten, "strict"');
  await restoreInto(other, bytes);
  assert.deepEqual(await phasesIn({ store: other }), await phasesIn({ store }));
});
