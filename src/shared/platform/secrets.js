import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// "This device only" keeps a secret out of iCloud and of backups restored to another phone.
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => getItemAsync(name, KEYCHAIN);
export const writeSecret = (name, value) => setItemAsync(name, value, KEYCHAIN);
export const eraseSecret = (name) => deleteItemAsync(name, KEYCHAIN);
