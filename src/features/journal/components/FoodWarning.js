import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/shared/components';

export const needsWarning = ({ rating, reactions }) => rating === 'avoid' || reactions.length > 0;

/** For a food that the list says to avoid, or that the user has reacted to. */
export function FoodWarning({ reactions }) {
  const { t } = useTranslation('journal');
  const reacted = reactions.length > 0;
  return <Tag tone="avoid" icon={TriangleAlert} label={t(reacted ? 'meal.warnReaction' : 'meal.warnAvoid')} />;
}
