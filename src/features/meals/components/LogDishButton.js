import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mealTypeAt } from '#core/journal/timeOfDay.js';
import { guessMealTime } from '#core/meals/habits.js';
import { itemOf } from '#core/meals/ownFoods.js';
import { useClockText, useStoredEntry } from '@/features/entries';
import { ActionButton } from '@/shared/components';
import { useTimeNowOn, useToday } from '@/shared/hooks';
import { useMealHabits } from '../hooks/useMealHabits';
import { useOneTapMeal } from '../hooks/useOneTapMeal';
import { MealTimeCorrection } from './MealTimeCorrection';

/** Logs one of the user's own foods as the meal of this time of day. */
export function LogDishButton({ food }) {
  const { t } = useTranslation('meals');
  const clockText = useClockText();
  const today = useToday();
  const timeNow = useTimeNowOn(today);
  const known = useMealHabits(today);
  const log = useOneTapMeal(today, [food]);
  const [loggedId, setLoggedId] = useState(null);
  const logged = useStoredEntry('Meal', loggedId);
  if (!known || !timeNow) return null;
  const type = mealTypeAt(timeNow);
  const when = guessMealTime(type, known.habits, timeNow);
  return (
    <>
      <ActionButton
        icon={Plus}
        label={t('own.log', { type: t(`terms:mealType.${type}`), time: clockText(when.time, when.approximate) })}
        onPress={() => log({ type, items: [itemOf(food)], when }).then(setLoggedId)}
      />
      <MealTimeCorrection meal={logged} />
    </>
  );
}
