import { namesOf } from '../foods/allNames.js';
import { FOODS } from '../foods/index.js';
import { lexiconOf } from '../foods/reader/lexicon.js';
import { dictionaryForms } from '../language/grammar.js';
import { spellingsMeant } from '../language/typos.js';
import { foldWords, splitWords } from '../language/words.js';

const SHORTEST_MISREAD = 6;
const MISREADINGS = { one: 5, two: 10 };

const spellings = {};

const spellingsIn = (language) =>
  (spellings[language] ??= new Map(
    splitWords(FOODS.flatMap(({ id }) => namesOf(id, language)).join(' ')).map((word) => [word.key, word]),
  ));

/**
 * The word of a food's name that a word most likely was before OCR misread a letter or two of it. Unlike a person, OCR
 * errs anywhere in a word, and keeps its length. A word that the reader knows is left alone.
 * @returns {import('../language/words.js').Word | undefined}
 */
function intendedWord(key, language) {
  const isKnown = (form) => spellingsIn(language).has(form) || lexiconOf(language).phrases.has(form);
  if (key.length < SHORTEST_MISREAD || dictionaryForms(key, language).some(isKnown)) return undefined;
  const long = [...spellingsIn(language).keys()].filter(
    (known) => known.length >= SHORTEST_MISREAD && Math.abs(known.length - key.length) <= 1,
  );
  return spellingsIn(language).get(spellingsMeant(key, long, MISREADINGS)[0]);
}

export const misreadName = (key, language) => lexiconOf(language).phrases.get(intendedWord(key, language)?.key);

function inCaseOf(printed, word) {
  if (printed === printed.toUpperCase()) return word.toUpperCase();
  const first = /^\p{Lu}/u.test(printed) ? word[0].toUpperCase() : word[0].toLowerCase();
  return first + word.slice(1);
}

/** The title to show, with OCR's near misses put right. The verdict still rests on the words as they were read. */
export const respelled = (title, language, unsure) =>
  title.replace(/\p{L}+/gu, (printed) => {
    const key = foldWords(printed);
    const intended = unsure?.has(key) && intendedWord(key, language);
    return intended ? inCaseOf(printed, intended.text) : printed;
  });
