import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { putRow } from '#core/sync/changes.js';
import { emptyDay } from '#core/journal/days.js';
import {
  changesForChoices,
  changesForNoneOfTheOthers,
  changesForTap,
  changesToAnswer,
  changesToArchive,
  changesToSetUsualDose,
  factorEntry,
  factorTally,
  factorsOnDay,
  planEntryEdits,
  regimenByName,
} from '#core/factors/index.js';
import { rescueDoseChanges } from '#core/medicines/rescue.js';
import { csvRecords, exported, unzipped } from './backup/support.js';
import { upsertOp } from './support/apiClient.js';
import { openDevice, openTestStore, transportTo } from './support/device.js';
import { startServer } from './support/server.js';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2026-05-25', '2026-05-26', '2026-05-27'];

/** A real store that tracks these factors, and what a user can do with it. */
async function tracking(...chosen) {
  const store = await openTestStore();
  await store.commit(changesForChoices(chosen));
  const factor = async (id) => (await store.records('Factor', { id }))[0];
  const day = async (date) => (await store.days(date, date))[0] ?? emptyDay(date);
  const plan = async (id, date, edits) => planEntryEdits(await factor(id), await day(date), edits);
  return {
    store,
    factor,
    day,
    plan,
    entry: async (id, date) => factorEntry(await day(date), id),
    tap: async (id, date, time = null) =>
      store.commit(changesForTap(await factor(id), await day(date), { date, time }, regimenByName(await factor(id)))),
    edit: async (...args) => store.commit((await plan(...args)).changes),
    csv: async (table) => csvRecords((await unzipped(await exported(store)))[`${table}.csv`]),
  };
}

test('one day no, one day yes and one untouched are 1 of 2 recorded days, and 1 not recorded', async () => {
  const { store, tap } = await tracking('pollen');
  await store.commit(changesToAnswer(MONDAY, 'pollen', false));
  await tap('pollen', TUESDAY);
  const { yes, recorded, notRecorded } = factorTally(await store.days('2026-01-01', WEDNESDAY), 'pollen', WEDNESDAY);
  assert.deepEqual({ yes, recorded, notRecorded }, { yes: 1, recorded: 2, notRecorded: 1 });
});

test('changing the usual dose from 10 mg to 20 mg leaves yesterday at 10 mg', async () => {
  const { store, factor, tap, entry } = await tracking({ name: 'Antihistamine', kind: 'medicine', usualDose: '10 mg' });
  await tap('antihistamine', MONDAY);
  await store.commit(changesToSetUsualDose(await factor('antihistamine'), '20 mg'));
  await tap('antihistamine', TUESDAY);
  assert.equal((await entry('antihistamine', MONDAY)).doses[0].amount, '10 mg');
  assert.equal((await entry('antihistamine', TUESDAY)).doses[0].amount, '20 mg');
});

test('archived Coffee is gone from Today, and stays on past days and in exports', async () => {
  const { store, factor, day, tap, csv } = await tracking('coffee');
  await tap('coffee', TUESDAY);
  await tap('coffee', WEDNESDAY);
  await store.commit(changesToArchive(await factor('coffee')));
  const shownOn = async (date) => factorsOnDay(await store.records('Factor'), await day(date), WEDNESDAY).length;
  assert.deepEqual([await shownOn(MONDAY), await shownOn(TUESDAY), await shownOn(WEDNESDAY)], [0, 1, 0]);
  assert.equal((await csv('FactorValue')).length, 2);
  assert.equal((await csv('Factor'))[0].archived, 'true');
});

test('a medicine taken with no dose typed is exported as taken', async () => {
  const { tap, entry, csv } = await tracking('daoSupplement');
  await tap('daoSupplement', MONDAY, '12:00');
  assert.equal((await entry('daoSupplement', MONDAY)).present, true);
  const [{ factorId, time, amount }] = await csv('Dose');
  assert.deepEqual([factorId, time, amount], ['daoSupplement', '12:00', '']);
});

test('a tapped dose is regular even after a symptom, and a painkiller without a plan is a rescue', async () => {
  const { store, tap, day } = await tracking('antihistamine');
  await store.commit([
    putRow('Factor', { name: 'Ibuprofen 400', kind: 'medicine' }, 'own'),
    putRow('Symptom', { dayLogId: MONDAY, type: 'hives', intensity: 4, onset: '02:00' }),
  ]);
  await tap('antihistamine', MONDAY, '02:10');
  await tap('own', MONDAY, '09:00');
  assert.deepEqual(
    (await day(MONDAY)).doses.map(({ rescue }) => rescue),
    [false, true],
  );
});

test('a day ahead of the clock shows only the factors that it already holds', async () => {
  const { store, day, tap } = await tracking('coffee', 'heat');
  await tap('heat', TUESDAY);
  const shown = factorsOnDay(await store.records('Factor'), await day(TUESDAY), MONDAY);
  assert.deepEqual(
    shown.map(({ id }) => id),
    ['heat'],
  );
});

test('each tap adds one to a count, Undo takes back the last, and no time is guessed', async () => {
  const { store, tap, entry } = await tracking('coffee');
  await tap('coffee', MONDAY, '21:00');
  await tap('coffee', MONDAY, '21:00');
  await store.commit((await tap('coffee', MONDAY, '21:00')).undo);
  assert.deepEqual(await entry('coffee', MONDAY), { present: true, amount: 2, time: null, note: null, doses: [] });
});

test('"none of the others" answers only what was open, and Undo makes it not recorded again', async () => {
  const { store, day, tap, entry } = await tracking('coffee', 'heat', 'antihistamine', 'painkiller');
  const factors = await store.records('Factor');
  const answers = () =>
    Promise.all(['coffee', 'heat', 'antihistamine', 'painkiller'].map(async (id) => (await entry(id, MONDAY)).present));
  await tap('coffee', MONDAY);
  await tap('antihistamine', MONDAY);
  const { undo } = await store.commit(changesForNoneOfTheOthers(factors, await day(MONDAY)));
  assert.deepEqual(await answers(), [true, false, true, false]);
  await store.commit(undo);
  assert.deepEqual(await answers(), [true, null, true, null]);
});

test('a dose takes back the "no" of its day, however it is logged', async () => {
  const { store, factor, tap, edit, csv } = await tracking('antihistamine');
  await store.commit([MONDAY, TUESDAY, WEDNESDAY].flatMap((date) => changesToAnswer(date, 'antihistamine', false)));
  await tap('antihistamine', MONDAY);
  await store.commit(
    rescueDoseChanges([await factor('antihistamine')], { symptomId: 'hives', date: TUESDAY, time: '14:00' }),
  );
  await edit('antihistamine', WEDNESDAY, { doses: { new: { isNew: true, amount: ' 5 mg ' } } });
  assert.deepEqual(
    (await csv('FactorValue')).map(({ present }) => present),
    ['', '', ''],
  );
  const { doses, rescueDays } = factorTally(await store.days(MONDAY, WEDNESDAY), 'antihistamine', WEDNESDAY);
  assert.deepEqual({ doses, rescueDays }, { doses: 3, rescueDays: 1 });
});

test('the editor reads 0,5 as a half, keeps zero apart from no, and names a bad count', async () => {
  const { plan, edit, entry } = await tracking('coffee');
  const after = async (edits) => {
    await edit('coffee', MONDAY, edits);
    const { present, amount, time, note } = await entry('coffee', MONDAY);
    return [present, amount, time, note];
  };
  assert.deepEqual(await after({ amount: ' 0,5', time: '08:00', note: 'decaf' }), [true, 0.5, '08:00', 'decaf']);
  assert.deepEqual(await after({ amount: '0' }), [false, 0, null, 'decaf']);
  assert.deepEqual(await after({ present: false, amount: '' }), [false, null, null, 'decaf']);
  assert.deepEqual(await after({ present: null, amount: '', note: ' ' }), [null, null, null, null]);
  assert.equal((await plan('coffee', MONDAY, { amount: '-1' })).problem.code, 'too_small');
  assert.equal((await plan('coffee', MONDAY, { amount: '1,5,2' })).problem.code, 'bad_value');
  assert.deepEqual(await plan('coffee', TUESDAY, {}), { changes: [] });
});

test('the editor changes and removes doses, and can then say not taken', async () => {
  const { tap, edit, entry } = await tracking('antihistamine');
  await tap('antihistamine', MONDAY, '08:00');
  await tap('antihistamine', MONDAY, '20:00');
  const [morning, evening] = (await entry('antihistamine', MONDAY)).doses;
  await edit('antihistamine', MONDAY, { doses: { [morning.id]: null, [evening.id]: { helped: true } } });
  assert.deepEqual((await entry('antihistamine', MONDAY)).doses, [{ ...evening, helped: true }]);
  await edit('antihistamine', MONDAY, { present: false, doses: { [evening.id]: null } });
  assert.equal((await entry('antihistamine', MONDAY)).present, false);
});

test('with a server', async (t) => {
  const server = await startServer();
  t.after(server.stop);

  await t.test('the same name made offline on two devices becomes one factor with both histories', async () => {
    const { token } = await server.signUp();
    const devices = await Promise.all([1, 2].map(() => openDevice(transportTo(server.url, token))));
    for (const [index, name] of ['Saună', ' SAUNA'].entries()) {
      const [made] = changesForChoices([{ name, kind: 'yesNo' }]);
      await devices[index].sync();
      await devices[index].store.commit([made, ...changesToAnswer([MONDAY, TUESDAY][index], made.rowId, true)]);
    }
    for (const device of [...devices, devices[0]]) await device.sync();
    for (const { store } of devices) {
      const factors = await store.records('Factor');
      assert.equal(factors.length, 1);
      assert.equal(factorTally(await store.days(MONDAY, TUESDAY), factors[0].id, TUESDAY).yes, 2);
    }
  });

  for (const undone of [false, true]) {
    await t.test(`"none of the others"${undone ? ', undone,' : ''} keeps a yes that it has not seen`, async () => {
      const { token } = await server.signUp();
      const [phone, tablet] = await Promise.all([1, 2].map(() => openDevice(transportTo(server.url, token))));
      await phone.sync();
      await phone.store.commit(changesForChoices(['heat', 'pollen']));
      for (const device of [phone, tablet]) await device.sync();

      await phone.store.commit(changesToAnswer(MONDAY, 'heat', true));
      await setTimeout(5);
      const factors = await tablet.store.records('Factor');
      assert.equal(factors.length, 2);
      const { undo } = await tablet.store.commit(changesForNoneOfTheOthers(factors, emptyDay(MONDAY)));
      if (undone) await tablet.store.commit(undo);
      for (const device of [phone, tablet, phone]) await device.sync();

      for (const { store } of [phone, tablet]) {
        const [day] = await store.days(MONDAY, MONDAY);
        assert.equal(factorEntry(day, 'heat').present, true);
        assert.equal(factorEntry(day, 'pollen').present, undone ? null : false);
      }
    });
  }

  await t.test('it refuses an empty or over-long name and a negative count, with the reason', async () => {
    const { push } = await server.signUp();
    const results = await push([
      upsertOp('Factor', 'a', { name: ' ' }),
      upsertOp('Factor', 'b', { name: 'x'.repeat(31) }),
      upsertOp('FactorValue', `${MONDAY}/coffee`, { dayLogId: MONDAY, factorId: 'coffee', present: true, amount: -1 }),
    ]);
    assert.deepEqual(
      results.map(({ error }) => error.code),
      ['empty', 'too_long', 'too_small'],
    );
  });
});
