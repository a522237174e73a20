import { useState } from 'react';
import { shiftDate } from '#core/basics/dates.js';
import { periodAfter, periodBefore, periodOf } from '#core/reports/index.js';
import { useToday } from '@/shared/hooks';
import { useLive } from '@/storage';
import { readFirstDate } from '@/storage/queries/journal';

export const RECENT_DAYS = 30;

/**
 * Which days Insights shows: the recent ones, or a week or month between the journal's start and today.
 * `period` is null for the recent days, and `onEarlier` and `onLater` are undefined at the two ends.
 */
export function useShownPeriod() {
  const today = useToday();
  const earliest = useLive(readFirstDate, ['DayLog']) ?? today;
  const [{ kind, paged }, setChoice] = useState({ kind: 'recent' });
  const onKind = (next) => setChoice({ kind: next });
  const pageTo = (next) => setChoice({ kind, paged: next });
  if (kind === 'recent') return { period: null, onKind, from: shiftDate(today, 1 - RECENT_DAYS), to: today };

  // The latest finished period is the one with a whole report, if the journal reaches back to it.
  const current = periodOf(kind, today);
  const period = paged ?? (earliest < current.periodStart ? periodBefore(current) : current);
  const finished = period.periodEnd < today;
  return {
    period,
    onKind,
    finished,
    from: period.periodStart,
    to: finished ? period.periodEnd : today,
    onEarlier: earliest < period.periodStart ? () => pageTo(periodBefore(period)) : undefined,
    onLater: finished ? () => pageTo(periodAfter(period)) : undefined,
  };
}
