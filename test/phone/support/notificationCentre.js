// Stands in for expo-notifications' native side. Triggers go through the library's own checks.
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';

export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';

export const centre = { scheduled: new Map(), tapListeners: new Set(), status: 'undetermined', answer: 'granted' };

export const getPermissionsAsync = async () => ({
  status: centre.status,
  granted: centre.status === 'granted',
  canAskAgain: centre.status !== 'denied',
});

export function requestPermissionsAsync() {
  if (centre.status === 'undetermined') centre.status = centre.answer;
  return getPermissionsAsync();
}

export const setNotificationChannelAsync = async () => null;
export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) => void centre.scheduled.delete(identifier);

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  centre.scheduled.set(identifier, { identifier, content, trigger: parseTrigger(trigger) });
  return identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  centre.tapListeners.add(listener);
  return { remove: () => centre.tapListeners.delete(listener) };
}
