import { STAMP_PATTERN, deletedRow, mergeRows } from '#core/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { addressProblem, payloadProblem, wholeRowProblem } from '#core/schema/validate.js';
import { rowKey } from './rows.js';

/** @typedef {import('#core/merge.js').Row} Row @typedef {import('#core/schema/validate.js').Problem} Problem */

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const badValue = (field) => ({ problem: { code: 'bad_value', field } });

/** Checks all that can be known from the op alone. @returns {{row: Row} | {problem: Problem}} */
export function readOp({ table, rowId, op, payload, updatedAt }) {
  const misaddressed = typeof table === 'string' ? addressProblem(table, rowId) : { code: 'unknown_table' };
  if (misaddressed) return { problem: misaddressed };
  if (op === 'delete') return { row: deletedRow({ table, rowId }) };
  if (op !== 'upsert') return badValue('op');
  if (!isObject(payload)) return badValue('payload');
  const problem = payloadProblem(table, payload);
  if (problem) return { problem };

  const stamps = {};
  for (const field of Object.keys(payload)) {
    const stamp = updatedAt?.[field];
    if (typeof stamp !== 'string' || !STAMP_PATTERN.test(stamp)) return badValue('updatedAt');
    stamps[field] = stamp;
  }
  return { row: { table, rowId, op, payload, updatedAt: stamps } };
}

/** A keyed child's id starts with its parent's, so even its delete names the parent. */
export function parentKeyOf({ table, rowId, payload }) {
  const { parent, keyed } = TABLES[table];
  if (!parent) return null;
  const parentId = keyed ? rowId.slice(0, rowId.lastIndexOf('/')) : payload?.[parent.field];
  return parentId ? rowKey(parent.table, parentId) : null;
}

/**
 * Merges rows into the stored ones, in memory.
 * @param {(key: string) => Row | undefined} storedRow Gives the stored version of each row and of its parent, where there is one.
 * @param {Row[]} rows
 * @returns {{changed: Map<string, Row>, problems: Map<Row, Problem>}}
 */
export function mergeBatch(storedRow, rows) {
  const changed = new Map();
  const problems = new Map();
  const current = (key) => changed.get(key) ?? storedRow(key);

  function merge(row) {
    const key = rowKey(row.table, row.rowId);
    const parentKey = parentKeyOf(row);
    const orphaned = parentKey && current(parentKey)?.op === 'delete';
    if (row.op === 'delete' && TABLES[row.table].keyed && !orphaned) return { code: 'keyed_delete' };

    const before = current(key);
    const merged = mergeRows(before, orphaned ? deletedRow(row) : row);
    if (merged === before) return null;
    const problem = merged.op === 'upsert' && wholeRowProblem(row.table, row.rowId, merged.payload);
    if (!problem) changed.set(key, merged);
    return problem;
  }

  // Parents go first, so that a child sees its parent's delete wherever that stands in the batch.
  const isChild = (row) => Boolean(TABLES[row.table].parent);
  for (const row of [...rows.filter((row) => !isChild(row)), ...rows.filter(isChild)]) {
    const problem = merge(row);
    if (problem) problems.set(row, problem);
  }
  return { changed, problems };
}
