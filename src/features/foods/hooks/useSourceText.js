import { useTranslation } from 'react-i18next';
import { localDate } from '#core/basics/dates.js';
import { useFormats } from '@/shared/hooks';

/** Words where a tolerance came from, and when. */
export function useSourceText() {
  const { t } = useTranslation('foods');
  const formats = useFormats();
  return ({ source, setAt }) =>
    [t(`source.${source ?? 'manual'}`), setAt && formats.date(localDate(new Date(setAt)))].filter(Boolean).join(' · ');
}
