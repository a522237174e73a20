import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { TimeCorrection } from '@/features/entries';
import { useSave } from '@/storage';

/** Other times for the stored meal that one tap has just logged, if there is one. */
export function MealTimeCorrection({ meal }) {
  const { t } = useTranslation('meals');
  const save = useSave();
  if (!meal) return null;
  return (
    <TimeCorrection
      key={meal.id}
      label={t('eatenAt', { type: t(`terms:mealType.${meal.type}`) })}
      tone="meals"
      date={meal.dayLogId}
      time={meal.time}
      onChange={({ time, approximate }) => save([putRow('Meal', { time, approximate }, meal.id)])}
    />
  );
}
