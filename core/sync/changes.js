import { v7 as timeOrderedUuid } from 'uuid';
import { TABLES } from '../schema/tables.js';

/**
 * One part of a user's action. `fields` holds only what is being set, and null clears a field.
 * One that `yields` only fills a gap: it loses to any edit of the row that this device has not seen yet.
 * @typedef {{table: string, rowId: string, fields: object, yields?: true} | {table: string, rowId: string, remove: true}} Change
 */

// Rows made together then sit together in every index, which keeps a long journal's sync linear.
export const newRowId = () => timeOrderedUuid();

/** Without `rowId`, a keyed row takes its id from `fields` and any other row is new. @returns {Change} */
export function putRow(table, fields, rowId = TABLES[table].idFrom?.(fields) ?? newRowId()) {
  return { table, rowId, fields };
}

/** @param {Change[]} changes @returns {Change[]} */
export const yielding = (changes) => changes.map((change) => ({ ...change, yields: true }));

/** Its children go with it. @returns {Change} */
export const removeRow = (table, rowId) => ({ table, rowId, remove: true });
