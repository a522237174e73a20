import { shiftDate } from '#core/basics/dates.js';
import { changesForChoices } from '#core/factors/index.js';
import { generateJournal } from '../test/support/generateJournal.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  goOffline,
  onServer,
  seed,
  shrinkScreenAndDoubleText,
  test,
  untilSynced,
} from './support/fixtures.js';
import { card, openSymptomEditor, saveSheet, scaleStep, sheet } from './support/journal.js';

const TODAY = '2026-05-27';
const DEVICE = { now: `${TODAY}T10:00:00Z`, timezoneId: 'UTC' };

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const tile = (page, name) => button(card(page, 'Factors'), name);
const tracking = (account, ...chosen) =>
  seed(account, { Factor: changesForChoices(chosen).map(({ rowId, fields }) => ({ id: rowId, ...fields })) });
const ANTIHISTAMINE = { name: 'Antihistamine', kind: 'medicine', usualDose: '10 mg' };

async function undo(page, notice) {
  await expect(page.getByRole('alert').filter({ hasText: notice })).toBeVisible();
  await button(page, 'Undo').click();
}

async function makeFactor(page, name, kind) {
  await tile(page, 'Add factor').click();
  await sheet(page).getByRole('textbox', { name: 'Name your own' }).fill(name);
  await sheet(page).getByRole('radio', { name: kind }).click();
  await saveSheet(page);
}

test('a factor made on Today, even offline on two devices, has one page on the second', async ({
  account,
  openDevice,
}) => {
  const phone = await openDevice(account, DEVICE);
  // The later spelling wins, so the tablet's clock is well ahead.
  const tablet = await openDevice(account, { ...DEVICE, now: `${TODAY}T11:00:00Z` });
  await goOffline(phone);
  await goOffline(tablet);
  await makeFactor(phone, 'Saună', 'Count');
  await makeFactor(tablet, 'SAUNA', 'Count');
  await tile(phone, 'Saună: Not recorded').dblclick();
  await expect(tile(phone, 'Saună: 2×')).toBeVisible();

  for (const device of [phone, tablet]) {
    await device.context().setOffline(false);
    await untilSynced(device);
  }
  await expect(tile(tablet, 'SAUNA: 2×')).toBeVisible();
  expect(await onServer(account, 'Factor')).toHaveLength(1);

  await goOffline(tablet);
  await tile(tablet, /Edit details/).click();
  await button(tablet, 'History and settings').click();
  await button(tablet, /SAUNA\s*Count/).click();
  await expect(tablet.getByText('1 of 1 recorded day')).toBeVisible();
  await expect(card(tablet, 'The same day').getByText('Too early to say')).toBeVisible();
  await expectAccessible(tablet);
});

test('one tap records each kind, one more answers the rest, and Undo takes a tap back', async ({
  account,
  openDevice,
}) => {
  await tracking(account, 'coffee', 'heat', 'pollen', ANTIHISTAMINE, { name: 'Noise', kind: 'scale' }, 'alcohol');
  const page = await openDevice(account, DEVICE);
  await tile(page, 'Coffee: Not recorded').click();
  await tile(page, 'Coffee: 1×').click();
  await undo(page, 'Coffee: 2×');
  await tile(page, 'Heat: Not recorded').click();
  await tile(page, 'Antihistamine: Not recorded').click();
  await scaleStep(page, 'Noise', 4).click();
  await tile(page, 'None of the others').click();
  await undo(page, '2 factors set to No');
  await expect(tile(page, 'Pollen: Not recorded')).toBeVisible();
  await tile(page, 'None of the others').click();

  for (const state of ['Coffee: 1×', 'Heat: Yes', 'Pollen: No', 'Antihistamine: 1 dose', 'Alcohol: No']) {
    await expect(tile(page, state)).toBeVisible();
  }
  await expect(scaleStep(page, 'Noise', 4)).toBeChecked();
  await expectAccessible(page);
  await expect.poll(() => onServer(account, 'Dose')).toMatchObject([{ amount: '10 mg', rescue: false }]);
});

test('the editor names a bad count, reads 0,5 and keeps a note through a restart', async ({ account, openDevice }) => {
  await tracking(account, 'coffee');
  const page = await openDevice(account, { ...DEVICE, path: `/day-factors/${TODAY}` });
  await button(page, /^Coffee/).click();
  const count = sheet(page).getByRole('textbox', { name: 'How many' });
  await count.fill('-1');
  await expect(sheet(page).getByText('This cannot be less than 0.')).toBeVisible();
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await expectAccessible(page);

  await count.fill('0,5');
  await sheet(page).getByLabel('Time (optional)').fill('08:15');
  await sheet(page).getByRole('textbox', { name: 'Note' }).fill('Decaf');
  await button(sheet(page), 'Close').click();
  await expectAccessible(page);
  await button(page, /^Coffee/).click();
  await expect(count).toHaveValue('0,5');
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();
  await page.goto(`/day-factors/${TODAY}`);
  await button(page, /^Coffee/).click();
  await saveSheet(page);
  await expect
    .poll(() => onServer(account, 'FactorValue'))
    .toMatchObject([{ present: true, amount: 0.5, time: '08:15', note: 'Decaf' }]);
});

test('a rescue dose is logged with its symptom and rated later', async ({ account, openDevice }) => {
  await tracking(account, ANTIHISTAMINE);
  const page = await openDevice(account, DEVICE);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Hives' }).click();
  await scaleStep(editor, 'Hives', 4).click();
  await editor.getByRole('checkbox', { name: /Antihistamine/ }).click();
  await saveSheet(page);

  await tile(page, /Edit details/).click();
  await button(page, /10 mg · Rescue/).click();
  await card(page, 'Dose 1').getByRole('radio', { name: 'Yes' }).click();
  await button(sheet(page), 'Add another dose').click();
  await card(page, 'Dose 2').getByRole('textbox', { name: 'Amount' }).fill('5 mg');
  await expectAccessible(page);
  await saveSheet(page);
  const doses = async () => (await onServer(account, 'Dose')).map((dose) => [dose.amount, dose.rescue, dose.helped]);
  await expect
    .poll(async () => (await doses()).sort())
    .toEqual([
      ['10 mg', true, true],
      ['5 mg', false, undefined],
    ]);
});

test('reordering, renaming, archiving and restoring keep the history', async ({ account, openDevice }) => {
  const yesterday = shiftDate(TODAY, -1);
  await tracking(account, 'coffee', 'heat');
  await seed(account, {
    FactorValue: [{ id: `${yesterday}/heat`, dayLogId: yesterday, factorId: 'heat', present: true }],
  });
  const page = await openDevice(account, { ...DEVICE, path: '/factors' });
  await button(page, 'Reorder').click();
  await button(page, 'Move Heat up').click();
  await expect(button(page, 'Move Heat up')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, /^Heat/).click();
  await button(page, 'Edit').click();
  const name = sheet(page).getByRole('textbox', { name: 'Name' });
  for (const [typed, reason] of [
    ['kaffee', /Another factor/],
    ['x'.repeat(31), /limit is 30/],
  ]) {
    await name.fill(typed);
    await name.press('Enter');
    await expect(sheet(page).getByText(reason)).toBeVisible();
  }
  await name.fill('Hot room');
  await saveSheet(page);
  await button(page, 'Archive').click();
  await expect(button(page, 'Track again')).toBeVisible();

  await page.goto('/');
  await expect(tile(page, /^Coffee/)).toBeVisible();
  await expect(tile(page, /^Hot room/)).toBeHidden();
  await button(page, 'Previous day').click();
  await expect(tile(page, 'Hot room: Yes')).toBeVisible();
  await makeFactor(page, 'HOT ROOM', 'Count');
  await expect(page.getByText('Hot room is back on Today, with its history.').last()).toBeVisible();
});

test('a real pattern stands out on its page after the trial has ended', async ({ account, openDevice }) => {
  await seed(account, generateJournal({ days: 365, endDate: TODAY, sensitiveTo: ['alcohol'] }));
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account, { ...DEVICE, path: '/factors/alcohol' });
  await expect(card(page, 'The same day').getByText('Stands out')).toBeVisible();
  await expect(card(page, 'The same day').getByRole('img', { name: /with alcohol: \d+ of \d+/ })).toBeVisible();
});

test('a remedy that was made as a tick says on its page why it is not compared', async ({ account, openDevice }) => {
  await tracking(account, { name: 'Cetirizine', kind: 'yesNo' });
  const page = await openDevice(account, { ...DEVICE, path: '/factors' });
  await button(page, /^Cetirizine/).click();
  await expect(page.getByText('Doses of a medicine are not compared')).toBeVisible();
  await expect(page.getByText('Reactions with and without it')).toBeHidden();
});

test('thirty factors with long names fit the smallest phone at double text size', async ({ account, openDevice }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Nahrungsergänzungsmittel Nr ${index}`);
  await tracking(account, ...names.map((name) => ({ name, kind: 'yesNo' })));
  const page = await openDevice(account, DEVICE);
  await shrinkScreenAndDoubleText(page);
  await tile(page, `${names[29]}: Not recorded`).click();
  await tile(page, 'None of the others').click();
  await expect(tile(page, /: No$/)).toHaveCount(29);
  await expectNothingSpills(page);
});

test('a double tap on a painkiller is one rescue dose, and Today asks only whether it helped', async ({
  account,
  openDevice,
}) => {
  await tracking(account, 'painkiller');
  const page = await openDevice(account, DEVICE);
  await tile(page, 'Painkiller: Not recorded').dblclick();
  const followUp = page.getByRole('group', { name: 'Did it help?' });
  await expect(followUp).toBeVisible();
  await expectAccessible(page);
  await button(followUp, 'No').click();
  await expect(followUp).toBeHidden();
  await expect.poll(() => onServer(account, 'Dose')).toMatchObject([{ rescue: true, helped: false }]);
});

test('a link to a day ahead adds nothing, and one with a broken date opens today', async ({ account, openDevice }) => {
  await tracking(account, 'coffee');
  const page = await openDevice(account, DEVICE);
  for (const path of ['', '/coffee']) {
    await page.goto(`/day-factors/${shiftDate(TODAY, 1)}${path}`);
    await expect(page.getByText('This day has not begun')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Yes', exact: true })).toHaveCount(0);
  }
  await page.goto('/day-factors/2026-02-31/coffee');
  await sheet(page).getByRole('radio', { name: 'Yes' }).click();
  await saveSheet(page);
  await expect.poll(() => onServer(account, 'FactorValue')).toMatchObject([{ dayLogId: TODAY, present: true }]);
});
