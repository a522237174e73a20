import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { App } from '../../app/App';
import { goOnline } from './support/backend';
import { centre } from './support/notificationCentre';
import { comeToFront, press } from './support/openApp';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

goOnline();

const tap = (name, role = 'button') => press(role, name);
const scheduled = () => [...centre.scheduled.values()];
const triggers = () => scheduled().map(({ trigger: { channelId, ...when } }) => when);

async function startAsNewUser({ notifications }) {
  Object.assign(centre, { status: 'undetermined', answer: notifications });
  render(<App />);
  await tap('Continue with a private key');
  await tap('Create my key');
  await tap('I have saved my key', 'checkbox');
  await tap('Continue');
  await tap('MCAS', 'checkbox');
  await tap(/^I agree/, 'checkbox');
  await tap('Continue');
  await tap('Coffee', 'checkbox');
  await tap('Continue');
  await screen.findByText(/will ask whether/);
  expect(centre.status).toBe('undetermined');
  await tap('Start my journal');
  await screen.findByText('Free trial: 14 days left');
}

test('reminders follow edits and the language, and stop at sign-out', async () => {
  await startAsNewUser({ notifications: 'granted' });
  await waitFor(() => expect(triggers()).toEqual([{ type: 'daily', hour: 20, minute: 0 }]));

  await tap('Settings');
  await tap(/^20:00/);
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']) await tap(day, 'checkbox');
  await tap('Save');
  // The library counts weekdays from Sunday as 1.
  const sundayAndMonday = [1, 2].map((weekday) => ({ type: 'weekly', weekday, hour: 20, minute: 0 }));
  await waitFor(() => expect(triggers()).toEqual(sundayAndMonday));

  await tap('Deutsch', 'radio');
  await waitFor(() =>
    expect(scheduled().map(({ content }) => content.title)).toEqual(Array(2).fill('Ein Moment für dich')),
  );
  await tap('English', 'radio');

  await screen.findByText('Show my key');
  act(() => centre.tapListeners.forEach((listener) => listener({})));
  await waitFor(() => expect(screen.queryByText('Show my key')).toBeNull());

  await tap('Settings');
  await tap('Sign out');
  await tap('I have saved my key', 'checkbox');
  await tap('Sign out');
  await screen.findByText(/^You are signed out/);
  expect(scheduled()).toEqual([]);
  expect(await getItemAsync('session')).toBeNull();
});

test('denied notifications link to the system’s settings, and deleting the account ends on Welcome', async () => {
  await startAsNewUser({ notifications: 'denied' });
  await tap('Settings');
  await tap('Open system settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(scheduled()).toEqual([]);

  centre.status = 'granted';
  await comeToFront();
  await waitFor(() => expect(scheduled()).toHaveLength(1));
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await tap(/^Subscription/);
  await tap('Subscribe');
  await screen.findByRole('heading', { name: 'Your subscription is active' });
  await tap('Back');

  await tap('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await tap('Delete my account');
  await screen.findByText(/^Your account has been deleted/);
  expect(scheduled()).toEqual([]);
});
