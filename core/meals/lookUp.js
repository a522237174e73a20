import { exactFood, foodById, foodMatches, foodsIn } from '../foods/index.js';
import { ownFoodById, ownFoodNamed, ownFoodsMatching } from './ownFoods.js';

/**
 * What the Foods tab shows for a text. `reading` is given where no result is the text itself, as for "tinned peaches"
 * or a food that is only guessed at. The text is then rated as a whole, so that no result's rating passes for its own.
 * @param {{ownFoods: object[], own?: object, read: Function}} personal
 * @param {{locale: string, useCounts?: Map<string, number>}} options
 * @returns {{ownFoods: object[], matches: {food: object, guessed: boolean}[], isName: boolean, reading: object | null}}
 */
export function lookUpFood(query, { ownFoods, own, read }, { locale, useCounts }) {
  const reading = read({ freeText: query });
  const usualIds = foodsIn(query, locale);
  const isReworded = String(usualIds) !== String(reading.foodIds);
  const sureIds = [...new Set(reading.foods.filter(({ guessed }) => !guessed).map(({ foodId }) => foodId))];

  let matches = foodMatches(query, { locale, useCounts, own });
  if (isReworded) {
    const settled = [...sureIds, ...usualIds];
    matches = [
      ...sureIds.map((id) => ({ food: foodById(id), guessed: false })),
      ...matches.filter(({ food, guessed }) => !guessed && !settled.includes(food.id)),
    ];
  }

  const ownMatches = ownFoodsMatching(query, ownFoods);
  const isName = Boolean(ownFoodNamed(query, ownFoods) || (!isReworded && exactFood(query, locale)));
  const fitsByName = ({ food, guessed }) => !guessed && !sureIds.includes(food.id);
  const isPartOfName = ownMatches.length > 0 || (!isReworded && matches.some(fitsByName));
  return {
    ownFoods: [...new Set([...reading.ownIds.flatMap((id) => ownFoodById(id, ownFoods) ?? []), ...ownMatches])],
    matches,
    isName,
    reading: isName || (isPartOfName && !sureIds.includes(matches[0]?.food.id)) ? null : reading,
  };
}
