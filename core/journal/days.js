import { shiftDate } from '../basics/dates.js';
import { checkInsOf } from '../reintroductions/checkIns.js';
import { TABLES, TABLE_NAMES, childTablesOf } from '../schema/tables.js';
import { laterDaysOf, symptomsOn } from './lasting.js';

/**
 * Everything recorded for one date. Each record is its table's fields plus `id`.
 * Every table that is declared as `dated` has its part here.
 * @typedef {object} Day
 * @property {string} date
 * @property {object} log The DayLog's fields; only `date` when there is no such row.
 * @property {object[]} meals In time order, each with its `items`.
 * @property {object[]} symptoms In order of onset.
 * @property {object[]} [carried] Symptoms of earlier days that lasted into this one, if there are any.
 * @property {import('../reintroductions/checkIns.js').CheckIn[]} [checkIns] Of reintroductions, if there are any.
 * @property {object[]} factorValues A value whose `present` is null was cleared, and is not recorded.
 * @property {object[]} doses In time order.
 */

/**
 * What patterns, reports and the doctor's summary are worked out from.
 * @typedef {object} Journal
 * @property {object} profile
 * @property {Day[]} days In date order, only dates that have a row, a carried symptom or a check-in.
 * @property {object[]} factors Archived ones too.
 * @property {object[]} tolerances
 * @property {object[]} reintroductions Each with its `checks`.
 */

const isInJournal = (table) => !TABLES[table].parent && (TABLES[table].list ?? TABLES[table].single);
const withChildren = (tables) => tables.flatMap((table) => [table, ...childTablesOf(table)]);

/** The tables whose records stand directly in a Day, and directly in the Journal. */
export const DAY_PARTS = TABLE_NAMES.filter((table) => TABLES[table].dated);
export const JOURNAL_PARTS = TABLE_NAMES.filter((table) => isInJournal(table) && !TABLES[table].dated);

export const DAY_TABLES = withChildren(DAY_PARTS);
export const UNDATED_TABLES = withChildren(JOURNAL_PARTS);
/** Every table that a Day is made from. */
export const DAY_SOURCES = [...DAY_TABLES, ...withChildren(['Reintroduction'])];
export const BAD_DAY_INTENSITY = 4;

/** Orders records by a field, then by id, so that every device shows ties alike. */
export const byField = (field) => (a, b) => {
  const [left, right] = [a[field] ?? '', b[field] ?? ''];
  if (left !== right) return left < right ? -1 : 1;
  return a.id < b.id ? -1 : 1;
};

const DAY_LISTS = DAY_PARTS.map((table) => TABLES[table].list).filter(Boolean);

/** @returns {Day} */
export function emptyDay(date) {
  const day = { date, log: { date } };
  for (const list of DAY_LISTS) day[list] = [];
  return day;
}

/** Puts a table's records, in order, into what `holderOf` gives for each. One that has no holder is left out. */
function fileRecords(table, records, holderOf) {
  const { list, single, orderBy, listedIf } = TABLES[table];
  const toSort = [];
  for (const record of withTheirChildren(table, records)) {
    const holder = holderOf(record);
    if (!holder || listedIf?.(record) === false) continue;
    if (single) holder[single] = record;
    else if (holder[list].push(record) === 2 && orderBy) toSort.push(holder[list]);
  }
  for (const filed of toSort) filed.sort(byField(orderBy));
}

function withTheirChildren(table, records) {
  const children = childTablesOf(table);
  if (children.length === 0) return records[table] ?? [];
  const parents = new Map(records[table]?.map((parent) => [parent.id, { ...parent }]));
  for (const child of children) {
    const { list, parent } = TABLES[child];
    for (const entry of parents.values()) entry[list] = [];
    fileRecords(child, records, (record) => parents.get(record[parent.field]));
  }
  return parents.values();
}

/**
 * @param {Record<string, object[]>} records Live records by table name.
 * @param {{from?: string, to?: string}} [range] The days wanted. Symptoms from before it only last into it.
 * @returns {Day[]}
 */
export function assembleDays(records, { from, to } = {}) {
  const days = new Map();
  const dayOn = (date) => days.get(date) ?? days.set(date, emptyDay(date)).get(date);
  for (const table of DAY_PARTS) fileRecords(table, records, (record) => dayOn(record[TABLES[table].dated]));
  for (const symptom of (records.Symptom ?? []).filter(laterDaysOf).sort(byField('dayLogId'))) {
    for (let later = laterDaysOf(symptom); later > 0; later -= 1) {
      (dayOn(shiftDate(symptom.dayLogId, later)).carried ??= []).push(symptom);
    }
  }
  for (const test of withTheirChildren('Reintroduction', records)) {
    for (const checkIn of checkInsOf(test)) (dayOn(checkIn.date).checkIns ??= []).push(checkIn);
  }
  return [...days.values()].filter(({ date }) => !(date < from || date > to)).sort(byField('date'));
}

/** @param {Record<string, object[]>} records Live records by table name. @returns {Journal} */
export function assembleJournal(records, range) {
  const journal = { days: assembleDays(records, range) };
  for (const table of JOURNAL_PARTS) {
    const { list, single } = TABLES[table];
    journal[list ?? single] = list ? [] : {};
    fileRecords(table, records, () => journal);
  }
  return journal;
}

/** A day whose values were all cleared again still has rows, but is not logged. */
export const isLoggedDay = (day) =>
  day.carried?.length > 0 ||
  day.checkIns?.length > 0 ||
  DAY_PARTS.some((table) => {
    const { list, single, logsDay = Boolean } = TABLES[table];
    return list ? day[list]?.some(logsDay) : day[single] && logsDay(day[single]);
  });

/** 1 to 5 with symptoms, 0 when "No symptoms" was confirmed, null when the day does not say. */
export function worstIntensity(day) {
  const symptoms = symptomsOn(day);
  if (symptoms.length === 0) return day.log.noSymptoms ? 0 : null;
  return symptoms.reduce((worst, symptom) => Math.max(worst, symptom.intensity), 0);
}

export const isBadDay = (day) => worstIntensity(day) >= BAD_DAY_INTENSITY;
