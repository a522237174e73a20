import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deleteOp, upsertOp } from '../../test/support/apiClient.js';
import { toSyncOps } from '../../test/support/generateJournal.js';
import { DATABASES, createClock, startServer } from '../../test/support/server.js';
import { repeated, writtenRecords } from '../../test/support/writtenJournal.js';

const BAD = { meals: { '13:00': ['rice', 'tomato'] }, bad: '15:00' };
const FINE = { meals: { '13:00': ['rice'] } };
const WEEK = 'weekly/2026-03-23';

const logDays = (account, from, days) => account.push(toSyncOps(writtenRecords(from, days)));

async function reportsOf(account) {
  const { rows } = await account.pull();
  return Object.fromEntries(rows.filter((row) => row.table === 'Report').map((row) => [row.rowId, row.payload]));
}
const reportIdsOf = async (account) => Object.keys(await reportsOf(account)).sort();

for (const database of DATABASES) {
  describe(`reports on ${database}`, () => {
    /** An account made on Monday 23 March 2026, six days before Europe's clocks go forward. */
    async function begin(t, { profile = { timeZone: 'Europe/Berlin' }, ...options } = {}) {
      const clock = createClock('2026-03-23T09:00Z');
      const server = await startServer({ database, clock, ...options });
      t.after(async () => {
        await server.stop();
        assert.deepEqual(
          server.logs.filter((line) => line.includes('failed')),
          [],
        );
      });
      const runAt = (instant) => {
        clock.set(instant);
        return server.app.jobs.runDue();
      };
      return { server, clock, runAt, account: await server.signUp({ profile }) };
    }

    test("reports come at the user's midnight, across a clock change and a month's end", async (t) => {
      const { account, runAt } = await begin(t);
      await logDays(account, '2026-03-23', repeated(3, BAD, FINE));
      await runAt('2026-03-29T21:59Z');
      assert.deepEqual(await reportIdsOf(account), []);
      await runAt('2026-03-29T22:00Z');
      assert.equal((await reportsOf(account))[WEEK].stats.suspects[0].name, 'Tomato');
      await runAt('2026-03-31T21:59Z');
      assert.deepEqual(await reportIdsOf(account), [WEEK]);
      await runAt('2026-03-31T22:00Z');
      assert.deepEqual(await reportIdsOf(account), ['monthly/2026-03-01', WEEK]);
    });

    test('each user has their own Monday, and an unknown time zone counts as UTC', async (t) => {
      const { server, runAt } = await begin(t);
      const zones = ['Pacific/Auckland', 'Nowhere/Atlantis', 'America/Los_Angeles'];
      const accounts = await Promise.all(zones.map((timeZone) => server.signUp({ profile: { timeZone } })));
      const countsAt = async (instant) => {
        await runAt(instant);
        return Promise.all(accounts.map(async (account) => (await reportIdsOf(account)).length));
      };
      assert.deepEqual(await countsAt('2026-03-29T11:00Z'), [1, 0, 0]);
      assert.deepEqual(await countsAt('2026-03-30T06:59Z'), [1, 1, 0]);
      assert.deepEqual(await countsAt('2026-03-30T07:00Z'), [1, 1, 1]);
    });

    test('after downtime every missed report is made, and an empty period says so', async (t) => {
      const { account, runAt } = await begin(t, { env: { PAYWALL: 'off' } });
      await runAt('2026-03-24T00:00Z');
      await runAt('2026-04-14T12:00Z');
      assert.deepEqual(await reportIdsOf(account), [
        'monthly/2026-03-01',
        WEEK,
        'weekly/2026-03-30',
        'weekly/2026-04-06',
      ]);
      assert.equal((await reportsOf(account))[WEEK].text, 'Insufficient data. Log 4 days to see patterns.');
    });

    test('an imported past gets reports for the periods that have entries', async (t) => {
      const { account, runAt } = await begin(t);
      await logDays(account, '2019-06-12', [FINE]);
      await logDays(account, '0001-01-01', [FINE]);
      await runAt('2026-03-24T00:00Z');
      assert.deepEqual(await reportIdsOf(account), ['monthly/2019-06-01', 'weekly/2019-06-10']);
    });

    test('a report is made again after a late entry, a deletion, a move or a change of language', async (t) => {
      const { account, runAt, clock } = await begin(t);
      await logDays(account, '2026-03-23', [BAD, FINE, BAD]);
      await runAt('2026-03-30T08:00Z');
      const after = async (change) => {
        await change;
        await runAt(clock.now() + 60_000);
        return (await reportsOf(account))[WEEK];
      };
      const later = (table, rowId, payload) =>
        account.push([upsertOp(table, rowId, payload, '99999999999999-00000000')]);

      assert.equal((await after()).stats.insufficient, true);
      assert.equal((await after(logDays(account, '2026-03-26', [FINE, BAD]))).stats.suspects.length, 1);
      assert.equal((await after(account.push([deleteOp('MealItem', '2026-03-23/13:00/1')]))).stats.suspects.length, 0);
      const lateItem = later('MealItem', 'late', { mealId: '2026-03-23/13:00', foodId: 'tomato' });
      assert.equal((await after(lateItem)).stats.suspects.length, 1);
      assert.equal((await after(account.push([deleteOp('Symptom', '2026-03-23/bad')]))).stats.badDays, 2);
      assert.equal((await after(later('Symptom', '2026-03-25/bad', { dayLogId: '2026-03-30' }))).stats.badDays, 1);
      const inGerman = await after(later('Profile', 'me', { locale: 'de' }));
      assert.match(inGerman.text, /^Du hast 5 von 7 Tagen erfasst/);
      assert.deepEqual(await after(logDays(account, '2026-03-30', [BAD])), inGerman);
    });

    test('no reports are made after the trial, and subscribing brings the missed ones', async (t) => {
      const { account, runAt } = await begin(t);
      await runAt('2026-04-07T12:00Z');
      assert.deepEqual(await reportIdsOf(account), []);
      const refused = await account.request('POST', '/reports/generate', { kind: 'weekly', periodStart: '2026-03-23' });
      assert.equal(refused.status, 402);
      await account.request('POST', '/billing/receipt', { store: 'local', receipt: 'monthly' });
      await runAt('2026-04-07T12:01Z');
      assert.equal((await reportIdsOf(account)).length, 3);
    });

    test("POST /reports/generate gives the caller's own report, the same one that the schedule makes", async (t) => {
      const { server, account, clock, runAt } = await begin(t, { profile: { locale: 'ro' } });
      const stranger = await server.signUp();
      await logDays(account, '2026-03-23', repeated(3, BAD, FINE));
      clock.set('2026-03-30T00:00Z');
      const generate = async (caller) =>
        (await caller.request('POST', '/reports/generate', { kind: 'weekly', periodStart: '2026-03-23' })).body;

      const { id, ...report } = await generate(account);
      assert.deepEqual([id, report.periodEnd, report.stats.suspects[0].name], [WEEK, '2026-03-29', 'Roșii']);
      assert.equal((await generate(stranger)).stats.loggedDays, 0);
      await runAt('2026-03-30T06:00Z');
      assert.deepEqual(await reportsOf(account), { [WEEK]: report });

      await generate(account);
      await account.push([deleteOp('Symptom', '2026-03-23/bad')]);
      await runAt('2026-03-30T06:01Z');
      assert.equal((await reportsOf(account))[WEEK].stats.badDays, report.stats.badDays - 1);
    });

    test('POST /reports/generate refuses a period that is unfinished or is none, with the reason', async (t) => {
      const { account } = await begin(t);
      for (const [kind, periodStart, reason] of [
        ['weekly', '2026-03-23', /not ended yet/],
        ['weekly', '9999-12-27', /not ended yet/],
        ['weekly', '2026-03-17', /starts on a Monday, such as 2026-03-16/],
        ['monthly', '2026-02-02', /starts on the 1st/],
        ['monthly', '2026-02-30', /^periodStart/],
        ['weekly', '0000-01-01', /1900-01-01 or later/],
        ['daily', '2026-03-16', /^kind/],
      ]) {
        const { status, body } = await account.request('POST', '/reports/generate', { kind, periodStart });
        assert.equal(status, 400);
        assert.match(body.error.message, reason);
      }
      assert.deepEqual(await reportIdsOf(account), []);
    });
  });
}
