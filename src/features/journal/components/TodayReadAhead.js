import { useToday } from '@/shared/hooks';
import { useDayReads } from '../hooks/useDayReads';
import { useLastReachableDate } from '../hooks/useLastReachableDate';

/** Asks for Today's data along with the profile, before there is a screen, so that Today is drawn once. Draws nothing. */
export function TodayReadAhead() {
  const today = useToday();
  useDayReads(today, today);
  useLastReachableDate(today);
  return null;
}
