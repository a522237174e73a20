import { allergensOf, itemKey, itemReader, personalWords, rateReading, verdictsByFood } from '../foods/index.js';
import { idAfterMerges, isOwnId, itemOf, ownFoodById } from './ownFoods.js';

// An id that the list lacks keeps a reading from being complete, and so from being rated safe.
const SOMETHING_ELSE = itemKey({ freeText: '' });

const correctionEntry = ({ text, foodIds, partial }) => ({
  text,
  foodIds: partial ? [...foodIds, SOMETHING_ELSE] : foodIds,
});

const wordsOf = (entries, locale) => (entries.length > 0 ? personalWords(entries, locale) : undefined);

/**
 * The reader with the user's own foods and corrections laid over the list. Keep it for one pass or screen.
 * `read` takes a meal item, or `{foodId}` of a listed or own food, and gives its Reading. `own` is for `readFoods`.
 * @param {{ownFoods?: import('./ownFoods.js').OwnFood[], corrections?: object[]}} journal Or the assistant's context.
 */
export function personalReader({ ownFoods = [], corrections = [] }, locale) {
  const corrected = corrections.filter(({ foodIds }) => foodIds).map(correctionEntry);
  const readIngredient = itemReader(locale, wordsOf(corrected, locale));
  const idsIn = (ingredient) => {
    const { foodIds, complete } = readIngredient(ingredient);
    return complete ? foodIds : [...foodIds, SOMETHING_ELSE];
  };

  /** @param {import('./ownFoods.js').Recipe[]} recipes They replace those of today. */
  function readerFor(recipes) {
    function meaningOf(food) {
      const ownId = food.mergedInto ? idAfterMerges(food.ownId, ownFoods) : food.ownId;
      const made = recipes.find((recipe) => [food.ownId, ownId].includes(recipe.ownId));
      if (!isOwnId(ownId)) return { foodIds: [ownId] };
      const { ingredients } = made ?? ownFoodById(ownId, ownFoods) ?? food;
      return { ownId, foodIds: [...new Set((ingredients ?? []).flatMap(idsIn))] };
    }
    const meanings = ownFoods.map(meaningOf);
    const named = (namesOf) => ownFoods.flatMap((food, at) => namesOf(food).map((text) => ({ text, ...meanings[at] })));
    // Of two entries with the same words the first wins.
    const own = wordsOf(
      [
        ...named(({ name, mergedInto }) => (mergedInto ? [] : [name])),
        ...named(({ name, formerNames }) => [name, ...(formerNames ?? [])]),
        ...corrected,
      ],
      locale,
    );
    return { own, read: itemReader(locale, own) };
  }

  const current = readerFor([]);
  const byRecipes = new Map();
  const keysOf = (made) => (made?.ingredients ?? []).map(({ foodId, freeText }) => foodId ?? freeText).join('\n');
  const hasChanged = (recipe) => keysOf(recipe) !== keysOf(ownFoodById(recipe.ownId, ownFoods));

  function read(item) {
    const food = isOwnId(item.foodId) && ownFoodById(item.foodId, ownFoods);
    if (food) return current.read(itemOf(food));
    if (!item.recipes?.some(hasChanged)) return current.read(item);
    const key = JSON.stringify(item.recipes);
    if (!byRecipes.has(key)) byRecipes.set(key, readerFor(item.recipes));
    return byRecipes.get(key).read(item);
  }

  return { own: current.own, read };
}

/** `personalReader`, and `rate`, which gives an item's `rateReading` under the user's tolerances and allergies. */
export function personalRater(journal, locale) {
  const reader = personalReader(journal, locale);
  const user = { verdicts: verdictsByFood(journal.tolerances), allergens: allergensOf(journal.profile, locale) };
  const ratings = new WeakMap();
  function rate(item) {
    const reading = reader.read(item);
    if (!ratings.has(reading)) ratings.set(reading, rateReading(reading, user));
    return ratings.get(reading);
  }
  return { ...reader, rate };
}
