import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomeOf } from '../../test/support/apiClient.js';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { DAY_MS, MINUTE_MS } from '../instants.js';
import { newPrivateKey, readPrivateKey } from './privateKeys.js';

const signIn = (server, token, options) =>
  server.request('POST', '/auth/signin', { body: { provider: 'key', token }, ...options });

test('a key with any one character changed, dropped or swapped is refused', () => {
  const key = 'DT3QZ1G9GVQCNAD52NRP75E5ZMQ7KP8P';
  assert.equal(readPrivateKey(key), key);
  for (let at = 0; at < key.length; at += 1) {
    const [before, after] = [key.slice(0, at), key.slice(at + 1)];
    const slips = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ', ''].map((other) => before + other + after);
    slips.push(before + after.slice(0, 1) + key[at] + after.slice(1));
    for (const slip of slips.filter((typed) => typed !== key)) assert.equal(readPrivateKey(slip), null, slip);
  }
});

onEachDatabase('signing in with a key', ({ start }) => {
  test('a key opens the same account however it is spelled, and another key another', async (t) => {
    const server = await start(t);
    const { key, user } = await server.signUp({ onboarded: false });
    assert.match(key, /^(\w{4}-){7}\w{4}$/);
    assert.deepEqual([user.onboardedAt, user.subscription, user.trialEndsAt], [null, 'none', null]);

    const spellings = [key.toLowerCase(), ` ${key.replaceAll('-', ' ')}\n`, key.replaceAll('-', '–')];
    for (const typed of [...spellings, key.replaceAll('0', 'o').replaceAll('1', 'l')]) {
      assert.equal((await signIn(server, typed)).body.user.id, user.id);
    }
    assert.notEqual((await server.signUp()).user.id, user.id);
    assert.equal(outcomeOf(await signIn(server, key.slice(1))), '401 bad_key');
  });

  test('sign-ins that race make one account', async (t) => {
    const server = await start(t);
    const key = newPrivateKey();
    const replies = await Promise.all(Array.from({ length: 8 }, () => signIn(server, key)));
    assert.equal(new Set(replies.map(({ body }) => body.user.id)).size, 1);
  });

  test('neither key, token nor address is stored', async (t) => {
    const server = await start(t);
    const { key, token } = await server.signUp();
    await signIn(server, key);
    const stored = await everythingIn(server.db);
    for (const secret of [key, key.replaceAll('-', ''), token, '127.0.0.1'])
      assert.ok(!stored.includes(secret), secret);
  });

  test('signing out ends that session only', async (t) => {
    const server = await start(t);
    const phone = await server.signUp();
    const tablet = await server.signUp({ key: phone.key });
    assert.equal((await phone.request('POST', '/auth/signout')).status, 204);
    assert.equal(outcomeOf(await phone.request('GET', '/sync')), '401 unauthorized');
    assert.equal((await tablet.request('GET', '/sync')).status, 200);
  });

  test('a session lasts 180 days from its last use', async (t) => {
    const server = await start(t);
    const { request } = await server.signUp();
    for (const [idleDays, status] of [
      [179, 200],
      [179, 200],
      [180, 401],
    ]) {
      server.clock.advance(idleDays * DAY_MS);
      assert.equal((await request('GET', '/sync')).status, status);
    }
    await server.app.jobs.runDue();
    assert.deepEqual(await server.db.selectFrom('sessions').selectAll().execute(), []);
  });
});

onEachDatabase('the sign-in limit', ({ start, newStorage }) => {
  test('is 30 a minute for one address, over all servers', async (t) => {
    const storage = await newStorage(t);
    const first = await start(t, { storage });
    const second = await start(t, { storage, clock: first.clock });
    first.clock.advance(0);

    const replies = await Promise.all(Array.from({ length: 40 }, (_, n) => signIn(n % 2 ? first : second, 'wrong')));
    const refused = replies.filter((reply) => outcomeOf(reply) === '429 rate_limited');
    assert.equal(refused.length, 10);
    assert.equal(refused[0].headers.get('retry-after'), '60');
    assert.equal((await signIn(first, 'wrong', { headers: { 'x-forwarded-for': '10.0.0.9' } })).status, 401);
    first.clock.advance(MINUTE_MS);
    assert.equal((await signIn(second, 'wrong')).status, 401);
  });

  test('cannot be dodged with a forwarded address unless the proxy is trusted', async (t) => {
    const server = await start(t, { env: { TRUST_PROXY: '' } });
    const attempt = (n) => signIn(server, 'wrong', { headers: { 'x-forwarded-for': `10.0.0.${n}` } });
    for (let n = 0; n < 30; n += 1) await attempt(n);
    assert.equal((await attempt(30)).status, 429);
  });
});
