import { createPacer } from '#core/backup/pacing.js';
import { shiftDate } from '#core/basics/dates.js';
import { byField } from '#core/journal/days.js';
import { needsUrgentCare } from '#core/journal/symptomChoices.js';
import { PATTERN_LOOKBACK_DAYS, findPatternsAtPace, foodHistory } from '#core/patterns/index.js';
import { reportStats } from '#core/reports/stats.js';
import { JOURNAL_TABLES } from '../records.js';
import { IN_LIST } from '../rows.js';

/** Years of rows in one answer would hold up the screen while they are unpacked. */
const DAYS_A_READ = 140;

async function readEmergencyDates(store) {
  const signs = (await store.query('SELECT DISTINCT type, label FROM Symptom', [])).filter(needsUrgentCare);
  const types = signs.flatMap(({ type }) => (type === 'other' ? [] : type));
  const labels = signs.flatMap(({ type, label }) => (type === 'other' ? label : []));
  const rows = await store.query(
    `SELECT DISTINCT dayLogId FROM Symptom WHERE type ${IN_LIST} OR label ${IN_LIST}`,
    [types, labels].map((list) => JSON.stringify(list)),
  );
  return rows.map(({ dayLogId }) => dayLogId);
}

/**
 * All that the patterns of a range rest on: its days, the weeks before it, and the days up to every emergency sign,
 * since a food eaten before one is never called tolerated.
 * @returns {Promise<import('#core/journal/days.js').Journal>}
 */
export async function readJournalForRange(store, { from, to }) {
  const first = shiftDate(from, -PATTERN_LOOKBACK_DAYS);
  const days = new Map();
  const add = async (start, end) => (await store.days(start, end)).forEach((day) => days.set(day.date, day));
  const journal = await store.journal({ from: to, to });
  for (let start = first; start <= to; start = shiftDate(start, DAYS_A_READ)) {
    await add(start, [shiftDate(start, DAYS_A_READ - 1), to].sort()[0]);
  }
  for (const date of await readEmergencyDates(store)) {
    if (shiftDate(date, -2) < first || date > to) await add(shiftDate(date, -2), date);
  }
  return { ...journal, days: [...days.values()].sort(byField('date')) };
}

const lastReads = new WeakMap();

/** Insights and the pages that it leads to ask for the same year, so the last one read is kept until a write. */
export async function readKeptJournal(store, range) {
  const forget = () => lastReads.set(store, {});
  if (!lastReads.has(store)) {
    forget();
    store.watch(JOURNAL_TABLES, forget);
  }
  // A write may have called this reader before the watcher above.
  await store.afterReads();
  const key = `${range.from}/${range.to}`;
  if (lastReads.get(store).key !== key) {
    const journal = readJournalForRange(store, range);
    journal.catch(forget);
    lastReads.set(store, { key, journal });
  }
  return lastReads.get(store).journal;
}

export const readPatterns = async (store, range) =>
  findPatternsAtPace(await readKeptJournal(store, range), range, createPacer());

export async function readReport(store, range, locale) {
  const journal = await readKeptJournal(store, range);
  const patterns = await findPatternsAtPace(journal, range, createPacer());
  return { patterns, stats: reportStats(journal, range, patterns, locale) };
}

export const readFoodHistory = async (store, range, foodId) =>
  foodHistory(await readKeptJournal(store, range), range, foodId, createPacer());
