import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from './lib/browser.js';
import { ensureInstalled } from './lib/install.js';
import { ROOT, run, say } from './lib/run.js';
import { ensureWebApp } from './lib/webApp.js';

const nodeTests = () =>
  ['core', 'src', 'server', 'test']
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.test.js') && !file.startsWith(join('test', 'phone')));

async function runNodeTests() {
  const { startPostgres } = await import('../test/support/postgres.js');
  const postgres = process.env.TEST_DATABASE_URL ? { url: process.env.TEST_DATABASE_URL } : await startPostgres();
  if (!postgres && process.env.CI) throw new Error('CI needs PostgreSQL, and none is installed');
  if (!postgres) say('PostgreSQL is not installed, so the server is tested on SQLite alone.');
  try {
    await run(process.execPath, ['--test', '--test-reporter=spec', ...nodeTests()], {
      env: { TEST_DATABASE_URL: postgres?.url },
    });
  } finally {
    await postgres?.stop?.();
  }
}

async function runBrowserTests() {
  await ensureChromium();
  await ensureWebApp();
  await run('npx', ['playwright', 'test']);
}

const SUITES = {
  lint: () => run('npm', ['run', 'lint']),
  node: runNodeTests,
  phone: () => run('npx', ['jest']),
  browser: runBrowserTests,
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = chosen.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

await ensureInstalled();
const failed = [];
for (const name of chosen) {
  say(`Testing: ${name}`);
  await SUITES[name]().catch((error) => failed.push(`${name} (${error.message})`));
}
say(failed.length > 0 ? `Failed: ${failed.join(', ')}` : `Passed: ${chosen.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
