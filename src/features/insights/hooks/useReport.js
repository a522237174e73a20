import { useMemo } from 'react';
import { shiftDate } from '#core/basics/dates.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';
import { describeReport, reportStats } from '#core/reports/index.js';
import { useFormats } from '@/shared/hooks';
import { useJournal } from '@/storage';

/**
 * A range's stats and words, or undefined while loading. They come from the code that writes the server's reports,
 * run on this device's journal, so they are there offline and include what has not synced yet.
 */
export function useReport(from, to) {
  const { locale } = useFormats();
  const journal = useJournal(shiftDate(from, -PATTERN_LOOKBACK_DAYS), to);
  return useMemo(() => {
    if (!journal) return undefined;
    const stats = reportStats(journal, { from, to }, locale);
    return { stats, words: describeReport(stats, locale) };
  }, [journal, from, to, locale]);
}
