import { useTranslation } from 'react-i18next';
import { dateText, numberText } from '#core/wording/format.js';

/** `{locale, date(date, style?), number(value)}` in the app's language. */
export function useFormats() {
  const locale = useTranslation().i18n.language;
  return { locale, date: (date, style) => dateText(date, locale, style), number: (value) => numberText(value, locale) };
}
