import { shiftDate } from '../basics/dates.js';
import { isMedicine } from '../factors/catalogue.js';
import { isLoggedDay } from '../journal/days.js';
import { amountKey, planOn, plansOf } from './plans.js';
import { recordedCourses } from './recordedCourses.js';

/** @typedef {import('./plans.js').Regimen} Regimen */

/**
 * A span of days in which a medicine was taken in one way.
 * @typedef {object} Course
 * @property {string} factorId
 * @property {'plan' | 'doses'} source Entered as a plan, or worked out from the doses recorded.
 * @property {string} from
 * @property {string | null} to Its last day, or null while it goes on.
 * @property {boolean} startKnown False if it was already being taken when the journal begins.
 * @property {Regimen} regimen
 */

/**
 * @typedef {object} MedicineEvent
 * @property {string} factorId
 * @property {'start' | 'change' | 'stop'} type
 * @property {string} date The first day of the new state, so a stop is dated the day after the last dose.
 * @property {Regimen | null} regimen
 * @property {Regimen | null} before
 * @property {'plan' | 'doses'} source
 */

const amountsIn = ({ kind, slots, amount }) =>
  (kind === 'scheduled' ? (slots ?? []) : [{ amount }]).map((slot) => amountKey(slot.amount)).sort();
const frequencyOf = (regimen) =>
  [regimen.kind, amountsIn(regimen).length, regimen.everyDays, regimen.weekdays, regimen.irregular].join('/');

/** Times and reminders may differ. */
const isSameDosage = (a, b) => frequencyOf(a) === frequencyOf(b) && String(amountsIn(a)) === String(amountsIn(b));

/** Beginning to note the amount is no change of dose. */
const isKnownChange = (a, b) =>
  frequencyOf(a) !== frequencyOf(b) || (!isSameDosage(a, b) && [a, b].every((one) => amountsIn(one).some(Boolean)));

const adjoins = (earlier, later) => Boolean(earlier?.to && later) && shiftDate(earlier.to, 1) === later.from;

function plannedCourses(plans, upTo) {
  return plans.flatMap((plan, index) => {
    if (plan.kind === 'stopped') return [];
    const ends = [plan.endsOn, plans[index + 1] && shiftDate(plans[index + 1].startsOn, -1)];
    const [to = null] = ends.filter((date) => date && date < upTo).sort();
    return { source: 'plan', from: plan.startsOn, to, startKnown: true, regimen: plan };
  });
}

/** The logged days on which no plan was in force, in one list for each gap between plans. */
function unplannedSpans(days, plans, factorId) {
  const spans = Array.from({ length: plans.length + 1 }, () => []);
  for (const { date, doses } of days) {
    if (planOn(plans, factorId, date)) continue;
    const regular = doses.filter((dose) => dose.factorId === factorId && !dose.rescue);
    spans[plans.filter(({ startsOn }) => startsOn <= date).length].push({ date, doses: regular });
  }
  return spans;
}

/** One medicine's courses. @param {{date: string, doses: object[]}[]} days Every logged day. @returns {Course[]} */
export function coursesOf({ id: factorId, archived }, days, allPlans, upTo) {
  const plans = plansOf(allPlans, factorId).filter(({ startsOn }) => startsOn <= upTo);
  const found = [...plannedCourses(plans, upTo), ...unplannedSpans(days, plans, factorId).flatMap(recordedCourses)];
  const boundaries = [...found.map(({ from }) => from), ...plans.map(({ startsOn }) => startsOn)].sort();

  const courses = [];
  for (const course of found.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const next = boundaries.find((date) => date > course.from);
    const closed = { ...course, factorId, to: course.to ?? (next ? shiftDate(next, -1) : null) };
    const last = courses.at(-1);
    if (adjoins(last, closed) && isSameDosage(last.regimen, closed.regimen)) {
      Object.assign(last, { to: closed.to, regimen: closed.regimen, source: closed.source });
    } else courses.push(closed);
  }

  // Archiving has no date of its own.
  const open = archived && courses.find(({ to }) => to === null);
  if (open && plans.length === plansOf(allPlans, factorId).length) {
    const lastDose = days.findLast(({ doses }) => doses.some((dose) => dose.factorId === factorId))?.date;
    const lastDay = lastDose > open.from ? lastDose : open.from;
    if (lastDay < upTo) open.to = lastDay;
  }
  return courses;
}

/**
 * Every medicine's courses as they were known on `upTo`, by medicine and then by date.
 * @param {import('../journal/days.js').Journal} journal
 * @returns {Course[]}
 */
export function medicineCourses({ factors, days, medicinePlans = [] }, upTo) {
  const logged = days.filter((day) => day.date <= upTo && isLoggedDay(day));
  return factors.filter(isMedicine).flatMap((factor) => coursesOf(factor, logged, medicinePlans, upTo));
}

/** The starts, dose changes and stops of what `medicineCourses` gave, in date order. @returns {MedicineEvent[]} */
export function medicineEvents(courses) {
  return courses
    .flatMap((course, index) => {
      const { factorId, source, from, to, regimen, startKnown } = course;
      const [earlier, later] = [index - 1, index + 1].map((at) =>
        courses[at]?.factorId === factorId ? courses[at] : undefined,
      );
      const before = adjoins(earlier, course) ? earlier.regimen : null;
      const begins = before ? isKnownChange(before, regimen) : startKnown || Boolean(earlier);
      const stops = to !== null && !adjoins(course, later);
      return [
        begins && { factorId, source, type: before ? 'change' : 'start', date: from, regimen, before },
        stops && { factorId, source, type: 'stop', date: shiftDate(to, 1), regimen: null, before: regimen },
      ].filter(Boolean);
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}
