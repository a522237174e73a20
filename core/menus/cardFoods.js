import { nameOfFood } from '../meals/ownFoods.js';

/**
 * @typedef {object} CardFood A food that a dish's card shows, for the user to keep or drop.
 * @property {string} foodId
 * @property {string} name
 * @property {boolean} unsure It is not plainly printed.
 * @property {boolean} expected One tick logs it.
 * @property {string[]} without
 */

/**
 * The printed foods, then the usual ingredients that the card warns of. A choice or a trace may count against a dish,
 * but is not logged unasked, or it could be blamed for a bad day.
 * @param {import('./orders.js').Order} order
 * @returns {CardFood[]}
 */
export function cardFoods({ parts, leaveOff, verdict }, guest) {
  const isExpected = ({ foodId, source }) => ['printed', 'likely'].includes(source) && !leaveOff.includes(foodId);
  const isNamed = (foodId) => guest.rate({ foodId }).warns || verdict === 'moderate';
  const usual = [...new Set(parts.filter(isExpected).flatMap(({ trouble }) => trouble))]
    .filter((id) => isNamed(id) && !parts.some(({ foodId }) => foodId === id))
    .map((foodId) => ({ foodId, source: 'likely', without: [] }));
  return [...parts, ...usual].map((part) => ({
    foodId: part.foodId,
    name: nameOfFood(part.foodId, guest.language, guest.ownFoods),
    unsure: part.source !== 'printed',
    expected: isExpected(part),
    without: part.without,
  }));
}
