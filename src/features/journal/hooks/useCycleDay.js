import { shiftDate } from '#core/basics/dates.js';
import { LONGEST_COUNTED_CYCLE, cycleDayOn, periodStarts } from '#core/journal/cycle.js';
import { useLive } from '@/storage';
import { readCycleMarks } from '@/storage/queries/journal';

// So that a period is read whole: the one that began the longest cycle, and one that begins on the day itself.
const MARGIN_DAYS = 14;

async function readCycleDay(store, date) {
  const from = shiftDate(date, -LONGEST_COUNTED_CYCLE - MARGIN_DAYS);
  const marks = await readCycleMarks(store, from, shiftDate(date, MARGIN_DAYS));
  return cycleDayOn(date, periodStarts(marks)) ?? marks.find((mark) => mark.date === date)?.cycleDay ?? null;
}

/** Null when no recent period is known. */
export const useCycleDay = (date) => useLive(readCycleDay, ['DayLog'], [date]);
