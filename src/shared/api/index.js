export { apiAddress } from './address';
export { api, configureApi } from './client';
export { errorCodeOf } from './errors';
export { useApiErrorText } from './useApiErrorText';
