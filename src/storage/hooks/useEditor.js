import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDraft } from './useDraft';
import { useSave } from './useSave';

// A draft's key is also the way back to its editor.
export const EDITOR_DRAFTS = 'editor/';
const draftKeyOf = (name, params) => EDITOR_DRAFTS + JSON.stringify({ name, params });
export const routeOfDraft = (key) => JSON.parse(key.slice(EDITOR_DRAFTS.length));

/** Like `save`, but a success closes the screen. A second tap, made before the first is saved, does nothing. */
export function useSaveAndClose() {
  const navigation = useNavigation();
  const save = useSave();
  const closing = useRef(false);
  return async (changes, options) => {
    if (closing.current) return false;
    closing.current = true;
    closing.current = await save(changes, options);
    // The sheet may have been swiped away meanwhile, and Back would then close the screen under it.
    if (closing.current && navigation.isFocused()) navigation.goBack();
    return closing.current;
  };
}

/**
 * An editor's draft, and `finish(changes, options)`, which saves and closes. A failed save leaves both as they are.
 * Today lists a draft that was left unsaved.
 * @param {{date: string}} params The route's params that say which entry is edited.
 * @param {() => object} makeInitial
 * @param {(draft: object) => boolean} [isOutdated] Such a draft is dropped, and the editor starts afresh.
 */
export function useEditor(params, makeInitial, isOutdated = () => false) {
  const saveAndClose = useSaveAndClose();
  const [initial, setInitial] = useState(makeInitial);
  if (isOutdated(initial)) setInitial(makeInitial());
  const { draft, changed, update, discard } = useDraft(draftKeyOf(useRoute().name, params), initial);
  const isNeedless = draft !== undefined && draft !== initial && (!changed || isOutdated(draft));
  useEffect(() => {
    if (isNeedless) discard();
  }, [isNeedless, discard]);

  async function finish(changes, options) {
    if (await saveAndClose(changes, options)) discard();
  }

  return { draft, update, finish };
}
