import assert from 'node:assert/strict';
import { copyFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { HOUR_MS } from '../../server/instants.js';
import { mealOp, outcomeOf, sessionAt } from '../support/apiClient.js';
import { onEachDatabase } from '../support/databases.js';
import { mealOn, openDevice, transportTo } from '../support/device.js';
import { startPostgres } from '../support/postgres.js';
import { startRelay } from '../support/relay.js';
import { createStorage, needsPostgres, startServer } from '../support/server.js';

const UNAVAILABLE = '503 unavailable';
const NOTE = 'hives '.repeat(100);
const idsOf = ({ rows }) => rows.map(({ rowId }) => rowId);

// SQLite really runs out of pages. PostgreSQL raises its own disk_full, at the last write before the commit.
const DISK = {
  sqlite: {
    fill: [
      // These make the writes that would fit into a page ask for a new one, as the log's would on a full disk.
      'create table ballast (bytes)',
      'create trigger on_write before update on users begin insert into ballast values (zeroblob(1e6)); end',
      'create trigger on_use before update on sessions begin insert into ballast values (zeroblob(1e6)); end',
      'create trigger on_erase before delete on users begin insert into ballast values (zeroblob(1e6)); end',
      'pragma max_page_count = 1',
    ],
    free: 'pragma max_page_count = 1000000',
  },
  postgres: {
    fill: [
      `create function disk_full() returns trigger language plpgsql as 'begin raise disk_full; end'`,
      'create trigger disk_full before update or delete on users execute function disk_full()',
      'create trigger disk_full before update on sessions execute function disk_full()',
    ],
    free: 'drop function disk_full cascade',
  },
};

/** Logs meals on a real device while the storage is down, and checks that they arrive once it is back. */
async function logThroughOutage(server, { begin, end }) {
  const account = await server.signUp();
  const { store, engine, sync } = await openDevice(transportTo(server.url, account.token));
  const mealsOnServer = async () => (await account.pull()).rows.filter(({ table }) => table === 'Meal').length;
  await sync();
  await store.commit(mealOn('2027-01-04'));
  await sync();

  await begin();
  await store.commit(Array.from({ length: 200 }, () => mealOn('2027-01-05', [], { note: NOTE })).flat());
  await sync();
  assert.equal(engine.getSnapshot().stalled, true);
  assert.equal(outcomeOf(await account.request('POST', '/sync', { ops: [mealOp('m')] })), UNAVAILABLE);

  await end();
  assert.equal(await mealsOnServer(), 1);
  await sync();
  assert.equal(await mealsOnServer(), 201);
  assert.doesNotMatch(server.logs.join(), /hives/);
}

onEachDatabase('a full disk', ({ database, start, newStorage }) => {
  async function fill({ db }) {
    for (const statement of DISK[database].fill) await sql.raw(statement).execute(db);
  }
  const free = ({ db }) => sql.raw(DISK[database].free).execute(db);

  test('refuses a push whole, and the device sends it again', async (t) => {
    const server = await start(t, { storage: await newStorage(t) });
    await logThroughOutage(server, { begin: () => fill(server), end: () => free(server) });
    assert.match(server.logs.join(), /SQLITE_FULL|53100/);
  });

  test('still serves the journal and urgent advice', async (t) => {
    const server = await start(t, { storage: await newStorage(t) });
    const { request, pull } = await server.signUp();
    await fill(server);
    server.clock.advance(2 * HOUR_MS);
    assert.deepEqual(idsOf(await pull()), ['me']);
    assert.equal((await request('POST', '/assistant', { message: 'I cannot breathe' })).body.emergency, true);
  });

  test('leaves an account whole whose deletion it refused, also after a restart', async (t) => {
    const storage = await newStorage(t);
    const server = await start(t, { storage });
    const { token, request, push } = await server.signUp();
    await fill(server);
    assert.equal(outcomeOf(await request('DELETE', '/account')), UNAVAILABLE);
    await free(server);
    await push([mealOp('afterwards')]);
    await server.stop();

    const { url } = await start(t, { storage });
    assert.deepEqual(idsOf(await sessionAt(url, token).pull()), ['me', 'afterwards']);
  });
});

for (const name of ['journal.sqlite', 'journal.sqlite-wal']) {
  test(`nothing is acknowledged while ${name} is gone or replaced`, async (t) => {
    const storage = await createStorage('sqlite-file');
    const server = await startServer({ storage });
    t.after(() => server.stop().then(storage.remove));
    const file = join(storage.env.DATA_DIR, name);
    await logThroughOutage(server, {
      begin: () => rename(file, `${file}.away`),
      async end() {
        await copyFile(`${file}.away`, file);
        assert.equal(outcomeOf(await server.request('GET', '/health')), UNAVAILABLE);
        await rename(`${file}.away`, file);
      },
    });
  });
}

test('a PostgreSQL that crashes gives 503, and nothing acknowledged is lost', needsPostgres, async (t) => {
  const postgres = await startPostgres();
  if (!postgres) return t.skip('needs a PostgreSQL of its own');
  const storage = await createStorage('postgres', postgres.url);
  const server = await startServer({ storage });
  t.after(() => server.stop().then(storage.remove).finally(postgres.stop));
  const { request, pull } = await server.signUp({ onboarded: false });

  const acknowledged = [];
  let crashed;
  async function writeUntilRefused(writer) {
    for (let round = 0; ; round += 1) {
      const ops = Array.from({ length: 20 }, (_, n) => mealOp(`${writer}-${round}-${n}`, { note: NOTE }));
      const reply = await request('POST', '/sync', { ops });
      if (reply.status !== 200) return outcomeOf(reply);
      acknowledged.push(...idsOf({ rows: ops }));
      if (round === 3) crashed ??= postgres.crash();
    }
  }
  await logThroughOutage(server, {
    async begin() {
      const refusals = await Promise.all(['a', 'b', 'c'].map(writeUntilRefused));
      await crashed;
      assert.deepEqual([...refusals, outcomeOf(await server.request('GET', '/health'))], Array(4).fill(UNAVAILABLE));
    },
    end: postgres.resume,
  });

  const stored = new Set(idsOf(await pull()));
  assert.deepEqual(
    acknowledged.filter((rowId) => !stored.has(rowId)),
    [],
  );
});

test('a network that stalls leaves no open transaction for later calls to write into', needsPostgres, async (t) => {
  const storage = await createStorage('postgres');
  const direct = await startServer({ storage });
  const relay = await startRelay(storage.env.DATABASE_URL);
  const server = await startServer({ storage, env: { DATABASE_URL: `${relay.url}?query_timeout=3000` } });
  t.after(() => Promise.all([server.stop(), direct.stop()]).then(relay.stop).then(storage.remove));
  const { token, pull } = await direct.signUp();
  const { request } = sessionAt(server.url, token);

  const resume = relay.stallAt('begin');
  assert.equal(outcomeOf(await request('POST', '/sync', { ops: [mealOp('stalled')] })), UNAVAILABLE);
  resume();
  assert.equal((await request('POST', '/billing/receipt', { store: 'local', receipt: 'yearly' })).status, 200);
  assert.equal((await pull()).account.subscription, 'active');
});
