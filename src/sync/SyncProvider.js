import { createContext, useContext, useDeferredValue, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { afterStart } from '@/shared/afterStart';
import { api, apiAddress } from '@/shared/api';
import { watchConnection } from '@/shared/platform/connection';
import { useLocal, useStore } from '@/storage';
import { CAUGHT_UP } from '@/storage/syncState';
import { createSyncEngine } from './engine';
import { createTransport } from './transport';
import { createWaitingCounter } from './waitingCounter';

const StatusContext = createContext(null);
const SyncNowContext = createContext(null);

// The client is not touched, and so axios is not run, until the first request.
const http = { get: (...request) => api.get(...request), post: (...request) => api.post(...request) };

function run(engine) {
  const stop = engine.start();
  const unwatch = watchConnection(apiAddress, engine.setConnected);
  const appState = AppState.addEventListener('change', (next) => engine.setInFront(next === 'active'));
  return () => {
    appState.remove();
    unwatch();
    stop();
  };
}

function useRunningEngine(store) {
  const engine = useMemo(() => createSyncEngine({ store, transport: createTransport(http) }), [store]);

  useEffect(() => {
    let stop = afterStart(() => (stop = run(engine)));
    return () => stop();
  }, [engine]);
  return engine;
}

export function SyncProvider({ children }) {
  const store = useStore();
  const engine = useRunningEngine(store);
  const counter = useMemo(() => createWaitingCounter(store), [store]);
  const { online, settled, stalled, progress } = useSyncExternalStore(engine.subscribe, engine.getSnapshot);
  const waiting = useSyncExternalStore(counter.subscribe, counter.getSnapshot);
  const caughtUp = useLocal(CAUGHT_UP) === true;

  const { pending = 0, failed = 0 } = waiting ?? {};
  const synced = waiting !== undefined && settled && caughtUp && pending + failed === 0;
  const status = useMemo(
    () => ({ online, pending, failed, caughtUp, synced, stalled, progress }),
    [online, pending, failed, caughtUp, synced, stalled, progress],
  );

  // What was tapped is drawn first, and the badge a frame later.
  const shown = useDeferredValue(status);

  return (
    <SyncNowContext value={engine.syncNow}>
      <StatusContext value={shown}>{children}</StatusContext>
    </SyncNowContext>
  );
}

/**
 * `pending` and `failed` count entries as the user sees them. `caughtUp` says that the last pull reached its end,
 * and outlasts a restart. `progress` runs from 0 to 1 while a long history arrives, and is null otherwise.
 * @returns {{online: boolean, pending: number, failed: number, caughtUp: boolean, synced: boolean, stalled: boolean,
 *   progress: number | null}}
 */
export const useSyncStatus = () => useContext(StatusContext);

/** A function that pushes and pulls, and resolves when that has ended, well or not. */
export const useSyncNow = () => useContext(SyncNowContext);
