import { LANGUAGES } from '#core/schema/choices.js';
import { expect, test } from './support/fixtures.js';
import { kilobytesBeforeToday } from './support/scripts.js';

for (const locale of LANGUAGES) {
  test(`at most 505 KB of JavaScript load before Today in ${locale}`, async ({ server, openDevice }) => {
    const account = await server.signUp({ profile: { locale } });
    const kilobytes = await kilobytesBeforeToday(await openDevice(account, { locale, serviceWorkers: 'block' }));
    expect(kilobytes).toBeGreaterThan(0);
    expect(kilobytes).toBeLessThanOrEqual(505);
  });
}
