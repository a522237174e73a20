import { FOOD_LANGUAGES } from '../foods/allNames.js';
import { foodById } from '../foods/index.js';
import { compoundParts } from './compounds.js';
import { GRAMMAR, isSmallWord } from './grammar.js';
import { onlyLooksLikeFood } from './homographs.js';
import { misreadFood, nameAt } from './lexicon.js';
import { excludedMentions } from './negation.js';
import { onlyNamesShape } from './shapes.js';
import { treatmentMentions } from './treatments.js';
import { hasAccent, splitWords } from './words.js';

/**
 * @typedef {object} Mention
 * @property {string} foodId
 * @property {number} start The index of its first word.
 * @property {number} end The index after its last word.
 * @property {boolean} guessed Taken from a misread word or from part of a word, so the word may mean more.
 * @property {boolean} excluded The text says "without" it.
 */

const SHORTEST_LOANWORD = 4;
// Any sauce in Italian and Spanish, and only elsewhere the Mexican one.
const NATIVE_WORDS = { it: /^sals[ae]$/, es: /^salsas?$/ };

/** A word from another of the six languages, where those that know it agree on what it is. */
function loanwordAt(words, index, language) {
  const { key } = words[index];
  if (key.length < SHORTEST_LOANWORD || NATIVE_WORDS[language]?.test(key)) return null;
  const names = FOOD_LANGUAGES.filter((other) => other !== language)
    .map((other) => nameAt(words, index, other))
    .filter((name) => name && (!name.inflected || key.endsWith('s')))
    .sort((a, b) => b.length - a.length);
  const longest = names.filter((name) => name.length === names[0].length);
  return new Set(longest.map((name) => name.foodId)).size === 1 ? longest[0] : null;
}

function foodsAt(words, index, reading) {
  const { language, isOrdinary, unsure } = reading;
  const { key } = words[index];
  const ordinary = isSmallWord(key, language) || GRAMMAR[language].cured.has(key) || isOrdinary(key);
  const name = nameAt(words, index, language);
  const chance = name?.length === 1 && (name.inflected ? ordinary : onlyLooksLikeFood(words, index, reading));
  if (name && !chance) return { foodIds: [name.foodId], length: name.length };
  if (ordinary || chance) return null;

  const compound = language === 'de' ? compoundParts(key) : { foodIds: [] };
  if (compound.whole) return { foodIds: compound.foodIds, length: 1 };
  const loanword = loanwordAt(words, index, language);
  if (loanword) return { foodIds: [loanword.foodId], length: loanword.length };
  const likely = unsure?.has(key) && misreadFood(key, language);
  return { foodIds: likely ? [likely] : compound.foodIds, length: 1, guessed: true };
}

/** In "mozzarella cheese" the bare word adds nothing, and would bring the rating of its worst form. */
function onlyNamesKindOf(mention, neighbour, words) {
  if (!neighbour) return false;
  const [first, second] = [mention, neighbour].sort((a, b) => a.start - b.start);
  const touching = first.end === second.start && !words[second.start].pause;
  const { forms } = foodById(mention.foodId);
  return touching && (forms.includes(neighbour.foodId) || forms.includes(foodById(neighbour.foodId).like));
}

/**
 * Finds the foods in running text: whole words, longest name first, in the text's own language before the others.
 * @param {string} text
 * @param {string} language One of FOOD_LANGUAGES.
 * @param {object} [options]
 * @param {(key: string) => boolean} [options.isOrdinary] Words known to be no food, which are never guessed at.
 * @param {(words: object[], index: number) => boolean} [options.takesAway] Other words that count as "without".
 * @param {boolean} [options.printed] The text is from a menu.
 * @param {Set<string>} [options.unsure] Keys of the words that OCR may have misread.
 * @returns {{words: import('./words.js').Word[], mentions: Mention[], unknown: number[]}} `unknown` indexes `words`.
 */
export function findMentions(text, language, { isOrdinary = () => false, takesAway, printed = false, unsure } = {}) {
  const words = splitWords(text);
  const reading = { language, accented: words.some(hasAccent), isOrdinary, printed, unsure };
  const found = [];
  const unknown = [];
  for (let start = 0; start < words.length;) {
    const { foodIds = [], length = 1, guessed = false } = foodsAt(words, start, reading) ?? {};
    found.push(...foodIds.map((foodId) => ({ foodId, start, end: start + length, guessed })));
    if (guessed && /\p{L}{2}/u.test(words[start].key)) unknown.push(start);
    start += length;
  }

  const excluded = excludedMentions(words, found, language, { commasJoin: !printed, takesAway });
  const shapes = found.filter((mention, at) => onlyNamesShape(mention, [found[at - 1], found[at + 1]], words));
  // A steak is the plain food, but a tartare is raw and dressed with something.
  unknown.push(...shapes.filter(({ foodId }) => foodId !== 'steak').map(({ start }) => start));
  const named = found
    .filter((mention) => !shapes.includes(mention))
    .map((mention) => ({ ...mention, excluded: excluded.has(mention) }))
    .filter((mention, at, all) => ![all[at - 1], all[at + 1]].some((other) => onlyNamesKindOf(mention, other, words)));
  const mentions = [...named, ...treatmentMentions(words, named)].sort((a, b) => a.start - b.start);
  return { words, mentions, unknown: unknown.sort((a, b) => a - b) };
}

/** The distinct foods that the mentions put in, and those that they only take away. */
export function foodsOf(mentions) {
  const ids = (excluded) => new Set(mentions.filter((m) => m.excluded === excluded).map(({ foodId }) => foodId));
  const present = ids(false);
  return { present: [...present], absent: [...ids(true)].filter((id) => !present.has(id)) };
}

/**
 * The language whose small words and food names fit a text best, and the share of its words that this language knows.
 * @param {string} preferred Wins a tie.
 */
export function detectLanguage(text, preferred) {
  const words = splitWords(text).filter(({ key }) => /^\p{L}{2,}$/u.test(key));
  const knownIn = (language) =>
    words.filter(({ key }, index) => isSmallWord(key, language) || nameAt(words, index, language)).length;
  const [best] = [preferred, ...FOOD_LANGUAGES.filter((language) => language !== preferred)]
    .map((language) => ({ language, known: knownIn(language) }))
    .sort((a, b) => b.known - a.known);
  return { language: best.language, share: best.known / (words.length || 1) };
}
