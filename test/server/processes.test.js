import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { mealOp, outcomeOf, sessionAt } from '../support/apiClient.js';
import { onEachDatabase } from '../support/databases.js';
import { drawMenu, scanForm, scanResult } from '../support/drawMenu.js';
import { killDuringWrites } from '../support/killRounds.js';
import { startMailbox } from '../support/mailbox.js';
import { createStorage, needsPostgres, startServer } from '../support/server.js';
import { spawnServer } from '../support/serverProcess.js';

const mealsFrom = (prefix, count) =>
  Array.from({ length: count }, (_, n) => mealOp(`${prefix}-${n}`, { note: 'hives '.repeat(100) }));

onEachDatabase('a real process', ({ newStorage }) => {
  test('kill -9 during writes loses nothing that was acknowledged', async (t) => {
    const { acknowledged, ...damage } = await killDuringWrites(await newStorage(t), 3);
    assert.ok(acknowledged > 0);
    assert.deepEqual(damage, { lost: 0, halfApplied: 0 });
  });
});

describe('two processes that share only PostgreSQL and their settings', needsPostgres, () => {
  let storage, mailbox, servers;
  before(async () => {
    [storage, mailbox] = [await createStorage('postgres'), await startMailbox()];
    const mail = {
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'journal@example.org',
      EMAIL_SECRET: randomBytes(32).toString('hex'),
    };
    const startOn = (host) => spawnServer({ ...storage.env, ...mail, DATA_DIR: join(storage.env.DATA_DIR, host) });
    servers = await Promise.all(['one', 'other'].map(startOn));
  });
  after(() => Promise.all([...servers, mailbox].map((part) => part.stop())).then(storage.remove));

  const postAt = (turn, path, body) => servers[turn % 2].request('POST', path, { body });

  test('a code from one signs in at the other, and they count mails together', async () => {
    const email = 'ana@example.org';
    const userIds = new Set();
    for (let turn = 0; turn < 5; turn += 1) {
      userIds.add((await mailbox.signIn(servers[turn % 2], email, servers[(turn + 1) % 2])).user.id);
    }
    assert.equal(userIds.size, 1);
    assert.equal(outcomeOf(await postAt(5, '/auth/email-code', { email })), '429 rate_limited');
  });

  test('they count calls from one address together', async () => {
    const replies = await Promise.all(Array.from({ length: 40 }, (_, turn) => postAt(turn, '/auth/key')));
    assert.equal(replies.filter(({ status }) => status === 200).length, 30);
  });

  test('a scan sent to one is polled at the other', async () => {
    const { token, request } = await servers[0].signUp();
    const { body } = await request(
      'POST',
      '/scans',
      scanForm(
        await drawMenu([
          ['Roast lamb', 'with potatoes', '16.00'],
          ['Grilled chicken', 'with rice', '12.50'],
        ]),
      ),
    );
    assert.equal((await scanResult(sessionAt(servers[1].url, token), body.id)).status, 'done');
  });

  test('a reader that pages while both commit misses nothing', async () => {
    const { token } = await servers[0].signUp({ onboarded: false });
    const sessions = servers.map(({ url }) => sessionAt(url, token));

    async function write(writer) {
      for (let round = 0; round < 15; round += 1) {
        // Batches of unlike sizes commit out of the order in which they began, and each also edits a shared row.
        const ops = [...mealsFrom(`${writer}-${round}`, writer % 3 ? 2 : 120), mealOp('shared', { note: `${writer}` })];
        await sessions[writer % 2].push(ops);
      }
    }
    let writing = true;
    const writers = Promise.all([0, 1, 2, 3, 4, 5].map(write)).finally(() => (writing = false));

    const seen = new Map();
    for (let [since, turn, last] = ['', 0, false]; !last; turn += 1) {
      last = !writing;
      const page = await sessions[turn % 2].pull(since);
      for (const row of page.rows) seen.set(row.rowId, row);
      since = page.since;
    }
    await writers;
    assert.equal(seen.size, 15 * (2 * 120 + 4 * 2) + 1);
    assert.deepEqual(seen, new Map((await sessions[0].pull()).rows.map((row) => [row.rowId, row])));
  });
});

test('one process runs the report job, and a run that overlaps writes no report twice', needsPostgres, async (t) => {
  const storage = await createStorage('postgres');
  const observer = await startServer({ storage });
  const { db } = observer;
  const processes = [];
  t.after(() => Promise.all([observer, ...processes].map((server) => server.stop())).then(storage.remove));
  const startProcess = async () => processes[processes.push(await spawnServer(storage.env)) - 1];
  async function untilRunsWait(count) {
    const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await waiting.execute(db)).rows.length < count) await pause(20);
  }
  const account = await observer.signUp();
  await account.push([mealOp('m', { dayLogId: '2019-06-12' })]);

  await db.transaction().execute(async (trx) => {
    // While this holds the account, each run stops just before it writes.
    await trx.selectFrom('users').select('id').forUpdate().execute();
    await startProcess();
    await untilRunsWait(1);
    assert.equal(await (await startProcess()).stop(), 0, 'a process that is in a run cannot stop cleanly');

    await db
      .updateTable('jobs')
      .set({ dueAt: '2000-01-01T00:00:00.000Z' })
      .where('name', '=', 'make-reports')
      .execute();
    await startProcess();
    await untilRunsWait(2);
  });
  while ((await db.selectFrom('reportChecks').selectAll().execute()).length === 0) await pause(20);
  assert.deepEqual(await Promise.all(processes.map((server) => server.stop())), [0, 0, 0]);

  const rowIds = (await account.pull()).rows.map(({ rowId }) => rowId);
  assert.ok(rowIds.includes('weekly/2019-06-10') && rowIds.includes('monthly/2019-06-01'));
  // Each write of a row moves the head by one.
  assert.deepEqual(await db.selectFrom('users').select('head').execute(), [{ head: rowIds.length }]);
});
