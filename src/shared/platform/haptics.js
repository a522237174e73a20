import { selectionAsync } from 'expo-haptics';

// A phone without a vibrator rejects, and the choice itself must go on.
export const tick = () => selectionAsync().catch(() => {});
