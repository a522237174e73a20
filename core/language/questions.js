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
//   replies    For checking what a model wrote.
import { misspeltPhrase, phrasesAt, phrasesIn, withNeighboursSwapped } from './matcher.js';
import { packIndex } from './packIndex.js';
import de from './packs/de/questions.js';
import en from './packs/en/questions.js';
import ro from './packs/ro/questions.js';
import { splitWords } from './words.js';

/**
 * A phrase of the pack in a message. It is `nested` if a longer one holds it, as "my bad days" holds "bad".
 * @typedef {import('./packIndex.js').Listing & {start: number, end: number, exact: boolean, nested: boolean}} Cue
 */

const PACKS = { en, ro, de };
const SHORTEST_SWAPPED = 3;

const isHint = ({ group }) => group === 'hints' || group === 'factors';

const built = {};

function indexesOf(language) {
  const { replies, ...questions } = PACKS[language];
  return (built[language] ??= { questions: packIndex(questions, language), replies: packIndex({ replies }, language) });
}

export const isQuestionWord = (key, language) => indexesOf(language).questions.phrases.has(key);

/** The word of the pack that an unknown one misspells: "waht", "brekfast". */
export function questionWordMeant(key, language) {
  const index = indexesOf(language).questions;
  const swapped = key.length >= SHORTEST_SWAPPED && withNeighboursSwapped(key).find((one) => index.phrases.has(one));
  return swapped || misspeltPhrase(index, key)?.form.replaceAll(' ', '');
}

/** @returns {Cue[]} */
export function cuesIn(words, language) {
  const cues = [];
  let reach = 0;
  words.forEach((_, start) => {
    const matches = phrasesAt(indexesOf(language).questions, words, start).filter(({ joined }) => !joined);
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
