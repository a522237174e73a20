import { shiftDate } from '#core/basics/dates.js';
import { mealHabitsFrom } from '#core/meals/habits.js';
import { useLive } from '@/storage';
import { readLatestMeals } from '@/storage/queries/meals';

// About three weeks, and five months.
const HABIT_MEALS = 80;
const REMEMBERED_MEALS = 600;

async function readHabits(store, lastDate) {
  const [meals, ownFoods] = await Promise.all([
    readLatestMeals(store, HABIT_MEALS, lastDate),
    store.records('OwnFood'),
  ]);
  return { habits: mealHabitsFrom(meals), ownFoods };
}

const readEarlierMeals = (store, lastDate, wanted) =>
  wanted ? readLatestMeals(store, REMEMBERED_MEALS, lastDate) : undefined;

// Both end with yesterday, so that a meal saved today makes neither run again.
function useBefore(today, read, tables, ...args) {
  const yesterday = shiftDate(today, -1);
  return useLive(read, tables, [yesterday, ...args], { to: yesterday });
}

/** `{habits, ownFoods}`: what the one-tap offers are made from. */
export const useMealHabits = (today) => useBefore(today, readHabits, ['Meal', 'MealItem', 'OwnFood']);

/** The meals that the editor's chips and search are made from, newest first. */
export const useEarlierMeals = (today, wanted = true) =>
  useBefore(today, readEarlierMeals, ['Meal', 'MealItem'], wanted);
