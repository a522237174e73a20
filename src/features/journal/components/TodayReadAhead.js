import { useTrials } from '@/features/reintroductions';
import { useToday } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { useDayReads } from '../hooks/useDayReads';
import { useLastReachableDate } from '../hooks/useLastReachableDate';

/** Asks for Today's data along with the profile, before there is a screen, so that Today is drawn once. Draws nothing. */
export function TodayReadAhead() {
  const today = useToday();
  useDayReads(today, today);
  useLastReachableDate(today);
  // The rows that these can put above the cards must not arrive later and move them.
  useTrials();
  useRecords('Phase');
  return null;
}
