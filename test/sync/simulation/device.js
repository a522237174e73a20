import assert from 'node:assert/strict';
import { TABLES } from '#core/schema/tables.js';
import { openStore } from '../../../src/storage/store.js';
import { createSyncEngine } from '../../../src/sync/engine.js';
import { mortal } from '../../support/device.js';
import { createSqlite } from '../../support/sqliteAdapter.js';
import { EDITS } from './edits.js';
import { faultyTransport } from './network.js';

const EDITED_TABLES = ['Profile', 'DayLog', 'Meal', 'MealItem', 'Tolerance', 'Reintroduction', 'ReintroCheck'];

/** One text for each field's write, or for the row's deletion. */
const writesIn = ({ table, rowId, updatedAt = { deleted: true } }) =>
  Object.entries(updatedAt).map(([field, stamp]) => `${table}/${rowId} ${field} ${stamp}`);

/** The real store and engine, on a database that can die at any statement and a clock that can be wrong. */
export async function simulatedDevice(world, { account, ledger }) {
  const sqlite = createSqlite();
  const confirmed = new Set();
  const everDeleted = new Set();
  let clockError = 0;
  let connection;
  let store;
  let engine;

  const transport = faultyTransport(account, world, {
    onMeanwhile: edit,
    onConfirmed: (rows) => rows.flatMap(writesIn).forEach((write) => confirmed.add(write)),
  });

  async function boot() {
    connection = mortal(await sqlite.openDatabaseAsync('journal'));
    store = await openStore(connection, { userId: account.id, now: () => world.clock.now() + clockError });
    engine = createSyncEngine({ store, transport });
  }

  async function shown() {
    const records = new Map();
    for (const table of EDITED_TABLES) {
      for (const record of await connection.spared(() => store.records(table)))
        records.set(`${table}/${record.id}`, record);
    }
    return records;
  }

  async function commit(changes, seen = new Map()) {
    world.clock.advance(1000);
    await store.commit(changes);
    ledger.note(changes, seen);
    world.count('edits', changes.length);
  }

  async function edit({ name, pick }) {
    const seen = await shown();
    const choose = (list) => list[pick % list.length];
    const oneShown = (table) =>
      [choose(ledger.idsOf(table).filter((id) => seen.has(`${table}/${id}`)))].filter(Boolean);
    await commit(EDITS[name]({ choose, shown: oneShown, serial: world.serial }), seen).catch((error) => {
      if (!connection.isDead()) world.checkLater(() => assert.ifError(error));
    });
  }

  async function storedRows() {
    const live = EDITED_TABLES.map((table) => `SELECT '${table}' AS tableName, id, stamps FROM ${table}`);
    const found = await store.query(`${live.join(' UNION ALL ')} UNION ALL SELECT tableName, id, NULL FROM deletion`);
    return found.map(({ tableName, id, stamps }) => ({
      table: tableName,
      rowId: id,
      updatedAt: JSON.parse(stamps) ?? undefined,
    }));
  }

  async function checkFile() {
    const queued = new Set(
      (await store.query("SELECT tableName || '/' || id AS name FROM outbox")).map(({ name }) => name),
    );
    for (const row of await storedRows()) {
      const name = `${row.table}/${row.rowId}`;
      if (row.updatedAt) assert.ok(!everDeleted.has(name), `${name} was deleted and has returned`);
      else everDeleted.add(name);
      // A child's deletion may follow from its parent's, which is checked.
      const safe =
        queued.has(name) ||
        (!row.updatedAt && TABLES[row.table].parent) ||
        writesIn(row).every((write) => confirmed.has(write));
      assert.ok(safe, `a change to ${name} is neither queued nor acknowledged`);
    }
  }

  await boot();
  return {
    account,
    commit,
    edit,
    shown,
    sync: () => engine.syncNow(),
    setClockError: (error) => void (clockError = error),
    isSettled: async () => engine.getSnapshot().settled && (await store.query('SELECT 1 FROM outbox')).length === 0,
    close: () => store.close(),

    /** Runs `work`, dying after that many statements and starting again, then checks what the file holds. */
    async survive(statements, work) {
      connection.dieAfter(statements ?? Infinity);
      await work();
      if (connection.isDead()) {
        world.count('crashes');
        await connection.closeAsync();
        await boot();
      }
      connection.dieAfter(Infinity);
      await checkFile();
    },
  };
}
