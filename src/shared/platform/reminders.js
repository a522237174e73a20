import * as Notifications from 'expo-notifications';
import { minutesOf } from '#core/basics/dates.js';

const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const CHANNEL = 'reminders';

// A reminder is one notification a weekday, each named `<id>/<weekday>`.
const idOf = ({ identifier }) => identifier.split('/')[0];

// Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
function permissionFrom({ granted, status, canAskAgain }) {
  if (granted && status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

// Wall-clock triggers, so that 20:00 is 20:00 wherever the phone is.
function triggersFor(time, days) {
  const at = { channelId: CHANNEL, hour: Math.floor(minutesOf(time) / 60), minute: minutesOf(time) % 60 };
  // iOS holds 64 notifications at most, so a whole week takes one and not seven.
  if (days.length === 7) return [{ ...at, type: DAILY }];
  return days.map((day) => ({ ...at, type: WEEKLY, weekday: day + 1 }));
}

/** Local notifications; no push service is involved. */
export const Reminders = {
  /**
   * @param {string} time `HH:mm`
   * @param {number[]} days 0 is Sunday
   * @param {{title: string, body: string, channel: string}} wording
   * @returns {Promise<string>} the id to cancel it by
   */
  async schedule(time, days, { title, body, channel }) {
    // Android's Expo Go refuses this call. A notification whose channel is missing rings on Expo's fallback channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channel,
      importance: Notifications.AndroidImportance.DEFAULT,
    }).catch(() => {});
    for (const trigger of triggersFor(time, days)) {
      const identifier = `${time}/${trigger.weekday ?? DAILY}`;
      await Notifications.scheduleNotificationAsync({ identifier, content: { title, body, sound: true }, trigger });
    }
    return time;
  },

  async cancel(id) {
    for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
      if (idOf(request) === id) await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  },

  /** The ids that the phone holds, from earlier runs too. */
  scheduled: async () => [...new Set((await Notifications.getAllScheduledNotificationsAsync()).map(idOf))],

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
