import { z } from 'zod';
import { REPORT_KINDS, periodOf, reportIdOf } from '#core/reports/index.js';
import { PROFILE_ID } from '#core/schema/tables.js';
import { calendarDate } from '#core/schema/values.js';
import { requirePaid } from '../billing/standing.js';
import { ApiError, badRequest } from '../http/errors.js';
import { MINUTE_MS } from '../instants.js';
import { threadFor } from '../jobs/thread.js';
import { readRecord } from '../sync/readJournal.js';
import { EARLIEST_REPORT_DATE } from './duePeriods.js';
import { calendarOf } from './localTime.js';
import { makeDueReports } from './schedule.js';
import { writeReports } from './writeReports.js';

const body = z.object({
  kind: z.enum(REPORT_KINDS),
  periodStart: calendarDate.refine((date) => date >= EARLIEST_REPORT_DATE, `Must be ${EARLIEST_REPORT_DATE} or later`),
});
const rateLimit = { max: 60, timeWindow: MINUTE_MS, keyGenerator: ({ user }) => user.id };

function finishedPeriod({ kind, periodStart }, today) {
  const period = periodOf(kind, periodStart);
  if (period.periodStart !== periodStart) {
    const rule = kind === 'weekly' ? 'A week starts on a Monday' : 'A month starts on the 1st';
    throw badRequest(`periodStart: ${rule}, such as ${period.periodStart}.`);
  }
  if (periodStart >= periodOf(kind, today).periodStart) {
    throw new ApiError(400, 'period_not_finished', 'periodStart: That period has not ended yet in your time zone.');
  }
  return period;
}

export async function routes(app) {
  const { db, clock, settings, log } = app;
  const thread = threadFor(new URL('reportThread.js', import.meta.url), 'workOutReports');
  app.addHook('onClose', () => thread.destroy());

  app.post(
    '/reports/generate',
    { onRequest: requirePaid, config: { rateLimit }, schema: { body } },
    async (request) => {
      const [userId, now] = [request.user.id, clock.now()];
      const profile = await readRecord(db, userId, 'Profile', PROFILE_ID);
      const period = finishedPeriod(request.body, calendarOf(profile, now).today);
      const { reports } = await writeReports({ db, thread }, userId, [period], now);
      return { id: reportIdOf(period), ...reports[0] };
    },
  );

  app.jobs.schedule('make-reports', '* * * * *', (now, stopping) =>
    makeDueReports({ db, settings, log, thread }, now, stopping),
  );
}
