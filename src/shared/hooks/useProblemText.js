import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Words a Problem from core/schema/validate.js; gives undefined for none. */
export function useProblemText() {
  const { t } = useTranslation();
  return useCallback(
    (problem) => (problem ? t([`problem.${problem.code}`, 'problem.bad_value'], { limit: problem.limit }) : undefined),
    [t],
  );
}
