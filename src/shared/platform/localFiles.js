import { File } from 'expo-file-system';

/** A file as FormData takes it. React Native reads it from its address while it sends. */
export const formFile = async (uri, name, type) => ({ uri, name, type });

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
