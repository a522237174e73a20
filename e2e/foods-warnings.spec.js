import {
  expect,
  expectAccessible,
  expectNothingSpills,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { foodSearch, searchFor } from './support/foods.js';
import { card } from './support/journal.js';

const ownId = 'own:bowl.1';
const verdictOn = (foodId, verdict) => ({ id: foodId, foodId, verdict, source: 'manual' });
const USER = {
  Profile: [{ id: 'me', allergies: 'hazelnuts' }],
  Tolerance: [verdictOn('cheese', 'reaction'), verdictOn('macadamia', 'tolerated')],
  OwnFood: [{ id: ownId, ownId, name: 'Noon bowl', ingredients: [{ foodId: 'rice' }, { foodId: 'macadamia' }] }],
  Correction: [{ id: 'satsivi', text: 'satsivi', foodIds: ['tomato'] }],
};
const ALLERGY = /Your allergy: Hazelnut/;

test('after a reaction to cheese, mozzarella keeps its rating but warns', async ({ account, openDevice }) => {
  await seed(account, USER);
  const page = await openDevice(account);
  const mozzarella = (await searchFor(page, 'mozzarella')).first();
  await expect(mozzarella).toHaveAccessibleName('Mozzarella You reacted to Cheese Safe');

  await page.goto('/foods/dairy');
  const safeFoods = page.getByRole('button', { name: /Safe$/ });
  await expect(safeFoods.first()).not.toContainText('You reacted');
  // Rows are drawn only as the list moves towards them.
  await safeFoods.first().hover();
  const lastAfterScrolling = () => page.mouse.wheel(0, 2000).then(() => safeFoods.last().textContent());
  await expect.poll(lastAfterScrolling).toContain('You reacted to Cheese');
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
});

test('an allergy is named wherever the food is rated, even if it is tolerated', async ({ account, openDevice }) => {
  await seed(account, USER);
  const page = await openDevice(account);
  await expect((await searchFor(page, 'macadamia')).first()).toContainText(ALLERGY);
  await expectAccessible(page);
  for (const [path, count] of [
    ['/food/macadamia', 1],
    [`/food/${ownId}`, 2],
    ['/own-foods', 1],
    ['/tolerances', 1],
  ]) {
    await page.goto(path);
    await expect(page.getByText(ALLERGY)).toHaveCount(count);
  }
  await page.getByRole('button', { name: /^Macadamia/ }).click();
  await page.getByRole('button', { name: 'Start a reintroduction' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'allergy' })).toContainText('Ask your doctor');
  await expect(page.getByText(ALLERGY).last()).toBeVisible();
});

test('a typed text has a rating of its own, and a guess is marked as one', async ({ account, openDevice }) => {
  await seed(account, USER);
  const page = await openDevice(account);
  const results = await searchFor(page, 'okra');
  await expect(results.first()).toHaveAccessibleName('Okra Unrated');
  for (const [typed, whole, first] of [
    ['taro', /Not on the list.*Unrated$/, /A guess at your spelling/],
    ['Heinz Ketchup', /Understood as: Ketchup\.Avoid$/, /^Ketchup/],
    ['tinned peaches', /may hold more.*Unrated$/, /^Peach/],
    ['rice with satsivi', /Rice, Tomato\.Avoid$/, /^Rice/],
  ]) {
    await foodSearch(page).fill(typed);
    await expect(card(page, 'What you typed')).toHaveText(whole);
    await expect(results.first()).toHaveText(first);
  }
});
