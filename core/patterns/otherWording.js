import { foodName, itemName } from '../foods/index.js';
import { dateText } from '../wording/format.js';
import { symptomName } from '../wording/translator.js';
import { delayText, translatorFor } from './wording.js';

/** @param {import('./suspects.js').Suspect} suspect */
export function describeSuspect(suspect, locale) {
  const { items, beforeBad, badDays, beforeOther, otherDays, meals, standsOut, bystander } = suspect;
  const t = translatorFor(locale);
  const names = items.map((item) => itemName(item, locale));
  const title = names.length > 1 ? t('together', { name: names[0], others: names.slice(1).join(', ') }) : names[0];
  const before = t('suspect.counts', {
    bad: t('of.badDays', { part: beforeBad, count: badDays }),
    other: t('of.otherDays', { part: beforeOther, count: otherDays }),
  });
  const counts = meals < beforeBad + beforeOther ? `${before} ${t('suspect.meals', { count: meals })}` : before;
  const verdict = t(`verdict.${standsOut ? 'standsOut' : bystander ? 'bystander' : 'couldBeChance'}`);
  return { name: names.join(' + '), title, counts, verdict, sentence: `${title}: ${counts} ${verdict}.` };
}

/** @param {import('./nextToTest.js').FoodToTest} food */
export function describeFoodToTest({ foodId, meals, followed, lastEaten }, locale) {
  const t = translatorFor(locale);
  const eaten = t('of.meals', { part: followed, count: meals });
  const reason = lastEaten ? t('toTest.dropped', { eaten, date: dateText(lastEaten, locale) }) : t('toTest.gentle');
  return { name: foodName(foodId, locale), reason };
}

/** What followed one meal. @param {import('./timesEaten.js').TimeEaten} time */
export function describeTimeEaten({ seen, symptoms, delay }, window, locale) {
  const t = translatorFor(locale);
  if (!seen) return t('followed.unseen');
  if (symptoms.length === 0) return t(`followed.nothing.${window}`);
  const named = symptoms.map((symptom) =>
    t('followed.symptom', { name: symptomName(symptom, t), level: symptom.intensity }),
  );
  return [...new Set(named), ...(delay === null ? [] : [delayText(delay, t)])].join(', ');
}

export const describeHint = (hint, locale) => translatorFor(locale)(`hint.${hint}`);

/** What "a reaction" means in the counts. */
export const describeMethod = ({ reactionLevel }, locale) => translatorFor(locale)('method', { level: reactionLevel });
