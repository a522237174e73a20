import { upsertOp } from '../test/support/apiClient.js';
import { press } from './support/account.js';
import { expect, expectAccessible, goOffline, onServer, test, untilSynced } from './support/fixtures.js';
import { card, logMeal, saveSheet, scaleStep, sheet } from './support/journal.js';
import { AT_NOON, badge, interceptSync, refuseMeals } from './support/sync.js';

test.beforeEach(({ account }) => account.push([upsertOp('Profile', 'me', { timeZone: AT_NOON.timezoneId })]));

const openLunch = (page) =>
  card(page, 'Meals')
    .getByRole('button', { name: /^Lunch.*Rice/ })
    .first()
    .click();

test('a meal that is edited after its delete elsewhere is kept, and the user is told', async ({
  account,
  openDevice,
}) => {
  const phone = await openDevice(account, AT_NOON);
  await logMeal(phone, 'rice');
  await untilSynced(phone);
  const tablet = await openDevice(account, AT_NOON);
  await expect(card(tablet, 'Meals')).toContainText('Rice');
  await goOffline(tablet);

  await openLunch(phone);
  await sheet(phone)
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => onServer(account, 'Meal')).toEqual([]);
  await openLunch(tablet);
  await sheet(tablet).getByRole('textbox', { name: 'Note' }).fill('reheated');
  await saveSheet(tablet);
  await tablet.context().setOffline(false);

  await expect(tablet.getByText('was changed later on another, so it was kept')).toBeVisible();
  await press(tablet, 'Show');
  await expect(tablet.getByRole('heading', { name: 'Kept after a delete' })).toBeVisible();
  await press(tablet, 'Got it');
  await expect(tablet.getByRole('heading', { name: 'Kept after a delete' })).toBeHidden();
  await expect.poll(() => onServer(account, 'MealItem')).toMatchObject([{ foodId: 'rice' }]);
  expect(await onServer(account, 'Meal')).toMatchObject([{ note: 'reheated' }]);
});

test('the sync page and the sign-out warning list what is waiting', async ({ account, openDevice }) => {
  const page = await openDevice(account, AT_NOON);
  await refuseMeals(page, { fromNewerApp: true });
  await logMeal(page, 'rice');
  await page.waitForResponse((response) => response.request().method() === 'GET' && response.url().includes('/sync'));
  await interceptSync(page, 'POST', (route) => route.abort());
  await scaleStep(page, 'Stress', 4).click();
  await expect(badge(page)).toHaveText('Offline · Pending 2');

  for (const path of ['/sync-status', '/sign-out']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: /^Values for the day/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Lunch.*The server needs an update/ })).toBeVisible();
    await expectAccessible(page);
  }
});
