import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';
import { putRow } from '#core/sync/changes.js';
import { csvRecords, exported, restoreInto, rowsOf, unzipped } from '../backup/support.js';
import { openTestStore } from '../support/device.js';

const SAMPLES = {
  text: ({ ownWords }) => (ownWords ? '007' : 'one'),
  choice: ({ options }) => options[0],
  boolean: () => true,
  decimal: () => 1.5,
  integer: ({ max }) => max,
  date: () => '2026-05-27',
  time: () => '08:00',
  instant: () => '2026-05-27T08:00:00.000Z',
  id: () => 'one',
  list: ({ item }) => [sampleOf(item)],
  group: ({ fields }) => Object.fromEntries(Object.entries(fields).map(([name, kind]) => [name, sampleOf(kind)])),
};
const sampleOf = (kind) => SAMPLES[kind.type](kind);

test('every field of every table is in the ZIP’s spreadsheets, and comes back with a restore', async () => {
  const source = await openTestStore();
  for (const table of DEVICE_TABLES) {
    const fields = SAMPLES.group(TABLES[table]);
    await source.commit([putRow(table, fields, TABLES[table].idFrom?.(fields) ?? 'one')]);
  }
  const bytes = await exported(source);
  const files = await unzipped(bytes);
  for (const table of DEVICE_TABLES) {
    const [row] = csvRecords(files[`${table}.csv`]);
    for (const [field, kind] of Object.entries(TABLES[table].fields)) {
      const value = sampleOf(kind);
      const expected = typeof value === 'object' ? JSON.stringify(value) : String(value).replace('007', "'007");
      assert.equal(row[field], expected, `${table}.${field}`);
    }
  }
  const target = await openTestStore();
  await restoreInto(target, bytes);
  assert.equal((await rowsOf(target)).length, DEVICE_TABLES.length);
  assert.deepEqual(await rowsOf(target), await rowsOf(source));
});
