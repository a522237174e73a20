import { useTranslation } from 'react-i18next';
import { loadOnDemand } from '@/shared/components';
import { useTrials } from '../hooks/useTrials';

const TrialList = loadOnDemand('TrialList');

/** One food's tests, the newest first, for its page. */
export function FoodTrials({ foodId }) {
  const { t } = useTranslation('reintroductions');
  const trials = (useTrials() ?? []).filter((trial) => trial.foodId === foodId);
  return trials.length > 0 ? <TrialList title={t('ofFood')} trials={trials.reverse()} /> : null;
}
