import { isDeepStrictEqual } from 'node:util';
import { putRow } from '#core/sync/changes.js';
import { shiftDate } from '#core/basics/dates.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';
import { reportIdOf } from '#core/reports/index.js';
import { lockUser } from '../account/users.js';
import { instantAt } from '../instants.js';
import { readJournal } from '../sync/readJournal.js';
import { rowKey, rowsByKey } from '../sync/rows.js';
import { writeServerRows } from '../sync/serverRows.js';

const TRIES = 3;

const headOf = async (db, userId) =>
  (await db.selectFrom('users').select('head').where('id', '=', userId).executeTakeFirst())?.head;

function journalFor(db, userId, periods) {
  const dates = periods.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]).sort();
  return readJournal(db, userId, { from: shiftDate(dates[0], -PATTERN_LOOKBACK_DAYS), to: dates.at(-1) });
}

/** A report that comes out as it was keeps its `createdAt`, and needs no change. */
async function compareWithStored(db, userId, made, now) {
  const keyOf = (report) => rowKey('Report', reportIdOf(report));
  const stored = await rowsByKey(db, userId, made.map(keyOf));
  const changes = [];
  const reports = made.map((report) => {
    const { createdAt, ...before } = stored.get(keyOf(report))?.payload ?? {};
    if (isDeepStrictEqual(before, report)) return { ...report, createdAt };
    const fields = { ...report, createdAt: instantAt(now) };
    changes.push(putRow('Report', fields, reportIdOf(report)));
    return fields;
  });
  return { reports, changes };
}

const storeIfStillAt = (db, { userId, head }, changes, now) =>
  db.transaction().execute(async (trx) => {
    const unchanged = (await lockUser(trx, userId)).head === head;
    if (unchanged) await writeServerRows(trx, userId, changes, now);
    return unchanged;
  });

/**
 * Makes and stores the reports of periods that lie close together. No lock is held while `thread` works them out, so
 * they are stored only if the account has not changed meanwhile. Otherwise an older report could replace a newer one.
 * @returns {Promise<{reports: object[], stored: boolean}>} `stored` is false if the account kept changing.
 */
export async function writeReports({ db, thread }, userId, periods, now) {
  for (let tries = 1; ; tries += 1) {
    const head = await headOf(db, userId);
    const made = await thread.run({ journal: await journalFor(db, userId, periods), periods });
    const { reports, changes } = await compareWithStored(db, userId, made, now);
    const stored = changes.length === 0 || (await storeIfStillAt(db, { userId, head }, changes, now));
    if (stored || tries === TRIES) return { reports, stored };
  }
}
