import { shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { demoJournal } from '../scripts/lib/demoJournal.js';
import { generateJournal } from '../test/support/generateJournal.js';
import { repeated, writtenRecords } from '../test/support/writtenJournal.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  goOffline,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';

const BAD = { meals: { '13:00': ['rice', 'tomato'] }, bad: '15:00', sleepHours: 7, stress: 2 };
const FINE = { meals: { '13:00': ['rice'] }, noSymptoms: true, sleepHours: 7, stress: 2 };

// A Wednesday.
const TODAY = '2026-03-18';
const now = new Date(`${TODAY}T12:00`);

const untilToday = (days) => writtenRecords(shiftDate(TODAY, 1 - days.length), days);
const card = (page, name) => page.getByRole('group', { name });

test('acceptance 9: insufficient data', async ({ account, openDevice }) => {
  await seed(account, untilToday([FINE, FINE, FINE, null]));
  const page = await openDevice(account, { now });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByText('Insufficient data')).toBeVisible();
  await expect(page.getByText('Log 4 days to see patterns')).toBeVisible();
  await expect(page.getByText('3 of 4 days logged')).toBeVisible();
  await expectAccessible(page);

  // The fourth day shows the report at once, with no server.
  await goOffline(page);
  await page.getByRole('button', { name: 'Log today' }).click();
  await page.getByRole('checkbox', { name: 'No symptoms' }).click();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByText('You logged 4 of 4 days.')).toBeVisible();
  await expect(page.getByText('Insufficient data')).toBeHidden();
});

test('Insights gives charts, and the counts behind each finding', async ({ account, openDevice }) => {
  await seed(account, untilToday(repeated(6, BAD, FINE, { ...FINE, sleepHours: 5, stress: 5 }, FINE)));
  const page = await openDevice(account, { now, path: '/insights' });

  await expect(page.getByText('What stands out: Tomato.')).toBeVisible();
  const counts =
    'A reaction followed 6 of 6 meals with tomato, and 0 of 18 without; mostly headache, after about 2 hours.';
  await expect(card(page, 'Tomato')).toContainText(counts);
  await expect(page.getByRole('img', { name: /^Symptom trend\. .+: 4, Bad day/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Sleep and symptoms\. .+: 5/ })).toBeVisible();
  await expect(card(page, 'Stress and symptoms')).toContainText('Your stress averaged 2.8 out of 5.');
  await expectAccessible(page);

  await card(page, 'Tomato').getByRole('button').click();
  await expect(page.getByRole('heading', { name: 'Tomato', level: 1 })).toBeVisible();
  await expect(page.getByText(counts).last()).toBeVisible();
  await page.getByRole('button', { name: 'Show 1 more' }).click();
  const meals = page.getByRole('button', { name: /Rice, Tomato Reaction: Headache 4 of 5, after about 2 hours/ });
  await expect(meals).toHaveCount(6);
  await expectAccessible(page);
  await meals.last().click();
  await expect(page).toHaveURL(/2026-02-23/);
});

test('the demo opens on its trigger, and the assistant says the same', async ({ account, openDevice }) => {
  await seed(account, demoJournal(TODAY));
  const page = await openDevice(account, { now, path: '/insights' });
  await expect(page.getByRole('radio', { name: 'All time' })).toBeChecked();
  const counts = await card(page, /^Tomato$/)
    .getByText(/^A reaction followed/)
    .textContent();
  await expect(page.getByRole('heading', { name: 'Looks tolerated' })).toBeVisible();

  await page.getByRole('tab', { name: 'Assistant' }).click();
  await page.getByRole('textbox').fill('What are my triggers?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(`Tomato: ${counts} Stands out.`)).toBeVisible();
});

test('a finding opens its factor on the same range, with the same comparison', async ({ account, openDevice }) => {
  const days = repeated(9, { doses: { painkiller: '09:00' }, bad: '15:00' }, FINE, FINE, FINE, FINE);
  await seed(account, { ...untilToday(days), Factor: [catalogueFactor('painkiller')] });
  const page = await openDevice(account, { now, path: '/insights' });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  const counts = 'A reaction came on 6 of 6 days with a dose before any symptom, and on 0 of 21 without such a dose';
  await expect(card(page, 'Painkiller')).toContainText(counts);
  await card(page, 'Painkiller').getByRole('button').click();
  await expect(card(page, 'The same day')).toContainText(counts);
  await page.getByRole('radio', { name: 'All time' }).last().click();
  await expect(card(page, 'The same day')).toContainText('on 9 of 9 days');
});

test("a week on screen says what the server's report says, and paging stops at both ends", async ({
  account,
  openDevice,
}) => {
  const periodStart = '2026-03-09';
  await seed(account, writtenRecords(shiftDate(periodStart, -1), [FINE, ...repeated(3, BAD, FINE)]));
  const { body: report } = await account.request('POST', '/reports/generate', { kind: 'weekly', periodStart });
  const page = await openDevice(account, { now, path: '/insights' });

  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByText('You logged 6 of 7 days.').waitFor();
  expect(report.text).toContain('You logged 6 of 7 days.');
  const tomato = page.getByRole('button', { name: /^Tomato/ });
  expect(report.text).toContain(await tomato.getByText('Eaten before').textContent());
  await expect(page.getByRole('heading', { name: 'Could be chance' })).toBeVisible();

  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('1 of 4 days logged')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  await page.getByRole('button', { name: 'Next week' }).click();
  await tomato.waitFor();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByText('This week so far')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('a full report in German fits the smallest phone with doubled text', async ({ account, openDevice }) => {
  await seed(account, generateJournal({ endDate: TODAY, days: 80, trigger: 'tomato', locale: 'de' }));
  const page = await openDevice(account, { now, path: '/insights', colorScheme: 'light' });
  await page.getByText(/^Du hast \d+ von \d+ Tagen erfasst/).waitFor();
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  await expectAccessible(page);
});

test('after the trial Insights shows the paywall, and still leads to doctor prep', async ({ account, openDevice }) => {
  await seed(account, untilToday(repeated(5, FINE)));
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account, { path: '/insights' });
  await page.getByRole('button', { name: /^Doctor prep/ }).waitFor();
  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Doctor prep/ }).click();
  await expect(page.getByRole('heading', { name: 'Doctor prep', level: 1 })).toBeVisible();
});
