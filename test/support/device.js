import { create } from 'axios';
import { putRow } from '#core/sync/changes.js';
import { openStore } from '../../src/storage/store.js';
import { createSyncEngine } from '../../src/sync/engine.js';
import { createTransport } from '../../src/sync/transport.js';
import { createSqlite } from './sqliteAdapter.js';

/** A real store in memory, or on the `connection` given. */
export async function openTestStore({ connection, ...options } = {}) {
  return openStore(connection ?? (await createSqlite().openDatabaseAsync('journal')), { userId: 'user', ...options });
}

export const transportTo = (url, token) =>
  createTransport(create({ baseURL: url, proxy: false, headers: { authorization: `Bearer ${token}` } }));

/** The real store and engine of one device. It syncs only when `sync` is called. */
export async function openDevice(transport, options) {
  const store = options?.store ?? (await openTestStore(options));
  const engine = createSyncEngine({ store, transport, timers: options?.timers });
  return { store, engine, sync: engine.syncNow };
}

/** The changes that log a meal. The first is the meal's own. */
export function mealOn(date, foods = ['rice'], fields = {}) {
  const meal = putRow('Meal', { dayLogId: date, type: 'lunch', time: '12:30', source: 'manual', ...fields });
  return [meal, ...foods.map((freeText, position) => putRow('MealItem', { mealId: meal.rowId, freeText, position }))];
}

/** A connection that awaits `before(sql, params)` each time that the store runs a statement. */
export const watched = (connection, before) => ({
  closeAsync: connection.closeAsync,
  async execAsync(sql) {
    await before(sql);
    return connection.execAsync(sql);
  },
  async prepareAsync(sql) {
    const prepared = await connection.prepareAsync(sql);
    async function executeAsync(params) {
      await before(sql, params);
      return prepared.executeAsync(params);
    }
    return { ...prepared, executeAsync };
  },
});

/** A connection whose statements all fail from a chosen one on, as when the app is killed. */
export function mortal(connection) {
  let left = Infinity;
  const live = () => {
    left -= 1;
    if (left < 0) throw new Error('The device has died');
  };

  return {
    ...watched(connection, live),
    dieAfter: (statements) => void (left = statements),
    isDead: () => left < 0,
    /** Runs a test's own read without using up statements. */
    async spared(read) {
      const before = left;
      left = Infinity;
      return read().finally(() => (left = before));
    },
  };
}
