import { deletedRow, mergeRows } from '#core/sync/merge.js';
import { nextStamp } from '#core/sync/stamps.js';
import { payloadProblem } from '#core/schema/validate.js';
import { lockUser } from '../account/users.js';
import { rowKey, rowsByKey, storeRows } from './rows.js';

function rowFor({ table, rowId, fields, remove }, stored, now) {
  if (remove) return deletedRow({ table, rowId });
  const problem = payloadProblem(table, fields);
  if (problem) throw new TypeError(`${table}.${problem.field}: ${problem.code}`);
  const stamp = nextStamp(now, stored?.updatedAt);
  const differing = Object.entries(fields).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(stored?.payload?.[field]),
  );
  const updatedAt = Object.fromEntries(differing.map(([field]) => [field, stamp]));
  return { table, rowId, op: 'upsert', payload: Object.fromEntries(differing), updatedAt };
}

/**
 * Writes rows of the server's own tables so that devices pull them. Fields that are already so are left alone.
 * Throws `account_deleted` if the user is gone.
 * @param db The database, or a transaction to join.
 * @param {import('#core/sync/changes.js').Change[]} changes
 */
export async function writeServerRows(db, userId, changes, now) {
  if (!db.isTransaction) return db.transaction().execute((trx) => writeServerRows(trx, userId, changes, now));

  const user = await lockUser(db, userId);
  const keys = changes.map(({ table, rowId }) => rowKey(table, rowId));
  const stored = await rowsByKey(db, userId, keys);
  const changed = new Map();
  changes.forEach((change, index) => {
    const before = changed.get(keys[index]) ?? stored.get(keys[index]);
    const after = mergeRows(before, rowFor(change, before, now));
    if (after !== before) changed.set(keys[index], after);
  });
  const replaced = [...changed.keys()].map((key) => stored.get(key));
  await storeRows(db, [{ user, rows: [...changed.values()], replaced }], now);
}
