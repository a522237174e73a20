import { foodById } from '../foods/index.js';
import { findMentions } from '../foods/reader/mentions.js';
import { wordsKnownIn } from '../foods/reader/terms.js';
import { isSmallWord } from '../language/grammar.js';
import { healthIndex } from '../language/health.js';
import { phrasesIn } from '../language/matcher.js';
import { splitWords } from '../language/words.js';
import { personalReader } from '../meals/personalReader.js';
import { LANGUAGES } from '../schema/choices.js';

const PICTURES = { alcohol: /🍷|🍺|🍻|🥂|🍸|🍹|🥃|🍾|🍶/, cycle: /🩸/ };

export const isDrink = (foodId) => foodById(foodId)?.category === 'alcohol';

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
        isDrink(foodId) &&
        !isOtherWord(words[start], language) &&
        !(unknown.length > 0 && end === start + 1 && isInnocent(words[start])),
    );
  });
}

/** Whether the user's own words name one of the subjects, in any language. @param {('alcohol' | 'cycle')[]} subjects */
export function namesSubject(text, subjects) {
  if (!text || subjects.length === 0) return false;
  if (subjects.some((subject) => PICTURES[subject].test(text))) return true;
  const words = splitWords(text);
  const phrases = Object.fromEntries(LANGUAGES.map((language) => [language, phrasesIn(healthIndex(language), words)]));
  return (
    Object.values(phrases).some((list) => list.some(({ meaning }) => subjects.includes(meaning?.name))) ||
    (subjects.includes('alcohol') && namesDrink(text, words, phrases))
  );
}

/**
 * Guesses which texts of a journal a switch is meant for. The guess only decides what is marked at first.
 * @returns {Record<'name' | 'cycle' | 'alcohol', (text: string) => boolean>}
 */
export function subjectGuesses(journal) {
  const names = splitWords(journal.profile.name ?? '').flatMap(({ key }) => (key.length > 2 ? [key, `${key}s`] : []));
  let reader;
  // "Nightcap" is a drink to someone who has taught the app so.
  function isOwnDrink(freeText) {
    reader ??= personalReader(journal, journal.profile.locale);
    const foodIds = reader.own ? reader.read({ freeText }).foodIds : [];
    return foodIds.length > 0 && foodIds.every(isDrink);
  }
  return {
    name: (text) => names.length > 0 && splitWords(text).some(({ key }) => names.includes(key)),
    cycle: (text) => namesSubject(text, ['cycle']),
    alcohol: (text) => namesSubject(text, ['alcohol']) || isOwnDrink(text),
  };
}
