import de from './packs/de/grammar.js';
import en from './packs/en/grammar.js';
import es from './packs/es/grammar.js';
import fr from './packs/fr/grammar.js';
import it from './packs/it/grammar.js';
import ro from './packs/ro/grammar.js';
import { spacedList, wordSet } from './words.js';

/**
 * @typedef {object} Grammar
 * @property {Set<string>} without Words that take away the food after them.
 * @property {Set<string>} and
 * @property {Set<string>} or
 * @property {Set<string>} with Words that add a food, the plain "with" first.
 * @property {Set<string>} of Words that say what something is made of.
 * @property {Set<string>} articles
 * @property {Set<string>} small All of the above and the other small words, which tell the languages apart.
 * @property {[string, string][]} endings An inflected ending, and what the listed form has in its place.
 * @property {[string, string][]} respellings Letters of a name, and another way to write them.
 * @property {string[]} shortWords Words of two letters that can be inflected or end a compound.
 * @property {string[]} joints Letters between the parts of a compound, in a language that forms them.
 * @property {boolean} [agrees] Every word of a name can be inflected, and not only its last.
 * @property {boolean} [nounsHaveCapitals] A capital is then no sign of a brand.
 * @property {boolean} [headFirst] It says "juice apple" where English says "apple juice".
 */

const PACKS = { en, ro, de, it, fr, es };
const SMALL_WORDS = ['without', 'and', 'or', 'with', 'of', 'articles', 'common'];
const SHORTEST_STEM = 2;

const rules = (list) => spacedList(list).map((rule) => rule.split('>'));

function readGrammar(pack) {
  const sets = SMALL_WORDS.map((kind) => [kind, wordSet(kind === 'and' ? `${pack.and} & +` : pack[kind])]);
  return {
    ...pack,
    ...Object.fromEntries(sets),
    small: new Set(sets.flatMap(([, set]) => [...set])),
    endings: rules(pack.endings),
    endingsByLastLetter: new Map(),
    respellings: rules(pack.respellings),
    shortWords: spacedList(pack.shortWords),
    joints: spacedList(pack.joints),
  };
}

const grammars = {};

/** Read on first use, to keep it out of start-up. @returns {Grammar} */
export const grammarOf = (language) => (grammars[language] ??= readGrammar(PACKS[language]));

/** The word for "and", as it is written. */
export const andWord = (language) => PACKS[language].and.split(' ')[0];

export const isSmallWord = (key, language) => grammarOf(language).small.has(key);

/** Whether a word ties the foods on its two sides together. */
export const isLink = (key, language) => ['and', 'or', 'with', 'of'].some((kind) => grammarOf(language)[kind].has(key));

/** The word itself, then the listed forms that it may be a plural, a case or a diminutive of. */
export function dictionaryForms(key, language) {
  const { and, endings, endingsByLastLetter, shortWords } = grammarOf(language);
  if (and.has(key)) return [key, [...and][0]];
  const forms = [key];
  const last = key.at(-1);
  if (!endingsByLastLetter.has(last))
    endingsByLastLetter.set(
      last,
      endings.filter(([ending]) => !ending || ending.endsWith(last)),
    );
  for (const rule of endingsByLastLetter.get(last)) {
    const stem = key.length - rule[0].length;
    // An abbreviation is no singular: "Co" is not cos.
    if (stem < SHORTEST_STEM || key.length === SHORTEST_STEM || !key.endsWith(rule[0])) continue;
    const form = key.slice(0, stem) + rule[1];
    if (form.length > SHORTEST_STEM || shortWords.includes(form)) forms.push(form);
  }
  return forms;
}
