import { commitChanges } from './commit.js';
import { queueDatabase } from './database.js';
import { readLocal, writeLocal } from './localValues.js';
import { MIGRATIONS, isMigrated, migrate } from './migrations/index.js';
import { retryEntries } from './outbox.js';
import { countRecords, readDays, readList, readRecords, readWholeJournal } from './records.js';
import { countUnknown, exportRows, mergeIn, previewMerge } from './restore.js';
import { nextOps, readSince, savePulled, savePushed, startOver } from './syncState.js';
import { countWaiting, failedEntries, pendingEntries, rowsOfEntries } from './unsentEntries.js';

const OWNER = 'sync.owner';
const CLOCK_OFFSET = 'sync.clockOffset';
// Every reply moves the offset a little. Saving only real moves lets an idle poll leave the disk alone.
const OFFSET_WORTH_SAVING_MS = 2000;

async function prepareFile(sql, { userId, migrations, now }) {
  await migrate(sql, migrations);
  const owner = await readLocal(sql, OWNER);
  if (owner !== null && owner !== userId) await startOver(sql, now());
  await writeLocal(sql, OWNER, userId);
}

/** Resolves to the saved clock offset. A file that is as the last start left it costs one statement. */
async function openFile({ read, write }, options) {
  const standing = (sql) =>
    Promise.all([isMigrated(sql, options.migrations), readLocal(sql, OWNER), readLocal(sql, CLOCK_OFFSET)]);
  // A new file has no table to read. Any other failure recurs in the write.
  const [migrated, owner, offset] = await read(standing).catch(() => []);
  if (migrated && owner === options.userId) return offset;
  await write((sql) => prepareFile(sql, options));
  return read((sql) => readLocal(sql, CLOCK_OFFSET));
}

/**
 * One user's journal on this device.
 * @param {object} connection An open expo-sqlite database. The store closes it.
 * @param {{userId: string, now?: () => number, migrations?: string[]}} options
 */
export async function openStore(connection, { userId, now = Date.now, migrations = MIGRATIONS }) {
  let database;
  let savedOffset;
  try {
    database = await queueDatabase(connection);
    savedOffset = (await openFile(database, { userId, migrations, now })) ?? 0;
  } catch (error) {
    await (database ? database.close() : connection.closeAsync());
    throw error;
  }
  const { read, write, watch, isClosed, close } = database;
  let offset = savedOffset;
  const serverNow = () => now() + offset;

  async function noteServerTime(sql, serverTime, receivedAt) {
    offset = serverTime - receivedAt;
    if (Math.abs(offset - savedOffset) < OFFSET_WORTH_SAVING_MS) return;
    await writeLocal(sql, CLOCK_OFFSET, offset);
    savedOffset = offset;
  }

  const savingReply = (save) => (reply) => {
    const receivedAt = now();
    return write(async (sql) => {
      await save(sql, reply);
      await noteServerTime(sql, reply.serverTime, receivedAt);
    });
  };

  return {
    userId,
    watch,
    isClosed,
    close,

    /**
     * Saves one user action, all or nothing. Bad input rejects with an error that has a `problem`.
     * @param {import('#core/sync/changes.js').Change[]} changes
     * @param {{ends?: string}} [options] The key of a local value, such as a draft, that goes in the same transaction.
     * @returns {Promise<{undo: import('#core/sync/changes.js').Change[]}>}
     */
    commit: (changes, { ends } = {}) =>
      write(async (sql) => {
        if (ends) await writeLocal(sql, ends, null);
        return commitChanges(sql, changes, serverNow());
      }),

    /** Resolves once the reads that wait now have run, and so the screens have what was last saved. */
    afterReads: () => read((sql) => sql.value('SELECT 1')).catch(() => {}),

    /** In no set order. @param {import('./records.js').Where} [where] */
    records: (table, where) => read((sql) => readRecords(sql, table, where)),
    count: (table, where) => read((sql) => countRecords(sql, table, where)),
    days: (from, to) => read((sql) => readDays(sql, { from, to })),
    journal: (range = {}) => read((sql) => readWholeJournal(sql, range)),
    /** For reads only. In a result, a boolean is 0 or 1 and a list is JSON text. */
    query: (source, params) => read((sql) => sql.all(source, params)),
    /** The same for the named columns, in no set order. It shares one statement with the reads made beside it. */
    list: (columns, source, params) => read((sql) => readList(sql, columns, source, params)),

    local: {
      get: (key) => read((sql) => readLocal(sql, key)),
      set: (key, value) => write((sql) => writeLocal(sql, key, value)),
    },

    /** Row counts of the tables that only a newer app declares. */
    countUnknown: () => read(countUnknown),
    exportRows: (table, page) => read((sql) => exportRows(sql, table, page)),
    /** Both skip server-owned rows, and reject with a `problem` if any other row is not valid. */
    previewMerge: (rows, onProgress) => previewMerge(read, rows, onProgress),
    mergeIn: (rows, onProgress) => write((sql) => mergeIn(sql, rows, serverNow(), onProgress)),

    outbox: {
      count: () => read(countWaiting),
      pending: (limit) => read((sql) => pendingEntries(sql, limit)),
      rowsOf: (entries) => read((sql) => rowsOfEntries(sql, entries)),
      failed: (limit) => read((sql) => failedEntries(sql, limit)),
      retry: (entry) => write((sql) => retryEntries(sql, entry)),
    },

    /** For the sync engine alone. */
    sync: {
      since: () => read(readSince),
      nextOps: (limit, afterId) => read((sql) => nextOps(sql, limit, afterId)),
      savePushed: savingReply(savePushed),
      savePulled: savingReply(savePulled),
      startOver: () => write((sql) => startOver(sql, serverNow())),
    },
  };
}
