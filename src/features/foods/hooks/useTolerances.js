import { useMemo, useSyncExternalStore } from 'react';
import { verdictsByFood } from '#core/foods/index.js';
import { useStore } from '@/storage';
import { createLiveQuery } from '@/storage/liveQuery';

const NO_VERDICTS = new Map();
const queriesByStore = new WeakMap();

async function readTolerances(store) {
  const tolerances = (await store.records('Tolerance')).filter(({ verdict }) => verdict);
  return { tolerances, verdicts: verdictsByFood(tolerances) };
}

// Every badge on screen shares one query, so a list of results costs no reads as the user types.
function sharedQuery(store) {
  if (queriesByStore.has(store)) return queriesByStore.get(store);
  const live = createLiveQuery(store, readTolerances, ['Tolerance']);
  const listeners = new Set();
  let stop;

  function subscribe(listener) {
    if (listeners.size === 0) stop = live.subscribe(() => listeners.forEach((notify) => notify()));
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stop();
      queriesByStore.delete(store);
    };
  }

  queriesByStore.set(store, { subscribe, getSnapshot: live.getSnapshot });
  return queriesByStore.get(store);
}

/** `{tolerances, verdicts}` without the cleared ones, or undefined until first read. */
export function useTolerances() {
  const store = useStore();
  const query = useMemo(() => sharedQuery(store), [store]);
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}

/** Food id to the user's verdict. Empty until first read. */
export const useVerdicts = () => useTolerances()?.verdicts ?? NO_VERDICTS;
