// Wire rows in and out of SQLite. A call costs far more than a row does, so each statement takes a JSON list.
import { deletedRow } from '#core/merge.js';
import { TABLES } from '#core/schema/tables.js';

const ROWS_PER_STATEMENT = 2000;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A row's name across all tables. */
export const keyOf = ({ table, rowId }) => `${table}/${rowId}`;

export const isLive = (row) => row?.op === 'upsert';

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

const liveRow = (table, { id, payload, stamps }) => ({
  table,
  rowId: id,
  op: 'upsert',
  payload: JSON.parse(payload),
  updatedAt: JSON.parse(stamps),
});

export async function selectRows(sql, table, clause, params) {
  const found = await sql.all(`SELECT id, payload, stamps FROM ${table} WHERE ${clause}`, params);
  return found.map((stored) => liveRow(table, stored));
}

/** What is stored at these addresses, deletions included. */
export async function loadRows(sql, addresses) {
  const rows = [];
  for (const [table, batch] of batchesByTable(addresses)) {
    const ids = idList(batch);
    const found = await sql.all(
      `SELECT id, payload, stamps FROM ${table} WHERE id ${IN_LIST}
       UNION ALL SELECT id, NULL, NULL FROM deletion WHERE tableName = ? AND id ${IN_LIST}`,
      [ids, table, ids],
    );
    for (const stored of found)
      rows.push(stored.payload ? liveRow(table, stored) : deletedRow({ table, rowId: stored.id }));
  }
  return rows;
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
