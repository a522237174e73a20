const TIMEOUT_MS = 30_000;

/**
 * @typedef {object} Transport A call rejects with an error whose `status` is the reply's, if there was a reply.
 * @property {(body: {since?: string, ops: object[], skipOwn: true}, signal: AbortSignal) => Promise<object>} push
 * @property {(since: string | undefined, signal: AbortSignal) => Promise<object>} pull
 */

/** @param {import('axios').AxiosInstance} http @returns {Transport} */
export function createTransport(http) {
  return {
    push: async (body, signal) => (await http.post('/sync', body, { signal, timeout: TIMEOUT_MS })).data,
    pull: async (since, signal) => (await http.get('/sync', { params: { since }, signal, timeout: TIMEOUT_MS })).data,
  };
}
