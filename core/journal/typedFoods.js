import { itemKey, listedItems, searchFoods } from '../foods/index.js';
import { foldText } from '../language/typedInput.js';

const SEARCH_RESULTS = 8;
const RECENT_FOODS = 6;

// A comma between digits is a decimal mark, as in "milk 1,5%", and one in brackets belongs to the dish before them.
const SEPARATOR = /(?:[;\n]|,(?!\d)|(?<!\d),)(?<!\([^)]*)(?: *(?:and|und|[sșş]i) )?/i;

// A one-line field turns the line breaks of a pasted list into spaces, which leaves only its bullets.
const BULLET = /(?:^|\s)[-–•*]\s/g;
const withoutBullets = (typed) => (typed.trimStart().search(BULLET) === 0 ? typed.replace(BULLET, '\n') : typed);

export const splitTypedFoods = (typed) =>
  withoutBullets(typed)
    .split(SEPARATOR)
    .map((name) => name.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** Only an exact name becomes a listed food, so "beer" is never taken for beef. Anything else stays as typed. */
export const itemsFromNames = (names, locale) =>
  names.flatMap((name) => listedItems(name, locale) ?? { foodId: null, freeText: name });

/** `items` followed by those of `added` that are not there yet. One that is there takes the new amount, if any. */
export function withItems(items, added) {
  const all = [...items];
  for (const { foodId, freeText, amount = null } of added) {
    const item = { foodId, freeText, amount };
    const at = all.findIndex((other) => itemKey(other) === itemKey(item));
    if (at < 0) all.push(item);
    else if (amount) all[at] = { ...all[at], amount };
  }
  return all;
}

/**
 * @typedef {{foodId: string | null, freeText: string | null, uses: number, lastUsed: string}} FoodUse
 * @param {FoodUse[]} rows One for each spelling.
 * @returns {FoodUse[]} One for each food, in its latest spelling, the most recent first.
 */
export function mergeSpellings(rows) {
  const byKey = new Map();
  for (const row of [...rows].sort((a, b) => (a.lastUsed < b.lastUsed ? 1 : -1))) {
    const known = byKey.get(itemKey(row));
    if (known) known.uses += row.uses;
    else byKey.set(itemKey(row), { ...row });
  }
  return [...byKey.values()];
}

/** The most frequent foods, then the most recent of the rest. @param {FoodUse[]} foodUse */
export function familiarFoods(foodUse, limit) {
  const frequent = [...foodUse].sort((a, b) => b.uses - a.uses).slice(0, limit - RECENT_FOODS);
  return [...frequent, ...foodUse.filter((food) => !frequent.includes(food)).slice(0, RECENT_FOODS)];
}

export const freeTextsLike = (name, foodUse) =>
  foodUse.filter(({ foodId, freeText }) => !foodId && foldText(freeText ?? '').includes(foldText(name)));

/** The user's own typed foods that fit, then the list's. @param {FoodUse[]} foodUse */
export function foodsMatching(name, foodUse, locale) {
  const useCounts = new Map(foodUse.map(({ foodId, uses }) => [foodId, uses]));
  const listed = searchFoods(name, { locale, useCounts, limit: SEARCH_RESULTS });
  const typedBefore = freeTextsLike(name, foodUse).slice(0, SEARCH_RESULTS / 2);
  return [...typedBefore, ...listed.map(({ id }) => ({ foodId: id, freeText: null }))];
}
