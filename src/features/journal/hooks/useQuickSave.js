import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { useSave } from '@/storage';

/** `add(changes, name)` for a one-tap entry, with Undo. */
export function useQuickAdd() {
  const { t } = useTranslation('journal');
  const save = useSave();
  return (changes, name) => save(changes, { undoable: t('added', { name }) });
}

/** `answer(field, value)` for one of the day's own values, with Undo. */
export function useDayAnswer(date) {
  const { t } = useTranslation('journal');
  const save = useSave();
  return (field, value) =>
    save([putRow('DayLog', { date, [field]: value })], {
      undoable: t(value === null ? 'cleared' : 'saved', { name: t(`terms:measure.${field}`) }),
    });
}
