import { useTranslation } from 'react-i18next';
import { factorKind, factorName } from '#core/factors/catalogue.js';
import { plansOf } from '#core/medicines/plans.js';
import { useFormats, useProblemText } from '@/shared/hooks';

/** The wording that all factor screens share. */
export function useFactorText() {
  const { t } = useTranslation('factors');
  const formats = useFormats();
  const problemText = useProblemText();

  /** @param {import('#core/factors/entries.js').FactorEntry} entry */
  function answer(factor, { present, amount, doses, inMeal }) {
    if (inMeal) return t('inMeal');
    if (present === null) return t('terms:notRecorded');
    if (doses.length > 0) return t('doses', { count: doses.length });
    if (amount === null) return t(present ? 'terms:yes' : 'terms:no');
    return t(factorKind(factor) === 'scale' ? 'level' : 'times', { amount: formats.number(amount) });
  }

  return {
    t,
    name: (factor) => factorName(factor, t),
    answer,
    clock: formats.time,
    // A plan's amounts take the place of the usual dose.
    kind: (factor, plans = []) =>
      [t(`kind.${factorKind(factor)}`), plansOf(plans, factor.id).length === 0 && factor.usualDose]
        .filter(Boolean)
        .join(' · '),
    nameError: (problem) => problem && t(`nameProblem.${problem.code}`, { defaultValue: problemText(problem) }),
  };
}
