import { closeSync, openSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';
import { FileMigrationProvider, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

const POSTGRES_CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 5000;
const STALL_TIMEOUT_MS = 30_000;

const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted content is overwritten, and none is spilled into temporary files.
  'secure_delete = ON',
  'temp_store = MEMORY',
  // In pages. A long upload rewrites the same index pages, which are then copied to the main file less often.
  'wal_autocheckpoint = 16000',
];

/** SQLite goes on writing to a file that was removed or replaced, and all of that would be gone at the next start. */
function whileFilesStay(database, files) {
  const identityOf = (file) => statSync(file, { bigint: true }).ino;
  const opened = files.map(identityOf);
  return {
    close: () => database.close(),
    prepare(statement) {
      // A full disk has rolled back already, and the error of a second rollback would hide that cause.
      if (statement === 'rollback' && !database.inTransaction) return database.prepare('select 1');
      const startsOrCommits = statement === 'commit' || !database.inTransaction;
      if (startsOrCommits && files.some((file, index) => identityOf(file) !== opened[index])) {
        throw Object.assign(new Error('A database file was replaced'), { code: 'SQLITE_READONLY_DBMOVED' });
      }
      return database.prepare(statement);
    },
  };
}

const STATEMENTS_KEPT = 200;

/** Kysely prepares each statement anew, which for a long upload is a tenth of the database's work. */
function keepingStatements(database) {
  const kept = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (sql) => {
    // Some pragmas act when they are prepared.
    if (/^pragma/i.test(sql)) return prepare(sql);
    if (kept.size === STATEMENTS_KEPT) kept.clear();
    return kept.get(sql) ?? kept.set(sql, prepare(sql)).get(sql);
  };
  return database;
}

function sqliteDialect(file) {
  // SQLite gives its write-ahead log the permissions of this file.
  if (file) closeSync(openSync(file, 'a', 0o600));
  const database = keepingStatements(new Sqlite(file ?? ':memory:'));
  for (const pragma of SQLITE_PRAGMAS) database.pragma(pragma);
  // The log is made at the first read.
  database.pragma('schema_version');
  return new SqliteDialect({ database: file ? whileFilesStay(database, [file, `${file}-wal`]) : database });
}

function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    max: POSTGRES_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // When the network drops without a word, neither side may wait, or hold a lock, for ever.
    keepAlive: true,
    query_timeout: STALL_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
  });
  // An error event with no listener ends the process. The pool replaces the connection, and its query fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  // A `begin` that timed out may still arrive, and whoever got the connection next would write into its transaction.
  pool.on('release', (_error, client) => client.readyForQuery || client.end());
  return new PostgresDialect({ pool });
}

async function migrate(db) {
  const provider = new FileMigrationProvider({
    fs,
    path: { join: (...parts) => pathToFileURL(path.join(...parts)).href },
    migrationFolder: fileURLToPath(new URL('migrations', import.meta.url)),
  });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** SQLite has one connection, so inside a transaction every query must go through that transaction. */
export async function openDatabase({ databaseUrl, dataDir }, { inMemory = false, log }) {
  try {
    const dialect = databaseUrl
      ? postgresDialect(databaseUrl, log)
      : sqliteDialect(inMemory ? null : path.join(dataDir, 'journal.sqlite'));
    const db = new Kysely({ dialect });
    await migrate(db);
    return db;
  } catch (cause) {
    const place = databaseUrl ? 'at DATABASE_URL' : 'in DATA_DIR';
    throw new Error(`cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
