import { useTranslation } from 'react-i18next';
import { RATING_OF_VERDICT } from '#core/foods/index.js';
import { Tag } from '@/shared/components';

export function OutcomeTag({ trial: { status, verdict } }) {
  const { t } = useTranslation('reintroductions');
  const key = verdict ? `terms:verdict.${verdict}` : status === 'active' ? 'running' : 'abandoned';
  return <Tag tone={RATING_OF_VERDICT[verdict]} label={t(key)} />;
}
