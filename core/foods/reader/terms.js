// The first step of reading: what each word, or run of words, stands for.
import { compoundParts } from '../../language/compounds.js';
import { grammarOf, isSmallWord } from '../../language/grammar.js';
import { phrasesAt } from '../../language/matcher.js';
import { phrasesMeant } from '../../language/typos.js';
import { hasAccent, isNumeral, splitWords } from '../../language/words.js';
import { LANGUAGES } from '../../schema/choices.js';
import { FOOD_LANGUAGES } from '../allNames.js';
import { foodById } from '../catalogue.js';
import { lexiconOf } from './lexicon.js';

// A short word is read in the text's own language: "mac" is poppy seed only in Romanian.
const SHORTEST_LOANWORD = 4;
const SHORTEST_COMPOUND = 8;

/** "Butter Käse" is a list with no comma, and not a Butterkäse with a space. */
function isList({ joined, length }, words, start, { phrases }) {
  if (!joined || length !== 2) return false;
  const [first, second] = [0, 1].map((at) => foodById(phrases.get(words[start + at].key)?.meaning.foodIds?.[0]));
  return Boolean(first) && first.category === second?.category;
}

function termAt(words, start, language) {
  const lexicon = lexiconOf(language);
  return phrasesAt(lexicon, words, start).find((match) => !isList(match, words, start, lexicon));
}

/** Whether a word that is spelled like a food stands for something else here. */
function onlyLooksLikeFood(words, at, { language, accented, printed }) {
  const [before, word, next] = [words[at - 1], words[at], words[at + 1]];
  const { rarelyFood, beforeFood, unaccentedFood } = lexiconOf(language);
  if (before && (beforeFood.has(before.key) || isNumeral(before) || ['number', 'unit'].includes(before.role)))
    return false;
  if (rarelyFood.has(word.key)) return !printed && at > 0 && !word.pause;

  // Pește, maïs and té are foods; peste, mais and te are not.
  if (!isSmallWord(word.key, language) || hasAccent(word) || !next || next.pause) return false;
  const grammar = grammarOf(language);
  if (grammar.with.has(before?.key) || grammar.of.has(before?.key)) return false;
  return accented || !unaccentedFood.has(word.key);
}

/** A name from another language, where those that know it agree on what it is. */
function loanwordAt(words, start, { language, printed, listsFoods }) {
  const { key } = words[start];
  const isLongEnough = ({ length }, other) =>
    length > 1 || key.length >= SHORTEST_LOANWORD + (printed || LANGUAGES.includes(other) ? 0 : 1);
  // Meals borrow from English freely. Any other lone word may be a false friend, as "malai" and "pastel" are.
  const isTrusted = ({ listed, foodIds }, other) =>
    printed || !listsFoods || other === 'en'
      ? listed
      : listed === 'shown' && other !== 'ro' && foodById(foodIds[0]).ingredients.length === 0;
  const matches = FOOD_LANGUAGES.flatMap((other) => {
    const match = other !== language && termAt(words, start, other);
    const fits =
      match &&
      (match.length > 1 ? match.meaning.foodIds : isTrusted(match.meaning, other)) &&
      !match.joined &&
      (!match.inflected || (key.endsWith('s') && (printed || other === 'en')));
    return fits && isLongEnough(match, other) ? match : [];
  }).sort((a, b) => b.length - a.length);
  const rivals = matches.filter(({ length }) => length === matches[0].length);
  return new Set(rivals.map(({ meaning }) => meaning.foodIds[0])).size === 1 ? matches[0] : null;
}

const found = ({ meaning, length }) => ({ terms: [meaning], length });

/**
 * What the words from `start` on stand for. Several terms are the parts of a compound, and none an ordinary word.
 * @returns {{terms: import('./lexicon.js').Term[], length: number, unsure?: boolean, meant?: string}}
 *   An unknown word is `unsure`, and `meant` is the spelling that it was taken for.
 */
export function termsAt(words, start, reading) {
  const { language, isOrdinary, own, guess } = reading;
  const { key } = words[start];
  const match = termAt(words, start, language);
  const [personal] = own ? phrasesAt(own, words, start) : [];
  if (personal && personal.length >= (match?.length ?? 0)) return found(personal);

  const small = isSmallWord(key, language);
  const ordinary = small || key.length < 2 || isNumeral(words[start]) || isOrdinary?.(key);
  if (match?.length > 1) return found(match);
  if (match && !match.meaning.foodIds) return small ? { terms: [], length: 1 } : found(match);
  if (match && !(match.inflected ? ordinary : onlyLooksLikeFood(words, start, reading))) return found(match);
  if (match || ordinary) return { terms: [], length: 1 };

  const compound = compoundParts(lexiconOf(language), key);
  if (compound.whole) return { terms: compound.meanings, length: 1 };
  const loanword = loanwordAt(words, start, reading);
  if (loanword) return found(loanword);
  const likely = guess?.(key, language);
  if (!likely)
    return { terms: compound.meanings.filter(({ listed, role }) => listed || role), length: 1, unsure: true };
  return { terms: [likely.meaning], length: 1, unsure: true, meant: likely.form.replaceAll(' ', '') };
}

/** A `guess` that gives a food only if no other is as near. A brand's first word is too little: "special" is no Special K. */
const guessing = (forgiven) => (key, language) => {
  const near = phrasesMeant(lexiconOf(language), key, forgiven).filter(({ form, meaning }) =>
    meaning.role ? !forgiven.unfinished : !form.startsWith(`${key} `) && (meaning.listed || form.includes(' ')),
  );
  return new Set(near.flatMap(({ meaning }) => meaning.foodIds?.[0] ?? [])).size > 1 ? undefined : near[0];
};

export const typedByMistake = guessing({ doubled: 5, swapped: 5, likely: 7 });

/** For "tomat". Four letters are too often a word of their own: "done" is no doner. */
export const unfinishedName = guessing({ unfinished: 5 });

/** The words that a language knows. */
export function wordsKnownIn(words, language) {
  const known = [];
  for (let at = 0; at < words.length;) {
    const { key } = words[at];
    const match = termAt(words, at, language);
    const isCompound = () => key.length >= SHORTEST_COMPOUND && compoundParts(lexiconOf(language), key).whole;
    const length = match?.length ?? 1;
    if (match || isSmallWord(key, language) || isCompound()) known.push(...words.slice(at, at + length));
    at += length;
  }
  return known.filter(isSpelled);
}

const isSpelled = (word) => word.key.length > 1 && !isNumeral(word);

/**
 * The language that knows most of a text's words, and the share of them that it knows.
 * @param {string} preferred Wins a tie.
 * @param {(known: object[], language: string) => boolean} [convinces] Whether those words are enough to leave `preferred`.
 */
export function detectLanguage(text, preferred, convinces = () => true) {
  const words = splitWords(text);
  const total = words.filter(isSpelled).length;
  let best = { language: preferred, count: wordsKnownIn(words, preferred).length };
  for (const language of FOOD_LANGUAGES) {
    if (language === preferred || best.count === total) continue;
    const known = wordsKnownIn(words, language);
    if (known.length > best.count && convinces(known, language)) best = { language, count: known.length };
  }
  return { language: best.language, share: best.count / (total || 1) };
}

/** One word is a reason to doubt the user's own language only if it is long, and no chance inflection. */
function convincesAlone([word], language) {
  const isLong = LANGUAGES.includes(language) && word.key.length >= SHORTEST_LOANWORD;
  return isLong && !termAt([word], 0, language)?.inflected;
}

/** The language of a meal's text. */
export const typedLanguage = (text, preferred) =>
  detectLanguage(text, preferred, (known, language) => known.length > 1 || convincesAlone(known, language)).language;
