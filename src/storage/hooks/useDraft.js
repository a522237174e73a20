import { useMemo, useSyncExternalStore } from 'react';
import { createDraft } from '../draft';
import { useStore } from '../JournalProvider';

/**
 * Input that outlives the app being killed. Nothing is written until the first `update`, which takes either
 * a patch to merge or a function from the draft to the whole next draft. Call `discard` after saving.
 */
export function useDraft(key, initial) {
  const store = useStore();
  const holder = useMemo(() => createDraft(store, key), [store, key]);
  const saved = useSyncExternalStore(holder.subscribe, holder.getSnapshot);

  function update(change) {
    const current = holder.getSnapshot() ?? initial;
    holder.set(typeof change === 'function' ? change(current) : { ...current, ...change });
  }

  return {
    draft: saved === null ? initial : saved,
    changed: saved != null && JSON.stringify(saved) !== JSON.stringify(initial),
    update,
    discard: holder.clear,
  };
}
