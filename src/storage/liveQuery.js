import { keepUnchanged } from './keepUnchanged.js';

/**
 * A read that runs again after each write to one of `tables`, in the shape that `useSyncExternalStore` takes.
 * Writes that land during a run cause one more run, not one each. The parts of a result that did not change keep
 * their identity, and a result that did not change at all is not announced.
 * @param {import('./watchers.js').DateRange} [dates] The only days that `read` looks at.
 */
export function createLiveQuery(store, read, tables, dates, onUnused = () => {}) {
  const listeners = new Set();
  let result = { value: undefined };
  let running = false;
  let stale = false;
  let unwatch;

  async function refresh() {
    stale = true;
    if (running) return;
    running = true;
    while (stale && listeners.size > 0) {
      stale = false;
      let next;
      try {
        const value = await read(store);
        next = { value: keepUnchanged(result.value, value) };
      } catch (error) {
        // A store closes at sign-out, just before its screens go.
        next = store.isClosed() ? result : { error };
      }
      if (next.value === result.value && next.error === result.error) continue;
      result = next;
      listeners.forEach((listener) => listener());
    }
    running = false;
  }

  function subscribe(listener) {
    if (listeners.add(listener).size === 1) {
      unwatch = store.watch(tables, refresh, dates);
      refresh();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      unwatch();
      onUnused();
    };
  }

  /** Undefined until first read. A failed read throws, so that it is never mistaken for an empty journal. */
  function getSnapshot() {
    if (result.error) throw result.error;
    return result.value;
  }

  const isOutdated = () => Boolean(result.error) || (running && result.value !== undefined);

  return { subscribe, getSnapshot, isOutdated };
}

const queriesInUse = new WeakMap();

const entryOf = (map, key, make) => map.get(key) ?? map.set(key, make()).get(key);

/**
 * The live query of `read(store, ...args)`. Those who pass the same function and arguments share one, so an editor
 * has at once what the screen below it has read. Nobody joins one that is catching up with a write.
 */
export function sharedLiveQuery(store, read, tables, args = [], dates) {
  const ofStore = entryOf(queriesInUse, store, () => new WeakMap());
  const ofRead = entryOf(ofStore, read, () => new Map());
  const key = JSON.stringify([tables, args, dates]);
  const create = (onUnused) => createLiveQuery(store, () => read(store, ...args), tables, dates, onUnused);
  const shared = entryOf(ofRead, key, () => create(() => ofRead.delete(key)));
  return shared.isOutdated() ? create() : shared;
}
