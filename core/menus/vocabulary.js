import { MEAL_PACKS } from '../foods/reader/lexicon.js';
import { grammarOf, isLink, isSmallWord } from '../language/grammar.js';
import { splitWords, wordSet } from '../language/words.js';

// Of all six languages together, since many menus say everything twice.
const menuWords = (list) =>
  wordSet(
    Object.values(MEAL_PACKS)
      .map(({ menu }) => menu[list])
      .join(' '),
  );

const SECTIONS = menuWords('sections');
// Under these headings a dish is named for its main food alone, without its stock or batter.
const RECIPE_SECTIONS = menuWords('recipeSections');
/** What follows one of these is on offer, or there only in traces. */
export const OFFERS = menuWords('offers');

const NOT_A_DISH = /www\.|@|\b(?:tel|telefon|phone|wifi|coperto|servizio|service charge|cubierto)\b|\d\d:\d\d/i;

export const hidesIngredients = (heading) => splitWords(heading).some(({ key }) => RECIPE_SECTIONS.has(key));

/** "Cream of broccoli" is a soup. */
export const hidesStock = (title) => /^cream of\b/i.test(title);

/** An address, opening hours or a cover charge. */
export const isSmallPrint = (text) => NOT_A_DISH.test(text);

/** What grouping lines into dishes needs to know of a language. */
export function layoutWords(language) {
  return {
    namesSection(text) {
      const words = splitWords(text).filter(({ key }) => key.length > 1 && !isSmallWord(key, language));
      return words.length > 0 && words.every(({ key }) => SECTIONS.has(key));
    },
    endsOpen: (text) => /[,/&:-]$/.test(text) || isLink(splitWords(text).at(-1).key, language),
    startsWithLink(text) {
      const [{ key }] = splitWords(text);
      return isLink(key, language) || grammarOf(language).without.has(key);
    },
  };
}
