import { mean } from '../../basics/arithmetic.js';
import { datesBetween, mondayOf, weekdayOf } from '../../basics/dates.js';
import { rangeLength } from '../range.js';
import { markup } from './html.js';

const MOST_DAYS_DRAWN_SINGLY = 190;
const MOST_TICKS = 7;
// Further right than this, a label would run off the page.
const LAST_TICK_SHARE = 0.92;

const round = (number) => Math.round(number * 100) / 100;

/** The range as the columns of a chart: a day each, or a week each when it is long. Each is a list of dates. */
export function timelineOf(range) {
  const dates = datesBetween(range.from, range.to);
  const byWeek = dates.length > MOST_DAYS_DRAWN_SINGLY;
  const columns = [];
  for (const date of dates) {
    if (byWeek && columns.length > 0 && weekdayOf(date) !== 1) columns.at(-1).push(date);
    else columns.push([date]);
  }
  return { range, byWeek, columns };
}

/** Where the days from `from` to `to` lie, in percent of the width. With no `to` they run to the end. */
export function spanOn({ columns }, from, to) {
  const edge = (isBefore) => 100 * mean(columns.map((dates) => dates.filter(isBefore).length / dates.length));
  const left = edge((date) => date < from);
  return { left: round(left), width: round(edge((date) => !to || date <= to) - left) };
}

/** The numbers that `valueOn` gives for each column's dates. */
export const columnValues = ({ columns }, valueOn) =>
  columns.map((dates) => dates.map(valueOn).filter((value) => value != null));

/**
 * Bars side by side, stretched to whatever box the style sheet gives them.
 * @param {({height: number, tone: string} | null)[]} bars Heights from 0 to 1; null leaves a gap.
 * @param {number[]} [guides] Heights at which to draw a faint line.
 */
export function barsSvg(bars, label, guides = []) {
  const y = (height) => round(100 * (1 - height));
  const guide = (height) => markup`<path class="guide" d="M0 ${y(height)}H${bars.length}"/>`;
  const outlines = {};
  bars.forEach((bar, index) => {
    if (bar) outlines[bar.tone] = `${outlines[bar.tone] ?? ''}M${round(index + 0.14)} 100V${y(bar.height)}h.72V100z`;
  });
  const paths = Object.entries(outlines).map(([tone, outline]) => markup`<path class="${tone}" d="${outline}"/>`);
  return markup`<svg role="img" aria-label="${label}" viewBox="0 0 ${bars.length} 100" preserveAspectRatio="none">${guides.map(guide)}${paths}</svg>`;
}

/** @param {{share: number, text: string}[]} ticks `share` runs from 0 at the left to 1 at the right. */
export const axisHtml = (ticks) =>
  markup`<div class="axis">${ticks.map(({ share, text }) => markup`<span style="left:${round(100 * share)}%">${text}</span>`)}</div>`;

function tickRule(length, words) {
  const dayAndMonth = (date) => words.date(date, 'dayMonth');
  if (length <= 21) return { marks: () => true, text: dayAndMonth };
  if (length <= 120) return { marks: (date) => date === mondayOf(date), text: dayAndMonth };
  const year = (date) => date.slice(0, 4);
  if (length > 1100) return { marks: (date) => date.endsWith('-01-01'), text: year };
  return { marks: (date) => date.endsWith('-01'), text: (date) => `${words.date(date, 'month')} ${year(date)}` };
}

export function dateAxis({ range, columns }, words) {
  const { marks, text } = tickRule(rangeLength(range), words);
  const candidates = columns
    .map((dates, index) => ({ date: dates.find(marks), share: index / columns.length }))
    .filter(({ date, share }) => date && share <= LAST_TICK_SHARE);
  const step = Math.ceil(candidates.length / MOST_TICKS);
  return axisHtml(
    candidates.filter((_, index) => index % step === 0).map(({ date, share }) => ({ share, text: text(date) })),
  );
}
