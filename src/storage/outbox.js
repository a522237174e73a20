// The queue of changes for the server. An op only points at its row, which is read whole when it is sent,
// so the queue holds no second copy of anything that the user later deletes.
import { isLive } from '#core/sync/merge.js';
import { DEVICE_TABLES, TABLES, TABLE_NAMES, declarationOf } from '#core/schema/tables.js';
import { IN_LIST, batchesByTable, idList, keyOf, loadRows, parentOf } from './rows.js';

/** The topic to watch for any change to the queue. */
export const OUTBOX = 'outbox';
/** The topic to watch for something new to send. */
export const QUEUED = 'outbox:queued';

// Replacing a row's op gives it a new op id, so the reply to the older op cannot take it off the queue.
const INSERT_OPS = 'INSERT OR REPLACE INTO outbox (tableName, id, entry, queuedAt)';
const INSERT_MISSING_OPS = INSERT_OPS.replace('REPLACE', 'IGNORE');

/** The entry that a row is part of, as the user sees it: an item belongs to its meal. */
export const entryOf = (row) => keyOf(parentOf(row) ?? row);

// The server deletes a child along with its parent, and refuses the delete of a keyed row.
const isSendable = (row) => isLive(row) || !(row.withParent || declarationOf(row.table).keyed);

function announce(sql) {
  sql.touch(OUTBOX);
  sql.touch(QUEUED);
}

export async function dequeue(sql, rows) {
  for (const [table, batch] of batchesByTable(rows)) {
    const { changes } = await sql.run(`DELETE FROM outbox WHERE tableName = ? AND id ${IN_LIST}`, [
      table,
      idList(batch),
    ]);
    if (changes > 0) sql.touch(OUTBOX);
  }
}

async function insertOps(sql, insert, rows, now, entryFor) {
  for (const [table, batch] of batchesByTable(rows.filter(isSendable))) {
    await sql.run(`${insert} SELECT ?, value ->> 0, value ->> 1, ? FROM json_each(?)`, [
      table,
      new Date(now).toISOString(),
      JSON.stringify(batch.map((row) => [row.rowId, entryFor(row)])),
    ]);
    announce(sql);
  }
}

export async function enqueue(sql, rows, now, entryFor = entryOf) {
  await dequeue(
    sql,
    rows.filter((row) => !isSendable(row)),
  );
  await insertOps(sql, INSERT_OPS, rows, now, entryFor);
}

/** Leaves a row that has an op as it is, so that a refused one is not sent over and over. */
export const enqueueMissing = (sql, rows, now) => insertOps(sql, INSERT_MISSING_OPS, rows, now, entryOf);

/** Queues every row and every deletion that a device may write. */
export async function enqueueEverything(sql, now) {
  const queuedAt = new Date(now).toISOString();
  for (const table of DEVICE_TABLES) {
    const { parent } = TABLES[table];
    const entry = parent ? `'${parent.table}/' || ${parent.field}` : `'${table}/' || id`;
    await sql.run(`${INSERT_OPS} SELECT ?, id, ${entry}, ? FROM ${table}`, [table, queuedAt]);
  }
  const everyRowOf = (source) => `${INSERT_OPS} SELECT tableName, id, tableName || '/' || id, ? FROM ${source}`;
  await sql.run(everyRowOf('unknownRow'), [queuedAt]);
  await sql.run(everyRowOf(`deletion WHERE marks ->> 'withParent' IS NULL AND tableName NOT ${IN_LIST}`), [
    queuedAt,
    JSON.stringify(TABLE_NAMES.filter((table) => TABLES[table].keyed || TABLES[table].serverOwned)),
  ]);
  announce(sql);
}

// An upgrade that declares nothing new goes unnoticed, so a few of the ops that wait for one are tried each time.
const TRIED_AGAIN = 'SELECT opId FROM outbox WHERE waits ORDER BY opId LIMIT 20';

/** The oldest ops that are due, as they go on the wire. */
export async function waitingOps(sql, limit, afterId = 0) {
  const list = await sql.value(
    `SELECT json_group_array(json_array(opId, tableName, id, queuedAt))
     FROM (SELECT * FROM outbox WHERE (problem IS NULL OR opId IN (${TRIED_AGAIN})) AND opId > ? ORDER BY opId LIMIT ?)`,
    [Number(afterId), limit],
  );
  const ops = JSON.parse(list)
    .sort(([a], [b]) => a - b)
    .map(([opId, table, rowId, queuedAt]) => ({ id: String(opId), queuedAt, table, rowId }));
  const byRow = new Map(ops.map((op) => [keyOf(op), op]));
  for (const row of await loadRows(sql, ops)) {
    if (row.madeHere) delete row.madeHere;
    Object.assign(byRow.get(keyOf(row)), row);
  }
  return ops;
}

/**
 * Accepted ops leave, and refused ones stay, marked.
 * @param {{op: object, problem: object | null, waits?: boolean}[]} answers One that `waits` is not at fault itself.
 */
export async function settleOps(sql, answers) {
  const accepted = answers.filter(({ problem }) => !problem).map(({ op }) => Number(op.id));
  const refused = answers
    .filter(({ problem }) => problem)
    .map(({ op, problem, waits = false }) => [Number(op.id), entryOf(op), problem, waits]);
  await sql.run(`DELETE FROM outbox WHERE opId ${IN_LIST}`, [JSON.stringify(accepted)]);
  if (refused.length > 0) {
    await sql.run(
      `UPDATE outbox SET entry = value ->> 1, problem = value -> 2, waits = value ->> 3
       FROM json_each(?) WHERE opId = value ->> 0`,
      [JSON.stringify(refused)],
    );
  }
  sql.touch(OUTBOX);
}

/** Sends one refused entry again, or all of them. */
export async function retryEntries(sql, entry = null) {
  const { changes } = await sql.run(
    'UPDATE outbox SET problem = NULL WHERE problem IS NOT NULL AND entry = coalesce(?, entry)',
    [entry],
  );
  if (changes > 0) announce(sql);
}
