import { readFile } from 'node:fs/promises';
import { TABLE_NAMES } from '#core/schema/tables.js';
import { csvRecords, unzipped, zipped } from '../test/backup/support.js';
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
} from './support/fixtures.js';
import { logMeal } from './support/journal.js';

const FIRST_RELEASE_EXPORT = new URL('../test/fixtures/export-1.0.zip', import.meta.url);

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseFile(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a ZIP file').click();
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/zip' });
}

test('acceptance 11: Full export', async ({ account, openDevice }) => {
  const records = generateJournal({ days: 60 });
  await seed(account, records);
  const page = await openDevice(account);
  await goOffline(page);
  await logMeal(page, 'rice');
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /Export all data/ }).click();

  const downloading = page.waitForEvent('download');
  await button(page, 'Export ZIP').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^histamine-journal-[\d-]{10}\.zip$/);
  const files = await unzipped(await readFile(await download.path()));

  const shown = page.getByRole('list', { name: 'Rows in the export' });
  for (const table of ['User', ...TABLE_NAMES]) {
    const line = shown.getByRole('listitem').filter({ has: page.getByText(`${table}.csv`, { exact: true }) });
    await expect(line).toHaveText(new RegExp(`\\.csv${csvRecords(files[`${table}.csv`]).length}$`));
  }
  expect(csvRecords(files['Meal.csv'])).toHaveLength(records.Meal.length + 1);
  expect(csvRecords(files['User.csv'])).toMatchObject([{ id: account.user.id, subscription: 'trial' }]);
  expect(Object.values(files).join()).not.toContain(account.key);
  await expectAccessible(page);
});

test('a restore refuses a bad file by name, previews a good one, and adds it once', async ({ account, openDevice }) => {
  const bytes = await readFile(FIRST_RELEASE_EXPORT);
  const files = await unzipped(bytes);
  const page = await openDevice(account, { path: '/backup' });

  await chooseFile(page, 'half.zip', bytes.subarray(0, 5000));
  await expect(page.getByRole('alert')).toContainText(/half.zip cannot be restored.*damaged.*Nothing was changed/);

  await chooseFile(page, 'again.zip', await zipped({ 'my export/journal.json': files['journal.json'] }));
  const meals = csvRecords(files['Meal.csv']).length;
  await expect(page.getByRole('list', { name: 'What will be added' })).toContainText(`Meals${meals}`);
  await expectAccessible(page);
  await shrinkScreenAndDoubleText(page);
  await expectNothingSpills(page);
  expect(await onServer(account, 'Meal')).toEqual([]);
  await button(page, 'Restore').click();
  await expect(page.getByText(/\d+ entries restored/)).toBeVisible();
  await expect.poll(() => onServer(account, 'Meal')).toHaveLength(meals);

  await chooseFile(page, 'export.zip', bytes);
  await expect(page.getByText('There is nothing new in this file.')).toBeVisible();
  await expect(button(page, 'Restore')).toBeHidden();
});

test('on the smallest phone, a refusal and the end of a restore are seen without scrolling', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { path: '/backup' });
  await page.setViewportSize({ width: 320, height: 568 });
  await chooseFile(page, 'notes.zip', Buffer.from('notes'));
  await expect(page.getByText('notes.zip cannot be restored')).toBeInViewport({ ratio: 1 });

  await chooseFile(page, 'export.zip', await readFile(FIRST_RELEASE_EXPORT));
  await button(page, 'Restore').click();
  await expect(page.getByText(/\d+ entries restored/)).toBeInViewport({ ratio: 1 });
});
