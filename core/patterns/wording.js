import { factorName, isPainkiller } from '../factors/index.js';
import { hasCatalogueName } from '../factors/catalogue.js';
import { foodById, itemName } from '../foods/index.js';
import { nameInSentence } from '../foods/sentences.js';
import { languageOf } from '../schema/choices.js';
import { numberText } from '../wording/format.js';
import { createTranslator, symptomName } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

/**
 * A comparison in words. It gives counts, and never a cause.
 * @typedef {object} FindingText
 * @property {string} name The food or factor alone.
 * @property {string} title The name, with what the journal cannot tell from it.
 * @property {string} counts Whole sentences.
 * @property {string} verdict A short label.
 * @property {string} meaning What the verdict means, or what is still needed.
 * @property {string} sentence Title, counts and verdict as running text.
 * @property {{label: string, count: number, total: number, text: string}[]} bars The two sides, for a chart.
 */

export const translatorFor = createTranslator({ en, ro, de });

const MEAL_WINDOWS = ['soon', 'slow', 'late'];
const MOST_COMPANIONS_NAMED = 4;

const lowered = (name, locale) =>
  languageOf(locale) === 'de' ? name : name.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase());

export function delayText(minutes, t) {
  if (minutes < 50) return t('delay.minutes', { count: Math.max(5, 5 * Math.round(minutes / 5)) });
  return t('delay.hours', { count: Math.round(minutes / 60) });
}

function nameOf({ kind, food, factor, anyKind }, locale) {
  const t = translatorFor(locale);
  const name = food ? itemName(food, locale) : factor && factorName(factor, t);
  return t(`subject.${anyKind ? 'anyKind' : kind}`, { name });
}

/** The user's own words stay as written, in quotes. So does any name in German, which would have to be inflected. */
function nameInText({ food, factor }, locale) {
  const t = translatorFor(locale);
  const name = food ? itemName(food, locale) : factorName(factor, t);
  if (languageOf(locale) === 'de' || !(food ? foodById(food.foodId) : hasCatalogueName(factor)))
    return t('quoted', { name });
  return food ? nameInSentence(food.foodId, languageOf(locale)) : lowered(name, locale);
}

function sidesOf(subject, locale) {
  const { kind, food, factor, atLeast } = subject;
  const ofFactor = () => (isPainkiller(factor) ? 'painkiller' : atLeast ? factor.kind : 'named');
  const key = kind === 'factor' ? ofFactor() : food ? 'named' : kind === 'load' && atLeast === 1 ? 'anyLoad' : kind;
  const values = {
    name: (food || factor) && nameInText(subject, locale),
    amount: atLeast && numberText(atLeast, locale),
  };
  const t = translatorFor(locale);
  return { with: t(`sides.${key}.with`, values), without: t(`sides.${key}.without`) };
}

function countsText(finding, unit, sides, locale) {
  const { subject, window, counted, usualSymptom, usualDelay, cameAfter, unseen, takenWith = [] } = finding;
  const t = translatorFor(locale);
  const what = counted?.symptom
    ? t('counted.symptom', { name: symptomName(counted.symptom, t) })
    : t(`counted.${counted?.level === 1 ? 'any' : counted ? 'level' : 'reaction'}`, { level: counted?.level });
  const counts = t(`counts.${window}`, {
    what,
    first: t(`of.${unit}`, { part: finding.with.followed, count: finding.with.total }),
    second: t('of.plain', { part: finding.without.followed, total: finding.without.total }),
    ...sides,
  });
  const details = [
    usualSymptom &&
      !counted?.symptom &&
      t('mostly', { name: usualSymptom.label ?? lowered(symptomName(usualSymptom, t), locale) }),
    usualDelay !== null && delayText(usualDelay, t),
  ].filter((detail) => detail && finding.verdict === 'standsOut');
  return [
    details.length > 0 ? `${counts}; ${details.join(', ')}.` : `${counts}.`,
    subject.kind === 'load' && t('note.load'),
    finding.onlyInRecipes && t('note.onlyInRecipes'),
    cameAfter > 0 && t('note.cameAfter', { count: cameAfter }),
    unseen > 0 && t('note.unseen', { count: unseen }),
    takenWith.length > 0 && t(`note.takenWith.${takenWith.length > 1 ? 'both' : takenWith[0]}`),
  ]
    .filter(Boolean)
    .join(' ');
}

function stillNeeded({ reactions, ...missing }, unit, sides, t) {
  const [first, second] = Object.entries(missing).flatMap(([side, count]) =>
    count > 0 ? t(`needs.${unit}`, { count, side: sides[side] }) : [],
  );
  return first ? t(second ? 'needs.both' : 'needs.one', { first, second }) : t('needs.reactions', { count: reactions });
}

/**
 * Words any comparison: a finding, one that could be chance, or a food that looks tolerated.
 * @param {import('./comparisons.js').Comparison} finding
 * @returns {FindingText}
 */
export function describeFinding(finding, locale) {
  const { subject, companions, verdict } = finding;
  const t = translatorFor(locale);
  const unit = MEAL_WINDOWS.includes(finding.window) ? 'meals' : 'days';
  const sides = sidesOf(subject, locale);
  const [name, ...others] = new Set([subject, ...companions].map((one) => nameOf(one, locale)));
  const listed = [...others.slice(0, MOST_COMPANIONS_NAMED), ...(others.length > MOST_COMPANIONS_NAMED ? ['…'] : [])];
  const meaning = verdict === 'needsMore' ? stillNeeded(finding.missing, unit, sides, t) : t(`meaning.${verdict}`);
  const text = {
    name,
    title: others.length > 0 ? t('either', { name, others: listed.join(', ') }) : name,
    counts: countsText(finding, unit, sides, locale),
    verdict: t(`verdict.${verdict}`),
    meaning: others.length > 0 ? `${t('meaning.together')} ${meaning}` : meaning,
    bars: ['with', 'without'].map((side) => {
      const { followed: count, total } = finding[side];
      return {
        label: t(`bar.${unit}`, { side: sides[side] }),
        count,
        total,
        text: t('of.plain', { part: count, total }),
      };
    }),
  };
  return { ...text, sentence: `${text.title}: ${text.counts} ${text.verdict}.` };
}
