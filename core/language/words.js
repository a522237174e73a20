import { foldText } from './typedInput.js';

/**
 * @typedef {object} Word
 * @property {string} text As written.
 * @property {string} key Without case or accents.
 * @property {'' | ',' | '.'} pause The punctuation before it: none, that of a list, or that of a new sentence.
 * @property {boolean} hyphenated A hyphen ties it to the word before.
 * @property {number} from Where it starts in the text.
 * @property {number} to Where it ends.
 */

// Ranges, because \p{L} is compiled into a table of several kilobytes for the phone.
const LETTERS = "[a-zA-ZÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff]+(?:['’][sS]\\b)?";
const NUMBER = '\\d+(?:[.,/]\\d+)?(?: ?%)?|[½¼¾]';
const EMOJI = '[\\ud83c-\\ud83e][\\udc00-\\udfff]';
const SHORTHAND = '[wW]/(?:o(?:ut)?\\b)?|[&+]';
const WORD = new RegExp([SHORTHAND, LETTERS, NUMBER, EMOJI].join('|'), 'g');

export const foldWords = (text) =>
  foldText(text)
    .replace(/œ/g, 'oe')
    .replace(/['’](?=s\b)/g, '');

const keyOf = (text) => (/^\w+$/.test(text) ? text.toLowerCase() : foldWords(text));

function pauseOf(gap) {
  if (gap === ' ') return '';
  if (/[.;:!?()[\]\n]/.test(gap)) return '.';
  return /[,/|•·—]| [-–] /.test(gap) ? ',' : '';
}

/** A number is a word of its own, also in "200g" and "Ibu400". @returns {Word[]} */
export function splitWords(text) {
  const words = [];
  let to = 0;
  for (const { 0: word, index: from } of text.matchAll(WORD)) {
    const gap = text.slice(to, from);
    to = from + word.length;
    words.push({ text: word, key: keyOf(word), pause: pauseOf(gap), hyphenated: gap === '-', from, to });
  }
  return words;
}

export const wordSet = (list) => new Set(splitWords(list).map((word) => word.key));

export const hasAccent = ({ text }) => /[À-\u036f]/.test(text);

export const isNumeral = ({ key }) => /^[\d½¼¾]/.test(key);

/** A pack's list of words, which are apart by spaces. An underscore is the space inside a phrase. */
export const spacedList = (list = '') => (list.match(/\S+/g) ?? []).map((word) => word.replaceAll('_', ' '));

/** A pack's list of names, which are apart by commas. */
export const commaList = (list) => list.trim().split(/,\s+/);
