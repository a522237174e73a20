import { deletedRow, goneWithParent, isFinal, isLive } from '#core/sync/merge.js';
import { TABLES, TABLE_NAMES } from '#core/schema/tables.js';
import { readRows, rowKey, rowsOf } from './rows.js';

const CHILD_TABLES = TABLE_NAMES.filter((table) => TABLES[table].parent);

/** What is left of a child whose parent is deleted. */
export const orphaned = (child, parent) => (isFinal(parent) ? deletedRow(child) : goneWithParent(child, parent.rowId));

/**
 * Devices that saw a delete have dropped the entry's children. So when the entry outlives it, they are sent the
 * children that the server has, and are asked for those that it erased. Null where there is nothing to say.
 */
function following(parent, child) {
  if (!isLive(parent)) return isLive(child) || child.wanted ? orphaned(child, parent) : null;
  if (isLive(child)) return child;
  return child.withParent ? { ...child, wanted: true } : null;
}

/**
 * Adds to `changed` the stored children of parents that were deleted or have outlived a delete.
 * @returns {Promise<Map<string, import('#core/sync/merge.js').Row>>} Those children as they were.
 */
export async function settleChildren(trx, userId, changed, storedRow) {
  const metDelete = (row, before) =>
    !isLive(row) || (row.deletedAt && (!isLive(before) || before.deletedAt !== row.deletedAt));
  const parents = [];
  for (const [key, row] of changed) if (metDelete(row, storedRow(key))) parents.push(row);

  const found = new Map();
  for (const table of CHILD_TABLES) {
    const { parent } = TABLES[table];
    const ids = parents.filter((row) => row.table === parent.table).map((row) => row.rowId);
    if (ids.length === 0) continue;
    for (const child of await readRows(rowsOf(trx, userId).where('tableName', '=', table).where('anchor', 'in', ids))) {
      const key = rowKey(table, child.rowId);
      const settled = following(
        changed.get(rowKey(parent.table, child.withParent ?? child.payload[parent.field])),
        child,
      );
      found.set(key, child);
      // A child that this push changed is settled already, and may have another parent now.
      if (settled && !changed.has(key)) changed.set(key, settled);
    }
  }
  return found;
}
