// What speaks against a food for this user, beside its rating.
import { worstRating } from './catalogue.js';
import { leavingOut } from './judge.js';
import { effectiveRating } from './ratings.js';
import { ALLERGY_FAMILIES } from './relationTables.js';
import { following, isLeftOut, linkedTo, originsOf, partsWithin } from './relations.js';

/**
 * The foods marked as a reaction that this one is, is a kind of, is made from or holds. The nearest verdict on each way
 * decides, so a mozzarella that the user tolerates is not reached by a reaction to cheese, alone or on a pizza.
 * @param {string[]} [without] Ingredients that it lacks.
 */
export function reactionsReaching(foodId, verdicts, without = []) {
  function reaching(id, relations) {
    if (verdicts.has(id)) return verdicts.get(id) === 'reaction' ? [id] : [];
    // What a broader food is usually made of says nothing of this one: spelt pasta is pasta, but holds no wheat.
    const above = linkedTo(id, ['kind', 'prepared', 'product']).flatMap((next) => reaching(next, []));
    const within = linkedTo(id, relations).filter((next) => !isLeftOut(next, without));
    return [...above, ...within.flatMap((next) => reaching(next, relations))];
  }
  return verdicts?.size > 0 ? [...new Set(reaching(foodId, ['ingredients']))] : [];
}

// A bare word may be any of its forms, so "berries" warns of strawberries.
const possiblePartsOf = following('ingredients', 'forms');

function familyOf(allergen) {
  // Beer is made from barley, but an allergy to it is none to gluten.
  const origins = originsOf(allergen).includes('alcohol') ? [] : originsOf(allergen);
  const families = ALLERGY_FAMILIES.map((family) => family.split(' '));
  return [allergen, ...families.filter((family) => family.some((id) => origins.includes(id))).flat()];
}

/** Those of `allergens` that one of the foods is, holds or shares a family with. */
export function allergensIn(foodIds, allergens) {
  if (allergens.length === 0) return [];
  const origins = new Set(foodIds.flatMap(possiblePartsOf).flatMap(originsOf));
  return allergens.filter((allergen) => familyOf(allergen).some((id) => origins.has(id)));
}

/** Whether a food may be offered unasked: no reaction reaches it, and no stated allergy. */
export const maySuggest = (foodId, { verdicts, allergens = [] }) =>
  reactionsReaching(foodId, verdicts).length === 0 && allergensIn([foodId], allergens).length === 0;

function ratingWithout({ foodId, without }, verdicts) {
  const leftOut = partsWithin(foodId).filter((id) => id !== foodId && isLeftOut(id, without));
  return effectiveRating(foodId, leftOut.length > 0 ? leavingOut(leftOut, verdicts) : verdicts).rating;
}

/**
 * A text takes avoid or moderate from what it holds, and is safe only when all of it was understood.
 * A verdict on one of the user's own foods stands for its ingredients.
 * @param {import('./reader/readFoods.js').Reading} reading
 * @param {{verdicts?: Map<string, string>, allergens?: string[]}} [user]
 * @returns {{rating: string, personal: boolean, reactions: string[], allergens: string[], warns: boolean}}
 */
export function rateReading({ foods, foodIds, ownIds, complete }, { verdicts = new Map(), allergens = [] } = {}) {
  const ratingUnder = (known) =>
    worstRating([
      complete ? 'safe' : 'unrated',
      ...foods.filter(({ ownId }) => !known.has(ownId)).map((food) => ratingWithout(food, known)),
      ...ownIds
        .filter((id) => known.has(id) || !foods.some(({ ownId }) => ownId === id))
        .map((id) => effectiveRating(id, known).rating),
    ]);
  const rating = ratingUnder(verdicts);
  const reactions = new Set([
    ...ownIds.filter((id) => verdicts.get(id) === 'reaction'),
    ...foods.flatMap(({ foodId, without, ownId }) =>
      verdicts.has(ownId) ? [] : reactionsReaching(foodId, verdicts, without),
    ),
  ]);
  const allergic = allergensIn(foodIds, allergens);
  const decides = (id) => verdicts.has(id) && effectiveRating(id, verdicts).rating === rating;
  return {
    rating,
    personal: [...foodIds, ...ownIds].some(decides) || rating !== ratingUnder(new Map()),
    reactions: [...reactions],
    allergens: allergic,
    warns: rating === 'avoid' || reactions.size + allergic.length > 0,
  };
}
