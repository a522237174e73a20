import { numberText } from '../wording/format.js';
import { describeComparison, describeSuspect } from '../patterns/index.js';
import { createTranslator, symptomName } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { MIN_LOGGED_DAYS, reportStats } from './stats.js';

const translatorFor = createTranslator({ en, ro, de });

/** People drop the foods that they are shown, so only this many of those that could be chance are named. */
const NAMED_FOODS = 3;
const NAMED_FACTORS = 3;

const topOf = (findings, count) => findings.filter((finding, index) => finding.standsOut || index < count);
const sentences = (...parts) => parts.filter(Boolean).join(' ');

function overview(stats, t) {
  const common = stats.commonSymptoms.map((symptom) =>
    t('symptomDays', { name: symptomName(symptom, t), count: symptom.days }),
  );
  return sentences(
    t('logged', { part: stats.loggedDays, count: stats.days.length }),
    stats.symptomDays > 0 ? t('withSymptoms', { count: stats.symptomDays }) : t('noSymptoms'),
    stats.symptomDays > 0 && (stats.badDays > 0 ? t('badDays', { count: stats.badDays }) : t('noBadDays')),
    common.length > 0 && t('commonSymptoms', { list: common.join(', ') }),
  );
}

function headline(stats, findings, t) {
  const names = findings.filter((finding) => finding.standsOut).map((finding) => finding.text.title);
  if (names.length > 0) return t('standsOut', { list: names.join('; ') });
  return t(stats.badDays > 0 ? 'nothingStandsOut' : 'nothingToCompare');
}

/**
 * A report in words, in parts for a screen. Each of `foods` and `comparisons` is a finding with its `text`.
 * @param {import('./stats.js').ReportStats} stats
 */
export function describeReport(stats, locale) {
  const t = translatorFor(locale);
  const withText = (describe) => (finding) => ({ ...finding, text: describe(finding, locale) });
  const factors = topOf(
    stats.comparisons.filter(({ kind }) => kind === 'factor'),
    NAMED_FACTORS,
  );
  const foods = topOf(stats.suspects, NAMED_FOODS).map(withText(describeSuspect));
  const comparisons = stats.comparisons
    .filter((comparison) => comparison.kind !== 'factor' || factors.includes(comparison))
    .map(withText(describeComparison));
  const average = (key, value) => (value === null ? null : t(key, { value: numberText(value, locale) }));

  return {
    insufficient: stats.insufficient && {
      title: t('insufficient'),
      hint: t('logMore', { days: MIN_LOGGED_DAYS }),
      progress: t('loggedSoFar', { part: stats.loggedDays, days: MIN_LOGGED_DAYS }),
      fraction: stats.loggedDays / MIN_LOGGED_DAYS,
    },
    overview: overview(stats, t),
    headline: headline(stats, [...foods, ...comparisons], t),
    sleep: average('averageSleep', stats.averageSleep),
    stress: average('averageStress', stats.averageStress),
    foods,
    noFoods: t('noFoods'),
    comparisons,
    caveat: t('caveat'),
  };
}

function reportText(stats, locale) {
  const { insufficient, foods, comparisons, ...words } = describeReport(stats, locale);
  if (insufficient) return `${insufficient.title}. ${insufficient.hint}.`;
  const lines = (findings) => findings.map((finding) => finding.text.sentence).join('\n');
  return [
    sentences(words.overview, words.sleep, words.stress),
    words.headline,
    stats.badDays > 0 && (lines(foods) || words.noFoods),
    lines(comparisons),
    words.caveat,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** A Report's fields, in the language of the journal's profile. @param {import('./periods.js').Period} period */
export function reportFor(journal, period) {
  const { locale } = journal.profile;
  const stats = reportStats(journal, { from: period.periodStart, to: period.periodEnd }, locale);
  return { ...period, text: reportText(stats, locale), stats };
}
