import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { useSave } from '@/storage';

// `Tap` lets one button count twice, and an offer stays under the finger until its entry is saved.
const DOUBLE_TAP_MS = 350;

/** `add(changes, name)` for a one-tap entry, with Undo. */
export function useQuickAdd() {
  const { t } = useTranslation('journal');
  const save = useSave();
  const lastTap = useRef(-Infinity);
  return async (changes, name) => {
    const now = performance.now();
    if (now - lastTap.current < DOUBLE_TAP_MS) return false;
    lastTap.current = now;
    return save(changes, { undoable: t('added', { name }) });
  };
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
