import { upsertOp } from '../test/support/apiClient.js';
import { expect, onServer, test, untilSynced } from './support/fixtures.js';
import { addFoods, card, logMeal, openMealEditor, saveSheet, scaleStep, sheet } from './support/journal.js';

const EVENING = { now: '2027-01-05T21:00:00+01:00', timezoneId: 'Europe/Berlin' };
const stored = (account, table) => expect.poll(() => onServer(account, table));

test('several foods typed at once become items, and an avoid food is warned of', async ({ account, openDevice }) => {
  await account.push([upsertOp('Tolerance', 'rice', { foodId: 'rice', verdict: 'reaction' })]);
  const page = await openDevice(account);
  const editor = await openMealEditor(page);
  await expect(editor.getByRole('button', { name: 'Save' })).toBeDisabled();
  await editor.getByRole('textbox', { name: 'Search foods' }).fill('RICE, zucchini;; tomato, Gran’s special');
  await editor.getByRole('button', { name: 'Add 4 foods' }).click();

  const items = editor.getByRole('listitem');
  await expect(items).toHaveText([/You reacted to this/, /Safe/, /Rated avoid/, /Gran’s special.*Unrated/]);
  await items.first().getByRole('textbox').fill('1,5 cups');
  await editor.getByRole('radio', { name: 'Leftover' }).click();
  await saveSheet(page);

  await expect(card(page, 'Meals')).toContainText('Gran’s special');
  await stored(account, 'Meal').toMatchObject([{ freshness: 'leftover', source: 'manual' }]);
  const saved = (await onServer(account, 'MealItem')).sort((a, b) => a.position - b.position);
  expect(saved.map((item) => item.foodId ?? item.freeText)).toEqual(['rice', 'zucchini', 'tomato', 'Gran’s special']);
  expect(saved[0].amount).toBe('1,5 cups');

  await openMealEditor(page);
  await expect(editor.getByRole('checkbox', { name: 'Gran’s special' })).toContainText('Unrated');
});

test('the search stays open for the next food, and text left in it is saved too', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const editor = await openMealEditor(page);
  const search = editor.getByRole('textbox', { name: 'Search foods' });
  await search.fill('tomatoe');
  await editor
    .getByRole('button', { name: /^Tomato/ })
    .first()
    .click();
  await expect(search).toBeFocused();
  await page.keyboard.type('rice');
  await saveSheet(page);
  await expect(card(page, 'Meals')).toContainText(/Tomato.*, Rice/);
});

test('a meal is edited, deleted and brought back', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  await logMeal(page, 'rice, zucchini');
  const dinner = card(page, 'Meals').getByRole('button', { name: /^Dinner/ });

  await dinner.click();
  await sheet(page).getByRole('button', { name: 'Remove Rice' }).click();
  await sheet(page).getByRole('textbox', { name: 'Note' }).fill('x'.repeat(2001));
  await expect(sheet(page).getByRole('alert')).toContainText('The limit is 2000 characters');
  await expect(sheet(page).getByRole('button', { name: 'Save' })).toBeDisabled();
  await sheet(page).getByRole('textbox', { name: 'Note' }).fill('ate late');
  await saveSheet(page);
  await expect(dinner).not.toContainText('Rice');

  await dinner.click();
  await sheet(page).getByRole('button', { name: 'Delete' }).click();
  await expect(card(page, 'Meals')).toContainText('Nothing logged yet');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(dinner).toContainText('ate late');
  await stored(account, 'MealItem').toMatchObject([{ foodId: 'zucchini' }]);
});

test('at 21:00, a breakfast eaten at 08:00 is kept as 08:00', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  const editor = await openMealEditor(page);
  await addFoods(editor, 'rice');
  await editor.getByRole('radio', { name: 'Breakfast' }).click();
  await editor.getByLabel('Time', { exact: true }).fill('08:15');
  await editor.getByLabel('Time', { exact: true }).fill('08:00');
  await saveSheet(page);
  await expect(card(page, 'Meals').getByRole('button', { name: /^Breakfast/ })).toContainText('08:00');
  await stored(account, 'Meal').toMatchObject([{ dayLogId: '2027-01-05', type: 'breakfast', time: '08:00' }]);
  expect((await onServer(account, 'Meal'))[0].approximate).toBeFalsy();
});

test('rice added to yesterday is stored on yesterday, at an approximate time', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  await page.getByRole('button', { name: 'Previous day' }).click();
  const editor = await openMealEditor(page);
  await addFoods(editor, 'rice');
  await editor.getByRole('radio', { name: 'Midday' }).click();
  await saveSheet(page);
  await stored(account, 'Meal').toMatchObject([{ dayLogId: '2027-01-04', time: '12:30', approximate: true }]);
  await page.getByRole('button', { name: 'Back to today' }).click();
  await expect(card(page, 'Meals')).toContainText('Nothing logged yet');
});

test('a half-filled meal is back after the app is killed', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await addFoods(await openMealEditor(page), 'rice, zucchini');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Unsaved meal')).toBeVisible();
  const context = page.context();
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await restarted.getByRole('button', { name: 'Continue' }).click();
  await expect(sheet(restarted).getByRole('listitem')).toHaveCount(2);
  await saveSheet(restarted);
  await expect(card(restarted, 'Meals')).toContainText('Rice');
  await expect(restarted.getByText('Unsaved meal')).toBeHidden();
});

test('a discarded draft can be brought back', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await addFoods(await openMealEditor(page), 'a banana, rice 100g');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await saveSheet(page);
  await expect(card(page, 'Meals')).toContainText(/Banana, Rice/);
});

test('an editor left at once, or saved untouched, changes nothing', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  await logMeal(page, 'rice');
  await stored(account, 'MealItem').toHaveLength(1);
  await untilSynced(page);
  const pushes = [];
  page.on('request', (request) => request.method() === 'POST' && pushes.push(request.postData()));

  for (const name of ['Meals', 'Symptoms', 'Sleep', 'Stress', 'Energy', 'Bowel transit']) {
    await card(page, name).getByRole('button').first().click();
    await sheet(page).getByRole('button', { name: 'Close' }).click();
  }
  await card(page, 'Meals')
    .getByRole('button', { name: /^Dinner/ })
    .click();
  await saveSheet(page);
  await page.goto('/');
  await untilSynced(page);
  expect(pushes).toEqual([]);
  await expect(page.getByText('Unsaved')).toBeHidden();
});

test('a double tap on Save logs the meal once', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await addFoods(await openMealEditor(page), 'rice');
  await sheet(page)
    .getByRole('button', { name: 'Save' })
    .evaluate((save) => [save.click(), save.click()]);
  await expect(card(page, 'Meals')).toContainText('Rice');
  await untilSynced(page);
  await stored(account, 'Meal').toHaveLength(1);
});

test('a dinner typed as a phrase is its foods, and comes back as leftovers in one tap', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-10T12:00:00Z', timezoneId: 'UTC' });
  await page.getByRole('button', { name: 'Previous day' }).click();
  const editor = await openMealEditor(page);
  await addFoods(editor, 'rice with tomato and butter');
  await expect(editor.getByRole('listitem')).toHaveCount(3);
  await editor.getByRole('radio', { name: 'Dinner' }).click();
  await saveSheet(page);

  await page.getByRole('button', { name: 'Back to today' }).click();
  await (await openMealEditor(page)).getByRole('button', { name: /Add Lunch · leftovers/ }).click();
  await saveSheet(page);
  await expect(card(page, 'Meals')).toContainText(/Rice, Tomato, Butter.*Leftover/);
});

test('a dinner entered after midnight goes on yesterday, and a snack stays on today', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-10T00:30:00Z', timezoneId: 'UTC' });
  const editor = await openMealEditor(page);
  await addFoods(editor, 'rice');
  for (const [type, subtitle] of [
    ['Dinner', 'Yesterday · Dinner · Evening'],
    ['Snack', 'Today · Snack · about 00:3'],
    ['Dinner', 'Yesterday · Dinner · Evening'],
  ]) {
    await editor.getByRole('radio', { name: type }).click();
    await expect(editor).toContainText(subtitle);
  }
  await saveSheet(page);
  await expect(page.getByText('Added to yesterday: Dinner')).toBeVisible();
  await stored(account, 'Meal').toMatchObject([{ dayLogId: '2027-03-09', time: '19:00', approximate: true }]);
});

test('the second half of a double tap adds no food and clears no answer', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  const secondTapOn = (control) => control.dispatchEvent('click', { detail: 2 });
  await logMeal(page, 'tomato');

  const editor = await openMealEditor(page);
  await secondTapOn(editor.getByRole('checkbox', { name: 'Tomato' }));
  await addFoods(editor, 'rice');
  await expect(editor.getByRole('listitem')).toHaveText([/^Rice/]);
  await saveSheet(page);

  await scaleStep(page, 'Stress', 3).click();
  await expect(scaleStep(page, 'Stress', 3)).toBeChecked();
  await secondTapOn(scaleStep(page, 'Stress', 3));
  await scaleStep(page, 'Energy', 2).click();
  await stored(account, 'DayLog').toMatchObject([{ stress: 3, energy: 2 }]);

  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await secondTapOn(page.getByRole('button', { name: 'Previous day' }));
  await expect(page.getByRole('button', { name: 'Sun 3 Jan. Open the calendar' })).toBeVisible();
});

test('an evening that is being filled in at midnight stays on its day', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  const setClock = (time) => page.context().clock.setSystemTime(`${time}:00+01:00`);
  await setClock('2027-01-05T23:57');
  await addFoods(await openMealEditor(page), 'rice');
  await setClock('2027-01-06T00:00');
  await saveSheet(page);
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await expect(card(page, 'Meals')).toContainText('Rice');
  await scaleStep(page, 'Energy', 2).click();
  await stored(account, 'DayLog').toMatchObject([{ date: '2027-01-05', energy: 2 }]);

  await setClock('2027-01-06T00:10');
  await expect(page.getByRole('button', { name: 'Wed 6 Jan. Open the calendar' })).toBeVisible();
});

test('a meal on the wrong day is moved, and an edit from another device follows it', async ({
  account,
  openDevice,
}) => {
  const dinner = (page) => card(page, 'Meals').getByRole('button', { name: /^Dinner/ });
  const phone = await openDevice(account, EVENING);
  await logMeal(phone, 'rice');
  await stored(account, 'MealItem').toHaveLength(1);
  const tablet = await openDevice(account, EVENING);
  await dinner(tablet).click();
  await addFoods(sheet(tablet), 'carrot');

  await dinner(phone).click();
  await expect(sheet(phone).getByRole('button', { name: 'Move a day later' })).toBeDisabled();
  await sheet(phone).getByRole('button', { name: 'Move a day earlier' }).click();
  await saveSheet(phone);
  await expect(phone.getByText('Moved to Mon 4 Jan: Dinner')).toBeVisible();
  await expect(dinner(phone)).toBeHidden();

  await tablet.getByText('Nothing logged yet').waitFor({ timeout: 60_000 });
  await saveSheet(tablet);
  await tablet.getByRole('button', { name: 'Previous day' }).click();
  await expect(dinner(tablet)).toContainText('Rice, Carrot');
  await stored(account, 'MealItem').toHaveLength(2);
  await stored(account, 'Meal').toMatchObject([{ dayLogId: '2027-01-04' }]);
});

test('last night’s dinner, begun on this morning, goes on yesterday unless it is moved', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-10T08:00:00Z', timezoneId: 'UTC' });
  const editor = await openMealEditor(page);
  await editor.getByRole('radio', { name: 'Dinner' }).click();
  await expect(editor).toContainText('Yesterday · Dinner · Evening');
  await editor.getByRole('button', { name: 'Move a day later' }).click();
  await expect(editor).toContainText(/Today · Dinner · (Morning|about 08:0)/);
});

test('an editor left empty in the morning does not make dinner a breakfast', async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: '2027-03-10T08:05:00Z', timezoneId: 'UTC' });
  const editor = await openMealEditor(page);
  const search = editor.getByRole('textbox', { name: 'Search foods' });
  await expect(editor).toContainText('Today · Breakfast · about 08:0');
  await page.context().clock.setSystemTime('2027-03-10T12:00:00Z');
  await expect(editor).toContainText('Today · Lunch · about 12:0');
  await search.fill('ri');
  await editor.getByRole('button', { name: 'Close' }).click();
  await page.getByText('Unsaved meal').waitFor();

  await page.context().clock.setSystemTime('2027-03-10T19:05:00Z');
  await openMealEditor(page);
  await expect(editor).toContainText('Today · Dinner · about 19:0');
  await expect(search).toBeEmpty();
  await editor.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(editor).toContainText('Today · Lunch · about 12:0');
  await search.clear();
  await expect(editor).toContainText('Today · Dinner · about 19:0');
});
