import { foldText } from '../language/typedInput.js';

/**
 * @typedef {object} Word
 * @property {string} text As written.
 * @property {string} key Without case or accents.
 * @property {'' | ',' | '.'} pause The punctuation before it: none, that of a list, or that of a new sentence.
 */

const WORD = /([^\p{L}\p{N}]*)([\p{L}\p{N}]+)/gu;

const keyOf = (text) => foldText(text).replace(/œ/g, 'oe');

function pauseOf(gap) {
  if (/[.;:!?()[\]\n]/.test(gap)) return '.';
  return /[,/&+|•·]| [-–] /.test(gap) ? ',' : '';
}

/** @returns {Word[]} */
export function splitWords(text) {
  const withoutPossessives = text.normalize('NFC').replace(/(\p{L})['’]s\b/gu, '$1s');
  // The space makes the pattern end in a word, which keeps it from backtracking over trailing punctuation.
  const matches = [...`${withoutPossessives} x`.matchAll(WORD)].slice(0, -1);
  return matches.map(([, gap, word]) => ({ text: word, key: keyOf(word), pause: pauseOf(gap) }));
}

export const wordSet = (list) => new Set(splitWords(list).map((word) => word.key));

export const hasAccent = ({ text, key }) => text.toLowerCase() !== key;
