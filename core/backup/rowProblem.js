import { STAMP_PATTERN } from '../sync/merge.js';
import { addressProblem, payloadProblem, wholeRowProblem } from '../schema/validate.js';

const isObject = (value) => typeof value === 'object' && value !== null;

function stampProblem({ payload, updatedAt }) {
  const isStamp = (stamp) => typeof stamp === 'string' && STAMP_PATTERN.test(stamp);
  const field =
    Object.keys(payload).find((name) => !isStamp(updatedAt[name])) ??
    Object.keys(updatedAt).find((name) => !Object.hasOwn(payload, name));
  return field === undefined ? null : { code: 'bad_value', field };
}

/**
 * Why a whole row, with the stamps it was exported with, cannot be restored.
 * @param {import('../sync/merge.js').Row} row
 * @returns {import('../schema/validate.js').Problem | null}
 */
export function rowProblem(row) {
  const { table, rowId, op, payload, updatedAt } = row;
  if (op !== 'upsert' || !isObject(payload) || !isObject(updatedAt)) return { code: 'bad_value', field: 'fields' };
  return (
    addressProblem(table, rowId) ??
    payloadProblem(table, payload) ??
    wholeRowProblem(table, rowId, payload) ??
    stampProblem(row)
  );
}
