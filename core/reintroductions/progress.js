import { shiftDate } from '../basics/dates.js';
import { byField } from '../journal/days.js';
import { checkInsOf } from './checkIns.js';

/**
 * A trial is a Reintroduction record with its `checks`.
 * @typedef {object} TrialDay
 * @property {number} index From 0.
 * @property {string} date
 * @property {object | null} check
 * @property {'done' | 'today' | 'missed' | 'ahead'} state
 * @property {boolean} open Whether it takes a check-in: today does, also to correct one, and so does a missed day.
 */

export const STRONG_REACTION = 4;

export const lastDateOf = ({ startDate, days }) => shiftDate(startDate, days - 1);

function stateOf(date, check, today) {
  if (check) return 'done';
  if (date === today) return 'today';
  return date < today ? 'missed' : 'ahead';
}

/** @returns {TrialDay[]} */
export function trialDays(trial, today) {
  const checkIns = checkInsOf(trial);
  return Array.from({ length: trial.days }, (_, index) => {
    const date = shiftDate(trial.startDate, index);
    const check = checkIns.find(({ dayIndex }) => dayIndex === index) ?? null;
    const state = stateOf(date, check, today);
    return { index, date, check, state, open: trial.status === 'active' && (date === today || state === 'missed') };
  });
}

/** The stored status, or `awaitingVerdict` once an active trial's last day is checked in or has passed. */
export function statusOf(trial, today) {
  if (trial.status !== 'active') return trial.status;
  return ['done', 'missed'].includes(trialDays(trial, today).at(-1).state) ? 'awaitingVerdict' : 'active';
}

/** What an active trial waits for: `verdict`, `checkIn` for today, or null. */
export function stepDue(trial, today) {
  if (statusOf(trial, today) === 'awaitingVerdict') return 'verdict';
  return trialDays(trial, today).some(({ state }) => state === 'today') ? 'checkIn' : null;
}

/** What the check-ins add up to. `worstReaction` is null without any. */
export function tallyOf(trial) {
  const checkIns = checkInsOf(trial);
  const worstReaction = checkIns.length > 0 ? Math.max(...checkIns.map(({ reaction }) => reaction ?? 0)) : null;
  return {
    daysEaten: checkIns.filter(({ ate }) => ate).length,
    worstReaction,
  };
}

/**
 * Two offline devices can each start a trial. The earlier is then `current` on both, and the others are `rivals`
 * until the user picks one. `past` has the newest first.
 */
export function arrangeTrials(trials) {
  const inOrder = [...trials].sort(byField('startDate'));
  const [current = null, ...rivals] = inOrder.filter(({ status }) => status === 'active');
  return { current, rivals, past: inOrder.filter(({ status }) => status !== 'active').reverse() };
}
