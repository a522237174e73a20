import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { mealOp, outcomeOf, sessionAt } from '../support/apiClient.js';
import { onEachDatabase } from '../support/databases.js';
import { killDuringWrites } from '../support/killRounds.js';
import { startPostgres } from '../support/postgres.js';
import { DATABASES, createStorage, startServer } from '../support/server.js';
import { spawnServer } from '../support/serverProcess.js';

const needsPostgres = { skip: !DATABASES.includes('postgres') && 'needs PostgreSQL' };
const idsOf = ({ rows }) => rows.map(({ rowId }) => rowId);
const mealsFrom = (prefix, count) =>
  Array.from({ length: count }, (_, n) => mealOp(`${prefix}-${n}`, { note: 'hives '.repeat(100) }));

// SQLite really runs out of pages. PostgreSQL raises its own disk_full, at the last write before the commit.
const DISK = {
  sqlite: { fill: ['pragma max_page_count = 1'], free: 'pragma max_page_count = 1000000' },
  postgres: {
    fill: [
      `create function disk_full() returns trigger language plpgsql as 'begin raise disk_full; end'`,
      'create trigger disk_full before update on users execute function disk_full()',
    ],
    free: 'drop trigger disk_full on users',
  },
};

onEachDatabase('failures', ({ database, start, newStorage }) => {
  test('kill -9 during writes loses nothing that was acknowledged', async (t) => {
    const { acknowledged, ...damage } = await killDuringWrites(await newStorage(t), 3);
    assert.ok(acknowledged > 0);
    assert.deepEqual(damage, { lost: 0, halfApplied: 0 });
  });

  test('a full disk refuses the whole push, still serves reads, and takes the push later', async (t) => {
    const server = await start(t, { storage: await newStorage(t) });
    const { request, push, pull } = await server.signUp({ onboarded: false });
    await push([mealOp('before')]);
    const body = { since: (await pull()).since, ops: mealsFrom('during', 200) };

    for (const statement of DISK[database].fill) await sql.raw(statement).execute(server.db);
    assert.equal(outcomeOf(await request('POST', '/sync', body)), '503 unavailable');
    assert.deepEqual(idsOf(await pull()), ['before']);
    assert.match(server.logs.join(), /SQLITE_FULL|53100/);
    assert.doesNotMatch(server.logs.join(), /hives/);

    await sql.raw(DISK[database].free).execute(server.db);
    assert.equal((await request('POST', '/sync', body)).status, 200);
    assert.equal((await pull()).rows.length, 201);
  });
});

test('a PostgreSQL that crashes gives 503, and nothing acknowledged is lost', needsPostgres, async (t) => {
  const postgres = await startPostgres();
  if (!postgres) return t.skip('needs a PostgreSQL of its own');
  const storage = await createStorage('postgres', postgres.url);
  const server = await startServer({ storage });
  t.after(() => server.stop().then(storage.remove).finally(postgres.stop));
  const { request, pull } = await server.signUp({ onboarded: false });

  const acknowledged = [];
  let crash;
  async function writeUntilRefused(writer) {
    for (let n = 0; ; n += 1) {
      const ops = mealsFrom(`${writer}-${n}`, 20);
      const reply = await request('POST', '/sync', { ops });
      if (reply.status !== 200) return outcomeOf(reply);
      acknowledged.push(...idsOf({ rows: ops }));
      if (n === 3) crash ??= postgres.crash();
    }
  }
  const refusals = await Promise.all(['a', 'b', 'c'].map(writeUntilRefused));
  await crash;
  const health = await server.request('GET', '/health');
  await postgres.resume();

  assert.deepEqual([...refusals, outcomeOf(health)], Array(4).fill('503 unavailable'));
  const stored = new Set(idsOf(await pull()));
  assert.deepEqual(
    acknowledged.filter((rowId) => !stored.has(rowId)),
    [],
  );
});

test('a reader that pages while two processes commit misses nothing', needsPostgres, async (t) => {
  const storage = await createStorage('postgres');
  const servers = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)]);
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(storage.remove));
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
