import { useTranslation } from 'react-i18next';
import { dayPartAt, standsForDayPart } from '#core/journal/timeOfDay.js';
import { useFormats } from '@/shared/hooks';

/** "18:00", or "about 18:00" for an approximate time. */
export function useClockText() {
  const { t } = useTranslation('entries');
  const formats = useFormats();
  return (time, approximate) => (approximate ? t('about', { time: formats.time(time) }) : formats.time(time));
}

/** The same, but a time that stands for a part of the day reads as that part: "Evening". */
export function useTimeText() {
  const { t } = useTranslation('entries');
  const clockText = useClockText();
  return (time, approximate) =>
    approximate && standsForDayPart(time) ? t(`dayPart.${dayPartAt(time)}`) : clockText(time, approximate);
}
