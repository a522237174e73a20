import { untilSynced } from './device.js';

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const openSettings = (page) => press(page, 'Settings');

/** From Welcome. */
export async function enterKey(page, key) {
  await press(page, 'Continue with a private key');
  await page.getByRole('textbox', { name: 'Private key' }).fill(key);
  await press(page, 'Sign in');
}

export async function answerOnboarding(page) {
  await page.getByRole('checkbox', { name: 'Histamine intolerance' }).click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await press(page, 'Continue');
  await page.getByText('Step 2 of 3').waitFor();
  await press(page, 'Continue');
  await press(page, 'Start my journal');
}

export const finishOnboarding = (page) => answerOnboarding(page).then(() => untilSynced(page));

/** Whether any of the origin's files, or its localStorage, holds this text. */
export const deviceHolds = (page, text) =>
  page.evaluate(async (wanted) => {
    async function textOf(entry) {
      const snapshot = await entry.getFile();
      // A snapshot cannot be read once the app has written to its file.
      return snapshot
        .text()
        .catch((error) => (error.name === 'NotReadableError' ? textOf(entry) : Promise.reject(error)));
    }
    async function holds(entry) {
      if (entry.kind === 'file') return (await textOf(entry)).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return JSON.stringify(localStorage).includes(wanted) || holds(await navigator.storage.getDirectory());
  }, text);
