import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/lib/run.js';

// Takes Expo's place. It calls the backend that the app would, and prints its last line for the test.
const NPX = `#!/usr/bin/env node
const { EXPO_PUBLIC_API_URL, EXPO_OFFLINE, EXPO_NO_METRO_LAZY } = process.env;
fetch(EXPO_PUBLIC_API_URL + '/health').then(({ status }) =>
  console.log(JSON.stringify({ status, EXPO_OFFLINE, EXPO_NO_METRO_LAZY })),
);`;

async function outputOfCommand(t, settings) {
  const folder = await mkdtemp(join(tmpdir(), 'journal-phone-command-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'npx'), NPX, { mode: 0o755 });
  const env = { PATH: folder + delimiter + process.env.PATH, HOST: '127.0.0.1', PORT: '0', DATA_DIR: folder };
  const { stdout } = await promisify(execFile)(process.execPath, ['scripts/phone.js'], {
    cwd: ROOT,
    env: { ...env, ...settings },
  });
  return stdout;
}

const seenByExpo = async (t, settings) => JSON.parse((await outputOfCommand(t, settings)).trim().split('\n').at(-1));

test('npm run phone says which Expo Go opens the app, and where to get it', async (t) => {
  assert.match(await outputOfCommand(t), /Expo Go for SDK \d+,[^]*expo\.dev\/go[^]*sign\.expo\.dev/);
});

test('npm run phone asks for one whole bundle, pointed at a backend that ends with Expo', async (t) => {
  assert.deepEqual(await seenByExpo(t), { status: 200, EXPO_OFFLINE: '1', EXPO_NO_METRO_LAZY: '1' });
});

test('npm run phone lets Expo go online for the account that an iPhone needs', async (t) => {
  assert.equal((await seenByExpo(t, { EXPO_OFFLINE: '0' })).EXPO_OFFLINE, '0');
});
