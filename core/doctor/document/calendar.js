import { BAD_DAY_INTENSITY, worstIntensity } from '../../journal/days.js';
import { countDays } from '../figures.js';
import { markup } from './html.js';
import { PAGE } from './paper.js';
import { barsSvg, columnValues, dateAxis, timelineOf } from './timeline.js';

const UNANSWERED = -1;
// The lowest step is kept for the days without symptoms.
const heightOf = (intensity) => (intensity + 1) / 6;

export const intensityTone = (intensity) => (intensity >= BAD_DAY_INTENSITY ? 'strong' : 'mild');

// Shape tells the kinds of day apart, so that they survive a photocopier.
function barOf(values) {
  if (values.length === 0) return null;
  const worst = Math.max(...values);
  if (worst === UNANSWERED) return { tone: 'strong', height: 0.04 };
  return { tone: worst === 0 ? 'hollow' : intensityTone(worst), height: heightOf(worst) };
}

/** The four kinds of day with their counts, which are also the key to the strip of worst intensities below them. */
export function calendarFigure({ days, range }, words) {
  const { t } = words;
  const counts = countDays(days, range);
  const timeline = timelineOf(range);
  const worstByDate = new Map(days.map((day) => [day.date, worstIntensity(day) ?? UNANSWERED]));
  const bars = columnValues(timeline, (date) => worstByDate.get(date)).map(barOf);
  const caption = t(timeline.byWeek ? 'calendar.byWeek' : 'calendar.byDay');
  const count = (kind) =>
    markup`<li><b>${counts[kind]}</b> <span><i class="key ${kind}"></i>${t(`calendar.${kind}`, counts)}</span></li>`;
  const level = (intensity) =>
    markup`<span style="bottom:${Math.round(100 * heightOf(intensity))}%">${intensity}</span>`;
  const levels = [1, 3, 5];
  const html = markup`<figure class="calendar">
<ul class="counts">${['withSymptoms', 'symptomFree', 'unanswered', 'notLogged'].map(count)}</ul>
<div class="strip">${levels.map(level)}${barsSvg(bars, caption, levels.map(heightOf))}</div>
${dateAxis(timeline, words)}</figure>`;
  return { html, height: PAGE.calendar };
}
