import { planOn, regimenText } from '../../medicines/index.js';
import { phaseName, phasesOf } from '../../phases/index.js';
import { durationText } from '../entries.js';
import { isInRange } from '../range.js';

/** What began before the range stands on its first day. An end after the range was not known by then. */
function span({ from, to }, range, { t }, ...details) {
  const ends = [t('csv.since', { date: from }), to && to <= range.to && t('csv.until', { date: to })];
  return { date: from < range.from ? range.from : from, details: [...details, ...ends].filter(Boolean).join('; ') };
}

function planEntries({ journal: { medicinePlans }, range }, words) {
  const holdsAtFirst = (plan) => planOn(medicinePlans, plan.factorId, range.from) === plan;
  return medicinePlans
    .filter((plan) => isInRange(plan.startsOn, range) || holdsAtFirst(plan))
    .map((plan) => {
      const entry = { kind: 'plan', name: words.factor(plan.factorId) };
      if (plan.kind === 'stopped') return { ...entry, date: plan.startsOn, details: words.term('csv.stopped') };
      const times = plan.kind === 'scheduled' && plan.slots?.flatMap(({ time, meal }) => (meal ? [] : time)).join(', ');
      const dates = { from: plan.startsOn, to: plan.endsOn };
      return { ...entry, ...span(dates, range, words, regimenText(plan, words.language), times) };
    });
}

const phaseEntries = ({ journal, range }, words) =>
  phasesOf(journal)
    .filter(({ from, to }) => from <= range.to && !(to && to < range.from))
    .map((phase) => ({ kind: 'phase', name: phaseName(phase, words.language), ...span(phase, range, words) }));

function timing({ duringEpisode, minutesAfterOnset }, words) {
  if (duringEpisode == null) return null;
  if (!duringEpisode) return words.term('csv.betweenFlares');
  if (minutesAfterOnset == null) return words.term('csv.duringFlare');
  return words.t('csv.afterOnset', { duration: durationText(minutesAfterOnset, words) });
}

const resultEntry = (result, words) => ({
  kind: 'result',
  date: result.date,
  name: result.name,
  value: result.value,
  typedUnit: result.unit,
  details: [result.range && words.t('csv.range', { range: result.range }), timing(result, words)]
    .filter(Boolean)
    .join('; '),
});

/**
 * The rows that the day-by-day journal lacks: plans, phases, and the test results up to the range's last day.
 * @param {import('../facts.js').Facts} facts
 * @returns {(import('../entries.js').Entry & {typedUnit?: string})[]}
 */
export const treatmentEntries = (facts, words) => [
  ...phaseEntries(facts, words),
  ...planEntries(facts, words),
  ...facts.journal.testResults.map((result) => resultEntry(result, words)),
];
