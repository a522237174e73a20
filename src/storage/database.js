import { createSerial } from './serial.js';
import { statementsOn } from './statements.js';
import { createWatchers } from './watchers.js';

/**
 * @typedef {object} Sql The connection, for as long as one task holds the queue.
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, params?: unknown[]) => Promise<unknown>} value The one cell of a SELECT, or null. Values
 *   that are asked for together are read in one statement.
 * @property {(sql: string, params?: unknown[]) => Promise<{changes: number}>} run
 * @property {(sql: string) => Promise<void>} exec
 * @property {(topic: string, date?: string) => void} [touch] In a write: names a table whose readers must run again,
 *   and the day that changed in it, if that is known.
 */

// The rollback journal stays on: a write-ahead log would keep deleted entries, and the web has none.
// It is emptied after each write, which is quicker than deleting it.
// Temporary files stay in memory, since a browser gives SQLite only a few.
const SETTINGS =
  'PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000; PRAGMA journal_mode = TRUNCATE';

/**
 * Puts an expo-sqlite connection behind one queue, so that no statement lands in another task's transaction.
 * Reads that wait side by side take their turn together, so a screen gets all that it asked for at once.
 */
export async function queueDatabase(connection) {
  const inTurn = createSerial();
  const watchers = createWatchers();
  let closing = null;
  let waitingReads = null;
  const { close, ...sql } = statementsOn(connection);
  const refusal = () => Promise.reject(new Error('The journal is closed'));

  function queueReads() {
    const reads = [];
    inTurn(() => {
      if (waitingReads === reads) waitingReads = null;
      return Promise.all(reads.map((start) => start()));
    });
    return reads;
  }

  function read(task) {
    if (closing) return refusal();
    waitingReads ??= queueReads();
    return new Promise((resolve, reject) =>
      waitingReads.push(() => Promise.resolve(sql).then(task).then(resolve, reject)),
    );
  }

  function write(task) {
    waitingReads = null;
    return closing ? refusal() : inTurn(() => transaction(task));
  }

  async function transaction(task) {
    const { touch, announce } = watchers.collect();
    await sql.exec('BEGIN IMMEDIATE');
    let result;
    try {
      result = await task({ ...sql, touch });
      await sql.exec('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and this fails.
      await sql.exec('ROLLBACK').catch(() => {});
      throw error;
    }
    announce();
    return result;
  }

  // The empty rollback journal goes too, since it takes one of a browser's few files.
  const closeFile = () => sql.exec('PRAGMA journal_mode = DELETE').then(close, close);

  await sql.exec(SETTINGS);
  return {
    read,
    write,
    watch: watchers.watch,
    isClosed: () => closing !== null,
    /** Work that is already queued finishes first. */
    close: () => (closing ??= inTurn(closeFile)),
  };
}
