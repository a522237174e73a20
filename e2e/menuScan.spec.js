import { ITALIAN_MENU, drawMenu } from '../test/support/drawMenu.js';
import { expect, expectAccessible, onServer, test } from './support/fixtures.js';
import { card, logMeal } from './support/journal.js';

const READING = { timeout: 60_000 };

async function choose(page, button, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'menu.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 7: Menu scan', async ({ server, openDevice }) => {
  const account = await server.signUp({ profile: { locale: 'ro' } });
  const page = await openDevice(account, { locale: 'ro-RO', path: '/menu-scan' });
  await choose(page, 'Fă o fotografie', await drawMenu(ITALIAN_MENU, { tilt: 3, shadow: true }));

  const lamb = card(page, 'Miel');
  await expect(lamb).toContainText('De evitat: spanac.', READING);
  await expect(lamb).toContainText('Îl puteți pregăti fără: spanac?');
  await expect(lamb).toContainText('Potete prepararlo senza: spinaci?');
  await expect(page.getByRole('heading', { level: 3 }).first()).toHaveText('Pui');
  await expectAccessible(page);

  const tick = card(page, 'Pui').getByRole('checkbox', { name: 'Adaugă în jurnal' });
  await tick.click();
  await expect(tick).toBeChecked();
  await expect.poll(() => onServer(account, 'Meal')).toMatchObject([{ source: 'menuScan' }]);
  expect((await onServer(account, 'MealItem')).map(({ foodId }) => foodId).sort()).toEqual([
    'chicken',
    'potato',
    'zucchini',
  ]);

  await page.reload();
  await expect(tick).toBeChecked();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Pui.*Cartof/i }).first()).toBeVisible();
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

test('a file that is no image is named, and a photo that is no menu asks for another', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/menu-scan' });
  await choose(page, 'Choose from library', Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('not an image');

  await choose(page, 'Choose from library', await drawMenu(['No parking']));
  await expect(page.getByRole('button', { name: 'Retake photo' })).toBeVisible(READING);
  await expectAccessible(page);
});
