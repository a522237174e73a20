import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemName } from '#core/foods/index.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { RatingBadge } from '@/features/foods';
import { AppText, Cluster, Field, Labelled, RoundButton } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { TOUCH_TARGET, space, textWidth, themedStyles } from '@/shared/theme';
import { keyOnPlate } from '../hooks/usePlate';
import { TypedReading } from './TypedReading';
import { UsualRecipe } from './UsualRecipe';

/** @param {{keepable?: boolean}} props With `keepable`, a typed food offers to become one of the user's own. */
export function ChosenFoods({ label, plate, personal, keepable }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const styles = useStyles();
  if (plate.items.length === 0) return null;
  return (
    <Labelled label={label}>
      <View role="list" aria-label={label}>
        {plate.items.map((item) => {
          const name = itemName(item, locale);
          return (
            <View key={keyOnPlate(item)} role="listitem" style={styles.item}>
              <Cluster>
                <View style={styles.food}>
                  <AppText variant="label">{name}</AppText>
                  <RatingBadge aboutToEat item={item} personal={personal} />
                </View>
                <Field
                  hideLabel
                  label={t('amountOf', { name })}
                  placeholder={t('amount')}
                  maxLength={MAX_NAME_LENGTH}
                  value={item.amount}
                  style={styles.amount}
                  inputStyle={styles.amountInput}
                  onChangeText={(amount) => plate.setAmount(item, amount)}
                  after={
                    <RoundButton
                      plain
                      icon={X}
                      tone="muted"
                      label={t('common:removeNamed', { name })}
                      onPress={() => plate.remove(item)}
                    />
                  }
                />
              </Cluster>
              <UsualRecipe {...{ item, plate, personal }} />
              {!item.foodId && item.freeText ? <TypedReading {...{ item, personal, keepable }} /> : null}
            </View>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  item: { gap: space.sm, paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  food: { flexGrow: 1000, flexBasis: textWidth(130), alignItems: 'flex-start', gap: space.xs },
  amount: { flexGrow: 1, flexBasis: 148 },
  amountInput: { minHeight: TOUCH_TARGET, paddingHorizontal: 10, paddingVertical: space.sm },
}));
