import { TABLES, childTablesOf } from '../schema/tables.js';
import { DAY_PARTS, JOURNAL_PARTS } from './days.js';

/** @typedef {(table: string, record: object) => object | null} Visit Gives the record to keep in its place, or null. */

function mapEntry(table, record, visit) {
  const kept = visit(table, record);
  const children = childTablesOf(table);
  if (!kept || children.length === 0) return kept;
  const entry = mapParts(kept, children, visit);
  const hasChildren = (parent) => children.some((child) => parent[TABLES[child].list]?.length > 0);
  return hasChildren(kept) && !hasChildren(entry) ? null : entry;
}

function mapParts(holder, tables, visit) {
  const mapped = { ...holder };
  for (const table of tables) {
    const { list, single } = TABLES[table];
    if (holder[single]) mapped[single] = mapEntry(table, holder[single], visit) ?? {};
    if (holder[list]) mapped[list] = holder[list].map((record) => mapEntry(table, record, visit)).filter(Boolean);
  }
  return mapped;
}

/**
 * A copy of the journal in which every record has passed `visit`. An entry that loses all its children goes too.
 * @param {import('./days.js').Journal} journal
 * @param {Visit} visit
 */
export const mapJournal = (journal, visit) => ({
  ...mapParts(journal, JOURNAL_PARTS, visit),
  days: journal.days.map((day) => mapParts(day, DAY_PARTS, visit)),
});
