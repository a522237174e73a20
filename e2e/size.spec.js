import { expect, test } from './support/fixtures.js';
import { kilobytesBeforeToday } from './support/scripts.js';

test('at most 597 KB of JavaScript load before Today', async ({ account, openDevice }) => {
  const kilobytes = await kilobytesBeforeToday(await openDevice(account, { serviceWorkers: 'block' }));
  expect(kilobytes).toBeGreaterThan(0);
  expect(kilobytes).toBeLessThanOrEqual(597);
});
