import { foodById } from '../foods/index.js';
import { identitiesOf, isLeftOut } from '../foods/relations.js';
import { remembering } from './wordTests.js';

/**
 * Whether someone who looks for `wanted` expects this food. Of a sauce in a dish only the main ingredient counts, or
 * "wine" would find every roast with gravy.
 */
function shows(foodId, wanted, without, isIngredient = false) {
  if (identitiesOf(foodId).includes(wanted)) return true;
  const { category, ingredients = [] } = foodById(foodId) ?? {};
  const parts = isIngredient && category !== 'dishes' ? ingredients.slice(0, 1) : ingredients;
  return parts.some((id) => !isLeftOut(id, without) && shows(id, wanted, without, true));
}

/** A test for meal items that are a listed food, one of its kinds, or a dish with it. `fits` tests a text for its name. */
export function holdingFood(wanted, fits, { read, language }) {
  const namesOf = (id) => foodById(id)?.names[language] ?? [];
  const isNamesake = remembering((id) => namesOf(id).some(fits));
  // Chamomile tea is a tea, but peanut butter is no butter.
  const isNamedKind = (id) => fits(namesOf(id)[0]) && foodById(id).category === foodById(wanted).category;
  const usuallyShows = remembering((id) => shows(id, wanted, []) || isNamedKind(id));
  const isFound = ({ foodId, without }) =>
    usuallyShows(foodId) && (without.length === 0 || shows(foodId, wanted, without) || isNamedKind(foodId));
  return (item) => {
    const { foods, foodIds, absent } = read(item);
    return foods.some(isFound) || (fits(item.freeText) && !absent.includes(wanted) && !foodIds.some(isNamesake));
  };
}

/** A test for meal items with a name that `fits`: as typed, or of a food that they were read as. */
export function calledSo(fits, { read, language }) {
  const hasName = remembering((id) => foodById(id)?.names[language].some(fits) ?? false);
  return (item) => fits(item.freeText) || read(item).foodIds.some(hasName);
}
