import { factorName, isPainkiller } from '../factors/index.js';
import { itemName } from '../foods/index.js';
import { numberText } from '../wording/format.js';
import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

/**
 * One finding in words. It gives counts, and never a cause.
 * @typedef {object} FindingText
 * @property {string} name The food or factor alone.
 * @property {string} title The name, with the foods eaten with it or the day that was compared.
 * @property {string} counts
 * @property {string} verdict A short label.
 * @property {string} meaning What the verdict means, or what is still needed.
 * @property {string} sentence Title, counts and verdict as running text.
 * @property {{label: string, count: number, total: number, text: string}[]} bars The two groups, for a chart.
 */

const translatorFor = createTranslator({ en, ro, de });

const ofDays = (t, key, part, count) => t(`of.${key}`, { part, count });
const bar = (t, label, count, total) => ({ label, count, total, text: t('bar.count', { part: count, total }) });

function withSentence(t, { bystander }, plain) {
  const text = bystander ? { ...plain, counts: `${plain.counts} ${t('bystander')}`, meaning: t('bystander') } : plain;
  return { ...text, sentence: t('sentence', text) };
}

/** @param {import('./suspects.js').Suspect} suspect @returns {FindingText} */
export function describeSuspect(suspect, locale) {
  const { items, beforeBad, badDays, beforeOther, otherDays, standsOut } = suspect;
  const t = translatorFor(locale);
  const names = items.map((item) => itemName(item, locale));
  const [food, ...companions] = names;
  const verdict = standsOut ? 'standsOut' : 'couldBeChance';
  return withSentence(t, suspect, {
    name: names.join(' + '),
    title: companions.length > 0 ? t('together', { food, others: companions.join(', ') }) : food,
    counts: t('foodCounts', {
      bad: ofDays(t, 'badDays', beforeBad, badDays),
      other: ofDays(t, 'otherDays', beforeOther, otherDays),
    }),
    verdict: t(`verdict.${verdict}`),
    meaning: t(`meaning.${verdict}`),
    bars: [bar(t, t('bar.beforeBad'), beforeBad, badDays), bar(t, t('bar.beforeOther'), beforeOther, otherDays)],
  });
}

function stillNeeded(t, { daysWith, daysWithout, badDays }, sides) {
  if (daysWith + daysWithout === 0) return t('needs.badDays', { count: badDays });
  const part = (count, side) => (count > 0 ? t('needs.days', { count, side }) : null);
  const [first, second] = [part(daysWith, sides.with), part(daysWithout, sides.without)].filter(Boolean);
  return t(second ? 'needs.both' : 'needs.one', { first, second });
}

/** @param {import('./comparisons.js').Comparison} comparison @returns {FindingText} */
export function describeComparison(comparison, locale) {
  const { kind, factor, atLeast, lag, badWith, daysWith, badWithout, daysWithout, verdict } = comparison;
  const t = translatorFor(locale);
  const name = factor ? factorName(factor, t) : t(`subject.${kind}`);
  const amount = atLeast ? numberText(atLeast, locale) : undefined;
  const subject = factor && isPainkiller(factor) ? 'painkiller' : kind;
  const sides = t(`sides.${atLeast ? 'amount' : subject}`, { returnObjects: true, amount });
  return withSentence(t, comparison, {
    name,
    title: lag === 1 ? t('nextDay', { name }) : name,
    counts: t(lag === 1 ? 'nextDayCounts' : 'sameDayCounts', {
      ...sides,
      first: ofDays(t, 'days', badWith, daysWith),
      second: ofDays(t, 'days', badWithout, daysWithout),
    }),
    verdict: t(`verdict.${verdict}`),
    meaning: verdict === 'needsMore' ? stillNeeded(t, comparison.missing, sides) : t(`meaning.${verdict}`),
    bars: [
      bar(t, t('bar.days', { side: sides.with }), badWith, daysWith),
      bar(t, t('bar.days', { side: sides.without }), badWithout, daysWithout),
    ],
  });
}
