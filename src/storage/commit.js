import { putRow, yielding } from '#core/sync/changes.js';
import { deletedRow, isLive, nextStamp } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { addressProblem, payloadProblem, wholeRowProblem } from '#core/schema/validate.js';
import { enqueue, entryOf } from './outbox.js';
import { refuseIf } from './problems.js';
import { parentOf } from './rows.js';
import { changesToUndo } from './undo.js';
import { createWorkingSet } from './workingSet.js';

const DELETED = { code: 'deleted' };

const sameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

const givenFields = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** The fields that differ from the held row, under one new stamp; null when there are none. */
function stampedEdit({ table, rowId, yields }, fields, held, now) {
  const { together = [] } = TABLES[table];
  const differing = Object.keys(fields).filter((field) => !sameValue(fields[field], held?.payload[field]));
  if (differing.length === 0) return null;
  if (differing.some((field) => together.includes(field))) differing.push(...together);

  const values = { ...held?.payload, ...fields };
  const stamp = nextStamp(yields ? 0 : now, held?.updatedAt);
  const edit = { table, rowId, op: 'upsert', payload: {}, updatedAt: {} };
  for (const field of differing) {
    edit.payload[field] = values[field] ?? null;
    edit.updatedAt[field] = stamp;
  }
  return edit;
}

function applyChange(working, change, now) {
  const held = working.current(change);
  if (change.remove) {
    refuseIf(TABLES[change.table].keyed && { code: 'keyed_delete' }, change);
    if (isLive(held)) working.merge(deletedRow(change));
    return;
  }
  // Another device deleted it while the editor was open. Saying so lets the user keep what they typed.
  refuseIf(working.isDeleted(change) && DELETED, change);
  const fields = givenFields(change.fields);
  refuseIf(payloadProblem(change.table, fields), change);
  refuseIf(wholeRowProblem(change.table, change.rowId, { ...held?.payload, ...fields }), change);
  const edit = stampedEdit(change, fields, held, now);
  if (edit) working.merge(edit);
}

/** One user action: its rows are checked, stamped, stored and queued in the caller's transaction. */
export async function commitChanges(sql, changes, now) {
  for (const change of changes) refuseIf(addressProblem(change.table, change.rowId), change);
  const working = createWorkingSet(sql);
  await working.load(changes);
  for (const change of changes) applyChange(working, change, now);

  const edited = changes.filter((change) => working.current(change) !== working.before(change)).map(working.current);
  if (edited.length === 0) return { undo: [] };

  const dayLogs = edited
    .map((row) => row.payload?.[TABLES[row.table].dated])
    .filter(Boolean)
    .map((date) => putRow('DayLog', { date }));
  await working.load([...dayLogs, ...edited.map(parentOf)]);
  for (const row of edited) refuseIf(parentOf(row) && working.isDeleted(parentOf(row)) && DELETED, row);
  for (const dayLog of dayLogs) applyChange(working, dayLog, now);

  const rows = await working.finish();
  const subject = edited.find((row) => row.table !== 'DayLog') ?? edited[0];
  const entry = entryOf(working.before(subject) ?? subject);
  await working.save();
  await enqueue(sql, rows, now, () => entry);
  const undo = changesToUndo(rows.map((after) => ({ before: working.before(after), after })));
  return { undo: changes.every(({ yields }) => yields) ? yielding(undo) : undo };
}
