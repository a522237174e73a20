import assert from 'node:assert/strict';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { mealOp, outcomeOf } from '../../test/support/apiClient.js';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { replayLedger } from './deletion.js';

const PRIVATE = 'a very private note';
const meals = (count) => Array.from({ length: count }, (_, n) => mealOp(`m${n}`, { note: PRIVATE }));

// There is room to close the account, and none to erase its rows.
const NEARLY_FULL = {
  sqlite: {
    fill: [`create trigger disk_full before delete on "syncRows" begin select raise(abort, 'disk is full'); end`],
    free: 'drop trigger disk_full',
  },
  postgres: {
    fill: [
      `create function disk_full() returns trigger language plpgsql as 'begin raise disk_full; end'`,
      'create trigger disk_full before delete on "syncRows" execute function disk_full()',
    ],
    free: 'drop function disk_full cascade',
  },
};

onEachDatabase('erasing an account', ({ database, start }) => {
  test('on a nearly full disk it is reported as deleted, and finished when there is room', async (t) => {
    const server = await start(t);
    const { request, push, key, user } = await server.signUp();
    await push(meals(3));
    const ledger = join(server.app.settings.dataDir, 'deleted-accounts.txt');
    await rm(ledger).then(() => mkdir(ledger));
    for (const statement of NEARLY_FULL[database].fill) await sql.raw(statement).execute(server.db);

    assert.equal(outcomeOf(await request('DELETE', '/account')), '204');
    assert.equal(outcomeOf(await request('GET', '/sync')), '410 account_deleted');
    assert.deepEqual((await (await server.signUp({ key, onboarded: false })).pull()).rows, []);
    assert.ok((await everythingIn(server.db)).includes(PRIVATE));

    await rm(ledger, { recursive: true });
    await sql.raw(NEARLY_FULL[database].free).execute(server.db);
    await Promise.all([server.app.jobs.runDue(), replayLedger(server.app)]);
    assert.ok(!(await everythingIn(server.db)).includes(PRIVATE));
    assert.equal(await readFile(ledger, 'utf8'), `${user.id}\n`);
  });

  test('other users are served while a long journal is erased', async (t) => {
    const { db, signUp } = await start(t);
    const [ana, ben] = [await signUp({ onboarded: false }), await signUp({ onboarded: false })];
    await ana.push(meals(10_000));
    const rowsLeft = async () =>
      Number((await db.selectFrom('syncRows').select(db.fn.countAll().as('rows')).executeTakeFirst()).rows);

    const deleting = ana.request('DELETE', '/account');
    const leftAfterPulls = [];
    while (leftAfterPulls.at(-1) !== 0) leftAfterPulls.push(await ben.pull().then(rowsLeft));
    assert.equal((await deleting).status, 204);
    assert.ok(leftAfterPulls.some((rows) => rows > 0 && rows < 10_000));
  });
});
