import { dayAt } from '../test/support/doctor/handwritten.js';
import { DEVICE, FLUSHING, HEADACHE, LAST_DAY, button, fourWeeks, summaryIn } from './support/doctor.js';
import { expect, expectAccessible, onServer, seed, test } from './support/fixtures.js';
import { saveSheet } from './support/journal.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a test result and a diagnosis are entered, corrected and printed as typed', async ({ account, openDevice }) => {
  await seed(account, fourWeeks().records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor' });
  await button(page, /^Test results/).click();
  await button(page, 'Add a result').click();
  await button(page, 'Tryptase').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Value').fill('11,4');
  await button(page, 'µg/l').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await field(page, 'How long after it began').fill('soon');
  await expect(page.getByRole('alert')).toContainText('Type minutes or hours');
  await expectAccessible(page);
  await field(page, 'How long after it began').fill('1 h 30');
  await saveSheet(page);

  await button(page, /Tryptase: 11,4 µg\/l.*90 min after/).click();
  await field(page, 'Laboratory’s range').fill('<11');
  await saveSheet(page);
  await expect
    .poll(() => onServer(account, 'TestResult'))
    .toMatchObject([
      { date: dayAt(LAST_DAY), value: '11,4', range: '<11', duringEpisode: true, minutesAfterOnset: 90 },
    ]);

  await button(page, 'Back').click();
  await button(page, /^About you/).click();
  await field(page, 'Other diagnoses').fill('Asthma');
  await saveSheet(page);
  await button(page, 'Preview summary').click();
  for (const text of ['Asthma', '11,4 µg/l', '<11']) await expect(summaryIn(page)).toContainText(text);
});

test('a visit keeps its printed questions, and takes answers after the next visit', async ({ account, openDevice }) => {
  const journal = fourWeeks();
  for (const [day, who] of [
    [19, 'GP'],
    [LAST_DAY, 'Allergist'],
    [LAST_DAY + 2, 'Dietitian'],
  ]) {
    journal.add('Appointment', { date: dayAt(day), with: who });
  }
  await seed(account, journal.records);
  const page = await openDevice(account, { ...DEVICE, path: '/doctor' });
  await page.getByRole('radio', { name: 'Since last visit' }).click();
  await button(page, 'Preview summary').click();
  await button(page, 'Print or save PDF').click();
  await expect.poll(async () => (await onServer(account, 'Printout')).length).toBe(1);

  const later = await openDevice(account, { ...DEVICE, now: `${dayAt(LAST_DAY + 2)}T18:00:00Z`, path: '/doctor' });
  await button(later, /Allergist/).click();
  await expect(later.getByText('Printed on 29 Mar 2026, covering 21 Mar 2026 – 29 Mar 2026.')).toBeVisible();
  await expect(field(later, `Answer to: ${HEADACHE}`)).toHaveCount(0);
  await field(later, `Answer to: ${FLUSHING}`).fill('Not rosacea.');
  await saveSheet(later);
  await button(later, /Allergist.*1 answer noted/).click();
  await expect(field(later, `Answer to: ${FLUSHING}`)).toHaveValue('Not rosacea.');
});
