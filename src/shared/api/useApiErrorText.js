import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCodeOf } from './errors';

function wordsFor(error, t) {
  const code = errorCodeOf(error);
  const { 'retry-after': seconds, 'tries-left': triesLeft } = error?.response?.headers ?? {};
  if (code === 'rate_limited' && seconds > 0) return t('apiError.wait', { count: Math.ceil(seconds / 60) });
  if (code === 'bad_code' && triesLeft === '0') return t('apiError.triesUsedUp');
  return t([`apiError.${code}`, 'apiError.unknown']);
}

/** @returns {(error: unknown) => string} What went wrong with a call and what to do next, in the user's language. */
export function useApiErrorText() {
  const { t } = useTranslation('account');
  return useCallback((error) => wordsFor(error, t), [t]);
}
