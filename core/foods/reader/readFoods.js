import { grammarOf } from '../../language/grammar.js';
import { phraseIndex, phraseNamed } from '../../language/matcher.js';
import { foldWords } from '../../language/words.js';
import { FOOD_LANGUAGES } from '../allNames.js';
import { foodById } from '../catalogue.js';
import { amountsIn } from './amounts.js';
import { isTreatment } from './lexicon.js';
import { findMentions, foodsOf } from './mentions.js';
import { withoutNamesakes } from './namesakes.js';
import { typedByMistake, typedLanguage, unfinishedName } from './terms.js';

/**
 * @typedef {{text: string, from: number, to: number}} Span A piece of the text, and where it stands.
 *
 * @typedef {object} ReadFood With the Span of the words that name it.
 * @property {string} foodId
 * @property {string | null} amount As typed.
 * @property {boolean} guessed It comes from a misspelt, unfinished or partly known word.
 * @property {string[]} without What the text leaves out of it, in so many words or by naming another filling.
 * @property {string} [ownId] The user's own food that it is an ingredient of.
 *
 * @typedef {object} Reading
 * @property {(ReadFood & Span)[]} foods In the order of the text. A food that is named twice is here twice.
 * @property {string[]} foodIds The distinct ids of `foods`.
 * @property {string[]} ownIds The user's own foods that the text names.
 * @property {string[]} absent The foods after "without".
 * @property {Span[]} unread The words that were not understood.
 * @property {Span[]} amounts
 * @property {boolean} leftover
 * @property {boolean} complete Nothing in the text may stand for a food that is not in `foods`.
 * @property {boolean} onlyNames The foods, their amounts and `leftover` say all that the text does.
 */

const foodLanguageOf = (locale) => FOOD_LANGUAGES.find((code) => String(locale).toLowerCase().startsWith(code)) ?? 'en';

/**
 * The user's own foods and corrected readings, to lay over the list. Each wins wherever its words stand in a text.
 * @param {{text: string, foodIds: string[], ownId?: string}[]} entries Of two with the same words the first wins.
 */
export const personalWords = (entries, locale) =>
  phraseIndex(
    entries.map(({ text, foodIds, ownId }) => {
      const known = foodIds.filter(foodById);
      const saysAll = known.length === foodIds.length && (known.length > 0 || ownId);
      return [
        text.replace(/[|*]/g, ' '),
        { foodIds: known, ownId, personal: true, role: saysAll ? undefined : 'vague' },
      ];
    }),
    foodLanguageOf(locale),
  );

/** The reading of a text that stands for these foods as a whole. */
export function readingOf(text, { foodIds, ownId, role }) {
  const span = { text, from: 0, to: text.length };
  return {
    foods: foodIds.map((foodId) => ({ foodId, ...span, amount: null, guessed: false, without: [], ownId })),
    foodIds,
    ownIds: ownId ? [ownId] : [],
    absent: [],
    unread: [],
    amounts: [],
    leftover: false,
    complete: !role,
    onlyNames: false,
  };
}

function mentionsIn(text, preferred, own) {
  const read = (language, guess) => ({
    language,
    ...findMentions(text, language, {
      own,
      guess,
      listsFoods: true,
      takesAway: (words, at) => words[at].role === 'instead',
    }),
  });
  const first = read(preferred, typedByMistake);
  const strange = first.unknown.filter((at) => !first.words[at].role || first.words[at].misspelt);
  if (strange.length === 0) return first;
  const last = first.words.length - 1;
  const endsEarly = strange[0] === last && first.mentions.every(({ start, guessed }) => guessed && start === last);
  if (endsEarly && unfinishedName(foldWords(first.words[last].text), preferred))
    return { ...read(preferred, unfinishedName), unfinished: true };
  // A text in another language is mostly strange words. One among many is a brand, or is still being typed.
  const language = 3 * strange.length >= first.words.length ? typedLanguage(text, preferred) : preferred;
  return language === preferred ? first : read(language, typedByMistake);
}

/** Whether each word is a listed name, an amount or what joins them, so that nothing is lost without the text. */
function hasOnlyNames({ words, mentions, language, unfinished }, amounts) {
  const grammar = grammarOf(language);
  const covered = [];
  for (const { start, end, of } of amounts)
    if (of !== undefined) for (let at = start; at < end; at++) covered[at] = true;
  for (const { start, end } of mentions) for (let at = start; at < end; at++) covered[at] = true;
  const joins = ({ key, role }) =>
    role === 'leftover' || ['and', 'with', 'articles'].some((kind) => grammar[kind].has(key));
  const followsAmount = (at) => grammar.of.has(words[at].key) && !words[at - 1]?.inName;
  const standsAlone = ({ start }) => words[start].pause || !words[start - 1]?.inName;
  return (
    mentions.length > 0 &&
    new Set(amounts.map(({ of }) => of)).size === amounts.length &&
    mentions.every((m) => (m.exact || unfinished) && !m.excluded && m.lacks.length === 0 && standsAlone(m)) &&
    words.every((word, at) => covered[at] || joins(word) || followsAmount(at))
  );
}

function read(text, locale, own) {
  const corrected = own && phraseNamed(own, text);
  if (corrected) return readingOf(text, corrected.meaning);

  const found = withoutNamesakes(mentionsIn(text, foodLanguageOf(locale), own));
  const { words, mentions, unknown, language } = found;
  const spanOf = ({ start, end }) => {
    const [from, to] = [words[start].from, words[end - 1].to];
    return { text: text.slice(from, to), from, to };
  };
  const amounts = amountsIn(words, mentions, language);
  const amountAt = new Map(amounts.map((amount) => [amount.of, spanOf(amount).text]));
  const { present, absent } = foodsOf(mentions);
  const ownIds = [...new Set(words.flatMap(({ ownId }) => ownId ?? []))];
  return {
    foods: mentions
      .filter(({ excluded }) => !excluded)
      .map(({ foodId, guessed, lacks, ownId, ...range }) => ({
        foodId,
        ...spanOf(range),
        amount: amountAt.get(range.start) ?? null,
        guessed,
        without: [...lacks, ...absent],
        ownId,
      })),
    foodIds: present,
    ownIds,
    absent,
    unread: unknown.filter((at) => !words[at].inName).map((start) => spanOf({ start, end: start + 1 })),
    amounts: amounts.map(spanOf),
    leftover: words.some(({ role }) => role === 'leftover'),
    complete:
      present.length + ownIds.length > 0 && unknown.length === 0 && !words.some(({ role }) => isTreatment(role)),
    onlyNames: hasOnlyNames(found, amounts),
  };
}

const MOST_RECENT = 40;
const recent = new Map();

/**
 * Reads a meal as a person typed it.
 * @param {string} locale The language to assume. A text that is plainly in another is read in that one.
 * @param {object} [own] From `personalWords`.
 * @returns {Reading}
 */
export function readFoods(text, locale, own) {
  // Each keystroke asks again for every food of a typed list, and several times for the last.
  const known = recent.get(text);
  const latest =
    known && known.locale === locale && known.own === own ? known : { locale, own, reading: read(text, locale, own) };
  recent.delete(text);
  recent.set(text, latest);
  if (recent.size > MOST_RECENT) recent.delete(recent.keys().next().value);
  return latest.reading;
}

/** The ids of the listed foods that a text names. */
export const foodsIn = (text, locale, own) => [...readFoods(text ?? '', locale, own).foodIds];

/** A function from a meal item to its Reading, which reads each wording once. Keep it for one pass over a journal. */
export function itemReader(locale, own) {
  const [listed, typed] = [new Map(), new Map()];
  return ({ foodId, freeText }) => {
    const [known, key] = foodId ? [listed, foodId] : [typed, freeText ?? ''];
    if (!known.has(key)) known.set(key, foodId ? readingOf('', { foodIds: [foodId] }) : read(key, locale, own));
    return known.get(key);
  };
}
