// The two requests of the protocol, each from reading the store to saving the reply.

const MAX_OPS = 1000;
// A request may be 5 MB, and a character is at most three bytes.
const MAX_CHARACTERS = 1_500_000;

function withinSizeLimit(ops) {
  if (ops.length === 1 || JSON.stringify(ops).length <= MAX_CHARACTERS) return ops;
  return withinSizeLimit(ops.slice(0, ops.length >> 1));
}

/** A hotel's sign-in page also answers 200, so a reply is believed only in the shape that the server gives it. */
function checked(reply, list) {
  const serverTime = new Date(reply?.serverTime).getTime();
  if (!Array.isArray(reply?.[list]) || typeof reply.since !== 'string' || Number.isNaN(serverTime)) {
    throw Object.assign(new Error('The reply did not come from the sync server'), { unreachable: true });
  }
  return { ...reply, serverTime };
}

function answersTo(ops, results) {
  const byId = new Map(results.map((result) => [result.id, result]));
  return ops.map((op) => {
    if (!byId.has(op.id)) throw new Error('The reply leaves an op unanswered');
    const { ok, error } = byId.get(op.id);
    return { op, problem: ok ? null : { code: 'bad_value', ...error } };
  });
}

/** @param {import('./transport.js').Transport} transport @param {AbortSignal} signal Once aborted, no reply is saved. */
export function createExchange(store, transport, signal) {
  let batchSize = MAX_OPS;

  function stopIfAborted() {
    if (signal.aborted) throw new Error('Sync has stopped');
  }

  async function request(send, list) {
    const since = (await store.sync.since()) ?? undefined;
    stopIfAborted();
    const reply = await send(since).catch((error) => {
      throw Object.assign(error, { unreachable: !(error.status < 500) });
    });
    stopIfAborted();
    return checked(reply, list);
  }

  /** Resolves false when there was nothing to send. */
  async function pushBatch() {
    const waiting = await store.sync.nextOps(batchSize);
    if (waiting.length === 0) {
      batchSize = MAX_OPS;
      return false;
    }
    const ops = withinSizeLimit(waiting);
    try {
      const { results, since, serverTime } = await request(
        (held) => transport.push({ since: held, ops }, signal),
        'results',
      );
      await store.sync.savePushed({ answers: answersTo(ops, results), since, serverTime });
    } catch (error) {
      // A proxy with a smaller limit, or a line too slow for this much, would stop the same batch for ever.
      if (error.status === 413 || error.code === 'ETIMEDOUT') batchSize = Math.ceil(ops.length / 2);
      throw error;
    }
    return true;
  }

  async function pullPage() {
    const page = await request((since) => transport.pull(since, signal), 'rows');
    await store.sync.savePulled(page);
    return { more: page.more, count: page.rows.length };
  }

  return { pushBatch, pullPage };
}
