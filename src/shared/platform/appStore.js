import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

/** The store that this build can buy from. Expo Go has none. @returns {'apple' | 'google' | null} */
export function appStoreName() {
  if (!requireOptionalNativeModule('ExpoIap')) return null;
  return Platform.OS === 'ios' ? 'apple' : 'google';
}

/** The calls of `appStoreCalls.js`, ready for use. The system may drop a connection, so ask each time. */
export async function connectAppStore() {
  const calls = await import('./appStoreCalls');
  await calls.connect();
  return calls;
}
