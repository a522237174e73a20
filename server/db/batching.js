// With two, one batch is prepared while the other waits for the database.
const BATCHES_AT_ONCE = 2;

/**
 * Lets calls that arrive together share their statements and their commit. A call on its own waits for nothing.
 * @template Item, Result
 * @param {(items: Item[]) => Promise<(Result | Error)[]>} runBatch Gives each item's outcome, in order.
 * @param {(items: Item[], next: Item) => boolean} hasRoom Whether `next` may join a batch that is not empty.
 * @returns {(item: Item) => Promise<Result>}
 */
export function inBatches(runBatch, hasRoom) {
  let waiting = [];
  let workers = 0;

  function takeBatch() {
    const [calls, items, left] = [[], [], []];
    for (const call of waiting) {
      const joins = items.length === 0 || hasRoom(items, call.item);
      (joins ? calls : left).push(call);
      if (joins) items.push(call.item);
    }
    waiting = left;
    return { calls, items };
  }

  async function work() {
    const { calls, items } = takeBatch();
    if (calls.length === 0) return void workers--;
    const outcomes = await runBatch(items).catch((error) => calls.map(() => error));
    calls.forEach(({ resolve, reject }, index) =>
      (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
    );
    setImmediate(work);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (workers === BATCHES_AT_ONCE) return;
      workers++;
      setImmediate(work);
    });
}
