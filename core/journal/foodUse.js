import { itemKey } from '../foods/names.js';
import { itemOf, ownFoodsInUse } from '../meals/ownFoods.js';

/**
 * @typedef {{foodId: string | null, freeText: string | null, uses: number}} FoodUse
 * @param {object[]} meals The newest first.
 * @returns {FoodUse[]} The user's own foods, then each other food of the meals, in its latest spelling.
 */
export function foodUseIn(meals, ownFoods) {
  const byKey = new Map();
  for (const { foodId, freeText } of [...ownFoodsInUse(ownFoods).map(itemOf), ...meals.flatMap(({ items }) => items)]) {
    const key = itemKey({ foodId, freeText });
    if (!byKey.has(key)) byKey.set(key, { foodId, freeText, uses: 0 });
    byKey.get(key).uses += 1;
  }
  return [...byKey.values()];
}
