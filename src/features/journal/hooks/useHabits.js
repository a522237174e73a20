import { shiftDate } from '#core/basics/dates.js';
import { symptomChoices } from '#core/journal/symptomChoices.js';
import { useLive } from '@/storage';
import { readLastDays, readSymptomUse } from '@/storage/queries/journal';

const HABIT_DAYS = 21;
const SYMPTOM_MEMORY_DAYS = 365;

const readRecentDays = (store, lastDate) => readLastDays(store, HABIT_DAYS, lastDate);

const readChoices = async (store, today) => symptomChoices(await readSymptomUse(store, SYMPTOM_MEMORY_DAYS, today));

/** The last logged days before today. */
export function useRecentDays(today) {
  const yesterday = shiftDate(today, -1);
  return useLive(readRecentDays, ['DayLog'], [yesterday], { to: yesterday });
}

export const useSymptomChoices = (today) => useLive(readChoices, ['Symptom'], [today]);
