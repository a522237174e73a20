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

/** A connection whose statements all fail from a chosen one on, as when the app is killed. */
export function mortal(connection) {
  let left = Infinity;
  const statement =
    (method) =>
    (...args) => {
      left -= 1;
      return left < 0 ? Promise.reject(new Error('The device has died')) : connection[method](...args);
    };

  return {
    execAsync: statement('execAsync'),
    runAsync: statement('runAsync'),
    getAllAsync: statement('getAllAsync'),
    closeAsync: connection.closeAsync,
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
