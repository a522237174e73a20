import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { readBackup } from '#core/backup/index.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { DEVICE_TABLES } from '#core/schema/tables.js';
import { mealOn, openDevice, openTestStore, transportTo } from '../support/device.js';
import { generateJournal } from '../support/generateJournal.js';
import { startServer } from '../support/server.js';
import { csvRecords, exported, restoreInto, rowsOf, storeHolding, unzipped, zipped } from './support.js';

const DATE = '2026-05-27';

test('export, then restore into an empty account, gives the same entries', async () => {
  const text = (maxLength) => fc.string({ unit: 'binary', maxLength }).map((typed) => typed.replaceAll('\0', ''));
  const entry = fc.oneof(
    fc.tuple(fc.array(text(40), { maxLength: 3 }), text(300)).map(([foods, note]) => mealOn(DATE, foods, { note })),
    fc.double({ min: 0, max: 24, noNaN: true }).map((sleepHours) => [putRow('DayLog', { date: DATE, sleepHours })]),
    fc.constant([putRow('DayLog', { date: DATE, sleepHours: null })]),
    text(300).map((answer) => [putRow('Question', { text: '=1+1\r\n"', answer })]),
    fc.subarray([0, 1, 5, 6]).map((days) => [putRow('Reminder', { time: '20:00', days, enabled: false })]),
  );
  const journals = fc.record({ days: fc.integer({ min: 1, max: 30 }), seed: fc.nat() });
  await fc.assert(
    fc.asyncProperty(journals, fc.array(entry), fc.constantFrom('en', 'ro', 'de'), async (journal, entries, locale) => {
      const source = await storeHolding(generateJournal({ ...journal, endDate: DATE }));
      for (const changes of entries) await source.commit(changes);
      const target = await openTestStore();
      await restoreInto(target, await exported(source, { locale }));
      assert.deepEqual(await rowsOf(target), await rowsOf(source));
    }),
    { seed: 27, numRuns: 30 },
  );
});

test('characters that straddle the blocks of a long file survive', async () => {
  const source = await openTestStore();
  await source.commit(Array.from({ length: 60 }, () => mealOn(DATE, [], { note: '🌙ă'.repeat(999) })).flat());
  const target = await openTestStore();
  await restoreInto(target, await exported(source));
  assert.deepEqual(await rowsOf(target), await rowsOf(source));
});

test('the preview changes nothing and counts what the restore then does; a second restore adds nothing', async () => {
  const records = generateJournal({ days: 200, endDate: DATE });
  const { rows } = await readBackup(await exported(await storeHolding(records)));
  const target = await openTestStore();

  const preview = await target.previewMerge(rows);
  assert.deepEqual(await rowsOf(target), []);
  assert.equal(preview.tables.MealItem.added, records.MealItem.length);
  assert.equal((await target.mergeIn(rows)).added, preview.added);

  const { tables, ...again } = await target.previewMerge(rows);
  assert.deepEqual(again, {
    added: 0,
    updated: 0,
    unchanged: preview.added,
    outdated: 0,
    deleted: 0,
    remindersRemoved: 0,
  });
});

test('a newer value is kept, and an entry deleted since stays deleted and is counted', async () => {
  const store = await openTestStore();
  const meal = mealOn(DATE, ['rice', 'pear']);
  await store.commit([...meal, putRow('DayLog', { date: DATE, stress: 2 })]);
  const { rows } = await readBackup(await exported(store));
  await store.commit([removeRow('Meal', meal[0].rowId), putRow('DayLog', { date: DATE, stress: 5 })]);

  assert.equal((await store.previewMerge(rows)).deleted, 3);
  await store.mergeIn(rows);
  const [day] = await store.days(DATE, DATE);
  assert.deepEqual([day.meals, day.log.stress], [[], 5]);
});

test('restored into another account, the journal syncs and that account keeps its own consent', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const bytes = await exported(await storeHolding(generateJournal({ days: 10, endDate: DATE })));
  const { token } = await server.signUp({ profile: { consentedAt: '2020-01-01T00:00:00.000Z' } });
  const [phone, tablet] = await Promise.all([1, 2].map(() => openDevice(transportTo(server.url, token))));

  await phone.sync();
  await restoreInto(phone.store, bytes);
  await phone.sync();
  await tablet.sync();
  assert.equal(await tablet.store.count('DayLog'), 10);
  assert.deepEqual(await rowsOf(tablet.store), await rowsOf(phone.store));
  assert.ok((await readBackup(bytes)).rows.every(({ payload }) => !('consentedAt' in payload)));
});

test('a ZIP that was zipped again, unpacked or as it is, restores the same', async () => {
  const bytes = await exported(await storeHolding(generateJournal({ days: 3, endDate: DATE })));
  const files = await unzipped(bytes);
  const under = (folder) => Object.fromEntries(Object.entries(files).map(([name, text]) => [folder + name, text]));
  const resaved = `\ufeff${JSON.stringify(JSON.parse(files['journal.json']), null, 2).replaceAll('\n', '\r\n')}`;
  for (const again of [
    await zipped({ ...under('export/'), '__MACOSX/export/._journal.json': 'x', 'export/.DS_Store': 'x' }),
    await zipped(under('Gesundheit ä/2026/export (1)/'), 'STORE'),
    await zipped(under('export\\')),
    await zipped({ 'journal.json': resaved }),
    await zipped({ 'Export.ZIP': bytes, '__MACOSX/._Export.ZIP': 'x' }),
    await zipped({ 'mail.zip': await zipped({ 'histamine-journal-2026-05-27.zip': bytes, 'labs.zip': 'x' }, 'STORE') }),
  ]) {
    assert.deepEqual(await readBackup(again), await readBackup(bytes));
  }
});

test('the export of release 1.0 restores whole', async () => {
  const bytes = readFileSync(new URL('../fixtures/export-1.0.zip', import.meta.url));
  const store = await openTestStore();
  await restoreInto(store, bytes);

  const [before, after] = [await unzipped(bytes), await unzipped(await exported(store))];
  for (const table of DEVICE_TABLES.filter((name) => `${name}.csv` in before)) {
    const [old, restored] = [before, after].map((files) => csvRecords(files[`${table}.csv`]));
    assert.ok(old.length > 0, table);
    assert.equal(restored.length, old.length, table);
    for (const [index, { consentedAt, onboardedAt, ...fields }] of old.entries()) {
      assert.deepEqual(restored[index], { ...restored[index], ...fields }, table);
    }
  }
});
