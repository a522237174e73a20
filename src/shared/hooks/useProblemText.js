import { useTranslation } from 'react-i18next';

/** Words a Problem from core/schema/validate.js; gives undefined for none. */
export function useProblemText() {
  const { t } = useTranslation();
  return (problem) =>
    problem ? t([`problem.${problem.code}`, 'problem.bad_value'], { limit: problem.limit }) : undefined;
}
