import { isStamp } from '../sync/stamps.js';
import { isBeyondLimits, isFieldName, isTableName, isUndeclared } from '../schema/newerData.js';
import { isKnownTable } from '../schema/tables.js';
import { addressProblem, fieldProblem, rowIdProblem, wholeRowProblem } from '../schema/validate.js';

const isObject = (value) => typeof value === 'object' && value !== null;

function stampProblem({ payload, updatedAt }) {
  const field =
    Object.keys(payload).find((name) => !isStamp(updatedAt[name])) ??
    Object.keys(updatedAt).find((name) => !Object.hasOwn(payload, name));
  return field === undefined ? null : { code: 'bad_value', field };
}

function valuesProblem({ table, payload, widerLimits }) {
  for (const field of Object.keys(payload)) {
    const value = payload[field];
    const problem = isKnownTable(table) ? fieldProblem(table, field, value) : { code: 'unknown_field', field };
    if (!problem) continue;
    const isNewer = isUndeclared(table, field, value) || (widerLimits && isBeyondLimits(table, field, value));
    if (!isNewer || !isFieldName(field)) return problem;
  }
  return null;
}

/**
 * Why a whole row, with the stamps it was exported with, cannot be restored. What a newer app added is no reason.
 * @param {import('../sync/merge.js').Row & {widerLimits?: boolean}} row With `widerLimits`, it was written under
 *   other limits than this app's.
 * @returns {import('../schema/validate.js').Problem | null}
 */
export function rowProblem(row) {
  const { table, rowId, op, payload, updatedAt } = row;
  if (op !== 'upsert' || !isObject(payload) || !isObject(updatedAt)) return { code: 'bad_value', field: 'fields' };
  if (!isKnownTable(table) && isTableName(table)) return rowIdProblem(rowId) ?? valuesProblem(row) ?? stampProblem(row);
  return (
    addressProblem(table, rowId) ?? valuesProblem(row) ?? wholeRowProblem(table, rowId, payload) ?? stampProblem(row)
  );
}
