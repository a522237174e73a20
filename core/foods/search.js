import { MAX_NAME_LENGTH } from '../schema/values.js';
import { LANGUAGES, languageOf } from '../schema/choices.js';
import { nameIndex, searchForm } from './nameIndex.js';
import { typoTest } from './typos.js';

// Lower is better. A name in another of the app's languages counts, after those in the user's own.
const OWN_RANKS = { whole: 0, start: 1, words: 2, inside: 4, typo: 7 };
const FOREIGN_RANKS = { whole: 3, start: 5, words: 6, typo: 8 };
const WORST_CLEAR_RANK = 3;
const SHORTEST_LOOSE_QUERY = 3;

const otherLanguages = (language) => LANGUAGES.filter((other) => other !== language);

function literalTest(typed) {
  const whole = ` ${typed}`;
  const words = typed.split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  return (text) => {
    if (!text.includes(words[0])) return null;
    if (text.startsWith(whole)) return text === whole ? 'whole' : 'start';
    if (wordStarts.every((start) => text.includes(start))) return 'words';
    return typed.length >= SHORTEST_LOOSE_QUERY && text.includes(typed) ? 'inside' : null;
  };
}

const byCloseness = (a, b) => a.rank - b.rank || a.alias - b.alias || a.length - b.length;

function addMatches(matches, language, ranks, kindOfMatch) {
  for (const { food, text, alias } of nameIndex(language)) {
    const kind = kindOfMatch(text);
    if (!kind || !(kind in ranks)) continue;
    const match = { food, rank: ranks[kind], alias, length: text.length };
    const best = matches.get(food);
    if (!best || byCloseness(match, best) < 0) matches.set(food, match);
  }
}

/**
 * Foods whose name or alias fits what was typed so far, best first. Case and accents do not matter, and
 * one typing error is forgiven where nothing fits clearly.
 * @param {string} query
 * @param {{locale: string, useCounts?: Map<string, number>, limit?: number}} options `useCounts` is by food id.
 */
export function searchFoods(query, { locale, useCounts, limit = 30 }) {
  const typed = query.length > MAX_NAME_LENGTH ? '' : searchForm(query);
  if (!typed) return [];

  const language = languageOf(locale);
  const matches = new Map();
  const look = (kindOfMatch) => {
    addMatches(matches, language, OWN_RANKS, kindOfMatch);
    if (typed.length < SHORTEST_LOOSE_QUERY) return;
    for (const other of otherLanguages(language)) addMatches(matches, other, FOREIGN_RANKS, kindOfMatch);
  };
  const isClear = ({ rank }) => rank <= WORST_CLEAR_RANK;

  look(literalTest(typed));
  const isTypo = ![...matches.values()].some(isClear) && typoTest(typed);
  if (isTypo) look((text) => isTypo(text) && 'typo');

  // A habit lifts a clear match over all others, and a loose one only among its equals.
  const uses = ({ food }) => useCounts?.get(food.id) ?? 0;
  const group = (match) => Math.max(match.rank, WORST_CLEAR_RANK);
  return [...matches.values()]
    .sort((a, b) => group(a) - group(b) || uses(b) - uses(a) || byCloseness(a, b))
    .slice(0, limit)
    .map(({ food }) => food);
}

/** The food that has exactly this name or alias: in the user's language, or else in the others if they agree. */
export function exactFood(text, locale) {
  const whole = ` ${searchForm(text)}`;
  const foodIn = (language) => nameIndex(language).find((name) => name.text === whole)?.food;

  const language = languageOf(locale);
  const own = foodIn(language);
  if (own) return own;
  const foreign = new Set(otherLanguages(language).map(foodIn).filter(Boolean));
  return foreign.size === 1 ? [...foreign][0] : null;
}

/** The alias or foreign name by which `query` found a food, or null if its shown name explains the match. */
export function matchedAlias(food, query, locale) {
  const language = languageOf(locale);
  const fits = literalTest(searchForm(query));
  const names = [language, ...otherLanguages(language)].flatMap((each) => food.names[each]);
  const position = names.findIndex((name) => fits(` ${searchForm(name)}`));
  return position > 0 ? names[position] : null;
}
