import { TABLES } from './tables.js';
import { identifier, schemaOf } from './values.js';

/**
 * Why a value cannot be stored. The app translates `code`; `limit` is the bound that was passed.
 * @typedef {{code: string, field?: string, limit?: number}} Problem
 */

function problemFrom(issue, field) {
  if (issue.code === 'custom') return { code: issue.message, field, ...issue.params };
  if (issue.code === 'too_big') return { code: 'too_big', field, limit: issue.maximum };
  if (issue.code === 'too_small') return { code: 'too_small', field, limit: issue.minimum };
  return { code: 'bad_value', field };
}

/** @returns {Problem | null} */
export function fieldProblem(table, field, value) {
  const { fields, required } = TABLES[table];
  if (!Object.hasOwn(fields, field)) return { code: 'unknown_field', field };
  if (value === null) return required.includes(field) ? { code: 'required', field } : null;
  const result = schemaOf(fields[field]).safeParse(value);
  return result.success ? null : problemFrom(result.error.issues[0], field);
}

export const rowIdProblem = (rowId) =>
  identifier.safeParse(rowId).success ? null : { code: 'bad_value', field: 'rowId' };

/** Whether a device may write this table and row id at all. @returns {Problem | null} */
export function addressProblem(table, rowId) {
  if (!Object.hasOwn(TABLES, table)) return { code: 'unknown_table' };
  if (TABLES[table].serverOwned) return { code: 'server_owned' };
  return rowIdProblem(rowId);
}

/** Checks each given field on its own, never one against another. @returns {Problem | null} */
export function payloadProblem(table, payload) {
  for (const field of Object.keys(payload)) {
    const problem = fieldProblem(table, field, payload[field]);
    if (problem) return problem;
  }
  return null;
}

/** Checks a row as it would stand after a merge. @returns {Problem | null} */
export function wholeRowProblem(table, rowId, payload) {
  const { required, idFrom } = TABLES[table];
  const missing = required.find((field) => payload[field] == null);
  if (missing) return { code: 'required', field: missing };
  return idFrom && idFrom(payload) !== rowId ? { code: 'bad_value', field: 'rowId' } : null;
}

/** Checks what a merge did to a stored row. @returns {Problem | null} */
export function fixedFieldProblem(table, before, after) {
  const field = TABLES[table].fixed?.find((name) => before?.[name] != null && after[name] !== before[name]);
  return field ? { code: 'fixed_field', field } : null;
}
