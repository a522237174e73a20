import { foldText } from './typedInput.js';

/**
 * Whether a text holds one of the words, in any case or accent. A number beside a word, as in "Ibu400", is no part of it.
 * @param {string} words Folded, and apart by spaces. A * stands for the rest of a word, and a _ for a space.
 * @returns {(text: string) => boolean}
 */
export function anyOfWords(words) {
  const choices = words.trim().split(/\s+/).join('|').replaceAll('*', '[a-z]*').replaceAll('_', ' ');
  const pattern = new RegExp(`(?<![a-z])(?:${choices})(?![a-z])`);
  return (text) => pattern.test(foldText(text));
}
