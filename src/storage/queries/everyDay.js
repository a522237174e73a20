import { shiftDate } from '#core/basics/dates.js';
import { DAY_PARTS, DAY_SOURCES } from '#core/journal/days.js';
import { earliestReaching } from '#core/journal/lasting.js';
import { TABLES } from '#core/schema/tables.js';

const DATE_COLUMNS = [...DAY_PARTS.map((table) => [table, TABLES[table].dated]), ['Reintroduction', 'startDate']];
const MONTHS = DATE_COLUMNS.map(
  ([table, date]) => `SELECT substr(${date}, 1, 7) || '-01' AS first FROM (SELECT DISTINCT ${date} FROM ${table})`,
).join(' UNION ');

/** Each runs on through the empty months after it, into which a symptom or a reintroduction can last. */
async function readMonths(store) {
  const rows = await store.query(`${MONTHS} ORDER BY first DESC`, []);
  return rows.map(({ first }, at) => ({ from: first, to: at > 0 ? shiftDate(rows[at - 1].first, -1) : undefined }));
}

/**
 * The whole journal, read a month at a time and kept until that month is written to, after which `onChange` is called.
 * `months()` resolves to the months, newest first, and `daysIn(month)` to one's days, also newest first.
 */
export function keepEveryDay(store, onChange) {
  const kept = new Map();
  const stops = new Map();
  function keep(key, read, dates) {
    if (!stops.has(key))
      stops.set(
        key,
        store.watch(DAY_SOURCES, () => kept.delete(key) && onChange(), dates),
      );
    if (!kept.has(key)) kept.set(key, read());
    return kept.get(key);
  }
  return {
    months: () => keep('months', () => readMonths(store)),
    daysIn: ({ from, to }) =>
      keep(`${from}/${to}`, async () => (await store.days(from, to)).reverse(), { from: earliestReaching(from), to }),
    forget() {
      stops.forEach((stop) => stop());
      stops.clear();
      kept.clear();
    },
  };
}
