import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DATABASES, createStorage, startServer } from './server.js';

/**
 * Defines the same tests once for each database. What `start` and `newStorage` make is removed when test `t` ends.
 * @param {(tools: {database: string, start: (t, options?) => Promise<object>, newStorage: (t) => Promise<object>}) => void} define
 */
export function onEachDatabase(title, define) {
  for (const database of DATABASES) {
    const cleanUps = new Map();
    // Last made, first removed: a server stops before its storage goes.
    function keep(t, made, cleanUp) {
      if (!cleanUps.has(t)) {
        cleanUps.set(t, []);
        t.after(async () => {
          for (const step of cleanUps.get(t).reverse()) await step();
        });
      }
      cleanUps.get(t).push(made[cleanUp]);
      return made;
    }
    const start = async (t, options) => keep(t, await startServer({ database, ...options }), 'stop');
    const newStorage = async (t) => keep(t, await createStorage(database), 'remove');
    describe(`${title} on ${database}`, () => define({ database, start, newStorage }));
  }
}

/** Every row of every table, as one text to search. */
export async function everythingIn(db) {
  const tables = await db.introspection.getTables();
  const contents = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  return JSON.stringify(Object.fromEntries(tables.map(({ name }, index) => [name, contents[index]])));
}

/** Every file in a storage's data folder, as one text to search. */
export async function filesIn({ env }) {
  const names = await readdir(env.DATA_DIR);
  return (await Promise.all(names.map((name) => readFile(join(env.DATA_DIR, name), 'latin1')))).join();
}

/** Waits until no file holds any of these texts. SQLite's log is emptied a moment after a write. */
export async function untilErased(storage, traces, triesLeft = 200) {
  const files = await filesIn(storage);
  const left = traces.filter((trace) => files.includes(trace));
  if (left.length === 0 || triesLeft === 0) return assert.deepEqual(left, []);
  await pause(100);
  return untilErased(storage, traces, triesLeft - 1);
}
