import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/names.js';
import { Glyph, ListRow } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space, themedStyles } from '@/shared/theme';

export const foodList = (items, locale) => items.map((item) => itemName(item, locale)).join(', ');

/** A meal from `mealsToRepeat` or `leftoversFor`, offered in one tap. */
export function RepeatMealRow({ type, meal, isToday, onPress }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const styles = useStyles();
  const repeated = isToday ? 'sameAsYesterday' : 'sameAsDayBefore';
  const kind = meal.leftovers ? 'leftovers' : 'usual';
  const why = `${t(`terms:mealType.${type}`)} · ${t(`meal.${meal.dayBefore ? repeated : kind}`)}`;
  const foods = foodList(meal.items, locale);
  return (
    <ListRow
      style={styles.row}
      label={t('meal.repeat', { why, foods })}
      title={why}
      subtitle={foods}
      leading={<Glyph icon={Plus} tone="meals" />}
      trailing={null}
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  row: { ...boxes.dashed, paddingHorizontal: 12, paddingVertical: space.sm },
}));
