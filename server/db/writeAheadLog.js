import { sql } from 'kysely';
import { MINUTE_MS } from '../instants.js';
import { threadFor } from '../jobs/thread.js';
import { sqliteFileOf } from './dialects.js';

// SQLite writes each change to a log first, and a checkpoint copies the log into the database file. The log holds old
// versions of pages, deleted content included, until it is emptied.

const EMPTY_EVERY_MS = 1000;
const MOST_PAGES_ON_MAIN_THREAD = 500;

const pragma = async (db, text) => (await sql.raw(`pragma ${text}`).execute(db)).rows[0];

/** While a backup reads the log, this does what it can and returns. Waiting for the backup would stop every request. */
const checkpointAtOnce = (db, mode) =>
  db.connection().execute(async (connection) => {
    const { timeout } = await pragma(connection, 'busy_timeout');
    await pragma(connection, 'busy_timeout = 0');
    await pragma(connection, `wal_checkpoint(${mode})`).finally(() => pragma(connection, `busy_timeout = ${timeout}`));
  });

async function emptyLog(db, copyOnThread) {
  const { log: pages, checkpointed } = await pragma(db, 'wal_checkpoint(noop)');
  if (pages === 0) return;
  const busy = pages - checkpointed > MOST_PAGES_ON_MAIN_THREAD;
  if (busy) await copyOnThread();
  // While much is being written, the log is overwritten from its start, which is faster than growing it again.
  await checkpointAtOnce(db, busy ? 'passive' : 'truncate');
}

/** Empties SQLite's log every second, until the server closes. */
export async function keepLogEmpty(app) {
  const file = await sqliteFileOf(app.db);
  if (!file) return;
  const thread = threadFor(new URL('copyLogThread.js', import.meta.url), 'copyLog');
  let timer, running;

  function emptyAfter(delay) {
    timer = setTimeout(() => (running = emptyAndRepeat()), delay).unref();
  }
  async function emptyAndRepeat() {
    try {
      await emptyLog(app.db, () => thread.run(file));
      emptyAfter(EMPTY_EVERY_MS);
    } catch (err) {
      app.log.warn({ err }, 'the write-ahead log was not emptied');
      emptyAfter(MINUTE_MS);
    }
  }

  app.addHook('onReady', async () => emptyAfter(EMPTY_EVERY_MS));
  app.addHook('preClose', async () => {
    await running;
    clearTimeout(timer);
    await thread.destroy();
  });
}
