import { TABLES } from './tables.js';
import { valueProblem } from './valueProblem.js';

/** @typedef {import('./valueProblem.js').Problem} Problem */

/** @returns {Problem | null} */
export function fieldProblem(table, field, value) {
  const { fields, required } = TABLES[table];
  if (!Object.hasOwn(fields, field)) return { code: 'unknown_field', field };
  if (value === null) return required.includes(field) ? { code: 'required', field } : null;
  const problem = valueProblem(fields[field], value);
  return problem && { ...problem, field };
}

export const rowIdProblem = (rowId) => valueProblem({ type: 'id' }, rowId) && { code: 'bad_value', field: 'rowId' };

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
