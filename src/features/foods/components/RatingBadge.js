import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { effectiveRating } from '#core/foods/index.js';
import { isOwnId } from '#core/meals/ownFoods.js';
import { Tag } from '@/shared/components';
import { usePersonalFoods } from '@/storage';
import { useTolerances } from '../hooks/useTolerances';

export function RatingTag({ rating, personal }) {
  const { t } = useTranslation('foods');
  const word = t(`terms:rating.${rating}`);
  if (!personal) return <Tag tone={rating} label={word} />;
  return <Tag tone={rating} icon={UserRound} label={t('personalRating', { rating: word })} />;
}

// Both wait for the tolerances: the list's "safe" must not show even for a moment on a food that the user reacts to.
function ListedRating({ foodId }) {
  const verdicts = useTolerances()?.verdicts;
  return verdicts ? <RatingTag {...effectiveRating(foodId, verdicts)} /> : null;
}

function ReadRating(item) {
  const rate = usePersonalFoods()?.rate;
  return rate ? <RatingTag {...rate(item)} /> : null;
}

/** The effective rating of a listed or own food, or of what a typed text holds. */
export function RatingBadge({ foodId, freeText }) {
  const Rating = freeText || isOwnId(foodId) ? ReadRating : ListedRating;
  return <Rating foodId={foodId} freeText={freeText} />;
}
