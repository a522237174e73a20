// Wire rows in and out of SQLite. A call costs far more than a row does, so each statement takes a JSON list.
import { deletedRow, isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';

const ROWS_PER_STATEMENT = 2000;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A row's name across all tables. */
export const keyOf = ({ table, rowId }) => `${table}/${rowId}`;

/** The address of a live row's parent, if it has one. */
export function parentOf({ table, payload }) {
  const { parent } = TABLES[table];
  return parent && payload?.[parent.field] ? { table: parent.table, rowId: payload[parent.field] } : undefined;
}

/** A condition that hides children whose parent has not arrived. */
export function shownRows(table) {
  const { parent } = TABLES[table];
  return parent ? `EXISTS (SELECT 1 FROM ${parent.table} WHERE id = ${table}.${parent.field})` : 'true';
}

/** `[table, items]` pairs, each small enough for one statement. */
export function batchesByTable(items) {
  const batches = [];
  const filling = new Map();
  for (const item of items) {
    if (!(filling.get(item.table)?.length < ROWS_PER_STATEMENT)) {
      filling.set(item.table, []);
      batches.push([item.table, filling.get(item.table)]);
    }
    filling.get(item.table).push(item);
  }
  return batches;
}

export const idList = (items) => JSON.stringify(items.map((item) => item.rowId));

// The stored texts are JSON already, so joining them is all that SQLite has to do.
const AS_LIST = `'[' || coalesce(group_concat('[' || json_quote(id) || ',' || payload || ',' || stamps || ']'), '') || ']'`;

/** `source` selects `id`, `payload` and `stamps`. Its rows come as one text, since every cell crosses to another thread. */
async function readRows(sql, table, source, params) {
  const [{ list }] = await sql.all(`SELECT ${AS_LIST} AS list FROM (${source})`, params);
  return JSON.parse(list).map(([rowId, payload, updatedAt]) =>
    payload ? { table, rowId, op: 'upsert', payload, updatedAt } : deletedRow({ table, rowId }),
  );
}

/** In no set order. */
export const selectRows = (sql, table, clause, params) =>
  readRows(sql, table, `SELECT id, payload, stamps FROM ${table} WHERE ${clause}`, params);

/** What is stored at these addresses, deletions included. */
export async function loadRows(sql, addresses) {
  const found = [];
  for (const [table, batch] of batchesByTable(addresses)) {
    const ids = idList(batch);
    const source = `SELECT id, payload, stamps FROM ${table} WHERE id ${IN_LIST}
      UNION ALL SELECT id, 'null', 'null' FROM deletion WHERE tableName = ? AND id ${IN_LIST}`;
    found.push(...(await readRows(sql, table, source, [ids, table, ids])));
  }
  return found;
}

export async function storeRows(sql, rows) {
  for (const [table, batch] of batchesByTable(rows.filter(isLive))) {
    await sql.run(
      `INSERT INTO ${table} (id, payload, stamps) SELECT value ->> 0, value -> 1, value -> 2 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET payload = excluded.payload, stamps = excluded.stamps`,
      [JSON.stringify(batch.map((row) => [row.rowId, row.payload, row.updatedAt]))],
    );
  }
  for (const [table, batch] of batchesByTable(rows.filter((row) => !isLive(row)))) {
    const ids = idList(batch);
    await sql.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [ids]);
    await sql.run('INSERT OR IGNORE INTO deletion SELECT ?, value FROM json_each(?)', [table, ids]);
  }
}
