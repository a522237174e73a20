import { datesBetween } from '#core/basics/dates.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { upsertOp } from '../test/support/apiClient.js';
import { expect, onServer, seed, test } from './support/fixtures.js';
import { card, logMeal, openMealEditor, saveSheet, scaleStep, sheet } from './support/journal.js';

const BERLIN = { timezoneId: 'Europe/Berlin' };
const EVENING = { ...BERLIN, now: '2027-01-05T21:00:00+01:00' };

const USUAL_MEALS = [
  ['breakfast', '07:40', ['oats', 'apple', 'blueberry']],
  ['lunch', '12:45', ['rice', 'chicken', 'zucchini']],
  ['dinner', '19:10', ['potato', 'carrot', 'broccoli']],
];

function twoWeeksOfHistory() {
  const dates = datesBetween('2026-12-22', '2027-01-04');
  const each = (make) => dates.flatMap((dayLogId) => make(dayLogId));
  return {
    Factor: generateJournal({ days: 1 }).Factor,
    DayLog: each((date) => ({ id: date, date, sleepHours: 7 })),
    Meal: each((dayLogId) =>
      USUAL_MEALS.map(([type, time]) => ({ id: `${dayLogId}-${type}`, dayLogId, type, time, source: 'manual' })),
    ),
    MealItem: each((date) =>
      USUAL_MEALS.flatMap(([type, , foods]) =>
        foods.map((foodId, position) => ({ id: `${date}-${foodId}`, mealId: `${date}-${type}`, foodId, position })),
      ),
    ),
    Symptom: each((dayLogId) =>
      ['brainFog', 'nausea'].map((type) => ({
        id: `${dayLogId}-${type}`,
        dayLogId,
        type,
        intensity: 2,
        onset: '14:00',
      })),
    ),
  };
}

test('a routine day takes at most 20 taps and no typing', async ({ account, openDevice }) => {
  await seed(account, twoWeeksOfHistory());
  const page = await openDevice(account, EVENING);
  await page.evaluate(() => {
    window.input = { pointerdown: 0, keydown: 0 };
    for (const type of Object.keys(window.input)) addEventListener(type, () => (window.input[type] += 1), true);
  });
  // At a person's pace: a faster second tap on an offer counts as a double tap.
  const tap = (control) => control.click({ delay: 400 });

  for (const meal of ['Breakfast', 'Lunch', 'Dinner']) {
    await tap(page.getByRole('button', { name: `Add ${meal} · usual` }));
    await page.getByRole('button', { name: new RegExp(`^${meal}`) }).waitFor();
  }
  await tap(page.getByRole('button', { name: /^Same as yesterday/ }));
  await page.getByRole('button', { name: 'Nausea, intensity 2' }).waitFor();
  await tap(page.getByRole('radio', { name: '7.5 h' }));
  for (const name of ['Sleep quality', 'Stress', 'Energy']) await tap(scaleStep(page, name, 4));
  await tap(page.getByRole('radio', { name: 'Normal' }));
  for (const name of [/^Coffee/, /^Exercise/])
    await tap(page.getByRole('button', { name }).or(page.getByRole('checkbox', { name })).first());

  const today = async (table) =>
    (await onServer(account, table)).filter((row) => (row.dayLogId ?? row.date) === '2027-01-05');
  await expect.poll(() => today('FactorValue')).toMatchObject([{ present: true }, { present: true }]);
  expect(await today('DayLog')).toMatchObject([
    { sleepHours: 7.5, sleepQuality: 4, stress: 4, energy: 4, transit: 'normal' },
  ]);
  expect(await today('Symptom')).toHaveLength(2);
  expect(await today('Meal')).toMatchObject([
    { time: '07:40', approximate: true },
    { time: '12:45', approximate: true },
    { time: '19:10', approximate: true },
  ]);
  expect(await onServer(account, 'MealItem')).toHaveLength(15 * 9);
  expect(await page.evaluate(() => window.input)).toEqual({ pointerdown: 11, keydown: 0 });
});

test('a one-tap meal can be undone', async ({ account, openDevice }) => {
  await seed(account, twoWeeksOfHistory());
  const page = await openDevice(account, EVENING);
  const offer = page.getByRole('button', { name: 'Add Lunch · usual' });
  await offer.click();
  await expect(offer).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(offer).toBeVisible();
});

test('a slider takes a drag, a key and a second tap that clears it', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const stress = (value) => scaleStep(page, 'Stress', value);
  await stress(1).hover();
  await page.mouse.down();
  const { x, y } = await stress(4).boundingBox();
  await page.mouse.move(x + 20, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(stress(4)).toBeChecked();

  await stress(2).press('Space');
  await expect(stress(2)).toBeChecked();
  await stress(2).click();
  await expect(card(page, 'Stress').getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(card(page, 'Meals')).toContainText('Nothing logged yet');
});

test('sleep is read as people type it, and a wrong value says why', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const hours = sheet(page).getByRole('textbox', { name: 'Hours of sleep' });
  const open = () => card(page, 'Sleep').getByRole('button').first().click();

  await open();
  for (const [typed, reason] of [
    ['7,5,1', 'not a number of hours'],
    ['25', 'cannot be more than 24'],
  ]) {
    await hours.fill(typed);
    await expect(sheet(page).getByRole('alert')).toContainText(reason);
    await expect(sheet(page).getByRole('button', { name: 'Save' })).toBeDisabled();
  }
  for (const typed of ['7,5', '7.5', '7:30']) {
    await hours.fill(typed);
    await saveSheet(page);
    await expect(page.getByRole('radio', { name: '7.5 h' })).toBeChecked();
    await open();
    await sheet(page).getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByRole('radio', { name: '7.5 h' })).toBeHidden();
    await open();
  }
});

test('an app left open overnight logs breakfast on the new day', async ({ account, openDevice }) => {
  const page = await openDevice(account, { ...BERLIN, now: '2027-01-04T23:50:00+01:00' });
  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.context().clock.setSystemTime('2027-01-05T07:00:00+01:00');
  await expect(page.getByRole('button', { name: 'Tue 5 Jan. Open the calendar' })).toBeVisible();
  await logMeal(page, 'rice');
  await expect.poll(() => onServer(account, 'Meal')).toMatchObject([{ dayLogId: '2027-01-05', type: 'breakfast' }]);
});

test('after a flight west an entry keeps its day and time, and stays reachable', async ({ account, openDevice }) => {
  const now = '2026-05-27T08:00:00+12:00';
  const auckland = await openDevice(account, { now, timezoneId: 'Pacific/Auckland' });
  const editor = await openMealEditor(auckland);
  await editor.getByRole('textbox', { name: 'Search foods' }).fill('rice');
  await editor.getByLabel('Time', { exact: true }).fill('08:00');
  await saveSheet(auckland);
  await expect.poll(() => onServer(account, 'MealItem')).toHaveLength(1);

  const johannesburg = await openDevice(account, { now, timezoneId: 'Africa/Johannesburg' });
  await johannesburg.getByRole('button', { name: 'Next day' }).click();
  await expect(johannesburg.getByRole('heading', { name: '27 May' })).toBeVisible();
  await expect(card(johannesburg, 'Meals').getByRole('button', { name: /^Breakfast/ })).toContainText('08:00');
  await expect(johannesburg.getByRole('button', { name: 'Add a meal' })).toBeHidden();
  await expect(johannesburg.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a future or broken date in a link shows today', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  for (const date of ['2999-01-01', '2027-02-31', 'soon']) {
    await page.goto(`/?date=${date}`);
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();
  }
});

test('the calendar and the search jump to a day', async ({ account, openDevice }) => {
  const history = twoWeeksOfHistory();
  history.Symptom.push({ id: 'flare', dayLogId: '2026-12-24', type: 'hives', intensity: 5, onset: '02:00' });
  history.Symptom.push({
    id: 'vague',
    dayLogId: '2026-12-26',
    type: 'dizziness',
    intensity: 2,
    onset: '03:00',
    approximate: true,
  });
  history.MealItem.push({ id: 'treat', mealId: '2026-12-25-dinner', freeText: 'Omas Plätzchen' });
  await seed(account, history);
  const page = await openDevice(account, EVENING);

  await page.getByRole('button', { name: 'Open the calendar' }).click();
  await sheet(page).getByRole('button', { name: 'Previous month' }).click();
  await expect(sheet(page).getByRole('button', { name: '21 December 2026: not logged' })).toBeVisible();
  await sheet(page).getByRole('button', { name: '24 December 2026: worst intensity 5' }).click();
  await expect(page.getByRole('button', { name: 'Hives, intensity 5, 02:00' })).toBeVisible();

  await page.getByRole('button', { name: 'Search the journal' }).click();
  const search = page.getByRole('searchbox');
  const days = page.getByRole('button', { name: /20\d\d \d\d:\d\d/ });
  for (const [typed, count] of [
    ['hives', 1],
    ['Zuchini', 14],
    ['sauerkraut', 0],
    ['platzchen', 1],
  ]) {
    await search.fill(typed);
    await expect(days).toHaveCount(count);
  }
  await search.fill('dizziness');
  await expect(page.getByRole('button', { name: '26 December 2026 After midnight Dizziness' })).toBeVisible();
  await search.fill('platzchen');
  await days.click();
  await expect(page.getByRole('heading', { name: '25 Dec' })).toBeVisible();
});

test('the cycle day is worked out from one tap, and can be corrected', async ({ account, openDevice }) => {
  await account.push([upsertOp('Profile', 'me', { tracksCycle: true })]);
  const page = await openDevice(account, { ...EVENING, path: '/?date=2026-12-30' });
  const cycle = card(page, 'Cycle');
  await cycle.getByRole('radio', { name: 'Menstruating' }).click();
  await expect(cycle).toContainText('Day 1');
  await page.getByRole('button', { name: 'Back to today' }).click();
  await expect(cycle).toContainText('Day 7');

  await cycle.getByRole('button').click();
  await sheet(page).getByRole('textbox', { name: 'Cycle day' }).fill('9');
  await saveSheet(page);
  await expect(cycle).toContainText('Day 9');
});
