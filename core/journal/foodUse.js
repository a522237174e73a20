import { itemKey } from '../foods/names.js';

const RECENT_FOODS = 6;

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
