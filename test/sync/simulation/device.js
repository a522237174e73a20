import assert from 'node:assert/strict';
import { mortal } from '../../support/device.js';
import { createSqlite } from '../../support/sqliteAdapter.js';
import { EDITS, NEWER_EDITS } from './edits.js';
import { faultyTransport } from './network.js';
import { NEWER_APP } from './releases.js';

const EDITED_TABLES = [
  'Profile',
  'DayLog',
  'Meal',
  'MealItem',
  'MealPhoto',
  'Tolerance',
  'Reintroduction',
  'ReintroCheck',
];

/** One text for each field's write, or for the row's deletion. */
const writesIn = ({ table, rowId, updatedAt = { deleted: true } }) =>
  Object.entries(updatedAt).map(([field, stamp]) => `${table}/${rowId} ${field} ${stamp}`);

/** A cleared field that the server does not know is left out of what is sent. */
function withoutClearedPlace(row) {
  if (row.payload?.place !== null) return row;
  const { place, ...updatedAt } = row.updatedAt;
  return { ...row, updatedAt };
}

/** The real store and engine, on a database that can die at any statement and a clock that can be wrong. */
export async function simulatedDevice(world, { account, ledger }, app) {
  const sqlite = createSqlite();
  const confirmed = new Set();
  const self = Symbol('device');
  const tables = () => EDITED_TABLES.filter((table) => app.TABLES[table]);
  let undo = [];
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
    store = await app.openStore(connection, { userId: account.id, now: () => world.clock.now() + clockError });
    engine = app.createSyncEngine({ store, transport });
    undo = [];
  }

  async function shown() {
    const records = new Map();
    for (const table of tables()) {
      for (const record of await connection.spared(() => store.records(table)))
        records.set(`${table}/${record.id}`, record);
    }
    return records;
  }

  async function commit(changes, held = new Map()) {
    world.clock.advance(1000);
    const saved = await store.commit(changes);
    if (changes[0]?.remove) undo = saved.undo;
    ledger.note(changes, held, self);
    world.count(changes[0]?.returns ? 'undos' : 'edits', changes.length);
  }

  async function edit({ name, pick }) {
    const makeChanges = EDITS[name] ?? (app === NEWER_APP ? NEWER_EDITS[name] : EDITS.editMeal);
    const held = new Map(
      (await storedRows()).filter(({ payload }) => payload).map((row) => [`${row.table}/${row.rowId}`, row.payload]),
    );
    const isShown = (table, id) => {
      const [{ parent }, payload] = [app.TABLES[table], held.get(`${table}/${id}`)];
      return payload && (!parent || isShown(parent.table, payload[parent.field]));
    };
    const choose = (list) => list[pick % list.length];
    const oneShown = (table) => [choose(ledger.idsOf(table).filter((id) => isShown(table, id)))].filter(Boolean);
    const changes = makeChanges({ choose, shown: oneShown, serial: world.serial, undo });
    if (changes === undo) undo = [];
    await commit(changes, held).catch((error) => {
      // A food cannot return to a meal that has been deleted since.
      const isTooLate = error.problem?.code === 'deleted' && changes[0].returns && app.TABLES[changes[0].table].parent;
      if (!connection.isDead() && !isTooLate) world.checkLater(() => assert.ifError(error));
    });
  }

  async function storedRows() {
    const live = tables().map((table) => `SELECT '${table}' AS tableName, id, payload, stamps FROM ${table}`);
    const found = await connection.spared(() =>
      store.query(`${live.join(' UNION ALL ')} UNION ALL SELECT tableName, id, NULL, NULL FROM deletion`),
    );
    return found.map(({ tableName, id, payload, stamps }) => ({
      table: tableName,
      rowId: id,
      payload: JSON.parse(payload),
      updatedAt: JSON.parse(stamps) ?? undefined,
    }));
  }

  async function checkFile() {
    const queued = new Set(
      (await store.query("SELECT tableName || '/' || id AS name FROM outbox")).map(({ name }) => name),
    );
    assert.equal((await store.outbox.count()).failed, 0, 'a change has failed instead of waiting');
    for (const row of await storedRows()) {
      const name = `${row.table}/${row.rowId}`;
      // A child's deletion may follow from its parent's, which is checked.
      const safe =
        queued.has(name) ||
        (!row.updatedAt && NEWER_APP.TABLES[row.table].parent) ||
        writesIn(withoutClearedPlace(row)).every((write) => confirmed.has(write));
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
    async upgrade() {
      if (app === NEWER_APP) return;
      await store.close();
      app = NEWER_APP;
      await boot();
    },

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
