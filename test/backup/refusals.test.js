import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BackupRefusal, readBackup } from '#core/backup/index.js';
import { generateJournal } from '../support/generateJournal.js';
import { exported, storeHolding, unzipped, zipped } from './support.js';

const bytes = Buffer.from(await exported(await storeHolding(generateJournal({ days: 3, endDate: '2026-05-27' }))));
const files = await unzipped(bytes);

const refused = (file, code, options) => assert.rejects(readBackup(file, options), { code });
const directoryEntry = (zip) => zip.lastIndexOf('PK\x01\x02');

function edited(edit) {
  const journal = JSON.parse(files['journal.json']);
  edit(journal);
  return zipped({ 'journal.json': JSON.stringify(journal) });
}

test('a file from elsewhere is foreign', async () => {
  await refused(Buffer.alloc(0), 'foreign');
  await refused(Buffer.from(files['journal.json']), 'foreign');
  await refused(await zipped({ 'Meal.csv': files['Meal.csv'] }), 'foreign');
  for (const json of ['null', '[]', '{"entries":[]}']) await refused(await zipped({ 'journal.json': json }), 'foreign');
});

test('a cut or altered file is damaged', async () => {
  await refused(bytes.subarray(0, bytes.length >> 1), 'damaged');
  await refused(await zipped({ 'journal.json': files['journal.json'].slice(0, -50) }), 'damaged');
  await refused(await edited((journal) => (journal.tables.Meal = 3)), 'damaged');

  // Still valid JSON, so only the checksum can tell.
  const stored = await zipped({ 'journal.json': files['journal.json'] }, 'STORE');
  stored.write('8', stored.indexOf('2026-05-27') + 9);
  await refused(stored, 'damaged');
});

test('a flipped bit anywhere is refused or harmless, never restored wrongly', async () => {
  const whole = await readBackup(bytes);
  for (let position = 0; position < bytes.length; position += 61) {
    const flipped = Buffer.from(bytes);
    flipped[position] ^= 1 << (position % 8);
    const outcome = await readBackup(flipped).catch((error) => error);
    if (!(outcome instanceof BackupRefusal)) assert.deepEqual(outcome, whole, `byte ${position}`);
  }
});

test('a later version is refused, and so is a table or field under a name that no app gives', async () => {
  await refused(await edited((journal) => Object.assign(journal, { version: 2, tables: null })), 'newer');
  await refused(await edited(({ tables }) => (tables['../x'] = tables.Meal)), 'badEntry');
  await refused(await edited((journal) => (journal.tables.Meal[0].fields.constructor = 'x')), 'badEntry');
});

test('one bad entry refuses the file and is named', async () => {
  const cases = {
    time: (meal) => (meal.fields.time = '25:00'),
    type: (meal) => delete meal.fields.type,
    source: (meal) => delete meal.stamps.source,
    rowId: (meal) => (meal.id = ''),
  };
  for (const [field, spoil] of Object.entries(cases)) {
    await assert.rejects(readBackup(await edited((journal) => spoil(journal.tables.Meal[1]))), {
      code: 'badEntry',
      place: { table: 'Meal', entry: 2, field },
    });
  }
});

test('what only the server writes is never restored', async () => {
  const withMessage = await edited((journal) => journal.tables.ChatMessage.push({ id: 'm', fields: {}, stamps: {} }));
  assert.deepEqual(await readBackup(withMessage), await readBackup(bytes));
});

test('several exports in one ZIP, a password or another compression are named as the cause', async () => {
  await refused(await zipped({ 'a/journal.json': '{}', 'b/journal.json': '{}' }), 'several');
  const locked = await zipped({ 'journal.json': '{}' });
  locked[directoryEntry(locked) + 8] |= 1;
  await refused(locked, 'unsupported');
  const bzip2 = await zipped({ 'journal.json': '{}' });
  bzip2[directoryEntry(bzip2) + 10] = 12;
  await refused(bzip2, 'unsupported');
});

test('a ZIP that declares more than the limit is refused unread', async () => {
  const large = await zipped({ ...files, 'scan.bin': 'x'.repeat(300_000) }, 'STORE');
  large.writeUInt32LE(250_000_000, directoryEntry(large) + 24);
  await refused(large, 'tooLarge', { onProgress: () => assert.fail('It was unpacked') });
});

test('a ZIP that hides its size stops inflating at the limit', async () => {
  const padded = await zipped({ 'journal.json': ' '.repeat(20_000_000) });
  padded.writeUInt32LE(100, directoryEntry(padded) + 24);
  let chunks = 0;
  await refused(padded, 'tooLarge', { limitBytes: 1_000_000, onProgress: () => (chunks += 1) });
  assert.ok(chunks > 0 && chunks <= 1_000_000 / 16_384, `${chunks} chunks`);
});
