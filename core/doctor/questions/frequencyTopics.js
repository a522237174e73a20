import { datesBetween } from '../../basics/dates.js';
import { factorEntry, isPainkiller } from '../../factors/index.js';
import { hasRescueDose } from '../figures.js';
import { FOUR_WEEKS, MONTH, datesWhere, hasSymptom, mostWithin } from './counting.js';

// Half of a handful of logged days would say nothing.
const FEWEST_LOGGED_DAYS_IN_FOUR_WEEKS = 14;

const hasLooseStools = (day) => day.log.transit === 'loose' || hasSymptom(['diarrhoea'])(day);

/** Raised by `atLeast` days, within any `within` days of the range where that is given. */
const SYMPTOM_THRESHOLDS = [
  { topic: 'looseStools', test: hasLooseStools, atLeast: 8, within: FOUR_WEEKS },
  { topic: 'constipation', test: (day) => day.log.transit === 'constipated', atLeast: 8, within: FOUR_WEEKS },
  { topic: 'bloating', test: hasSymptom(['bloating']), atLeast: 13, within: MONTH },
  { topic: 'headache', test: hasSymptom(['headache', 'migraine']), atLeast: 4, within: MONTH },
  { topic: 'flushing', test: hasSymptom(['flushing']), atLeast: 4, within: MONTH },
  { topic: 'circulation', test: hasSymptom(['palpitations', 'dizziness']), atLeast: 3 },
];

const PERSISTENT_SYMPTOMS = [
  { topic: 'fatigue', test: hasSymptom(['fatigue', 'brainFog']) },
  { topic: 'congestion', test: hasSymptom(['congestion']) },
];

function raise(topic, dates, days, words, peak = {}) {
  const values = { what: words.t(`what.${topic}`), share: words.shareOfDays(dates.length, days.length), ...peak };
  const evidence = words.t(peak.most < dates.length ? 'evidence.daysWithPeak' : 'evidence.days', values);
  return [{ topic, evidence, dayCount: dates.length }];
}

function byThreshold({ topic, test, atLeast, within = Infinity }, { days }, words) {
  const dates = datesWhere(days, test);
  const most = mostWithin(dates, within);
  return most < atLeast ? [] : raise(topic, dates, days, words, { most, within });
}

function byPersistence({ topic, test }, { days, range }, words) {
  const answers = new Map(days.map((day) => [day.date, test(day)]));
  const calendar = datesBetween(range.from, range.to).map((date) => answers.get(date));
  const persists = calendar.slice(FOUR_WEEKS - 1).some((_, first) => {
    const logged = calendar.slice(first, first + FOUR_WEEKS).filter((answer) => answer !== undefined);
    return logged.length >= FEWEST_LOGGED_DAYS_IN_FOUR_WEEKS && 2 * logged.filter(Boolean).length >= logged.length;
  });
  return persists ? raise(topic, datesWhere(days, test), days, words) : [];
}

/** The most frequent first. */
export const frequentSymptoms = (facts, words) =>
  [
    ...SYMPTOM_THRESHOLDS.flatMap((threshold) => byThreshold(threshold, facts, words)),
    ...PERSISTENT_SYMPTOMS.flatMap((symptom) => byPersistence(symptom, facts, words)),
  ].sort((a, b) => b.dayCount - a.dayCount);

export function frequentPainkillers(facts, words) {
  const painkillers = facts.factors.filter(isPainkiller);
  const tookAny = (day) => painkillers.some(({ id }) => factorEntry(day, id).present);
  return byThreshold({ topic: 'painkillers', test: tookAny, atLeast: 10, within: MONTH }, facts, words);
}

export const frequentRescueDoses = (facts, words) =>
  byThreshold({ topic: 'treatment', test: hasRescueDose, atLeast: 8, within: FOUR_WEEKS }, facts, words);
