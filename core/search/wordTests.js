import { dictionaryForms } from '../language/grammar.js';
import { splitWords } from '../language/words.js';

const SHORTEST_INSIDE_WORD = 5;

/** A journal repeats itself, so most tests of a search are asked the same thing many times. */
export function remembering(answer) {
  const answers = new Map();
  return (key) => answers.get(key) ?? answers.set(key, answer(key)).get(key);
}

/**
 * Gives `testFor(query, partly)`: a test for texts that hold every word of the query, in any inflection.
 * With `partly`, the start of a word is enough, and so is a long piece from inside one.
 */
export function wordTests(language) {
  const keysIn = remembering((text) => splitWords(text).map(({ key }) => key));
  const formsOf = remembering((key) => dictionaryForms(key, language));
  return (query, partly) => {
    const wanted = keysIn(query).map((key) =>
      remembering(
        (word) =>
          (partly && (key.length >= SHORTEST_INSIDE_WORD ? word.includes(key) : word.startsWith(key))) ||
          (word[0] === key[0] && formsOf(word).some((form) => formsOf(key).includes(form))),
      ),
    );
    return (text) => wanted.length > 0 && wanted.every((fits) => keysIn(text ?? '').some(fits));
  };
}
