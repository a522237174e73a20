import { contentsOf, itemKey } from '../foods/index.js';
import { isOwnId, nameOfFood, ownFoodNamed } from '../meals/ownFoods.js';
import { personalReader } from '../meals/personalReader.js';

/**
 * A food in the shape of a meal item. One of the user's own has its name as `freeText`.
 * @typedef {{foodId: string | null, freeText: string | null, ownId?: string}} NamedFood
 *
 * What one meal item is made of.
 * @typedef {object} Holding
 * @property {string[]} named The listed and own foods that the item itself names. Typed words that were not fully
 *   understood are a food as well, under their `itemKey`.
 * @property {string[]} held Those, their ingredients and their base foods.
 * @property {boolean} leftover
 * @property {(id: string) => NamedFood} foodOf For one of `held`.
 */

export const listedFood = (foodId) => ({ foodId, freeText: null });

/**
 * The one place where patterns ask what a meal item holds.
 * @param {import('../journal/days.js').Journal} journal
 * @returns {(item: {foodId?: string, freeText?: string}) => Holding}
 */
export function holdingsIn(journal) {
  const { profile, ownFoods = [] } = journal;
  const { read } = personalReader(journal, profile?.locale);

  function holdingOf(item, reading) {
    const isUnread =
      !item.foodId && !reading.complete && item.freeText?.trim() && !ownFoodNamed(item.freeText, ownFoods);
    const unlisted = [...reading.ownIds, ...(isUnread ? [itemKey(item)] : [])];
    function foodOf(id) {
      if (isOwnId(id)) return { foodId: null, freeText: nameOfFood(id, profile?.locale, ownFoods), ownId: id };
      return unlisted.includes(id) ? { foodId: null, freeText: item.freeText } : listedFood(id);
    }
    // The reader marks a recipe's unknown part with the key of an empty text.
    const withUnlisted = (ids) => [...ids.filter((id) => id !== itemKey({})), ...unlisted];
    return {
      named: withUnlisted(reading.foods.flatMap(({ foodId, ownId }) => (ownId ? [] : foodId))),
      held: withUnlisted(contentsOf(reading)),
      leftover: reading.leftover,
      foodOf,
    };
  }

  const holdings = new Map();
  return (item) => {
    const reading = read(item);
    return holdings.get(reading) ?? holdings.set(reading, holdingOf(item, reading)).get(reading);
  };
}
