import { useRoute } from '@react-navigation/native';
import { isCalendarDate } from '#core/basics/dates.js';
import { useToday } from './useClock';

/** The date that the route names, or else `fallback` or today. A link can hold anything, even a day after today. */
export function useRouteDate(fallback) {
  const today = useToday();
  const asked = useRoute().params?.date;
  return { today, date: isCalendarDate(asked) ? asked : (fallback ?? today) };
}
