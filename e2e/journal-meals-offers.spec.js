import { dayAt, handwritten, offsets } from '../test/support/doctor/handwritten.js';
import { expect, expectAccessible, onServer, seed, test } from './support/fixtures.js';
import { addFoods, card, openMealEditor, saveSheet, sheet } from './support/journal.js';

const TODAY = dayAt(7);
const at = (time) => ({ now: `${TODAY}T${time}:00Z`, timezoneId: 'UTC' });
const mealsOn = (account, date) =>
  expect.poll(async () => (await onServer(account, 'Meal')).filter(({ dayLogId }) => dayLogId === date));

async function seedWeek(account, writeDay) {
  const journal = handwritten();
  for (const day of offsets(7)) writeDay(journal, day);
  const { Meal, MealItem } = journal.records;
  await seed(account, { Meal, MealItem });
}

test('an offer stores the time, amount and freshness that it shows, and one tap corrects the time', async ({
  account,
  openDevice,
}) => {
  await seedWeek(account, ({ meal }, day) => {
    const wine = { foodId: 'red-wine', amount: day === 6 ? '1 bottle' : '1 glass' };
    meal(day, '18:00', ['rice', wine], { type: 'dinner', freshness: 'leftover' });
  });
  const page = await openDevice(account, at('20:05'));
  const meals = card(page, 'Meals');
  const shown = /about 18:00Rice, Red wine \(1 glass\) · Leftover/;
  const offer = meals.getByRole('button', { name: /^Add Dinner · usual/ });
  await expect(offer).toContainText(shown);
  const before = await meals.boundingBox();
  await expect(offer).toHaveAccessibleName(/To avoid: Red wine/);
  expect(await meals.boundingBox()).toEqual(before);

  await offer.click();
  const dinner = meals.getByRole('button', { name: /^Dinner.*To avoid: Red wine/ });
  await expect(dinner).toContainText(shown);
  await mealsOn(account, TODAY).toMatchObject([{ time: '18:00', approximate: true, freshness: 'leftover' }]);
  await expectAccessible(page);

  await meals.getByRole('radio', { name: '18:30' }).click();
  await mealsOn(account, TODAY).toMatchObject([{ time: '18:30', approximate: false }]);
  await meals.getByRole('radio', { name: 'Now' }).click();
  await expect(dinner).toContainText('20:0');
});

test('no chip moves while a meal is put together, and what went with the plate is offered', async ({
  account,
  openDevice,
}) => {
  const staples = `rice potato carrot zucchini broccoli cucumber lettuce fennel pumpkin chicken turkey beef
    lamb quinoa millet polenta apple pear melon butter cream tomato asparagus cauliflower`.split(/\s+/);
  await seedWeek(account, ({ meal }, day) => {
    meal(day, '08:00', ['porridge'], { type: 'breakfast' });
    meal(day, '19:00', day === 0 ? ['lamb', 'mint'] : staples, { type: 'dinner' });
  });
  const editor = await openMealEditor(await openDevice(account, at('19:10')));
  const chip = (name) => editor.getByRole('checkbox', { name });
  const places = () =>
    editor
      .getByRole('checkbox')
      .evaluateAll((chips) => chips.map((each) => JSON.stringify(each.getBoundingClientRect())));
  await expect(editor.getByRole('checkbox')).toHaveCount(24);
  const before = await places();
  for (const name of ['Lamb', 'Tomato', 'Mint']) await chip(name).click();
  expect((await places()).slice(0, 24)).toEqual(before);
  await expect(editor.getByText('3 foods · To avoid: Tomato')).toBeInViewport();

  await expect(chip('Porridge')).toBeHidden();
  await editor.getByRole('radio', { name: 'Breakfast' }).click();
  await expect(chip('Porridge')).toBeVisible();
});

test('at 02:00, a lunch at 11:45 is yesterday’s', async ({ account, openDevice }) => {
  const page = await openDevice(account, at('02:00'));
  const editor = await openMealEditor(page);
  await addFoods(editor, '2 eggs');
  await addFoods(editor, '1 egg, leftover rice');
  await editor.getByRole('radio', { name: 'Lunch' }).click();
  await editor.getByLabel('Time', { exact: true }).fill('11:45');
  await editor.getByRole('textbox', { name: 'Search foods' }).fill('tomat');
  await saveSheet(page);
  await mealsOn(account, dayAt(6)).toMatchObject([{ type: 'lunch', time: '11:45' }]);
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(card(page, 'Meals')).toContainText(/Eggs? \(2 \+ 1\), Rice, Tomato · Leftover/);
});

test('a past meal is logged again', async ({ account, openDevice }) => {
  await seedWeek(account, ({ meal }, day) => day === 2 && meal(day, '12:00', [{ foodId: 'rice', amount: '1 cup' }]));
  const page = await openDevice(account, { ...at('19:10'), path: `/?date=${dayAt(2)}` });
  await card(page, 'Meals')
    .getByRole('button', { name: /^Lunch/ })
    .click();
  await sheet(page).getByRole('button', { name: 'Log again' }).click();
  await expect(sheet(page).getByRole('textbox', { name: 'Amount: Rice' })).toHaveValue('1 cup');
  await expect(sheet(page)).toContainText('Today · Dinner');
  await saveSheet(page);
  await expect(page.getByText('Added to today: Dinner')).toBeVisible();
  await mealsOn(account, TODAY).toMatchObject([{ type: 'dinner', approximate: true }]);
  await mealsOn(account, dayAt(2)).toHaveLength(1);
});
