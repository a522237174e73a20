import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLive } from '@/storage';
import { JOURNAL_TABLES } from '@/storage/records';

const readNothing = async () => undefined;

/**
 * What `read(store, range, ...more)` resolves to, or undefined until then. It reads up to years of the journal, so it
 * rests while its screen is hidden, and saving a meal on Today does not run it. On return the last result shows meanwhile.
 * @param {{from: string, to: string} | undefined} range
 */
export function useRangeQuery(read, range, ...more) {
  const isActive = useIsFocused() && Boolean(range);
  const args = [range, ...more];
  const fresh = useLive(isActive ? read : readNothing, isActive ? JOURNAL_TABLES : [], args);
  const key = JSON.stringify(args);
  const [last, setLast] = useState({});
  if (fresh && fresh !== last.value) setLast({ key, value: fresh });
  return fresh ?? (last.key === key ? last.value : undefined);
}
