import { foodById, partsOf, worstRating } from './catalogue.js';

export const RATING_OF_VERDICT = { tolerated: 'safe', moderate: 'moderate', reaction: 'avoid' };

/** Food id to verdict, without the tolerances that were cleared. */
export const verdictsByFood = (tolerances) =>
  new Map(tolerances.filter(({ verdict }) => verdict).map(({ foodId, verdict }) => [foodId, verdict]));

/**
 * The user's own verdict on a food, or else the worst among the list's rating and the effective ratings of
 * its ingredients or forms. `personal` says that a verdict, on the food or on a part of it, decided the result.
 * @param {string | null} foodId
 * @param {Map<string, string>} [verdicts]
 * @returns {{rating: 'safe' | 'moderate' | 'avoid' | 'unrated', personal: boolean}}
 */
export function effectiveRating(foodId, verdicts) {
  const verdict = verdicts?.get(foodId);
  if (verdict) return { rating: RATING_OF_VERDICT[verdict], personal: true };

  const food = foodById(foodId);
  if (!food) return { rating: 'unrated', personal: false };

  const rating = worstRating([food.ownRating, ...partsOf(food).map((id) => effectiveRating(id, verdicts).rating)]);
  return { rating, personal: rating !== food.listRating };
}
