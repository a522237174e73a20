import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile, readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { readSettings } from '../../server/settings.js';
import { mealOp } from '../support/apiClient.js';
import { createStorage } from '../support/server.js';
import { CLI, spawnServer } from '../support/serverProcess.js';

const manifest = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));

const runCli = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function running(t) {
  const { env, remove } = await createStorage('sqlite-file');
  const dataDir = join(env.DATA_DIR, 'new');
  const server = await spawnServer({ DATA_DIR: dataDir });
  t.after(() => server.stop().then(remove));
  return { server, dataDir };
}

test('--version and --help answer without starting', async () => {
  assert.deepEqual(await runCli(['--version']), { code: 0, stdout: `${manifest.version}\n`, stderr: '' });
  assert.match((await runCli(['--help'])).stdout, /--local[^]*DATABASE_URL +PostgreSQL/);
});

test('a wrong setting is named, and its value is not shown', () => {
  for (const [env, message] of [
    [{ PORT: '70000' }, /^PORT must be a whole number/],
    [{ DATABASE_URL: 'mysql://me:secret@db/journal' }, /^DATABASE_URL must look like postgres:/],
    [{ SMTP_URL: 'smtps://me:secret@mail' }, /^MAIL_FROM must be set with SMTP_URL$/],
    [{ TRUST_PROXY: '1' }, /^TRUST_PROXY must be true, false, or the addresses/],
    [{ PAYWALL: 'secret' }, /^PAYWALL must be on or off$/],
    [{ EMAIL_SECRET: 'hunter2' }, /^EMAIL_SECRET must be at least 32/],
    [{ OPERATOR_NAME: 'Example Health' }, /^OPERATOR_CONTACT must be set with OPERATOR_NAME$/],
    [{ AI_BASE_URL: 'http://model:8080/v1' }, /^AI_MODEL must be set with AI_BASE_URL$/],
  ]) {
    assert.throws(
      () => readSettings(env),
      (error) => message.test(error.message) && !error.message.includes('secret'),
    );
  }
});

test('the defaults are closed, and settings are read as people type them', () => {
  const { host, local, trustProxy, paywall, databaseUrl } = readSettings({ DATABASE_URL: '' });
  assert.deepEqual([host, local, trustProxy, paywall, databaseUrl], ['127.0.0.1', false, false, false, null]);
  const typed = readSettings({ PAYWALL: ' OFF ', TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });
  assert.deepEqual([typed.paywall, typed.trustProxy], [false, ['127.0.0.1', '10.0.0.0/8']]);
});

test('whatever stops the start is one line', async (t) => {
  const { server, dataDir } = await running(t);
  const cases = [
    [['--lcoal'], {}, /Unknown option '--lcoal'/],
    [[], { PORT: 'eighty' }, /PORT must be/],
    [[], { PORT: new URL(server.url).port, DATA_DIR: join(dataDir, 'second') }, /Set PORT to a free port/],
    [[], { DATA_DIR: join(dataDir, 'journal.sqlite') }, /DATA_DIR cannot be used/],
  ];
  for (const [args, env, message] of cases) {
    const { code, stderr } = await runCli(args, env);
    assert.deepEqual([code, stderr.split('\n').length], [1, 2], stderr);
    assert.match(stderr, message);
  }
});

test('--local prints email codes, and the data is for its owner alone', async (t) => {
  const { server, dataDir } = await running(t);
  const email = 'ana@example.org';
  await server.request('POST', '/auth/email-code', { body: { email, locale: 'en' } });
  while (!server.output().includes('Sign-in code')) await pause(10);
  const [, token] = /Sign-in code: (\d{6})/.exec(server.output());
  assert.equal(
    (await server.request('POST', '/auth/signin', { body: { provider: 'email', email, token } })).status,
    200,
  );

  assert.ok(!server.output().includes(email));
  for (const name of ['.', ...(await readdir(dataDir))])
    assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0);
});

test('SIGTERM lets a push finish, waits for no silent connection, and closes the database', async (t) => {
  const { server, dataDir } = await running(t);
  const { token } = await server.signUp();
  await once(connect(new URL(server.url).port, '127.0.0.1').resume(), 'connect');
  const push = request(`${server.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(push, 'continue');
  const stopped = server.stop('SIGTERM');
  await pause(100);
  push.end(JSON.stringify({ ops: [mealOp('m')] }));

  assert.equal((await json((await once(push, 'response'))[0])).results[0].ok, true);
  assert.equal(await stopped, 0);
  assert.deepEqual((await readdir(dataDir)).sort(), ['deleted-accounts.txt', 'email-secret.txt', 'journal.sqlite']);
});

test('installing the server brings no React Native', async () => {
  const { packages } = JSON.parse(await readFile(new URL('../../package-lock.json', import.meta.url)));
  const installed = Object.keys(packages).filter((path) => !packages[path].dev && !packages[path].devOptional);
  const names = [...Object.keys(manifest.dependencies), ...installed.map((path) => path.split('node_modules/').at(-1))];
  assert.ok(names.includes('fastify'));
  assert.deepEqual(
    names.filter((name) => /^@?(react|expo|metro)\b/.test(name)),
    [],
  );
});
