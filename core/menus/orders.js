// What one dish is for one user: as printed, and once the kitchen has left off what it can.
import { allergensIn, foodById, worstRating } from '../foods/index.js';
import { worstOf } from '../foods/judge.js';
import { isLeftOut } from '../foods/relations.js';
import { foldWords } from '../language/words.js';
import { dependsOnKind, isFlavour, isRecipe, toppingsOf } from './dishKinds.js';

/**
 * @typedef {'safe' | 'moderate' | 'unknown' | 'avoid'} Verdict
 *
 * @typedef {object} Order
 * @property {import('./readDish.js').ReadDish} dish
 * @property {object[]} parts The dish's, each with its `rateReading` and with `trouble`, its usual ingredients that are not safe.
 * @property {object[]} kept The parts that are served after the changes, rated as they are then.
 * @property {Verdict} verdict As printed.
 * @property {Verdict} verdictAsOrdered
 * @property {string[]} leaveOff
 * @property {string[]} remains The foods to avoid that cannot be left off.
 * @property {string[]} allergens
 * @property {boolean} mayHoldAllergen Also by its heading, by marks that could not be read, or by a word that is not on the list.
 * @property {string[]} reactions The foods marked as a reaction that reach it.
 */

const distinct = (ids) => [...new Set(ids)];
const idsOf = (parts) => parts.map(({ foodId }) => foodId);

/** A dish that is built on another is explained by what is in that one. The user's verdict on a dish ends that. */
function ingredientsOf(foodId, verdicts) {
  if (!isRecipe(foodId) || verdicts.has(foodId)) return [];
  return foodById(foodId).ingredients.flatMap((id) =>
    foodById(id).category === 'dishes' && !verdicts.has(id) ? ingredientsOf(id, verdicts) : id,
  );
}

function ratePart(part, guest) {
  const trouble = ingredientsOf(part.foodId, guest.verdicts).filter((foodId) => {
    const { rating, warns } = guest.rate({ foodId });
    return (warns || rating === 'moderate') && !isLeftOut(foodId, part.without);
  });
  return { ...part, ...guest.rate(part), trouble: distinct(trouble) };
}

const markedAllergens = ({ marked = [] }, guest) => allergensIn(marked, guest.allergens);

const marksWarn = (dish, guest) => markedAllergens(dish, guest).length > 0 || (guest.hasAllergy && dish.unreadMarks);

function verdictOn(parts, dish, guest) {
  if (parts.length === 0) return 'unknown';
  const worst = worstRating(parts.map(({ rating }) => rating));
  if (worst === 'avoid') return worst;
  // An allergen, or a kind of something that the user reacts to, is no good choice however little histamine it has.
  if (parts.some(({ warns }) => warns) || marksWarn(dish, guest)) return 'unknown';
  const onlyInHeading = dish.sectionFoods.filter((id) => !idsOf(dish.parts).includes(id));
  const section = worstOf(onlyInHeading, guest.verdicts) ?? 'safe';
  if (worst === 'moderate') return section === 'avoid' || dish.unknownWords.length > parts.length ? 'unknown' : worst;
  const mayHoldMore =
    dish.doubtful ||
    dish.unknownWords.length > 0 ||
    parts.some(({ source }) => source === 'likely') ||
    idsOf(parts).every(isFlavour);
  return worst === 'safe' && section === 'safe' && !mayHoldMore ? 'safe' : 'unknown';
}

/** @param {import('./readDish.js').ReadDish} dish @param {import('./guest.js').Guest} guest @returns {Order} */
export function orderOf(dish, guest) {
  const harmfulIn = ({ trouble }) => trouble.filter((foodId) => guest.rate({ foodId }).warns);
  const culpritsIn = (part) => (harmfulIn(part).length > 0 ? harmfulIn(part) : [part.foodId]);
  const parts = dish.parts.map((part) => ratePart(part, guest));

  // The tomato of a tomato and mozzarella salad is the dish, whatever a salad usually allows.
  const fixed = idsOf(parts.filter(({ removable }) => !removable));
  const toppingsOff = (part) =>
    harmfulIn(part).filter((id) => toppingsOf(part.foodId).includes(id) && !fixed.includes(id));
  const unwanted = parts.filter(({ removable, warns }) => removable && warns);
  const comesOff = (part) =>
    part.removable && unwanted.some((other) => other === part || (part.phrase && other.phrase === part.phrase));
  const kept = parts
    .filter((part) => !comesOff(part))
    .map((part) => ratePart({ ...part, without: [...part.without, ...toppingsOff(part)] }, guest));

  const allergens = distinct([...parts.flatMap((part) => part.allergens), ...markedAllergens(dish, guest)]);
  return {
    dish,
    parts,
    kept,
    verdict: verdictOn(parts, dish, guest),
    verdictAsOrdered: verdictOn(kept, dish, guest),
    leaveOff: distinct(parts.flatMap((part) => (comesOff(part) ? part.foodId : toppingsOff(part)))),
    remains: distinct(kept.filter(({ warns }) => warns).flatMap(culpritsIn)),
    allergens,
    mayHoldAllergen:
      allergens.length + allergensIn(dish.sectionFoods, guest.allergens).length > 0 ||
      marksWarn(dish, guest) ||
      dish.unknownWords.some((word) => guest.allergyWords.includes(foldWords(word))),
    reactions: distinct(parts.flatMap((part) => part.reactions)),
  };
}

/** The order with no changes, for a dish that they would not mend. @param {Order} order @returns {Order} */
export const asPrinted = (order) => ({ ...order, kept: order.parts, leaveOff: [], verdictAsOrdered: order.verdict });

/** What to ask the waiter. @param {Order} order */
export function requestFor({ leaveOff, remains, verdictAsOrdered }, { verdicts }, isLead) {
  if (leaveOff.length > 0) return { kind: 'without', foodIds: leaveOff };
  if (remains.length === 0) return { kind: verdictAsOrdered === 'unknown' ? 'ingredients' : 'fresh' };
  if (remains.every((id) => dependsOnKind(id, verdicts))) return { kind: 'kind', foodIds: remains };
  // The user's own foods have no name in the waiter's language.
  const foodIds = remains.filter(foodById);
  return isLead || foodIds.length === 0 ? { kind: 'ingredients' } : { kind: 'instead', foodIds };
}
