import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/dates.js';
import { calendarDate } from '#core/schema/values.js';
import { useFormats, useToday } from '@/shared/hooks';
import { useLive } from '@/storage';
import { readLatestDate } from '@/storage/queries/journal';

/** The date that the route names, or today. A link can hold anything, so it is checked. */
export function useJournalDate() {
  const today = useToday();
  const asked = useRoute().params?.date;
  return { today, date: calendarDate.safeParse(asked).success ? asked : today };
}

/** Today, unless an entry is dated later, as after a flight west. */
export function useLastReachableDate(today) {
  const latest = useLive(readLatestDate, ['DayLog']);
  return latest > today ? latest : today;
}

/** "Today", "Yesterday", or the date in the given style. */
export function useDayName() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (date, style = 'full') => {
    if (date === today) return t('today');
    return date === shiftDate(today, -1) ? t('yesterday') : formats.date(date, style);
  };
}
