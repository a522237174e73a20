import { EVERY_DAY } from '#core/account/reminders.js';
import { upsertOp } from '../test/support/apiClient.js';
import { answerOnboarding, finishOnboarding, press } from './support/account.js';
import { expect, onServer, test, untilSynced } from './support/fixtures.js';

const storedUserOf = (page) => page.evaluate(() => JSON.parse(localStorage.session).user);

/** As an iPhone after a reinstall, out of the server's reach: it has the session and no journal. */
async function reinstalled(openDevice, { token, user, key }) {
  const page = await openDevice(null, { serviceWorkers: 'block' });
  await page.route('**/sync*', (route) => route.abort());
  await page.getByRole('button', { name: 'Continue with email' }).waitFor();
  await page.evaluate((session) => (localStorage.session = session), JSON.stringify({ token, user, key }));
  await page.reload();
  return page;
}

test('a session that outlives a reinstall does not onboard again', async ({ openDevice, server }) => {
  const account = await server.signUp({ onboarded: false });
  const page = await openDevice(account, { synced: false });
  await finishOnboarding(page);
  await expect.poll(async () => (await storedUserOf(page)).onboardedAt).toBeTruthy();

  const again = await reinstalled(openDevice, { ...account, user: await storedUserOf(page) });
  await expect(again.getByRole('button', { name: 'Settings' })).toBeVisible();
});

test('onboarding again changes nothing in a journal from release 1.0', async ({ openDevice, server }) => {
  const profile = { conditions: ['mcas'], tracksCycle: true };
  const account = await server.signUp({ profile });
  await account.push([upsertOp('Reminder', 'made-by-1.0', { time: '20:00', days: EVERY_DAY, enabled: true })]);

  const page = await reinstalled(openDevice, account);
  await answerOnboarding(page);
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await page.unroute('**/sync*');
  await page.reload();
  await untilSynced(page);
  await expect.poll(() => onServer(account, 'Reminder')).toMatchObject([{ id: 'made-by-1.0' }]);
  expect(await onServer(account, 'Profile')).toMatchObject([profile]);
});

test('the language picked on Welcome outlasts a restart during onboarding', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole('radio', { name: 'Română' }).click();
  await press(page, 'Continuă cu o cheie privată');
  await press(page, 'Creează-mi cheia');
  await page.getByRole('checkbox', { name: 'Mi-am salvat cheia' }).click();
  await press(page, 'Continuă');
  await page.getByText('Pasul 1 din 3').waitFor();
  await page.reload();
  await expect(page.getByText('Pasul 1 din 3')).toBeVisible();
});
