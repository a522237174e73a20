// Finds the allergen marks among a line's words: "(1, 7)", "A, C, G". What they stand for is in allergenKey.js.
import { declaresAllergens } from './vocabulary.js';

/** A mark that is there, but was not clearly read. */
export const ILLEGIBLE = '?';
export const SURE_OF_MARK = 75;
export const CODE = '(?:\\d{1,2}[a-f]?|[A-Za-z]\\d?)';

// Not 10 to 19, since "7,10" may be two marks.
const CENTS = '[.,](?:0\\d|[2-9]\\d)';
const DIET_LABEL = /^(?:V[GEN]?|[GDL]F)$/;
// OCR drops commas and reads a 1 as an l, so brackets may hold anything short that is no word and no weight.
const IN_BRACKETS = `(?!\\d+${CENTS}\\b)(?:${CODE}|[A-Z]{2}|[lIL]?\\d{2,})`;
const WEIGHT = '[\\d.,]+ ?[gl]\\b';
const MARKS = new RegExp(
  [
    `[([{] ?(?!${WEIGHT})${IN_BRACKETS}(?:[ ,.;/+-]{1,3}${IN_BRACKETS})*[ ,.]*(?:[)\\]}]|(?=$| [\\d€$£]))`,
    // Two numbers with no space between them may be a price, so they are left until the line's price is known.
    `(?<!\\S)(?!\\d+[.,/]\\d+(?: |$)|\\d+[.,]\\d\\d/|(?:[a-z]\\.){2}|w/o)${CODE}(?:(?:, ?|[./])${CODE})+[,.)]?(?!\\S)`,
    '(?<=\\p{L}{3})\\d[\\d,.]*\\)?(?!\\S)',
    '(?<=\\p{L}{3} )[A-Z]\\d?(?=$| [€$£]| \\d\\d?\\b)',
  ].join('|'),
  'gu',
);
// What OCR makes of small raised figures at the end of a word. A star or an exclamation mark alone is just that.
const SMUDGE = /\p{L}{3}(?![*!]+[,.)]?$)[^\p{L}\s]*[*°®™^%?!'’"”][^\p{L}\s]*$/u;
const OPENING_QUOTE = /(?:^| )["“„'‘«]/;
const MONEY = new RegExp(`[^\\d.,/]|${CENTS}(?:/|$)|\\d\\d0$`);

/** The codes in a group of marks, in capitals. */
export const codesIn = (text) => (text.toUpperCase().match(/[A-Z\d]+/g) ?? []).filter((code) => !DIET_LABEL.test(code));

/** @param {import('./printedLines.js').PrintedWord[]} words */
export const marksOf = (words) =>
  words.flatMap(({ text, confidence }) => (confidence < SURE_OF_MARK ? ILLEGIBLE : codesIn(text)));

/**
 * @param {import('./printedLines.js').PrintedWord[]} run
 * @returns {{marks: string[], rest: import('./printedLines.js').PrintedWord[]}}
 */
export function takeMarks(run) {
  const text = run.map((word) => word.text).join(' ');
  const blanked = text.replace(MARKS, (group) => ' '.repeat(group.length));
  const [taken, rest] = [[], []];
  let from = 0;
  run.forEach((word, at) => {
    const isDeclared = /^\d{1,2}$/.test(word.text) && declaresAllergens(run[at - 1]?.text ?? '');
    const left = isDeclared ? '' : blanked.slice(from, from + word.text.length).replaceAll(' ', '');
    if (left) rest.push({ ...word, text: left });
    if (left !== word.text) taken.push({ ...word, text: word.text.replace(left, '') });
    from += word.text.length + 1;
  });
  const isSmudged = !OPENING_QUOTE.test(text) && rest.some((word) => SMUDGE.test(word.text));
  return { marks: [...marksOf(taken), ...(isSmudged ? [ILLEGIBLE] : [])], rest };
}

/** Whether a number can only be a price. Marks come in rising order, so "8,5" is one, and "1,7" may not be. */
export function isMoney({ text }) {
  const [first, second] = text.split(/[.,]/).map(Number);
  return MONEY.test(text) || first >= second;
}
