import { TABLES } from '#core/schema/tables.js';
import { isAmong, withValues } from '../db/dialects.js';
import { replacedRowsOf } from '../reports/replacedRows.js';
import { logHeads, newHeadToken, trimLog } from './cursor.js';
import { bytesFor, bytesOfRow } from './quota.js';

/** @typedef {import('#core/sync/merge.js').Row} Row */

// A row is stored as the JSON that is sent, so a pull parses nothing. Its `anchor` is the date or the parent
// that it belongs to, by which a range of days or a parent's children are found.

const ROWS_PER_STATEMENT = 250;

export const rowKey = (table, rowId) => `${table}/${rowId}`;

const storedKey = (userId, key) => `${userId}/${key}`;

export function inChunks(list) {
  const count = Math.ceil(list.length / ROWS_PER_STATEMENT);
  return Array.from({ length: count }, (_, n) => list.slice(n * ROWS_PER_STATEMENT, (n + 1) * ROWS_PER_STATEMENT));
}

export function anchorOf({ table, payload, withParent }) {
  if (!payload) return withParent ?? null;
  return payload[TABLES[table].parent?.field ?? TABLES[table].dated] ?? null;
}

export const rowsOf = (db, userId) => db.selectFrom('syncRows').where('userId', '=', userId);

/** @returns {Promise<Row[]>} */
export const readRows = async (query) => (await query.select('body').execute()).map(({ body }) => JSON.parse(body));

/**
 * Finds rows by their `rowKey`, deleted ones too, for several users in one statement.
 * @param {{userId: string, keys: string[]}[]} wanted
 * @returns {Promise<(userId: string, key: string) => Row | undefined>}
 */
export async function loadRows(db, wanted) {
  const keys = wanted.flatMap(({ userId, keys }) => keys.map((key) => storedKey(userId, key)));
  const found = keys.length
    ? await db
        .selectFrom('syncRows')
        .select(['userId', 'body'])
        .where(isAmong(db, 'key', keys))
        .execute()
    : [];
  const byUser = new Map(wanted.map(({ userId }) => [userId, new Map()]));
  for (const { userId, body } of found) {
    const row = JSON.parse(body);
    byUser.get(userId).set(rowKey(row.table, row.rowId), row);
  }
  return (userId, key) => byUser.get(userId).get(key);
}

/** One user's rows by `rowKey`; undefined where there is none. */
export async function rowsByKey(db, userId, keys) {
  const storedRow = await loadRows(db, [{ userId, keys }]);
  return new Map(keys.map((key) => [key, storedRow(userId, key)]));
}

const upsertRows = (values) =>
  `insert into "syncRows" (key, "userId", seq, "tableName", anchor, body) ${values}
   on conflict (key) do update set seq = excluded.seq, anchor = excluded.anchor, body = excluded.body`;

const updateUsers = (values) =>
  `update users set head = cast(column2 as integer), "headToken" = column3,
   "storedBytes" = cast(column4 as double precision) from (${values}) as moved where id = column1`;

/**
 * Stores each user's changed rows under that user's next sequence numbers, and brings each `user` object up to date.
 * The transaction must hold the users' locks.
 * @param {{user: import('../account/users.js').User, rows: Row[], replaced: (Row | undefined)[]}[]} writes
 *   One for each user. `replaced` holds the versions of `rows` that were stored until now.
 */
export async function storeRows(trx, writes, now) {
  const tuples = [];
  const moved = [];
  for (const { user, rows, replaced } of writes.filter(({ rows }) => rows.length > 0)) {
    for (const row of replaced) user.storedBytes -= bytesOfRow(row);
    for (const row of rows) {
      const key = storedKey(user.id, rowKey(row.table, row.rowId));
      const body = JSON.stringify(row);
      user.storedBytes += bytesFor(body);
      tuples.push([key, user.id, ++user.head, row.table, anchorOf(row), body]);
    }
    user.headToken = newHeadToken();
    moved.push(user);
    await trimLog(trx, user, rows.length);
  }
  if (moved.length === 0) return;
  for (const chunk of inChunks(tuples)) await withValues(trx, upsertRows, chunk);
  for (const chunk of inChunks(replacedRowsOf(writes, anchorOf))) {
    await trx.insertInto('replacedRows').values(chunk).execute();
  }
  await logHeads(trx, moved, now);
  const heads = moved.map(({ id, head, headToken, storedBytes }) => [id, head, headToken, storedBytes]);
  await withValues(trx, updateUsers, heads);
}
