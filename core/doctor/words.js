import { factorName } from '../factors/index.js';
import { foodName, itemName } from '../foods/index.js';
import { clockText, dateText, numberText } from '../wording/format.js';
import { describeFinding, describeSuspect } from '../patterns/index.js';
import { nameOfFood } from '../meals/ownFoods.js';
import { createTranslator, symptomName } from '../wording/translator.js';
import { languageOf } from '../schema/choices.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { isInRange, rangeLength } from './range.js';

const translatorFor = createTranslator({ en, ro, de });

/** @typedef {ReturnType<typeof wordsFor>} Words */

/** Names and phrases in one language. What the user wrote stays as written, and nothing is escaped. */
export function wordsFor(locale, factors, { ownFoods, foodsHeld, range } = {}) {
  const language = languageOf(locale);
  const t = translatorFor(language);
  const factorsById = new Map(factors.map((factor) => [factor.id, factor]));

  // A long journal asks for the same few words thousands of times.
  const known = new Map();
  const term = (key) => known.get(key) ?? known.set(key, t(key)).get(key);
  const inSentence = (name) => (language === 'de' ? name : name.toLowerCase());
  const item = (mealItem) => itemName(mealItem, language);
  // The letterhead gives the year of a date within its range, unless that range is long enough to hold it twice.
  const isPlain = (date) => range && isInRange(date, range) && rangeLength(range) <= 365;
  const day = (date) => dateText(date, language, isPlain(date) ? 'dayMonth' : 'medium').replaceAll(' ', '\u00a0');

  return {
    language,
    t,
    term,
    item,
    inSentence,
    date: (date, style) => dateText(date, language, style),
    day,
    span: ({ from, to }) => (from === to ? day(from) : `${day(from)} – ${day(to)}`),
    time: (time) => clockText(time, language),
    number: (number) => numberText(number, language),
    food: (foodId) => nameOfFood(foodId, language, ownFoods),
    itemWithAmount(mealItem) {
      const held = foodsHeld(mealItem).map((foodId) => foodName(foodId, language));
      const details = [mealItem.amount, held.join(', ')].filter(Boolean).join(': ');
      return details ? `${item(mealItem)} (${details})` : item(mealItem);
    },
    symptom: (symptom) => symptomName(symptom, term),
    symptomInSentence: (symptom) =>
      symptom.type === 'other' && symptom.label ? symptom.label : inSentence(symptomName(symptom, term)),
    // A value can reach a device before its factor does.
    factor: (id) => (factorsById.has(id) ? factorName(factorsById.get(id), term) : term('unnamedFactor')),
    shareOfDays: (part, count) => t('shareOfDays', { part, count }),

    finding: (finding) => (finding.items ? describeSuspect : describeFinding)(finding, language),
  };
}
