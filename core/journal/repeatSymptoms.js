// "Same as yesterday".
import { EMERGENCY_SIGNS } from '../schema/choices.js';
import { putOnce } from '../sync/changes.js';
import { ALL_DAY, noLongerClear } from './symptomChanges.js';
import { symptomKey } from './symptomUse.js';

const HALF_A_DAY_MINUTES = 12 * 60;

const isAmong = (symptoms, symptom) => symptoms.some((other) => symptomKey(other) === symptomKey(symptom));

const mayBeConstant = ({ type, ongoing, durationMinutes }) =>
  !EMERGENCY_SIGNS.includes(type) && !ongoing && (durationMinutes ?? Infinity) >= HALF_A_DAY_MINUTES;

/** The last two days before `date` on which symptoms were answered, the later first. */
export const lastAnsweredDays = (days, date) =>
  days
    .filter((day) => day.date < date && (day.symptoms.length > 0 || day.log.noSymptoms))
    .slice(-2)
    .reverse();

/**
 * Which of the last day's symptoms to offer again: those marked as all day or, for someone who marks none, those
 * that the day before had too.
 * @param {object[]} present The symptoms that the new day has already.
 */
export function symptomsToRepeat(present, last = [], before = []) {
  const marked = last.filter(({ allDay }) => allDay);
  const constant = marked.length > 0 ? marked : last.filter((one) => mayBeConstant(one) && isAmong(before, one));
  return constant.filter((one, index) => !isAmong([...present, ...constant.slice(0, index)], one));
}

/** Two devices that both take the offer log each symptom once. */
export const repeatChanges = (date, symptoms) => [
  ...symptoms.map(({ type, label, intensity }) =>
    putOnce(
      'Symptom',
      { dayLogId: date, type, label, intensity, ...ALL_DAY },
      (symptom) => `${symptom.dayLogId}/${symptomKey(symptom)}`,
    ),
  ),
  noLongerClear(date),
];
