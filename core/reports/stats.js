import { mean, toTenths } from '../basics/arithmetic.js';
import { datesBetween } from '../basics/dates.js';
import { emptyDay, worstIntensity } from '../journal/days.js';
import { describeSuspect } from '../patterns/index.js';
import { foldText } from '../language/typedInput.js';

export const MIN_LOGGED_DAYS = 4;
const COMMON_SYMPTOM_COUNT = 3;

/**
 * @typedef {object} ReportStats
 * @property {boolean} insufficient With too few logged days, `findings`, `suspects` and `comparisons` are empty.
 * @property {number} loggedDays
 * @property {number} badDays
 * @property {number} symptomDays
 * @property {number} symptomFreeDays Only those on which "No symptoms" was confirmed.
 * @property {{type: string, label: string | null, days: number}[]} commonSymptoms
 * @property {number | null} averageSleep
 * @property {number | null} averageStress
 * @property {number} reactionLevel
 * @property {import('../patterns/comparisons.js').Comparison[]} findings
 * @property {(import('../patterns/suspects.js').Suspect & {name: string})[]} suspects
 * @property {import('../patterns/comparisons.js').Comparison[]} comparisons Of what is not a food, where both sides occurred.
 * @property {{date: string, worst: number | null, sleepHours: number | null, stress: number | null}[]} days Every date.
 */

function commonSymptoms(days) {
  const found = new Map();
  for (const { date, symptoms } of days) {
    for (const symptom of symptoms) {
      const label = (symptom.type === 'other' && symptom.label) || null;
      const key = `${symptom.type}/${foldText(label ?? '')}`;
      if (!found.has(key)) found.set(key, { type: symptom.type, label, dates: new Set() });
      found.get(key).dates.add(date);
    }
  }
  return [...found.values()]
    .map(({ dates, ...symptom }) => ({ ...symptom, days: dates.size }))
    .sort((a, b) => b.days - a.days)
    .slice(0, COMMON_SYMPTOM_COUNT);
}

function averageOf(series, field) {
  const values = series.map((day) => day[field]).filter((value) => value !== null);
  return values.length === 0 ? null : toTenths(mean(values));
}

function dailySeries(days, { from, to }) {
  const byDate = new Map(days.map((day) => [day.date, day]));
  return datesBetween(from, to).map((date) => {
    const day = byDate.get(date) ?? emptyDay(date);
    return { date, worst: worstIntensity(day), sleepHours: day.log.sleepHours ?? null, stress: day.log.stress ?? null };
  });
}

const canBeCompared = ({ with: had, without }) =>
  had.total > 0 && without.total > 0 && had.followed + without.followed > 0;

/**
 * @param {import('../journal/days.js').Journal} journal
 * @param {{from: string, to: string}} range
 * @param {import('../patterns/findPatterns.js').Patterns} patterns Those of that range.
 * @returns {ReportStats}
 */
export function reportStats(journal, range, patterns, locale) {
  const { loggedDays, badDays, reactionLevel, findings, suspects, comparisons } = patterns;
  const days = journal.days.filter(({ date }) => date >= range.from && date <= range.to);
  const series = dailySeries(days, range);
  const insufficient = loggedDays < MIN_LOGGED_DAYS;
  return {
    insufficient,
    loggedDays,
    badDays,
    symptomDays: series.filter((day) => day.worst > 0).length,
    symptomFreeDays: series.filter((day) => day.worst === 0).length,
    commonSymptoms: commonSymptoms(days),
    averageSleep: averageOf(series, 'sleepHours'),
    averageStress: averageOf(series, 'stress'),
    reactionLevel,
    findings: insufficient ? [] : findings,
    suspects: insufficient
      ? []
      : suspects.map((suspect) => ({ name: describeSuspect(suspect, locale).name, ...suspect })),
    comparisons: insufficient ? [] : comparisons.filter(canBeCompared),
    days: series,
  };
}
