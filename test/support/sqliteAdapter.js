import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';

// expo-sqlite binds booleans as numbers and undefined as null; better-sqlite3 refuses both.
const bindable = (params) => params.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));

// A native error comes from outside jest's sandbox, where `instanceof Error` fails.
const plainErrors =
  (call) =>
  async (...args) => {
    try {
      return call(...args);
    } catch (error) {
      throw new Error(error.message);
    }
  };

/**
 * The part of expo-sqlite's API that the app uses, on better-sqlite3.
 * @param {string} [directory] Without one the files live in memory, and still outlast a close.
 */
export function createSqlite(directory) {
  const closedFiles = new Map();
  const openFiles = new Set();

  // On a device the database has its own thread, so the network is served between statements.
  const statement = (call) =>
    directory ? (...args) => nextTurn().then(() => plainErrors(call)(...args)) : plainErrors(call);

  const preparedOf = (prepared) => ({
    executeAsync: statement((params) => {
      if (!prepared.reader) return prepared.run(bindable(params));
      const rows = prepared.all(bindable(params));
      return { getAllAsync: async () => rows };
    }),
    finalizeAsync: async () => void (prepared = null),
  });

  function open(name) {
    const database = new Database(directory ? join(directory, name) : (closedFiles.get(name) ?? ':memory:'));
    openFiles.add(name);
    return {
      execAsync: statement((sql) => void database.exec(sql)),
      runAsync: statement((sql, params = []) => database.prepare(sql).run(bindable(params))),
      getAllAsync: statement((sql, params = []) => database.prepare(sql).all(bindable(params))),
      prepareAsync: statement((sql) => preparedOf(database.prepare(sql))),
      closeAsync: plainErrors(() => {
        if (database.inTransaction) database.exec('ROLLBACK');
        if (!directory) closedFiles.set(name, database.serialize());
        database.close();
        openFiles.delete(name);
      }),
    };
  }

  // As on a phone: an open or missing database is an error, and only the main file goes.
  function remove(name) {
    if (openFiles.has(name)) throw new Error(`Unable to delete the open database ${name}`);
    if (directory) rmSync(join(directory, name));
    else if (!closedFiles.delete(name)) throw new Error(`Database ${name} not found`);
  }

  return { openDatabaseAsync: plainErrors(open), deleteDatabaseAsync: plainErrors(remove) };
}

export const { openDatabaseAsync, deleteDatabaseAsync } = createSqlite();
