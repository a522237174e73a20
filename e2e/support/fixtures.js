import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { MISSING_WORDING } from '#core/wording/missingWording.js';
import { toSyncOps } from '../../test/support/generateJournal.js';
import { startServer } from '../../test/support/server.js';
import { phoneOptions, untilSynced } from './device.js';

export { goOffline, shrinkScreenAndDoubleText, untilSynced } from './device.js';
export { expect };

export const test = base.extend({
  /** The real backend, serving the built app. Make accounts with `server.signUp()`. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find a fixture's dependencies
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** An onboarded account with an empty journal. */
  account: async ({ server }, use) => use(await server.signUp()),

  /**
   * `openDevice(account, options)` opens the app in a browser of its own, and waits until it has synced.
   * Without an account it opens Welcome. Options are Playwright's, and: `path`, opened after syncing; `url` of another
   * server; `now`, at which the device's clock starts; `synced: false`, not to wait.
   * The test fails if a page throws, lacks a wording key, or asks any other origin for anything.
   */
  openDevice: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (account, { url = server.url, path, now, synced = Boolean(account), ...options } = {}) => {
      const context = await browser.newContext(phoneOptions(url, account, options));
      contexts.push(context);
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on('request', (request) => {
        if (/^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== url)
          faults.push(`requested ${request.url()}`);
      });
      context.on('console', (message) => {
        if (message.text().startsWith(MISSING_WORDING)) faults.push(message.text());
        // The server's policy stops a request to another origin before it is made, so the attempt has to count too.
        if (/Content Security Policy/.test(message.text())) faults.push(message.text());
      });
      if (now) await context.clock.setSystemTime(now);
      const page = await context.newPage();
      await page.goto('/');
      if (synced) await untilSynced(page);
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Stores records by table, such as those of `generateJournal`, in the account on the server. */
export async function seed(account, records) {
  const results = await account.push(toSyncOps(records));
  expect(results.filter(({ ok }) => !ok)).toEqual([]);
}

/** The account's live records of one table, as the server holds them. */
export async function onServer(account, table) {
  const { rows } = await account.pull();
  return rows
    .filter((row) => row.table === table && row.op === 'upsert')
    .map(({ rowId, payload }) => ({ id: rowId, ...payload }));
}

// Polled, since a press's ripple or a fading sheet is briefly wider or paler than it ends up.
const eventuallyEmpty = (read) => expect.poll(read, { timeout: 45_000 }).toEqual([]);

export const expectAccessible = (page) =>
  eventuallyEmpty(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map((node) => `${node.html} ${node.failureSummary}`).join('\n')}`,
    );
  });

/** No text or control on screen reaches past its right edge. */
export const expectNothingSpills = (page) =>
  eventuallyEmpty(() =>
    page.evaluate(() =>
      [...document.querySelectorAll(':is([role=main], [role=dialog]) :is([dir], [role], input, textarea)')]
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
        .map((element) => element.outerHTML.slice(0, 300)),
    ),
  );
