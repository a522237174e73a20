import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { putRow } from '#core/sync/changes.js';
import { mealOp, outcomeOf, sessionAt } from '../../test/support/apiClient.js';
import { backUp } from '../../test/support/backups.js';
import { everythingIn, onEachDatabase, untilErased } from '../../test/support/databases.js';
import { generateJournal, toSyncOps } from '../../test/support/generateJournal.js';
import { MINUTE_MS } from '../instants.js';
import { writeServerRows } from '../sync/serverRows.js';
import { deleteAccount, replayLedger } from './deletion.js';

const PRIVATE = 'a very private note';

onEachDatabase('deleting an account', ({ start, newStorage }) => {
  test('leaves nothing but its id, in any table or file, and spares other users', async (t) => {
    const storage = await newStorage(t);
    const server = await start(t, { storage });
    const [ana, ben] = [await server.signUp({ profile: { name: PRIVATE } }), await server.signUp()];
    await ben.push([mealOp('m', { note: 'kept' })]);
    await ana.push(toSyncOps(generateJournal({ days: 60 })));
    await ana.push(Array.from({ length: 300 }, (_, n) => mealOp(`m${n}`, { note: PRIVATE.repeat(n % 100) })));
    const message = putRow('ChatMessage', { role: 'user', text: PRIVATE, createdAt: ana.user.createdAt });
    await writeServerRows(server.db, ana.user.id, [message], Date.now());
    await server.app.jobs.runDue();
    const { credentialHash } = await server.db
      .selectFrom('credentials')
      .selectAll()
      .where('userId', '=', ana.user.id)
      .executeTakeFirst();
    const traces = [PRIVATE, 'red-wine', credentialHash, `${ana.user.id}/`];
    const before = await everythingIn(server.db);
    assert.ok(traces.every((trace) => before.includes(trace)));

    assert.equal((await ana.request('DELETE', '/account')).status, 204);
    const tables = await everythingIn(server.db);
    await untilErased(storage, traces);
    assert.deepEqual(
      traces.filter((trace) => tables.includes(trace)),
      [],
    );
    const holdingId = Object.entries(JSON.parse(tables)).filter(([, rows]) =>
      JSON.stringify(rows).includes(ana.user.id),
    );
    assert.deepEqual(holdingId.map(([name]) => name).sort(), ['deletedSessions', 'deletedUsers']);
    assert.equal((await ben.pull()).rows.find(({ rowId }) => rowId === 'm').payload.note, 'kept');
  });

  test('tells its other devices, and the same key then starts afresh', async (t) => {
    const server = await start(t);
    const phone = await server.signUp();
    const tablet = await server.signUp({ key: phone.key });
    await phone.request('DELETE', '/account');
    assert.equal(outcomeOf(await tablet.request('GET', '/sync')), '410 account_deleted');
    assert.equal(outcomeOf(await phone.request('DELETE', '/account')), '410 account_deleted');

    const signIn = async (previousUserId) =>
      (await server.request('POST', '/auth/signin', { body: { provider: 'key', token: phone.key, previousUserId } }))
        .body;
    const again = await signIn(phone.user.id);
    assert.notEqual(again.user.id, phone.user.id);
    assert.deepEqual([again.previousDeleted, again.user.onboardedAt], [true, null]);
    assert.deepEqual((await sessionAt(server.url, again.token).pull()).rows, []);
    assert.equal((await signIn('an id that was never here')).previousDeleted, false);
  });

  test('writes that race with it are refused or erased', async (t) => {
    const server = await start(t);
    const { request } = await server.signUp();
    const write = (n) => request('POST', '/sync', { ops: [mealOp(`m${n}`, { note: PRIVATE })] });
    const replies = await Promise.all([
      write(0),
      write(1),
      request('DELETE', '/account'),
      write(2),
      write(3),
      write(4),
    ]);
    assert.deepEqual(
      replies.map(outcomeOf).filter((outcome) => !['200', '410 account_deleted'].includes(outcome)),
      ['204'],
    );
    assert.ok(!(await everythingIn(server.db)).includes(PRIVATE));
  });

  test("reaches another host's ledger within ten minutes, also after a write there broke off", async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const [storage, elsewhere] = [await newStorage(t), await newStorage(t)];
    const ledger = join(storage.env.DATA_DIR, 'deleted-accounts.txt');
    await writeFile(ledger, randomUUID().slice(0, -8));
    const server = await start(t, { storage });
    const { user } = await server.signUp();
    await deleteAccount({ db: server.db, clock: Date, settings: { dataDir: elsewhere.env.DATA_DIR } }, user.id);

    t.mock.timers.tick(10 * MINUTE_MS);
    while (!(await readFile(ledger, 'utf8')).includes(user.id)) await pause(10);
    await server.db.deleteFrom('deletedUsers').execute();
    await replayLedger(server.app);
    assert.deepEqual(await server.db.selectFrom('deletedUsers').select('id').execute(), [{ id: user.id }]);
  });

  test('a restored backup does not bring it back', async (t) => {
    const storage = await newStorage(t);
    let server = await start(t, { storage });
    const [ana, ben] = [await server.signUp({ profile: { name: PRIVATE } }), await server.signUp()];
    await server.stop();
    const restore = await backUp(t, storage);
    server = await start(t, { storage });
    await server.request('DELETE', '/account', { token: ana.token });
    await server.stop();

    // A host that missed the deletion, or lost its ledger, copies it from the database when it starts.
    await rm(join(storage.env.DATA_DIR, 'deleted-accounts.txt'));
    await (await start(t, { storage })).stop();
    await restore();

    server = await start(t, { storage });
    assert.equal(outcomeOf(await server.request('GET', '/sync', { token: ana.token })), '410 account_deleted');
    assert.equal((await server.request('GET', '/sync', { token: ben.token })).status, 200);
    assert.ok(!(await everythingIn(server.db)).includes(PRIVATE));
    await untilErased(storage, [PRIVATE]);
  });
});
