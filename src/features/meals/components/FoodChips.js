import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemKey, itemName } from '#core/foods/index.js';
import { ChoiceChip, Cluster, Labelled, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useFoodChips } from '../hooks/useFoodChips';

function ChipGroup({ label, hideLabel, foods, plate, rate }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  if (foods.length === 0) return null;
  return (
    <Labelled label={label} hideLabel={hideLabel}>
      <Cluster role="group" aria-label={label} style={styles.chips}>
        {foods.map((food) => {
          const chosen = plate.items.find((item) => itemKey(item) === itemKey(food));
          const name = itemName(food, locale);
          const { warns, rating } = rate(food);
          return (
            <ChoiceChip
              key={itemKey(food)}
              tone="meals"
              {...(warns && { tone: 'avoid', icon: TriangleAlert, spoken: `${name}, ${t('warnAvoid')}` })}
              label={name}
              style={styles.chip}
              selected={Boolean(chosen)}
              onPress={() => (chosen ? plate.remove(chosen) : plate.add([food]))}
            >
              {!food.foodId && rating === 'unrated' && (
                <Tag tone={chosen ? 'onAccent' : 'unrated'} label={t('terms:rating.unrated')} />
              )}
            </ChoiceChip>
          );
        })}
      </Cluster>
    </Labelled>
  );
}

/** The foods that one tap puts on the plate. They keep their places, and new ones appear only at the end. */
export function FoodChips({ meal, plate, meals, personal }) {
  const { t } = useTranslation('meals');
  const { chips, companions, rate } = useFoodChips(meal, meals, personal);
  if (plate.isTyping) return null;
  return (
    <>
      <ChipGroup
        hideLabel={meals.length > 0}
        label={t(meals.length > 0 ? 'suggested' : 'starters')}
        foods={chips}
        plate={plate}
        rate={rate}
      />
      <ChipGroup label={t('companions')} foods={companions} plate={plate} rate={rate} />
    </>
  );
}

// Tight, so that 24 chips and their companions fit above Save.
const styles = StyleSheet.create({ chips: { gap: 6 }, chip: { paddingHorizontal: 10 } });
