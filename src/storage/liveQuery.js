import { keepUnchanged } from './keepUnchanged.js';

/**
 * A read that runs again after each write to one of `tables`, in the shape that `useSyncExternalStore` takes.
 * Writes that land during a run cause one more run, not one each. The parts of a result that did not change keep
 * their identity, and a result that did not change at all is not announced.
 * @param {import('./watchers.js').DateRange} [dates] The only days that `read` looks at.
 */
export function createLiveQuery(store, read, tables, dates) {
  let result = { value: undefined };

  function subscribe(onChange) {
    let subscribed = true;
    let running = false;
    let stale = false;

    async function refresh() {
      stale = true;
      if (running) return;
      running = true;
      while (stale && subscribed) {
        stale = false;
        let next;
        try {
          const value = await read(store);
          next = { value: keepUnchanged(result.value, value) };
        } catch (error) {
          // A store closes at sign-out, just before its screens go.
          next = store.isClosed() ? result : { error };
        }
        if (!subscribed) break;
        if (next.value === result.value && next.error === result.error) continue;
        result = next;
        onChange();
      }
      running = false;
    }

    const unwatch = store.watch(tables, refresh, dates);
    refresh();
    return () => {
      subscribed = false;
      unwatch();
    };
  }

  /** Undefined until first read. A failed read throws, so that it is never mistaken for an empty journal. */
  function getSnapshot() {
    if (result.error) throw result.error;
    return result.value;
  }

  return { subscribe, getSnapshot };
}
