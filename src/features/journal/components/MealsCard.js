import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mealChanges } from '#core/journal/entryChanges.js';
import { guessMealTime, mealTypesToOffer, mealsToRepeat } from '#core/journal/mealHabits.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { AppText, Cluster, ListRow, Panel, Tag } from '@/shared/components';
import { useFormats, useGo, useTimeNowOn } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useFoodUse } from '../hooks/useHabits';
import { useMealEditorReady } from '../hooks/useMealEditorReady';
import { useQuickAdd } from '../hooks/useQuickSave';
import { useTimeText } from '../hooks/useTimeText';
import { RepeatMealRow, foodList } from './RepeatMealRow';

const OFFERS_PER_TYPE = 2;

function MealRow({ meal }) {
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const timeText = useTimeText();
  const go = useGo();
  const time = (
    <AppText variant={meal.approximate ? 'small' : 'figure'} tone="muted">
      {timeText(meal.time, meal.approximate)}
    </AppText>
  );
  return (
    <ListRow
      flush
      title={t(`terms:mealType.${meal.type}`)}
      subtitle={foodList(meal.items, locale)}
      trailing={time}
      onPress={() => go('MealEditor', { date: meal.dayLogId, mealId: meal.id })}
    >
      {meal.freshness && meal.freshness !== 'fresh' ? (
        <Cluster>
          <Tag tone="meals" label={t(`terms:freshness.${meal.freshness}`)} />
        </Cluster>
      ) : null}
      {meal.note ? (
        <AppText variant="small" tone="muted" numberOfLines={2} style={styles.note}>
          {meal.note}
        </AppText>
      ) : null}
    </ListRow>
  );
}

export const MealsCard = memo(function MealsCard({ date, newEntryDate, meals, mealsBefore, habits, isLogged, canAdd }) {
  const { t } = useTranslation('journal');
  const go = useGo();
  const add = useQuickAdd();
  const timeNow = useTimeNowOn(date);
  // Read ahead for the meal editor, which would otherwise wait for it.
  useFoodUse();
  useMealEditorReady();
  const offers = (canAdd ? mealTypesToOffer(meals, timeNow) : []).flatMap((type) =>
    mealsToRepeat(type, habits, mealsBefore, OFFERS_PER_TYPE).map((meal) => ({ type, meal })),
  );

  function repeat(type, { items }) {
    const when = guessMealTime(type, habits, timeNowOn(date));
    add(mealChanges(date, { type, items, ...when }), t(`terms:mealType.${type}`));
  }

  return (
    <Panel
      title={t('meal.card')}
      summary={meals.length > 0 ? undefined : t(isLogged ? 'meal.none' : 'nothingLogged')}
      icon={Utensils}
      tone="meals"
      onPress={canAdd ? () => go('MealEditor', { date: newEntryDate }) : undefined}
    >
      {meals.length > 0 && (
        <View style={styles.meals}>
          {meals.map((meal) => (
            <MealRow key={meal.id} meal={meal} />
          ))}
        </View>
      )}
      {offers.length > 0 && (
        <View style={styles.offers}>
          {offers.map(({ type, meal }) => (
            <RepeatMealRow
              key={type + meal.key}
              type={type}
              meal={meal}
              isToday={timeNow !== null}
              onPress={() => repeat(type, meal)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  meals: { marginVertical: -space.xs },
  offers: { gap: space.sm },
  note: { fontStyle: 'italic' },
});
