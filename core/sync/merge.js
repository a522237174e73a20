/**
 * A row as it travels and is merged. A deleted row has `op: 'delete'` and no content.
 * @typedef {{table: string, rowId: string, op: 'upsert' | 'delete', payload?: object, updatedAt?: Record<string, string>}} Row
 */

const MILLISECOND_DIGITS = 14;
export const STAMP_PATTERN = /^\d{14}-[0-9a-f]{8}$/;

/** A stamp later than all of the row's own, so an edit beats what it was made on even with a wrong clock. */
export function nextStamp(now, rowStamps = {}) {
  let time = Math.max(0, Math.round(now));
  for (const stamp of Object.values(rowStamps)) time = Math.max(time, parseInt(stamp, 10) + 1);
  const tieBreaker = Math.floor(Math.random() * 2 ** 32).toString(16);
  return `${String(time).padStart(MILLISECOND_DIGITS, '0')}-${tieBreaker.padStart(8, '0')}`;
}

export const deletedRow = ({ table, rowId }) => ({ table, rowId, op: 'delete' });

export const isLive = (row) => row?.op === 'upsert';

function incomingWins(stored, incoming, field) {
  const held = stored.updatedAt[field];
  const offered = incoming.updatedAt[field];
  if (held !== offered) return held === undefined || offered > held;
  // Equal stamps on different values must still settle the same way on every side.
  const [heldValue, offeredValue] = [stored.payload[field], incoming.payload[field]];
  return heldValue !== offeredValue && JSON.stringify(offeredValue) > JSON.stringify(heldValue);
}

/**
 * A delete wins; otherwise the greater stamp wins for each field.
 * @param {Row | undefined} stored
 * @param {Row} incoming
 * @returns {Row} `stored` itself when nothing changes.
 */
export function mergeRows(stored, incoming) {
  if (stored?.op === 'delete') return stored;
  if (incoming.op === 'delete') return deletedRow(incoming);
  if (!stored) return incoming;

  const winners = Object.keys(incoming.payload).filter((field) => incomingWins(stored, incoming, field));
  if (winners.length === 0) return stored;
  const merged = { ...stored, payload: { ...stored.payload }, updatedAt: { ...stored.updatedAt } };
  for (const field of winners) {
    merged.payload[field] = incoming.payload[field];
    merged.updatedAt[field] = incoming.updatedAt[field];
  }
  return merged;
}
