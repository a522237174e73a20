import { useEffect, useState } from 'react';
import { useToday } from '@/shared/hooks';
import { prepareLaterCode } from '@/shared/laterCode';
import { usePersonalFoods } from '@/storage';
import { useEarlierMeals } from './useMealHabits';

/**
 * Once Today is drawn, fetches the editor, the food list and what the editor reads, so that it opens at once.
 * From then on it gives `rate`, by which Today marks the foods to avoid.
 */
export function useReadAhead() {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => prepareLaterCode(['FOODS', 'MealEditor'], () => setLoaded(true)), []);
  useEarlierMeals(useToday(), isLoaded);
  return usePersonalFoods(isLoaded)?.rate;
}
