import { z } from 'zod';
import { declarationOf } from '../schema/tables.js';
import { schemaVersion } from '../schema/version.js';
import { BackupRefusal, FORMAT_NAME, FORMAT_VERSION, UNPACK_LIMIT_BYTES } from './format.js';
import { createPacer } from './pacing.js';
import { rowProblem } from './rowProblem.js';
import { unpackJournal } from './unpackJournal.js';

const UNPACKING_SHARE = 0.5;

// Consent and the start of the trial are facts about one account, and do not move to another.
const KEPT_BY_ACCOUNT = ['consentedAt', 'onboardedAt'];

const envelope = z.object({
  version: z.int().min(1),
  exportedAt: z.iso.datetime({ offset: true }),
  tables: z.record(z.string(), z.custom(Array.isArray)),
});

function rowFrom(table, entry, index, isOtherSchema) {
  const row = { table, rowId: entry?.id, op: 'upsert', payload: entry?.fields, updatedAt: entry?.stamps };
  if (isOtherSchema || entry?.widerLimits === true) row.widerLimits = true;
  const problem = rowProblem(row);
  if (problem) throw new BackupRefusal('badEntry', { table, entry: index + 1, field: problem.field ?? 'table' });

  for (const field of table === 'Profile' ? KEPT_BY_ACCOUNT : []) {
    delete row.payload[field];
    delete row.updatedAt[field];
  }
  return row;
}

function checkEnvelope(journal) {
  if (journal?.format !== FORMAT_NAME) throw new BackupRefusal('foreign');
  if (journal.version > FORMAT_VERSION) throw new BackupRefusal('newer');
  if (!envelope.safeParse(journal).success) throw new BackupRefusal('damaged');
}

/**
 * Checks a whole export and gives the rows that a device may write. It stores nothing.
 * @param {Uint8Array} bytes
 * @returns {Promise<{exportedAt: string, rows: import('../sync/merge.js').Row[]}>}
 * @throws {BackupRefusal}
 */
export async function readBackup(bytes, { limitBytes = UNPACK_LIMIT_BYTES, onProgress = () => {} } = {}) {
  const journal = await unpackJournal(bytes, { limitBytes, onProgress: (done) => onProgress(UNPACKING_SHARE * done) });
  checkEnvelope(journal);

  const writable = Object.entries(journal.tables).filter(([table]) => !declarationOf(table).serverOwned);
  const isOtherSchema = typeof journal.schema === 'string' && journal.schema !== schemaVersion();
  const total = writable.reduce((sum, [, entries]) => sum + entries.length, 0);
  const pace = createPacer();
  const rows = [];
  for (const [table, entries] of writable) {
    for (const [index, entry] of entries.entries()) {
      const row = rowFrom(table, entry, index, isOtherSchema);
      if (Object.keys(row.payload).length > 0) rows.push(row);
      const rest = pace();
      if (!rest) continue;
      onProgress(UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * rows.length) / total);
      await rest;
    }
  }
  return { exportedAt: journal.exportedAt, rows };
}
