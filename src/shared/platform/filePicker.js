import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Lets the user choose a file. Any type is offered, since mail and cloud apps often mislabel a ZIP.
 * @returns {Promise<{name: string, bytes: Uint8Array | null} | null>} Null if cancelled; no bytes past `maxBytes`.
 */
export async function pickFile({ maxBytes }) {
  // Android's Expo Go would put the copy where the app may not read it, and iOS makes a copy by itself.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  try {
    return { name: assets[0].name, bytes: file.size > maxBytes ? null : await file.bytes() };
  } finally {
    // On Android this is the user's original.
    if (Platform.OS === 'ios') file.delete();
  }
}
