import { detectLanguage } from '../foods/reader/terms.js';
import { isSmallWord } from '../language/grammar.js';
import { foldWords, wordSet } from '../language/words.js';
import { keyAmong, markReader } from './allergenKey.js';
import { isDrink } from './dishKinds.js';
import { groupEntries, isList } from './entries.js';
import { printedLines } from './printedLines.js';
import { readDish } from './readDish.js';
import {
  declaresAllergens,
  givesNutrition,
  isExtra,
  isServingNote,
  isSmallPrint,
  layoutWords,
  listsOnlyDrinks,
} from './vocabulary.js';

const CONFIDENT = 60;
const LEGIBLE = 35;
// Ornaments come out as a few letters. Anything longer stays, even if illegible, and keeps its dish from being safe.
const LONGEST_SPECK = 5;
const SURE = 80;
const MAX_LINES = 400;
const MIN_KNOWN_SHARE = 0.22;
const MIN_FOOD_SHARE = 0.12;
const LONGEST_UNPRICED_TITLE = 7;
const MIN_PRICES = 3;
const MIN_UNPRICED_DISHES = 3;

const isConfident = ({ text, confidence }) => confidence >= CONFIDENT && /\p{L}{4}/u.test(text);
const textOf = (lines) => lines.flatMap((line) => (line.isNutrition ? [] : line.text)).join(' ');

const namesFood = ({ parts }) => parts.some(({ source }) => source === 'printed');

/** A table of nutrition names sugar and salt, which are no ingredients. Only the allergens after it count. */
function withoutNutrition(lines) {
  const first = lines.findIndex((line) => line.isNutrition || givesNutrition(line.text));
  return lines.filter((line, at) => first < 0 || at < first || declaresAllergens(line.text));
}

/** A lone letter is what is left of a word: "T POTATO FRIES". */
const hasScrap = (text, language) =>
  text.split(' ').some((word) => /^\p{L}$/u.test(word) && !isSmallWord(foldWords(word), language));

function readEntry({ lines: [title, ...rest], section, doubtful, priced }, page) {
  const { language, endsOpen, startsWithLink, readMarks, mostArePriced } = page;
  // "Chicken with" goes on in the next line, while "Ciorbă de pui /" is followed by its translation.
  const titleLines = endsOpen(title.text) && !/[/:]$/.test(title.text) ? [title, ...rest.splice(0, 1)] : [title];
  const description = withoutNutrition(rest);
  const lines = [...titleLines, ...description];
  // "With chicken" under "Noodles" is noodles with chicken.
  if (section && startsWithLink(title.text)) titleLines.unshift(section.lines[0]);
  const texts = { title: textOf(titleLines), description: textOf(description), heading: textOf(section?.lines ?? []) };
  const isTitleCut = titleLines.some(({ hasGaps }) => hasGaps) || hasScrap(texts.title, language);
  const breaksOff = description.length === 0 && endsOpen(texts.title);
  const mayLackText = doubtful || isTitleCut || breaksOff || lines.some((line) => line.confidence < SURE);
  const marks = [...lines, ...(section?.lines ?? [])].flatMap((line) => line.marks);
  return {
    ...readDish(texts, language, {
      unsure: wordSet(lines.flatMap((line) => line.unsureWords).join(' ')),
      doubtful: mayLackText || startsWithLink(title.text),
    }),
    ...readMarks(marks, mayLackText || (mostArePriced && !priced)),
  };
}

function dishesIn(lines, language) {
  const words = layoutWords(language);
  const key = keyAmong(lines, language);
  const isInKey = (line) => key.lines.some((other) => other.words === line.words);
  const isOfDish = (line) => !isInKey(line) && !line.isNutrition && !givesNutrition(line.text);
  const marks = lines.filter(isOfDish).flatMap((line) => (isSmallPrint(line.text) ? [] : line.marks));
  const readMarks = markReader(marks, key.entries, language);
  const entries = groupEntries(lines, words).filter(
    ({ heading, lines: [title] }) =>
      !heading && !isInKey(title) && !isSmallPrint(title.text) && /\p{L}{3}/u.test(title.text),
  );
  // Among titles with capitals, a paragraph that starts without one is a note to the guest or a stray description.
  const startsLow = (entry) => /^\P{L}*\p{Ll}/u.test(entry.lines[0].text);
  const titlesStartLow = entries.filter(startsLow).length > entries.length / 2;
  const mostArePriced = entries.filter(({ priced }) => priced).length > entries.length / 2;
  function isProse(entry) {
    const [title] = entry.lines;
    const isLow = startsLow(entry) && !titlesStartLow;
    if (entry.priced) return (isLow && isList(title)) || isExtra(title.text);
    const runsOn = isList(title) || title.text.split(' ').length > LONGEST_UNPRICED_TITLE;
    return isLow || isExtra(title.text) || isServingNote(title.text) || (mostArePriced && runsOn);
  }
  return entries
    .filter((entry) => !isProse(entry))
    .flatMap((entry) => {
      const { priced, section } = entry;
      const dish = readEntry(entry, { ...words, language, readMarks, mostArePriced });
      const signsOfDish = [priced, namesFood(dish), entry.lines[0].confidence >= LEGIBLE].filter(Boolean);
      const amongDrinks = listsOnlyDrinks(section?.lines[0].text ?? '', language);
      return signsOfDish.length > 1 ? { ...dish, priced, drink: isDrink(dish, amongDrinks) } : [];
    });
}

/**
 * Turns the words on a page into dishes. OCR's own page confidence is no guide: it gives a photo of a pizza 95.
 * @param {import('./printedLines.js').PrintedWord[][]} rows
 * @param {string} preferred The language to assume where the words do not tell.
 * @returns {{language: string, legibleWords: number, dishes: import('./readDish.js').ReadDish[], failure?: 'unreadable' | 'unsupported_language'}}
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
  const withFood = dishes.filter(namesFood);
  const foodShare = withFood.flatMap((dish) => dish.parts).length / legibleWords;
  const isMenu = withFood.some((dish) => dish.priced) || withFood.length >= MIN_UNPRICED_DISHES;
  if (!isMenu || foodShare < MIN_FOOD_SHARE) return failed('unreadable');
  return { language, legibleWords, dishes: dishes.filter(({ drink }) => !drink) };
}
