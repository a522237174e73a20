import { TABLES, TABLE_NAMES } from '../schema/tables.js';
import { mapJournal } from './mapJournal.js';

/**
 * @typedef {{table: string, id: string, field: string, kind: import('../schema/kinds.js').Kind}} Place
 * @typedef {(text: string, place: Place) => string | null} Reword Null holds the words back.
 */

const partsOf = ({ item, fields = {} }) => (item ? [item] : Object.values(fields));
const holdsWords = (kind) => kind.ownWords || partsOf(kind).some(holdsWords);

const WORD_FIELDS = new Map(
  TABLE_NAMES.map((table) => [table, Object.entries(TABLES[table].fields).filter(([, kind]) => holdsWords(kind))]),
);

function mapValue(kind, value, reword) {
  if (!value || !kind) return value;
  if (kind.ownWords) return reword(value, kind);
  if (kind.item) return value.map((item) => mapValue(kind.item, item, reword)).filter((item) => item !== null);
  if (!kind.fields) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, part]) => [name, mapValue(kind.fields[name], part, reword)]),
  );
}

/** The record with its own words reworded, or null if essential ones were held back. @param {Reword} reword */
export function mapRecordWords(table, record, reword) {
  let mapped = record;
  let isWhole = true;
  for (const [field, fieldKind] of WORD_FIELDS.get(table)) {
    const value = mapValue(fieldKind, record[field], (text, kind) => {
      const reworded = reword(text, { table, id: record.id, field, kind });
      if (reworded === null && kind.essential) isWhole = false;
      return reworded ?? (kind.alwaysShared ? text : null);
    });
    if (value !== record[field]) mapped = { ...mapped, [field]: value };
  }
  return isWhole ? mapped : null;
}

/** @param {import('./days.js').Journal} journal @param {Reword} reword */
export const mapOwnWords = (journal, reword) =>
  mapJournal(journal, (table, record) => mapRecordWords(table, record, reword));

/** Everything in a journal that the user typed, once for each place. @returns {(Place & {text: string})[]} */
export function listOwnWords(journal) {
  const found = [];
  mapOwnWords(journal, (text, place) => {
    found.push({ ...place, text });
    return text;
  });
  return found;
}
