import { daysBetween, shiftDate } from '#core/basics/dates.js';
import { useMealHabits } from '@/features/meals';
import { useDays, useProfile, useRecords } from '@/storage';
import { useRecentNights, useStillGoing, useSymptomChoices } from './useHabits';

/** All that the cards of a date are drawn from, or undefined until all of it is read, so that no card moves another. */
export function useDayReads(date, today) {
  // One read serves the strip, the day and the day before it, so paging within a week shows at once.
  const weekEnd = shiftDate(today, 7 * Math.ceil(daysBetween(today, date) / 7));
  const reads = {
    weekEnd,
    days: useDays(shiftDate(weekEnd, -7), weekEnd),
    habits: useMealHabits(today),
    nights: useRecentNights(today),
    stillGoing: useStillGoing(today),
    choices: useSymptomChoices(today),
    profile: useProfile(),
    factors: useRecords('Factor'),
    plans: useRecords('MedicinePlan'),
  };
  return Object.values(reads).every(Boolean) ? reads : undefined;
}
