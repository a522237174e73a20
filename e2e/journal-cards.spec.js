import { catalogueFactor } from '#core/factors/index.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { mcasPlans } from '../test/support/journal/regimen.js';
import { expect, expectAccessible, onServer, seed, test } from './support/fixtures.js';
import { card, saveSheet, sheet } from './support/journal.js';

const EVENING = { now: '2027-01-27T21:00:00Z', timezoneId: 'UTC' };
const TRACKS_CYCLE = { Profile: [{ id: 'me', tracksCycle: true }] };
const SIX_FACTORS = ['coffee', 'alcohol', 'weatherChange', 'exercise', 'heat', 'pollen'];

const periodFrom = (date) => ({ ...TRACKS_CYCLE, DayLog: [{ id: date, date, menstruating: true }] });
const radio = (scope, name) => scope.getByRole('radio', { name });

test('all that a routine day asks ends within 1,400 px, on targets of 44', async ({ account, openDevice }) => {
  const { DayLog, Meal, MealItem } = generateJournal({ days: 21, endDate: '2027-01-26' });
  const constant = { dayLogId: '2027-01-26', intensity: 2, onset: '00:00', allDay: true };
  await seed(account, mcasPlans('2027-01-27'));
  await seed(account, {
    ...TRACKS_CYCLE,
    DayLog,
    Meal,
    MealItem,
    Symptom: ['fatigue', 'brainFog'].map((type) => ({ id: type, type, ...constant })),
    Factor: SIX_FACTORS.map((id, position) => ({ ...catalogueFactor(id), archived: false, position })),
  });
  const page = await openDevice(account, EVENING);
  const cards = ['Meals', 'Medicines', 'Symptoms', 'Sleep', 'Stress', 'Energy', 'Bowel transit', 'Factors'];

  async function expectShort() {
    await page.getByRole('heading', { name: 'Today' }).evaluate((title) => title.scrollIntoView({ block: 'end' }));
    for (const name of cards) {
      const { y, height } = await card(page, name).boundingBox();
      expect(y + height, name).toBeLessThanOrEqual(1400);
    }
    const tooSmall = await page
      .locator('[role=main] :is(button, [role=radio], [role=checkbox])')
      .evaluateAll((controls) =>
        controls.filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44).map((each) => each.outerHTML),
      );
    expect(tooSmall).toEqual([]);
  }

  await expect(card(page, 'Factors')).toContainText('Pollen');
  await expectShort();
  for (const meal of ['Breakfast', 'Lunch', 'Dinner']) {
    await page
      .getByRole('button', { name: `Add ${meal}` })
      .first()
      .click();
    await page.getByRole('button', { name: new RegExp(`^${meal}`) }).waitFor();
  }
  await card(page, 'Symptoms').getByRole('button', { name: 'Same as yesterday' }).click();
  await page.getByRole('button', { name: 'Fatigue, intensity 2' }).waitFor();
  await page.reload();
  await expect(card(page, 'Factors')).toContainText('Pollen');
  await expectShort();
});

test('stool is counted and typed behind the transit card, whose one tap stays', async ({ account, openDevice }) => {
  const page = await openDevice(account, EVENING);
  const transit = card(page, 'Bowel transit');
  await radio(transit, 'None').click();
  await transit.getByRole('button').click();
  await sheet(page).getByRole('button', { name: 'Increase' }).dblclick();
  await radio(sheet(page), 'Type 6').click();
  await expect(sheet(page).getByRole('button', { name: 'Save' })).toBeDisabled();
  await radio(sheet(page), 'Loose').click();
  await expectAccessible(page);
  await saveSheet(page);
  await expect(transit).toContainText('2× · Type 6');
  await expect
    .poll(() => onServer(account, 'DayLog'))
    .toMatchObject([{ transit: 'loose', stoolCount: 2, bristolType: 6 }]);

  await radio(transit, 'Normal').click();
  await expect.poll(() => onServer(account, 'DayLog')).toMatchObject([{ transit: 'normal', stoolCount: 2 }]);
  await radio(transit, 'None').click();
  await expect.poll(() => onServer(account, 'DayLog')).toMatchObject([{ stoolCount: null, bristolType: null }]);
});

test('plus on cycle day 27 gives 28, and a period on that day makes it day 1', async ({ account, openDevice }) => {
  await seed(account, periodFrom('2027-01-01'));
  const page = await openDevice(account, EVENING);
  const cycle = card(page, 'Cycle');
  await cycle.getByRole('button', { name: 'Day 27' }).click();
  await sheet(page).getByRole('button', { name: 'Increase' }).click();
  await expect(sheet(page).getByRole('textbox', { name: 'Cycle day' })).toHaveValue('28');
  await saveSheet(page);
  await expect(cycle).toContainText('Day 28');
  await radio(cycle, 'Menstruating').click();
  await expect(cycle.getByRole('button')).toHaveAccessibleName('Cycle, Day 1');
});

test('spotting on day 13 starts no cycle', async ({ account, openDevice }) => {
  await seed(account, periodFrom('2027-01-15'));
  const cycle = card(await openDevice(account, EVENING), 'Cycle');
  await radio(cycle, 'Spotting').click();
  await expect.poll(() => onServer(account, 'DayLog')).toContainEqual(expect.objectContaining({ spotting: true }));
  await expect(cycle).toContainText('Day 13');
});

test('the calendar never calls a logged day "not logged" while a month loads', async ({ account, openDevice }) => {
  await seed(account, { DayLog: ['2026-12-15', '2027-01-15'].map((date) => ({ id: date, date, noSymptoms: true })) });
  const page = await openDevice(account, EVENING);
  await page.evaluate(() => {
    const look = () =>
      (window.sawFalseGap ||= Boolean(document.querySelector('[aria-label*=" 15 "][aria-label$="not logged"]')));
    new MutationObserver(look).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await page.getByRole('button', { name: 'Open the calendar' }).click();
  await sheet(page).getByRole('button', { name: 'Previous month' }).click();
  await expect(sheet(page).locator('[aria-label*=" 15 December 2026: No symptoms"]')).toBeVisible();
  expect(await page.evaluate(() => window.sawFalseGap)).toBe(false);
});
