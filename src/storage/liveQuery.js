/**
 * A read that runs again after each write to one of `tables`, in the shape that `useSyncExternalStore` takes.
 * Writes that land during a run cause one more run, not one each.
 */
export function createLiveQuery(store, read, tables) {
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
          next = { value: await read(store) };
        } catch (error) {
          // A store closes at sign-out, just before its screens go.
          next = store.isClosed() ? result : { error };
        }
        if (!subscribed) break;
        result = next;
        onChange();
      }
      running = false;
    }

    const unwatch = store.watch(tables, refresh);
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
