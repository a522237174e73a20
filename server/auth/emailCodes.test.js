import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomeOf } from '../../test/support/apiClient.js';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { startMailbox } from '../../test/support/mailbox.js';
import { HOUR_MS, MINUTE_MS } from '../instants.js';

const ANA = 'ana@example.org';
const UNKNOWN_MAILBOX = 'nobody@example.org';

const STRICT_SMTP = {
  authOptional: false,
  onAuth: ({ password }, _session, done) => done(password === 'p@ss' ? null : new Error('No'), { user: 'journal' }),
  onRcptTo: ({ address }, _session, done) => done(address === UNKNOWN_MAILBOX ? new Error(`No ${address}`) : null),
};

const another = (code) => (code === '000000' ? '000001' : '000000');

onEachDatabase('signing in by email', ({ start }) => {
  async function setUp(t) {
    const smtp = { down: false };
    const onMailFrom = (_address, _session, done) => done(smtp.down ? new Error('Not now') : null);
    const { url, mails: inbox, lastCodeFor, stop } = await startMailbox({ ...STRICT_SMTP, onMailFrom });
    t.after(stop);
    const env = { SMTP_URL: url.replace('//', '//journal:p%40ss@'), MAIL_FROM: 'journal@example.org' };
    const server = await start(t, { env, local: false });
    const ask = (email, locale = 'en') => server.request('POST', '/auth/email-code', { body: { email, locale } });
    return {
      server,
      smtp,
      inbox,
      ask,
      async codeFor(email, locale) {
        assert.equal((await ask(email, locale)).status, 204);
        return lastCodeFor(email.trim().toLowerCase());
      },
      signIn: (email, token) => server.request('POST', '/auth/signin', { body: { provider: 'email', email, token } }),
    };
  }

  test('a code works once, whatever the case and spaces, and comes in the asked language', async (t) => {
    const { server, inbox, codeFor, signIn } = await setUp(t);
    const code = await codeFor('  Ana@Example.ORG ', 'de-AT');
    assert.deepEqual(inbox[0].to, [ANA]);
    assert.match(inbox[0].source, /Subject: Dein Anmeldecode/);
    assert.doesNotMatch(await everythingIn(server.db), new RegExp(`example\\.org|"${code}"`));

    const first = await signIn(ANA, `${code.slice(0, 3)} ${code.slice(3)}`);
    assert.equal(first.body.user.authProvider, 'email');
    assert.equal(outcomeOf(await signIn(ANA, code)), '401 bad_code');
    assert.equal((await signIn('ANA@example.org', await codeFor(ANA))).body.user.id, first.body.user.id);
  });

  test('a code lasts ten minutes and belongs to one address', async (t) => {
    const { server, codeFor, signIn } = await setUp(t);
    server.clock.advance(0);
    const [early, late] = [await codeFor(ANA), await codeFor('ben@example.org')];
    assert.equal(outcomeOf(await signIn('cora@example.org', early)), '401 bad_code');
    server.clock.advance(10 * MINUTE_MS - 1);
    assert.equal((await signIn(ANA, early)).status, 200);
    server.clock.advance(1);
    assert.equal(outcomeOf(await signIn('ben@example.org', late)), '401 bad_code');
  });

  test('the fifth try counts and the sixth does not', async (t) => {
    const { codeFor, signIn } = await setUp(t);
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const code = await codeFor(ANA);
      await Promise.all(Array.from({ length: wrongTries }, () => signIn(ANA, another(code))));
      assert.equal((await signIn(ANA, code)).status, status);
    }
  });

  test('an address gets five mails an hour', async (t) => {
    const { server, inbox, ask } = await setUp(t);
    const replies = await Promise.all([ANA, ANA, ANA, ANA, 'ANA@example.org', ` ${ANA}`].map((email) => ask(email)));
    assert.deepEqual(replies.map(outcomeOf).sort(), ['204', '204', '204', '204', '204', '429 rate_limited']);
    assert.equal(inbox.length, 5);
    assert.equal((await ask('ben@example.org')).status, 204);
    server.clock.advance(HOUR_MS);
    assert.equal((await ask(ANA)).status, 204);
  });

  test('an address must be whole, and cannot carry a second recipient or a header', async (t) => {
    const { inbox, ask } = await setUp(t);
    for (const email of [
      `${ANA}, ben@example.org`,
      `${ANA}\r\nBcc: ben@example.org`,
      'ana',
      'ana@gmail',
      'ana@gmail,com',
      'ana@gmail..com',
      `Ana <${ANA}>`,
    ]) {
      assert.match((await ask(email)).body.error.message, /^email: /);
    }
    assert.deepEqual(inbox, []);
  });

  test('a domain with accents is one account in each of its spellings', async (t) => {
    const { codeFor, signIn } = await setUp(t);
    const ids = new Set();
    for (const typed of ['ana@bücher.example', 'Ana@BU\u0308CHER.example', 'ana@xn--bcher-kva.example']) {
      ids.add((await signIn(typed, await codeFor('ana@bücher.example'))).body.user.id);
    }
    assert.equal(ids.size, 1);
  });

  test('a failed send uses up none of the five, and leaves the last code and its tries as they were', async (t) => {
    const { smtp, ask, codeFor, signIn } = await setUp(t);
    const code = await codeFor(ANA);
    await signIn(ANA, another(code));
    smtp.down = true;
    for (let sends = 0; sends < 6; sends += 1) assert.equal(outcomeOf(await ask(ANA)), '503 email_failed');
    assert.equal((await signIn(ANA, another(code))).headers.get('tries-left'), '3');
    assert.equal((await signIn(ANA, code)).status, 200);

    smtp.down = false;
    for (let sends = 0; sends < 4; sends += 1) await codeFor(ANA);
    assert.ok((await ask(ANA)).headers.get('retry-after') > 3000);
  });

  test('the tries count down alike whether or not the address was sent a code', async (t) => {
    const { codeFor, signIn } = await setUp(t);
    const wrong = another(await codeFor(ANA));
    for (const email of [ANA, 'ben@example.org']) {
      const left = [];
      while (left.length < 6) left.push((await signIn(email, wrong)).headers.get('tries-left'));
      assert.equal(left.join(''), '432100');
    }
  });

  test('a mail that is refused is reported, and logged without the address', async (t) => {
    const { server, ask } = await setUp(t);
    assert.equal(outcomeOf(await ask(UNKNOWN_MAILBOX)), '503 email_failed');
    assert.match(server.logs.join(), /EENVELOPE/);
    assert.doesNotMatch(server.logs.join(), /example\.org/);
  });

  test('a deployed server with no mail server says so', async (t) => {
    const server = await start(t, { local: false });
    const reply = await server.request('POST', '/auth/email-code', { body: { email: ANA, locale: 'en' } });
    assert.equal(outcomeOf(reply), '503 email_unavailable');
  });
});
