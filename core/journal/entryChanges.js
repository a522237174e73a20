// What saving a meal and saving a symptom have in common.
import { TABLES } from '../schema/tables.js';
import { putRow } from '../sync/changes.js';

export const blankToNull = (text) => text?.trim() || null;

/**
 * Only what the user changed since the editor opened. Saving the rest as well would undo
 * what another device has changed in the meantime.
 */
export function editOf(table, fields, opened) {
  const { together = [] } = TABLES[table];
  const differs = (field) => (opened[field] ?? null) !== fields[field];
  const changed = Object.entries(fields).filter(([field]) =>
    (together.includes(field) ? together : [field]).some(differs),
  );
  return changed.length > 0 ? [putRow(table, Object.fromEntries(changed), opened.id)] : [];
}

// Absent means exact, so an exact entry that is saved untouched changes nothing.
export const approximateFlag = (approximate, opened) =>
  Boolean(approximate) === Boolean(opened?.approximate) ? (opened?.approximate ?? null) : approximate;
