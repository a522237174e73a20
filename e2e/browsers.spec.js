// Chromium stands in for Safari and Firefox here: each test gives it the trait that matters.
import { appendFile, cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startServer } from '../test/support/server.js';
import { press } from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { card, logMeal, openMealEditor } from './support/journal.js';

async function reloadWith(page, trait, argument) {
  await page.addInitScript(trait, argument);
  await page.reload();
}

test('a private window says that it cannot keep a journal, before any account is made', async ({ openDevice }) => {
  const page = await openDevice();
  await reloadWith(page, () => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('Refused', 'SecurityError'));
  });
  await expect(page.getByRole('heading', { name: 'This window cannot keep your journal' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  await expectAccessible(page);
});

test('only a Safari tab that may be erased suggests the Home Screen, until dismissed', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const advice = page.getByText('Add the journal to your Home Screen');
  async function reloadAs(browser) {
    const trait = ({ standalone, persists }) => {
      navigator.standalone = standalone;
      navigator.storage.persist = async () => persists;
    };
    await reloadWith(page, trait, browser);
    await card(page, 'Meals').waitFor();
  }

  for (const safe of [
    { persists: false },
    { standalone: true, persists: false },
    { standalone: false, persists: true },
  ]) {
    await reloadAs(safe);
    await expect(advice).toBeHidden();
  }

  await reloadAs({ standalone: false, persists: false });
  await expect(advice).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Show my key');
  await expect(page).toHaveURL(/my-key/);
  await page.goBack();
  await press(page, 'Got it');
  await expect(advice).toBeHidden();
  await page.reload();
  await card(page, 'Meals').waitFor();
  await expect(advice).toBeHidden();
});

test('Save stays above a keyboard that lies over the page, and zooming moves nothing', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const editor = await openMealEditor(page);
  const boxOf = (name) => editor.getByRole('button', { name, exact: true }).boundingBox();
  const showOnly = (visible) =>
    page.evaluate((values) => {
      for (const [name, value] of Object.entries(values))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    }, visible);
  const atRest = await boxOf('Save');

  for (const pageTop of [0, 200]) {
    await showOnly({ height: 500, pageTop, scale: 1 });
    const save = await boxOf('Save');
    expect(save.y + save.height).toBeLessThanOrEqual(pageTop + 500);
    expect((await boxOf('Close')).y).toBeGreaterThanOrEqual(pageTop);
  }

  for (const scale of [2, 1]) {
    await showOnly({ height: page.viewportSize().height / scale, pageTop: 0, scale });
    expect(await boxOf('Save')).toEqual(atRest);
  }
});

async function publishNextRelease(webRoot) {
  await appendFile(join(webRoot, 'index.html'), '<meta name="next-release">');
  const worker = join(webRoot, 'sw.js');
  await writeFile(worker, (await readFile(worker, 'utf8')).replace(/(?<="index\.html",revision:")\w+/, 'next'));
}

test('a new release is offered, also after a reload, and installing it keeps the journal', async ({
  openDevice,
}, testInfo) => {
  const webRoot = testInfo.outputPath('dist');
  await cp('dist', webRoot, { recursive: true });
  const server = await startServer({ webRoot });
  try {
    const page = await openDevice(await server.signUp(), { url: server.url });
    const offer = page.getByText('A new version is ready');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await logMeal(page, 'rice');
    await expect(offer).toBeHidden();

    await publishNextRelease(webRoot);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(offer).toBeVisible();
    await page.reload();
    await expect(offer).toBeVisible();
    await expectAccessible(page);
    const otherTab = await page.context().newPage();
    await otherTab.goto('/');
    await otherTab.getByText('Your journal is open in another tab').waitFor();

    await press(page, 'Update now');
    for (const tab of [page, otherTab]) await expect(tab.locator('meta[name=next-release]')).toBeAttached();
    await otherTab.close();
    await expect(card(page, 'Meals')).toContainText('Rice');
    await expect(offer).toBeHidden();
  } finally {
    await server.stop();
  }
});
