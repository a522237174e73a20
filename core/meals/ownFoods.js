// What Today needs of the user's own foods. It loads neither the food list nor the reader.
import { foodName } from '../foods/names.js';
import { foldText } from '../language/typedInput.js';

/**
 * @typedef {{foodId?: string | null, freeText?: string | null, amount?: string | null, recipes?: Recipe[] | null}} Item
 * @typedef {{ownId: string, ingredients: Item[]}} Recipe
 *
 * @typedef {object} OwnFood
 * @property {string} ownId
 * @property {string} name
 * @property {string[] | null} formerNames They still stand for it in texts.
 * @property {Item[] | null} ingredients
 * @property {string | null} mealType The meal at which Today offers it.
 * @property {string | null} mergedInto The own or listed food that has taken its place.
 * @property {boolean | null} archived It is no longer offered, and past meals still hold it.
 */

export const OWN_PREFIX = 'own:';
export const isOwnId = (foodId) => Boolean(foodId?.startsWith(OWN_PREFIX));

export const ownFoodById = (foodId, ownFoods = []) => ownFoods.find(({ ownId }) => ownId === foodId);

/** The id that a food has after all merges. Two devices can merge two foods into each other, and the lesser id wins. */
export function idAfterMerges(foodId, ownFoods) {
  const passed = [];
  for (let id = foodId; id; id = ownFoodById(id, ownFoods)?.mergedInto) {
    if (passed.includes(id)) return passed.slice(passed.indexOf(id)).sort()[0];
    passed.push(id);
  }
  return passed.at(-1);
}

/** The own foods that no other has replaced. */
export const unmerged = (ownFoods) =>
  ownFoods.filter(({ ownId, mergedInto }) => !mergedInto || idAfterMerges(ownId, ownFoods) === ownId);

export const ownFoodsInUse = (ownFoods) => unmerged(ownFoods).filter(({ archived }) => !archived);

/** The name of a listed food or of an own one. */
export const nameOfFood = (foodId, locale, ownFoods) =>
  isOwnId(foodId)
    ? (ownFoodById(foodId, ownFoods)?.name ?? foodName(foodId.slice(OWN_PREFIX.length).split('.')[0], locale))
    : foodName(foodId, locale);

const lettersOf = (name) => foldText(name ?? '').replace(/[^\p{L}\p{N}]/gu, '');

export const isSameName = (a, b) => lettersOf(a) === lettersOf(b);

export const ownFoodNamed = (text, ownFoods) =>
  text ? unmerged(ownFoods).find(({ name }) => isSameName(name, text)) : undefined;

export const ownFoodsMatching = (query, ownFoods) =>
  unmerged(ownFoods).filter(({ name }) => lettersOf(name).includes(lettersOf(query)));

/** @param {OwnFood} food @returns {Item} */
export const itemOf = ({ name }) => ({ foodId: null, freeText: name });

/** @param {OwnFood} food @returns {Recipe} */
export const recipeOf = ({ ownId, ingredients }) => ({
  ownId,
  ingredients: (ingredients ?? []).map(({ foodId, freeText }) => (foodId ? { foodId } : { freeText })),
});

/** The items, where each that is a dish and is not stored yet has the recipe of today. */
export const withRecipes = (items, ownFoods) =>
  items.map((item) => {
    const dish = !item.id && ownFoodNamed(item.freeText, ownFoods);
    return dish?.ingredients?.length > 0 ? { ...item, ...itemOf(dish), recipes: [recipeOf(dish)] } : item;
  });
