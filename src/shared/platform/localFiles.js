import { Directory, File, Paths } from 'expo-file-system';

export const OUTBOX = 'outbox';
// Where in the cache an export, a chosen file or a photo passes through. All but the first are named by Expo's modules.
const PASSING_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** A file as FormData takes it. React Native reads it from its address while it sends. */
export const formFile = async (uri, name, type) => ({ uri, name, type });

export function removeEntry(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

export const discardFile = (uri) => removeEntry(new File(uri));

/** Removes what was left behind when the app was closed in the middle of sharing, restoring or scanning. */
export function removeLeftoverFiles() {
  for (const name of PASSING_FOLDERS) removeEntry(new Directory(Paths.cache, name));
}
