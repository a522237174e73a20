import { expect, expectAccessible, onServer, test } from './support/fixtures.js';
import { foodSearch, goBack, openFood, searchFor } from './support/foods.js';
import { card, logMeal, saveSheet, sheet } from './support/journal.js';

test('acceptance 4: Personal tolerance', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const first = (await searchFor(page, 'tomato')).first();
  await expect(first).toHaveAccessibleName('Tomato Avoid');
  await expectAccessible(page);

  await first.click();
  await expect(card(page, 'List rating')).toContainText('Listed by SIGHI');
  await page.getByRole('radio', { name: 'Tolerated' }).click();
  await expect(card(page, 'Your tolerance')).toContainText('Set manually');
  await expectAccessible(page);
  await goBack(page);
  await expect(first).toHaveAccessibleName('Tomato Safe · personal');
  await expect
    .poll(() => onServer(account, 'Tolerance'))
    .toMatchObject([{ foodId: 'tomato', verdict: 'tolerated', source: 'manual' }]);

  await first.click();
  await page.getByRole('button', { name: 'Clear your tolerance' }).click();
  await goBack(page);
  await expect(first).toHaveAccessibleName('Tomato Avoid');
});

test('a reaction to an ingredient shows on its dish and on the tolerance map', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openFood(page, 'Porridge');
  await page.getByRole('button', { name: 'Milk Safe' }).click();
  await page.getByRole('radio', { name: 'Reaction' }).click();
  await goBack(page);
  await expect(page.getByText('From your tolerance of the foods below.')).toBeVisible();
  await goBack(page);

  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('button', { name: 'Tolerance map' }).click();
  await expect(card(page, 'Reaction').getByRole('button')).toHaveText([/^MilkSet manually/]);
  await expectAccessible(page);
});

test('search forgives spelling and puts the user’s own foods first', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await logMeal(page, 'rice cakes');
  const results = await searchFor(page, 'rice');
  for (const [typed, name] of [
    ['rice', /^Rice cakes/],
    ['branza', /^CheeseBrânză/],
    ['tomatoe', /^Tomato/],
    ['KASE', /^CheeseKäse/],
  ]) {
    await foodSearch(page).fill(typed);
    await expect(results.first()).toHaveText(name);
  }
});

test('a search with no match offers to log the text', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await searchFor(page, 'Jabuticaba <b>');
  await expect(page.getByText('Not on the list')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add “Jabuticaba <b>” to a meal' }).click();
  await expect(sheet(page)).toContainText('Unrated');
  await saveSheet(page);
  await expect.poll(() => onServer(account, 'MealItem')).toMatchObject([{ freeText: 'Jabuticaba <b>' }]);
});

test('foods can be browsed by category, and a dead link leads back to search', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/foods' });
  await page.getByRole('button', { name: 'Dairy and eggs' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Dairy and eggs' }).click();
  await page.getByRole('button', { name: 'Cottage cheese Safe' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Cottage cheese Safe' }).click();
  await expect(card(page, 'List rating')).toContainText('rated like “Quark”');

  await page.goto('/food/no-such-food');
  await page.getByRole('button', { name: 'Find a food' }).click();
  await expect(foodSearch(page)).toBeVisible();
});
