import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/index.js';
import { isSameName, nameOfFood } from '#core/meals/ownFoods.js';
import { RatingTag } from '@/features/foods';
import { Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/**
 * What speaks against a meal item for this user, or else its rating.
 * @param {{plainAvoid?: boolean}} props With `plainAvoid`, the list's avoid is shown like any other rating.
 */
export function FoodWarning({ item, personal, plainAvoid }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const rated = personal.rate(item);
  const [allergens, reactions] = [rated.allergens, rated.reactions].map((ids) =>
    ids.map((id) => nameOfFood(id, locale, personal.ownFoods)).join(', '),
  );
  const warning =
    (allergens && t('warnAllergy', { foods: allergens })) ||
    (reactions &&
      t(isSameName(reactions, itemName(item, locale)) ? 'warnReaction' : 'warnReactionTo', { foods: reactions })) ||
    (rated.warns && !plainAvoid && t('warnAvoid'));
  return warning ? <Tag tone="avoid" icon={TriangleAlert} label={warning} /> : <RatingTag {...rated} />;
}
