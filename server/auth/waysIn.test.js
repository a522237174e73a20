import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealOp, outcomeOf, sessionAt } from '../../test/support/apiClient.js';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { startMailbox } from '../../test/support/mailbox.js';
import { newPrivateKey } from './privateKeys.js';

const ANA = 'ana@example.org';
const BEN = 'ben@example.org';

const statusOf = async (session) => outcomeOf(await session.request('GET', '/sync'));
const waysInOf = async (session) => (await session.request('GET', '/account/ways-in')).body;

onEachDatabase('a second way in', ({ start }) => {
  async function setUp(t) {
    const mailbox = await startMailbox();
    t.after(mailbox.stop);
    const server = await start(t, { env: { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' } });
    return {
      server,
      byKey: (token) => server.request('POST', '/auth/signin', { body: { provider: 'key', token } }),
      async byEmail(email) {
        const { token, user } = await mailbox.signIn(server, email);
        return { user, ...sessionAt(server.url, token) };
      },
      async proofOf(email) {
        await server.request('POST', '/auth/email-code', { body: { email } });
        return { email, code: mailbox.lastCodeFor(email) };
      },
    };
  }

  test('a key account adds one address, and both then open it until it is deleted', async (t) => {
    const { server, byKey, byEmail, proofOf } = await setUp(t);
    const ana = await server.signUp();
    const add = async (proof) => outcomeOf(await ana.request('POST', '/account/email', proof));
    assert.equal(await add({ email: ANA, code: '123456' }), '403 bad_code');
    assert.deepEqual(await waysInOf(ana), { key: true, email: false });

    assert.equal(await add(await proofOf(ANA)), '200');
    assert.equal(await add(await proofOf(BEN)), '409 has_email');
    assert.deepEqual(await waysInOf(ana), { key: true, email: true });
    assert.equal((await byEmail(ANA)).user.id, ana.user.id);
    assert.equal((await byKey(ana.key)).body.user.id, ana.user.id);
    assert.doesNotMatch(await everythingIn(server.db), /example\.org/);

    await ana.request('DELETE', '/account');
    assert.deepEqual(await server.db.selectFrom('credentials').selectAll().execute(), []);
  });

  test('an address with its own account is refused only after its code, and neither journal changes', async (t) => {
    const { server, byEmail, proofOf } = await setUp(t);
    const [ana, ben] = [await server.signUp(), await byEmail(BEN)];
    await Promise.all([ana.push([mealOp('hers')]), ben.push([mealOp('his')])]);
    const journals = () => Promise.all([ana, ben].map(async ({ pull }) => (await pull()).rows));
    const before = await journals();

    assert.equal(outcomeOf(await ana.request('POST', '/account/email', { email: BEN, code: '1' })), '403 bad_code');
    assert.equal(outcomeOf(await ana.request('POST', '/account/email', await proofOf(BEN))), '409 email_taken');
    assert.deepEqual(await journals(), before);
    assert.deepEqual(await waysInOf(ana), { key: true, email: false });
    assert.equal((await byEmail(BEN)).user.id, ben.user.id);
  });

  test('an account with an address needs a fresh code of that address for each key', async (t) => {
    const { byKey, byEmail, proofOf } = await setUp(t);
    const [phone, tablet] = [await byEmail(ANA), await byEmail(ANA)];
    const key = newPrivateKey();
    const setKey = async (body) => outcomeOf(await phone.request('POST', '/account/key', { key, ...body }));
    assert.equal(await setKey({}), '403 code_required');
    assert.equal(await setKey(await proofOf(BEN)), '403 code_required');

    const proof = await proofOf(ANA);
    assert.equal(await setKey(proof), '200');
    assert.equal(await setKey(proof), '200', 'sent again after a lost reply');
    assert.equal((await byKey(key)).body.user.id, phone.user.id);
    assert.equal(await statusOf(tablet), '200');

    assert.equal(await setKey({ ...proof, key: newPrivateKey() }), '403 bad_code');
    assert.equal(await setKey({ ...(await proofOf(ANA)), key: newPrivateKey() }), '200');
    assert.equal(await statusOf(tablet), '401 unauthorized');
  });

  test('a new key ends the old one for good, and every other session', async (t) => {
    const { server, byKey } = await setUp(t);
    const [phone, stranger] = [await server.signUp(), await server.signUp()];
    const tablet = await server.signUp({ key: phone.key });
    const setKey = async (key) => outcomeOf(await phone.request('POST', '/account/key', { key }));
    assert.equal(await setKey(stranger.key), '409 key_taken');
    assert.equal(await setKey('mistyped'), '400 bad_request');
    assert.equal(await statusOf(tablet), '200');

    const key = newPrivateKey();
    assert.equal(await setKey(key), '200');
    assert.deepEqual(await Promise.all([phone, stranger, tablet].map(statusOf)), ['200', '200', '401 unauthorized']);
    assert.equal((await byKey(key)).body.user.id, phone.user.id);
    assert.equal(outcomeOf(await byKey(phone.key)), '401 key_replaced');
    assert.equal(await setKey(phone.key), '409 key_taken');
  });

  test('of two devices that replace the key at once, one stays in, and no racing sign-in does', async (t) => {
    const { server, byKey } = await setUp(t);
    const phone = await server.signUp();
    const devices = [phone, await server.signUp({ key: phone.key })];
    const signIns = Array.from({ length: 6 }, () => byKey(phone.key));
    const replies = devices.map(({ request }) => request('POST', '/account/key', { key: newPrivateKey() }));
    await Promise.all(signIns);
    assert.deepEqual((await Promise.all(replies)).map(outcomeOf).sort(), ['200', '401 unauthorized']);
    assert.equal((await server.db.selectFrom('sessions').selectAll().execute()).length, 1);
  });
});
