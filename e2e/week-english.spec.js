import { readFile } from 'node:fs/promises';
import { createClock, startServer } from '../test/support/server.js';
import { enterKey, press } from './support/account.js';
import { expect, test, untilSynced } from './support/fixtures.js';
import { addFoods, card, openMealEditor, openSymptomEditor, saveSheet, scaleStep } from './support/journal.js';

const FIRST_EVENING = '2026-03-04T20:30+01:00';

const button = (scope, name) => scope.getByRole('button', { name });
const pick = (scope, role, name) => scope.getByRole(role, { name, exact: true }).click();
const showsDay = (page, day) => expect(button(page, new RegExp(`\\b${day} Mar.*Open the calendar`))).toBeVisible();

async function logMealAt(page, time, foods, ...choices) {
  const editor = await openMealEditor(page);
  await addFoods(editor, foods);
  for (const choice of choices) await pick(editor, 'radio', choice);
  await editor.getByRole('textbox', { name: 'Time', exact: true }).fill(time);
  await saveSheet(page);
}

async function onboard(page) {
  await page.getByRole('checkbox', { name: 'Histamine intolerance' }).click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await press(page, 'Continue');
  for (const name of ['Alcohol', 'Antihistamine']) await pick(page, 'checkbox', name);
  // Typed, and then left without "Add factor".
  await press(page, 'Add your own');
  await page.getByRole('textbox', { name: 'Name your own' }).fill('Long flight');
  await press(page, 'Continue');
  await press(page, 'Start my journal');
  await untilSynced(page);
}

async function logFlare(page) {
  const editor = await openSymptomEditor(page);
  for (const name of ['Hives', 'Diarrhoea']) {
    await pick(editor, 'checkbox', name);
    await scaleStep(editor, name, 4).click();
  }
  await editor.getByRole('textbox', { name: 'Onset time' }).fill('02:00');
  await pick(editor, 'checkbox', 'Antihistamine');
  await saveSheet(page);
}

let server;
test.beforeAll(async () => (server = await startServer({ clock: createClock(FIRST_EVENING) })));
test.afterAll(() => server.stop());

test('a week in English reaches a second device and a doctor who reads German', async ({ openDevice }) => {
  test.slow();
  const { key } = await (await fetch(`${server.url}/auth/key`, { method: 'POST' })).json();
  const phone = await openDevice(null, { url: server.url, now: FIRST_EVENING });
  const browser = await phone.context().newCDPSession(phone);
  const travelTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
  async function wakeAt(time, day) {
    server.clock.set(time);
    await phone.clock.setSystemTime(time);
    await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await showsDay(phone, day);
  }

  await test.step('the first evening', async () => {
    await travelTo('Europe/Berlin');
    await enterKey(phone, key);
    await press(phone, 'Start a new journal');
    await onboard(phone);
    await logMealAt(phone, '20:00', 'rice, tomatoes');
    await button(phone, 'Alcohol: Not recorded').click();
    await press(phone, 'None of the others');
    await expect(button(phone, /^Long flight: No$/)).toBeVisible();
  });

  await test.step('a flare at 02:00 with a rescue dose, and leftovers for lunch', async () => {
    await wakeAt('2026-03-05T02:10+01:00', 5);
    await logFlare(phone);
    await wakeAt('2026-03-05T13:00+01:00', 5);
    await button(phone.getByRole('group', { name: 'Did it help?' }), 'Yes').click();
    await logMealAt(phone, '12:30', 'rice', 'Leftover');
  });

  await test.step('a day without symptoms, and a forgotten one filled in later', async () => {
    await wakeAt('2026-03-06T21:00+01:00', 6);
    await pick(phone, 'checkbox', 'No symptoms');
    await expect(phone.getByRole('checkbox', { name: 'No symptoms' })).toBeChecked();
    await wakeAt('2026-03-08T09:00+01:00', 8);
    await press(phone, 'Previous day');
    await showsDay(phone, 7);
    await logMealAt(phone, '19:00', 'Grandma’s stew', 'Dinner');
  });

  await test.step('a flight west, and a restaurant when it is already tomorrow at home', async () => {
    await wakeAt('2026-03-09T08:30+01:00', 9);
    await logMealAt(phone, '08:00', 'porridge');
    await travelTo('America/New_York');
    await wakeAt('2026-03-09T20:30-04:00', 9);
    await button(phone, 'Long flight: Not recorded').click();
    const sent = phone.waitForResponse((reply) => reply.ok() && /chicken/.test(reply.request().postData()), {
      timeout: 60_000,
    });
    await logMealAt(phone, '20:00', 'chicken', 'Restaurant');
    await expect(card(phone, 'Meals')).toContainText(/Porridge.*Chicken/);
    await sent;
  });

  const afterTheTrial = '2026-03-19T10:00+01:00';
  server.clock.set(afterTheTrial);
  const tablet = await openDevice(null, { url: server.url, now: afterTheTrial, timezoneId: 'Europe/Berlin' });

  await test.step('a second device, after the trial', async () => {
    await enterKey(tablet, key);
    await expect(button(tablet, /journal stays free/)).toBeVisible();
    await untilSynced(tablet);
    await tablet.goto('/?date=2026-03-05');
    await expect(button(tablet, 'Hives, intensity 4, 02:00')).toBeVisible();
    await expect(button(tablet, 'Antihistamine: 1 dose')).toBeVisible();
    await expect(card(tablet, 'Meals')).toContainText(/Rice.*Leftover/);
    await button(tablet, /^Doctor prep/).click();
    await expect(tablet.getByText('5 of 16 days logged')).toBeVisible();
  });

  await test.step('the summary and the spreadsheet in German', async () => {
    await press(tablet, 'Preview summary');
    await pick(tablet, 'radio', 'Deutsch');
    await pick(tablet, 'switch', 'Day by day');
    const summary = tablet.frameLocator('iframe[title="The summary"]').locator('body');
    for (const words of [
      /1 mit Symptomen, davon 1 schlecht\s*1 bestätigt symptomfrei\s*3 erfasst, ohne Angabe/,
      /5\.\sMärz\s*02:00\s*Haut, Magen-Darm: Quaddeln\s4, Durchfall\s4/,
      /6 Std\. zuvor: Tomate, Reis\s*Faktoren am Vortag: Alkohol\s*Antihistaminikum: half/,
      /Tag für Tag.*Long flight: Ja\s*08:00.*20:00\s*Abendessen\s*Hähnchen; Restaurant/s,
    ]) {
      await expect(summary).toContainText(words);
    }

    const [download] = await Promise.all([tablet.waitForEvent('download'), button(tablet, 'CSV').click()]);
    const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
    expect(rows.sort()).toEqual([
      '2026-03-04;20:00;Mahlzeit;Abendessen;;;"Reis, Tomate";',
      '2026-03-04;;Faktor;Alkohol;1;;Ja;',
      '2026-03-04;;Faktor;Long flight;;;Nein;',
      '2026-03-04;;Medikament;Antihistaminikum;;;Nein;',
      '2026-03-05;02:00;Medikament;Antihistaminikum;;;"Eingenommen; bei Bedarf; half";',
      '2026-03-05;02:00;Symptom;Durchfall;4;Skala 1 bis 5;;',
      '2026-03-05;02:00;Symptom;Quaddeln;4;Skala 1 bis 5;;',
      '2026-03-05;12:30;Mahlzeit;Mittagessen;;;"Reis; Reste";',
      '2026-03-06;;Tag;Keine Symptome;;;;',
      '2026-03-07;19:00;Mahlzeit;Abendessen;;;Grandma’s stew;',
      '2026-03-09;08:00;Mahlzeit;Frühstück;;;Haferbrei;',
      '2026-03-09;20:00;Mahlzeit;Abendessen;;;"Hähnchen; Restaurant";',
      '2026-03-09;;Faktor;Long flight;;;Ja;',
    ]);
  });
});
