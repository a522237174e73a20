import { numberText } from '../wording/format.js';
import { describeFinding, describeMethod, describeSuspect, findPatterns } from '../patterns/index.js';
import { createTranslator, symptomName } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { MIN_LOGGED_DAYS, reportStats } from './stats.js';

const translatorFor = createTranslator({ en, ro, de });

/** People drop the foods that they are shown, so only this many of those that could be chance are named. */
const NAMED_FOODS = 3;
const NAMED_FACTORS = 3;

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

function headline({ symptomDays }, findings, t) {
  if (findings.length > 0) return t('standsOut', { list: findings.map(({ text }) => text.title).join('; ') });
  return t(symptomDays > 0 ? 'nothingStandsOut' : 'nothingToCompare');
}

/**
 * A report in words, in parts for a screen. Each finding, comparison and suspect comes with its `text`.
 * @param {import('./stats.js').ReportStats} stats
 */
export function describeReport(stats, locale) {
  const t = translatorFor(locale);
  const worded = (list, describe) => list.map((one) => ({ ...one, text: describe(one, locale) }));
  const findings = worded(stats.findings, describeFinding);
  const byChance = stats.suspects.filter(({ standsOut, bystander }) => !standsOut && !bystander);
  const average = (key, value) => (value === null ? null : t(key, { value: numberText(value, locale) }));

  return {
    insufficient: stats.insufficient && {
      title: t('insufficient'),
      hint: t('logMore', { days: MIN_LOGGED_DAYS }),
      progress: t('loggedSoFar', { part: stats.loggedDays, days: MIN_LOGGED_DAYS }),
      fraction: stats.loggedDays / MIN_LOGGED_DAYS,
    },
    overview: overview(stats, t),
    headline: headline(stats, findings, t),
    sleep: average('averageSleep', stats.averageSleep),
    stress: average('averageStress', stats.averageStress),
    findings,
    comparisons: worded(stats.comparisons, describeFinding),
    suspects: worded(
      stats.suspects.filter(({ standsOut }) => standsOut),
      describeSuspect,
    ),
    byChance: worded(byChance.slice(0, NAMED_FOODS), describeSuspect),
    byChanceNote: t('byChance'),
    method: describeMethod(stats, locale),
    caveat: t('caveat'),
  };
}

function reportText(stats, locale) {
  const { insufficient, findings, comparisons, suspects, byChance, ...words } = describeReport(stats, locale);
  if (insufficient) return `${insufficient.title}. ${insufficient.hint}.`;
  const lines = (list) => list.map(({ text }) => text.sentence).join('\n');
  const others = comparisons.filter(({ verdict }) => verdict !== 'standsOut');
  const unnamed = others.filter(({ subject }) => subject.factor).slice(NAMED_FACTORS);
  return [
    sentences(words.overview, words.sleep, words.stress),
    words.headline,
    lines([...findings, ...suspects]),
    lines(others.filter((comparison) => !unnamed.includes(comparison))),
    byChance.length > 0 && `${words.byChanceNote}\n${lines(byChance)}`,
    sentences(findings.length + others.length > 0 && words.method, words.caveat),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** A Report's fields, in the language of the journal's profile. @param {import('./periods.js').Period} period */
export function reportFor(journal, period) {
  const { locale } = journal.profile;
  const range = { from: period.periodStart, to: period.periodEnd };
  const stats = reportStats(journal, range, findPatterns(journal, range), locale);
  return { ...period, text: reportText(stats, locale), stats };
}
