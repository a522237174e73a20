import { RATINGS } from '../schema/choices.js';
import { foodById, worstRating } from './catalogue.js';
import { effectiveRating } from './ratings.js';

/** Whether `food` is, or is usually made with, `part`. */
export const holds = (food, part) => food === part || foodById(food).ingredients.some((id) => holds(id, part));

/** The verdicts under which a dish is rated once the `absent` foods are left out of it. */
export const leavingOut = (absent, verdicts) => new Map([...verdicts, ...absent.map((id) => [id, 'tolerated'])]);

export const ratingOf = (foodId, verdicts) => effectiveRating(foodId, verdicts).rating;

/** The ingredients that keep a dish from being safe, worst first. None where the user rated the dish itself. */
export function troubleIn(foodId, verdicts) {
  if (verdicts.has(foodId)) return [];
  const severity = (id) => RATINGS.indexOf(ratingOf(id, verdicts));
  // A dish that is built on another is explained by what is in that one.
  const opened = (id) => (foodById(id).category === 'dishes' && !verdicts.has(id) ? troubleIn(id, verdicts) : [id]);
  const trouble = foodById(foodId)
    .ingredients.flatMap(opened)
    .filter((id) => severity(id) > 0);
  return [...new Set(trouble)].sort((a, b) => severity(b) - severity(a));
}

export const worstOf = (foodIds, verdicts) => worstRating(foodIds.map((id) => ratingOf(id, verdicts)));
