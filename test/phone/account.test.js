import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { getItemAsync } from 'expo-secure-store';
import { AppState } from 'react-native';
import { api } from '@/shared/api';
import { App } from '../../app/App';
import { centre } from './support/notificationCentre';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }], getCalendars: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@/shared/platform/NativeRoots', () => ({ NativeRoots: ({ children }) => children }));
jest.mock('@/shared/api/address', () => ({ apiAddress: 'http://127.0.0.1' }));

configure({ asyncUtilTimeout: 30_000 });

const dataDir = mkdtempSync(join(tmpdir(), 'journal-phone-'));
const appStateListeners = new Set();
let server;

beforeAll(async () => {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir };
  server = spawn(process.execPath, ['server/cli.js', '--local'], { env });
  api.defaults.baseURL = await new Promise((resolve) =>
    server.stdout.on('data', (line) => String(line).replace(/http:\/\/[\d.]+:\d+/, resolve)),
  );
  // React Native's XMLHttpRequest has no network under jest.
  const overHttp = require('../../node_modules/axios/dist/node/axios.cjs').getAdapter('http');
  api.defaults.adapter = (request) => {
    // As axios does on a phone.
    if (request.data === undefined) request.headers.setContentType(null);
    return overHttp({ ...request, proxy: false });
  };
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterAll(async () => {
  server.kill();
  await once(server, 'close');
  rmSync(dataDir, { recursive: true });
});

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const comeToFront = () => act(async () => [...appStateListeners].forEach((listener) => listener('active')));
const scheduled = () => [...centre.scheduled.values()];
const triggers = () => scheduled().map(({ trigger: { channelId, ...when } }) => when);

async function startAsNewUser({ notifications }) {
  Object.assign(centre, { status: 'undetermined', answer: notifications });
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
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

test('reminders follow edits, a flight and the language, and stop at sign-out', async () => {
  await startAsNewUser({ notifications: 'granted' });
  await waitFor(() => expect(triggers()).toEqual([{ type: 'daily', hour: 20, minute: 0 }]));

  const [inBerlin] = scheduled();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await comeToFront();
  await waitFor(() => expect(scheduled().filter((request) => request !== inBerlin)).toHaveLength(1));
  expect(triggers()).toEqual([{ type: 'daily', hour: 20, minute: 0 }]);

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
