import JSZip from 'jszip';
import Papa from 'papaparse';
import { readBackup, writeBackup } from '#core/backup/index.js';
import { DEVICE_TABLES } from '#core/schema/tables.js';
import { openTestStore } from '../support/device.js';
import { toSyncOps } from '../support/generateJournal.js';

const USER = { id: 'user', authProvider: 'key', createdAt: '2026-01-01T08:00:00.000Z', subscription: 'trial' };

export async function storeHolding(records) {
  const store = await openTestStore();
  await store.mergeIn(toSyncOps(records, Date.now() - 60_000));
  return store;
}

export const exported = async (store, options) =>
  (await writeBackup(store, { user: USER, locale: 'en', ...options })).bytes;

export const restoreInto = async (store, bytes) => store.mergeIn((await readBackup(bytes)).rows);

/** Every row that a restore covers, with its stamps. */
export async function rowsOf(store) {
  const rows = (await Promise.all(DEVICE_TABLES.map((table) => store.exportRows(table)))).flat();
  for (const { payload, updatedAt } of rows) {
    for (const part of [payload, updatedAt]) for (const field of ['consentedAt', 'onboardedAt']) delete part[field];
  }
  return rows.filter(({ payload }) => Object.keys(payload).length > 0);
}

/** The text of each file in a ZIP, by name. */
export async function unzipped(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const read = async (file) => [file.name, (await file.async('nodebuffer')).toString()];
  return Object.fromEntries(await Promise.all(Object.values(files).map(read)));
}

export function zipped(files, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [name, text] of Object.entries(files)) zip.file(name, Buffer.from(text));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export const csvRecords = (text, delimiter = ',') =>
  Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data;
