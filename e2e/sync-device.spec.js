import { deviceHolds, enterKey, press } from './support/account.js';
import { expect, expectAccessible, goOffline, onServer, test, untilSynced } from './support/fixtures.js';
import { addFoods, card, logMeal, openMealEditor, saveSheet, sheet } from './support/journal.js';
import { AT_NOON, badge } from './support/sync.js';

test('a second tab waits, and takes over when the first closes', async ({ account, openDevice }) => {
  const first = await openDevice(account, AT_NOON);
  await logMeal(first, 'rice');
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: 'Your journal is open in another tab' })).toBeVisible();
  await expectAccessible(second);

  await first.close();
  await expect(card(second, 'Meals')).toContainText('Rice');
  await logMeal(second, 'apple');
  await expect.poll(() => onServer(account, 'Meal')).toHaveLength(2);
});

test('a meal waits out an expired session and another user’s visit, and reaches only its own account', async ({
  account,
  server,
  openDevice,
}) => {
  const page = await openDevice(null, AT_NOON);
  const endSessions = ({ user }) => server.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  const sessionEnded = page.getByText('Your session has ended');
  await enterKey(page, account.key);
  await untilSynced(page);
  await goOffline(page);
  await logMeal(page, 'Gran’s stew');
  await endSessions(account);
  await page.context().setOffline(false);
  await expect(sessionEnded).toBeVisible();

  // More journals than the browser's SQLite has files for at first.
  for (let visitors = 1; visitors <= 5; visitors += 1) {
    const visitor = await server.signUp();
    await enterKey(page, visitor.key);
    await untilSynced(page);
    await expect(card(page, 'Meals')).toContainText('Nothing logged yet');
    expect(await onServer(visitor, 'Meal')).toEqual([]);
    await endSessions(visitor);
    await page.reload();
    // Welcome offers each kept journal: the owner's, and one for every visitor so far.
    await expect(sessionEnded).toHaveCount(1 + visitors);
  }

  await enterKey(page, account.key);
  await untilSynced(page);
  await expect(card(page, 'Meals')).toContainText('Gran’s stew');
  expect(await onServer(await server.signUp({ key: account.key }), 'MealItem')).toMatchObject([
    { freeText: 'Gran’s stew' },
  ]);
});

test('with no room on the device a save says so, keeps the input, and works once there is room', async ({
  account,
  server,
  openDevice,
}) => {
  const page = await openDevice(account, AT_NOON);
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) => devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await setQuota(1);
  await page.reload();
  await addFoods(await openMealEditor(page), 'Gran’s stew');
  await sheet(page).getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This could not be saved on your device')).toBeVisible();
  await expect(sheet(page)).toContainText('Gran’s stew');

  await setQuota(undefined);
  await saveSheet(page);
  await expect.poll(() => onServer(account, 'MealItem')).toMatchObject([{ freeText: 'Gran’s stew' }]);
  await expect(badge(page)).toHaveText('Synced');
});

test('a deleted meal leaves none of its words in the browser’s files', async ({ account, openDevice }) => {
  const page = await openDevice(account, AT_NOON);
  await logMeal(page, 'Gran’s stew');
  await untilSynced(page);
  await expect.poll(() => deviceHolds(page, 'Gran’s stew')).toBe(true);
  await card(page, 'Meals')
    .getByRole('button', { name: /Gran’s stew/ })
    .first()
    .click();
  await press(page, 'Delete');
  await expect.poll(() => onServer(account, 'MealItem')).toEqual([]);
  await expect.poll(() => deviceHolds(page, 'Gran’s stew')).toBe(false);
});
