import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { REPORT_KINDS, periodAfter, periodOf, reportIdOf } from '#core/reports/index.js';
import { PROFILE_ID } from '#core/schema/tables.js';
import { USER_COLUMNS } from '../account/users.js';
import { hasPaidAccess } from '../billing/standing.js';
import { instantAt } from '../instants.js';
import { readRecord } from '../sync/readJournal.js';
import { calendarOf } from './localTime.js';
import { changedOnlyFrom } from './recentChanges.js';
import { readSources } from './sources.js';
import { writeReports } from './writeReports.js';

const USERS_PER_QUERY = 500;
/** About half a year, so that an imported journal of many years never holds the user's lock for long. */
const REPORTS_PER_TRANSACTION = 32;

/** Accounts that have changed, or whose next period has ended, since they were last checked. */
const usersToCheck = (db, afterId, now) =>
  db
    .selectFrom('users')
    .leftJoin('reportChecks as checked', 'checked.userId', 'users.id')
    .select(USER_COLUMNS.map((column) => `users.${column}`))
    .select(['checked.head as checkedHead', 'checked.subscription as checkedSubscription', 'checked.dueAt'])
    .where('users.id', '>', afterId)
    .where('users.head', '>', 0)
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

/** Every period since the account was made, and earlier ones that have an entry. */
function periodsToReport(kind, dates, joinedOn, today) {
  const periods = [];
  for (const date of dates)
    if (date < joinedOn && !(date <= periods.at(-1)?.periodEnd)) periods.push(periodOf(kind, date));
  for (let period = periodOf(kind, joinedOn); period.periodEnd < today; period = periodAfter(period))
    periods.push(period);
  return periods;
}

async function outdatedPeriods(db, user, sources, { today, dateAt }) {
  const made = await db.selectFrom('reportSources').selectAll().where('userId', '=', user.id).execute();
  const fingerprints = new Map(made.map((source) => [reportIdOf(source), source.fingerprint]));
  const periods = [
    ...made.map(({ kind, periodStart }) => periodOf(kind, periodStart)),
    ...REPORT_KINDS.flatMap((kind) => periodsToReport(kind, sources.dates, dateAt(Date.parse(user.createdAt)), today)),
  ];
  return [...new Map(periods.map((period) => [reportIdOf(period), period])).values()]
    .filter(
      (period) => period.periodEnd < today && fingerprints.get(reportIdOf(period)) !== sources.fingerprintOf(period),
    )
    .sort((a, b) => b.periodEnd.localeCompare(a.periodEnd));
}

const isUpToDate = (db, user, { openFrom }, now) =>
  user.dueAt > instantAt(now) &&
  user.subscription === user.checkedSubscription &&
  changedOnlyFrom(db, user.id, user.checkedHead, openFrom);

async function checkUser({ db, settings }, user, now) {
  const profile = await readRecord(db, user.id, 'Profile', PROFILE_ID);
  const calendar = calendarOf(profile, now);
  if (hasPaidAccess(user, settings, now) && !(await isUpToDate(db, user, calendar, now))) {
    const sources = await readSources(db, user.id, profile);
    const periods = await outdatedPeriods(db, user, sources, calendar);
    while (periods.length > 0) {
      await writeReports(db, user.id, periods.splice(0, REPORTS_PER_TRANSACTION), sources, now);
      await letRequestsIn();
    }
  }

  // The head is the one from before the check, so a row that arrived during it is seen by the next.
  const seen = { head: user.head, subscription: user.subscription, dueAt: instantAt(calendar.nextPeriodAt) };
  await db
    .insertInto('reportChecks')
    .values({ userId: user.id, ...seen })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(seen))
    .execute();
}

/** Makes every report that is missing or out of date. That covers new periods, downtime and late entries alike. */
export async function makeDueReports({ db, settings, log }, now) {
  let users = await usersToCheck(db, '', now);
  while (users.length > 0) {
    for (const user of users) {
      await checkUser({ db, settings }, user, now).catch((err) => log.error({ err }, 'reports of one account failed'));
      // SQLite answers without ever yielding to the event loop.
      await letRequestsIn();
    }
    users = await usersToCheck(db, users.at(-1).id, now);
  }
}
