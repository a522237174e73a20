import { shiftDate } from '../basics/dates.js';
import { trialDays } from './progress.js';

/**
 * A day of a test, with what the journal holds for it.
 * @typedef {import('./progress.js').TrialDay & {symptoms: object[], thatNight: object[]}} DiaryDay
 *   `thatNight` holds the next date's symptoms from before the morning, which are then not among that date's own.
 */

const MORNING = '06:00';

const beganAtNight = ({ onset, allDay }) => onset < MORNING && !allDay;

/**
 * The test's days so far. When a test was abandoned is not stored, so it ends with the last day that has a check-in,
 * or with the next if that has symptoms.
 * @param {import('../journal/days.js').Day[]} journalDays Up to the day after the test's last.
 * @returns {DiaryDay[]}
 */
export function trialDiary(trial, journalDays, today) {
  const loggedOn = (date) => journalDays.find((day) => day.date === date)?.symptoms ?? [];
  const days = trialDays(trial, today)
    .filter(({ state }) => state !== 'ahead')
    .map((day) => ({
      ...day,
      symptoms: loggedOn(day.date).filter((symptom) => day.index === 0 || !beganAtNight(symptom)),
      thatNight: loggedOn(shiftDate(day.date, 1)).filter(beganAtNight),
    }));
  if (trial.status !== 'abandoned') return days;
  const next = days.findLastIndex(({ check }) => check) + 1;
  return days.slice(0, days[next] && symptomsOf(days[next]).length > 0 ? next + 1 : next);
}

export const symptomsOf = ({ symptoms, thatNight }) => [...symptoms, ...thatNight];

/** The strongest reaction in a check-in or among the symptoms, or 0. @param {DiaryDay[]} diary */
export const worstIn = (diary) =>
  Math.max(
    0,
    ...diary.flatMap((day) => [day.check?.reaction ?? 0, ...symptomsOf(day).map(({ intensity }) => intensity)]),
  );
