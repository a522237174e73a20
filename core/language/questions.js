// The words that questions to the assistant are made of. A pack's questions.js has these groups:
//
//   asking     What makes a question: `asks` anywhere, and `opens` at the start of a clause.
//   harmless   Words that cannot tell of a person's state in any order. "I", "he", "am" and "feel" are not among them,
//              except inside a set phrase such as "can I" or "I am hungry".
//   bound      Words that are harmless only in their place: "red" beside a food, "bad" in a question about one,
//              "I" with a verb of the kitchen, "this" where it is plain what is asked about it.
//   intents, meals, categories, diets, days
//              What is asked for. They are harmless too.
//   hints, factors
//              They help to choose the answer, and account for nothing.
//   concerns   What is said about the person. One of them is enough to keep any food from being called safe.
//   suffixes   Endings that leave a harmless word harmless, as "ing>e" does for "making".
//   replies    For checking what a model wrote.
import { compoundParts } from './compounds.js';
import { phrasesAt, phrasesIn } from './matcher.js';
import { packIndex } from './packIndex.js';
import de from './packs/de/questions.js';
import en from './packs/en/questions.js';
import ro from './packs/ro/questions.js';
import { misspeltPhrase } from './typos.js';
import { spacedList, splitWords } from './words.js';

/**
 * A phrase of the pack in a message. It is `nested` if a longer one holds it, as "my bad days" holds "bad".
 * @typedef {import('./packIndex.js').Listing & {start: number, end: number, exact: boolean, nested: boolean}} Cue
 */

const PACKS = { en, ro, de };
const SHORTEST_STEM = 3;
const SHORTEST_PART = 4;
const QUESTION_SLIPS = { swapped: 3, doubled: 5, one: 7, gap: 5 };

export const HARMLESS_GROUPS = ['asking', 'harmless', 'intents', 'meals', 'categories', 'diets', 'days'];

const isHint = ({ group }) => group === 'hints' || group === 'factors';

const built = {};

function indexesOf(language) {
  const { replies, suffixes, ...questions } = PACKS[language];
  return (built[language] ??= { questions: packIndex(questions, language), replies: packIndex({ replies }, language) });
}

export const isQuestionWord = (key, language) => indexesOf(language).questions.phrases.has(key);

/** The last part of a compound of two long words, if both are harmless. */
function lastOfCompound(index, key) {
  const { parts, whole } = compoundParts(index, key);
  const isHarmless = ({ meaning, from, to }) =>
    to - from >= SHORTEST_PART && meaning.every(({ group }) => HARMLESS_GROUPS.includes(group));
  return whole && parts.length === 2 && parts.every(isHarmless) ? key.slice(parts[1].from) : undefined;
}

/** The word of the pack that an unknown one stands for: "seeing", "waht", "brekfast", "Wochenendeinkauf". */
export function questionWordMeant(key, language) {
  const index = indexesOf(language).questions;
  const isEveryday = (meaning) => meaning?.some(({ group }) => group === 'harmless');
  const [stem] = spacedList(PACKS[language].suffixes)
    .map((rule) => rule.split('>'))
    .flatMap(([suffix, ending]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) + ending : []))
    .filter((form) => form.length >= SHORTEST_STEM && isEveryday(index.phrases.get(form)?.meaning));
  const derived = stem ?? lastOfCompound(index, key);
  const meant = derived ?? misspeltPhrase(index, key, QUESTION_SLIPS)?.form.replaceAll(' ', '');
  return meant && { key: meant, misspelt: !derived };
}

/** @returns {Cue[]} */
export function cuesIn(words, language) {
  const cues = [];
  let reach = 0;
  words.forEach((_, start) => {
    // Two words are never read as one here: "s-a" is not "să".
    const matches = phrasesAt(indexesOf(language).questions, words, start).filter(({ meaning, length }) =>
      meaning.some(({ size }) => length <= size),
    );
    const accounting = matches.filter(({ meaning }) => !meaning.every(isHint));
    const [longest] = accounting;
    for (const { meaning, length, inflected } of matches) {
      const end = start + length;
      const nested = end <= reach || length < longest?.length;
      const isOutdone = inflected && accounting.some((match) => match.length === length && !match.inflected);
      for (const listing of isOutdone ? meaning.filter(isHint) : meaning)
        cues.push({ ...listing, start, end, exact: !inflected, nested });
    }
    reach = Math.max(reach, start + (longest?.length ?? 0));
  });
  return cues;
}

/** The names of the `replies` lists that a text has words of, in their order. Any other word gives undefined. */
export const replyWordsIn = (text, language) =>
  phrasesIn(indexesOf(language).replies, splitWords(text)).map(({ meaning }) => meaning?.[0].name);
