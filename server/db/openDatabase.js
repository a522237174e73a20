import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { FileMigrationProvider, Kysely, Migrator } from 'kysely';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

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
