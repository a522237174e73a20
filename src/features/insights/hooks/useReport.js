import { useMemo } from 'react';
import { describeReport } from '#core/reports/index.js';
import { useFormats } from '@/shared/hooks';
import { readReport } from '@/storage/queries/patterns';
import { useRangeQuery } from './useRangeQuery';

/**
 * A range's patterns, stats and words, or undefined while loading. They come from the code that writes the server's
 * reports, run on this device's journal, so they are there offline and include what has not synced yet.
 */
export function useReport(range) {
  const { locale } = useFormats();
  const report = useRangeQuery(readReport, range, locale);
  return useMemo(() => report && { ...report, words: describeReport(report.stats, locale) }, [report, locale]);
}
