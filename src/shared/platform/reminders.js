import * as Notifications from 'expo-notifications';
import { minutesOf } from '#core/basics/dates.js';

const { DAILY, WEEKLY, MONTHLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
const CHANNEL = 'reminders';

// Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
function permissionFrom({ granted, status, canAskAgain }) {
  if (granted && status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

// These four follow the wall clock on both platforms, so 20:00 is 20:00 wherever the phone is. The library's DATE
// trigger is an instant, which is why a single date is a yearly one. It is cancelled at the next start after it rang.
function triggerFor(time, { weekday, dayOfMonth, date }) {
  const at = { channelId: CHANNEL, hour: Math.floor(minutesOf(time) / 60), minute: minutesOf(time) % 60 };
  if (date) return { ...at, type: YEARLY, month: Number(date.slice(5, 7)) - 1, day: Number(date.slice(8)) };
  if (dayOfMonth) return { ...at, type: MONTHLY, day: dayOfMonth };
  return weekday === undefined ? { ...at, type: DAILY } : { ...at, type: WEEKLY, weekday: weekday + 1 };
}

/** Local notifications; no push service is involved. */
export const Reminders = {
  /**
   * @param {string} time `HH:mm`
   * @param {import('#core/reminders/notifications.js').RingDays} days
   * @param {{id: string, title: string, body: string, channel: string}} notification `id` is what cancels it.
   */
  async schedule(time, days, { id, title, body, channel }) {
    // Android's Expo Go refuses this call. A notification whose channel is missing rings on Expo's fallback channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channel,
      importance: Notifications.AndroidImportance.DEFAULT,
    }).catch(() => {});
    const content = { title, body, sound: true };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: triggerFor(time, days) });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** The ids that the phone holds, from earlier runs too. */
  scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  /** With `ask`, shows the system's prompt if it still may. @returns {Promise<'granted' | 'denied' | 'undetermined' | 'unavailable'>} */
  async permission({ ask = false } = {}) {
    const reply = ask
      ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      : Notifications.getPermissionsAsync();
    return permissionFrom(await reply);
  },

  /** A tap that starts the app needs no listener, since the app starts on Today. @returns {() => void} stop */
  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
