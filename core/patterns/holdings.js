import { contentsOf, itemKey, itemReader } from '../foods/index.js';

/**
 * What one meal item is made of.
 * @typedef {object} Holding
 * @property {string[]} named The foods that the item itself names. Typed words that were not fully understood are a food
 *   of their own as well, under their `itemKey`.
 * @property {string[]} held Those, their ingredients and their base foods.
 * @property {boolean} leftover
 */

/**
 * The one place where patterns ask what a meal item holds.
 * @param {import('../journal/days.js').Journal} journal
 * @returns {(item: {foodId?: string, freeText?: string}) => Holding}
 */
export function holdingsIn({ profile }) {
  const read = itemReader(profile?.locale);
  const holdings = new Map();
  return (item) => {
    const reading = read(item);
    if (!holdings.has(reading)) {
      const unread = !item.foodId && !reading.complete && item.freeText?.trim() ? [itemKey(item)] : [];
      const { foodIds, leftover } = reading;
      holdings.set(reading, { named: [...foodIds, ...unread], held: [...contentsOf(reading), ...unread], leftover });
    }
    return holdings.get(reading);
  };
}
