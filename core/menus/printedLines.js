import { mean, median } from '../basics/arithmetic.js';
import { isMoney, marksOf, takeMarks } from './printedMarks.js';

/**
 * A word as OCR found it, in pixels. `confidence` runs from 0 to 100.
 * @typedef {{text: string, confidence: number, left: number, right: number, baseline: number, size: number}} PrintedWord
 */

/**
 * A run of text inside one column, without its price and allergen marks. `right` reaches to the end of that price.
 * @typedef {object} PrintedLine
 * @property {string} text
 * @property {PrintedWord[]} words All of them, as they were read.
 * @property {string[]} marks
 * @property {boolean} hasGaps A word of it is a blot or an unsure scrap, which may have been anything.
 * @property {boolean} priced
 * @property {boolean} isNutrition It gives energy and grams, and names no ingredient.
 * @property {number} confidence
 * @property {string[]} unsureWords
 * @property {number} left
 * @property {number} right
 * @property {number} baseline
 * @property {number} size
 * @property {number} letterWidth A steadier measure of the type's size than its height.
 */

const COLUMN_GAP = 2;
const SURE = 85;
const BLOT = 60;
const FURTHEST_MARKS = 3;
const CURRENCY = '[€$£]|eur(?:os?)?|lei|ron|chf';
const PRICE = new RegExp(`^(?:${CURRENCY})?(?:\\d(?:[\\d.,/]*\\d)?(?:[.,]-)?)?(?:${CURRENCY})?$`, 'i');
const CERTAIN_PRICE = new RegExp(`\\d[.,]\\d\\d$|${CURRENCY}`, 'i');
const MEASURE = /^\(?\d[\d.,]*(?:g|grs?|kg|ml|cl|l)\b[\w/.)]*$/i;
const LEADER_DOTS = /[._…·]{3,}/g;

const hasLetters = (text) => /\p{L}{2}/u.test(text);
const isPrice = ({ text }) => PRICE.test(text) && !/^(19|20)\d\d$/.test(text);

/** OCR often joins two columns into one row, so a row is cut at wide gaps and after a price. */
function cutIntoRuns(row) {
  const runs = [];
  row.forEach((word, index) => {
    const before = row[index - 1];
    const afterPrice = before && isPrice(before) && CERTAIN_PRICE.test(before.text) && /^\p{Lu}\p{L}/u.test(word.text);
    if (!before || word.left - before.right > COLUMN_GAP * word.size || (afterPrice && !isPrice(word))) runs.push([]);
    runs.at(-1).push(word);
  });
  return runs;
}

function withoutLeaders(word) {
  const texts = word.text.trim().split(LEADER_DOTS).filter(Boolean);
  // This turns raised figures into plain ones.
  return texts.map((text) => ({ ...word, text: text.replace(/[¹²³⁰-⁹]/g, (figure) => figure.normalize('NFKC')) }));
}

function lineOf(all) {
  const { marks, rest: run } = takeMarks(all);
  const isWording = (word) => hasLetters(word.text) && !isPrice(word) && !MEASURE.test(word.text);
  const lastWord = run.findLastIndex(isWording);
  const place = { left: all[0].left, right: all.at(-1).right, baseline: all[0].baseline, size: all[0].size };
  const isNutrition = run.filter((word) => /kcal|kj\b|,\d+g/i.test(word.text)).length > 1;
  const figures = isNutrition ? [] : run.slice(lastWord + 1).filter(isPrice);
  const priced = figures.length > 0;
  if (lastWord < 0) return { ...place, text: '', marks, figures };

  // A trailing comma or "e" tells that the text goes on in the next line.
  const end = run.findLastIndex((word, index) => index >= lastWord && !isPrice(word) && !MEASURE.test(word.text));
  const start = run.findIndex((word) => /\p{L}/u.test(word.text));
  const wording = run.filter(isWording);
  const words = run.slice(start, (priced ? lastWord : end) + 1).filter((word) => !MEASURE.test(word.text));
  return {
    ...place,
    words: all,
    marks,
    figures,
    hasGaps: all.some((word) => word.left <= run[lastWord].left && word.confidence < (isWording(word) ? BLOT : SURE)),
    isNutrition,
    text: words.map((word) => word.text).join(' '),
    unsureWords: wording.filter((word) => word.confidence < SURE).map((word) => word.text),
    confidence: mean(wording.map((word) => word.confidence)),
    letterWidth: median(wording.map((word) => (word.right - word.left) / word.text.length)),
  };
}

/** The nearest text on the left, at about the same height. */
function lineBeside(run, lines) {
  const distance = (line) => Math.abs(line.baseline - run.baseline) / line.size + (run.left - line.left) / 500;
  return lines
    .filter((line) => line.left < run.left && Math.abs(line.baseline - run.baseline) < 0.7 * line.size)
    .sort((a, b) => distance(a) - distance(b))[0];
}

const lineAbove = (run, lines) =>
  lines.findLast(
    ({ left, right, baseline, size }) =>
      left < run.right &&
      run.left < right &&
      baseline < run.baseline &&
      run.baseline - baseline < FURTHEST_MARKS * size,
  );

/** Gives each run without words to its line. A price stands beside its dish, and marks beside or under it. */
function attach(bare, lines) {
  const places = bare.map((run) => ({ run, above: lineAbove(run, lines), beside: lineBeside(run, lines) }));
  const hasPricesBeside =
    lines.some(({ figures }) => figures.length > 0) ||
    places.some(({ run, beside }) => beside && run.figures.length > 0);
  for (const { run, above, beside } of places) {
    // The text beside it may be in another column, and the one above is then nearer.
    if (above && !run.figures.some(isMoney) && !(beside?.right > above.left)) {
      above.marks.push(...run.marks, ...(hasPricesBeside ? marksOf(run.figures) : []));
    } else if (beside) {
      beside.marks.push(...run.marks);
      beside.figures.push(...run.figures);
      if (run.figures.length > 0) beside.right = Math.max(beside.right, run.right);
    }
  }
}

/** Of the numbers after a dish one is its price, and any other may be a mark: "Schnitzel 1,3 12,50". */
function withPrice({ figures, ...line }) {
  const numbers = figures.filter(({ text }) => /\d/.test(text));
  const price = numbers.findLast(isMoney) ?? numbers.at(-1);
  const others = numbers.filter((number) => number !== price && !isMoney(number));
  return { ...line, priced: figures.length > 0, marks: [...line.marks, ...marksOf(others)] };
}

/** @param {PrintedWord[][]} rows @returns {PrintedLine[]} From the top of the page down. */
export function printedLines(rows) {
  const runs = rows.flatMap((row) => cutIntoRuns(row.flatMap(withoutLeaders))).map(lineOf);
  const lines = runs.filter((run) => run.text).sort((a, b) => a.baseline - b.baseline);
  const bare = runs.filter((run) => !run.text);
  attach(bare, lines);
  return lines.map(withPrice);
}
