import { useTranslation } from 'react-i18next';
import { effectiveRating, verdictsByFood } from '#core/foods/index.js';
import { Tag } from '@/shared/components';
import { useRecords } from '@/storage';

export const useVerdicts = () => verdictsByFood(useRecords('Tolerance') ?? []);

export function RatingBadge({ foodId }) {
  const { t } = useTranslation('terms');
  const { rating } = effectiveRating(foodId, useVerdicts());
  return <Tag tone={rating} label={t(`rating.${rating}`)} />;
}
