import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';
import { csvRecords, exported, restoreInto, rowsOf, unzipped } from '../backup/support.js';
import { openTestStore } from '../support/device.js';
import { fillEveryField, sampleOf } from '../support/everyField.js';

test('every field of every table is in the ZIP’s spreadsheets, and comes back with a restore', async () => {
  const source = await openTestStore();
  await fillEveryField(source);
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
