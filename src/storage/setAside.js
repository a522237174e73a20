// The server keeps nothing of a deleted entry, and Undo brings back only what the deleting device had. So a device
// that has more keeps it out of sight for a while, and sends it again if the entry returns.
import { isFinal, isLive } from '#core/sync/merge.js';
import { stampsOf } from '#core/sync/stamps.js';
import { IN_LIST, keyOf, parentOf } from './rows.js';

const KEPT_MS = 30 * 86_400_000;

/** @typedef {import('#core/sync/merge.js').Row} Row */

/** Merges back what was set aside of the entries that the server now names. @returns {Promise<Row[]>} */
export async function bringBack(sql, working, pulled) {
  const named = new Set(pulled.filter((row) => isLive(row) || row.wanted).map(keyOf));
  const rows = (await sql.all('SELECT row FROM setAside'))
    .map(({ row }) => JSON.parse(row))
    .filter((row) => named.has(keyOf(row)) || named.has(keyOf(parentOf(row) ?? row)));
  await working.load(rows);
  for (const row of rows) working.merge(row);
  return rows;
}

const asTexts = (rows) => JSON.stringify(rows.map((row) => JSON.stringify(row)));

export async function forgetReturned(sql, rows) {
  if (rows.length > 0) await sql.run(`DELETE FROM setAside WHERE row ${IN_LIST}`, [asTexts(rows)]);
}

/** The delete that hides a row: its own, or its parent's. */
function deleteOf(working, row) {
  const own = working.current(row);
  return own.withParent && parentOf(row) ? working.current(parentOf(row)) : own;
}

/**
 * Keeps what has just lost to a delete, unless the deleting device had all of it or the delete is final.
 * A child that the server still holds is kept in any case: the next page may say that its parent is back.
 */
export async function setAsideLosers(sql, working, { held, pulled = [] }, now) {
  const mayReturn = (row) => isLive(row) && working.isDeleted(row) && !isFinal(deleteOf(working, row));
  const wasUnseen = (row) => stampsOf(row).some((stamp) => !deleteOf(working, row).seen?.includes(stamp));
  const rows = [
    ...held.filter((row) => mayReturn(row) && wasUnseen(row)),
    ...pulled.filter((row) => mayReturn(row) && (working.current(row).withParent || wasUnseen(row))),
  ];
  if (rows.length === 0) return;
  await sql.run('INSERT OR REPLACE INTO setAside SELECT value, ? FROM json_each(?)', [now + KEPT_MS, asTexts(rows)]);
}

export const forgetExpired = (sql, now) => sql.run('DELETE FROM setAside WHERE until < ?', [now]);
