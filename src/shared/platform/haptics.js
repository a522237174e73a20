import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `selectionAsync` buzzes the motor even for a user who has turned touch feedback off.
const play = Platform.OS === 'android' ? () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync;

// The choice itself must go on, whatever the phone makes of this.
export const tick = () => play().catch(() => {});
