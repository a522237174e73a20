import { isDeepStrictEqual } from 'node:util';
import { putRow } from '#core/sync/changes.js';
import { shiftDate } from '#core/basics/dates.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';
import { reportFor, reportIdOf } from '#core/reports/index.js';
import { lockUser } from '../account/users.js';
import { instantAt } from '../instants.js';
import { readJournal } from '../sync/readJournal.js';
import { rowKey, rowsByKey } from '../sync/rows.js';
import { writeServerRows } from '../sync/serverRows.js';

function journalFor(trx, userId, periods) {
  const dates = periods.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]).sort();
  return readJournal(trx, userId, { from: shiftDate(dates[0], -PATTERN_LOOKBACK_DAYS), to: dates.at(-1) });
}

const noteSources = (trx, userId, periods, { fingerprintOf }) =>
  trx
    .insertInto('reportSources')
    .values(
      periods.map((period) => ({
        userId,
        kind: period.kind,
        periodStart: period.periodStart,
        fingerprint: fingerprintOf(period),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind', 'periodStart'])
        .doUpdateSet(({ ref }) => ({ fingerprint: ref('excluded.fingerprint') })),
    )
    .execute();

/**
 * Makes the periods' reports, and leaves alone those that come out as they were. The journal is read under the user's
 * lock, so that a slower process cannot replace a report with an older one.
 * @param sources From `readSources`. If rows arrived since, the next check makes these reports once more.
 */
export function writeReports(db, userId, periods, sources, now) {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const journal = await journalFor(trx, userId, periods);
    const keyOf = (period) => rowKey('Report', reportIdOf(period));
    const stored = await rowsByKey(trx, userId, periods.map(keyOf));

    const changes = periods.flatMap((period) => {
      const report = reportFor(journal, period);
      const { createdAt, ...before } = stored.get(keyOf(period))?.payload ?? {};
      if (isDeepStrictEqual(before, report)) return [];
      return [putRow('Report', { ...report, createdAt: instantAt(now) }, reportIdOf(period))];
    });
    if (changes.length > 0) await writeServerRows(trx, userId, changes, now);
    await noteSources(trx, userId, periods, sources);
  });
}
