import { setTimeout as pause } from 'node:timers/promises';

const LARGE_BODY_BYTES = 64 * 1024;
const LONGEST_WAIT_MS = 20;

const isLarge = ({ headers }) => headers['content-length'] > LARGE_BODY_BYTES;

/**
 * A large body, such as one batch of a long upload, holds the event loop while it is stored. It therefore waits a moment
 * for the small requests under way, which would otherwise be held up once more by each batch. Alone, it never waits.
 */
export function letShortRequestsGoFirst(api) {
  let underWay = 0;
  const ended = () => (underWay -= 1);

  api.addHook('onRequest', (request, reply, done) => {
    if (!isLarge(request) && !reply.raw.closed) {
      underWay += 1;
      reply.raw.on('close', ended);
    }
    done();
  });

  api.addHook('preValidation', async (request) => {
    if (!isLarge(request)) return;
    const until = performance.now() + LONGEST_WAIT_MS;
    while (underWay > 0 && performance.now() < until) await pause(1);
  });
}
