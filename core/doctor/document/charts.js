import { mean, toTenths } from '../../basics/arithmetic.js';
import { minutesOf, timeFromMinutes } from '../../basics/dates.js';
import { symptomKey } from '../../journal/symptomUse.js';
import { symptomsBy } from '../symptoms.js';
import { intensityTone } from './calendar.js';
import { markup } from './html.js';
import { PAGE } from './paper.js';
import { list } from './paragraphs.js';
import { axisHtml, barsSvg, columnValues, dateAxis, timelineOf } from './timeline.js';

const MOST_SYMPTOMS_DRAWN = 12;
const FULL_HEIGHT = { sleepHours: 10, sleepQuality: 5, stress: 5, energy: 5 };
const MARKED_DAYS = [
  ...['loose', 'constipated', 'none'].map((value) => ({ field: 'transit', value, label: `terms:transit.${value}` })),
  { field: 'menstruating', value: true },
];

const chartRow = (name, detail, bars) =>
  markup`<div class="chart"><p>${name} <small>${detail}</small></p>${barsSvg(bars, `${name}: ${detail}`)}</div>`;

const chartsFigure = (rows, axis, caption) => ({
  html: markup`<figure class="charts">${rows}${axis}<figcaption>${caption}</figcaption></figure>`,
  height: rows.length * PAGE.chartRow + PAGE.chartFoot,
});

function symptomCharts({ days }, timeline, words) {
  const { t } = words;
  const barOf = (values) => {
    const worst = Math.max(0, ...values);
    return worst > 0 ? { height: worst / 5, tone: intensityTone(worst) } : null;
  };
  const rows = symptomsBy(symptomKey, days)
    .slice(0, MOST_SYMPTOMS_DRAWN)
    .map(({ example, worstByDate }) => {
      const bars = columnValues(timeline, (date) => worstByDate.get(date)).map(barOf);
      return chartRow(words.symptom(example), t('days', { count: worstByDate.size }), bars);
    });
  const caption = t(timeline.byWeek ? 'calendar.byWeek' : 'calendar.byDay');
  return (
    rows.length > 0 && { title: t('charts.symptoms'), figure: chartsFigure(rows, dateAxis(timeline, words), caption) }
  );
}

function measureCharts({ days }, timeline, words) {
  const { t } = words;
  const logs = new Map(days.map(({ date, log }) => [date, log]));
  const rows = Object.entries(FULL_HEIGHT).flatMap(([field, full]) => {
    const columns = columnValues(timeline, (date) => logs.get(date)?.[field]);
    if (columns.flat().length === 0) return [];
    const barOf = (values) => (values.length > 0 ? { height: Math.min(1, mean(values) / full), tone: 'mild' } : null);
    const average = t('charts.mean', { mean: words.number(toTenths(mean(columns.flat()))) });
    return chartRow(t(`terms:measure.${field}`), average, columns.map(barOf));
  });

  for (const { field, value, label } of MARKED_DAYS) {
    const columns = columnValues(timeline, (date) => (logs.get(date)?.[field] === value ? 1 : null));
    const count = columns.flat().length;
    const bars = columns.map((marks) => (marks.length > 0 ? { height: 0.4, tone: 'strong' } : null));
    const detail = list([label && t(label), t('days', { count })], ': ');
    if (count > 0) rows.push(chartRow(t(`terms:measure.${field}`), detail, bars));
  }

  const caption = t(timeline.byWeek ? 'charts.measuresByWeek' : 'charts.measuresByDay');
  return (
    rows.length > 0 && { title: t('charts.measures'), figure: chartsFigure(rows, dateAxis(timeline, words), caption) }
  );
}

function onsetChart({ episodes }, { t, time }) {
  if (episodes.length === 0) return false;
  const byHour = new Array(24).fill(0);
  for (const { onset } of episodes) byHour[Math.floor(minutesOf(onset) / 60)] += 1;
  const most = Math.max(...byHour);
  const bars = byHour.map((count) => (count > 0 ? { height: count / most, tone: 'mild' } : null));
  const axis = axisHtml([0, 6, 12, 18].map((hour) => ({ share: hour / 24, text: time(timeFromMinutes(hour * 60)) })));
  const row = chartRow(t('flares.title'), String(episodes.length), bars);
  return { title: t('charts.onsets'), figure: chartsFigure([row], axis, t('charts.onsetsCaption', { most })) };
}

/** @returns {import('./fit.js').Section[]} Only the charts that have something to show. */
export function chartSections(facts, words) {
  const timeline = timelineOf(facts.range);
  return [
    symptomCharts(facts, timeline, words),
    measureCharts(facts, timeline, words),
    onsetChart(facts, words),
  ].filter(Boolean);
}
