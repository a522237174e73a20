// The store's side of sync. Each function is one transaction.
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { readLocal, writeLocal } from './localValues.js';
import { dequeue, enqueueEverything, settleOps, waitingOps } from './outbox.js';
import { planMerge } from './workingSet.js';

const SINCE = 'sync.since';
/** A local key that is true while the last pull reached its end. */
export const CAUGHT_UP = 'sync.caughtUp';

export const readSince = (sql) => readLocal(sql, SINCE);

/** Nothing is offered until the user has agreed to their health data being stored. */
export async function nextOps(sql, limit, afterId) {
  const consent = await sql.all('SELECT 1 FROM Profile WHERE consentedAt IS NOT NULL');
  return consent.length > 0 ? waitingOps(sql, limit, afterId) : [];
}

export async function savePushed(sql, { answers, since }) {
  await settleOps(sql, answers);
  await writeLocal(sql, SINCE, since);
}

/** Drops what a newer app wrote and this one does not know. The pull after an upgrade brings it again. */
function knownPart({ table, rowId, op, payload, updatedAt }) {
  if (!Object.hasOwn(TABLES, table)) return [];
  const row = { table, rowId, op, payload, updatedAt };
  const isKnown = (field) => Object.hasOwn(TABLES[table].fields, field);
  if (!isLive(row) || Object.keys(payload).every(isKnown)) return row;
  const known = (values) => Object.fromEntries(Object.entries(values).filter(([field]) => isKnown(field)));
  return { ...row, payload: known(payload), updatedAt: known(updatedAt) };
}

export async function savePulled(sql, { rows, since, more, account }) {
  const { working, changed } = await planMerge(sql, rows.flatMap(knownPart));
  await working.save();
  await dequeue(
    sql,
    changed.filter((row) => !isLive(row)),
  );
  await writeLocal(sql, SINCE, since);
  await writeLocal(sql, CAUGHT_UP, !more);
  if (account) await writeLocal(sql, 'account', account);
}

/** Offers the whole journal again and pulls from the start. Merging makes both harmless where nothing was lost. */
export async function startOver(sql, now) {
  await enqueueEverything(sql, now);
  await writeLocal(sql, SINCE, null);
  await writeLocal(sql, CAUGHT_UP, false);
}
