export { apiAddress } from './address';
export { configureApi } from './caller';
export { api } from './client';
export { errorCodeOf } from './errors';
export { useApiErrorText } from './useApiErrorText';
