/** A refusal whose code and message are meant for the caller. */
export class ApiError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const badRequest = (message) => new ApiError(400, 'bad_request', message);

const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, CODE_BY_STATUS[error.statusCode] ?? 'bad_request', error.message);
  }
  return null;
}

// Drivers and the system name their errors with a code, and a lost PostgreSQL connection only in words.
const isOutage = ({ code, message, severity, syscall }) =>
  Boolean(severity || syscall) || /^(SQLITE_|ECONN)/.test(code) || /connection|timeout/i.test(message);

export function replyWithError(error, request, reply) {
  let refusal = asApiError(error);
  if (!refusal) {
    request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'request failed');
    refusal = isOutage(error)
      ? new ApiError(503, 'unavailable', 'The server cannot reach its storage. Try again later.')
      : new ApiError(500, 'server_error', 'The server failed. Try again later.');
  }
  reply.code(refusal.statusCode).send({ error: { code: refusal.code, message: refusal.message } });
}
