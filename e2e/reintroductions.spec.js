import { shiftDate } from '../core/basics/dates.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  goOffline,
  onServer,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { goBack, openFood } from './support/foods.js';
import { card, scaleStep } from './support/journal.js';

const button = (page, name) => page.getByRole('button', { name });
const TODAY = '2026-03-18';
const noonIn = (days) => new Date(`${shiftDate(TODAY, days)}T12:00`);

async function openStart(page, food) {
  await openFood(page, food);
  await button(page, 'Start a reintroduction').click();
}

async function startTest(page, food, firstDay = 'Today') {
  await openStart(page, food);
  await page.getByRole('radio', { name: firstDay }).click();
  await button(page, 'Start the test').click();
  await card(page, 'Days of the test').waitFor();
}

async function checkIn(page, reaction) {
  await page.getByRole('radio', { name: 'Yes' }).click();
  await scaleStep(page, 'Reaction', reaction).click();
  await button(page, 'Save check-in').click();
  await card(page, 'Check-ins and symptoms').getByText(`Eaten, reaction ${reaction} of 5`).waitFor();
}

test('acceptance 5: Reintroduction', async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: noonIn(0) });
  await openStart(page, 'Tomato');
  await expect(page.getByText('Never test at home')).toBeVisible();
  await page.getByRole('radio', { name: '3 days' }).click();
  await expectAccessible(page);
  await button(page, 'Start the test').click();
  await expect(button(page, /^Day 2/)).toBeDisabled();
  await expect(button(page, 'Save check-in')).toBeDisabled();
  await expectAccessible(page);

  const prompt = card(page, 'What is your verdict?');
  await checkIn(page, 0);
  for (const day of [1, 2]) {
    await expect(prompt).toBeHidden();
    await page.context().clock.setSystemTime(noonIn(day));
    await page.reload();
    await checkIn(page, day);
  }
  await expect(prompt).toContainText('Eaten on 3 of 3 days, worst reaction 2 of 5');
  await prompt.getByRole('radio', { name: 'Moderate' }).click();
  await expectAccessible(page);
  await button(page, 'Save verdict').click();

  await expect(card(page, 'Past tests')).toContainText('Tomato');
  await button(page, 'Tolerance map').click();
  await expect(card(page, 'Moderate').getByRole('button')).toHaveText([/^TomatoFrom a reintroduction/]);
});

test('acceptance 6: One active test', async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: noonIn(0) });
  await startTest(page, 'Tomato');
  await goBack(page);
  await goBack(page);

  await openStart(page, 'Banana');
  await expect(page.getByText('Only one test can be active at a time')).toBeVisible();
  await expect(button(page, 'Start the test')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Open the active test').click();
  await expect(card(page, 'Tomato')).toBeVisible();
  await expect.poll(() => onServer(account, 'Reintroduction')).toMatchObject([{ foodId: 'tomato' }]);
});

test('a missed day keeps its draft, a strong reaction offers to stop, and stopping offers the tolerance', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: noonIn(0) });
  await startTest(page, 'Spinach', 'Yesterday');
  await button(page, /^Day 1.*missed/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Hives by noon');
  await button(page, /^Day 2/).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('');
  await button(page, /^Day 1/).click();
  await checkIn(page, 4);

  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  await button(page, 'Stop the test').click();
  await button(page, 'Abandon test').click();
  await expect(page.getByText('Mark Spinach as a reaction?')).toBeVisible();
  await expectNothingSpills(page);
  await expectAccessible(page);
  await expect.poll(() => onServer(account, 'Reintroduction')).toMatchObject([{ status: 'abandoned' }]);
  await expect
    .poll(() => onServer(account, 'ReintroCheck'))
    .toMatchObject([{ dayIndex: 0, reaction: 4, note: 'Hives by noon' }]);
  expect(await onServer(account, 'Tolerance')).toEqual([]);

  await button(page, 'Mark as a reaction').click();
  await expect.poll(() => onServer(account, 'Tolerance')).toMatchObject([{ foodId: 'spinach', verdict: 'reaction' }]);
  await button(page, 'Open the food’s page').click();
  await expect(card(page, 'Your tests')).toContainText('worst reaction 4 of 5');
});

const begunYesterday = (reaction) => ({
  Reintroduction: [{ id: 'test', foodId: 'tomato', startDate: shiftDate(TODAY, -1), days: 3, status: 'active' }],
  ReintroCheck: [{ id: 'test/0', reintroductionId: 'test', dayIndex: 0, ate: true, reaction }],
});

test('the night’s symptoms stand beside a check-in, and the test can be read and ended after the trial', async ({
  account,
  openDevice,
}) => {
  const Symptom = [{ id: 'night', dayLogId: TODAY, type: 'hives', intensity: 3, onset: '02:30' }];
  await seed(account, { ...begunYesterday(0), Symptom });
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account, { now: noonIn(2) });
  await button(page, /^Now testing/).click();
  const firstDay = card(page, 'Check-ins and symptoms').getByRole('button').first();
  const told = /reaction 0 of 5The night after: Hives \(3\/5, 02:30\)/;
  await expect(firstDay).toHaveText(told);

  await page.getByRole('radio', { name: 'Moderate' }).click();
  await button(page, 'Save verdict').click();
  await expect(page.getByText(/Reintroductions need a subscription/)).toBeVisible();
  await card(page, 'Past tests').getByRole('button').click();
  await expect(firstDay).toHaveText(told);
});

test('a check-in shows on its day of the journal, which counts as logged, and in search', async ({
  account,
  openDevice,
}) => {
  await seed(account, begunYesterday(3));
  const page = await openDevice(account, { now: noonIn(0), path: '/search' });
  await page.getByRole('searchbox').fill('tomato');
  await button(page, /17 March.*reaction 3 of 5/).click();
  await expect(button(page, /^Test: Tomato.*Eaten, reaction 3 of 5/)).toBeVisible();
  await expect(button(page, /17 March 2026: logged/i)).toBeVisible();
});

test('when another device started a test meanwhile, the user picks the one to keep', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: noonIn(0) });
  await goOffline(page);
  await startTest(page, 'Tomato');
  const earlier = { id: 'other', foodId: 'banana', startDate: shiftDate(TODAY, -1), days: 5, status: 'active' };
  await seed(account, { Reintroduction: [earlier] });
  await page.context().setOffline(false);

  await expect(card(page, 'Banana')).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  await button(page, 'Keep: Tomato').click();
  await expect(card(page, 'Tomato')).toBeVisible();
  await expect(card(page, 'Past tests')).toContainText('Banana');
});

test('after the trial period, reintroductions show the paywall and tolerances still work', async ({
  account,
  openDevice,
}) => {
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account);
  await openFood(page, 'Tomato');
  await page.getByRole('radio', { name: 'Tolerated' }).click();
  await expect(card(page, 'Your tolerance')).toContainText('Set manually');
  await button(page, 'Start a reintroduction').click();
  await expect(page.getByText(/Reintroductions need a subscription/)).toBeVisible();
  await expect(button(page, 'Start the test')).toBeHidden();
});
