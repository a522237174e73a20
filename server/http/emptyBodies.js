/** An `onRequest` hook. Many clients name a content type even when they send nothing, and Fastify refuses that. */
export function ignoreTypeOfEmptyBody({ headers }, _reply, done) {
  const hasBody = headers['content-length'] > 0 || headers['transfer-encoding'];
  if (!hasBody) delete headers['content-type'];
  done();
}
