import { useRoute } from '@react-navigation/native';
import { calendarDate } from '#core/schema/values.js';
import { useToday } from './useClock';

/** The date that the route names, or today. A link can hold anything, so it is checked. It may lie after today. */
export function useRouteDate() {
  const today = useToday();
  const asked = useRoute().params?.date;
  return { today, date: calendarDate.safeParse(asked).success ? asked : today };
}
