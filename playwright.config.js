import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { HEADLESS_SHELL, launchOptions } from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'e2e',
  // Each worker loads the whole backend, which needs no Babel. Specs keep it, or their failures name the wrong line.
  build: { external: ['**/!(*.spec).js'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at the second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  // A page, its backend and the test take turns, so a worker fills about one core. The cap spares memory.
  workers: Math.min(availableParallelism(), 8),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: launchOptions({ preferred: [HEADLESS_SHELL] }),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
