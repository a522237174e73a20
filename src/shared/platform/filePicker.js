import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Lets the user choose a file. Any type is offered, since mail and cloud apps often mislabel a ZIP.
 * @returns {Promise<{name: string, bytes: Uint8Array | null} | null>} Null if cancelled; no bytes past `maxBytes`.
 */
export async function pickFile({ maxBytes }) {
  // iOS hands over a copy by itself, which would stay behind if Expo made a second one.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return { name: assets[0].name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    copy.delete();
  }
}
