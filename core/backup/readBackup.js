import { z } from 'zod';
import { STAMP_PATTERN } from '../merge.js';
import { TABLES } from '../schema/tables.js';
import { addressProblem, payloadProblem, wholeRowProblem } from '../schema/validate.js';
import { instant } from '../schema/values.js';
import { BackupRefusal, FORMAT_NAME, FORMAT_VERSION, UNPACK_LIMIT_BYTES } from './format.js';
import { createPacer } from './pacing.js';
import { unpackJournal } from './unpackJournal.js';

const UNPACKING_SHARE = 0.5;

// Consent and the start of the trial are facts about one account, and do not move to another.
const KEPT_BY_ACCOUNT = ['consentedAt', 'onboardedAt'];

const envelope = z.object({
  version: z.int().min(1),
  exportedAt: instant,
  tables: z.record(z.string(), z.custom(Array.isArray)),
});

const isObject = (value) => typeof value === 'object' && value !== null;

function entryProblem(table, entry) {
  if (!isObject(entry?.fields) || !isObject(entry.stamps)) return { field: 'fields' };
  const { id, fields, stamps } = entry;
  const isStamped = (field) => typeof stamps[field] === 'string' && STAMP_PATTERN.test(stamps[field]);
  const unstamped = Object.keys(fields).find((field) => !isStamped(field));
  const problem = addressProblem(table, id) ?? payloadProblem(table, fields) ?? wholeRowProblem(table, id, fields);
  return problem ?? (unstamped ? { field: unstamped } : null);
}

function rowFrom(table, entry, index) {
  const problem = entryProblem(table, entry);
  // Leaving out a field that a later release added would lose it without a word.
  if (problem?.code === 'unknown_field') throw new BackupRefusal('newer');
  if (problem) throw new BackupRefusal('badEntry', { table, entry: index + 1, field: problem.field });

  const row = { table, rowId: entry.id, op: 'upsert', payload: {}, updatedAt: {} };
  for (const field of Object.keys(entry.fields)) {
    if (table === 'Profile' && KEPT_BY_ACCOUNT.includes(field)) continue;
    row.payload[field] = entry.fields[field];
    row.updatedAt[field] = entry.stamps[field];
  }
  return row;
}

function checkEnvelope(journal) {
  if (journal?.format !== FORMAT_NAME) throw new BackupRefusal('foreign');
  if (journal.version > FORMAT_VERSION) throw new BackupRefusal('newer');
  if (!envelope.safeParse(journal).success) throw new BackupRefusal('damaged');
  if (Object.keys(journal.tables).some((table) => !Object.hasOwn(TABLES, table))) throw new BackupRefusal('newer');
}

/**
 * Checks a whole export and gives the rows that a device may write. It stores nothing.
 * @param {Uint8Array} bytes
 * @returns {Promise<{exportedAt: string, rows: import('../merge.js').Row[]}>}
 * @throws {BackupRefusal}
 */
export async function readBackup(bytes, { limitBytes = UNPACK_LIMIT_BYTES, onProgress = () => {} } = {}) {
  const journal = await unpackJournal(bytes, { limitBytes, onProgress: (done) => onProgress(UNPACKING_SHARE * done) });
  checkEnvelope(journal);

  const writable = Object.entries(journal.tables).filter(([table]) => !TABLES[table].serverOwned);
  const total = writable.reduce((sum, [, entries]) => sum + entries.length, 0);
  const pace = createPacer();
  const rows = [];
  for (const [table, entries] of writable) {
    for (const [index, entry] of entries.entries()) {
      const row = rowFrom(table, entry, index);
      if (Object.keys(row.payload).length > 0) rows.push(row);
      const rest = pace();
      if (!rest) continue;
      onProgress(UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * rows.length) / total);
      await rest;
    }
  }
  return { exportedAt: journal.exportedAt, rows };
}
