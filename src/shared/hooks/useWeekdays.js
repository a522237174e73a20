import { datesBetween, shiftDate, weekdayOf } from '#core/basics/dates.js';
import { weekStartOf } from '#core/wording/format.js';
import { useToday } from './useClock';
import { useFormats } from './useFormats';

/** The days of the week in the device's order, as options for a ChoiceGroup. */
export function useWeekdays() {
  const formats = useFormats();
  const first = weekStartOf(useToday());
  return datesBetween(first, shiftDate(first, 6)).map((date) => ({
    value: weekdayOf(date),
    label: formats.date(date, 'weekday'),
    spoken: formats.date(date, 'weekdayLong'),
  }));
}
