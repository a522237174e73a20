import Papa from 'papaparse';
import { dayAt, handwritten, offsets } from '../test/support/doctor/handwritten.js';
import {
  DEVICE,
  FLUSHING,
  HEADACHE,
  LAST_DAY,
  addQuestion,
  button,
  downloadCsv,
  fourWeeks,
  listed,
  summaryIn,
} from './support/doctor.js';
import {
  expect,
  expectAccessible,
  goOffline,
  onServer,
  seed,
  shrinkScreenAndDoubleText,
  test,
  untilSynced,
} from './support/fixtures.js';
import { saveSheet } from './support/journal.js';

test('three taps lead from Today to the print dialog, offline and after the trial', async ({ account, openDevice }) => {
  await seed(account, fourWeeks().records);
  await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
  const page = await openDevice(account, DEVICE);
  await goOffline(page);
  // A headless browser has no print dialog, but it still announces the print to the page being printed.
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target: frame }) =>
        frame.contentWindow?.addEventListener('beforeprint', () => {
          window.printed = { title: document.title, text: frame.contentDocument.body.textContent };
        }),
      true,
    ),
  );

  await button(page, /^Doctor prep/).click();
  await button(page, 'Preview summary').click();
  await expect(summaryIn(page)).toContainText('I recorded a headache on 6 of 10 logged days.');
  await button(page, 'Print or save PDF').click();

  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toEqual({ title: `symptom-summary-${dayAt(0)}-${dayAt(LAST_DAY)}`, text: await summaryIn(page).textContent() });
});

test('the switches and the language hold in the preview and the CSV, and are remembered', async ({
  account,
  openDevice,
}) => {
  const journal = fourWeeks();
  journal.add('Question', { text: 'Is wine a problem?', position: 1 });
  await seed(account, journal.records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor/preview' });
  await page.getByRole('switch', { name: 'Day by day' }).click();
  await expect(summaryIn(page)).toContainText(/Zelda Test.*Is wine a problem.*Menstruating.*Red wine.*brânză/s);
  await expect(page.getByText('has not finished syncing')).toHaveCount(0);
  await expectAccessible(page);
  expect((await downloadCsv(page)).text).toContain(
    `${dayAt(LAST_DAY)},07:30,Meal,Lunch,,,"Rice, Red wine","Käse, brânză, 50 µg"`,
  );

  for (const name of ['Name', 'Cycle', 'Alcohol', 'Notes']) await page.getByRole('switch', { name }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, 'Back').click();
  await button(page, /^Doctor prep/).click();
  await button(page, 'Preview summary').click();
  await expect(summaryIn(page)).toContainText('Symptomübersicht');
  await page.reload();

  await expect(page.getByText('1 of your questions is left out')).toBeVisible();
  await button(page, 'Check your words first').click();
  await button(page, 'Looks right').click();
  await expect(summaryIn(page)).toContainText(/Symptomübersicht.*Tag für Tag/s);
  const { name, text } = await downloadCsv(page);
  expect(name).toBe(`Symptomuebersicht-${dayAt(0)}-${dayAt(LAST_DAY)}.csv`);
  expect(text).toMatch(/^\ufeffDatum;Uhrzeit;/);
  expect(text + (await summaryIn(page).textContent())).not.toMatch(/Zelda|wine|wein|Periode|brânză/i);
});

test('625 entries, some not yet synced, are 625 rows, and the preview says that syncing is unfinished', async ({
  account,
  openDevice,
}) => {
  const journal = handwritten();
  offsets(624).forEach((index) => journal.symptom(index % 14, 'itching'));
  journal.log(0, {});
  await seed(account, journal.records);
  const page = await openDevice(account, DEVICE);
  await goOffline(page);
  await button(page, 'Add a symptom').click();
  await page.getByRole('checkbox', { name: 'Hives' }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /3 of 5/ })
    .click();
  await saveSheet(page);

  await button(page, /^Doctor prep/).click();
  await button(page, 'Preview summary').click();
  await expect(page.getByText('has not finished syncing')).toBeVisible();
  const { data } = Papa.parse((await downloadCsv(page)).text, { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(625);
  expect(data.at(-1)).toMatchObject({ Date: dayAt(LAST_DAY), Entry: 'Hives', Value: '3' });
});

test('questions are picked, dismissed, added, edited and reordered, and the summary follows', async ({
  account,
  openDevice,
}) => {
  await seed(account, fourWeeks().records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor' });
  await button(page, `Ask this: ${HEADACHE}`).click();
  await button(page, `Dismiss: ${FLUSHING}`).click();
  await expect(button(page, `Ask this: ${FLUSHING}`)).toHaveCount(0);
  await addQuestion(page, 'Can I <b>travel</b>?');

  await listed(page).first().click();
  await page.getByRole('textbox', { name: 'Your question' }).fill('Is it migraine?');
  await expectAccessible(page);
  await saveSheet(page);
  await button(page, 'Show 1 more').click();
  await button(page, `Ask this: ${FLUSHING}`).click();
  await button(page, 'Reorder').click();
  await button(page, 'Move up: Can I <b>travel</b>?').click();
  await button(page, 'Done').click();
  await expect(listed(page)).toHaveText([/travel/, /Is it migraine\?I recorded a headache on 6/, /I flush often/]);
  await expectAccessible(page);

  await button(page, 'Preview summary').click();
  await expect(summaryIn(page)).toContainText(/1\. Can I <b>travel<\/b>\? 2\. Is it migraine\?.*3\. I flush often/);
});

test('a suggestion picked on two offline devices is one question on both', async ({ account, openDevice }) => {
  await seed(account, fourWeeks().records);
  const devices = [await openDevice(account, DEVICE), await openDevice(account, DEVICE)];
  for (const [index, page] of devices.entries()) {
    await goOffline(page);
    await button(page, /^Doctor prep/).click();
    await button(page, `Ask this: ${HEADACHE}`).click();
    await addQuestion(page, `Own question ${index}`);
  }
  for (const page of devices) await page.context().setOffline(false);
  await expect.poll(async () => (await onServer(account, 'Question')).length).toBe(3);

  for (const page of devices) {
    await page.goto('/');
    await untilSynced(page);
    await button(page, /^Doctor prep/).click();
    await expect(listed(page)).toHaveText([/frequent headaches/, /Own question/, /Own question/]);
  }
});

test('answers stay with their appointment, and an unanswered question carries over', async ({
  account,
  openDevice,
}) => {
  const journal = fourWeeks();
  ['headache', 'flushing'].forEach((topic, position) => journal.add('Question', { topic, position }));
  await seed(account, journal.records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor' });

  await button(page, 'Add an appointment').click();
  await page.getByLabel('Date', { exact: true }).fill(dayAt(19));
  await page.getByRole('textbox', { name: 'Who with' }).fill('Allergy clinic');
  await page.getByRole('textbox', { name: `Answer to: ${HEADACHE}` }).fill('Keep a note of sleep.');
  await expectAccessible(page);
  await saveSheet(page);
  await expect(listed(page)).toHaveText([/I flush often.*Still open from 21 Mar/]);

  await page.getByRole('radio', { name: 'Since last visit' }).click();
  await expect(page.getByText('21 Mar 2026 – 29 Mar 2026 · 6 of 9 days logged')).toBeVisible();
  await button(page, /Allergy clinic.*1 answer noted/).click();
  await expect(page.getByRole('textbox', { name: `Answer to: ${HEADACHE}` })).toHaveValue('Keep a note of sleep.');
  await button(page, 'Delete appointment').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Since last visit' })).toHaveCount(0);
  await expect(listed(page)).toHaveCount(1);
});

test('the background survives a restart, is checked, and heads the summary on the smallest screen', async ({
  account,
  openDevice,
}) => {
  await seed(account, fourWeeks().records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor/background' });
  await page.getByRole('textbox', { name: 'Allergies' }).fill('Penicillin');
  await page.getByLabel('Birth date', { exact: true }).fill('2088-04-12');
  await expect(page.getByRole('alert')).toHaveText('This date is in the future.');
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  // Opening the sheet again reads the draft from the disk, so the restart cannot overtake its write.
  await button(page, 'Close').click();
  await button(page, /^Doctor prep/).click();
  await button(page, /^About you/).click();
  await expect(page.getByRole('alert')).toHaveText('This date is in the future.');
  await page.goto('/doctor/background');
  await shrinkScreenAndDoubleText(page);
  await page.getByLabel('Birth date', { exact: true }).fill('1988-04-12');
  await saveSheet(page);
  await button(page, /^Doctor prep/).click();
  await button(page, 'Preview summary').click();
  await expect(summaryIn(page)).toContainText(/Born 12 Apr 1988.*Allergies: Penicillin/s);
  await expect(button(page, 'Print or save PDF')).toBeInViewport({ ratio: 1 });
});

test('reversed, empty, future and endless dates get a message instead of a document', async ({
  account,
  openDevice,
}) => {
  await seed(account, fourWeeks().records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor' });
  await page.getByRole('radio', { name: 'Pick dates' }).click();
  const attempts = [
    [dayAt(9), dayAt(8), 'The first date is after the last one.'],
    [dayAt(0), dayAt(LAST_DAY + 1), 'The last date is in the future.'],
    ['1926-01-01', dayAt(8), 'A summary covers at most 10 years.'],
    [dayAt(1), dayAt(4), 'Nothing is logged on these dates.'],
  ];
  for (const [from, to, message] of attempts) {
    await page.getByLabel('From', { exact: true }).fill(from);
    await page.getByLabel('To', { exact: true }).fill(to);
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Preview summary')).toBeDisabled();
  }
});

test('an empty journal has nothing to share, also when the preview is opened by its address', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/doctor/preview' });
  await expect(page.getByText('Nothing is logged on these dates.')).toBeVisible();
  await expect(button(page, 'CSV')).toBeDisabled();
});
