import { shiftDate } from '../basics/dates.js';
import { REACTION_LEVEL } from '../journal/onsets.js';
import { trialDays } from './progress.js';

/**
 * A day of a test, with what the journal holds for it.
 * @typedef {import('./progress.js').TrialDay & {symptoms: object[], thatNight: object[]}} DiaryDay
 *   `thatNight` holds the next date's symptoms from before the morning, which are then not among that date's own.
 */

const MORNING = '06:00';

const beganAtNight = ({ onset, allDay }) => onset < MORNING && !allDay;

const symptomsOf = ({ symptoms, thatNight }) => [...symptoms, ...thatNight];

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

/**
 * The strongest reaction that may be the food's, or 0. Mild and all-day symptoms do not count, nor does anything from
 * before it can have been eaten.
 * @param {DiaryDay[]} diary
 */
export function worstIn(diary) {
  const first = diary.findIndex(({ check }) => check?.ate !== false);
  const days = first < 0 ? [] : diary.slice(first);
  const reactions = days.flatMap(symptomsOf).filter(({ intensity, allDay }) => intensity >= REACTION_LEVEL && !allDay);
  return Math.max(0, ...days.map(({ check }) => check?.reaction ?? 0), ...reactions.map(({ intensity }) => intensity));
}
