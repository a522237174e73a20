import { contentsOf, foodById, foodName } from '../foods/index.js';
import { grammarOf } from '../language/grammar.js';
import { languageOf } from '../schema/choices.js';

function nameInSentence(foodId, locale) {
  const name = foodName(foodId, locale);
  return grammarOf(languageOf(locale)).nounsHaveCapitals ? name : name.toLocaleLowerCase(locale);
}

/**
 * The ingredient that alone makes a dish warn, though only its usual recipe says that it was there: the stock cube in
 * pumpkin soup. Never a dish's first ingredient, since there is no omelette without egg.
 * @param {{read: Function, rate: Function}} personal From `personalRater`.
 * @param {(food: string) => string} without Words the item without the food of this name.
 * @returns {{food: string, text: string} | undefined} Its name, and the item's words without it.
 */
export function assumedIngredient(item, { read, rate }, locale, without) {
  if (rate(item).rating !== 'avoid') return undefined;
  const reading = read(item);
  const held = contentsOf(reading);
  return reading.foods
    .flatMap(({ foodId, ownId }) => (ownId ? [] : (foodById(foodId)?.ingredients.slice(1) ?? [])))
    .filter((foodId) => held.includes(foodId) && rate({ foodId }).rating === 'avoid')
    .map((foodId) => nameInSentence(foodId, locale))
    .map((food) => ({ food, text: without(food) }))
    .find(({ text }) => rate({ foodId: null, freeText: text }).rating !== 'avoid');
}
