import { useLive } from '@/storage';
import { readLatestDate } from '@/storage/queries/journal';

/** Today, unless an entry is dated later, as after a flight west. */
export function useLastReachableDate(today) {
  const latest = useLive(readLatestDate, ['DayLog']);
  return latest > today ? latest : today;
}
