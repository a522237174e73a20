import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { effectiveRating } from '#core/foods/index.js';
import { Tag } from '@/shared/components';

export const needsWarning = ({ foodId }, verdicts) => effectiveRating(foodId, verdicts).rating === 'avoid';

/** For a food that the list says to avoid, or that the user has reacted to. */
export function FoodWarning({ item, verdicts }) {
  const { t } = useTranslation('journal');
  const reacted = verdicts?.get(item.foodId) === 'reaction';
  return <Tag tone="avoid" icon={TriangleAlert} label={t(reacted ? 'meal.warnReaction' : 'meal.warnAvoid')} />;
}
