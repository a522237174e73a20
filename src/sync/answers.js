import { isBeyondLimits, isUndeclared } from '#core/schema/newerData.js';
import { isKnownTable } from '#core/schema/tables.js';
import { schemaVersion } from '#core/schema/version.js';

const UNKNOWN_TO_SERVER = ['unknown_table', 'unknown_field'];
const AGAINST_ITS_RULES = ['bad_value', 'too_big', 'too_small', 'too_long', 'empty', 'required'];
const NOT_FOR_DEVICES = ['server_owned', 'keyed_delete'];

/** A value was checked by the app that wrote it, so a server with other rules than that app's is the older one. */
function needsNewerServer({ table, payload }, { code, field }, serverSchema) {
  if (UNKNOWN_TO_SERVER.includes(code)) return true;
  if (!AGAINST_ITS_RULES.includes(code)) return false;
  const isNewer = (test) => payload?.[field] !== undefined && test(table, field, payload[field]);
  return serverSchema !== schemaVersion() || [isUndeclared, isBeyondLimits].some(isNewer);
}

/** @returns {{op: object, problem: object | null, waits?: boolean}[]} */
export function answersTo(ops, results, serverSchema) {
  const byId = new Map(results.map((result) => [result.id, result]));
  return ops.map((op) => {
    if (!byId.has(op.id)) throw new Error('The reply leaves an op unanswered');
    const { ok, error } = byId.get(op.id);
    // The device cannot know which of a newer app's tables are the server's own, and offers them all.
    if (ok || (!isKnownTable(op.table) && NOT_FOR_DEVICES.includes(error?.code))) return { op, problem: null };
    const problem = { code: 'bad_value', ...error };
    return { op, problem, waits: needsNewerServer(op, problem, serverSchema) };
  });
}

/** If all that the server did not know is a field that has been cleared again, the op can go without it. */
export function withoutClearedField({ op, problem }) {
  if (problem?.code !== 'unknown_field' || op.payload?.[problem.field] !== null) return null;
  const { [problem.field]: cleared, ...payload } = op.payload;
  return { ...op, payload };
}
