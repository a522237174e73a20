import { shiftDate } from '../core/basics/dates.js';
import { addMcasRegimen } from '../test/support/journal/regimen.js';
import { threePhaseJournal } from '../test/support/journal/threePhaseDiet.js';
import { press } from './support/account.js';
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
import { card } from './support/journal.js';

const TODAY = '2026-06-17';
const now = new Date(`${TODAY}T12:00`);
const row = (page, name) => page.getByRole('button', { name });

test('phases are free, are added offline, show on Today and sync', async ({ account, openDevice }) => {
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account, { now });
  await goOffline(page);
  await row(page, /^Diet phases/).click();
  await expect(page.getByText('No phase yet')).toBeVisible();
  await press(page, 'Add a phase');
  await page.getByLabel('First day').fill(shiftDate(TODAY, -4));
  await expectAccessible(page);
  await press(page, 'Save');

  await press(page, 'Add a phase');
  await page.getByRole('radio', { name: 'A change of my own' }).click();
  await expect(page.getByText('Give your change a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('No gluten');
  await press(page, 'Save');
  await expect(card(page, 'Now').getByRole('button')).toHaveText([/^Avoidance/, /^No gluten.*day 1$/]);
  await press(page, 'Back');
  await expect(row(page, 'Avoidance · day 5 of 14 · 1 more')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => onServer(account, 'Phase'), { timeout: 30_000 }).toHaveLength(2);
});

test('after its 14 days, avoidance shows its counts and leads on to the test phase', async ({
  account,
  openDevice,
}) => {
  const records = threePhaseJournal({ days: 42, endDate: shiftDate(TODAY, -1) });
  await seed(account, records);
  const page = await openDevice(account, { now });
  const suggestion = row(page, /^Avoidance · day 15.*doctor or dietitian/);
  await card(page, 'Stress').waitFor();
  await expect(suggestion).toBeInViewport({ ratio: 1 });
  await suggestion.click();
  await press(page, 'Go on to the test phase');
  await press(page, 'Save');

  const badDays = (daysAgo) => {
    const dates = records.DayLog.map(({ date }) => date).filter(
      (date) => date >= shiftDate(TODAY, -daysAgo) && date < shiftDate(TODAY, 14 - daysAgo),
    );
    const bad = dates.filter((date) => records.Symptom.some((one) => one.dayLogId === date && one.intensity >= 4));
    return `${bad.length} of ${dates.length}`;
  };
  await expect(page.getByRole('img', { name: `Bad days: ${badDays(28)} before, ${badDays(14)} since.` })).toBeVisible();
  await expect(card(page, 'Before and since')).toContainText('17 Jun: Test phase began');
  await expectAccessible(page);
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  await press(page, 'Back');
  await expect(row(page, 'Test phase · day 1 of 42')).toBeVisible();
});

test('the diet date of release 1.0 is a phase that can be removed', async ({ account, openDevice }) => {
  await seed(account, { Profile: [{ id: 'me', dietSince: shiftDate(TODAY, -29) }] });
  const page = await openDevice(account, { now });
  await press(page, 'Restricted diet · day 30');
  await expect(page.getByText('Too little to compare')).toBeVisible();
  await press(page, 'Remove this phase');
  await expect.poll(() => onServer(account, 'Profile')).toMatchObject([{ dietSince: null }]);
  await expect(row(page, /^Restricted diet/)).toBeHidden();
});

test('a medicine’s page compares around its change of dose, and names what else changed', async ({
  account,
  openDevice,
}) => {
  await seed(account, addMcasRegimen(threePhaseJournal({ days: 61, endDate: TODAY })));
  const panel = card(await openDevice(account, { now, path: '/factors/cromolyn' }), 'Before and since');
  await expect(
    panel.getByRole('radio', { name: '18 May: Cromolyn changed to 200 mg 4× a day (before: 100 mg)' }),
  ).toBeChecked();
  await expect(panel).toContainText('The 30 days before (18 Apr – 17 May)');
  await expect(panel).toContainText('8 May: Ketotifen started');
  await panel.getByRole('radio', { name: /Cromolyn started/ }).click();
  await expect(panel).toContainText('Too little to compare');
});
