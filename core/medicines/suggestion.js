import { MINUTES_PER_DAY, minutesOf, timeFromMinutes } from '../basics/dates.js';
import { medicineCourses } from './history.js';
import { spreadTimes } from './planning.js';

export const SUGGESTION_DAYS = 56;

const ONE_SITTING_MINUTES = 60;
const STEP_MINUTES = 15;

const rounded = (time) =>
  timeFromMinutes(Math.min(Math.round(minutesOf(time) / STEP_MINUTES) * STEP_MINUTES, MINUTES_PER_DAY - STEP_MINUTES));

/** A day's doses that were logged in one sitting all have its time, and those logged on a later day have none. */
const tellTheirTimes = (slots) =>
  slots.every(({ time }) => time) &&
  slots.slice(1).every(({ time }, index) => minutesOf(time) - minutesOf(slots[index].time) >= ONE_SITTING_MINUTES);

/**
 * The plan that a medicine's recent doses suggest, if any.
 * @returns {(import('./plans.js').Regimen & {timesGuessed?: boolean}) | null}
 */
export function suggestedPlan(factor, days, today) {
  const { regimen } = medicineCourses({ factors: [factor], days }, today).find(({ to }) => to === null) ?? {};
  if (regimen && !regimen.irregular) {
    const timesGuessed = !tellTheirTimes(regimen.slots);
    const times = timesGuessed ? spreadTimes(regimen.slots.length) : regimen.slots.map(({ time }) => rounded(time));
    const slots = times?.map((time, index) => ({ time, amount: regimen.slots[index].amount }));
    return slots ? { ...regimen, slots, timesGuessed } : null;
  }
  const doses = days.flatMap((day) => day.doses).filter(({ factorId }) => factorId === factor.id);
  const rescues = doses.filter(({ rescue }) => rescue);
  const isForSymptoms = rescues.length > 1 && rescues.length > doses.length / 2;
  return isForSymptoms ? { kind: 'asNeeded', amount: factor.usualDose ?? rescues.at(-1).amount } : null;
}
