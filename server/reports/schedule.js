import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { PROFILE_ID } from '#core/schema/tables.js';
import { USER_COLUMNS, lockUser } from '../account/users.js';
import { hasPaidAccess } from '../billing/standing.js';
import { instantAt } from '../instants.js';
import { readRecord } from '../sync/readJournal.js';
import { duePeriods } from './duePeriods.js';
import { calendarOf } from './localTime.js';
import { forgetReplacedRows } from './replacedRows.js';
import { writeReports } from './writeReports.js';

const USERS_PER_QUERY = 500;

/** Accounts that have changed, or whose next period has ended, since they were last checked. */
const usersToCheck = (db, afterId, now) =>
  db
    .selectFrom('users')
    .leftJoin('reportChecks as checked', 'checked.userId', 'users.id')
    .select(USER_COLUMNS.map((column) => `users.${column}`))
    .select(['checked.head as checkedHead', 'checked.madeUntil'])
    .where('users.id', '>', afterId)
    .where('users.head', '>', 0)
    .where('users.deletedAt', 'is', null)
    .where(({ eb, or, ref }) =>
      or([
        eb('checked.userId', 'is', null),
        eb('checked.dueAt', '<=', instantAt(now)),
        eb('checked.head', '!=', ref('users.head')),
        eb('checked.subscription', '!=', ref('users.subscription')),
      ]),
    )
    .orderBy('users.id')
    .limit(USERS_PER_QUERY)
    .execute();

/** Reports that end in one month read much the same days, and those are few enough to read without a pause. */
function byMonth(periods) {
  const months = new Map();
  for (const period of periods) {
    const month = period.periodEnd.slice(0, 7);
    months.set(month, [...(months.get(month) ?? []), period]);
  }
  return months.values();
}

/** The head is the one from before the check, so a row that arrived during it is seen by the next. */
function noteCheck(db, user, { madeUntil, dueAt }) {
  const seen = { head: user.head, subscription: user.subscription, madeUntil, dueAt };
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    await trx
      .insertInto('reportChecks')
      .values({ userId: user.id, ...seen })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(seen))
      .execute();
    await forgetReplacedRows(trx, user);
  });
}

/** A check that is cut short is not noted, so the next run repeats it. */
async function checkUser({ db, settings, thread }, user, now, stopping) {
  const calendar = calendarOf(await readRecord(db, user.id, 'Profile', PROFILE_ID), now);
  const paid = hasPaidAccess(user, settings, now);
  for (const periods of byMonth(paid ? await duePeriods(db, user, calendar) : [])) {
    const { stored } = await writeReports({ db, thread }, user.id, periods, now);
    if (!stored || stopping.aborted) return;
  }
  await noteCheck(db, user, { madeUntil: paid ? calendar.today : null, dueAt: instantAt(calendar.nextPeriodAt) });
}

/** Makes every report that is missing or out of date. That covers new periods, downtime and late entries alike. */
export async function makeDueReports({ db, settings, log, thread }, now, stopping) {
  let users = await usersToCheck(db, '', now);
  while (users.length > 0) {
    for (const user of users) {
      if (stopping.aborted) return;
      await checkUser({ db, settings, thread }, user, now, stopping).catch((err) => {
        if (err.code !== 'account_deleted') log.error({ err }, 'reports of one account failed');
      });
      // SQLite answers without ever yielding to the event loop.
      await letRequestsIn();
    }
    users = await usersToCheck(db, users.at(-1).id, now);
  }
}
