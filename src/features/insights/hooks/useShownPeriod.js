import { useState } from 'react';
import { openingRange } from '#core/patterns/index.js';
import { REPORT_KINDS, periodAfter, periodBefore, periodOf } from '#core/reports/index.js';
import { useSpan } from './useSpan';

/**
 * Which days Insights shows: a span up to today, or a week or month between the journal's start and today.
 * `period` is null for a span, and `onEarlier` and `onLater` are undefined at the two ends.
 */
export function useShownPeriod() {
  const { span, spans, onSpan, range, today, firstDate } = useSpan();
  const [{ kind, paged }, setReport] = useState({});
  const choices = { spans: spans.length > 0 ? [...spans, ...REPORT_KINDS] : [], span: kind ?? span, onSpan: choose };
  const earliest = firstDate ?? today;

  function choose(choice) {
    const isReport = REPORT_KINDS.includes(choice);
    setReport(isReport ? { kind: choice } : {});
    if (!isReport) onSpan(choice);
  }

  const isLongView = range?.from <= openingRange(firstDate, today).from;
  if (!kind) return { choices, period: null, range, isLongView, hasEarlierDays: earliest < range?.from };

  // The latest finished period is the one with a whole report, if the journal reaches back to it.
  const current = periodOf(kind, today);
  const period = paged ?? (earliest < current.periodStart ? periodBefore(current) : current);
  const finished = period.periodEnd < today;
  const hasEarlierDays = earliest < period.periodStart;
  return {
    choices,
    period,
    finished,
    hasEarlierDays,
    range: { from: period.periodStart, to: finished ? period.periodEnd : today },
    onEarlier: hasEarlierDays ? () => setReport({ kind, paged: periodBefore(period) }) : undefined,
    onLater: finished ? () => setReport({ kind, paged: periodAfter(period) }) : undefined,
  };
}
