import { v5 as uuidFromName, v7 as timeOrderedUuid } from 'uuid';
import { TABLES } from '../schema/tables.js';

/**
 * One part of a user's action. `fields` holds only what is being set, and null clears a field.
 * One that `yields` only fills a gap: it loses to any edit of the row that this device has not seen yet.
 * @typedef {object} Change
 * @property {string} table
 * @property {string} rowId
 * @property {object} [fields]
 * @property {true} [remove]
 * @property {true} [yields]
 * @property {(held: object) => boolean} [once] From `putOnce`: whether stored fields are still the same entry.
 * @property {true} [reverts] From Undo: `fields` were stored before, so they are not checked again.
 * @property {import('./merge.js').Row[]} [returns] From Undo: the deleted row, and then its children.
 */

// Rows made together then sit together in every index, which keeps a long journal's sync linear.
export const newRowId = () => timeOrderedUuid();

/** Without `rowId`, a keyed row takes its id from `fields` and any other row is new. @returns {Change} */
export function putRow(table, fields, rowId = TABLES[table].idFrom?.(fields) ?? newRowId()) {
  return { table, rowId, fields };
}

/** The same on every device for the same name. */
export const derivedRowId = (name) => uuidFromName(name, uuidFromName.URL);

/**
 * A new row, of which there is only one if several devices add it.
 * @param {(fields: object) => string} nameOf Rows with the same name are the same entry.
 * @returns {Change}
 */
export function putOnce(table, fields, nameOf) {
  const name = nameOf(fields);
  return { ...putRow(table, fields, derivedRowId(name)), once: (held) => nameOf(held) === name };
}

/** @param {Change[]} changes @returns {Change[]} */
export const yielding = (changes) => changes.map((change) => ({ ...change, yields: true }));

/** Its children go with it. @returns {Change} */
export const removeRow = (table, rowId) => ({ table, rowId, remove: true });
