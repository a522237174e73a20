// A phone can repeat a notification for ever, but cannot leave out one ring of it, and iOS holds only 64. So a quiet
// day is made by repeating on the other weekdays, and dating the coming rings of its own.
import { sum } from '../basics/arithmetic.js';
import { weekdayOf } from '../basics/dates.js';

/**
 * @typedef {{} | {weekday: number} | {dayOfMonth: number} | {date: string}} RingDays With none of them, every day.
 * @typedef {{about: string, time: string, days: RingDays, named: string[]}} PlannedNotification
 */

export const MOST_NOTIFICATIONS = 64;

// 27 is the longest span in which no day of the month comes twice, counted from today or from tomorrow.
const EXACT_SPANS = [7, 27];
const MOST_SPARE_RINGS = 9;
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

/** The notifications that get a series right for `span` days, and `spare` ones that keep it right for longer. */
function layOut({ about, time, days }, span) {
  const ring = (on, named) => ({ about, time, days: on, named });
  const steady = steadyWeekdays(days.slice(0, span));
  const isDaily = steady.size === 7 && new Set([...steady.values()].map(String)).size === 1;
  if (isDaily) return { needed: [ring({}, days[0].named)], spare: [] };

  // With no weekday to repeat on, as for "every 2 days", the dates repeat monthly so that the series never runs out.
  const mustRepeat = steady.size === 0 && days.slice(LONG_TERM_DAYS).some(({ named }) => named);
  const others = days.filter(({ date, named }) => named && !steady.has(weekdayOf(date)));
  const dated = others.map(({ date, named }) => {
    const isMonthly = mustRepeat && date < days[EXACT_SPANS.at(-1)].date;
    return ring(isMonthly ? { dayOfMonth: Number(date.slice(8)) } : { date }, named);
  });
  const count = others.filter(({ date }) => date < days[span].date).length + 1;
  const weekly = [...steady].sort().map(([weekday, named]) => ring({ weekday }, named));
  return { needed: [...weekly, ...dated.slice(0, count)], spare: dated.slice(count, count + MOST_SPARE_RINGS) };
}

const nextChance = ({ days, time }) => days[0].date + time;

/**
 * Each series first gets one daily notification, so none is left silent. Then, soonest first and as far as there is
 * room, it is made exact for a week, for four weeks, and beyond.
 * @param {import('./series.js').Series[]} series
 * @returns {PlannedNotification[]}
 */
export function notificationsFor(series) {
  const inOrder = [...series].sort((a, b) => nextChance(a).localeCompare(nextChance(b))).slice(0, MOST_NOTIFICATIONS);
  const layouts = inOrder.map(({ about, time }) => ({ needed: [{ about, time, days: {}, named: [] }], spare: [] }));
  const room = () => MOST_NOTIFICATIONS - sum(layouts.map(({ needed }) => needed.length));

  for (const span of EXACT_SPANS) {
    inOrder.forEach((one, index) => {
      const exact = layOut(one, span);
      if (exact.needed.length - layouts[index].needed.length <= room()) layouts[index] = exact;
    });
  }
  const spare = Array.from({ length: MOST_SPARE_RINGS }, (_, turn) =>
    layouts.flatMap((layout) => layout.spare[turn] ?? []),
  );
  return [...layouts.flatMap(({ needed }) => needed), ...spare.flat().slice(0, room())];
}
