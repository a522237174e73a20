// What each kind of change does to the rows of a working set.
import { derivedRowId } from '#core/sync/changes.js';
import { MAX_SEEN_STAMPS, deletedRow, isLive } from '#core/sync/merge.js';
import { nextStamp, stampsOf, yieldingStamp } from '#core/sync/stamps.js';
import { shownValue } from '#core/schema/records.js';
import { TABLES } from '#core/schema/tables.js';
import { fixedFieldProblem, payloadProblem, wholeRowProblem } from '#core/schema/validate.js';
import { refuseIf } from './problems.js';

export const DELETED = { code: 'deleted' };

const sameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Saving a value as it was shown changes nothing, so an option from a newer app survives its editor. */
function changedFields({ table, fields, reverts }, held) {
  const isChanged = ([field, value]) => {
    const stored = held?.payload[field];
    return (
      value !== undefined &&
      !sameValue(value, stored) &&
      (reverts || !sameValue(value, shownValue(TABLES[table].fields[field], stored)))
    );
  };
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}

function stampedEdit({ table, rowId, yields }, changed, held, now) {
  const { together = [], keyed } = TABLES[table];
  const stamp = yields ? yieldingStamp(now, held?.updatedAt) : nextStamp(now, stampsOf(held));
  const payload = { ...changed };
  if (together.some((field) => field in changed)) {
    for (const field of together) if (!(field in changed)) payload[field] = held?.payload[field] ?? null;
  }
  const updatedAt = Object.fromEntries(Object.keys(payload).map((field) => [field, stamp]));
  return { table, rowId, op: 'upsert', payload, updatedAt, ...(!keyed && !yields && { editedAt: stamp }) };
}

/** Only what changes is checked: the rest may follow a newer app's rules. */
export function applyPut(working, change, now) {
  const { table, rowId, yields, reverts } = change;
  if (working.isDeleted(change) && yields) return;
  // Another device deleted it while the editor was open. Saying so lets the user keep what they typed.
  refuseIf(working.isDeleted(change) && DELETED, change);

  const held = working.current(change);
  const changed = changedFields(change, held);
  const whole = { ...held?.payload, ...changed };
  refuseIf(!reverts && payloadProblem(table, changed), change);
  refuseIf(wholeRowProblem(table, rowId, whole) ?? fixedFieldProblem(table, held?.payload, whole), change);
  if (Object.keys(changed).length > 0) working.merge(stampedEdit(change, changed, held, now));
}

export async function applyRemoval(working, change, now) {
  refuseIf(TABLES[change.table].keyed && { code: 'keyed_delete' }, change);
  const held = working.current(change);
  if (!isLive(held)) return;
  const stamps = [...new Set([held, ...(await working.childrenOf([held]))].flatMap(stampsOf))];
  const seen = stamps.slice(0, MAX_SEEN_STAMPS);
  // `madeHere` stays on this device, which tells its user if the entry comes back.
  working.merge({ ...deletedRow(change), deletedAt: nextStamp(now, stamps), seen, madeHere: true });
}

/** Notes that the user has edited this row or a child of it, which beats any earlier delete. */
export function markEdited(working, row, now) {
  if (TABLES[row.table].keyed) return;
  working.merge({ ...row, editedAt: nextStamp(now, [...stampsOf(row), ...stampsOf(working.current(row))]) });
}

/** The fields return under their old stamps, so that what another device did to them meanwhile still counts. */
export function applyReturn(working, { returns: [row, ...children] }, now) {
  markEdited(working, row, now);
  for (const child of children) working.merge(child);
}

/**
 * A row that is added again after it was deleted, or edited into another entry, takes the next id in line.
 * So it starts empty on every device, and overwrites nothing.
 */
export async function atFreeId(working, change) {
  const held = working.current(change);
  if (!change.once || !held || (isLive(held) && change.once(held.payload))) return change;
  const next = { ...change, rowId: derivedRowId(change.rowId) };
  await working.load([next]);
  return atFreeId(working, next);
}
