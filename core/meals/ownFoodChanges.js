import { exactFood, itemKey } from '../foods/index.js';
import { foldText } from '../language/typedInput.js';
import { VERDICTS } from '../schema/choices.js';
import { MAX_FORMER_NAMES } from '../schema/meals.js';
import { derivedRowId, putRow, yielding } from '../sync/changes.js';
import { OWN_PREFIX, isSameName, itemOf, ownFoodById, ownFoodNamed, recipeOf, unmerged } from './ownFoods.js';

/**
 * @typedef {import('./ownFoods.js').OwnFood} OwnFood
 * @typedef {(import('./ownFoods.js').Item & {id: string})[]} Eaten The stored meal items whose text names a food.
 */

/** Why a food cannot have this name, or null. A listed name would turn every "pizza" ever typed into this one. */
export function nameProblem(name, ownId, ownFoods, locale) {
  if (isSameName(name, '')) return 'empty';
  const isRival = (other) => other.ownId !== ownId && isSameName(other.name, name);
  if (unmerged(ownFoods).some(isRival)) return 'taken';
  return exactFood(name, locale) && !isSameName(name, ownFoodById(ownId, ownFoods)?.name) ? 'listed' : null;
}

/** Two devices that save one name get one food. An app without own foods shows the id, so it holds the name. */
function freeIdFor(name, ownFoods) {
  const folded = foldText(name);
  const slug = (folded.match(/[a-z\d]+/g) ?? []).join('-').slice(0, 60);
  for (let hash = derivedRowId(folded); ; hash = derivedRowId(hash)) {
    const id = `${OWN_PREFIX}${slug}.${hash.slice(0, 6)}`;
    if (!ownFoodById(id, ownFoods)) return id;
  }
}

/** The ingredients as they are stored. A dish among them is replaced by its own, so no recipe depends on another. */
export function plainIngredients(items, ownFoods) {
  const parts = items.flatMap((item) => {
    const inner = ownFoodNamed(item.freeText, ownFoods)?.ingredients;
    return inner?.length > 0 ? inner : item;
  });
  return parts
    .filter((part, at) => parts.findIndex((other) => itemKey(other) === itemKey(part)) === at)
    .map(({ foodId = null, freeText = null, amount }) => ({ foodId, freeText, amount: amount?.trim() || null }));
}

const isJust = (food, { freeText }) =>
  [food.name, ...(food.formerNames ?? [])].some((name) => isSameName(name, freeText));

const without = (food, { recipes }) => (recipes ?? []).filter(({ ownId }) => ownId !== food.ownId);

/** An item that has no recipe of its own follows today's, so it is given that one before it changes. */
function recipesAsEaten(food, item) {
  const eaten = item.recipes?.find(({ ownId }) => ownId === food.ownId) ?? recipeOf(food);
  return [...without(food, item), ...(eaten.ingredients.length > 0 ? [eaten] : [])];
}

// They yield, so that they bring back no meal that another device has deleted.
const itemChanges = (eaten, fieldsOf) =>
  yielding(
    eaten.map((item) => {
      const { recipes, ...fields } = fieldsOf(item);
      return putRow('MealItem', { ...fields, recipes: recipes.length > 0 ? recipes : null }, item.id);
    }),
  );

/**
 * Saves a new food, or changes one. Past meals take its new name, and keep what they held unless `fixesPast`.
 * @param {{ownId?: string, name: string, items: object[], mealType?: string, fixesPast?: boolean}} form
 * @param {OwnFood[]} ownFoods
 * @param {Eaten} eaten
 */
export function ownFoodChanges(form, ownFoods, eaten = []) {
  const name = form.name.trim().replace(/\s+/g, ' ');
  const fields = { name, ingredients: plainIngredients(form.items, ownFoods), mealType: form.mealType ?? null };
  const before = ownFoodById(form.ownId, ownFoods);
  if (!before) return [putRow('OwnFood', { ownId: freeIdFor(name, ownFoods), ...fields })];

  const former = [...(before.formerNames ?? []), before.name].filter((other) => !isSameName(other, name));
  const formerNames = former.length > 0 ? former.slice(-MAX_FORMER_NAMES) : null;
  const isNewRecipe = JSON.stringify(recipeOf(before)) !== JSON.stringify(recipeOf({ ...before, ...fields }));
  const recipesOf = (item) => {
    if (!isNewRecipe) return item.recipes ?? [];
    return form.fixesPast ? without(before, item) : recipesAsEaten(before, item);
  };
  return [
    putRow('OwnFood', { ownId: before.ownId, ...fields, formerNames }),
    ...itemChanges(eaten, (item) => ({
      recipes: recipesOf(item),
      ...(name !== before.name && isJust(before, item) && { freeText: name }),
    })),
  ];
}

/** Of two verdicts on what is now one food, the more cautious stays. */
function toleranceChanges(ownId, targetId, tolerances) {
  const [own, other] = [ownId, targetId].map((id) => tolerances.find(({ foodId }) => foodId === id));
  if (!own?.verdict) return [];
  const { verdict, source, setAt } = own;
  const isStricter = VERDICTS.indexOf(verdict) > VERDICTS.indexOf(other?.verdict);
  return [
    putRow('Tolerance', { foodId: ownId, verdict: null }),
    ...(isStricter ? [putRow('Tolerance', { foodId: targetId, verdict, source, setAt })] : []),
  ];
}

/**
 * Makes a food one with another own food or a listed one, which takes over its meals, names, tolerance and tests.
 * @param {OwnFood} food
 * @param {{ownFoods: OwnFood[], tolerances: object[], reintroductions: object[]}} journal
 * @param {Eaten} eaten
 */
export function mergeChanges(food, targetId, { ownFoods, tolerances, reintroductions }, eaten) {
  const target = ownFoodById(targetId, ownFoods);
  const handedOver = (recipe) => (recipe.ownId === food.ownId ? { ...recipe, ownId: targetId } : recipe);
  return [
    putRow('OwnFood', { ownId: food.ownId, mergedInto: targetId }),
    ...toleranceChanges(food.ownId, targetId, tolerances),
    ...reintroductions
      .filter(({ foodId }) => foodId === food.ownId)
      .map(({ id }) => putRow('Reintroduction', { foodId: targetId }, id)),
    ...itemChanges(eaten, (item) => ({
      recipes: target ? recipesAsEaten(food, item).map(handedOver) : without(food, item),
      ...(isJust(food, item) && (target ? itemOf(target) : { foodId: targetId, freeText: null })),
    })),
  ];
}
