import { startMailbox } from '../test/support/mailbox.js';
import { startServer } from '../test/support/server.js';
import { enterKey, finishOnboarding, openSettings, press } from './support/account.js';
import { test as base, expect, expectAccessible, goOffline, onServer } from './support/fixtures.js';

const ANA = 'ana@bücher.example';
const BEN = 'ben@example.org';

const test = base.extend({
  /** A server that sends its codes over SMTP, with the mailbox that gets them. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find a fixture's dependencies
  mailing: async ({}, use) => {
    const mailbox = await startMailbox();
    const server = await startServer({ env: { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' } });
    await use({ server, mailbox, url: server.url });
    await server.stop();
    await mailbox.stop();
  },
});

const addressField = (page) => page.getByRole('textbox', { name: 'Email address' });
const codeField = (page) => page.getByRole('textbox', { name: 'Code' });

async function proveAddress(page, mailbox, address) {
  await addressField(page).clear();
  await addressField(page).pressSequentially(address);
  await press(page, 'Send code');
  await codeField(page).waitFor();
  await codeField(page).fill(mailbox.lastCodeFor(address));
}

async function saveNewKey(page) {
  await press(page, 'Create my key');
  await page.getByRole('checkbox', { name: 'I have saved my key' }).click();
  return page.getByText(/^(\w{4}\s){7}\w{4}$/).innerText();
}

test('a key account adds an address, but not one that has an account', async ({ openDevice, mailing }) => {
  const { server, mailbox, url } = mailing;
  const account = await server.signUp();
  await mailbox.signIn(server, BEN);
  const page = await openDevice(account, { url });
  await openSettings(page);
  await press(page, /^Add an email address/);
  await addressField(page).fill('ana@gmail');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('a whole address');

  await proveAddress(page, mailbox, BEN);
  await expect(page.getByRole('alert')).toContainText('an account of its own');
  await press(page, 'Back');
  await proveAddress(page, mailbox, ANA);
  await expect(page.getByText(ANA, { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await mailbox.signIn(server, ANA)).user.id).toBe(account.user.id);
});

test('an email account adds a key with a fresh code', async ({ openDevice, mailing: { server, mailbox, url } }) => {
  const page = await openDevice(null, { url });
  await press(page, 'Continue with email');
  await proveAddress(page, mailbox, ANA);
  await finishOnboarding(page);
  await openSettings(page);
  await press(page, /^Add a private key/);
  const key = await saveNewKey(page);
  await press(page, 'Continue');
  await expect(addressField(page)).toHaveValue(ANA);
  await proveAddress(page, mailbox, ANA);

  await press(page, /^Show my key/);
  await page.reload();
  await expect(page.getByText(key)).toBeVisible();
  expect((await server.signUp({ key })).user.authProvider).toBe('email');
});

test('a new key survives a lost reply, and the signed-out tablet loses nothing', async ({
  openDevice,
  account,
  server,
}) => {
  const phone = await openDevice(account, { path: '/settings', serviceWorkers: 'block' });
  const tablet = await openDevice(await server.signUp({ key: account.key }), { path: '/settings' });
  await goOffline(tablet);
  await tablet.getByRole('switch', { name: /menstrual cycle/ }).click();

  await press(phone, /^Replace my key/);
  const key = await saveNewKey(phone);
  await phone.route('**/account/key', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(phone, 'Use the new key');
  await expect(phone.getByText(/Keep both keys/)).toBeVisible();
  await press(phone, 'Use the new key');
  await expect(phone.getByText(/^Your key is replaced/)).toBeVisible();

  await tablet.context().setOffline(false);
  await press(tablet, 'Sign in again');
  await expect(tablet.getByRole('alert')).toContainText('This key was replaced');
  await enterKey(tablet, key);
  await expect.poll(() => onServer(account, 'Profile')).toMatchObject([{ tracksCycle: true }]);
});

test('used-up tries and the wait are named, and a code can be typed after a restart', async ({
  openDevice,
  mailing,
}) => {
  const { server, mailbox, url } = mailing;
  const page = await openDevice(null, { url, path: '/sign-in/email' });
  await addressField(page).fill(BEN);
  await press(page, 'Send code');
  await codeField(page).waitFor();
  const fourTimes = (path, body) => Promise.all([1, 2, 3, 4].map(() => server.request('POST', path, { body })));
  await fourTimes('/auth/signin', { provider: 'email', email: BEN, token: 'wrong' });
  await codeField(page).fill(mailbox.lastCodeFor(BEN) === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('too many wrong tries');

  for (let sent = 1; sent < 5; sent += 1) await server.request('POST', '/auth/email-code', { body: { email: BEN } });
  await press(page, 'Send a new code');
  await expect(page.getByRole('alert')).toContainText(/Try again in (59|60) minutes/);

  await page.reload();
  await addressField(page).fill(BEN);
  await press(page, 'I already have a code');
  await codeField(page).fill(mailbox.lastCodeFor(BEN));
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});
