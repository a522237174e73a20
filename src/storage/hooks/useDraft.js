import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/shared/notices';
import { createDraft } from '../draft';
import { useStore } from '../JournalProvider';
import { useSave } from './useSave';

/**
 * Input that outlives the app being killed. Nothing is written until the first `update`, which takes either
 * a patch to merge or a function from the draft to the whole next draft. `save` is like that of `useSave`, and ends the
 * draft in the same transaction. `onDiscard` is set while the draft is one left earlier: hand it to `UnsavedNote`.
 */
export function useDraft(key, initial) {
  const { t } = useTranslation();
  const store = useStore();
  const save = useSave();
  const holder = useMemo(() => createDraft(store, key), [store, key]);
  const kept = useSyncExternalStore(holder.subscribe, holder.getSnapshot);
  const changed = kept != null && JSON.stringify(kept) !== JSON.stringify(initial);

  function update(change) {
    const current = holder.getSnapshot() ?? initial;
    holder.set(typeof change === 'function' ? change(current) : { ...current, ...change });
  }

  function discardWithUndo() {
    holder.clear();
    showNotice({ message: t('unsaved.discarded'), action: { label: t('undo'), onPress: () => holder.set(kept) } });
  }

  return {
    draft: kept === null ? initial : kept,
    changed,
    update,
    save: (changes, options) => holder.endWith((ends) => save(changes, { ...options, ends })),
    discard: holder.clear,
    discardWithUndo,
    onDiscard: changed && holder.isResumed() ? discardWithUndo : undefined,
  };
}
