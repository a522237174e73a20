import { checkInsOf } from '../reintroductions/checkIns.js';
import { TABLES, childTablesOf } from '../schema/tables.js';
import { DAY_PARTS, JOURNAL_PARTS } from './days.js';
import { laterDaysOf } from './lasting.js';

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

/** A day's check-in is a copy of its test's record, so it follows what became of that. */
const asKeptIn = (tests, { id, reintroductionId }) =>
  tests
    .filter((test) => test.id === reintroductionId)
    .flatMap(checkInsOf)
    .filter((kept) => kept.id === id);

/**
 * A copy of the journal in which every record has passed `visit`. An entry that loses all its children goes too.
 * @param {import('./days.js').Journal} journal
 * @param {Visit} visit
 */
export function mapJournal(journal, visit) {
  // A lasting symptom stands in several days, and is visited once.
  const symptoms = new Map();
  function visitOnce(table, record) {
    if (table !== 'Symptom' || laterDaysOf(record) === 0) return visit(table, record);
    if (!symptoms.has(record.id)) symptoms.set(record.id, visit(table, record));
    return symptoms.get(record.id);
  }
  const undated = mapParts(journal, JOURNAL_PARTS, visit);
  function mapDay(day) {
    const mapped = mapParts(day, DAY_PARTS, visitOnce);
    if (day.carried) mapped.carried = day.carried.map((symptom) => visitOnce('Symptom', symptom)).filter(Boolean);
    if (day.checkIns) mapped.checkIns = day.checkIns.flatMap((checkIn) => asKeptIn(undated.reintroductions, checkIn));
    return mapped;
  }
  return { ...undated, days: journal.days.map(mapDay) };
}
