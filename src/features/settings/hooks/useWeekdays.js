import { datesBetween, mondayOf, shiftDate, weekdayOf } from '#core/basics/dates.js';
import { useFormats, useToday } from '@/shared/hooks';

/** The days of the week from Monday, as options for a ChoiceGroup. */
export function useWeekdays() {
  const formats = useFormats();
  const monday = mondayOf(useToday());
  return datesBetween(monday, shiftDate(monday, 6)).map((date) => ({
    value: weekdayOf(date),
    label: formats.date(date, 'weekday'),
    spoken: formats.date(date, 'weekdayLong'),
  }));
}
