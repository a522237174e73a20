import { lexiconOf } from '../foods/reader/lexicon.js';
import { findMentions } from '../foods/reader/mentions.js';
import { typedByMistake } from '../foods/reader/terms.js';
import { bodyWordsIn } from '../language/danger.js';
import { cuesIn, isQuestionWord, questionWordMeant } from '../language/questions.js';
import { misspeltPhrase } from '../language/typos.js';
import { splitWords } from '../language/words.js';
import { LANGUAGES } from '../schema/choices.js';
import { strayWords } from './accounting.js';

/**
 * @typedef {object} MessageReading
 * @property {string} language
 * @property {import('./accounting.js').CuedWord[]} words
 * @property {import('../language/questions.js').Cue[]} cues
 * @property {import('../foods/reader/mentions.js').Mention[]} mentions
 * @property {import('./accounting.js').CuedWord[]} stray
 * @property {number[]} unknown The indexes of the words that no list has.
 */

const within = (inner, outer) => outer.start <= inner.start && inner.end <= outer.end;
const lengthOf = ({ start, end }) => end - start;

/** The body's words as concerns. A complaint counts only beside a part, since "roșii" is both red and tomatoes. */
function bodyCues(typed, words, language) {
  const firstFood = [...words, { inName: true }].findIndex(({ inName }) => inName);
  const all = bodyWordsIn(typed, language);
  const found = all.filter((one) => {
    const { key, role, misspelt } = words[one.start];
    // Skin and heart are a food's only after it.
    const describesFood = role && (one.group !== 'parts' || one.start > firstFood);
    return lengthOf(one) > 1 || misspelt || !(isQuestionWord(key, language) || describesFood);
  });
  const hasPart = found.some(({ group }) => group === 'parts');
  const concerns = found.filter(({ group, name }) => (group === 'complaints' ? hasPart : name !== 'severe'));
  return [
    ...concerns.map(({ start, end }) => ({ group: 'concerns', name: 'body', start, end })),
    ...all.map(({ start, end }) => ({ group: 'hints', name: 'fitsBody', start, end })),
  ];
}

function readIn(message, language, own) {
  const typed = splitWords(message);
  const known = new Set(
    cuesIn(typed, language).flatMap(({ start, end }) => typed.slice(start, end).map(({ key }) => key)),
  );
  const read = findMentions(message, language, {
    own,
    isOrdinary: (key) => isQuestionWord(key, language),
    guess: (key, tried) =>
      known.has(key) ? undefined : (typedByMistake(key, tried) ?? misspeltPhrase(lexiconOf(tried), key, { gap: 5 })),
  });
  const unsure = new Set(read.unknown);
  const words = read.words.map((word, at) => {
    if (!unsure.has(at) || word.misspelt || word.role === 'vague') return { ...word, cues: [] };
    const meant = !known.has(word.key) && questionWordMeant(word.key, language);
    // A food at one end of an unknown compound does not explain the rest of it.
    const isGuess = read.mentions.some(({ start, guessed }) => start === at && guessed);
    return { ...word, ...(isGuess && { inName: false, role: undefined }), ...meant, cues: [] };
  });

  const ofPack = cuesIn(words, language);
  const names = read.mentions.filter(({ personal }) => !personal);
  const isExplained = (cue) =>
    [...names, ...ofPack.filter(({ group }) => group === 'harmless')].some(
      (other) => within(cue, other) && lengthOf(other) > lengthOf(cue),
    );
  const isFoodByChance = (cue) => cue.exact === false && words[cue.start].inName && !words[cue.start].misspelt;
  const cues = [...ofPack, ...bodyCues(typed, words, language)].filter(
    (cue) => cue.group !== 'concerns' || !(cue.nested || isExplained(cue) || isFoodByChance(cue)),
  );
  for (const cue of cues) for (let at = cue.start; at < cue.end; at++) words[at].cues.push(cue);

  const isConcern = (mention) =>
    words[mention.start].cues.some((cue) => cue.group === 'concerns' && within(mention, cue));
  return {
    language,
    words,
    cues,
    mentions: read.mentions.filter(
      (one) => !isConcern(one) && (words[one.start].inName || words[one.start].cues.length === 0),
    ),
    stray: strayWords(words, message, language),
    unknown: read.unknown.filter((at) => !words[at].misspelt && !words[at].role && words[at].cues.length === 0),
  };
}

/**
 * A message in whichever of the app's languages leaves the fewest words stray. The user's own wins a tie.
 * @param {object} [own] The user's own words for foods.
 * @returns {MessageReading}
 */
export function readMessage(message, preferred, own) {
  const unplaced = ({ stray }) => stray.filter(({ cues }) => cues.length === 0).length;
  let best = readIn(message, preferred, own);
  for (const language of LANGUAGES) {
    if (language === preferred || unplaced(best) === 0) continue;
    const reading = readIn(message, language, own);
    if (unplaced(reading) < unplaced(best)) best = reading;
  }
  return best;
}
