import { TABLES } from '#core/schema/tables.js';
import { logHead, newHeadToken } from './cursor.js';

// A row is stored as the JSON that is sent, so a pull parses nothing. Its `anchor` is the date or the parent
// that it belongs to, by which a range of days or a parent's children are found.

const ROWS_PER_STATEMENT = 2000;

export const rowKey = (table, rowId) => `${table}/${rowId}`;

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

/** @returns {Promise<Map<string, import('#core/merge.js').Row>>} The stored ones among `keys`, deleted rows too. */
export async function rowsByKey(db, userId, keys) {
  if (keys.length === 0) return new Map();
  const rows = await readRows(rowsOf(db, userId).where('rowKey', 'in', keys));
  return new Map(rows.map((row) => [rowKey(row.table, row.rowId), row]));
}

/**
 * Stores changed rows under the user's next sequence numbers. The transaction must hold the user's lock.
 * @param {object} userFields Other fields of the user to set.
 * @returns {Promise<import('../account/users.js').User>} The user with the new head.
 */
export async function storeRows(trx, user, rows, now, userFields = {}) {
  if (rows.length === 0) return user;
  const stored = rows.map((row, index) => ({
    userId: user.id,
    rowKey: rowKey(row.table, row.rowId),
    seq: user.head + index + 1,
    tableName: row.table,
    anchor: anchorOf(row),
    body: JSON.stringify(row),
  }));
  for (const chunk of inChunks(stored)) {
    await trx
      .insertInto('syncRows')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['userId', 'rowKey']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          anchor: ref('excluded.anchor'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }

  const changed = { ...userFields, head: user.head + rows.length, headToken: newHeadToken() };
  await trx.updateTable('users').set(changed).where('id', '=', user.id).execute();
  await logHead(trx, { ...user, ...changed }, now);
  return { ...user, ...changed };
}
