import { daysBetween } from '../basics/dates.js';
import { grouped } from '../basics/grouped.js';
import { isMedicine, isPainkiller, isRemedy } from '../factors/index.js';
import { amountKey, medicineEvents, slotTally, slotsBetween } from '../medicines/index.js';
import { isInRange } from './range.js';

/**
 * One medicine in a range. Each of its doses is counted once: in `planned.taken`, `unplanned` or `rescue`.
 * @typedef {object} MedicineFigures
 * @property {string} factorId
 * @property {import('../medicines/history.js').Course} [course] Its latest, if that reaches into the range.
 * @property {import('../medicines/history.js').MedicineEvent} [began] The start or change that began the course.
 * @property {boolean} mayBeOlder Its start is only the day on which the app was set up.
 * @property {ReturnType<typeof slotTally>} planned
 * @property {{doses: number, days: number}} unplanned
 * @property {{doses: number, days: number}} rescue
 * @property {number} tickedDays Days answered "yes" with no dose.
 * @property {{amount: string | null, times: number}[]} otherAmounts Those that `course` and `began` do not state.
 * @property {number} rated
 * @property {number} helped
 * @property {boolean} takenSince Its course has ended, but it was taken again.
 * @property {string | null} lapsedOn The last dose, if it was so long ago that the medicine may have been stopped.
 */

const LOGGED_DAYS_WITHOUT_A_DOSE = 7;
const SETTING_UP_DAYS = 3;

/** A bedtime dose that was taken after midnight counts for the day on which it was planned. */
const countedDate = ({ forDate, dayLogId }) => forDate ?? dayLogId;
const dosesAndDays = (doses) => ({ doses: doses.length, days: new Set(doses.map(countedDate)).size });
const byMedicine = (entries) => grouped(entries, ({ factorId }) => factorId);

function states(regimen, dose) {
  const parts = regimen.kind === 'scheduled' ? (regimen.slots ?? []) : [regimen];
  return parts.some(({ amount }) => amountKey(amount) === amountKey(dose.amount));
}

/** The range's planned doses. Today is not over, so its open ones are not counted as unrecorded. */
export function plannedDoses({ journal, daysByDate, range, today }) {
  const slots = slotsBetween({ ...journal, days: [...daysByDate.values()] }, range.from, range.to);
  return slots.filter(({ date, state }) => state || date < today);
}

function otherAmounts(doses, printedCourses) {
  const isStated = (dose) =>
    printedCourses.some(
      ({ from, to, regimen }) => countedDate(dose) >= from && !(to && countedDate(dose) > to) && states(regimen, dose),
    );
  const others = doses.filter((dose) => !isStated(dose));
  if (printedCourses.length === 0 && !others.some(({ amount }) => amount)) return [];
  return [...grouped(others, ({ amount }) => amountKey(amount))]
    .map(([key, same]) => ({ amount: key ? same.at(-1).amount : null, times: same.length }))
    .sort((a, b) => b.times - a.times);
}

/** A plan begins today unless its date is changed, and a newcomer enters what they may have taken for years. */
const isFromSettingUp = (began, { onboardedAt }) =>
  began?.type === 'start' &&
  began.source === 'plan' &&
  Boolean(onboardedAt) &&
  Math.abs(daysBetween(onboardedAt.slice(0, 10), began.date)) <= SETTING_UP_DAYS;

/** Current schedules come first, then what is taken now and then, then what was stopped. */
const placeOf = ({ course, takenSince }) =>
  course?.to ? 2 - takenSince : course?.regimen.kind === 'scheduled' ? 0 : 1;

/** @param {import('./facts.js').Facts} facts @returns {MedicineFigures[]} */
export function medicineFigures(facts) {
  const { days, daysByDate, courses, factors, profile, range } = facts;
  const slotsOf = byMedicine(plannedDoses(facts));
  const dosesOf = byMedicine([...daysByDate.values()].flatMap(({ doses }) => doses));
  const ticksOf = byMedicine(days.flatMap(({ factorValues }) => factorValues.filter(({ present }) => present)));
  const recentFrom = days.at(-LOGGED_DAYS_WITHOUT_A_DOSE)?.date ?? range.from;

  function figuresOf({ id: factorId }) {
    const own = courses.filter((course) => course.factorId === factorId);
    const course = own.findLast(({ to }) => !to || to >= range.from);
    const began = course && medicineEvents(own).find(({ date, type }) => date === course.from && type !== 'stop');
    const slots = slotsOf.get(factorId) ?? [];
    const known = (dosesOf.get(factorId) ?? []).filter((dose) => countedDate(dose) <= range.to);
    const doses = known.filter((dose) => isInRange(countedDate(dose), range));
    const doseDates = new Set(known.map(({ dayLogId }) => dayLogId));
    const ticks = (ticksOf.get(factorId) ?? []).filter(({ dayLogId }) => !doseDates.has(dayLogId));
    if (!course && doses.length + ticks.length === 0) return [];

    const planned = new Set(slots.map(({ dose }) => dose));
    const others = doses.filter((dose) => !planned.has(dose));
    const lastDate = [...known, ...ticks].map(countedDate).sort().at(-1);
    const isExpected = course ? !course.to && course.regimen.kind === 'scheduled' : !doses.some(({ rescue }) => rescue);
    const wasDueSince = slots.length === 0 || slots.at(-1).date > lastDate;
    return {
      factorId,
      course,
      began,
      mayBeOlder: isFromSettingUp(began, profile),
      planned: slotTally(slots),
      unplanned: dosesAndDays(others.filter(({ rescue }) => !rescue)),
      rescue: dosesAndDays(others.filter(({ rescue }) => rescue)),
      tickedDays: ticks.length,
      otherAmounts: otherAmounts(doses, course ? own.slice(began?.before ? -2 : -1) : []),
      rated: doses.filter(({ helped }) => helped != null).length,
      helped: doses.filter(({ helped }) => helped).length,
      takenSince: Boolean(course?.to) && lastDate > course.to,
      lapsedOn: isExpected && wasDueSince && lastDate < recentFrom ? lastDate : null,
    };
  }

  return factors
    .filter((factor) => isMedicine(factor) || isRemedy(factor) || isPainkiller(factor))
    .flatMap(figuresOf)
    .sort((a, b) => placeOf(a) - placeOf(b));
}
