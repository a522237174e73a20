import { generateJournal } from '../test/support/generateJournal.js';
import {
  expect,
  expectAccessible,
  expectNothingSpills,
  seed,
  shrinkScreenAndDoubleText,
  test,
} from './support/fixtures.js';

const TODAY = '2026-05-27';
const DEVICE = { now: `${TODAY}T22:00:00Z`, timezoneId: 'UTC', locale: 'de-DE', colorScheme: 'light' };

// Each path with words that show once it has loaded. The other tests check these screens in English and the dark theme.
const SCREENS = {
  factor: {
    '/factors': 'Kaffee',
    '/new-factor': 'Eigener Faktor',
    '/factors/coffee': 'Am selben Tag',
    '/factors/antihistamine': 'Wie oft',
    '/factors/antihistamine/edit': 'Übliche Dosis',
    '/factors/unknown': 'nicht auf diesem Gerät',
    [`/day-factors/${TODAY}`]: 'Kaffee',
    [`/day-factors/${TODAY}/antihistamine`]: 'Notiz',
  },
  doctor: {
    '/doctor': 'Deine Fragen',
    '/doctor/question': 'Deine Frage',
    '/doctor/appointment': 'Bei wem',
    '/doctor/background': 'Geburtsdatum',
    '/doctor/preview': 'Sprache der Übersicht',
  },
};

for (const [feature, screens] of Object.entries(SCREENS)) {
  test(`every ${feature} screen passes axe and fits the smallest phone, in German at double size`, async ({
    account,
    openDevice,
  }) => {
    test.slow();
    await seed(account, generateJournal({ days: 21, endDate: TODAY, locale: 'de' }));
    const page = await openDevice(account, DEVICE);
    for (const [path, words] of Object.entries(screens)) {
      await test.step(path, async () => {
        await page.goto(path);
        await shrinkScreenAndDoubleText(page);
        await expect(page.getByText(words).filter({ visible: true }).last()).toBeVisible();
        await expectNothingSpills(page);
        await expectAccessible(page);
      });
    }
  });
}
