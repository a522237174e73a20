import { useState } from 'react';
import { isCalendarDate } from '#core/basics/dates.js';
import { openingSpan, rangeOfSpan, spansFor } from '#core/patterns/index.js';
import { useToday } from '@/shared/hooks';
import { useLive } from '@/storage';
import { readFirstDate } from '@/storage/queries/journal';

/**
 * How far back a screen looks. `range` is undefined until the journal's first date has been read.
 * @param {{from?: string, to?: string}} [opened] The range that was on screen where the user tapped. It stays chosen, so
 *   that the counts they tapped on are the counts they get.
 */
export function useSpan({ from, to } = {}) {
  const today = useToday();
  const firstDate = useLive(readFirstDate, ['DayLog']);
  const [chosen, onSpan] = useState(null);
  if (firstDate === undefined) return { spans: [], onSpan, today };

  const usual = spansFor(firstDate, today);
  const opening = openingSpan(firstDate, today);
  const rangeOf = (span) => (span === 'opened' ? { from, to } : rangeOfSpan(span, firstDate, today));
  const isOpened = (span) => rangeOf(span).from === from && rangeOf(span).to === to;
  const first =
    [from, to].every(isCalendarDate) && from <= to && to <= today
      ? [opening, ...usual, 'opened'].find(isOpened)
      : opening;
  const span = chosen ?? first;
  const spans = first === 'opened' ? [first, ...usual] : usual;
  return { span, spans, onSpan, today, firstDate, range: rangeOf(span), opened: { from, to } };
}
