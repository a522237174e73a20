import Sqlite from 'better-sqlite3';

// Each pass copies what was written during the one before, so that little is left for the main thread.
const PASSES = 3;

/** Copies the write-ahead log into the database file. Readers and writers go on meanwhile. */
export function copyLog(file) {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    for (let pass = 0; pass < PASSES; pass += 1) database.pragma('wal_checkpoint(passive)');
  } finally {
    database.close();
  }
}
