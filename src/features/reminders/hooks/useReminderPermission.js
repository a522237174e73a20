import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Reminders } from '@/shared/platform/reminders';

const listeners = new Set();
let current;

async function check(options) {
  current = await Reminders.permission(options).catch(() => 'denied');
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows the system's prompt, if it has not been answered for good. */
export const askToRemind = () => check({ ask: true });

/** Undefined until known. It is read again when the user comes back from the system's settings. */
export function useReminderPermission() {
  useEffect(() => {
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, []);
  return useSyncExternalStore(subscribe, () => current);
}
