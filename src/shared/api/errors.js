import { AxiosError, isAxiosError } from 'axios';

export const NO_ADDRESS = 'no_address';

// A proxy answers these, with a page of its own, while the backend behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];
const CODE_BY_STATUS = { 413: 'too_large', 429: 'rate_limited' };

/** `offline`, `timeout`, `no_address`, the backend's own code, or `unknown`. */
export function errorCodeOf(error) {
  if (!isAxiosError(error)) return 'unknown';
  if (error.code === NO_ADDRESS) return NO_ADDRESS;
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  const { status, data } = error.response;
  return data?.error?.code ?? CODE_BY_STATUS[status] ?? (GATEWAY_STATUSES.includes(status) ? 'offline' : 'unknown');
}
