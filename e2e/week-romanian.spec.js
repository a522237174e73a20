import ro from '../src/shared/copy/ro.js';
import { drawMenu } from '../test/support/drawMenu.js';
import { createClock, startServer } from '../test/support/server.js';
import { press } from './support/account.js';
import { expect, test as base, untilSynced } from './support/fixtures.js';
import { choosePhoto } from './support/foods.js';
import { card, sheet } from './support/journal.js';
import { expectOnlyLanguageOf } from './support/language.js';

const { account, assistant, common, doctor, foods, journal, meals, medicines, menus, reintroductions, terms } = ro;
const ROMANIAN = { locale: 'ro-RO', timezoneId: 'Europe/Bucharest', colorScheme: 'light' };
const inBucharest = (time) => new Date(`${time}+02:00`);
const START = inBucharest('2026-02-02T19:00');

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find a fixture's dependencies
  backend: async ({}, use) => {
    const server = await startServer({ clock: createClock(START) });
    await use(server);
    await server.stop();
  },
});

const control = (scope, role, name) => scope.getByRole(role, { name }).first();
const tap = (scope, role, name) => control(scope, role, name).click();
const expectRomanian = (page) => expectOnlyLanguageOf(ro, page);

/** Waits for a text, and checks the language of the screen that shows it. */
async function expectScreen(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expectRomanian(page);
}

async function save(page) {
  await expectRomanian(page);
  await tap(sheet(page), 'button', common.save);
  await sheet(page).waitFor({ state: 'hidden' });
}

async function eat(page, typed, freshness) {
  await press(page, meals.add);
  const search = control(sheet(page), 'textbox', meals.search);
  await search.fill(typed);
  await search.press('Enter');
  if (freshness) await tap(sheet(page), 'radio', terms.freshness[freshness]);
  await save(page);
}

test('a week in Romanian, from Welcome to the doctor', async ({ backend, openDevice }) => {
  test.slow();
  let page = await openDevice(null, { ...ROMANIAN, url: backend.url, now: START });
  async function openAt(time) {
    backend.clock.set(inBucharest(time));
    await page.context().clock.setSystemTime(inBucharest(time));
    await page.goto('/');
    await untilSynced(page);
  }

  const key = await test.step('Monday evening: a key, three steps and dinner', async () => {
    await expectScreen(page, account.welcome.title);
    await press(page, account.welcome.key);
    await press(page, account.key.create);
    const shown = await page.getByText(/^(\w{4}\s){7}\w{4}$/).textContent();
    await tap(page, 'checkbox', account.key.saved);
    await press(page, common.continue);
    await tap(page, 'checkbox', terms.condition.hit);
    await tap(page, 'checkbox', account.onboarding.consent.title);
    await expectRomanian(page);
    await press(page, common.continue);
    await tap(page, 'checkbox', terms.factor.antihistamine);
    await expectRomanian(page);
    await press(page, common.continue);
    await expectScreen(page, account.onboarding.reminders.title);
    await press(page, account.onboarding.finish);
    await eat(page, 'sarmale cu mamaliga, vin rosu');
    await expect(card(page, meals.card)).toContainText('Sarmale, Mămăligă, Vin roșu');
    return shown;
  });

  await test.step('Tuesday: a flare at 02:00 with a rescue dose, and leftovers', async () => {
    await openAt('2026-02-03T02:00');
    await press(page, journal.symptom.add);
    await tap(sheet(page), 'checkbox', terms.symptom.hives);
    await tap(sheet(page), 'radio', '4 din 5');
    await tap(card(sheet(page), medicines.rescue.label), 'checkbox', terms.factor.antihistamine);
    await save(page);
    await expect(card(page, journal.symptom.card)).toContainText(/Urticarie.*02:0\d/);
    await openAt('2026-02-03T13:00');
    await eat(page, 'ciorbă de perișoare, paine', 'leftover');
    await expect(card(page, meals.card)).toContainText(terms.freshness.leftover);
  });

  await test.step('Thursday: no symptoms, Wednesday filled in, and a test begun', async () => {
    await openAt('2026-02-05T20:00');
    await tap(page, 'checkbox', terms.measure.noSymptoms);
    await press(page, journal.previousDay);
    await expectScreen(page, common.yesterday);
    await eat(page, 'piept de pui, orez');

    await tap(page, 'tab', common.tabs.Foods);
    await control(page, 'textbox', foods.search.label).fill('rosii');
    await tap(page, 'button', /^Roșii/);
    await expectScreen(page, foods.basis.listed);
    await press(page, foods.detail.test);
    await expectScreen(page, reintroductions.start.warningTitle);
    await press(page, reintroductions.start.action);
    await tap(page, 'radio', /^Da$/);
    await tap(page, 'radio', '1 din 5');
    await press(page, reintroductions.checkIn.save);
    await expectScreen(page, 'Consumat, reacție 1 din 5');
  });

  await test.step('Saturday: a restaurant', async () => {
    await openAt('2026-02-07T19:30');
    await tap(page, 'button', journal.scanMenu);
    const menu = [
      ['Piept de pui', 'orez și dovlecei', '38 lei'],
      ['Sarmale', 'cu smântână', '42 lei'],
      ['Miel la cuptor', 'cartofi, spanac', '59 lei'],
    ];
    await choosePhoto(page, menus.camera, await drawMenu(menu));
    await expect(card(page, 'Miel la cuptor')).toContainText('De evitat: spanac.', { timeout: 60_000 });
    await tap(card(page, 'Piept de pui'), 'checkbox', menus.add);
    await expect(control(card(page, 'Piept de pui'), 'checkbox', menus.add)).toBeChecked();
    await expectRomanian(page);

    await press(page, common.back);
    await tap(page, 'tab', common.tabs.Assistant);
    await control(page, 'textbox', assistant.yourQuestion).fill('pot sa mananc papanasi?');
    await press(page, assistant.send);
    await expectScreen(page, /^Papanași: .*de evitat/);
    await tap(page, 'tab', common.tabs.Today);
    await untilSynced(page);
  });

  await test.step('Sunday: a second device, after a flight to New York', async () => {
    const now = inBucharest('2026-02-08T22:00');
    backend.clock.set(now);
    page = await openDevice(null, { ...ROMANIAN, timezoneId: 'America/New_York', url: backend.url, now });
    await press(page, account.welcome.key);
    await control(page, 'textbox', account.key.label).fill(key.toLowerCase());
    await press(page, account.signIn);
    await tap(page, 'button', /^marți, 3 februarie/);
    await expect(card(page, journal.symptom.card)).toContainText(/Urticarie.*02:0\d/);

    await tap(page, 'tab', common.tabs.Insights);
    await expectScreen(page, 'Ai notat 5 din 7 zile.');
    await tap(page, 'tab', common.tabs.Today);
    await press(page, journal.backToToday);
    await tap(page, 'button', reintroductions.due.verdict);
    await tap(page, 'radio', terms.verdict.moderate);
    await press(page, reintroductions.verdict.save);
    await expectScreen(page, reintroductions.past);
  });

  await test.step('after the trial: the paywall, and a summary for a doctor who reads German', async () => {
    await openAt('2026-02-18T18:00');
    await tap(page, 'button', journal.scanMenu);
    await expectScreen(page, ro.subscription.paywall.locked.menuScan);
    await press(page, common.back);
    await tap(page, 'button', journal.doctorPrep);
    await expectScreen(page, doctor.questions.title);
    await press(page, doctor.openPreview);
    await tap(page, 'radio', 'Deutsch');
    await expect(page.frameLocator('iframe').locator('body')).toContainText(/Quaddeln[^]*Rotwein/);
    await expectRomanian(page);
  });
});
