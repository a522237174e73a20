import { upsertOp } from '../test/support/apiClient.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { enterKey, press } from './support/account.js';
import { expect, expectAccessible, goOffline, onServer, seed, test, untilSynced } from './support/fixtures.js';
import { card, logMeal, saveSheet, scaleStep, sheet } from './support/journal.js';
import { AT_NOON, badge, interceptSync, refuseMeals } from './support/sync.js';

// A device that finds its own time zone in the profile has nothing to report, so only the test's entries are pending.
test.beforeEach(({ account }) => account.push([upsertOp('Profile', 'me', { timeZone: AT_NOON.timezoneId })]));

test('acceptance 3: Offline logging', async ({ account, openDevice }) => {
  const phone = await openDevice(account, AT_NOON);
  const tablet = await openDevice(account, AT_NOON);
  await goOffline(phone);
  await logMeal(phone, 'rice, zucchini');
  await expect(badge(phone)).toHaveText('Offline · Pending 1');

  await phone.goto('/');
  await expect(card(phone, 'Meals')).toContainText('Rice');
  await expect(badge(phone)).toHaveText('Offline · Pending 1');
  expect(await onServer(account, 'Meal')).toEqual([]);

  await phone.context().setOffline(false);
  await expect(badge(phone)).toHaveText('Synced');
  // Nobody touches the tablet, so this waits for its next poll.
  await expect(card(tablet, 'Meals')).toContainText(/Rice, (Zucchini|Courgette)/, { timeout: 40_000 });
});

test('a lost reply leaves the meal pending, and sending it again makes no second one', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, AT_NOON);
  const mend = await interceptSync(page, 'POST', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await logMeal(page, 'rice');
  await expect(badge(page)).toHaveText('Offline · Pending 1');
  const meals = await onServer(account, 'Meal');
  expect(meals).toHaveLength(1);

  await mend();
  await untilSynced(page);
  expect(await onServer(account, 'Meal')).toEqual(meals);
  expect(await onServer(account, 'MealItem')).toHaveLength(1);
});

test('a refused meal stays on screen, and can be edited, deleted or retried', async ({ account, openDevice }) => {
  const page = await openDevice(account, AT_NOON);
  const relent = await refuseMeals(page);
  await logMeal(page, 'rice');
  await logMeal(page, 'Gran’s stew');
  await scaleStep(page, 'Stress', 4).click();
  await expect.poll(() => onServer(account, 'DayLog')).toMatchObject([{ stress: 4 }]);
  await expect(badge(page)).toHaveText('Failed 2');
  await expect(card(page, 'Meals')).toContainText('Gran’s stew');

  await badge(page).click();
  await expect(page.getByText('The server refused the changes below')).toBeVisible();
  const deleteButtons = page.getByRole('button', { name: /^Delete: / });
  await expect(deleteButtons).toHaveCount(2);
  await expectAccessible(page);
  await deleteButtons.first().click();
  await expect(deleteButtons).toHaveCount(1);

  await page.getByRole('button', { name: /^Edit: / }).click();
  await sheet(page).getByRole('textbox', { name: 'Note' }).fill('second try');
  // The edit must be refused too before the server relents, or there is nothing left to retry.
  const refusedAgain = page.waitForResponse((response) => response.request().postData()?.includes('second try'));
  await saveSheet(page);
  await refusedAgain;
  await expect(page.getByRole('heading', { name: 'Failed 1', exact: true })).toBeVisible();

  await relent();
  await page.getByRole('button', { name: /^Retry: / }).click();
  await expect(page.getByText('Everything is saved on this device and in your account.')).toBeVisible();
  await press(page, 'Sync now');
  expect(await onServer(account, 'Meal')).toMatchObject([{ note: 'second try' }]);
  expect(await onServer(account, 'MealItem')).toMatchObject([{ foodId: 'rice' }]);
});

test('a new device logs while its history arrives, and goes on from there after a reload', async ({
  account,
  openDevice,
}) => {
  const records = generateJournal({ days: 160, endDate: '2026-03-01' });
  await seed(account, records);
  const page = await openDevice(null, AT_NOON);
  // Only the first page gets through.
  await interceptSync(page, 'GET', (route) => route.request().url().includes('since=') || route.continue());
  await enterKey(page, account.key);

  await expect(badge(page)).toHaveText(/^Loading history: 2\d%$/);
  await logMeal(page, 'Gran’s stew');
  await expect(card(page, 'Meals')).toContainText('Gran’s stew');
  await expect(badge(page)).toHaveText(/^Loading history: 2\d% · Pending 1$/);

  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  const firstRequest = page.waitForRequest((request) => request.method() === 'GET' && request.url().includes('/sync'));
  await page.reload();
  expect((await firstRequest).url()).toContain('since=');
  await untilSynced(page);
  expect(await onServer(account, 'Meal')).toHaveLength(records.Meal.length + 1);
  await page.goto('/?date=2026-03-01');
  await expect(card(page, 'Meals')).toContainText(records.Meal.at(-1).time);
});
