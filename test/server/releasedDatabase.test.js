import assert from 'node:assert/strict';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { mealOp, outcomeOf, sessionAt } from '../support/apiClient.js';
import { startMailbox } from '../support/mailbox.js';
import { createClock, createStorage, startServer } from '../support/server.js';
import { startGooglePlay } from '../support/stores/googlePlay.js';

// A database that release 1.0 wrote, for an invented person. Never make it again: every later release must open it.
const FIXTURE = new URL('../fixtures/server-1.0/', import.meta.url);
const contents = JSON.parse(await readFile(new URL('contents.json', FIXTURE)));

async function startOnCopy(t, settings, options) {
  const storage = await createStorage('sqlite-file');
  await copyFile(new URL('journal.sqlite', FIXTURE), join(storage.env.DATA_DIR, 'journal.sqlite'));
  const env = { EMAIL_SECRET: contents.emailSecret, ...settings };
  const server = await startServer({ storage, env, clock: createClock(contents.madeAt), ...options });
  t.after(() => server.stop().then(storage.remove));
  return server;
}

test('the database of release 1.0 opens whole', async (t) => {
  const server = await startOnCopy(t);
  const { user, pull } = await server.signUp({ key: contents.key });
  assert.deepEqual([user.id, user.trialEndsAt], [contents.userId, contents.trialEndsAt]);
  const { rows } = await pull();
  const counts = {};
  for (const { table } of rows) counts[table] = (counts[table] ?? 0) + 1;
  assert.deepEqual(counts, contents.counts);
  const meal = (id) => rows.find(({ rowId }) => rowId === id);
  assert.deepEqual([meal('noted').payload.note, meal('removed').op], ['Käse, brânză, 50 µg 🧀', 'delete']);

  const oldDevice = sessionAt(server.url, contents.token);
  await oldDevice.push([mealOp('after-upgrade')]);
  assert.deepEqual(
    (await oldDevice.pull(contents.since)).rows.map(({ rowId }) => rowId),
    ['after-upgrade'],
  );
  assert.equal(
    outcomeOf(await server.request('GET', '/sync', { token: contents.deletedToken })),
    '410 account_deleted',
  );
});

test('an email address still opens the account that it had in release 1.0', async (t) => {
  const mailbox = await startMailbox();
  t.after(mailbox.stop);
  const server = await startOnCopy(t, { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' });
  assert.equal((await mailbox.signIn(server, contents.email)).user.id, contents.emailUserId);
});

test('an account from release 1.0 meets the paywall only once its app can buy, or if the operator insists', async (t) => {
  const clock = createClock('2027-03-01');
  const store = await startGooglePlay(clock);
  t.after(store.stop);
  const openWith = async (env) => sessionAt((await startOnCopy(t, env, { local: false, clock })).url, contents.token);
  const seenBy = async (device) => [
    (await device.pull(contents.since)).account.paywall,
    outcomeOf(await device.request('POST', '/reports/generate', { kind: 'weekly', periodStart: '2027-02-01' })),
  ];

  assert.deepEqual(await seenBy(await openWith({})), [false, '200']);
  assert.deepEqual(await seenBy(await openWith({ ...store.env, PAYWALL: 'on' })), [true, '402 payment_required']);
  const device = await openWith(store.env);
  assert.deepEqual(await seenBy(device), [false, '200']);
  await device.request('POST', '/billing/can-buy');
  assert.deepEqual(await seenBy(device), [true, '402 payment_required']);
});
