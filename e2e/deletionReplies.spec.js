import { press } from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const ON_THE_SCREEN = { path: '/delete-account', serviceWorkers: 'block' };
const DELETED = /^Your account has been deleted/;

async function deleteLosingReplies(page, count) {
  await page.route('**/sync*', (route) => route.abort());
  // The call reaches the server, and its reply never reaches the app.
  await page.route('**/account', (route) => route.fetch().then(() => route.abort()), { times: count });
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await press(page, 'Delete my account');
}

test('a deletion whose reply is lost is still reported as done', async ({ openDevice, account }) => {
  const page = await openDevice(account, ON_THE_SCREEN);
  await deleteLosingReplies(page, 1);
  await expect(page.getByText(DELETED)).toBeVisible();
});

test('with no reply at all the app says that it cannot tell, and finds out later', async ({ openDevice, account }) => {
  const page = await openDevice(account, ON_THE_SCREEN);
  await deleteLosingReplies(page, 2);
  await expect(page.getByRole('alert')).toContainText('may already be deleted');
  await expectAccessible(page);

  await page.unroute('**/sync*');
  await page.reload();
  await expect(page.getByText(DELETED)).toBeVisible();
});
