import { putRow, yielding } from '#core/sync/changes.js';
import { isFinal, isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { addressProblem } from '#core/schema/validate.js';
import { DELETED, applyPut, applyRemoval, applyReturn, atFreeId, markEdited } from './edits.js';
import { enqueue, entryOf } from './outbox.js';
import { refuseIf } from './problems.js';
import { keyOf, parentOf } from './rows.js';
import { setAsideLosers } from './setAside.js';
import { mayDeleteForGood } from './syncState.js';
import { changesToUndo, underNewIds } from './undo.js';
import { createWorkingSet } from './workingSet.js';

async function prepared(sql, working, given) {
  await working.load(given);
  const anyIsFinal = given.some(({ returns }) => returns) && (await mayDeleteForGood(sql));
  const changes = [];
  for (const change of underNewIds(given, (row) => anyIsFinal || isFinal(working.current(row)))) {
    changes.push(await atFreeId(working, change));
  }
  await working.load(changes.flatMap((change) => change.returns ?? change));
  return changes;
}

/** Adding, changing or removing a child is an edit of its whole entry. */
function markParents(working, parents, now) {
  for (const address of new Map(parents.map((parent) => [keyOf(parent), parent])).values()) {
    const parent = working.current(address);
    if (isLive(parent) && parent.editedAt === working.before(address)?.editedAt) markEdited(working, parent, now);
  }
}

/** One user action: its rows are checked, stamped, stored and queued in the caller's transaction. */
export async function commitChanges(sql, given, now) {
  for (const change of given) refuseIf(addressProblem(change.table, change.rowId), change);
  const working = createWorkingSet(sql);
  const changes = await prepared(sql, working, given);
  for (const change of changes) {
    if (change.remove) await applyRemoval(working, change, now);
    else if (change.returns) applyReturn(working, change, now);
    else applyPut(working, change, now);
  }

  const effective = changes.filter((change) => working.current(change) !== working.before(change));
  if (effective.length === 0) return { undo: [] };

  const withContent = (change) => [working.current(change), working.before(change)].find(isLive) ?? change;
  const parentsOf = (list) => list.map((change) => parentOf(withContent(change))).filter(Boolean);
  const dayLogs = effective
    .map((change) => working.current(change).payload?.[TABLES[change.table].dated])
    .filter(Boolean)
    .map((date) => putRow('DayLog', { date }));
  await working.load([...dayLogs, ...parentsOf(effective)]);
  for (const change of effective) refuseIf(working.isDeleted(parentOf(working.current(change))) && DELETED, change);
  for (const dayLog of dayLogs) applyPut(working, dayLog, now);
  markParents(working, parentsOf(effective.filter(({ yields }) => !yields)), now);

  const rows = await working.finish();
  const entry = entryOf(withContent(effective.find(({ table }) => table !== 'DayLog') ?? effective[0]));
  await working.save();
  await enqueue(sql, rows, now, () => entry);
  // A food that another device has taken out meanwhile stays out, but that may be undone too.
  await setAsideLosers(sql, working, { held: changes.flatMap(({ returns = [] }) => returns) }, now);
  const undo = changesToUndo(rows.map((after) => ({ before: working.before(after), after })));
  return { undo: changes.every(({ yields }) => yields) ? yielding(undo) : undo };
}
