import { putRow, yielding } from '../sync/changes.js';
import { factorKind } from './catalogue.js';
import { answeredEntry, saidNo, unansweredFactors } from './entries.js';

/** @typedef {import('../sync/changes.js').Change} Change */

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

/**
 * The amount is copied, so a later change of the usual dose leaves this one as taken.
 * @param {import('../medicines/plans.js').Regimen | null} [regimen] How the medicine is taken on that day.
 */
export const usualDoseOf = (factor, regimen) => ({
  amount: regimen?.amount ?? regimen?.slots?.[0]?.amount ?? factor.usualDose ?? null,
  rescue: regimen?.kind === 'asNeeded',
});

/**
 * One tap: a count goes up by one, a medicine gets its usual dose, anything else is ticked or unticked.
 * Only a dose takes the time of the tap. People often tick the rest in the evening, and that time would
 * put a morning's coffee after the day's symptoms.
 * @param {{date: string, time: string | null}} moment From `momentOfTap`.
 * @returns {Change[]}
 */
export function changesForTap(factor, day, { date, time }, regimen) {
  // Whoever logs a coffee with breakfast and also taps Coffee has had one.
  const { present, amount } = answeredEntry(day, factor.id);
  switch (factorKind(factor)) {
    case 'medicine': {
      const afterMidnight = date !== day.date && { dayLogId: date, forDate: day.date };
      return changesToAddDose(day, factor.id, { time, ...usualDoseOf(factor, regimen), ...afterMidnight });
    }
    case 'count':
      return changesToSetAmount(day.date, factor.id, Math.round(((amount ?? (present ? 1 : 0)) + 1) * 100) / 100);
    default:
      return changesToAnswer(day.date, factor.id, present ? null : true);
  }
}

/** What looks unanswered here may be a yes on a device that has not synced yet. */
export const changesForNoneOfTheOthers = (factors, day, drinksIn) =>
  yielding(unansweredFactors(factors, day, drinksIn).flatMap((factor) => changesToAnswer(day.date, factor.id, false)));
