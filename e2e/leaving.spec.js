import { upsertOp } from '../test/support/apiClient.js';
import { deviceHolds, enterKey, openSettings, press } from './support/account.js';
import { expect, expectAccessible, goOffline, onServer, test, untilSynced } from './support/fixtures.js';

const SECRET = 'Quince dumplings';
const DAY = '2026-03-10';
const ON_THAT_DAY = { now: new Date(`${DAY}T14:00Z`), timezoneId: 'UTC' };

const logMeal = (account) =>
  account.push([
    upsertOp('Meal', 'lunch', { dayLogId: DAY, type: 'lunch', time: '12:00', source: 'manual' }),
    upsertOp('MealItem', 'dish', { mealId: 'lunch', freeText: SECRET }),
  ]);

/** Leaves the page in Settings, offline, with one change waiting. */
async function changeOffline(page) {
  await goOffline(page);
  await openSettings(page);
  await page.getByRole('switch', { name: /menstrual cycle/ }).click();
  await expect(page.getByRole('switch', { name: /menstrual cycle/ })).toBeChecked();
}

async function signOut(page) {
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I have saved my key' }).click();
  await press(page, 'Sign out');
}

test('acceptance 12: Account deletion', async ({ openDevice, account }) => {
  await logMeal(account);
  const [page, tablet] = await Promise.all([openDevice(account), openDevice(account)]);
  await expect.poll(() => deviceHolds(tablet, SECRET)).toBe(true);
  await goOffline(tablet);

  await openSettings(page);
  await press(page, 'Delete account');
  await expect(page.getByRole('button', { name: /^Export my data first/ })).toBeVisible();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delet');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete ');
  await press(page, 'Delete my account');

  await tablet.context().setOffline(false);
  for (const device of [page, tablet]) {
    await expect(device.getByText(/^Your account has been deleted/)).toBeVisible({ timeout: 40_000 });
    await expect.poll(() => deviceHolds(device, SECRET)).toBe(false);
    await expect.poll(() => deviceHolds(device, account.key)).toBe(false);
  }

  await enterKey(page, account.key);
  await expect(page.getByText('No journal has this key')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Start a new journal');
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('deleting while offline asks for a connection and removes nothing', async ({ openDevice, account }) => {
  await logMeal(account);
  const page = await openDevice(account, { ...ON_THAT_DAY, path: '/delete-account' });
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await page.goto('/');
  await expect(page.getByText(SECRET).first()).toBeVisible();
  expect(await onServer(account, 'MealItem')).toHaveLength(1);
});

test('a bare 410 from a proxy erases nothing', async ({ openDevice, account }) => {
  await logMeal(account);
  const page = await openDevice(account, { ...ON_THAT_DAY, serviceWorkers: 'block' });
  await page.route('**/sync?*', (route) => route.fulfill({ status: 410, body: 'Gone' }));
  await Promise.all([page.waitForResponse((response) => response.status() === 410), page.reload()]);
  await expect(page.getByText(SECRET).first()).toBeVisible();
  await page.unroute('**/sync?*');
  await page.reload();
  await untilSynced(page);
});

test('signing out with nothing waiting removes the journal and ends the session', async ({ openDevice, account }) => {
  await logMeal(account);
  const page = await openDevice(account, { path: '/sign-out' });
  await expect(page.getByText(account.key.replaceAll('-', ' '))).toBeVisible();
  await expectAccessible(page);
  await signOut(page);
  await expect(page.getByText(/has been removed from this device/)).toBeVisible();
  await expect.poll(() => deviceHolds(page, SECRET)).toBe(false);
  await expect.poll(async () => (await account.request('GET', '/sync')).status).toBe(401);
});

test('signing out with a change waiting keeps it, and shows it to no other user', async ({
  openDevice,
  account,
  server,
}) => {
  await logMeal(account);
  const page = await openDevice(account, ON_THAT_DAY);
  await changeOffline(page);
  await press(page, 'Sign out');
  await expect(page.getByText('1 entry has not synced')).toBeVisible();
  await signOut(page);
  await expect(page.getByText('A journal is kept on this device')).toBeVisible();
  await page.context().setOffline(false);

  const other = await server.signUp();
  await enterKey(page, other.key);
  await untilSynced(page);
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  expect((await onServer(other, 'Profile'))[0].tracksCycle).toBeUndefined();
  await page.goto('/sign-out');
  await signOut(page);

  await enterKey(page, account.key);
  await untilSynced(page);
  await expect.poll(() => onServer(account, 'Profile')).toMatchObject([{ tracksCycle: true }]);
});

test('Welcome shows a journal that is kept here, and can erase it', async ({ openDevice, account }) => {
  await logMeal(account);
  const page = await openDevice(account);
  await changeOffline(page);
  await press(page, 'Sign out');
  await signOut(page);
  await page.getByText('You are signed out.').waitFor();
  await account.request('DELETE', '/account');

  await page.reload();
  await expect(page.getByText('1 entry exists only on this device.')).toBeVisible();
  expect(await deviceHolds(page, SECRET)).toBe(true);
  await press(page, 'Erase it from this device');
  await expectAccessible(page);
  await press(page, 'Erase');
  await expect(page.getByText('A journal is kept on this device')).toHaveCount(0);
  expect(await deviceHolds(page, SECRET)).toBe(false);
});

test('a refused session keeps its change and its key, unseen, while someone else signs in and out', async ({
  openDevice,
  account,
  server,
}) => {
  const page = await openDevice(account);
  await changeOffline(page);
  await account.request('POST', '/auth/signout');
  await page.context().setOffline(false);

  await expect(page.getByText('Your session has ended')).toBeVisible({ timeout: 40_000 });
  await expectAccessible(page);
  await page.reload();
  await press(page, 'Continue with a private key');
  await expect(page.getByRole('textbox', { name: 'Private key' })).toHaveValue('');
  await press(page, 'Back');
  await enterKey(page, (await server.signUp()).key);
  await untilSynced(page);
  await page.goto('/sign-out');
  await signOut(page);

  await press(page, 'Sign in again');
  await untilSynced(page);
  const again = await server.signUp({ key: account.key });
  await expect.poll(() => onServer(again, 'Profile')).toMatchObject([{ tracksCycle: true }]);
});

test('a server that has lost the account gets the journal back from the device', async ({
  openDevice,
  account,
  server,
}) => {
  await logMeal(account);
  const page = await openDevice();
  await enterKey(page, account.key);
  await untilSynced(page);
  // As after restoring a backup from before the account was made.
  await server.db.deleteFrom('users').where('id', '=', account.user.id).execute();

  await page.reload();
  await press(page, 'Sign in again');
  await untilSynced(page);
  const reborn = await server.signUp({ key: account.key, onboarded: false });
  expect(reborn.user.id).not.toBe(account.user.id);
  await expect.poll(() => onServer(reborn, 'MealItem')).toMatchObject([{ freeText: SECRET }]);
});
