import { useTranslation } from 'react-i18next';
import { dayPartAt } from '#core/journal/timeOfDay.js';

/** An exact time as it is, and an approximate one as its part of the day. */
export function useTimeText() {
  const { t } = useTranslation('journal');
  return (time, approximate) => (approximate ? t(`dayPart.${dayPartAt(time)}`) : time);
}
