import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { mealOp, outcomeOf, upsertOp } from '../support/apiClient.js';
import { drawMenu, scanForm, scanMenu, scanResult } from '../support/drawMenu.js';
import { createStorage } from '../support/server.js';
import { CLI, spawnServer } from '../support/serverProcess.js';

const [KIB, MIB, GIB] = [2 ** 10, 2 ** 20, 2 ** 30];
// Time is capped as seconds of CPU, which a busy machine does not use up. Passing any cap ends the process.
const CAPPED = [
  ...['sh', '-c', `ulimit -d ${GIB / KIB}; ulimit -t 120; exec "$@"`, 'sh'],
  ...[process.execPath, '--max-old-space-size=192', CLI, '--local'],
];
const NEEDS_ULIMIT = { skip: process.platform === 'win32', timeout: 300_000 };
const QUOTA_MB = 6;
const TOO_LARGE = '413 too_large';
const MENU = await drawMenu([
  ['Grilled chicken', 'with rice and tomatoes', '12.50'],
  ['Roast lamb', 'with potatoes', '16.00'],
]);

const many = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const padded = (value, bytes) => JSON.stringify(value).padEnd(bytes);
const fieldOf = (reply) => `${outcomeOf(reply)} ${reply.body.error?.message.split(':')[0]}`;
const statusesOf = async (count, call) => (await Promise.all(many(count, call))).map(({ status }) => status);

/** A tiny PNG whose header claims this size. */
async function pngClaiming(width, height) {
  const png = await sharp(MENU).resize(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('each limit, at it and far past it, on a capped process', NEEDS_ULIMIT, () => {
  let storage, server, account;
  before(async () => {
    storage = await createStorage('sqlite-file');
    server = await spawnServer({ ...storage.env, ACCOUNT_QUOTA_MB: `${QUOTA_MB}` }, { command: CAPPED });
    account = await server.signUp();
  });
  after(async () => {
    const exitCode = await server.stop().finally(storage.remove);
    assert.equal(exitCode, 0, server.output());
    assert.doesNotMatch(server.output(), /"level":[56]0/);
  });

  const post = (path, body) => account.request('POST', path, body);

  /** Sends `start` of a body that never ends, so the reply proves that the server did not wait for the rest. */
  async function unfinished(path, headers, start = '') {
    const request = httpRequest(server.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${account.token}`, 'content-type': 'application/json', ...headers },
    });
    request.on('error', () => {}).write(start);
    const [response] = await once(request, 'response');
    return outcomeOf({ status: response.statusCode, body: await json(response).finally(() => request.destroy()) });
  }

  for (const [path, limit, body] of [
    ['/auth/key', 4 * KIB, () => ({})],
    ['/auth/email-code', 4 * KIB, () => ({ email: 'ana@example.org' })],
    ['/auth/signin', 4 * KIB, () => ({ provider: 'key', token: account.key })],
    ['/billing/receipt', MIB, () => ({ store: 'local', receipt: 'yearly' })],
    ['/reports/generate', MIB, () => ({ kind: 'monthly', periodStart: '2020-01-01' })],
    ['/assistant', MIB, () => ({ message: 'Rice?' })],
    ['/sync', 5 * MIB, () => ({ ops: [] })],
  ]) {
    test(`${limit} bytes to ${path}`, async () => {
      assert.match(outcomeOf(await post(path, padded(body(), limit))), /^20[04]$/);
      assert.equal(await unfinished(path, {}, padded(body(), limit + 1)), TOO_LARGE);
      assert.equal(await unfinished(path, { 'content-length': 100 * GIB }), TOO_LARGE);
    });
  }

  test('1,000 ops, each with a note of 2,000 characters', async () => {
    const results = await account.push(many(1000, (n) => mealOp(`m${n}`, { note: 'ă'.repeat(2000) })));
    assert.equal(results.filter(({ ok }) => ok).length, 1000);
    for (const count of [1001, 500_000]) {
      assert.equal(fieldOf(await post('/sync', { ops: many(count, () => ({ id: 1 })) })), `${TOO_LARGE} ops`);
    }
  });

  test('2,000 characters in a note or a message', async () => {
    const notes = ['🧀'.repeat(2000), 'a'.repeat(2001), 'a'.repeat(4 * MIB)];
    const results = await account.push(notes.map((note) => mealOp('noted', { note })));
    assert.deepEqual(
      results.map(({ error }) => error?.code),
      [undefined, 'too_long', 'too_long'],
    );
    assert.equal((await post('/assistant', { message: 'rice, ham '.repeat(200) })).status, 200);
    for (const length of [2001, MIB - KIB]) {
      assert.equal(fieldOf(await post('/assistant', { message: 'a'.repeat(length) })), '400 bad_request message');
    }
  });

  test('a context of 366 days, 5,000 tolerances and 200 entries a list', async () => {
    const meal = (items) => ({
      type: 'lunch',
      time: '12:00',
      items: many(items, (n) => ({ freeText: `dish ${n}` })),
    });
    const day = (meals) => ({ date: '2026-03-01', meals });
    for (const [field, limit, contextWith] of [
      ['logs', 366, (count) => ({ logs: many(count, () => day([])) })],
      ['tolerances', 5000, (count) => ({ tolerances: many(count, () => ({ foodId: 'rice' })) })],
      ['logs.0.meals', 200, (count) => ({ logs: [day(many(count, () => meal(0)))] })],
      ['logs.0.meals.0.items', 200, (count) => ({ logs: [day([meal(count)])] })],
    ]) {
      const ask = (count) => post('/assistant', { message: 'What came before my bad days?', ...contextWith(count) });
      assert.equal((await ask(limit)).status, 200);
      for (const count of [limit + 1, 20_000]) assert.equal(fieldOf(await ask(count)), `400 bad_request ${field}`);
    }
  });

  test('a body that is all faults', async () => {
    const logs = many(12, () => ({ date: '2026-03-01', meals: many(200, () => ({ items: Array(200).fill(0) })) }));
    assert.equal((await post('/assistant', { message: 'Rice?', logs })).status, 400);
    assert.equal((await post('/scans', scanForm(MENU, { logs }))).status, 400);
    const [{ error }] = await account.push([upsertOp('Profile', 'me', { conditions: Array(2_000_000).fill(0) })]);
    assert.equal(error.code, 'too_big');
  });

  test('a photo of 10 MB and 50 megapixels, with a context of 1 MiB', async () => {
    const photo = await sharp(MENU).resize(10_000, 5000, { fit: 'contain', background: 'white' }).jpeg().toBuffer();
    const weighing = (bytes) => Buffer.concat([photo], bytes);
    assert.equal((await scanMenu(account, weighing(10 * MIB), padded({}, MIB))).status, 'done');

    const heavier = [weighing(10 * MIB + 1), await pngClaiming(10_000, 5001), await pngClaiming(20_001, 10)];
    for (const image of [...heavier, await pngClaiming(60_000, 60_000), await pngClaiming(5_000_000, 10)]) {
      assert.equal(fieldOf(await post('/scans', scanForm(image))), `${TOO_LARGE} image`);
    }
    for (const context of [padded({}, MIB + 1), new Blob([padded({}, 9 * MIB)])]) {
      const form = scanForm(MENU);
      form.set('context', context);
      assert.equal(fieldOf(await post('/scans', form)), `${TOO_LARGE} context`);
    }
    const form = { 'content-type': 'multipart/form-data; boundary=x' };
    const head = '--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';
    assert.equal(await unfinished('/scans', form, head.padEnd(10 * MIB + KIB)), TOO_LARGE);
    assert.equal(await unfinished('/scans', { ...form, 'content-length': 100 * GIB }), TOO_LARGE);
  });

  test("an account's quota", async () => {
    const { token, request, push } = await server.signUp();
    const fill = async (round) =>
      (await push(many(1000, (n) => mealOp(`${round}-${n}`, { note: 'a'.repeat(2000) })))).at(-1);
    const ask = (message) => request('POST', '/assistant', { message });
    // Each round takes 2.6 MB, and the one that fills the account is stored whole.
    for (const round of [1, 2]) await fill(round);
    assert.equal((await ask('Rice?')).status, 200);
    assert.deepEqual([(await fill(3)).ok, (await fill(4)).error], [true, { code: 'account_full', limit: QUOTA_MB }]);
    assert.equal(outcomeOf(await ask('Rice?')), '413 account_full');
    const form = { 'content-type': 'multipart/form-data; boundary=x', authorization: `Bearer ${token}` };
    assert.equal(await unfinished('/scans', form), '413 account_full');
    assert.equal((await ask('I cannot breathe')).body.emergency, true);
  });

  test('3 waiting photos', async () => {
    const hasty = await server.signUp();
    const replies = await Promise.all(many(30, () => hasty.request('POST', '/scans', scanForm(MENU))));
    const taken = replies.filter(({ status }) => status !== 429);
    // One more gets in for each that was read meanwhile.
    assert.ok(taken.length >= 3 && taken.length < 15, `${taken.length} were taken`);
    assert.equal((await scanResult(hasty, taken[0].body.id)).status, 'done');
    await hasty.request('DELETE', '/account');
  });

  test('30 sign-in calls a minute, 5 mails an hour and 60 reports a minute', async () => {
    const from = (address, path, body) =>
      server.request('POST', path, { body, headers: { 'x-forwarded-for': address } });
    const { request } = await server.signUp();
    for (const [limit, call] of [
      [30, (n) => from(`2001:db8::${n + 1}`, '/auth/key')],
      [30, () => from('192.0.2.1', '/auth/signin', { provider: 'key', token: account.key })],
      [30, (n) => from('192.0.2.1', '/auth/email-code', { email: `${n}@example.org` })],
      [5, (n) => from(`198.51.100.${n}`, '/auth/email-code', { email: 'ben@example.org' })],
      [60, () => request('POST', '/reports/generate', { kind: 'monthly', periodStart: '2020-01-01' })],
    ]) {
      assert.ok(Math.max(...(await statusesOf(limit, call))) < 300);
      assert.deepEqual(await statusesOf(2 * limit, call), Array(2 * limit).fill(429));
    }
  });
});
