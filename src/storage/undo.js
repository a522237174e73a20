import { newRowId, putRow, removeRow } from '#core/sync/changes.js';
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { keyOf, parentOf } from './rows.js';

/** @typedef {import('#core/sync/changes.js').Change} Change @typedef {import('#core/sync/merge.js').Row} Row */

const reverting = (change) => ({ ...change, reverts: true });

/** The values that an edit replaced. A keyed row cannot be deleted, so a new one is cleared or archived instead. */
function earlierFields(before, after) {
  const { required, fields } = TABLES[after.table];
  if (!before && 'archived' in fields) return { archived: true };
  const edited = Object.keys(after.payload).filter((field) =>
    before ? after.updatedAt[field] !== before.updatedAt[field] : !required.includes(field),
  );
  return Object.fromEntries(edited.map((field) => [field, before?.payload[field] ?? null]));
}

/** The changes that reverse one action. @param {{before?: Row, after: Row}[]} edits @returns {Change[]} */
export function changesToUndo(edits) {
  const added = new Set(edits.filter(({ before }) => !isLive(before)).map(({ after }) => keyOf(after)));
  const childrenOf = ({ rowId }) => edits.filter(({ after }) => after.withParent === rowId).map(({ before }) => before);

  return edits.flatMap(({ before: held, after }) => {
    const { table, rowId } = after;
    const before = isLive(held) ? held : undefined;
    if (!isLive(after)) {
      return before && !after.withParent ? { table, rowId, returns: [before, ...childrenOf(after)] } : [];
    }
    // A new child goes with its new parent.
    if (!before && parentOf(after) && added.has(keyOf(parentOf(after)))) return [];
    if (!before && !TABLES[table].keyed) return removeRow(table, rowId);
    const fields = earlierFields(before, after);
    return Object.keys(fields).length > 0 ? reverting(putRow(table, fields, rowId)) : [];
  });
}

/**
 * The same changes, but an entry whose delete is final returns as a copy, and the others refer to that.
 * @param {Change[]} changes
 * @param {(change: Change) => boolean} isGoneForGood
 */
export function underNewIds(changes, isGoneForGood) {
  const copied = changes.filter((change) => change.returns && isGoneForGood(change));
  if (copied.length === 0) return changes;
  const newIds = new Map(copied.flatMap(({ returns }) => returns).map((row) => [keyOf(row), newRowId()]));
  const relinked = (table, fields) =>
    Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [
        field,
        newIds.get(keyOf({ table: TABLES[table].fields[field]?.refersTo, rowId: value })) ?? value,
      ]),
    );
  const copyOf = ({ table, rowId, payload }) =>
    reverting(
      putRow(table, relinked(table, payload), TABLES[table].idFrom ? undefined : newIds.get(keyOf({ table, rowId }))),
    );

  return changes.flatMap((change) => {
    if (copied.includes(change)) return change.returns.map(copyOf);
    return change.fields ? { ...change, fields: relinked(change.table, change.fields) } : change;
  });
}
