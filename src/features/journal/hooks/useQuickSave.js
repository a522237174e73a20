import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { useSave } from '@/storage';

/** `answer(field, value)` for one of the day's own values, with Undo. */
export function useDayAnswer(date) {
  const { t } = useTranslation('journal');
  const save = useSave();
  return (field, value) =>
    save([putRow('DayLog', { date, [field]: value })], {
      undoable: t(value === null ? 'cleared' : 'saved', { name: t(`terms:measure.${field}`) }),
    });
}
