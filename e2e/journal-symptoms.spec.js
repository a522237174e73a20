import { expect, goOffline, onServer, test } from './support/fixtures.js';
import { card, openSymptomEditor, saveSheet, scaleStep, sheet } from './support/journal.js';

test('acceptance 2: symptom validation', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Headache' }).click();
  await expect(editor.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(editor).toContainText('Choose an intensity for “Headache”');

  await scaleStep(editor, 'Headache', 3).click();
  await saveSheet(page);
  await expect(card(page, 'Symptoms').getByRole('button', { name: 'Headache, intensity 3' })).toBeVisible();
});

test('several symptoms each keep their intensity, and a named one is offered again', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await card(page, 'Symptoms').getByRole('checkbox', { name: 'No symptoms' }).click();
  await expect.poll(() => onServer(account, 'DayLog')).toMatchObject([{ noSymptoms: true }]);

  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Hives' }).click();
  await editor.getByRole('checkbox', { name: 'Other' }).click();
  await editor.getByRole('textbox', { name: 'Name of the symptom' }).fill('Ringing ears ');
  await scaleStep(editor, 'Hives', 4).click();
  await scaleStep(editor, 'Ringing ears', 2).click();
  await editor.getByRole('radio', { name: '3 h' }).click();
  await saveSheet(page);

  const saved = async () => (await onServer(account, 'Symptom')).sort((a, b) => a.intensity - b.intensity);
  await expect.poll(saved).toMatchObject([
    { type: 'other', label: 'Ringing ears', intensity: 2, durationMinutes: 180 },
    { type: 'hives', intensity: 4, durationMinutes: 180 },
  ]);
  expect((await onServer(account, 'DayLog'))[0].noSymptoms).toBeNull();
  await openSymptomEditor(page);
  await expect(editor.getByRole('checkbox', { name: 'Ringing ears' })).toBeVisible();
});

test('a symptom is edited, deleted and brought back from another day', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const symptoms = card(page, 'Symptoms');
  await symptoms.getByRole('button', { name: 'Itching', exact: true }).click();
  await scaleStep(symptoms, 'Itching', 2).click();

  await symptoms.getByRole('button', { name: 'Itching, intensity 2' }).click();
  await sheet(page).getByRole('radio', { name: 'Nausea' }).click();
  await scaleStep(sheet(page), 'Nausea', 5).click();
  await saveSheet(page);

  const nausea = symptoms.getByRole('button', { name: 'Nausea, intensity 5' });
  await nausea.click();
  await sheet(page).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Deleted: Nausea')).toBeVisible();
  await expect(nausea).toBeHidden();
  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(nausea).toBeVisible();
});

test('a past day asks when the symptom began', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.getByRole('button', { name: 'Previous day' }).click();
  await card(page, 'Symptoms').getByRole('button', { name: 'Headache', exact: true }).click();
  await scaleStep(sheet(page), 'Headache', 4).click();
  await expect(sheet(page).getByRole('button', { name: 'Save' })).toBeDisabled();
  await sheet(page).getByRole('radio', { name: 'Afternoon' }).click();
  await saveSheet(page);
  await expect.poll(() => onServer(account, 'Symptom')).toMatchObject([{ onset: '15:30', approximate: true }]);
});

test('an emergency sign brings urgent-care advice at once, offline too', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await goOffline(page);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Throat swelling' }).click();
  await expect(editor.getByRole('alert')).toContainText('Seek urgent care now: call 112');
  await expect(editor.getByRole('button', { name: 'Call 112' })).toBeInViewport();
});

test('an emergency sign typed as another symptom brings the same advice', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Other' }).click();
  const name = editor.getByRole('textbox', { name: 'Name of the symptom' });
  await name.pressSequentially('tongue is swollen');
  await expect(editor.getByRole('button', { name: 'Call 112' })).toBeInViewport();
  await expect(name).toHaveValue('tongue is swollen');
  await name.fill('Ringing ears');
  await expect(editor.getByRole('button', { name: 'Call 112' })).toBeHidden();

  await name.fill('swollen lips after kiwi');
  await scaleStep(editor, 'kiwi', 3).click();
  await saveSheet(page);
  await expect(card(page, 'Symptoms').getByRole('button', { name: 'Call 112' })).toBeVisible();
});

test('at 02:00 a tapped symptom shows its scale, and one that began before midnight goes on yesterday', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-10T02:00:00Z', timezoneId: 'UTC' });
  await page.setViewportSize({ width: 390, height: 700 });
  const symptoms = card(page, 'Symptoms');
  await symptoms.getByRole('button', { name: 'Hives' }).click();
  await expect(scaleStep(symptoms, 'Hives', 4)).toBeInViewport({ ratio: 1 });
  await symptoms.getByRole('radio', { name: 'Before midnight' }).click();
  await scaleStep(symptoms, 'Hives', 4).click();
  await expect(page.getByText('Added to yesterday: Hives')).toBeVisible();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(symptoms.getByRole('button', { name: 'Hives, intensity 4, Late evening' })).toBeVisible();
});

test('a symptom left unsaved in the morning does not pass for "Now" in the evening', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-10T08:00:00Z', timezoneId: 'UTC' });
  const editor = await openSymptomEditor(page);
  const now = editor.getByRole('radio', { name: 'Now' });
  await editor.getByRole('checkbox', { name: 'Headache' }).click();
  await now.click();
  await page.keyboard.press('Escape');
  await page.getByText('Unsaved symptom').waitFor();

  await page.context().clock.setSystemTime('2027-03-10T19:00:00Z');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(editor.getByLabel('Onset time')).toHaveValue(/^08:0/);
  await expect(now).not.toBeChecked();
  await now.click();
  await expect(editor.getByLabel('Onset time')).toHaveValue(/^19:0/);
  await expect(now).toBeChecked();
});

test('a symptom begun on the wrong day is moved before it is saved', async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: '2027-03-10T08:00:00Z', timezoneId: 'UTC' });
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Hives' }).click();
  await scaleStep(editor, 'Hives', 4).click();
  await editor.getByRole('button', { name: 'Move a day earlier' }).click();
  await expect(editor.getByRole('button', { name: 'Save' })).toBeDisabled();
  await editor.getByRole('radio', { name: 'Late evening' }).click();
  await saveSheet(page);
  await expect(page.getByText('Added to Tue 9 Mar: Hives')).toBeVisible();
  await expect.poll(() => onServer(account, 'Symptom')).toMatchObject([{ dayLogId: '2027-03-09', onset: '22:00' }]);
});

test('a symptom just after midnight is one of now, though the evening is still on screen', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { now: '2027-03-09T20:00:00Z', timezoneId: 'UTC' });
  await page.context().clock.setSystemTime('2027-03-09T23:57:00Z');
  await scaleStep(page, 'Energy', 2).click();
  await expect(scaleStep(page, 'Energy', 2)).toBeChecked();
  await page.context().clock.setSystemTime('2027-03-10T00:00:00Z');
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();

  await card(page, 'Symptoms').getByRole('button', { name: 'Hives' }).click();
  await scaleStep(page, 'Hives', 4).click();
  await expect.poll(() => onServer(account, 'Symptom')).toMatchObject([{ dayLogId: '2027-03-10', onset: '00:00' }]);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the picker folds the rare symptoms, and "Other" needs a name, which leads to a listed one', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Other' }).click();
  await expect(editor.getByRole('checkbox', { name: 'Cough' })).toBeHidden();
  await scaleStep(editor, 'Other', 3).click();
  await expect(editor.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(editor).toContainText('Type the symptom’s name');

  const name = editor.getByRole('textbox', { name: 'Name of the symptom' });
  await name.fill('mig');
  await editor.getByRole('button', { name: 'Migraine' }).click();
  await expect(scaleStep(editor, 'Migraine', 3)).toBeChecked();
  await editor.getByRole('checkbox', { name: 'Other' }).click();
  await name.fill('tummy ache');
  await expect(editor).toContainText('This is saved as “Abdominal pain”');
  await scaleStep(editor, 'tummy ache', 2).click();
  await editor.getByRole('button', { name: 'More symptoms' }).click();
  await expect(editor.getByRole('checkbox', { name: 'Cough' })).toBeVisible();
  await saveSheet(page);
  const types = async () => (await onServer(account, 'Symptom')).map(({ type }) => type).sort();
  await expect.poll(types).toEqual(['abdominalPain', 'migraine']);
});
