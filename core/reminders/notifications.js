// A phone can repeat a notification for ever, but cannot leave out one ring of it, and iOS holds only 64. So a quiet
// day is made by repeating on the other weekdays, and dating the coming rings of its own.
import { sum } from '../basics/arithmetic.js';
import { weekdayOf } from '../basics/dates.js';

/**
 * @typedef {{} | {weekday: number} | {dayOfMonth: number} | {date: string}} RingDays With none of them, every day.
 * @typedef {{about: string, time: string, days: RingDays, named: string[]}} PlannedNotification
 */

export const MOST_NOTIFICATIONS = 64;

// The longest span in which no day of the month comes twice, counted from today or from tomorrow.
const EXACT_DAYS = 27;
const LONG_TERM_DAYS = 120;

/** The weekdays that ring alike on each of their dates, with what they name. */
function steadyWeekdays(days) {
  const isSteady = ({ named }, first) =>
    named && days.every((day, at) => at % 7 !== first || (day.named && String(day.named) === String(named)));
  return new Map(
    days
      .slice(0, 7)
      .filter(isSteady)
      .map(({ date, named }) => [weekdayOf(date), named]),
  );
}

/** The notifications that get a series right for 27 days, and `spare` ones that keep it right for longer. */
function layOut({ about, time, days }) {
  const ring = (on, named) => ({ about, time, days: on, named });
  const steady = steadyWeekdays(days.slice(0, EXACT_DAYS));
  const isDaily = steady.size === 7 && new Set([...steady.values()].map(String)).size === 1;
  if (isDaily) return { needed: [ring({}, days[0].named)], spare: [] };

  // With no weekday to repeat on, as for "every 2 days", the dates repeat monthly so that the series never runs out.
  const mustRepeat = steady.size === 0 && days.slice(LONG_TERM_DAYS).some(({ named }) => named);
  const repeats = days.slice(0, 7).map(({ date }) => steady.has(weekdayOf(date)));
  const others = days.filter(({ named }, at) => named && !repeats[at % 7]);
  const near = others.filter(({ date }) => date < days[EXACT_DAYS].date);
  const dated = ({ date, named }) => ring({ date }, named);
  const monthly = ({ date, named }) => ring({ dayOfMonth: Number(date.slice(8)) }, named);
  const ringsMonthly = ({ date }) => mustRepeat && near.some((one) => one.date.slice(8) === date.slice(8));
  const later = others
    .slice(near.length)
    .filter((day) => !ringsMonthly(day))
    .map(dated);
  const weekly = [...steady].sort().map(([weekday, named]) => ring({ weekday }, named));
  return {
    needed: [...weekly, ...near.map(mustRepeat ? monthly : dated), ...later.slice(0, near.length > 0 ? 0 : 1)],
    spare: later.slice(near.length > 0 ? 0 : 1),
  };
}

const nextChance = ({ days, time }) => days[0].date + time;

/**
 * Each series first gets one daily notification, so none is left silent. Then, soonest first and as far as there is
 * room, it is made exact. Room that is left keeps them exact for longer.
 * @param {import('./series.js').Series[]} series
 * @returns {PlannedNotification[]}
 */
export function notificationsFor(series) {
  const inOrder = [...series].sort((a, b) => nextChance(a).localeCompare(nextChance(b))).slice(0, MOST_NOTIFICATIONS);
  const layouts = inOrder.map(({ about, time }) => ({ needed: [{ about, time, days: {}, named: [] }], spare: [] }));
  const room = () => MOST_NOTIFICATIONS - sum(layouts.map(({ needed }) => needed.length));

  inOrder.map(layOut).forEach((exact, index) => {
    if (exact.needed.length - 1 <= room()) layouts[index] = exact;
  });
  const spare = Array.from({ length: room() }, (_, turn) => layouts.flatMap((layout) => layout.spare[turn] ?? []));
  return [...layouts.flatMap(({ needed }) => needed), ...spare.flat().slice(0, room())];
}
