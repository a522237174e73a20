import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { effectiveRating, rateReading, readFoods } from '#core/foods/index.js';
import { Tag } from '@/shared/components';
import { useTolerances } from '../hooks/useTolerances';

/** The effective rating of a food, or of what a typed text holds. */
export function RatingBadge({ foodId, freeText }) {
  const { t, i18n } = useTranslation('foods');
  const verdicts = useTolerances()?.verdicts;
  // The list's "safe" must not show even for a moment on a food that the user reacts to.
  if (!verdicts) return null;
  const { rating, personal } = freeText
    ? rateReading(readFoods(freeText, i18n.language), { verdicts })
    : effectiveRating(foodId, verdicts);
  const word = t(`terms:rating.${rating}`);
  if (!personal) return <Tag tone={rating} label={word} />;
  return <Tag tone={rating} icon={UserRound} label={t('personalRating', { rating: word })} />;
}
