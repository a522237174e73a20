import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { useToday } from './useClock';
import { useFormats } from './useFormats';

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
