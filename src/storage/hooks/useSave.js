import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { useStore } from '../JournalProvider';

/**
 * `save(changes, {undoable})` resolves true, or shows why it failed and resolves false, so that the
 * caller keeps its input. `undoable` is the message of a notice that offers Undo.
 */
export function useSave() {
  const store = useStore();
  const { t } = useTranslation('syncStatus');
  const problemText = useProblemText();

  return useCallback(
    async (changes, { undoable, ends } = {}) => {
      const failureText = ({ problem }) => {
        if (!problem) return t('save.failed');
        return problem.code === 'deleted' ? t('save.deleted') : problemText(problem);
      };
      const attempt = (list, options) =>
        store.commit(list, options).catch((error) => void showNotice({ message: failureText(error), tone: 'error' }));

      const saved = await attempt(changes, { ends });
      if (undoable && saved?.undo.length > 0) {
        // Drawing the notice first would keep a one-tap answer waiting.
        if (!ends) await store.afterReads();
        showNotice({ message: undoable, action: { label: t('common:undo'), onPress: () => attempt(saved.undo) } });
      }
      return saved !== undefined;
    },
    [store, t, problemText],
  );
}
