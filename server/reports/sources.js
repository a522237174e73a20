import { sql } from 'kysely';
import { dayNumber } from '#core/basics/dates.js';
import { DAY_TABLES } from '#core/journal/days.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';
import { hashOf } from '../hashing.js';
import { readRows, rowsOf } from '../sync/rows.js';

/** An earlier date is a typing error, and gets no report. */
export const EARLIEST_REPORT_DATE = '1900-01-01';

/** Matches no journal, so the schedule looks at the report once more. That spares a request the years of rows. */
export const UNKNOWN_SOURCES = { fingerprintOf: () => '' };

/** How many live rows each date has, and their latest sequence number. A meal item has its meal's date. */
const rowsByDate = (db, userId) =>
  db
    .selectFrom('syncRows as entry')
    .leftJoin('syncRows as meal', (join) =>
      join.on('entry.tableName', '=', 'MealItem').on('meal.key', '=', sql`entry."userId" || '/Meal/' || entry.anchor`),
    )
    .where('entry.userId', '=', userId)
    .where('entry.tableName', 'in', DAY_TABLES)
    .select(({ eb, fn }) => [
      eb
        .case()
        .when('entry.tableName', '=', 'MealItem')
        .then(eb.ref('meal.anchor'))
        .else(eb.ref('entry.anchor'))
        .end()
        .as('date'),
      fn.countAll().as('count'),
      fn.max('entry.seq').as('latest'),
    ])
    .groupBy('date')
    .execute();

/** What a report takes from rows that have no date. A new order of the factors, say, changes none. */
async function settingsHash(db, userId, profile) {
  const factors = await readRows(rowsOf(db, userId).where('tableName', '=', 'Factor').orderBy('key'));
  const named = factors.map(({ rowId, payload }) => [rowId, payload.name, payload.kind]);
  return hashOf(JSON.stringify([profile?.locale, profile?.tracksCycle, named])).slice(0, 16);
}

/**
 * Tells, without reading the journal, whether what a report was made from has changed. A row that is added or edited
 * raises the latest sequence number among its period's rows, and one that is deleted or moved away lowers their count.
 * @returns {Promise<{dates: string[], fingerprintOf(period: object): string}>} `dates` are those that have a row, in order.
 */
export async function readSources(db, userId, profile) {
  const dated = (await rowsByDate(db, userId)).filter(({ date }) => date !== null && date >= EARLIEST_REPORT_DATE);
  const byDay = new Map(dated.map((rows) => [dayNumber(rows.date), rows]));
  const settings = await settingsHash(db, userId, profile);

  function fingerprintOf({ periodStart, periodEnd }) {
    let [count, latest] = [0, 0];
    for (let day = dayNumber(periodStart) - PATTERN_LOOKBACK_DAYS, last = dayNumber(periodEnd); day <= last; day += 1) {
      count += Number(byDay.get(day)?.count ?? 0);
      latest = Math.max(latest, byDay.get(day)?.latest ?? 0);
    }
    return `${count}.${latest}.${settings}`;
  }
  return { dates: dated.map(({ date }) => date).sort(), fingerprintOf };
}
