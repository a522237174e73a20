import { AxiosError, create } from 'axios';
import { apiAddress } from './address';
import { currentCaller } from './caller';
import { NO_ADDRESS, errorCodeOf } from './errors';

const TIMEOUT_MS = 20_000;

export const api = create({ baseURL: apiAddress, timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

api.interceptors.request.use(
  (request) => {
    if (!apiAddress) throw new AxiosError('EXPO_PUBLIC_API_URL was not set when the app was built', NO_ADDRESS);
    const signedIn = currentCaller();
    if (signedIn) request.headers.Authorization = `Bearer ${signedIn.token}`;
    return request;
  },
  null,
  // The token is the one in force at the call, even if the user changes before the request leaves.
  { synchronous: true },
);

api.interceptors.response.use(null, (error) => {
  const signedIn = currentCaller();
  // A late refusal of an earlier session's token says nothing about this one.
  if (signedIn && error.config?.headers.Authorization === `Bearer ${signedIn.token}`) {
    // Only the backend's own code may erase a journal, never a bare 410 from a proxy.
    if (errorCodeOf(error) === 'account_deleted') signedIn.onDeleted();
    else if (error.response?.status === 401) signedIn.onRefused();
  }
  throw error;
});
