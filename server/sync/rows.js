import { TABLES } from '#core/schema/tables.js';
import { logHeads, newHeadToken } from './cursor.js';

// A row is stored as the JSON that is sent, so a pull parses nothing. Its `anchor` is the date or the parent
// that it belongs to, by which a range of days or a parent's children are found.

const ROWS_PER_STATEMENT = 2000;

export const rowKey = (table, rowId) => `${table}/${rowId}`;

const storedKey = (userId, key) => `${userId}/${key}`;

export function inChunks(list) {
  const count = Math.ceil(list.length / ROWS_PER_STATEMENT);
  return Array.from({ length: count }, (_, n) => list.slice(n * ROWS_PER_STATEMENT, (n + 1) * ROWS_PER_STATEMENT));
}

function anchorOf({ table, payload }) {
  if (!payload) return null;
  return payload[TABLES[table].parent?.field ?? (table === 'DayLog' ? 'date' : 'dayLogId')] ?? null;
}

export const rowsOf = (db, userId) => db.selectFrom('syncRows').where('userId', '=', userId);

/** @returns {Promise<import('#core/merge.js').Row[]>} */
export const readRows = async (query) => (await query.select('body').execute()).map(({ body }) => JSON.parse(body));

/**
 * Finds rows by their `rowKey`, deleted ones too, for several users in one statement.
 * @param {{userId: string, keys: string[]}[]} wanted
 * @returns {Promise<(userId: string, key: string) => import('#core/merge.js').Row | undefined>}
 */
export async function loadRows(db, wanted) {
  const keys = wanted.flatMap(({ userId, keys }) => keys.map((key) => storedKey(userId, key)));
  const found = keys.length
    ? await db.selectFrom('syncRows').select(['key', 'body']).where('key', 'in', keys).execute()
    : [];
  const rows = new Map(found.map(({ key, body }) => [key, JSON.parse(body)]));
  return (userId, key) => rows.get(storedKey(userId, key));
}

/** One user's rows by `rowKey`; undefined where there is none. */
export async function rowsByKey(db, userId, keys) {
  const storedRow = await loadRows(db, [{ userId, keys }]);
  return new Map(keys.map((key) => [key, storedRow(userId, key)]));
}

async function upsertRows(trx, stored) {
  for (const chunk of inChunks(stored)) {
    await trx
      .insertInto('syncRows')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          anchor: ref('excluded.anchor'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }
}

async function moveHeads(trx, users, now) {
  await logHeads(trx, users, now);
  const newest = (eb, column) =>
    eb
      .selectFrom('syncLog')
      .select(column)
      .whereRef('userId', '=', 'users.id')
      .orderBy('syncLog.head', 'desc')
      .limit(1);
  await trx
    .updateTable('users')
    .set((eb) => ({ head: newest(eb, 'syncLog.head'), headToken: newest(eb, 'token') }))
    .where(
      'id',
      'in',
      users.map(({ id }) => id),
    )
    .execute();
}

/**
 * Stores each user's changed rows under that user's next sequence numbers, and moves the head of each `user` object.
 * The transaction must hold the users' locks.
 * @param {{user: import('../account/users.js').User, rows: import('#core/merge.js').Row[]}[]} writes One for each user.
 */
export async function storeRows(trx, writes, now) {
  const stored = writes.flatMap(({ user, rows }) =>
    rows.map((row) => ({
      key: storedKey(user.id, rowKey(row.table, row.rowId)),
      userId: user.id,
      seq: ++user.head,
      tableName: row.table,
      anchor: anchorOf(row),
      body: JSON.stringify(row),
    })),
  );
  if (stored.length === 0) return;
  const moved = writes.filter(({ rows }) => rows.length > 0).map(({ user }) => user);
  for (const user of moved) user.headToken = newHeadToken();
  await upsertRows(trx, stored);
  await moveHeads(trx, moved, now);
}
