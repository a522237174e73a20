import { useTranslation } from 'react-i18next';
import { factorName } from '#core/factors/index.js';
import { foodName } from '#core/foods/index.js';
import { symptomName } from '#core/wording/translator.js';
import { useFormats } from '@/shared/hooks';
import { useRecords } from '@/storage';

/** Gives the function from a row to the `title` and `details` by which the user knows its entry. */
export function useEntryWords() {
  const { t } = useTranslation('syncStatus');
  const formats = useFormats();
  const factors = useRecords('Factor');

  function nameOf({ table, rowId, payload }) {
    if (table === 'Meal') return t(`terms:mealType.${payload.type}`);
    if (table === 'Symptom') return symptomName(payload, t);
    if (payload.foodId) return foodName(payload.foodId, formats.locale);
    const factor = factors?.find(({ id }) => id === (table === 'Factor' ? rowId : payload.factorId));
    return factor && factorName(factor, t);
  }

  return (row) => {
    const kind = t(`table.${row.table}`);
    if (!row.payload) return { title: kind, details: t('failed.deletion') };
    const { dayLogId, startDate, date = dayLogId ?? startDate, onset, time = onset } = row.payload;
    const name = nameOf(row);
    const details = [name && kind, date && formats.date(date), time].filter(Boolean).join(' · ');
    return { title: name ?? kind, details };
  };
}
