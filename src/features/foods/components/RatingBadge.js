import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSameName, nameOfFood } from '#core/meals/ownFoods.js';
import { Tag } from '@/shared/components';
import { space } from '@/shared/theme';

/**
 * A food's effective rating, after any allergy or reaction that speaks against it.
 * @param {object} props
 * @param {import('#core/meals/ownFoods.js').Item} props.item A meal item, or `{foodId}` of a listed or own food.
 * @param {object} props.personal From `usePersonalFoods`, which a list calls once for all its rows.
 * @param {boolean} [props.aboutToEat] Words "avoid" as a warning too.
 */
export function RatingBadge({ item, personal, aboutToEat }) {
  const { t, i18n } = useTranslation('meals');
  const rated = personal.rate(item);
  const word = t(`terms:rating.${rated.rating}`);
  const rating = rated.personal ? (
    <Tag tone={rated.rating} icon={UserRound} label={t('foods:personalRating', { rating: word })} />
  ) : (
    <Tag tone={rated.rating} label={word} />
  );
  if (!rated.warns) return rating;

  const nameOf = (id) => nameOfFood(id, i18n.language, personal.ownFoods);
  const [allergens, reactions] = [rated.allergens, rated.reactions].map((ids) => ids.map(nameOf).join(', '));
  const reactedToItself = reactions && isSameName(reactions, item.foodId ? nameOf(item.foodId) : item.freeText);
  const replacesRating = aboutToEat && rated.rating === 'avoid';
  const warnings = [
    allergens && t('warnAllergy', { foods: allergens }),
    reactedToItself ? replacesRating && t('warnReaction') : reactions && t('warnReactionTo', { foods: reactions }),
    replacesRating && !allergens && !reactions && t('warnAvoid'),
  ].filter(Boolean);
  if (warnings.length === 0) return rating;
  return (
    <View style={styles.tags}>
      {warnings.map((label) => (
        <Tag key={label} tone="avoid" icon={TriangleAlert} label={label} />
      ))}
      {!replacesRating && rating}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, maxWidth: '100%' } });
