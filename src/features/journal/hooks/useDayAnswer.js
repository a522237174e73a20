import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { useSave } from '@/storage';

/** `answer(fields, name)` saves some of the day's own values, with Undo. Without `name`, the notice names the first. */
export function useDayAnswer(date) {
  const { t } = useTranslation('journal');
  const save = useSave();
  return (fields, name = t(`terms:measure.${Object.keys(fields)[0]}`)) => {
    const isCleared = Object.values(fields).every((value) => value === null);
    return save([putRow('DayLog', { date, ...fields })], { undoable: t(isCleared ? 'cleared' : 'saved', { name }) });
  };
}
