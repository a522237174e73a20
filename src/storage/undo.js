import { newRowId, putRow, removeRow } from '#core/sync/changes.js';
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { keyOf, parentOf } from './rows.js';

const isReference = (field) => field.endsWith('Id');

/** The values that an edit replaced. A keyed row cannot be deleted, so a new one is cleared or archived instead. */
function earlierFields(before, after) {
  const { required, fields } = TABLES[after.table];
  if (!before && 'archived' in fields) return { archived: true };
  const edited = Object.keys(after.payload).filter((field) =>
    before ? after.updatedAt[field] !== before.updatedAt[field] : !required.includes(field),
  );
  return Object.fromEntries(edited.map((field) => [field, before?.payload[field] ?? null]));
}

/**
 * The changes that reverse one action. A delete is final, so a deleted row returns under a new id.
 * @param {{before?: import('#core/sync/merge.js').Row, after: import('#core/sync/merge.js').Row}[]} edits
 * @returns {import('#core/sync/changes.js').Change[]}
 */
export function changesToUndo(edits) {
  const newIds = new Map(edits.filter(({ after }) => !isLive(after)).map(({ after }) => [after.rowId, newRowId()]));
  const relinked = (fields) =>
    Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [field, (isReference(field) && newIds.get(value)) || value]),
    );

  const added = new Set(edits.filter(({ before }) => !before).map(({ after }) => keyOf(after)));

  return edits.flatMap(({ before, after }) => {
    const { table, rowId } = after;
    const { keyed } = TABLES[table];
    // A new child goes with its new parent.
    if (!before && parentOf(after) && added.has(keyOf(parentOf(after)))) return [];
    if (!isLive(after))
      return before ? putRow(table, relinked(before.payload), keyed ? undefined : newIds.get(rowId)) : [];
    if (!before && !keyed) return removeRow(table, rowId);
    const fields = earlierFields(before, after);
    return Object.keys(fields).length > 0 ? putRow(table, relinked(fields), rowId) : [];
  });
}
