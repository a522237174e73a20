// The two requests of the protocol, each from reading the store to saving the reply.
import { answersTo, withoutClearedField } from './answers.js';

const MAX_OPS = 1000;
const MAX_BYTES = 5_000_000;

const textOf = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** No less than an op takes as JSON, where one character can take six bytes. Measuring it would cost as much as sending it. */
const mostBytesOf = ({ payload = {}, seen = [] }) =>
  Object.values(payload).reduce((sum, value) => sum + 100 + 6 * textOf(value).length, 400 + 30 * seen.length);

function withinSizeLimit(ops) {
  let bytes = 0;
  return ops.filter((op) => (bytes += mostBytesOf(op)) <= MAX_BYTES);
}

/** A hotel's sign-in page also answers 200, so a reply is believed only in the shape that the server gives it. */
function checked(reply, list) {
  const serverTime = new Date(reply?.serverTime).getTime();
  if (!Array.isArray(reply?.[list]) || typeof reply.since !== 'string' || Number.isNaN(serverTime)) {
    throw Object.assign(new Error('The reply did not come from the sync server'), { unreachable: true });
  }
  return { ...reply, serverTime };
}

/** Does `work` while `request` is under way. It waits for both even if one fails, so requests never overlap. */
async function during(request, work) {
  const working = work();
  await Promise.allSettled([request, working]);
  return working;
}

/**
 * Only one request is ever under way, but the device saves the last reply during the next one.
 * @param {import('./transport.js').Transport} transport
 * @param {AbortSignal} signal Once aborted, nothing is sent and no reply is believed.
 */
export function createExchange(store, transport, signal) {
  let batchSize = MAX_OPS;

  function stopIfAborted() {
    if (signal.aborted) throw new Error('Sync has stopped');
  }

  async function request(send, list) {
    stopIfAborted();
    const reply = await send().catch((error) => {
      throw Object.assign(error, { unreachable: !(error.status < 500) });
    });
    stopIfAborted();
    return checked(reply, list);
  }

  const heldSince = async () => (await store.sync.since()) ?? undefined;
  const nextBatch = async (afterId) => withinSizeLimit(await store.sync.nextOps(batchSize, afterId));
  const pull = (since) => request(() => transport.pull(since, signal), 'rows');

  async function push(since, ops) {
    try {
      const { results, ...reply } = await request(
        () => transport.push({ since, ops, skipOwn: true }, signal),
        'results',
      );
      const answers = answersTo(ops, results, reply.schema);
      const simpler = answers.map(withoutClearedField);
      if (!simpler.some(Boolean)) return { ...reply, answers };
      const again = await push(reply.since, simpler.filter(Boolean));
      return { ...again, answers: [...answers.filter((_, index) => !simpler[index]), ...again.answers] };
    } catch (error) {
      // A proxy with a smaller limit, or a line too slow for this much, would stop the same batch for ever.
      if (error.status === 413 || error.code === 'ETIMEDOUT') batchSize = Math.ceil(ops.length / 2);
      throw error;
    }
  }

  /** Sends what is waiting, batch after batch. */
  async function pushAll(onReply = () => {}) {
    let ops = await nextBatch();
    let unsaved = null;
    while (ops.length > 0) {
      const pushing = push(unsaved?.since ?? (await heldSince()), ops);
      ops = await during(pushing, async () => {
        if (unsaved) await store.sync.savePushed(unsaved);
        return nextBatch(ops.at(-1).id);
      });
      unsaved = await pushing;
      onReply();
    }
    if (unsaved) await store.sync.savePushed(unsaved);
    batchSize = MAX_OPS;
  }

  /** Pulls to the end, or until `shouldPause()`. Resolves true if there is more. */
  async function pullAll(onSaved = () => {}, shouldPause = () => false) {
    const [since, accountBefore] = await Promise.all([heldSince(), store.local.get('account')]);
    let pulling = pull(since);
    let page;
    while (pulling) {
      page = await pulling;
      pulling = page.more && !shouldPause() ? pull(page.since) : null;
      await during(pulling, () => store.sync.savePulled({ ...page, accountBefore }).then(() => onSaved(page)));
    }
    return page.more;
  }

  return { pushAll, pullAll };
}
