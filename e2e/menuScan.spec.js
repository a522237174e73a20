import { upsertOp } from '../test/support/apiClient.js';
import { ITALIAN_MENU, drawMenu } from '../test/support/drawMenu.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  onServer,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { choosePhoto } from './support/foods.js';
import { card, logMeal } from './support/journal.js';

const READING = { timeout: 60_000 };

test('acceptance 7: Menu scan', async ({ server, openDevice }) => {
  const account = await server.signUp({ profile: { locale: 'ro' } });
  const page = await openDevice(account, { locale: 'ro-RO', path: '/menu-scan', now: new Date('2026-03-18T12:00') });
  await choosePhoto(page, 'Fă o fotografie', await drawMenu(ITALIAN_MENU, { tilt: 3, shadow: true }));

  const lamb = card(page, 'Miel');
  await expect(lamb).toContainText('De evitat: spanac.', READING);
  await expect(lamb).toContainText('Îl puteți pregăti fără: spanac?');
  await expect(lamb).toContainText('Potete prepararlo senza: spinaci?');
  await expect(page.getByRole('heading', { level: 3 }).first()).toHaveText('Pui');
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  await expectAccessible(page);

  const tick = card(page, 'Pui').getByRole('checkbox', { name: 'Adaugă în jurnal' });
  await tick.click();
  await expect(tick).toBeChecked();
  await expect.poll(() => onServer(account, 'Meal')).toMatchObject([{ source: 'menuScan' }]);
  await expect
    .poll(async () => (await onServer(account, 'MealItem')).map(({ foodId }) => foodId).sort())
    .toEqual(['chicken', 'potato', 'zucchini']);

  await page.reload();
  await expect(tick).toBeChecked();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Pui.*Cartof/i }).first()).toBeVisible();
});

test('a scan leads with what to order, logs what was eaten, and follows a new reaction', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/menu-scan' });
  const menu = [
    ['Roast lamb', 'with broccoli, spinach and rice or chips', '18.00'],
    ['Goulash', 'with potatoes', '15.00'],
    ['Apple juice', '', '3.50'],
  ];
  await choosePhoto(page, 'Take a photo', await drawMenu(menu));
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Roast lamb', 'Goulash'], READING);
  const lamb = card(page, 'Roast lamb');
  await expect(lamb).toContainText('Could you make this without: spinach?');
  await expect(card(page, 'Goulash')).toContainText('Cannot be left off: paprika');

  await lamb.getByRole('checkbox', { name: 'Rice, not certain' }).click();
  await lamb.getByRole('checkbox', { name: 'Add to journal' }).click();
  await expect
    .poll(async () => (await onServer(account, 'MealItem')).map(({ foodId }) => foodId).sort())
    .toEqual(['broccoli', 'lamb', 'rice']);
  await lamb.getByRole('button', { name: 'Change the foods or time' }).click();
  await expect(page).toHaveURL(/mealId=/);

  await account.push([upsertOp('Tolerance', 'broccoli', { foodId: 'broccoli', verdict: 'reaction' })]);
  await page.goto('/menu-scan');
  await expect(lamb).toContainText('Could you make this without: broccoli and spinach?');
  await expect(lamb.getByRole('checkbox', { name: 'Add to journal' })).toBeChecked();
});

test('acceptance 10: Expired trial', async ({ account, server, openDevice }) => {
  await server.db
    .updateTable('users')
    .set({ trialEndsAt: '2020-01-01T00:00:00.000Z' })
    .where('id', '=', account.user.id)
    .execute();
  const page = await openDevice(account, { path: '/menu-scan' });
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await logMeal(page, 'rice');
  await expect.poll(() => onServer(account, 'MealItem')).toMatchObject([{ foodId: 'rice' }]);
});

test('a file that is no image is named, a failed upload is sent again, and a photo of no menu asks for another', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { serviceWorkers: 'block' });
  await page.getByRole('button', { name: /^Scan a menu/ }).click();
  await page.getByRole('button', { name: 'Take a photo' }).waitFor();
  await expectAccessible(page);
  await choosePhoto(page, 'Choose from library', Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('not an image');

  await page.route('**/scans', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await choosePhoto(page, 'Choose from library', await drawMenu(['No parking']));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Retake photo' })).toBeVisible(READING);
  await expectAccessible(page);
});
