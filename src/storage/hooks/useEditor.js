import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDraft } from './useDraft';

// A draft's key is also the way back to its editor.
export const EDITOR_DRAFTS = 'editor/';
const draftKeyOf = (name, params) => EDITOR_DRAFTS + JSON.stringify({ name, params });
export const routeOfDraft = (key) => JSON.parse(key.slice(EDITOR_DRAFTS.length));

/**
 * A sheet's draft, and `finish(changes, options)`, which saves and closes. A failed save leaves both as they are.
 * `UnsavedEdits` lists a draft that was left. Hand `onDiscard` to `EditorFooter`.
 * @param {object} params The route's params that say which entry is edited.
 * @param {() => object} makeInitial
 * @param {object} [options]
 * @param {boolean} [options.isNew] Each new entry has a draft of its own, so none that was left takes over the next.
 * @param {(draft: object) => boolean} [options.isOutdated] Such a draft is dropped, and the editor starts afresh.
 */
export function useEditor(params, makeInitial, { isNew = false, isOutdated = () => false } = {}) {
  const navigation = useNavigation();
  const route = useRoute();
  const closing = useRef(false);
  const [openedAt] = useState(() => String(Date.now()));
  const begun = isNew ? (route.params?.begun ?? openedAt) : undefined;
  const [initial, setInitial] = useState(makeInitial);
  if (isOutdated(initial)) setInitial(makeInitial());

  const key = draftKeyOf(route.name, { ...params, begun });
  const { draft, changed, update, save, discard, onDiscard } = useDraft(key, initial);
  const isNeedless = draft !== undefined && draft !== initial && (!changed || isOutdated(draft));
  useEffect(() => {
    if (isNeedless) discard();
  }, [isNeedless, discard]);

  // In the address, it lets a browser's reload find the draft again.
  const isUnnamed = changed && route.params?.begun !== begun;
  useEffect(() => {
    if (isUnnamed) navigation.setParams({ begun });
  }, [isUnnamed, begun, navigation]);

  async function finish(changes, options) {
    // A second tap, made before the first is saved, does nothing.
    if (closing.current) return false;
    closing.current = true;
    closing.current = await save(changes, options);
    // The sheet may have been swiped away meanwhile, and Back would then close the screen under it.
    if (closing.current && navigation.isFocused()) navigation.goBack();
    return closing.current;
  }

  return { draft, update, finish, onDiscard };
}
