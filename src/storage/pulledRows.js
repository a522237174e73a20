import { isLive, mergeRows } from '#core/sync/merge.js';
import { EARLIEST_STAMP } from '#core/sync/stamps.js';
import { declarationOf, isKnownTable } from '#core/schema/tables.js';
import { readLocal, writeLocal } from './localValues.js';
import { dequeue, enqueueMissing, entryOf } from './outbox.js';
import { parentOf } from './rows.js';
import { bringBack, forgetReturned, setAsideLosers } from './setAside.js';
import { createWorkingSet } from './workingSet.js';

/** A local key: the entries that an edit has saved from a delete, until the user has taken note. */
export const KEPT_ENTRIES = 'sync.kept';
/** The topic to watch for each further one. */
export const ENTRY_KEPT = 'sync:kept';
const MOST_KEPT_LISTED = 50;

function take(working, row) {
  const held = working.current(row);
  if (row.withParent) {
    // A declared child follows its parent on this device, which may be about to outlive the delete.
    const hasParent = isLive(held) && isKnownTable(row.table) && !working.isDeleted(parentOf(held));
    if (!row.wanted && isLive(held) && !hasParent) working.replace(row);
  } else if (held?.deletedAt === EARLIEST_STAMP && !isLive(held)) {
    // Release 1.0 took every delete for final, and so missed the entries that came back.
    working.replace(row);
  } else {
    working.merge(row);
  }
}

function serverLacks(pulled, current) {
  if (current === pulled || declarationOf(pulled.table).serverOwned) return false;
  return pulled.withParent ? Boolean(pulled.wanted) && isLive(current) : mergeRows(pulled, current) !== pulled;
}

/** This device deleted a row that is live again, or has just heard of a delete that an edit it knew of outlives. */
const wasKept = (before, after) =>
  isLive(after) &&
  (before?.madeHere ||
    (after.deletedAt !== before?.deletedAt && after.deletedAt > EARLIEST_STAMP && before?.editedAt > after.deletedAt));

async function noteKept(sql, rows) {
  if (rows.length === 0) return;
  const entries = new Set([...rows.map(entryOf), ...((await readLocal(sql, KEPT_ENTRIES)) ?? [])]);
  await writeLocal(sql, KEPT_ENTRIES, [...entries].slice(0, MOST_KEPT_LISTED));
  sql.touch(ENTRY_KEPT);
}

/**
 * Merges a page of the server's rows, and queues whatever of them this device has more of.
 * @param {{now: number, hasSetAside: boolean, keepsMarks: boolean}} facts A server that does not keep `editedAt`
 *   would seem to lack something of every row.
 */
export async function mergePulled(sql, pulled, { now, hasSetAside, keepsMarks }) {
  const working = createWorkingSet(sql);
  await working.load(pulled);
  await working.load(pulled.filter((row) => row.withParent).map((row) => parentOf(working.current(row) ?? row)));
  for (const row of pulled) take(working, row);
  const tried = hasSetAside ? await bringBack(sql, working, pulled) : [];
  const changed = await working.finish();
  await working.save();

  const gone = changed.filter((row) => !isLive(row));
  const returned = tried.filter((row) => !working.isDeleted(row));
  const lacking = keepsMarks ? pulled.filter((row) => serverLacks(row, working.current(row))) : [];
  await dequeue(sql, gone);
  await enqueueMissing(sql, [...lacking, ...returned].map(working.current), now);
  await forgetReturned(sql, returned);
  await setAsideLosers(sql, working, { held: gone.map(working.before), pulled }, now);
  await noteKept(
    sql,
    changed.filter((row) => row.deletedAt && wasKept(working.before(row), row)),
  );
}
