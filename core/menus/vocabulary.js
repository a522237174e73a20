import { grammarOf, isLink, isSmallWord } from '../language/grammar.js';
import de from '../language/packs/de/menus.js';
import en from '../language/packs/en/menus.js';
import es from '../language/packs/es/menus.js';
import fr from '../language/packs/fr/menus.js';
import it from '../language/packs/it/menus.js';
import ro from '../language/packs/ro/menus.js';
import { splitWords, wordSet } from '../language/words.js';

const PACKS = { en, ro, de, it, fr, es };

// Of all six languages together, since many menus say everything twice.
const menuWords = (...lists) =>
  wordSet(
    Object.values(PACKS)
      .flatMap((pack) => lists.map((list) => pack[list]))
      .join(' '),
  );

const SECTIONS = menuWords('sections', 'drinkSections');
const FOOD_SECTIONS = menuWords('sections');
const DRINK_SECTIONS = menuWords('drinkSections');
// Under these headings a dish is named for its main food alone, without its stock or batter.
const RECIPE_SECTIONS = menuWords('recipeSections');
const NUTRITION = menuWords('nutrition');
const SMALL_PRINT = menuWords('smallPrint');
/** What follows one of these is on offer: "add bacon". */
export const OFFERS = menuWords('offers');
/** What follows one of these is declared for allergies: "may contain nuts". */
export const TRACES = menuWords('traces');
/** What follows one of these is put on the plate after cooking: "served with chips". */
export const SERVED = menuWords('served');
/** What follows one of these is cooked with the dish: "braised in wine". By language, as "a" means this only in some. */
export const COOKED_IN = Object.fromEntries(
  Object.entries(PACKS).map(([code, pack]) => [code, wordSet(pack.cookedIn)]),
);

const ADDRESS_HOURS_OR_FOOTNOTE = /www\.|@|\d\d:\d\d|^\*/i;

const countOf = (list, text) => splitWords(text).filter(({ key }) => list.has(key)).length;

export const hidesIngredients = (heading) => countOf(RECIPE_SECTIONS, heading) > 0;

/** "Hot drinks" does, and "Desserts and drinks" does not. */
export const listsOnlyDrinks = (heading, language) =>
  countOf(DRINK_SECTIONS, heading) > 0 &&
  !(countOf(FOOD_SECTIONS, heading) > 0 && countOf(grammarOf(language).and, heading) > 0);

/** "Cream of broccoli" is a soup. */
export const hidesStock = (title) => /^cream of\b/i.test(title);

/** An address, opening hours, a cover charge or a note to the guest. */
export const isSmallPrint = (text) => ADDRESS_HOURS_OR_FOOTNOTE.test(text) || countOf(SMALL_PRINT, text) > 0;

/** "Add bacon" */
export const isExtra = (title) => OFFERS.has(splitWords(title)[0]?.key);

/** "Served with chips" */
export const isServingNote = (title) => SERVED.has(splitWords(title)[0]?.key);

export const givesNutrition = (text) => countOf(NUTRITION, text) > 1;

export const declaresAllergens = (text) => countOf(TRACES, text) > 0;

/** What grouping lines into dishes needs to know of a language. */
export function layoutWords(language) {
  return {
    namesSection(text) {
      const words = splitWords(text).filter(({ key }) => key.length > 1 && !isSmallWord(key, language));
      return words.length > 0 && words.every(({ key }) => SECTIONS.has(key));
    },
    endsOpen: (text) => /[,/&:-]$/.test(text) || isLink(splitWords(text).at(-1).key, language),
    listsAllergens: (text) => TRACES.has(splitWords(text)[0].key),
    startsWithLink(text) {
      const [{ key }] = splitWords(text);
      return isLink(key, language) || grammarOf(language).without.has(key);
    },
  };
}
