import { TABLES } from './tables.js';

/** A stored value as this app reads it. It differs only for an option that a newer app added. */
export function shownValue(kind, value) {
  if (value == null) return null;
  return kind?.options && !kind.options.includes(value) ? (kind.unknownAs ?? null) : value;
}

/** A row as screens and rules see it: its `id` and every declared field, null where unset, and no other. */
export function recordOf(table, id, payload) {
  const { fields } = TABLES[table];
  const record = { id };
  for (const field in fields) record[field] = shownValue(fields[field], payload[field]);
  return record;
}
