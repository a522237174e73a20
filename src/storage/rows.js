// Wire rows in and out of SQLite. A call costs far more than a row does, so each statement takes a JSON list.
import { deletedRow, isLive } from '#core/sync/merge.js';
import { isTableName } from '#core/schema/newerData.js';
import { declarationOf, isKnownTable } from '#core/schema/tables.js';

const ROWS_PER_STATEMENT = 2000;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A row's name across all tables. */
export const keyOf = ({ table, rowId }) => `${table}/${rowId}`;

export const addressOf = (key) => ({ table: key.slice(0, key.indexOf('/')), rowId: key.slice(key.indexOf('/') + 1) });

/** What to select a table's rows from. The tables that only a newer app declares share one. */
export function sourceOf(table) {
  if (isKnownTable(table)) return table;
  if (!isTableName(table)) throw new Error('This cannot be the name of a table');
  return `(SELECT * FROM unknownRow WHERE tableName = '${table}')`;
}

/** The address of a live row's parent, if it has one. */
export function parentOf({ table, payload }) {
  const { parent } = declarationOf(table);
  return parent && payload?.[parent.field] ? { table: parent.table, rowId: payload[parent.field] } : undefined;
}

/** A condition that hides children whose parent has not arrived. */
export function shownRows(table) {
  const { parent } = declarationOf(table);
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
const AS_LIST = `'[' || coalesce(group_concat('[' || json_quote(id) || ',' || payload || ',' || stamps || coalesce(',' || marks, '') || ']'), '') || ']'`;

/** `source` selects a row's four columns. They come as one text, since every cell crosses to another thread. */
async function readRows(sql, table, source, params) {
  const list = await sql.value(`SELECT ${AS_LIST} FROM (${source})`, params);
  return JSON.parse(list).map(([rowId, payload, updatedAt, marks]) => {
    const row = payload ? { table, rowId, op: 'upsert', payload, updatedAt } : deletedRow({ table, rowId });
    return marks ? Object.assign(row, marks) : row;
  });
}

/** In no set order. */
export const selectRows = (sql, table, clause, params) =>
  readRows(sql, table, `SELECT id, payload, stamps, marks FROM ${sourceOf(table)} WHERE ${clause}`, params);

/** What is stored at these addresses, deletions included. */
export async function loadRows(sql, addresses) {
  const lists = batchesByTable(addresses).map(([table, batch]) => {
    const ids = idList(batch);
    const source = `SELECT id, payload, stamps, marks FROM ${sourceOf(table)} WHERE id ${IN_LIST}
      UNION ALL SELECT id, 'null', 'null', marks FROM deletion WHERE tableName = ? AND id ${IN_LIST}`;
    return readRows(sql, table, source, [ids, table, ids]);
  });
  return (await Promise.all(lists)).flat();
}

/** The stamps of the row as a whole, where it has any. */
const marksOf = ({ editedAt, deletedAt, seen, withParent, madeHere }) =>
  editedAt || deletedAt || withParent ? [{ editedAt, deletedAt, seen, withParent, madeHere }] : [];

/** For each statement: the SQL table, and the column and value that tell apart the tables that share it. */
const targetOf = (table) =>
  isKnownTable(table)
    ? { name: table, column: '', value: '', clause: '', params: [] }
    : { name: 'unknownRow', column: 'tableName,', value: '?,', clause: 'tableName = ? AND', params: [table] };

/** @param {object[]} returned Those of `rows` that were deleted until now. */
export async function storeRows(sql, rows, returned) {
  for (const [table, batch] of batchesByTable(rows.filter(isLive))) {
    const { name, column, value, params } = targetOf(table);
    await sql.run(
      `INSERT INTO ${name} (${column} id, payload, stamps, marks)
       SELECT ${value} value ->> 0, value -> 1, value -> 2, value -> 3 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET payload = excluded.payload, stamps = excluded.stamps, marks = excluded.marks`,
      [...params, JSON.stringify(batch.map((row) => [row.rowId, row.payload, row.updatedAt, ...marksOf(row)]))],
    );
  }
  for (const [table, batch] of batchesByTable(returned)) {
    await sql.run(`DELETE FROM deletion WHERE tableName = ? AND id ${IN_LIST}`, [table, idList(batch)]);
  }
  for (const [table, batch] of batchesByTable(rows.filter((row) => !isLive(row)))) {
    const { name, clause, params } = targetOf(table);
    await sql.run(`DELETE FROM ${name} WHERE ${clause} id ${IN_LIST}`, [...params, idList(batch)]);
    await sql.run('INSERT OR REPLACE INTO deletion SELECT ?, value ->> 0, value -> 1 FROM json_each(?)', [
      table,
      JSON.stringify(batch.map((row) => [row.rowId, ...marksOf(row)])),
    ]);
  }
}
