// Single foods that the meal editor offers as chips.
import { daysBetween } from '../basics/dates.js';
import { itemKey, itemName, sortedByName } from '../foods/names.js';
import { languageOf } from '../schema/choices.js';
import { isCooked } from './habits.js';
import { itemOf, ownFoodsInUse } from './ownFoods.js';
import { starterFoods } from './starterFoods.js';

const MOST_CHIPS = 24;
const FEWEST_CHIPS = 12;
/** The room of 24 chips with short names, in letters. A chip's edges take that of four. */
const ROOM = { letters: 350, edges: 4 };
const MOST_DISHES = 6;
const MOST_COMPANIONS = 8;
const COMPANIONS_PER_FOOD = 3;
const HALF_LIFE_DAYS = 30;

/** How much a meal of one type says about another. What is cooked for dinner also turns up at lunch. */
function likeness(a, b) {
  if (a === b) return 1;
  return isCooked(a) && isCooked(b) ? 0.4 : 0.03;
}

/** The foods of the meals, the weightiest first. Each has the spelling of its latest meal. */
function rankFoods(meals, weightOf) {
  const foods = new Map();
  for (const meal of meals) {
    const weight = weightOf(meal) * 0.5 ** (daysBetween(meal.dayLogId, meals[0].dayLogId) / HALF_LIFE_DAYS);
    for (const { foodId = null, freeText = null } of weight > 0 ? meal.items : []) {
      const key = itemKey({ foodId, freeText });
      if (!foods.has(key)) foods.set(key, { item: { foodId, freeText }, weight: 0 });
      foods.get(key).weight += weight;
    }
  }
  return [...foods.values()].sort((a, b) => b.weight - a.weight).map(({ item }) => item);
}

/** `chosen`, filled up to `size` with those of `candidates` that are new and allowed. */
function filled(chosen, size, candidates, mayOffer) {
  const all = new Map(chosen.map((item) => [itemKey(item), item]));
  for (const item of candidates) {
    if (all.size >= size) break;
    if (!all.has(itemKey(item)) && mayOffer(item)) all.set(itemKey(item), item);
  }
  return [...all.values()];
}

/** Typed meals make long chips, and 24 of those would push the plate far out of sight. */
function asManyAsFit(chips, locale) {
  let letters = 0;
  return chips.filter((item, place) => {
    letters += itemName(item, locale).length + ROOM.edges;
    return place < FEWEST_CHIPS || letters <= ROOM.letters;
  });
}

/**
 * @typedef {object} Eater
 * @property {object[]} meals The newest first, each with its `items`.
 * @property {import('./ownFoods.js').OwnFood[]} ownFoods
 * @property {string} locale
 * @property {(item: object) => boolean} mayOffer
 */

/**
 * The chips for a meal of this type: the user's dishes, then their foods by name, so that each is found where it was.
 * They do not depend on the plate, so none moves while a meal is put together.
 * @param {Eater} eater
 */
export function foodsFor(type, { meals, ownFoods, locale, mayOffer }) {
  const ranked = rankFoods(meals, (meal) => likeness(type, meal.type));
  const places = new Map(ranked.map((item, place) => [itemKey(item), place]));
  // A dish that has just been saved has no meals to speak for it.
  const placeOf = (dish) => places.get(itemKey(itemOf(dish))) ?? -1;
  const suits = (dish) => dish.mealType === type || placeOf(dish) < MOST_CHIPS;
  const dishes = ownFoodsInUse(ownFoods)
    .filter(suits)
    .sort((a, b) => (b.mealType === type) - (a.mealType === type) || placeOf(a) - placeOf(b));

  const first = filled([], MOST_DISHES, dishes.map(itemOf), mayOffer);
  const own = asManyAsFit(filled(first, MOST_CHIPS, ranked, mayOffer), locale);
  const rest = filled(own, FEWEST_CHIPS, starterFoods(type, languageOf(locale)), mayOffer).slice(first.length);
  return [...first, ...sortedByName(rest, (item) => itemName(item, locale))];
}

/**
 * `shown`, followed by a few more foods that the user has eaten with what is on the plate. It only ever grows at its end.
 * @param {{type: string, items: object[]}} plate
 * @param {object[]} chips From `foodsFor`.
 * @param {Eater} eater
 */
export function withCompanions(shown, { type, items }, chips, { meals, mayOffer }) {
  const onPlate = new Set(items.map(itemKey));
  const offered = new Set([...onPlate, ...chips.map(itemKey)]);
  const inCommon = (meal) => meal.items.filter((item) => onPlate.has(itemKey(item))).length;
  const ranked = rankFoods(meals, (meal) => inCommon(meal) ** 2 * likeness(type, meal.type));
  const size = Math.min(MOST_COMPANIONS, COMPANIONS_PER_FOOD * items.length);
  return filled(shown, size, ranked, (item) => !offered.has(itemKey(item)) && mayOffer(item));
}
