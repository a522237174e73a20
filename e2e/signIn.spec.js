import { startMailbox } from '../test/support/mailbox.js';
import { startServer } from '../test/support/server.js';
import { enterKey, finishOnboarding, openSettings, press } from './support/account.js';
import { expect, expectAccessible, goOffline, onServer, test, untilSynced } from './support/fixtures.js';

test('acceptance 1: Fresh install', async ({ openDevice, server }) => {
  const page = await openDevice(null, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByText(/not a medical device/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Continue with a private key');
  await expect(page.getByRole('textbox', { name: 'Private key' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Create my key');
  await press(page, 'Copy key');
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue', exact: true })).toBeDisabled();
  await expectAccessible(page);
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await page.getByRole('checkbox', { name: 'I have saved my key' }).click();
  await press(page, 'Continue');

  await page.getByRole('checkbox', { name: 'MCAS' }).click();
  await page.getByRole('checkbox', { name: 'DAO deficiency' }).click();
  await expect(page.getByRole('checkbox', { name: /^I agree/ })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Continue', exact: true })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await press(page, 'Continue');

  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await page.getByRole('switch', { name: /menstrual cycle/ }).click();
  await expectAccessible(page);
  await press(page, 'Continue');

  await page.getByLabel('Time of the evening reminder').fill('21:15');
  await expectAccessible(page);
  const account = await server.signUp({ key, onboarded: false });
  expect((await account.pull()).rows).toEqual([]);
  await press(page, 'Start my journal');

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Free trial: 14 days left' })).toBeVisible();
  await untilSynced(page);
  const { rows, account: standing } = await account.pull();
  expect(rows.map(({ table }) => table).sort()).toEqual(['Factor', 'Profile', 'Reminder']);
  expect(standing.subscription).toBe('trial');
  expect(await onServer(account, 'Profile')).toMatchObject([
    { conditions: ['dao', 'mcas'], tracksCycle: true, locale: 'en', consentedAt: expect.any(String) },
  ]);
  expect(await onServer(account, 'Reminder')).toMatchObject([{ time: '21:15', enabled: true }]);
});

test('onboarding keeps its answers through Back and a reload, and no link skips the consent', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice(await server.signUp({ onboarded: false }), { synced: false, path: '/start/reminders' });
  await page.getByRole('checkbox', { name: 'Not sure yet' }).click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Alcohol' }).click();
  await press(page, 'Continue');
  await expect(page.getByText('Step 3 of 3')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('checkbox', { name: 'Alcohol' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Not sure yet' })).toBeChecked();
  await press(page, 'Continue');
  await expect(page.getByRole('checkbox', { name: 'Alcohol' })).toBeChecked();
});

test('an emailed code signs in, and the same address on a new device goes straight to Today', async ({
  openDevice,
}) => {
  const mailbox = await startMailbox();
  const server = await startServer({
    local: false,
    env: { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org', PAYWALL: 'on' },
  });

  async function askForCode(address) {
    const page = await openDevice(null, { url: server.url });
    await press(page, 'Continue with email');
    await page.getByRole('textbox', { name: 'Email address' }).fill('ana example.org');
    await press(page, 'Send code');
    await expect(page.getByRole('alert')).toContainText('name@example.com');
    await expectAccessible(page);
    await page.getByRole('textbox', { name: 'Email address' }).fill(address);
    await press(page, 'Send code');
    await expect(page.getByText('We sent six digits to ana@example.org.')).toBeVisible();
    return { page, field: page.getByRole('textbox', { name: 'Code' }), code: mailbox.lastCodeFor('ana@example.org') };
  }

  try {
    const first = await askForCode(' Ana@Example.org ');
    await first.field.fill(first.code === '000000' ? '000001' : '000000');
    await expect(first.page.getByRole('alert')).toContainText('wrong or has expired');
    await expectAccessible(first.page);
    await first.field.fill(`${first.code.slice(0, 3)} ${first.code.slice(3)}`);
    await finishOnboarding(first.page);

    const second = await askForCode('ana@example.org');
    await second.field.fill(second.code);
    await untilSynced(second.page);
    await openSettings(second.page);
    await expect(second.page.getByText('ana@example.org')).toBeVisible();

    await press(second.page, /^Subscription/);
    await expect(second.page.getByText('Subscriptions cannot be bought here yet')).toBeVisible();
    await expect(second.page.getByRole('button', { name: 'Subscribe' })).toHaveCount(0);
  } finally {
    await server.stop();
    await mailbox.stop();
  }
});

test('a key works in any spelling, and a mistyped one is refused', async ({ openDevice, account }) => {
  const page = await openDevice();
  await enterKey(page, account.key.slice(0, -1));
  await expect(page.getByRole('alert')).toContainText('not quite right');
  await page.getByRole('textbox', { name: 'Private key' }).fill(` ${account.key.toLowerCase().replaceAll('-', ' ')}`);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Sign in');
  await untilSynced(page);
  await openSettings(page);
  await press(page, /^Show my key/);
  await expect(page.getByText(account.key.replaceAll('-', ' '))).toBeVisible();
});

test('Welcome starts in the device’s language and can be switched', async ({ openDevice }) => {
  const page = await openDevice(null, { locale: 'de-AT', colorScheme: 'light' });
  await expect(page.getByRole('button', { name: 'Weiter mit E-Mail' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Română' }).click();
  await press(page, 'Confidențialitate');
  await expect(page.getByRole('heading', { name: 'Drepturile tale' })).toBeVisible();
  await expectAccessible(page);
});

test('a stored session opens the journal with no network', async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Free trial: 14 days left' })).toBeVisible();
});

test('the privacy notice names the operator before any consent, and still does offline', async ({ openDevice }) => {
  const env = { OPERATOR_NAME: '<b>Example</b> Clinic', OPERATOR_CONTACT: 'privacy@example.org' };
  const server = await startServer({ env });
  try {
    const page = await openDevice(null, { url: server.url });
    await press(page, 'Privacy');
    await expect(page.getByText(env.OPERATOR_NAME)).toBeVisible();
    await expectAccessible(page);
    await goOffline(page);
    await page.reload();
    await expect(page.getByText(env.OPERATOR_CONTACT)).toBeVisible();
  } finally {
    await server.stop();
  }
});
