import { datesBetween, shiftDate } from '#core/basics/dates.js';
import { mcasPlans } from '../test/support/journal/regimen.js';
import { expect, expectAccessible, onServer, seed, test } from './support/fixtures.js';
import { card, openSymptomEditor, saveSheet, scaleStep, sheet } from './support/journal.js';

const TODAY = '2026-05-27';
const DEVICE = { now: `${TODAY}T10:00:00Z`, timezoneId: 'UTC' };

const button = (scope, name) => scope.getByRole('button', { name }).first();

test('a new medicine gets a plan before meals and at bedtime, with its amount typed once', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { ...DEVICE, path: '/medicines' });
  await button(page, 'Add a medicine').click();
  await page.getByRole('textbox', { name: 'Name your own' }).fill('Cromolyn');
  await button(sheet(page), 'Save').click();
  await expect(page.getByText('Add when you take it')).toBeVisible();
  await button(page, 'Before meals').click();
  await button(page, 'At a time').click();
  await card(page, 'Dose 4').getByLabel('Time').fill('22:00');
  await card(page, 'Before breakfast').getByLabel('Amount').pressSequentially('100 mg');
  await card(page, 'Dose 4').getByRole('checkbox', { name: 'Remind me' }).click();
  await expect(page.getByRole('switch', { name: /Name it in reminders/ })).not.toBeChecked();
  await expectAccessible(page);
  await saveSheet(page);
  await expect(page.getByText('100 mg 4× a day')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Medicines').getByText('0 of 4 taken')).toBeVisible();
});

test('a change and a stop apply from today, and yesterday keeps its plan', async ({ account, openDevice }) => {
  await seed(account, mcasPlans('2026-05-01'));
  const page = await openDevice(account, { ...DEVICE, path: '/medicines' });
  await button(card(page, 'Cromolyn'), 'Change or stop').click();
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await saveSheet(page);
  await button(page, 'Ketotifen').click();
  await button(card(page, 'Plan'), 'Change or stop').click();
  await sheet(page).getByLabel('Amount').fill('2 mg');
  await saveSheet(page);
  await expect(button(page, /^1 mg once a day\s*1 May 2026 to 26 May 2026/)).toBeVisible();

  await page.goto('/');
  await expect(button(page, /^22:00: 0 of 2 taken. Ketotifen 2 mg/)).toBeVisible();
  await button(page, 'Previous day').click();
  await expect(button(page, /^22:00: 0 of 3 taken. Cromolyn 200 mg, Ketotifen 1 mg/)).toBeVisible();
});

test('a raised amount is typed once, and reaches the other doses only when asked', async ({ account, openDevice }) => {
  await seed(account, mcasPlans('2026-05-01'));
  const page = await openDevice(account, { ...DEVICE, path: '/medicines' });
  await button(card(page, 'Cromolyn'), 'Change or stop').click();
  const amounts = sheet(page).getByLabel('Amount');
  await amounts.first().fill('300 mg');
  await expect(amounts.last()).toHaveValue('200 mg');
  await button(page, '300 mg for every dose').click();
  await saveSheet(page);
  await expect(card(page, 'Cromolyn')).toContainText('300 mg 4× a day');
});

test('doses without a plan suggest one, in which this morning’s dose is already taken', async ({
  account,
  openDevice,
}) => {
  const doses = datesBetween(shiftDate(TODAY, -9), TODAY).flatMap((dayLogId) =>
    ['07:55', '20:05'].map((time) => ({ id: dayLogId + time, dayLogId, factorId: 'own', time, amount: '10 mg' })),
  );
  await seed(account, { Factor: [{ id: 'own', name: 'Cetirizine', kind: 'medicine' }], Dose: doses.slice(0, -1) });
  const page = await openDevice(account, DEVICE);
  await button(page, 'See the suggestion').click();
  await expect(card(page, 'Cetirizine')).toContainText(/10 mg 2× a day\s*08:00, 20:00/);
  await button(page, 'Use this plan').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Medicines').getByText('1 of 2 taken')).toBeVisible();
});

test('a rescue dose shows when its symptom is reopened, and is deleted with it', async ({ account, openDevice }) => {
  await seed(account, { Factor: [{ id: 'own', name: 'Benadryl', kind: 'medicine', usualDose: '25 mg' }] });
  const page = await openDevice(account, DEVICE);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Hives' }).click();
  await scaleStep(editor, 'Hives', 4).click();
  await editor.getByRole('checkbox', { name: /Benadryl/ }).click();
  await saveSheet(page);
  await expect(button(page, 'Benadryl: 1 dose')).toBeVisible();

  await button(card(page, 'Symptoms'), /Hives.*10:0|10:0.*Hives/).click();
  await expect(editor.getByRole('checkbox', { name: /Benadryl/ })).toBeChecked();
  await button(editor, 'Delete').click();
  await expect(page.getByText('Deleted: Hives, with its dose of Benadryl').last()).toBeVisible();
  await expect(button(page, 'Benadryl: Not recorded')).toBeVisible();
});

test('a tick that is added again as a medicine becomes one, with its history', async ({ account, openDevice }) => {
  await seed(account, {
    Factor: [{ id: 'tick', name: 'Ketotifen', kind: 'yesNo' }],
    FactorValue: [{ id: `${TODAY}/tick`, dayLogId: TODAY, factorId: 'tick', present: true }],
  });
  const page = await openDevice(account, DEVICE);
  await button(page, 'Add factor').click();
  await page.getByRole('textbox', { name: 'Name your own' }).fill('Ketotifen');
  await page.getByRole('radio', { name: 'Medicine', exact: true }).click();
  await page.getByLabel('Usual dose').fill('1 mg');
  await saveSheet(page);
  await button(page, 'Ketotifen: 1 dose').click();
  await expect(page.getByText(/Ketotifen: dose logged \(1 mg/).last()).toBeVisible();
});

test('a name that reads like a medicine is asked about once', async ({ account, openDevice }) => {
  await seed(account, { Factor: [{ id: 'own', name: 'Forgot DAO', kind: 'yesNo' }] });
  const page = await openDevice(account, { ...DEVICE, path: '/factors/own' });
  await page.getByRole('radio', { name: 'Something else' }).click();
  await expect(page.getByText('Is this a medicine that you take?')).toBeHidden();
  await expect.poll(() => onServer(account, 'Factor')).toMatchObject([{ countsAsMedicine: false }]);
});
