import german from '../src/shared/copy/de.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { expect, expectAccessible, seed, test } from './support/fixtures.js';
import { goBack } from './support/foods.js';
import { card, logMeal } from './support/journal.js';
import { expectOnlyLanguageOf } from './support/language.js';

const OPENED = { now: new Date('2026-03-18T12:00:00Z'), path: '/search' };
const foundDays = (page) => card(page, 'Days found').getByRole('button');

const RECORDS = {
  Meal: [
    { id: 'lunch', dayLogId: '2026-03-02', type: 'lunch', time: '12:30', source: 'manual', note: 'Ana’s wedding' },
    { id: 'dinner', dayLogId: '2025-11-20', type: 'dinner', time: '19:00', source: 'manual' },
  ],
  MealItem: [
    { id: 'a', mealId: 'lunch', freeText: 'Heinz Ketchup' },
    { id: 'b', mealId: 'lunch', foodId: 'chamomile-tea' },
    { id: 'c', mealId: 'dinner', foodId: 'pizza' },
  ],
  Symptom: [{ id: 's', dayLogId: '2026-02-28', type: 'headache', intensity: 4, onset: '20:00', laterDays: 1 }],
  Factor: [{ id: 'pill', name: 'Cetirizine', kind: 'medicine' }],
  Dose: [{ id: 'd', dayLogId: '2026-03-03', factorId: 'pill', time: '08:00', amount: '10 mg', slot: 'a' }],
  DoseMark: [{ id: '2026-03-04/pill/a', dayLogId: '2026-03-04', factorId: 'pill', slot: 'a', skipped: true }],
};

test('foods, symptoms, medicines and notes are found, and shown on a calendar', async ({ account, openDevice }) => {
  await seed(account, RECORDS);
  const page = await openDevice(account, OPENED);
  for (const [typed, days] of [
    ['headaches', [/1 March 2026Headache \(4\/5\), since 28 Feb/, /28 February 202620:00 Headache/]],
    ['antihistamine', [/3 March 2026Cetirizine 08:00 \(10 mg\)/]],
    ['ham', []],
    ['wedding', [/2 March 2026Note: Ana’s wedding/]],
    ['tomatoes', [/2 March 202612:30 Heinz Ketchup$/, /20 November 202519:00 Pizza/]],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(foundDays(page)).toHaveText(days);
  }

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await expect(page.getByRole('button', { name: '2 March 2026: 12:30 Heinz Ketchup' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Earlier: November 2025' }).click();
  const pizzaDay = page.getByRole('button', { name: '20 November 2025: 19:00 Pizza' });
  await pizzaDay.click();
  await expect(page.getByRole('heading', { name: '20 Nov' })).toBeVisible();
  await page.goBack();
  await expect(pizzaDay).toBeVisible();
});

test('Back from a result leads to the same results, with what was logged meanwhile', async ({
  account,
  openDevice,
}) => {
  await seed(account, generateJournal({ days: 90, endDate: '2026-03-17' }));
  const page = await openDevice(account, OPENED);
  await page.getByRole('searchbox').fill('rice');
  await page.getByRole('button', { name: 'Show earlier days' }).click();
  const opened = foundDays(page).nth(31);
  await opened.click();
  await logMeal(page, 'Nino’s rice');
  await goBack(page);
  await expect(page.getByRole('searchbox')).toHaveValue('rice');
  await expect(opened).toContainText('Nino’s rice');
  await expect(opened).toBeInViewport();
});

test('the search speaks German, and says when it has respelt a word', async ({ account, openDevice }) => {
  await seed(account, { ...RECORDS, Profile: [{ id: 'me', locale: 'de' }] });
  const page = await openDevice(account, OPENED);
  await page.getByRole('searchbox').fill('Mozzarrella');
  await expect(page.getByText('Das sind die Tage mit „Mozzarella“.')).toBeVisible();
  await expectOnlyLanguageOf(german, page);
});
