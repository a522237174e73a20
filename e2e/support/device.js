import { randomInt } from 'node:crypto';
import { storedSessionFor } from './session.js';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, colorScheme: 'dark', locale: 'en-GB' };

/** Playwright's options for a phone-sized browser, signed in if given an account from `signUp`. */
export function phoneOptions(url, account, overrides) {
  const localStorage = Object.entries(account ? storedSessionFor(account) : {}).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    ...PHONE,
    baseURL: url,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    // Each device counts as its own address behind a proxy, so that tests do not share a sign-in limit.
    extraHTTPHeaders: {
      'x-forwarded-for': `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`,
    },
    ...overrides,
  };
}

const SYNCED = /^(Synced|Synchronisiert|Sincronizat)$/;

export const untilSynced = (page, timeout = 60_000) => page.getByRole('button', { name: SYNCED }).waitFor({ timeout });

/** Waits until the app is stored for offline use, as it is moments after a first visit. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

/** The smallest phone, with the reader's text size doubled. */
export async function shrinkScreenAndDoubleText(page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
}
