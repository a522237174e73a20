import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { putRow } from '#core/sync/changes.js';
import { readSecret } from '@/shared/platform/secrets';
import { openUserStore } from '@/storage';
import { comeToFront, openApp, press } from './support/openApp';
import { region } from './support/phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/features/settings/screens/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('A screen that cannot be drawn');
  },
}));

/** Opens the app, and notes at each reload whether its store was closed. Android would keep an open one locked. */
async function watchReloads() {
  await openApp();
  const store = await openUserStore(JSON.parse(await readSecret('session')).user.id);
  const reloads = [];
  reloadAppAsync.mockImplementation(async () => reloads.push(store.isClosed() ? 'closed' : 'open'));
  return { store, reloads };
}

test('Retry on a broken screen closes the journal, then restarts the app', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { reloads } = await watchReloads();
  await press('button', 'Settings');
  await press('button', 'Try again');
  await waitFor(() => expect(reloads).toEqual(['closed']));
});

test('a flight restarts the app, since Hermes would keep the old zone’s clock, and a running save is kept', async () => {
  const { store, reloads } = await watchReloads();
  await comeToFront();
  expect(store.isClosed()).toBe(false);

  region.timeZone = 'America/New_York';
  await Promise.all([store.commit([putRow('Profile', { tracksCycle: true })]), comeToFront()]);
  await waitFor(() => expect(reloads).toEqual(['closed']));
  expect(await (await openUserStore(store.userId)).records('Profile')).toMatchObject([{ tracksCycle: true }]);
});
