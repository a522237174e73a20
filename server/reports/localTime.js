import { TZDate } from '@date-fns/tz';
import { localDate } from '#core/basics/dates.js';
import { REPORT_KINDS, periodAfter, periodOf } from '#core/reports/index.js';

/** A user's calendar. A time zone that is missing or unknown counts as UTC. */
export function calendarOf(profile, now) {
  const known = profile?.timeZone && !Number.isNaN(new TZDate(now, profile.timeZone).getTime());
  const timeZone = known ? profile.timeZone : 'UTC';
  const dateAt = (instant) => localDate(new TZDate(instant, timeZone));
  const today = dateAt(now);
  const current = REPORT_KINDS.map((kind) => periodOf(kind, today));
  const [nextStart] = current.map((period) => periodAfter(period).periodStart).sort();
  const [year, month, day] = nextStart.split('-').map(Number);
  return { today, dateAt, nextPeriodAt: new TZDate(year, month - 1, day, timeZone).getTime() };
}
