import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { v4 as randomUuid } from 'uuid';
import { OUTBOX, removeEntry } from './localFiles';

// Android's share sheet can close while the chosen app is still reading the file.
const ANDROID_READING_TIME_MS = 5 * 60_000;

/**
 * Opens the share sheet with a temporary file, and removes the file afterwards.
 * @param {{name: string, bytes: Uint8Array | string, encoding?: 'utf8' | 'base64', mimeType: string}} file
 *   `encoding` says how a string is to be read.
 */
export async function shareFile({ name, bytes, encoding = 'utf8', mimeType }) {
  const folder = new Directory(Paths.cache, OUTBOX, randomUuid());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    file.write(bytes, { encoding });
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => removeEntry(folder), ANDROID_READING_TIME_MS);
    else removeEntry(folder);
  }
}
