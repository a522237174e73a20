import { shiftDate } from '#core/basics/dates.js';
import { trialDiary } from '#core/reintroductions/diary.js';
import { useToday } from '@/shared/hooks';
import { useDays } from '@/storage';

/** A test's days with their symptoms, or undefined until first read. */
export function useDiary(trial) {
  const today = useToday();
  const days = useDays(trial.startDate, shiftDate(trial.startDate, trial.days));
  return days && trialDiary(trial, days, today);
}
