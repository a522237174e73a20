import { Reminders } from '@/shared/platform/reminders';

jest.mock('expo-notifications', () => ({
  ...require('./support/notificationCentre'),
  setNotificationChannelAsync: () => Promise.reject(new Error('null cannot be cast to NotificationsChannelsProvider')),
}));

test('a reminder is scheduled where its channel is refused, as in Android’s Expo Go', async () => {
  await Reminders.schedule(
    '20:00',
    { weekday: 1 },
    { id: 'evening', title: 'Journal', body: 'How was today?', channel: 'Reminders' },
  );
  expect(await Reminders.scheduled()).toEqual(['evening']);
});
