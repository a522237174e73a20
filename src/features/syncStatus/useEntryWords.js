import { useTranslation } from 'react-i18next';
import { factorName } from '#core/factors/catalogue.js';
import { nameOfFood } from '#core/meals/ownFoods.js';
import { recordOf } from '#core/schema/records.js';
import { TABLES, isKnownTable } from '#core/schema/tables.js';
import { useFormats } from '@/shared/hooks';
import { useRecords } from '@/storage';

/** Gives the function from a row to the `title` and `details` by which the user knows its entry, and its editor's `route`. */
export function useEntryWords() {
  const { t } = useTranslation('syncStatus');
  const formats = useFormats();
  const factors = useRecords('Factor');
  const ownFoods = useRecords('OwnFood');

  function wordsFor({ refersTo, terms }, value) {
    if (terms) return t(`terms:${terms}.${value}`);
    if (refersTo === 'Food') return nameOfFood(value, formats.locale, ownFoods ?? []);
    if (!refersTo) return value;
    const factor = factors?.find(({ id }) => id === value);
    return factor && factorName(factor, t);
  }

  return ({ table, rowId, op, payload }) => {
    const kind = t([`table.${table}`, 'newerEntry']);
    if (op === 'delete') return { title: kind, details: t('failed.deletion') };
    if (!payload || !isKnownTable(table)) return { title: kind };

    const { fields, namedBy, editor, single, dated } = TABLES[table];
    const record = recordOf(table, rowId, payload);
    const namingField = namedBy?.find((field) => record[field]);
    const name = namingField && wordsFor(fields[namingField] ?? { refersTo: table }, record[namingField]);
    const first = (type) => record[Object.keys(fields).find((field) => fields[field].type === type)];
    // The profile's dates do not say when it was written.
    const date = single && !dated ? null : first('date');
    const details = [name && kind, date && formats.date(date), formats.time(first('time'))];
    return { title: name ?? kind, details: details.filter(Boolean).join(' · '), route: editor?.(record) };
  };
}
