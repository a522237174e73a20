import { getRandomValues } from 'expo-crypto';

// Row ids come from the uuid package, which needs this, and Hermes has no Web Crypto.
globalThis.crypto ??= { getRandomValues };
