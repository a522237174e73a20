import { daysBetween } from '../basics/dates.js';
import { FEWEST_REACTIONS } from './reactions.js';

const USUAL_DAYS_NEEDED = 45;
const FEWEST_MEALS_A_DAY = 2;

/**
 * What would help a journal in which nothing stands out.
 * @param {import('./study.js').Study} study
 * @returns {('fewSymptoms' | 'moreMeals' | 'goodDays' | 'exactTimes' | 'moreDays')[]}
 */
export function hintsFor({ logged }) {
  const [meals, symptoms] = [logged.flatMap((day) => day.meals), logged.flatMap((day) => day.symptoms)];
  if (symptoms.length < FEWEST_REACTIONS) return ['fewSymptoms'];
  const entries = [...meals, ...symptoms.filter(({ allDay }) => !allDay)];
  const hasGaps = 3 * logged.length < 2 * daysBetween(logged[0].date, logged.at(-1).date);
  return [
    meals.length < FEWEST_MEALS_A_DAY * logged.length && 'moreMeals',
    hasGaps && 5 * logged.filter((day) => day.symptoms.length === 0).length < logged.length && 'goodDays',
    2 * entries.filter(({ approximate }) => approximate).length > entries.length && 'exactTimes',
    logged.length < USUAL_DAYS_NEEDED && 'moreDays',
  ].filter(Boolean);
}
