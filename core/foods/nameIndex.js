import { foldText } from '../language/typedInput.js';
import { FOODS } from './catalogue.js';

/**
 * @typedef {object} IndexedName
 * @property {import('./catalogue.js').Food} food
 * @property {string} text Its search form after one space, so that every word starts with a space.
 * @property {boolean} alias
 */

const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Folded, with punctuation as spaces: "Goat’s-milk" and "goats milk" are one name. */
export const searchForm = (text) => foldText(text.replace(/['’]/g, '').replace(/[-–,.;:!?()/&+"]/g, ' '));

/** A German name is also written with ae, oe and ue for its umlauts. */
export function spellingsOf(name, language) {
  if (language !== 'de') return [name];
  const spelledOut = name.replace(/[äöü]/gi, (umlaut) => UMLAUT_SPELLINGS[umlaut.toLowerCase()]);
  return spelledOut === name ? [name] : [name, spelledOut];
}

const indexes = {};

/** Built on first use, to keep it out of start-up. @returns {IndexedName[]} */
export function nameIndex(language) {
  indexes[language] ??= FOODS.flatMap((food) =>
    food.names[language].flatMap((name, position) =>
      spellingsOf(name, language).map((spelling) => ({ food, text: ` ${searchForm(spelling)}`, alias: position > 0 })),
    ),
  );
  return indexes[language];
}
