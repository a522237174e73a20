import { shiftDate } from '#core/basics/dates.js';
import { isMedicine } from '#core/factors/catalogue.js';
import { plansOf } from '#core/medicines/plans.js';
import { SUGGESTION_DAYS, suggestedPlan } from '#core/medicines/suggestion.js';
import { useLive } from '@/storage';

/** The suggested plans of the tracked medicines that never had one, by their ids. */
export async function readSuggestions(store, today) {
  const { factors, days, medicinePlans } = await store.journal({ from: shiftDate(today, -SUGGESTION_DAYS), to: today });
  return Object.fromEntries(
    factors
      .filter((factor) => isMedicine(factor) && !factor.archived && plansOf(medicinePlans, factor.id).length === 0)
      .map((factor) => [factor.id, suggestedPlan(factor, days, today)])
      .filter(([, plan]) => plan),
  );
}

export const useSuggestions = (today) => useLive(readSuggestions, ['Factor', 'MedicinePlan', 'Dose'], [today]);
