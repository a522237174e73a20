/**
 * Runs `work` with a signal that aborts after `milliseconds`, or with `outer`. On Node 20 the garbage collector can
 * drop an AbortSignal.timeout that only AbortSignal.any refers to, so the timer is an ordinary one.
 */
export async function within(milliseconds, outer, work) {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(new DOMException('Out of time', 'TimeoutError')), milliseconds);
  try {
    return await work(outer ? AbortSignal.any([outer, limit.signal]) : limit.signal);
  } finally {
    clearTimeout(timer);
  }
}
