import { shiftDate } from '#core/basics/dates.js';
import { byField } from '#core/journal/days.js';
import { earliestReaching, isStillGoing } from '#core/journal/lasting.js';
import { symptomChoices } from '#core/journal/symptomUse.js';
import { useLive } from '@/storage';
import { readLastNights, readSymptomUse } from '@/storage/queries/journal';

const HABIT_DAYS = 21;
const SYMPTOM_MEMORY_DAYS = 365;

const readChoices = async (store, today) => symptomChoices(await readSymptomUse(store, SYMPTOM_MEMORY_DAYS, today));

async function readStillGoing(store, today) {
  const marked = await store.records('Symptom', { dayLogId: { from: earliestReaching(today) }, ongoing: true });
  return marked.filter(isStillGoing).sort(byField('dayLogId'));
}

/** `{date, sleepHours}` of the last logged days before today. */
export function useRecentNights(today) {
  const yesterday = shiftDate(today, -1);
  return useLive(readLastNights, ['DayLog'], [HABIT_DAYS, yesterday], { to: yesterday });
}

export const useSymptomChoices = (today) => useLive(readChoices, ['Symptom'], [today]);

export const useStillGoing = (today) => useLive(readStillGoing, ['Symptom'], [today]);
