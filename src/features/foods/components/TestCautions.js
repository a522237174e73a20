import { useTranslation } from 'react-i18next';
import { Callout, Cluster } from '@/shared/components';
import { RatingBadge } from './RatingBadge';

/** What to know about a food before eating it on purpose. */
export function TestCautions({ foodId, personal }) {
  const { t } = useTranslation('foods');
  return (
    <>
      <Cluster>
        <RatingBadge item={{ foodId }} personal={personal} />
      </Cluster>
      {personal.rate({ foodId }).allergens.length > 0 && <Callout tone="danger" text={t('allergyBeforeTest')} />}
    </>
  );
}
