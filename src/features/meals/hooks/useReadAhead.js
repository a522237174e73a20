import { useEffect, useState } from 'react';
import { useToday } from '@/shared/hooks';
import { laterCode } from '@/shared/laterCode';
import { usePersonalFoods } from '@/storage';
import { useEarlierMeals } from './useMealHabits';

const AFTER_START_MS = 500;

/**
 * Once Today is drawn, fetches the editor, the food list and what the editor reads, so that it opens at once.
 * From then on it gives `rate`, by which Today marks the foods to avoid.
 */
export function useReadAhead() {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    // A failure is shown if it recurs when the editor is opened.
    const load = () =>
      laterCode().then(
        ({ MealEditor }) => setLoaded(Boolean(MealEditor)),
        () => {},
      );
    const timer = setTimeout(load, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
  useEarlierMeals(useToday(), isLoaded);
  return usePersonalFoods(isLoaded)?.rate;
}
