import { readFile } from 'node:fs/promises';
import { dayAt, handwritten, offsets } from '../../test/support/doctor/handwritten.js';
import { saveSheet } from './journal.js';

export const LAST_DAY = 27;
export const DEVICE = { now: `${dayAt(LAST_DAY)}T10:00:00Z`, timezoneId: 'UTC' };
export const HEADACHE = 'I have frequent headaches. What should we check?';
export const FLUSHING = 'I flush often. What should we check?';

/** Four weeks that raise the questions on headache and flushing, with an entry from this morning. */
export function fourWeeks() {
  const journal = handwritten({ name: 'Zelda Test' });
  offsets(6, 5).forEach((day) => journal.symptom(day, 'headache', 3));
  offsets(4, 2, 20).forEach((day) => journal.symptom(day, 'flushing'));
  journal.meal(LAST_DAY, '07:30', ['rice', 'red-wine'], { note: 'Käse, brânză, 50 µg' });
  journal.log(0, { sleepHours: 7.5, menstruating: true });
  return journal;
}

export const button = (page, name) => page.getByRole('button', { name });
export const summaryIn = (page) => page.frameLocator('iframe[title="The summary"]').locator('body');
const questionList = (page) => page.getByRole('group', { name: 'Your questions' });
export const listed = (page) => questionList(page).getByRole('button');

export async function addQuestion(page, text) {
  await button(page, 'Add your own question').click();
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
  await saveSheet(page);
}

export async function downloadCsv(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'CSV').click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
