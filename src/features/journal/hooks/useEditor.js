import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDraft, useSave } from '@/storage';

// A draft's key is also the way back to its editor.
export const DRAFT_PREFIX = 'editor/';
const draftKeyOf = (name, params) => DRAFT_PREFIX + JSON.stringify({ name, params });
export const routeOfDraft = (key) => JSON.parse(key.slice(DRAFT_PREFIX.length));

/**
 * An editor's draft, and `finish(changes, options)`, which saves and closes. A failed save leaves both as they are.
 * @param {object} params The route's params that say which entry is edited.
 * @param {() => object} makeInitial
 */
export function useEditor(params, makeInitial) {
  const navigation = useNavigation();
  const save = useSave();
  const [initial] = useState(makeInitial);
  const { draft, changed, update, discard } = useDraft(draftKeyOf(useRoute().name, params), initial);
  const changedBack = draft !== undefined && draft !== initial && !changed;
  useEffect(() => {
    if (changedBack) discard();
  }, [changedBack, discard]);

  // A second tap can arrive before the first has been saved, and must not log the entry twice.
  const finishing = useRef(false);

  async function finish(changes, options) {
    if (finishing.current) return;
    finishing.current = true;
    finishing.current = await save(changes, options);
    if (!finishing.current) return;
    navigation.goBack();
    discard();
  }

  return { draft, update, finish };
}
