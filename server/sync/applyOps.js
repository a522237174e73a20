import { MAX_SEEN_STAMPS, deletedRow, isLive, mergeRows } from '#core/sync/merge.js';
import { isStamp } from '#core/sync/stamps.js';
import { TABLES } from '#core/schema/tables.js';
import { addressProblem, fixedFieldProblem, payloadProblem, wholeRowProblem } from '#core/schema/validate.js';
import { orphaned } from './children.js';
import { rowKey } from './rows.js';

/** @typedef {import('#core/sync/merge.js').Row} Row @typedef {import('#core/schema/validate.js').Problem} Problem */

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const badValue = (field) => ({ problem: { code: 'bad_value', field } });

/** @typedef {{row: Row, key: string, parentKey: string | null, problem: Problem | null}} Reading */

/** @returns {Reading} */
const accepted = (row) => ({ row, key: rowKey(row.table, row.rowId), parentKey: parentKeyOf(row), problem: null });

function readDelete({ table, rowId, deletedAt, seen }) {
  const row = deletedRow({ table, rowId });
  if (deletedAt == null) return accepted(row);
  if (seen == null) return accepted({ ...row, deletedAt });
  const isList = Array.isArray(seen) && seen.length <= MAX_SEEN_STAMPS && seen.every(isStamp);
  return isList ? accepted({ ...row, deletedAt, seen }) : badValue('seen');
}

/** Checks all that can be known from the op alone. @returns {Reading | {problem: Problem}} */
export function readOp(sent) {
  const { table, rowId, op, payload, updatedAt, editedAt, deletedAt } = sent;
  const misaddressed = typeof table === 'string' ? addressProblem(table, rowId) : { code: 'unknown_table' };
  if (misaddressed) return { problem: misaddressed };
  if (deletedAt != null && !isStamp(deletedAt)) return badValue('deletedAt');
  if (op === 'delete') return readDelete(sent);
  if (op !== 'upsert') return badValue('op');
  if ((editedAt != null || deletedAt) && !(isStamp(editedAt) && editedAt > (deletedAt ?? '')))
    return badValue('editedAt');
  if (!isObject(payload)) return badValue('payload');
  const problem = payloadProblem(table, payload);
  if (problem) return { problem };

  const stamps = {};
  let checked = null;
  for (const field of Object.keys(payload)) {
    const stamp = updatedAt?.[field];
    if (!(checked && stamp === checked) && !isStamp(stamp)) return badValue('updatedAt');
    stamps[field] = checked = stamp;
  }
  const row = { table, rowId, op, payload, updatedAt: stamps };
  if (editedAt) row.editedAt = editedAt;
  if (deletedAt) row.deletedAt = deletedAt;
  return accepted(row);
}

/** A keyed child's id starts with its parent's, so even its delete names the parent. */
function parentKeyOf({ table, rowId, payload }) {
  const { parent, keyed } = TABLES[table];
  if (!parent) return null;
  const parentId = keyed ? rowId.slice(0, rowId.lastIndexOf('/')) : payload?.[parent.field];
  return parentId ? rowKey(parent.table, parentId) : null;
}

/**
 * Merges the ops' rows into the stored ones, in memory, and sets the `problem` of each that is refused.
 * @param {Reading[]} readings
 * @param {(key: string) => Row | undefined} storedRow Gives the stored version of each row and of its parent, where there is one.
 * @param {(before: Row | undefined, after: Row) => Problem | null} quotaProblem
 * @returns {Map<string, Row>} The rows that changed.
 */
export function mergeBatch(readings, storedRow, quotaProblem) {
  const changed = new Map();
  const current = (key) => changed.get(key) ?? storedRow(key);

  function deletedParentOf(row) {
    const parentKey = parentKeyOf(row);
    const parent = parentKey && current(parentKey);
    return parent?.op === 'delete' ? parent : null;
  }

  const contentProblem = (before, { table, rowId, payload }) =>
    wholeRowProblem(table, rowId, payload) ?? fixedFieldProblem(table, before?.payload, payload);

  function merge({ row, key }) {
    if (row.op === 'delete' && TABLES[row.table].keyed && !deletedParentOf(row)) return { code: 'keyed_delete' };

    const before = current(key);
    // The parent that counts is the one that wins the merge, which need not be the op's.
    const edited = mergeRows(before, row);
    const deletedParent = isLive(edited) && deletedParentOf(edited);
    const merged = deletedParent ? orphaned(edited, deletedParent) : edited;
    if (merged === before || (merged.withParent && merged.withParent === before?.withParent)) return null;
    const problem = (isLive(merged) && contentProblem(before, merged)) || quotaProblem(before, merged);
    if (!problem) changed.set(key, merged);
    return problem;
  }

  // Parents go first, so that a child sees its parent's delete wherever that stands in the batch.
  const isChild = ({ row }) => Boolean(TABLES[row.table].parent);
  for (const reading of readings) if (!isChild(reading)) reading.problem = merge(reading);
  for (const reading of readings) if (isChild(reading)) reading.problem = merge(reading);
  return changed;
}
