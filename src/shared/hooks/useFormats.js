import { useTranslation } from 'react-i18next';
import { clockText, dateText, numberText } from '#core/wording/format.js';

/** Dates, `HH:mm` times and numbers for showing, in the app's language and by the device's habits. */
export function useFormats() {
  const locale = useTranslation().i18n.language;
  return {
    locale,
    date: (date, style) => dateText(date, locale, style),
    time: (time) => clockText(time, locale),
    number: (value) => numberText(value, locale),
  };
}
