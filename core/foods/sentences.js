import { andWord } from '../language/grammar.js';
import { namesOf } from './allNames.js';

/** A food's name as it stands inside a sentence. German keeps its capitals. */
export function nameInSentence(foodId, language) {
  const [name] = namesOf(foodId, language);
  return language === 'de' ? name : name[0].toLowerCase() + name.slice(1);
}

/** "a, b and c" */
export const joinWords = (words, language) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${andWord(language)} `);

export const nameList = (foodIds, language) =>
  joinWords(
    foodIds.map((id) => nameInSentence(id, language)),
    language,
  );
