import { setStringAsync } from 'expo-clipboard';

/** Resolves false where a browser refuses. @returns {Promise<boolean>} */
export const copyToClipboard = (value) => setStringAsync(value);
