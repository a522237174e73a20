import { expect, expectAccessible, onServer, test } from './support/fixtures.js';
import { addFoods, card, logMeal, openMealEditor, saveSheet, sheet } from './support/journal.js';

const button = (scope, name) => scope.getByRole('button', { name });

test('an allergy that was typed and left is plainly unsaved, until it is saved or discarded', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/doctor' });
  const allergies = page.getByRole('textbox', { name: 'Allergies' });
  await button(page, /^About you/).click();
  await allergies.fill('Penicillin');
  await button(page, 'Close').click();
  await expect(page.getByText('Unsaved changes to About you')).toBeVisible();

  await button(page, /^About you/).click();
  await expect(sheet(page)).toContainText('Not saved yet');
  await expectAccessible(page);
  await button(sheet(page), 'Discard').click();
  await expect(allergies).toHaveValue('');
  await button(sheet(page), 'Undo').click();
  await saveSheet(page);
  await expect.poll(() => onServer(account, 'Profile')).toMatchObject([{ allergies: 'Penicillin' }]);
  await expect(page.getByText('Unsaved changes to')).toBeHidden();
});

test('a food taken out of a saved meal is back after Discard', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await logMeal(page, 'rice, zucchini');
  const meal = button(card(page, 'Meals'), /Rice/).first();
  await meal.click();
  await button(sheet(page), /^Remove Rice/).click();
  await button(page, 'Close').click();
  await meal.click();
  await expect(sheet(page)).toContainText('Not saved yet');
  await button(sheet(page), 'Discard').click();
  await expect(sheet(page).getByRole('listitem')).toHaveCount(2);
});

test('a factor left half typed does not take over a new medicine', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/new-factor' });
  const name = sheet(page).getByRole('textbox').first();
  await name.fill('Exe');
  await button(page, 'Close').click();
  await page.getByText('Unsaved new factor').waitFor();
  await page.goto('/new-factor?kind=medicine');
  await expect(sheet(page).getByRole('heading', { name: 'Add a medicine' })).toBeVisible();
  await expect(name).toBeEmpty();
  await button(page, 'Close').click();
  await button(page, 'Continue').click();
  await expect(name).toHaveValue('Exe');
});

test('a reload finds the new meal that was being typed', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await addFoods(await openMealEditor(page), 'rice');
  await expect(page).toHaveURL(/begun=/);
  const address = page.url();
  await button(page, 'Close').click();
  await page.getByText('Unsaved meal').waitFor();
  await page.goto(address);
  await expect(sheet(page).getByRole('listitem')).toHaveCount(1);
  await saveSheet(page);
  await expect(card(page, 'Meals')).toContainText('Rice');
  await expect(page.getByText('Unsaved meal')).toBeHidden();
});
