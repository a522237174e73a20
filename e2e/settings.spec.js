import { startServer } from '../test/support/server.js';
import { openSettings, press } from './support/account.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  goOffline,
  onServer,
  shrinkScreenAndDoubleText,
  test,
  untilSynced,
} from './support/fixtures.js';

test('a reminder is added, changed and deleted, and the web says that it cannot ring', async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account, { path: '/settings' });
  await expect(page.getByText(/A browser cannot remind you/)).toBeVisible();
  await press(page, 'Add a reminder');
  await page.getByLabel('Time').fill('07:30');
  for (const day of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name: day }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: '07:30 Mon, Tue, Wed, Thu, Fri' })).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => onServer(account, 'Reminder')).toMatchObject([{ time: '07:30', days: [1, 2, 3, 4, 5] }]);

  await press(page, /^07:30/);
  await press(page, 'Save');
  await press(page, /^07:30/);
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await press(page, 'Save');
  await press(page, '07:30 Off');
  await press(page, 'Delete');
  await expect.poll(() => onServer(account, 'Reminder')).toEqual([]);
});

test('two devices in other languages and time zones do not overwrite each other', async ({ openDevice, server }) => {
  const account = await server.signUp({ profile: { locale: 'en', timeZone: 'Europe/Berlin' } });
  const profile = async () => (await onServer(account, 'Profile'))[0];
  const tablet = await openDevice(account, { timezoneId: 'Europe/Berlin', locale: 'de-DE' });
  const phone = await openDevice(account, { timezoneId: 'America/New_York' });
  await expect.poll(profile).toMatchObject({ locale: 'en', timeZone: 'America/New_York' });

  await openSettings(phone);
  await phone.getByRole('radio', { name: 'Română' }).click();
  await expect(phone.getByRole('heading', { name: 'Setări' })).toBeVisible();
  await expect.poll(profile).toMatchObject({ locale: 'ro' });

  await tablet.reload();
  await expect(tablet.getByRole('button', { name: 'Sincronizat' })).toBeVisible({ timeout: 40_000 });
  await tablet.reload();
  await untilSynced(tablet);
  expect(await profile()).toMatchObject({ locale: 'ro', timeZone: 'America/New_York' });
});

test('buying lifts the paywall, and a purchase can be restored', async ({ openDevice, account }) => {
  const standing = async () => (await account.pull()).account.subscription;
  const page = await openDevice(account);
  await press(page, /^Free trial/);
  await expect(page.getByRole('heading', { name: /^Free trial until \d/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Restore purchase');
  await expect(page.getByRole('alert')).toContainText('No earlier purchase');
  await press(page, 'Expire now');
  await expect(page.getByRole('heading', { name: /has ended/ })).toBeVisible();

  await page.goto('/insights');
  await expect(page.getByText('Insights need a subscription')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await goOffline(page);
  await press(page, 'Subscribe');
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.context().setOffline(false);
  await press(page, 'Subscribe');
  await expect(page.getByText('Log 4 days to see patterns')).toBeVisible();
  expect(await standing()).toBe('active');

  await page.goto('/subscription');
  await press(page, 'Expire now');
  await expect.poll(standing).toBe('expired');
  await press(page, 'Restore purchase');
  await expect(page.getByRole('heading', { name: 'Your subscription is active' })).toBeVisible();
  expect(await standing()).toBe('active');
});

test('a server that sells nothing shows no trial and no paywall', async ({ openDevice }) => {
  const server = await startServer({ env: { PAYWALL: 'off' } });
  try {
    const account = await server.signUp();
    await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
    const page = await openDevice(account, { url: server.url });
    await expect(page.getByRole('button', { name: /trial/i })).toHaveCount(0);
    await page.goto('/insights');
    await expect(page.getByText('Log 4 days to see patterns')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('Settings and its screens fit the smallest phone in German with doubled text', async ({ openDevice, server }) => {
  const page = await openDevice(await server.signUp({ profile: { locale: 'de' } }), { colorScheme: 'light' });
  await shrinkScreenAndDoubleText(page);
  await press(page, 'Einstellungen');
  await page.getByRole('radio', { name: 'Deutsch' }).waitFor();
  await expectNothingSpills(page);
  await expectAccessible(page);

  for (const [row, title] of [
    [/^Abo/, 'Abo'],
    [/^Meinen Schlüssel zeigen/, 'Privater Schlüssel'],
    ['Abmelden', 'Auf diesem Gerät abmelden?'],
    ['Datenschutz', 'Datenschutz'],
    ['Konto löschen', 'Konto löschen'],
  ]) {
    await press(page, row);
    await page.getByRole('heading', { name: title, level: 1, exact: true }).waitFor();
    await expectNothingSpills(page);
    await expectAccessible(page);
    await press(page, 'Zurück');
  }

  await press(page, 'Konto löschen');
  await page.getByRole('textbox').fill('loeschen');
  await expect(page.getByRole('button', { name: 'Mein Konto löschen' })).toBeEnabled();
});
