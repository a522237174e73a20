import { phraseForm, phraseNamed } from '../language/matcher.js';
import { isOneSlipFrom, swappedAt } from '../language/typos.js';
import { LANGUAGES, languageOf } from '../schema/choices.js';
import { MAX_NAME_LENGTH } from '../schema/limits.js';
import { FOOD_LANGUAGES } from './allNames.js';
import { foodById } from './catalogue.js';
import { lexiconOf } from './reader/lexicon.js';
import { readFoods } from './reader/readFoods.js';

// Lower is better. A name in another of the app's languages counts, after those in the user's own, and so does a brand.
const OWN_RANKS = { whole: 0, start: 1, words: 2, inside: 4, typo: 7 };
const FOREIGN_RANKS = { whole: 3, start: 5, words: 6 };
const BRAND_RANKS = { start: 5 };
const [READ_RANK, GUESS_RANK] = [FOREIGN_RANKS.whole, OWN_RANKS.typo];
const WORST_CLEAR_RANK = 3;
const SHORTEST_LOOSE_QUERY = 3;
// In a shorter word, one wrong letter is another word: ham, jam, yam.
const SHORTEST_FORGIVEN = 4;

const nameLists = {};

/** A language's names as one text, which is searched far quicker than a list. Every word starts with a space. */
function namesIn(language) {
  if (!nameLists[language]) {
    const list = { text: '', byOffset: new Map() };
    lexiconOf(language).phrases.forEach(({ form, meaning: { foodIds, listed } }) => {
      if (foodIds?.length !== 1) return;
      list.byOffset.set(list.text.length, { text: ` ${form}`, food: foodById(foodIds[0]), listed });
      list.text += `| ${form}`;
    });
    nameLists[language] = list;
  }
  return nameLists[language];
}

function namesHolding({ pieces, mayStandAt }, language) {
  const { text, byOffset } = namesIn(language);
  const names = new Set();
  for (const piece of pieces) {
    for (let at = text.indexOf(piece); at >= 0; at = text.indexOf(piece, at + 1))
      if (!mayStandAt || mayStandAt(text, at)) names.add(byOffset.get(text.lastIndexOf('|', at)));
  }
  return names;
}

/** A test has `pieces`, one of which a name must hold, and `kindOf`, which says how such a name fits, if it does. */
function literalTest(typed) {
  const whole = ` ${typed}`;
  const wordStarts = typed.split(' ').map((word) => ` ${word}`);
  const loose = typed.length >= SHORTEST_LOOSE_QUERY;
  const [longest] = [...wordStarts].sort((a, b) => b.length - a.length);
  return {
    pieces: [loose ? longest.slice(1) : longest],
    kindOf(text) {
      if (text.startsWith(whole)) return text === whole ? 'whole' : 'start';
      if (wordStarts.every((start) => text.includes(start))) return 'words';
      return loose && text.includes(typed) ? 'inside' : null;
    },
  };
}

/** For names with a word that starts as `typed` does, but for one wrong, missing, extra or swapped letter. */
function typoTest(typed) {
  const middle = Math.floor(typed.length / 2);
  const [head, tail] = [typed.slice(0, middle), typed.slice(middle)];
  const startsAlike = (rest) =>
    // One error leaves one of the first two letters near the start, which rules out most words without measuring them.
    (rest[0] === typed[0] || rest[0] === typed[1] || rest[1] === typed[0] || rest[1] === typed[1]) &&
    [0, -1, 1].some((extra) => isOneSlipFrom(typed, rest.slice(0, typed.length + extra)));
  return {
    pieces: [` ${head}`, tail, ` ${swappedAt(typed, middle - 1)}`],
    // A short half is in hundreds of names. A head must be followed by some of the tail, and a tail stand a head into its word.
    mayStandAt(names, at) {
      if (names[at] !== ' ') return names.slice(Math.max(at - middle - 2, 0), at - middle + 1).includes(' ');
      const next = names.slice(at + middle + 1, at + middle + 3);
      return next.includes(tail[0]) || next.includes(tail[1]) || tail[0] === ' ';
    },
    kindOf(text) {
      for (let at = 0; at >= 0 && text.length - at >= typed.length; at = text.indexOf(' ', at + 1)) {
        if (startsAlike(text.slice(at + 1))) return 'typo';
      }
      return null;
    },
  };
}

function matchesFor(query, locale, own) {
  const language = languageOf(locale);
  const matches = new Map();
  let bestRank = Infinity;
  function offer(food, rank, place) {
    // Within a rank, shown names come before aliases and short names before long ones.
    const order = 1000 * rank + place;
    if (!(matches.get(food)?.order <= order)) matches.set(food, { food, rank, order });
    bestRank = Math.min(bestRank, rank);
  }
  function look(test, languages) {
    for (const each of languages) {
      namesHolding(test, each).forEach(({ text, food, listed }) => {
        if (!listed && (each !== language || languages.length === 1)) return;
        const rank = (listed ? (each === language ? OWN_RANKS : FOREIGN_RANKS) : BRAND_RANKS)[test.kindOf(text)];
        if (rank !== undefined) offer(food, rank, text.length + (listed === 'shown' ? 0 : 500));
      });
    }
  }
  const lookFor = (typed) => look(literalTest(typed), typed.length < SHORTEST_LOOSE_QUERY ? [language] : LANGUAGES);

  const typed = phraseForm(query.replaceAll('|', ' '));
  if (typed) lookFor(typed);
  if (typed && bestRank > WORST_CLEAR_RANK) {
    const { foods, unread } = readFoods(query, locale, own);
    foods.forEach(({ foodId, guessed }, place) => offer(foodById(foodId), guessed ? GUESS_RANK : READ_RANK, place));
    // In "200 g chick" the last word is still being typed.
    const last = [...unread, ...foods].find(({ from, to }) => from > 0 && to === query.trimEnd().length);
    if (last && bestRank > WORST_CLEAR_RANK) lookFor(phraseForm(last.text));
    if (foods.length < 2 && typed.length >= SHORTEST_FORGIVEN) look(typoTest(typed), [language]);
  }
  return [...matches.values()];
}

/**
 * The foods that fit what was typed so far, best first: by name, or else as the reader finds them in it.
 * `guessed` marks those that fit only if the text has a typing error.
 * @param {string} query
 * @param {{locale: string, useCounts?: Map<string, number>, limit?: number, own?: object}} options `useCounts` is by food id.
 * @returns {{food: import('./catalogue.js').Food, guessed: boolean}[]}
 */
export function foodMatches(query, { locale, useCounts, limit = 30, own }) {
  const matches = query.length > MAX_NAME_LENGTH ? [] : matchesFor(query, locale, own);
  for (const match of matches) {
    // A habit lifts a clear match over all others, and a loose one only among its equals.
    match.group = Math.max(match.rank, WORST_CLEAR_RANK);
    match.uses = useCounts?.get(match.food.id) ?? 0;
  }
  return matches
    .sort((a, b) => a.group - b.group || b.uses - a.uses || a.order - b.order)
    .slice(0, limit)
    .map(({ food, rank }) => ({ food, guessed: rank >= GUESS_RANK }));
}

export const searchFoods = (query, options) => foodMatches(query, options).map(({ food }) => food);

/** The food that has exactly this name or alias: in the user's language, or else in the others if they agree. */
export function exactFood(text, locale) {
  const idsIn = (language) => {
    const term = phraseNamed(lexiconOf(language), text)?.meaning;
    return term?.listed ? term.foodIds : [];
  };
  const own = idsIn(languageOf(locale));
  const ids = new Set(own.length > 0 ? own : LANGUAGES.flatMap(idsIn));
  return ids.size === 1 ? foodById([...ids][0]) : null;
}

/** The alias or foreign name by which `query` found a food, or null if its shown name explains the match. */
export function matchedAlias(food, query, locale) {
  const { kindOf } = literalTest(phraseForm(query));
  const names = [languageOf(locale), ...LANGUAGES].flatMap((language) => food.names[language]);
  const position = names.findIndex((name) => kindOf(` ${phraseForm(name)}`));
  return position > 0 ? names[position] : null;
}

/** Small jobs that build the indexes, the user's language first. Run them when an editor opens, so that no key waits. */
export const readerWarmUps = (locale) =>
  [...new Set([languageOf(locale), ...FOOD_LANGUAGES])].map((language) => () => {
    (LANGUAGES.includes(language) ? namesIn : lexiconOf)(language);
  });
