import { useTranslation } from 'react-i18next';
import { dayPartAt } from '#core/journal/timeOfDay.js';
import { useFormats } from '@/shared/hooks';

/** An exact time as the device's clock shows it, and an approximate one as its part of the day. */
export function useTimeText() {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  return (time, approximate) => (approximate ? t(`dayPart.${dayPartAt(time)}`) : formats.time(time));
}
