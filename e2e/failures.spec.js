import { expect, expectAccessible, test } from './support/fixtures.js';
import { card, logMeal, scaleStep } from './support/journal.js';

// With the service worker, the code would come from its cache.
const uncached = { serviceWorkers: 'block' };

test('a screen whose code cannot be fetched says so, and the journal goes on', async ({ account, openDevice }) => {
  const page = await openDevice(account, uncached);
  await page.route('**/laterCode-*.js', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Your journal is safe')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await scaleStep(page, 'Stress', 3).click();
  await expect(scaleStep(page, 'Stress', 3)).toBeChecked();
  await page.unroute('**/laterCode-*.js');
  await logMeal(page, 'rice');
  await expect(card(page, 'Meals')).toContainText('Rice');
});

test('a journal that cannot be opened says so, and is whole at the next try', async ({ account, openDevice }) => {
  const page = await openDevice(account, uncached);
  await logMeal(page, 'rice');
  await page.context().route('**/*.wasm', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Your journal could not be opened')).toBeVisible();
  await expectAccessible(page);
  await page.context().unroute('**/*.wasm');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(card(page, 'Meals')).toContainText('Rice');
});

test('files that were busy at the start open at the next try', async ({ account, openDevice }) => {
  const page = await openDevice(account, uncached);
  await logMeal(page, 'rice');
  const busy = 'FileSystemFileHandle.prototype.createSyncAccessHandle = () => Promise.reject(new Error("Busy"));';
  const withBusyFiles = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: busy + (await response.text()) });
  };
  await page.context().route('**/worker-*.js', withBusyFiles, { times: 1 });
  await page.goto('/');
  await expect(page.getByText('Your journal could not be opened')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(card(page, 'Meals')).toContainText('Rice');
});

test('a language that cannot be fetched leaves the app in English', async ({ openDevice }) => {
  const page = await openDevice(null, { locale: 'de', serviceWorkers: 'block' });
  await page.route(/\/de-\w+\.js$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with a private key' })).toBeVisible();
});
