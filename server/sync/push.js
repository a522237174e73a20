import { trialEndFrom } from '#core/entitlement.js';
import { deletedRow } from '#core/merge.js';
import { PROFILE_ID, TABLES, TABLE_NAMES } from '#core/schema/tables.js';
import { lockUser } from '../account/users.js';
import { mergeBatch, parentKeyOf, readOp } from './applyOps.js';
import { checkedPosition, sinceAt } from './cursor.js';
import { readRows, rowKey, rowsByKey, rowsOf, storeRows } from './rows.js';

const CHILD_TABLES = TABLE_NAMES.filter((table) => TABLES[table].parent);

/** Adds the stored children of newly deleted parents to `changed`, as deletes. */
async function deleteChildren(trx, userId, changed) {
  const deleted = [...changed.values()].filter((row) => row.op === 'delete');
  for (const table of CHILD_TABLES) {
    const parentIds = deleted.filter((row) => row.table === TABLES[table].parent.table).map((row) => row.rowId);
    if (parentIds.length === 0) continue;
    const children = await readRows(
      rowsOf(trx, userId).where('tableName', '=', table).where('anchor', 'in', parentIds),
    );
    for (const child of children) changed.set(rowKey(table, child.rowId), deletedRow(child));
  }
}

/** The trial starts once, by the server's clock, when the first Profile with `onboardedAt` arrives. */
function onboardingFields(user, changed, now) {
  const onboardedAt = changed.get(rowKey('Profile', PROFILE_ID))?.payload.onboardedAt;
  if (!onboardedAt || user.onboardedAt) return {};
  return {
    onboardedAt,
    trialEndsAt: user.trialEndsAt ?? trialEndFrom(now),
    subscription: user.subscription === 'none' ? 'trial' : user.subscription,
  };
}

/** Applies a device's ops in one transaction. Each is accepted or refused for its own content. */
export function pushOps(db, userId, { since, ops }, now) {
  const readings = ops.map(readOp);
  const rows = readings.flatMap(({ row }) => row ?? []);
  const keys = new Set(rows.flatMap((row) => [rowKey(row.table, row.rowId), parentKeyOf(row)]).filter(Boolean));

  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const position = await checkedPosition(trx, user, since);
    const { changed, problems } = mergeBatch(await rowsByKey(trx, userId, [...keys]), rows);
    await deleteChildren(trx, userId, changed);
    const after = await storeRows(trx, user, [...changed.values()], now, onboardingFields(user, changed, now));

    const results = ops.map(({ id }, index) => {
      const error = readings[index].problem ?? problems.get(readings[index].row);
      return error ? { id, ok: false, error } : { id, ok: true };
    });
    return { results, since: sinceAt(position, after) };
  });
}
