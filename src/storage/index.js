import * as sqlite from 'expo-sqlite';
import { createUserStores } from './userStores';

export const {
  openUserStore,
  eraseUserStore,
  releaseUserStore,
  previousUserIdOf,
  adoptStoreOf,
  noteCredentialOf,
  listUserStores,
} = createUserStores(sqlite);

export { useDraft } from './hooks/useDraft';
export { EDITOR_DRAFTS, routeOfDraft, useEditor } from './hooks/useEditor';
export { useDay, useDays, useLive, useLocal, useProfile, useRecords } from './hooks/useLive';
export { usePersonalFoods } from './hooks/usePersonalFoods';
export { useSave } from './hooks/useSave';
export { SingleTabGate, untilOnlyTab } from './SingleTabGate';
export { JournalProvider, useStore } from './JournalProvider';
