import { shiftDate } from '#core/basics/dates.js';
import { DAY_TABLES, UNDATED_TABLES, assembleDays, assembleJournal } from '#core/journal/days.js';
import { earliestReaching } from '#core/journal/lasting.js';
import { recordOf } from '#core/schema/records.js';
import { TABLES } from '#core/schema/tables.js';
import { IN_LIST, shownRows } from './rows.js';

/** @typedef {Record<string, unknown | unknown[] | {from?: unknown, to?: unknown}>} Where All of its fields must match. */

export const JOURNAL_TABLES = [...DAY_TABLES, ...UNDATED_TABLES];

const joined = (conditions) => ({
  clause: conditions.map(({ clause }) => clause).join(' AND ') || 'true',
  params: conditions.flatMap(({ params }) => params),
});

function condition(field, wanted) {
  if (Array.isArray(wanted)) return { clause: `"${field}" ${IN_LIST}`, params: [JSON.stringify(wanted)] };
  if (wanted === null || typeof wanted !== 'object') return { clause: `"${field}" IS ?`, params: [wanted ?? null] };
  const bounds = [
    { clause: `"${field}" >= ?`, params: [wanted.from] },
    { clause: `"${field}" <= ?`, params: [wanted.to] },
  ];
  return joined(bounds.filter(({ params }) => params[0] != null));
}

function selection(table, where = {}, shown = shownRows(table)) {
  const conditions = Object.entries(where).map(([field, wanted]) => {
    // SQLite would read an unknown quoted name as a string, and silently match nothing.
    if (field !== 'id' && !Object.hasOwn(TABLES[table].fields, field))
      throw new Error(`${table} has no field ${field}`);
    return condition(field, wanted);
  });
  return { table, ...joined([{ clause: shown, params: [] }, ...conditions]) };
}

/** Each table comes as one JSON text, since every cell crosses to another thread. */
async function readSelections(sql, selections) {
  async function readOne({ table, clause, params }) {
    const list = await sql.value(
      `SELECT json_group_array(json_array(id, json(payload))) FROM ${table} WHERE ${clause}`,
      params,
    );
    return [table, JSON.parse(list).map(([id, payload]) => recordOf(table, id, payload))];
  }
  return Object.fromEntries(await Promise.all(selections.map(readOne)));
}

/** The rows of a SELECT that has these columns, read as one value. In no set order. */
export async function readList(sql, columns, source, params) {
  const pairs = columns.map((column) => `'${column}', "${column}"`);
  return JSON.parse(await sql.value(`SELECT json_group_array(json_object(${pairs})) FROM (${source})`, params));
}

/** With the earlier ones that may last into the range. */
function symptomSelection({ from, to }) {
  const near = selection('Symptom', { dayLogId: { from: earliestReaching(from), to } });
  return { ...near, ...joined([near, { clause: '(dayLogId >= ? OR durationMinutes OR laterDays)', params: [from] }]) };
}

function daySelections(range) {
  return DAY_TABLES.map((table) => {
    if (table === 'Symptom' && range.from) return symptomSelection(range);
    const { parent, dated } = TABLES[table];
    if (!parent) return selection(table, { [dated]: range });
    const { clause, params } = condition(TABLES[parent.table].dated, range);
    return { table, clause: `${parent.field} IN (SELECT id FROM ${parent.table} WHERE ${clause})`, params };
  });
}

/** The reintroductions that can have a day in the range. */
function checkInSelections({ from, to }) {
  const longest = TABLES.Reintroduction.fields.days.max;
  const tests = selection('Reintroduction', { startDate: { from: from && shiftDate(from, 1 - longest), to } });
  const clause = `reintroductionId IN (SELECT id FROM Reintroduction WHERE ${tests.clause})`;
  return [tests, { table: 'ReintroCheck', clause, params: tests.params }];
}

/** @param {Where} [where] */
export const readRecords = async (sql, table, where) => (await readSelections(sql, [selection(table, where)]))[table];

export function countRecords(sql, table, where) {
  const { parent } = TABLES[table];
  // Going by the parents, SQLite counts in its indexes and reads no row.
  const { clause, params } = selection(table, where, parent && `${parent.field} IN (SELECT id FROM ${parent.table})`);
  return sql.value(`SELECT count(*) FROM ${table} WHERE ${clause}`, params);
}

export const readDays = async (sql, range) =>
  assembleDays(await readSelections(sql, [...daySelections(range), ...checkInSelections(range)]), range);

export const readWholeJournal = async (sql, range) =>
  assembleJournal(
    await readSelections(sql, [...daySelections(range), ...UNDATED_TABLES.map((table) => selection(table))]),
    range,
  );
