import { OUTBOX } from '../storage/outbox.js';
import { createLiveQuery } from '../storage/liveQuery.js';

const LONG_QUEUE = 1000;
const ENTRIES_PER_MS_OF_REST = 20;

/**
 * The live `{pending, failed}` of a store's queue. Counting reads the whole queue, so the longer that is, the less
 * often it is counted. A count after every batch would make a long upload take quadratic time.
 */
export function createWaitingCounter(store) {
  let length = 0;
  async function count() {
    if (length > LONG_QUEUE) await new Promise((resolve) => setTimeout(resolve, length / ENTRIES_PER_MS_OF_REST));
    const counts = await store.outbox.count();
    length = counts.pending + counts.failed;
    return counts;
  }
  return createLiveQuery(store, count, [OUTBOX]);
}
