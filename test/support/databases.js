import { describe } from 'node:test';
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
