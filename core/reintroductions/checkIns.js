import { shiftDate } from '../basics/dates.js';

/**
 * A ReintroCheck record with the day that it is for and the food that was tested.
 * @typedef {{id: string, reintroductionId: string, dayIndex: number, date: string, foodId: string, ate: boolean,
 *   reaction: number | null, note: string | null}} CheckIn
 */

/** Undoing a check-in leaves its row with no answers. @returns {CheckIn[]} */
export const checkInsOf = ({ checks, days, startDate, foodId }) =>
  checks
    .filter(({ ate, dayIndex }) => ate != null && dayIndex < days)
    .map((check) => ({ ...check, date: shiftDate(startDate, check.dayIndex), foodId }));
