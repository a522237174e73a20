import { offsets } from '../test/support/doctor/handwritten.js';
import { DEVICE, LAST_DAY, button, downloadCsv, fourWeeks, summaryIn } from './support/doctor.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  onServer,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';

const PREVIEW = { ...DEVICE, path: '/doctor/preview' };
const word = (page, name) => page.getByRole('checkbox', { name });
const flip = (page, name) => page.getByRole('switch', { name }).click();

test('own words are checked before sharing, and the choices hold on another device', async ({
  account,
  openDevice,
}) => {
  const journal = fourWeeks();
  journal.meal(20, '19:00', ['rice', ...['G&T', 'Hugo', 'the usual at Joe’s'].map((freeText) => ({ freeText }))]);
  journal.meal(21, '19:00', [{ freeText: 'Hugo' }], { note: 'Quarrel' });
  journal.symptom(20, 'other', 4, '20:00', { label: 'Umflături ale buzelor' });
  await seed(account, journal.records);
  const page = await openDevice(account, PREVIEW);
  for (const name of ['Day by day', 'Alcohol']) await flip(page, name);
  await button(page, 'Check your words first').click();
  await expect(word(page, /^G&T/)).toBeChecked();
  await expect(page.getByRole('group', { name: 'Allergies and emergency signs' })).toContainText('Umflături');
  await expectAccessible(page);
  await word(page, /^Hugo/).click();
  await word(page, /Joe/).click();
  await button(page, 'Looks right').click();
  await expect(summaryIn(page)).toContainText('Hugo');
  await expect(summaryIn(page)).not.toContainText(/G&T|Joe|Quarrel/);
  await expect.poll(async () => (await onServer(account, 'WordChoice')).length).toBe(5);

  const tablet = await openDevice(account, PREVIEW);
  await flip(tablet, 'Alcohol');
  await expect(button(tablet, /^Your own words/)).toContainText('3 left out');
  expect((await downloadCsv(tablet)).text).toContain('"Rice, Hugo"');
});

test('the CSV of hundreds of typed meals waits for one look at their words', async ({ account, openDevice }) => {
  const journal = fourWeeks();
  offsets(200).forEach((n) =>
    journal.meal(n % LAST_DAY, '12:00', [{ freeText: `${n + 50} g rice with ${n % 50 ? 'carrots' : 'Zwirbelix'}` }]),
  );
  await seed(account, journal.records);
  const page = await openDevice(account, PREVIEW);
  await flip(page, 'Alcohol');
  await button(page, /^Your own words/).waitFor();
  await button(page, 'CSV').click();
  await button(page, 'Looks right, go on').click();
  await shrinkScreenAndDoubleText(page);
  await word(page, /^Zwirbelix/).click();
  await expectNothingSpills(page);
  await button(page, 'Looks right').click();
  const { text } = await downloadCsv(page);
  expect([text.match(/carrots/g).length, text.includes('Zwirbelix')]).toEqual([196, false]);
});

test('for a doctor of another language, the list shows what stays untranslated', async ({ account, openDevice }) => {
  const journal = fourWeeks();
  journal.add('Question', { text: 'May I fly?', position: 1 });
  await seed(account, journal.records);
  const page = await openDevice(account, PREVIEW);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, /1 shared untranslated/).click();
  const untranslated = page.getByRole('group', { name: 'Shared as typed, not translated' });
  await expect(untranslated).toContainText('May I fly?');
  await page.getByRole('radio', { name: 'CSV' }).click();
  await expect(untranslated).toContainText('brânză');
});
