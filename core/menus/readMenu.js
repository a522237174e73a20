import { foodById } from '../foods/index.js';
import { isTreatment } from '../foods/reader/lexicon.js';
import { findMentions, foodsOf } from '../foods/reader/mentions.js';
import { detectLanguage } from '../foods/reader/terms.js';
import { foldWords, wordSet } from '../language/words.js';
import { offeredMentions } from './choices.js';
import { groupEntries } from './entries.js';
import { intendedWord, misreadName } from './misreadings.js';
import { printedLines } from './printedLines.js';
import { hidesIngredients, isSmallPrint, layoutWords } from './vocabulary.js';

/**
 * A dish as it was read, before any user's ratings are applied.
 * @typedef {object} ReadDish
 * @property {string} original Its title as printed.
 * @property {string} [translation] That title in the user's language, where a model gave one.
 * @property {string[]} named The foods in its title.
 * @property {boolean} titleUnderstood
 * @property {string[]} present Those and the foods in its description.
 * @property {string[]} absent Foods that it is said to be without.
 * @property {string[]} guessed Those of `present` that it may not hold: they come from misread words, or are a choice.
 * @property {string[]} unknownWords
 * @property {string[]} sectionFoods Foods named in the heading above it, which it may hold too.
 * @property {boolean} doubtful Some of its text may have been missed.
 */

const CONFIDENT = 60;
const LEGIBLE = 35;
// Ornaments come out as a few letters. Anything longer stays, even if illegible, and keeps its dish from being safe.
const LONGEST_SPECK = 5;
const SURE = 80;
const MAX_LINES = 400;
const MIN_KNOWN_SHARE = 0.22;
const MIN_FOOD_SHARE = 0.12;
const MIN_PRICES = 3;
const MIN_UNPRICED_DISHES = 3;
const MAX_TITLE_LENGTH = 120;

const isConfident = ({ text, confidence }) => confidence >= CONFIDENT && /\p{L}{4}/u.test(text);
const textOf = (lines) => lines.flatMap((line) => (line.isNutrition ? [] : line.text)).join(' ');

function inCaseOf(printed, word) {
  if (printed === printed.toUpperCase()) return word.toUpperCase();
  const first = /^\p{Lu}/u.test(printed) ? word[0].toUpperCase() : word[0].toLowerCase();
  return first + word.slice(1);
}

/** The title to show, with OCR's near misses put right. The verdict still rests on the words as they were read. */
const respelled = (title, language, unsure) =>
  title.replace(/\p{L}+/gu, (printed) => {
    const key = foldWords(printed);
    const intended = unsure?.has(key) && intendedWord(key, language);
    return intended ? inCaseOf(printed, intended.text) : printed;
  });

/** @returns {Omit<ReadDish, 'sectionFoods' | 'doubtful'>} */
export function readDishText(title, description, language, unsure) {
  const options = {
    printed: true,
    listsFoods: true,
    guess: (key) => (unsure?.has(key) ? misreadName(key, language) : undefined),
  };
  const parts = [title, description].map((text) => findMentions(text, language, options));
  const mentions = parts.flatMap((part) => part.mentions);
  const { present: mentioned, absent } = foodsOf(mentions);
  // A description that calls a beef ciorbă a ciorbă names no second dish.
  const isBaseOfAnother = (id) =>
    foodById(id).category === 'dishes' && mentioned.some((other) => foodById(other).ingredients.includes(id));
  const present = mentioned.filter((id) => !isBaseOfAnother(id));
  const offered = offeredMentions(parts[1], language);
  const sure = foodsOf(mentions.filter((mention) => !mention.guessed && !offered.includes(mention))).present;
  const unknownIn = ({ words, unknown, mentions: found }) =>
    words.filter(({ role }, at) => {
      const inName = found.some(({ start, end }) => start <= at && at < end);
      return unknown.includes(at) || (isTreatment(role) && !inName);
    });
  return {
    original: [...respelled(title, language, unsure).replace(/[\s,/*|:&-]+$/, '')].slice(0, MAX_TITLE_LENGTH).join(''),
    named: foodsOf(parts[0].mentions).present.filter((id) => present.includes(id)),
    titleUnderstood: parts[0].unknown.length === 0,
    present,
    absent,
    guessed: present.filter((id) => !sure.includes(id)),
    unknownWords: [...new Set(parts.flatMap(unknownIn).map((word) => word.text))],
  };
}

function readEntry({ lines: [title, ...rest], section, doubtful }, language, { endsOpen }) {
  // "Chicken with" goes on in the next line, while "Ciorbă de pui /" is followed by its translation.
  const titleLines = endsOpen(title.text) && !/[/:]$/.test(title.text) ? [title, ...rest.splice(0, 1)] : [title];
  const lines = [...titleLines, ...rest];
  const unsure = wordSet(lines.flatMap((line) => line.unsureWords).join(' '));
  const heading = textOf(section?.lines ?? []);
  return {
    ...readDishText(textOf(titleLines), textOf(rest), language, unsure),
    sectionFoods: readDishText(heading, '', language).present.filter((id) => foodById(id).basis !== 'none'),
    doubtful: doubtful || hidesIngredients(heading) || lines.some((line) => line.confidence < SURE),
  };
}

function dishesIn(lines, language) {
  const words = layoutWords(language);
  const entries = groupEntries(lines, words).filter(
    ({ heading, lines: [title] }) => !heading && !isSmallPrint(title.text) && /\p{L}{3}/u.test(title.text),
  );
  // Among titles with capitals, a paragraph that starts without one and has no price is a note to the guest.
  const startsLow = (entry) => /^\P{L}*\p{Ll}/u.test(entry.lines[0].text);
  const titlesStartLow = entries.filter(startsLow).length > entries.length / 2;
  return entries
    .filter((entry) => entry.priced || titlesStartLow || !startsLow(entry))
    .filter((entry) => entry.priced || entry.lines[0].confidence >= LEGIBLE)
    .map((entry) => ({ entry, dish: readEntry(entry, language, words) }))
    .filter(({ entry, dish }) => entry.priced || dish.present.length > dish.guessed.length)
    .map(({ entry, dish }) => ({ ...dish, priced: entry.priced }));
}

/**
 * Turns the words on a page into dishes. OCR's own page confidence is no guide: it gives a photo of a pizza 95.
 * @param {import('./printedLines.js').PrintedWord[][]} rows
 * @param {string} preferred The language to assume where the words do not tell.
 * @returns {{language: string, legibleWords: number, dishes: ReadDish[], failure?: 'unreadable' | 'unsupported_language'}}
 */
export function readMenu(rows, preferred) {
  const lines = printedLines(rows.slice(0, MAX_LINES)).filter(
    (line) => /\p{L}{3}/u.test(line.text) && (line.confidence >= LEGIBLE || line.text.length > LONGEST_SPECK),
  );
  const legibleWords = rows.flat().filter(isConfident).length;
  const text = textOf(lines);
  const { language, share } = detectLanguage(text, preferred);
  const failed = (failure) => ({ language, legibleWords, dishes: [], failure });
  if (legibleWords < 2) return failed('unreadable');

  if (share < MIN_KNOWN_SHARE) {
    const clearPrices = lines.filter((line) => line.priced && line.confidence >= CONFIDENT).length;
    return failed(clearPrices >= MIN_PRICES ? 'unsupported_language' : 'unreadable');
  }

  const dishes = dishesIn(lines, language);
  const withFood = dishes.filter((dish) => dish.present.length > dish.guessed.length);
  const foodShare = withFood.flatMap((dish) => dish.present).length / legibleWords;
  const isMenu = withFood.some((dish) => dish.priced) || withFood.length >= MIN_UNPRICED_DISHES;
  return isMenu && foodShare >= MIN_FOOD_SHARE ? { language, legibleWords, dishes } : failed('unreadable');
}
