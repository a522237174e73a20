import { putRow, yielding } from '../sync/changes.js';
import { minutesOf } from '../basics/dates.js';
import { fieldProblem } from '../schema/validate.js';
import { parseDecimal } from '../language/typedInput.js';
import { factorKind } from './catalogue.js';
import { factorEntry, saidNo, unansweredFactors } from './entries.js';
import { isPainkiller } from './painkillers.js';

/** @typedef {import('../sync/changes.js').Change} Change */

const SOON_AFTER_MINUTES = 120;

export const putValue = (date, factorId, fields) => putRow('FactorValue', { dayLogId: date, factorId, ...fields });

/** Yes, no or not recorded (null). An amount and a time only go with a yes; a note is always kept. */
export const changesToAnswer = (date, factorId, present) => [
  putValue(date, factorId, present ? { present, amount: null } : { present, amount: null, time: null }),
];

/** A count of zero is a day without the factor, and stays apart from a plain "no" by its amount. */
export const changesToSetAmount = (date, factorId, amount) => [
  putValue(date, factorId, amount > 0 ? { present: true, amount } : { present: false, amount, time: null }),
];

const changesToAddDose = (day, factorId, dose) => [
  putRow('Dose', { dayLogId: day.date, factorId, ...dose }),
  ...(saidNo(day, factorId) ? changesToAnswer(day.date, factorId, null) : []),
];

/** The amount is copied, so a later change of the usual dose leaves this one as taken. A painkiller is taken at need. */
export const usualDoseOf = (factor, time) => ({
  time,
  amount: factor.usualDose ?? null,
  rescue: factor.id === 'painkiller',
});

function mayFollowSymptom({ symptoms }, time) {
  const minutesSince = ({ onset }) => minutesOf(time) - minutesOf(onset);
  return symptoms.some(
    (symptom) => !time || (minutesSince(symptom) >= 0 && minutesSince(symptom) <= SOON_AFTER_MINUTES),
  );
}

/** Soon after a symptom, or for aspirin and its kind, a tap could be the daily tablet or a rescue. The user says which. */
function tappedDose(factor, day, time) {
  const dose = usualDoseOf(factor, time);
  const unclear = !dose.rescue && (isPainkiller(factor) || mayFollowSymptom(day, time));
  return unclear ? { ...dose, rescue: null } : dose;
}

/**
 * One tap: a count goes up by one, a medicine gets its usual dose, anything else is ticked or unticked.
 * Only a dose takes the time of the tap. People often tick the rest in the evening, and that time would
 * put a morning's coffee after the day's symptoms.
 * @param {string | null} time Now, or null on any day but today.
 * @returns {Change[]}
 */
export function changesForTap(factor, day, time) {
  const { present, amount } = factorEntry(day, factor.id);
  switch (factorKind(factor)) {
    case 'medicine':
      return changesToAddDose(day, factor.id, tappedDose(factor, day, time));
    case 'count':
      return changesToSetAmount(day.date, factor.id, Math.round(((amount ?? (present ? 1 : 0)) + 1) * 100) / 100);
    default:
      return changesToAnswer(day.date, factor.id, present ? null : true);
  }
}

/** What looks unanswered here may be a yes on a device that has not synced yet. */
export const changesForNoneOfTheOthers = (factors, day) =>
  yielding(unansweredFactors(factors, day).flatMap((factor) => changesToAnswer(day.date, factor.id, false)));

/** A typed count such as `2` or `0,5`; nothing typed is no amount. @returns {{amount: number | null} | {problem: object}} */
export function readCount(typed) {
  if (typed.trim() === '') return { amount: null };
  const amount = parseDecimal(typed);
  const problem = fieldProblem('FactorValue', 'amount', amount);
  return problem ? { problem } : { amount };
}

/**
 * Doses taken for a symptom. Each also clears a "no" that the day may hold for its medicine.
 * @param {{id: string, usualDose: string | null}[]} medicines
 */
export const rescueDoseChanges = (medicines, date, time) =>
  medicines.flatMap((medicine) => [
    putRow('Dose', { dayLogId: date, factorId: medicine.id, ...usualDoseOf(medicine, time), rescue: true }),
    ...changesToAnswer(date, medicine.id, null),
  ]);
