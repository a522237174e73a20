import JSZip from 'jszip';
import { sum } from '../basics/arithmetic.js';
import { csvDocument, csvLines } from '../basics/csv.js';
import { localDate } from '../basics/dates.js';
import { isBeyondLimits } from '../schema/newerData.js';
import { TABLE_NAMES, declarationOf } from '../schema/tables.js';
import { schemaVersion } from '../schema/version.js';
import { ACCOUNT_TABLE, FORMAT_NAME, FORMAT_VERSION, JOURNAL_FILE } from './format.js';
import { createPacer, drainStream, joinChunks } from './pacing.js';
import { readmeText } from './wording.js';

const PAGE_ROWS = 500;
const READING_SHARE = 0.5;
// Named one by one, so that nothing secret which the session holds can reach the file.
const ACCOUNT_FIELDS = ['id', 'authProvider', 'createdAt', 'onboardedAt', 'subscription', 'trialEndsAt'];
// The fastest level, since a phone runs this in JavaScript and the file is small either way.
const COMPRESSION = { compression: 'DEFLATE', compressionOptions: { level: 1 } };

const utf8 = (text) => new TextEncoder().encode(text);
const asCell = (value) => (value && typeof value === 'object' ? JSON.stringify(value) : value);

/** The number of rows in each CSV file of an export made now. */
export async function countRows(store) {
  const counts = await Promise.all(TABLE_NAMES.map(async (table) => [table, await store.count(table)]));
  return { [ACCOUNT_TABLE]: 1, ...Object.fromEntries(counts), ...(await store.countUnknown()) };
}

async function* pagesOf(store, table) {
  let after;
  for (;;) {
    const page = await store.exportRows(table, { after, limit: PAGE_ROWS });
    yield page;
    if (page.length < PAGE_ROWS) return;
    after = page.at(-1).rowId;
  }
}

function entryOf({ table, rowId, payload, updatedAt }) {
  const widerLimits = Object.keys(payload).some((field) => isBeyondLimits(table, field, payload[field]));
  return JSON.stringify({ id: rowId, fields: payload, stamps: updatedAt, widerLimits: widerLimits || undefined });
}

/** One pass gives the table's CSV and its part of journal.json, so the two always agree. */
async function readTable(store, table, locale, onPage, fields = Object.keys(declarationOf(table).fields)) {
  const csv = [csvDocument([['id', ...fields]], locale)];
  const kinds = [{ type: 'id' }, ...fields.map((field) => declarationOf(table).fields[field])];
  const appColumns = kinds.flatMap((kind, column) => (kind && kind.type !== 'text' ? column : []));
  const entries = [];
  for await (const rows of pagesOf(store, table)) {
    const found = new Set(fields);
    for (const { payload } of rows) for (const field in payload) found.add(field);
    // A field from a newer app needs its column from the first line on.
    if (found.size > fields.length) return readTable(store, table, locale, onPage, [...found]);
    const cells = rows.map(({ rowId, payload }) => [rowId, ...fields.map((field) => asCell(payload[field]))]);
    csv.push(csvLines(cells, locale, appColumns));
    for (const row of rows) entries.push(entryOf(row));
    await onPage(rows.length);
  }
  return { csv: csv.join(''), json: `"${table}":[\n${entries.join(',\n')}\n]`, count: entries.length };
}

async function zipBytes(zip, onProgress) {
  const chunks = [];
  await drainStream(zip.generateInternalStream({ type: 'uint8array', ...COMPRESSION }), (chunk, done) => {
    chunks.push(chunk);
    onProgress(done);
  });
  return joinChunks(chunks);
}

/**
 * The ZIP of "Export all data".
 * @param {{count: Function, countUnknown: Function, exportRows: Function}} store
 * @param {{user: object, locale: string, now?: Date, onProgress?: (done: number) => void}} options `done` runs from 0 to 1.
 * @returns {Promise<{name: string, bytes: Uint8Array}>}
 */
export async function writeBackup(store, { user, locale, now = new Date(), onProgress = () => {} }) {
  const counts = await countRows(store);
  const total = sum(Object.values(counts));
  const account = Object.fromEntries(ACCOUNT_FIELDS.map((field) => [field, user[field] ?? null]));
  const pace = createPacer();
  let read = 0;
  const onPage = (rowCount) => {
    read += rowCount;
    onProgress(READING_SHARE * Math.min(1, read / total));
    return pace();
  };

  const zip = new JSZip();
  const addFile = (name, text) => zip.file(name, utf8(text), { date: now });
  addFile(
    `${ACCOUNT_TABLE}.csv`,
    csvDocument([ACCOUNT_FIELDS, Object.values(account)], locale, [...ACCOUNT_FIELDS.keys()]),
  );
  const tables = [];
  for (const table of Object.keys(counts).filter((name) => name !== ACCOUNT_TABLE)) {
    const { csv, json, count } = await readTable(store, table, locale, onPage);
    addFile(`${table}.csv`, csv);
    tables.push(json);
    counts[table] = count;
  }

  const head = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    schema: schemaVersion(),
    exportedAt: now,
    account,
  });
  addFile(JOURNAL_FILE, `${head.slice(0, -1)},\n"tables":{\n${tables.join(',\n')}\n}}\n`);
  addFile('README.txt', readmeText(counts, locale, localDate(now)));

  const bytes = await zipBytes(zip, (done) => onProgress(READING_SHARE + (1 - READING_SHARE) * done));
  return { name: `${FORMAT_NAME}-${localDate(now)}.zip`, bytes };
}
