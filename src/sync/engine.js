import { QUEUED } from '../storage/outbox.js';
import { createExchange } from './exchange.js';

const POLL_MS = 15_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const realTimers = {
  after(delay, task) {
    const timer = setTimeout(task, delay);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

/**
 * @typedef {object} EngineState
 * @property {boolean} online False when there is no network, or the last request did not reach a working server.
 * @property {boolean} settled The last round ran to its end.
 * @property {boolean} stalled The last round failed: no server, a refused request, or a page that could not be saved.
 * @property {number | null} progress From 0 to 1 while a history of more than one page arrives.
 */

/**
 * Keeps one store in step with the server, one request at a time. It does nothing until `start` or `syncNow`.
 * @param {{store: object, transport: import('./transport.js').Transport, timers?: typeof realTimers}} parts
 */
export function createSyncEngine({ store, transport, timers = realTimers }) {
  const listeners = new Set();
  /** @type {EngineState} */
  let state = { online: true, settled: false, stalled: false, progress: null };
  let aborter = new AbortController();
  let exchange = createExchange(store, transport, aborter.signal);
  let running = null;
  let wanted = false;
  let failures = 0;
  let inFront = false;
  let cancelTimer = () => {};

  function report(patch) {
    if (Object.keys(patch).every((key) => patch[key] === state[key])) return;
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  const reportPage = ({ more, progress = 0 }) =>
    report({ online: true, settled: !more, stalled: false, progress: more ? progress : null });

  // A pull pauses for a push, so an entry made during a long download does not wait for its end.
  async function pushAndPull({ pushAll, pullAll }) {
    do {
      wanted = false;
      await pushAll(() => report({ online: true }));
    } while (await pullAll(reportPage, () => wanted));
  }

  async function round(current) {
    try {
      await pushAndPull(current);
    } catch (error) {
      // The server was restored from a backup, and may lack what this device holds.
      if (error.status !== 409 || (await store.sync.since()) === null) throw error;
      await store.sync.startOver();
      report({ progress: null });
      await pushAndPull(current);
    }
  }

  function scheduleNext() {
    cancelTimer();
    if (!inFront) return;
    const backOff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    cancelTimer = timers.after(failures > 0 ? backOff * (0.5 + timers.random() / 2) : POLL_MS, syncNow);
  }

  async function runWhileWanted() {
    do {
      const { signal } = aborter;
      try {
        await round(exchange);
        failures = 0;
      } catch (error) {
        if (signal.aborted) continue;
        failures += 1;
        report({ online: !error.unreachable, settled: false, stalled: true });
      }
    } while (wanted && !aborter.signal.aborted);
    running = null;
    scheduleNext();
  }

  /** Resolves when a round that began after the call has ended. It never rejects: the state says how it went. */
  function syncNow() {
    if (aborter.signal.aborted) return Promise.resolve();
    wanted = true;
    return (running ??= runWhileWanted());
  }

  function renewRequests() {
    aborter.abort();
    aborter = new AbortController();
    exchange = createExchange(store, transport, aborter.signal);
  }

  return {
    syncNow,
    getSnapshot: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Syncs now, after each write and on a timer. The function it returns stops that, and drops any late reply. */
    start() {
      renewRequests();
      inFront = true;
      const unwatch = store.watch([QUEUED], syncNow);
      syncNow();
      return () => {
        inFront = false;
        unwatch();
        cancelTimer();
        aborter.abort();
      };
    },

    /** Leaving the front makes one last try, since the app may not run again for days. */
    setInFront(isInFront) {
      inFront = isInFront;
      syncNow();
    },

    /** Even with no network it goes on trying, as the server may be on this very machine. */
    setConnected(isConnected) {
      if (isConnected) {
        failures = 0;
        syncNow();
      } else {
        report({ online: false, settled: false });
      }
    },
  };
}
