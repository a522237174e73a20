import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCodeOf } from './errors';

/** @returns {(error: unknown) => string} What went wrong with a call and what to do next, in the user's language. */
export function useApiErrorText() {
  const { t } = useTranslation('account');
  return useCallback((error) => t([`apiError.${errorCodeOf(error)}`, 'apiError.unknown']), [t]);
}
