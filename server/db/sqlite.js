import { closeSync, openSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';

const STATEMENTS_KEPT = 200;

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted content is overwritten, and none is spilled into temporary files.
  'secure_delete = ON',
  'temp_store = MEMORY',
  // SQLite would copy its log in the middle of a request. writeAheadLog.js does that instead.
  'wal_autocheckpoint = 0',
];

/** SQLite goes on writing to a file that was removed or replaced, and all of that would be gone at the next start. */
function sameFilesCheck(files) {
  const identityOf = (file) => statSync(file, { bigint: true }).ino;
  const opened = files.map(identityOf);
  return () => {
    if (files.every((file, index) => identityOf(file) === opened[index])) return;
    throw Object.assign(new Error('A database file was replaced'), { code: 'SQLITE_READONLY_DBMOVED' });
  };
}

/** Kysely prepares each statement anew, which for a long upload is a tenth of the database's work. */
function statementCache(database) {
  const kept = new Map();
  return (sql) => {
    // Some pragmas act when they are prepared.
    if (/^pragma/i.test(sql)) return database.prepare(sql);
    if (kept.size === STATEMENTS_KEPT) kept.clear();
    return kept.get(sql) ?? kept.set(sql, database.prepare(sql)).get(sql);
  };
}

/** Kysely's `SqliteDatabase` interface. */
function forKysely(database, files) {
  const [statementFor, requireSameFiles] = [statementCache(database), sameFilesCheck(files)];
  return {
    close: () => database.close(),
    // By this Kysely sees that a full disk has rolled back already, and does not hide that cause by a second rollback.
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      if (sql === 'commit' || !database.inTransaction) requireSameFiles();
      return statementFor(sql);
    },
  };
}

/** @param {string | null} file With null, the database is in memory. */
export function sqliteDialect(file) {
  // SQLite gives its write-ahead log the permissions of this file.
  if (file) closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file ?? ':memory:');
  for (const pragma of PRAGMAS) database.pragma(pragma);
  // The log is made at the first read.
  database.pragma('schema_version');
  return new SqliteDialect({ database: forKysely(database, file ? [file, `${file}-wal`] : []) });
}
