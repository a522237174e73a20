import { mean, median } from '../basics/arithmetic.js';

/**
 * A word as OCR found it, in pixels. `confidence` runs from 0 to 100.
 * @typedef {{text: string, confidence: number, left: number, right: number, baseline: number, size: number}} PrintedWord
 */

/**
 * A run of text inside one column, without its price. `right` reaches to the end of that price.
 * @typedef {object} PrintedLine
 * @property {string} text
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
  return texts.map((text) => ({ ...word, text }));
}

function lineOf(run) {
  const isWording = (word) => hasLetters(word.text) && !isPrice(word) && !MEASURE.test(word.text);
  const lastWord = run.findLastIndex(isWording);
  const place = { left: run[0].left, right: run.at(-1).right, baseline: run[0].baseline, size: run[0].size };
  const isNutrition = run.filter((word) => /kcal|kj\b|,\d+g/i.test(word.text)).length > 1;
  const priced = !isNutrition && run.slice(lastWord + 1).some(isPrice);
  if (lastWord < 0) return { ...place, text: '', priced };

  // A trailing comma or "e" tells that the text goes on in the next line.
  const end = run.findLastIndex((word, index) => index >= lastWord && !isPrice(word) && !MEASURE.test(word.text));
  const start = run.findIndex((word) => /\p{L}/u.test(word.text));
  const wording = run.filter(isWording);
  const words = run.slice(start, (priced ? lastWord : end) + 1).filter((word) => !MEASURE.test(word.text));
  return {
    ...place,
    priced,
    isNutrition,
    text: words.map((word) => word.text).join(' '),
    unsureWords: wording.filter((word) => word.confidence < SURE).map((word) => word.text),
    confidence: mean(wording.map((word) => word.confidence)),
    letterWidth: median(wording.map((word) => (word.right - word.left) / word.text.length)),
  };
}

/** A price belongs to the nearest text on its left, at about its height. */
function attachPrice(price, lines) {
  const distance = (line) => Math.abs(line.baseline - price.baseline) / line.size + (price.left - line.left) / 500;
  const [owner] = lines
    .filter((line) => line.left < price.left && Math.abs(line.baseline - price.baseline) < 0.7 * line.size)
    .sort((a, b) => distance(a) - distance(b));
  if (owner) Object.assign(owner, { priced: true, right: Math.max(owner.right, price.right) });
}

/** @param {PrintedWord[][]} rows @returns {PrintedLine[]} From the top of the page down. */
export function printedLines(rows) {
  const runs = rows.flatMap((row) => cutIntoRuns(row.flatMap(withoutLeaders))).map(lineOf);
  const lines = runs.filter((run) => run.text);
  for (const run of runs) if (!run.text && run.priced) attachPrice(run, lines);
  return lines.sort((a, b) => a.baseline - b.baseline);
}
