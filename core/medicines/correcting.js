import { putRow } from '../sync/changes.js';
import { amountKey, inForceOn } from './plans.js';

/**
 * A tick copies the plan's amount, and so a slip in it. These changes put that right in the plan's own days, and leave
 * a dose alone that was given another amount.
 * @param {import('./planning.js').PlanForm} form The correction.
 * @param {object} corrected The stored plan, one of `plans`.
 * @param {object[]} plans What `plansOf` gave.
 * @param {object[]} doses The medicine's.
 */
export function changesToCorrectDoses(form, corrected, plans, doses) {
  if (form.kind !== corrected.kind) return [];
  const partFor = (plan, dose) =>
    plan.kind === 'scheduled' ? plan.slots.find(({ key }) => key && key === dose.slot) : plan;
  return doses.flatMap((dose) => {
    const date = dose.forDate ?? dose.dayLogId;
    const isInBoth = inForceOn(plans, date) === corrected && inForceOn([form], date);
    const [wrong, right] = [corrected, form].map((plan) => partFor(plan, dose));
    const isCopyOf = (part) => amountKey(part.amount) === amountKey(dose.amount);
    const amount = right?.amount?.trim();
    return isInBoth && amount && wrong && isCopyOf(wrong) && !isCopyOf(right)
      ? putRow('Dose', { amount }, dose.id)
      : [];
  });
}
