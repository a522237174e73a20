import { useTranslation } from 'react-i18next';
import { dateOfEntry } from '#core/journal/timeOfDay.js';
import { useFormats } from '@/shared/hooks';

/** Says where an entry went, if that is not the day on screen, where it would seem lost. */
export function useOtherDayText(shownDate) {
  const { t } = useTranslation('entries');
  const formats = useFormats();
  return (name, draft) => {
    const date = dateOfEntry(shownDate, draft);
    if (date === shownDate) return undefined;
    const added = draft.lastNight ? 'addedToYesterday' : 'move.added';
    return t(draft.opened ? 'move.done' : added, { name, date: formats.date(date, 'weekdayDay') });
  };
}
