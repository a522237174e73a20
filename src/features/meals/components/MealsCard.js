import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minutesOf } from '#core/basics/dates.js';
import { offersOnDay } from '#core/meals/offers.js';
import { TileCard } from '@/shared/components';
import { useGo, useTimeNowOn } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useOneTapMeal } from '../hooks/useOneTapMeal';
import { useReadAhead } from '../hooks/useReadAhead';
import { MealRow } from './MealRow';
import { MealTimeCorrection } from './MealTimeCorrection';
import { OfferRow } from './OfferRow';

/**
 * The day's meals and offers in one list by time, so that a tapped offer becomes a meal where it stands.
 * @param {{known: ReturnType<import('../hooks/useMealHabits').useMealHabits>}} props
 */
export const MealsCard = memo(function MealsCard({ date, newEntryDate, meals, mealsBefore, known, isLogged, canAdd }) {
  const { t } = useTranslation('meals');
  const go = useGo();
  const log = useOneTapMeal(date, known.ownFoods);
  const timeNow = useTimeNowOn(date);
  const rate = useReadAhead();
  const [tappedId, setTappedId] = useState(null);

  const savedRow = (meal) => (
    <MealRow
      key={meal.id}
      title={t(`terms:mealType.${meal.type}`)}
      meal={meal}
      rate={rate}
      onPress={() => go('MealEditor', { date, mealId: meal.id })}
    />
  );
  const offerRow = (offer) => (
    <OfferRow
      key={offer.type + offer.key}
      offer={offer}
      isToday={timeNow !== null}
      rate={rate}
      onPress={() => log(offer).then(setTappedId)}
    />
  );
  const offers = canAdd ? offersOnDay(meals, timeNow, { ...known, mealsBefore }) : [];
  const rows = [...meals, ...offers]
    .sort((a, b) => minutesOf((a.when ?? a).time) - minutesOf((b.when ?? b).time))
    .map((entry) => (entry.when ? offerRow(entry) : savedRow(entry)));

  return (
    <TileCard
      title={t('card')}
      summary={meals.length > 0 ? undefined : t(isLogged ? 'none' : 'journal:nothingLogged')}
      onPress={() => go('MealEditor', { date: newEntryDate })}
    >
      {rows.length > 0 && <View style={styles.rows}>{rows}</View>}
      <MealTimeCorrection meal={meals.find(({ id }) => id === tappedId)} />
    </TileCard>
  );
});

const styles = StyleSheet.create({
  rows: { gap: space.xs },
});
