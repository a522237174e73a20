import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemKey, itemName } from '#core/foods/index.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { RatingBadge, useItemRating } from '@/features/foods';
import { AppText, Cluster, Field, Labelled, RoundButton } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { TOUCH_TARGET, space, textWidth, themedStyles } from '@/shared/theme';
import { FoodWarning, needsWarning } from './FoodWarning';

export function ChosenFoods({ items, onAmount, onRemove }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const rate = useItemRating();
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <Labelled label={t('meal.chosen')}>
      <View role="list" aria-label={t('meal.chosen')}>
        {items.map((item) => {
          const name = itemName(item, locale);
          const rated = rate?.(item);
          return (
            <Cluster key={item.id ?? itemKey(item)} role="listitem" style={styles.item}>
              <View style={styles.food}>
                <AppText variant="label">{name}</AppText>
                {rated && needsWarning(rated) ? (
                  <FoodWarning reactions={rated.reactions} />
                ) : (
                  <RatingBadge foodId={item.foodId} freeText={item.freeText} />
                )}
              </View>
              <Field
                hideLabel
                label={t('meal.amountOf', { name })}
                placeholder={t('meal.amount')}
                maxLength={MAX_NAME_LENGTH}
                value={item.amount}
                style={styles.amount}
                inputStyle={styles.amountInput}
                onChangeText={(amount) => onAmount(item, amount)}
                after={
                  <RoundButton
                    plain
                    icon={X}
                    tone="muted"
                    label={t('common:removeNamed', { name })}
                    onPress={() => onRemove(item)}
                  />
                }
              />
            </Cluster>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  item: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  food: { flexGrow: 1000, flexBasis: textWidth(130), alignItems: 'flex-start', gap: space.xs },
  amount: { flexGrow: 1, flexBasis: 148 },
  amountInput: { minHeight: TOUCH_TARGET, paddingHorizontal: 10, paddingVertical: space.sm },
}));
