import { shiftDate } from '#core/basics/dates.js';
import { mealHabitsFrom } from '#core/journal/mealHabits.js';
import { symptomChoices } from '#core/journal/symptomChoices.js';
import { mergeSpellings } from '#core/journal/foodUse.js';
import { useLive } from '@/storage';
import { readFoodUse, readLastDays, readSymptomUse } from '@/storage/queries/journal';

const HABIT_DAYS = 21;
const FOOD_MEMORY_DAYS = 180;
const SYMPTOM_MEMORY_DAYS = 365;

async function readHabits(store, lastDate) {
  const days = await readLastDays(store, HABIT_DAYS, lastDate);
  return { days, meals: mealHabitsFrom(days) };
}

const readFoods = async (store) => mergeSpellings(await readFoodUse(store, FOOD_MEMORY_DAYS));

const readChoices = async (store, today) => symptomChoices(await readSymptomUse(store, SYMPTOM_MEMORY_DAYS, today));

/** `{days, meals}`: the last logged days before today, and the meal habits that they show. */
export function useHabits(today) {
  const yesterday = shiftDate(today, -1);
  return useLive(readHabits, ['DayLog', 'Meal', 'MealItem'], [yesterday], { to: yesterday });
}

export const useFoodUse = () => useLive(readFoods, ['Meal', 'MealItem']);

export const useSymptomChoices = (today) => useLive(readChoices, ['Symptom'], [today]);
