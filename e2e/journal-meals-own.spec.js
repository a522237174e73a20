import { expect, expectAccessible, onServer, test, untilSynced } from './support/fixtures.js';
import { addFoods, card, logMeal, openMealEditor, saveSheet, sheet } from './support/journal.js';

const NOON = { now: '2027-03-10T12:10:00Z', timezoneId: 'UTC' };
const button = (scope, name) => scope.getByRole('button', { name });
const rowsOf = (page) => button(card(page, 'Meals'), /^Lunch/);

async function keepDish(page, name, foods) {
  await page.goto('/own-foods');
  await button(page, 'New food or dish').click();
  await sheet(page).getByRole('textbox', { name: 'Name' }).fill(name);
  await addFoods(sheet(page), foods);
  await saveSheet(page);
}

test('typed words stay, show what they hold, and one tap corrects every entry on every device', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, NOON);
  await logMeal(page, 'Heinz Ketchup');
  await expect(rowsOf(page)).toHaveAccessibleName(/To avoid: Heinz Ketchup/);
  await untilSynced(page);
  const items = await onServer(account, 'MealItem');

  const editor = await openMealEditor(page);
  await addFoods(editor, 'heinz ketchup');
  const item = editor.getByRole('listitem');
  await expect(item).toContainText('Rated avoid');
  await item.getByRole('checkbox', { name: 'Ketchup' }).click();
  await expect(item).toContainText('Unrated');
  await button(item, 'Holds more').click();
  await item.getByRole('textbox', { name: 'What else is in it?' }).fill('pumpkin');
  await page.keyboard.press('Enter');
  await expect(item).toContainText('Safe');
  await expectAccessible(page);

  await expect.poll(() => onServer(account, 'Correction')).toMatchObject([{ foodIds: ['pumpkin'] }]);
  expect(await onServer(account, 'MealItem')).toEqual(items);
  const tablet = await openDevice(account, NOON);
  await rowsOf(tablet).click();
  await expect(sheet(tablet).getByRole('checkbox', { name: 'Pumpkin' })).toBeChecked();
  await expect(sheet(tablet).getByRole('checkbox', { name: 'Ketchup' })).not.toBeChecked();
});

test('a meal is kept as a dish and logged in one tap, and a new recipe leaves it as eaten', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, NOON);
  await button(page, 'Previous day').click();
  const editor = await openMealEditor(page);
  await editor.getByRole('radio', { name: 'Lunch' }).click();
  await addFoods(editor, 'rice, tomato');
  await button(editor, 'Keep as my dish').click();
  const name = editor.getByRole('textbox', { name: 'Name' });
  await name.fill('Pizza');
  await expect(editor.getByRole('alert')).toContainText('The food list has this name');
  await name.fill('Red bowl');
  await button(editor, 'Save').click();
  await expect(editor).toContainText('Yesterday · Lunch');
  await saveSheet(page);

  await button(page, 'Back to today').click();
  await button(page, 'Add Lunch · my dish: Red bowl').click();
  await expect(rowsOf(page)).toHaveAccessibleName(/To avoid: Red bowl/);

  await page.goto('/own-foods');
  await button(page, /^Red bowl/).click();
  await button(page, 'Change name or recipe').click();
  await name.fill('Noon bowl');
  await button(editor, 'Remove Tomato').click();
  await saveSheet(page);
  await expectAccessible(page);
  await button(page, /^Log it: Lunch/).click();
  await page.getByText('Added: Lunch').waitFor();

  await page.goto('/');
  await expect(rowsOf(page)).toHaveText([/1 to avoid.*Noon bowl/, /^Lunchabout.*Noon bowl/]);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('tomato');
  await expect(button(page, /Noon bowl/)).toHaveText(/^(?!.*Noon bowl.*Noon bowl)/);
});

test('an own food has a tolerance and a test under its name, and is merged with another', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await keepDish(page, 'Bowl two', 'millet');
  await keepDish(page, 'Bowl one', 'rice');
  await button(page, /^Bowl one/).click();
  await button(page, /^Log it/).click();
  await page.getByRole('radio', { name: 'Reaction' }).click();
  await button(page, 'Start a reintroduction').click();
  await button(page, /^Start the test/).click();
  await page.getByRole('heading', { name: 'Reintroductions' }).waitFor();

  await page.goto('/tolerances');
  await button(page, /^Bowl one/).click();
  await button(page, 'Merge with another food').click();
  await button(sheet(page), /^Bowl two/).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Bowl two' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Reaction' })).toBeChecked();

  await page.goto('/');
  await expect(button(card(page, 'Meals'), /To avoid: Bowl two/)).toBeVisible();
  await expect(page.getByText('Now testing: Bowl two')).toBeVisible();
});

test('a dish says which usual ingredient it warns of, and one tap leaves that out', async ({ account, openDevice }) => {
  const page = await openDevice(account, NOON);
  await logMeal(page, '300 ml pumpkin soup');
  await rowsOf(page).click();
  const item = sheet(page).getByRole('listitem');
  await expect(item).toContainText('Because the usual recipe has stock cube.');
  await button(item, 'Mine had no stock cube').click();
  await expect(item).toContainText('Moderate');
  await saveSheet(page);
  await expect
    .poll(() => onServer(account, 'MealItem'))
    .toMatchObject([{ freeText: 'Pumpkin soup without stock cube', amount: '300 ml' }]);
});
