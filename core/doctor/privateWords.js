import { foodById } from '../foods/index.js';
import { findMentions } from '../foods/reader/mentions.js';
import { wordsKnownIn } from '../foods/reader/terms.js';
import { isSmallWord } from '../language/grammar.js';
import { healthIndex } from '../language/health.js';
import { phrasesIn } from '../language/matcher.js';
import { splitWords } from '../language/words.js';
import { LANGUAGES } from '../schema/choices.js';

function namesDrink(text, words, phrases) {
  const knownIn = (language) =>
    wordsKnownIn(words, language).length + phrases[language].filter(({ meaning }) => meaning).length;
  // The "ale" of a Romanian sentence is no beer.
  const isOtherWord = ({ key }, language) =>
    LANGUAGES.some((other) => isSmallWord(key, other) && knownIn(other) > knownIn(language));
  // "A glass of rosé" is all about food, and "my pulse rose" is not.
  const isInnocent = (found) =>
    Object.values(phrases).some((list) =>
      list.some(({ word, meaning }) => word === found && meaning?.name === 'neither'),
    );
  return LANGUAGES.some((language) => {
    const { mentions, unknown } = findMentions(text, language);
    return mentions.some(
      ({ foodId, start, end }) =>
        foodById(foodId).category === 'alcohol' &&
        !isOtherWord(words[start], language) &&
        !(unknown.length > 0 && end === start + 1 && isInnocent(words[start])),
    );
  });
}

/** Whether the user's own words name one of the subjects, in any language. @param {('alcohol' | 'cycle')[]} subjects */
export function namesSubject(text, subjects) {
  if (!text || subjects.length === 0) return false;
  const words = splitWords(text);
  const phrases = Object.fromEntries(LANGUAGES.map((language) => [language, phrasesIn(healthIndex(language), words)]));
  return (
    Object.values(phrases).some((list) => list.some(({ meaning }) => subjects.includes(meaning?.name))) ||
    (subjects.includes('alcohol') && namesDrink(text, words, phrases))
  );
}
