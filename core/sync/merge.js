import { declarationOf } from '../schema/tables.js';
import { isYielding } from './stamps.js';

/**
 * A row as it travels and is merged.
 * @typedef {object} Row
 * @property {string} table
 * @property {string} rowId
 * @property {'upsert' | 'delete'} op A deleted row has no content.
 * @property {object} [payload]
 * @property {Record<string, string>} [updatedAt] Each field's stamp.
 * @property {string} [editedAt] The stamp of the user's last edit of this row or of a child. Only this beats a delete.
 * @property {string} [deletedAt] The stamp of its last delete, which a live row has outlived. A delete that has
 *   neither this nor `withParent` is final.
 * @property {string[]} [seen] On a delete: the stamps that the entry had on the deleting device.
 * @property {string} [withParent] On a delete: the row went only because the parent with this id did.
 * @property {true} [wanted] With that: the parent is back, so a device that still has the row should send it.
 */

export const MAX_SEEN_STAMPS = 100;

/** A final delete, which no edit outlives. */
export const deletedRow = ({ table, rowId }) => ({ table, rowId, op: 'delete' });

export const goneWithParent = (row, parentId) => ({ ...deletedRow(row), withParent: parentId });

export const isLive = (row) => row?.op === 'upsert';

export const isFinal = (row) => row?.op === 'delete' && !row.deletedAt && !row.withParent;

const isLater = (stamp, than) => stamp !== undefined && (than === undefined || stamp > than);

function incomingWins(stored, incoming, field) {
  const held = stored.updatedAt[field];
  const offered = incoming.updatedAt[field];
  if (held !== offered) return isLater(offered, held);
  // Equal stamps on different values must still settle the same way on every side.
  const [heldValue, offeredValue] = [stored.payload[field], incoming.payload[field]];
  return heldValue !== offeredValue && JSON.stringify(offeredValue) > JSON.stringify(heldValue);
}

/** The `[value, stamp]` that replaces a field's stored write, if any does. */
function winningWrite(stored, incoming, field, united) {
  const [held, offered] = [stored.payload[field], incoming.payload[field]];
  const [heldStamp, offeredStamp] = [stored.updatedAt[field], incoming.updatedAt[field]];
  const bothCount = united?.includes(field) && isYielding(heldStamp) && isYielding(offeredStamp);
  if (!bothCount || !held || !offered || String(held) === String(offered)) {
    return incomingWins(stored, incoming, field) ? [offered, offeredStamp] : null;
  }
  const union = [...new Set([...held, ...offered])].sort();
  if (offeredStamp > heldStamp) return [union, offeredStamp];
  return String(union) === String(held) ? null : [union, heldStamp];
}

function mergeFields(stored, incoming) {
  const { united } = declarationOf(stored.table);
  let merged = stored;
  for (const name of Object.keys(incoming.payload)) {
    const write = winningWrite(stored, incoming, name, united);
    if (!write) continue;
    if (merged === stored) merged = { ...stored, payload: { ...stored.payload }, updatedAt: { ...stored.updatedAt } };
    [merged.payload[name], merged.updatedAt[name]] = write;
  }
  return merged;
}

const withLater = (mark, row, other) => (isLater(other[mark], row[mark]) ? { ...row, [mark]: other[mark] } : row);

const editOrDelete = (live, deleted) =>
  isLater(live.editedAt, deleted.deletedAt) ? withLater('deletedAt', live, deleted) : deleted;

/**
 * The greater stamp wins: for each field, and between the last edit and a delete.
 * @param {Row | undefined} stored
 * @param {Row} incoming Not one that went with its parent, since the parent decides that.
 * @returns {Row} `stored` itself when nothing changes.
 */
export function mergeRows(stored, incoming) {
  if (isFinal(stored)) return stored;
  if (isFinal(incoming)) return deletedRow(incoming);
  if (!stored || stored.withParent) return incoming;
  if (isLive(stored) && isLive(incoming)) {
    return withLater('editedAt', withLater('deletedAt', mergeFields(stored, incoming), incoming), incoming);
  }
  if (isLive(stored)) return editOrDelete(stored, incoming);
  if (isLive(incoming)) return editOrDelete(incoming, stored);
  return incoming.deletedAt > stored.deletedAt ? incoming : stored;
}
