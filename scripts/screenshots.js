import { chromium } from '@playwright/test';
import { phoneOptions, untilSynced } from '../e2e/support/device.js';
import { addFoods, openMealEditor } from '../e2e/support/journal.js';
import { generateJournal, toSyncOps } from '../test/support/generateJournal.js';
import { startServer } from '../test/support/server.js';
import { launchOptions } from './lib/browser.js';
import { saveSummaryImage } from './lib/summaryImage.js';
import { ensureWebApp } from './lib/webApp.js';

await ensureWebApp();
const server = await startServer();
const browser = await chromium.launch(launchOptions());
try {
  const account = await server.signUp();
  await account.push(toSyncOps(generateJournal({ days: 30 })));
  const page = await browser.newPage(phoneOptions(server.url, account, { deviceScaleFactor: 2 }));
  await page.goto('/');
  await untilSynced(page);
  await page.getByRole('button', { name: /^Lunch/ }).waitFor();
  await page.screenshot({ path: 'docs/images/today.png' });
  await addFoods(await openMealEditor(page), 'rice, tomato');
  await page.getByText('Rated avoid').waitFor();
  await page.screenshot({ path: 'docs/images/meal.png' });
  await saveSummaryImage(browser, 'docs/images/summary.png');
} finally {
  await browser.close();
  await server.stop();
}
