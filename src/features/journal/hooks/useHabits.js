import { shiftDate } from '#core/dates.js';
import { mealHabitsFrom } from '#core/journal/mealHabits.js';
import { symptomChoices } from '#core/journal/symptomChoices.js';
import { mergeSpellings } from '#core/journal/typedFoods.js';
import { useLive } from '@/storage';
import { readFoodUse, readLastDays, readSymptomUse } from '@/storage/queries/journal';

const HABIT_DAYS = 21;
const FOOD_MEMORY_DAYS = 180;
const SYMPTOM_MEMORY_DAYS = 365;

/** `{days, meals}`: the last logged days before today, and the meal habits that they show. */
export const useHabits = (today) =>
  useLive(
    async (store) => {
      const days = await readLastDays(store, HABIT_DAYS, shiftDate(today, -1));
      return { days, meals: mealHabitsFrom(days) };
    },
    ['DayLog', 'Meal', 'MealItem'],
    [],
    { to: shiftDate(today, -1) },
  );

export const useFoodUse = () =>
  useLive(async (store) => mergeSpellings(await readFoodUse(store, FOOD_MEMORY_DAYS)), ['Meal', 'MealItem']);

export const useSymptomChoices = (today) =>
  useLive(
    async (store) => symptomChoices(await readSymptomUse(store, SYMPTOM_MEMORY_DAYS, today)),
    ['Symptom'],
    [today],
  );
