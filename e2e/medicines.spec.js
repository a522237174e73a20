import { shiftDate } from '#core/basics/dates.js';
import { mcasPlans } from '../test/support/journal/regimen.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  onServer,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';
import { addFoods, card, openMealEditor, saveSheet, sheet } from './support/journal.js';

const DAY = '2026-05-27';
const NEXT_DAY = shiftDate(DAY, 1);

const clockAt = (time, date = DAY) => ({ now: `${date}T${time}:00Z`, timezoneId: 'UTC' });
const onCard = (page, name) => card(page, 'Medicines').getByRole('button', { name }).first();

const doseLines = (date, rounds) =>
  Object.entries(rounds)
    .flatMap(([time, ids]) => ids.split(' ').map((id) => `${date} ${time} ${id}`))
    .sort();
const expectStored = (account, lines) =>
  expect
    .poll(async () =>
      (await onServer(account, 'Dose')).map((dose) => `${dose.dayLogId} ${dose.time} ${dose.factorId}`).sort(),
    )
    .toEqual(lines);

test.beforeEach(({ account }) => seed(account, mcasPlans(shiftDate(DAY, -30))));

test('13 doses take six taps through the day, at the time of taking or else as planned', async ({
  account,
  openDevice,
}) => {
  await seed(account, {
    Symptom: [{ id: 'tired', dayLogId: DAY, type: 'fatigue', intensity: 3, onset: '07:00' }],
    Meal: [{ id: 'lunch', dayLogId: DAY, type: 'lunch', time: '13:30', source: 'manual' }],
  });
  const page = await openDevice(account, clockAt('07:10'));
  expect((await card(page, 'Medicines').boundingBox()).height).toBeLessThanOrEqual(250);
  const taps = {
    '07:10': 'Before breakfast',
    '08:05': '08:00',
    '13:50': 'Before lunch',
    '18:20': 'Before dinner',
    '22:10': '20:00',
    '22:11': '22:00',
  };
  for (const [time, round] of Object.entries(taps)) {
    await page.clock.setFixedTime(clockAt(time).now);
    await onCard(page, new RegExp(`^${round}: 0 of`)).click();
    await expect(onCard(page, new RegExp(`^${round}: (\\d) of \\1 taken`))).toBeVisible();
  }
  await expect(page.getByText('13 of 13 taken')).toBeVisible();
  await expect(page.getByText(/for a symptom|Did it help/)).toHaveCount(0);
  await expectStored(
    account,
    doseLines(DAY, {
      '07:10': 'cromolyn daosin',
      '08:05': 'cetirizine famotidine',
      '13:15': 'cromolyn daosin',
      '18:20': 'cromolyn daosin',
      '20:00': 'cetirizine famotidine',
      '22:11': 'cromolyn ketotifen montelukast',
    }),
  );
});

test('they take two taps next morning, each at its planned time', async ({ account, openDevice }) => {
  const page = await openDevice(account, clockAt('06:30', NEXT_DAY));
  await page.getByRole('button', { name: 'Previous day' }).click();
  await onCard(page, 'All taken').click();
  await expectStored(
    account,
    doseLines(DAY, {
      '07:15': 'cromolyn daosin',
      '08:00': 'cetirizine famotidine',
      '12:15': 'cromolyn daosin',
      '18:15': 'cromolyn daosin',
      '20:00': 'cetirizine famotidine',
      '22:00': 'cromolyn ketotifen montelukast',
    }),
  );
});

test('one dose is skipped and one changed, and "all taken" leaves those and the later ones alone', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, clockAt('11:00'));
  await onCard(page, /Skip or change/).click();
  await card(page, '08:00').getByRole('radio', { name: 'Skipped' }).first().click();
  await card(page, '08:00')
    .getByRole('button', { name: /Famotidine/ })
    .click();
  await sheet(page).getByLabel('Taken at').fill('23:55');
  await expect(sheet(page).getByText('This time has not come yet.')).toBeVisible();
  await sheet(page).getByLabel('Taken at').fill('09:40');
  await sheet(page).getByLabel('Amount').fill('40 mg');
  await saveSheet(page);
  await expect(page.getByRole('button', { name: /Famotidine 40 mg\s*09:40 · 1 of 2/ })).toBeVisible();
  await expectAccessible(page);
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await onCard(page, 'All taken so far').click();
  await expectStored(account, doseLines(DAY, { '07:15': 'cromolyn daosin', '09:40': 'famotidine' }));
  await expectNothingSpills(page);
});

test('the evening’s doses, taken after midnight, leave the next evening’s open', async ({ account, openDevice }) => {
  const late = { factorId: 'ketotifen', startsOn: DAY, kind: 'scheduled', slots: [{ key: '22:00', time: '23:00' }] };
  await seed(account, { MedicinePlan: [{ id: `ketotifen/${DAY}`, ...late }] });
  const page = await openDevice(account, clockAt('00:10', NEXT_DAY));
  await page.clock.setFixedTime(clockAt('00:10', NEXT_DAY).now);
  const lastNight = card(page, 'Last night’s doses');
  await lastNight.getByRole('button', { name: /^23:00: 0 of 1/ }).click();
  await expect(lastNight.getByRole('button', { name: /^23:00: 1 of 1/ })).toBeVisible();
  await expect(onCard(page, /^23:00: 0 of 1/)).toBeVisible();
  await expectStored(account, doseLines(NEXT_DAY, { '00:10': 'ketotifen' }));
  await expectAccessible(page);
});

test('a meal offers its medicines, and its drink answers a factor', async ({ account, openDevice }) => {
  await seed(account, { Factor: [{ id: 'coffee', name: 'Coffee', kind: 'count' }] });
  const page = await openDevice(account, clockAt('13:00'));
  await page.clock.setFixedTime(clockAt('13:00').now);
  const editor = await openMealEditor(page);
  await addFoods(editor, 'rice, big oat latte');
  await editor.getByRole('checkbox', { name: 'Daosin 1 capsule' }).click();
  await saveSheet(page);
  await expect(onCard(page, /^Before lunch: 1 of 2/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Coffee: In a meal' })).toBeVisible();
  await expectStored(account, doseLines(DAY, { '12:45': 'daosin' }));
});
