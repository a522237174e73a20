import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useClockText } from '@/features/entries';
import { Glyph } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { themedStyles } from '@/shared/theme';
import { foodList } from './FoodLine';
import { MealRow } from './MealRow';

/** A whole meal to take in one tap. @param {{offer: import('#core/meals/offers.js').Offer & {when: object}}} props */
export function OfferRow({ offer: { type, reason, items, freshness, when }, isToday, rate, onPress }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const clockText = useClockText();
  const styles = useStyles();
  const { time, approximate } = when;
  const why = `${t(`terms:mealType.${type}`)} · ${t(`reason.${reason === 'dayBefore' && isToday ? 'yesterday' : reason}`)}`;
  const warned = items.filter((item) => rate?.(item).warns);
  const spoken = [
    t('repeat', { why, foods: foodList(items, locale) }),
    freshness && t(`terms:freshness.${freshness}`),
    clockText(time, approximate),
    warned.length > 0 && t('toAvoidNamed', { foods: foodList(warned, locale) }),
  ];
  return (
    <MealRow
      label={spoken.filter(Boolean).join('. ')}
      title={why}
      meal={{ items, freshness, time, approximate }}
      rate={rate}
      leading={<Glyph icon={Plus} tone="meals" size={16} />}
      style={styles.offer}
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({ offer: { borderStyle: 'dashed', borderColor: colors.outline } }));
