import { expect, expectAccessible, goOffline, onServer, seed, test, untilSynced } from './support/fixtures.js';
import { card, openSymptomEditor, saveSheet, scaleStep } from './support/journal.js';

const at = (time) => ({ now: `2027-03-${time}:00Z`, timezoneId: 'UTC' });
const button = (scope, name) => scope.getByRole('button', { name });

async function reopenAt(page, time) {
  await page.context().clock.setSystemTime(at(time).now);
  await page.reload();
}

test('a symptom that is still going is asked about each day, and ends as one entry with its length', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, at('08T18:00'));
  const symptoms = card(page, 'Symptoms');
  const editor = await openSymptomEditor(page);
  await editor.getByRole('checkbox', { name: 'Headache' }).click();
  await scaleStep(editor, 'Headache', 4).click();
  await editor.getByLabel('Onset time').fill('17:00');
  await editor.getByRole('radio', { name: 'Still going' }).click();
  await editor.getByRole('textbox', { name: 'Note' }).fill('behind the left eye');
  await saveSheet(page);

  await reopenAt(page, '09T09:00');
  await expect(symptoms).toContainText('Is it over?');
  await expect(symptoms.getByRole('checkbox', { name: 'No symptoms' })).toBeHidden();
  await button(symptoms, /^Still going/).click();
  await expect(button(page, '9 March 2027: worst intensity 4')).toBeVisible();
  await expect(symptoms).not.toContainText('Is it over?');

  await reopenAt(page, '10T09:00');
  await button(symptoms, 'It’s over').click();
  await expectAccessible(page);
  await button(symptoms, 'During the night').click();
  await symptoms.getByRole('checkbox', { name: 'No symptoms' }).click();
  await expect(button(page, '10 March 2027: No symptoms')).toBeVisible();
  await expect
    .poll(() => onServer(account, 'Symptom'))
    .toMatchObject([{ dayLogId: '2027-03-08', durationMinutes: 34 * 60, ongoing: null, note: 'behind the left eye' }]);

  await button(page, 'Previous day').click();
  await expect(button(symptoms, 'Headache, intensity 4, since 8 Mar, 34 h, behind the left eye')).toBeVisible();
  await expect(symptoms.getByRole('checkbox', { name: 'No symptoms' })).toBeHidden();
});

test('"Same as yesterday" stores what it shows, once from two devices', async ({ account, openDevice }) => {
  const yesterday = { dayLogId: '2027-03-08', onset: '00:00', allDay: true };
  await seed(account, {
    Symptom: [
      { id: 'a', ...yesterday, type: 'fatigue', intensity: 3, note: 'only that day' },
      { id: 'b', ...yesterday, type: 'other', label: 'Ringing ears', intensity: 2 },
      { id: 'c', dayLogId: '2027-03-08', type: 'hives', intensity: 4, onset: '14:00' },
    ],
  });
  const pages = [await openDevice(account, at('09T20:00')), await openDevice(account, at('09T20:00'))];
  for (const page of pages) {
    await goOffline(page);
    await button(page, 'Same as yesterday Fatigue 3, Ringing ears 2 · all day').click();
    await expect(button(page, 'Fatigue, intensity 3, all day')).toBeVisible();
    await expect(button(page, 'Same as yesterday')).toBeHidden();
  }
  for (const page of pages) {
    await page.context().setOffline(false);
    await untilSynced(page);
  }
  const repeated = (await onServer(account, 'Symptom')).filter(({ dayLogId }) => dayLogId === '2027-03-09');
  expect(repeated.map(({ type, intensity, allDay, note }) => [type, intensity, allDay, note]).sort()).toEqual([
    ['fatigue', 3, true, undefined],
    ['other', 2, true, undefined],
  ]);
});

test('a quick symptom is approximate until one more tap says when it began', async ({ account, openDevice }) => {
  const page = await openDevice(account, at('08T20:05'));
  const symptoms = card(page, 'Symptoms');
  await button(symptoms, 'Flushing').click();
  await expect(symptoms).toContainText('about 20:05');
  await scaleStep(symptoms, 'Flushing', 3).click();
  await expect(button(symptoms, 'Flushing, intensity 3, about 20:05')).toBeVisible();
  await expect.poll(() => onServer(account, 'Symptom')).toMatchObject([{ onset: '20:05', approximate: true }]);

  await symptoms.getByRole('radio', { name: '19:30' }).click();
  await expect.poll(() => onServer(account, 'Symptom')).toMatchObject([{ onset: '19:30', approximate: false }]);

  await button(symptoms, 'Itching').click();
  await symptoms.getByRole('radio', { name: 'All day' }).click();
  await scaleStep(symptoms, 'Itching', 2).click();
  await expect(button(symptoms, 'Itching, intensity 2, all day')).toBeVisible();
});
