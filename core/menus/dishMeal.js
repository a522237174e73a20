import { putRow } from '../sync/changes.js';
import { localDate, localTime } from '../basics/dates.js';
import { foodById } from '../foods/index.js';
import { isLeftOut, partsWithin } from '../foods/relations.js';
import { mealTypeAt } from '../journal/timeOfDay.js';
import { MAX_NAME_LENGTH } from '../schema/limits.js';
import { nameWithout } from './wording.js';

const clipped = (text) => [...text].slice(0, MAX_NAME_LENGTH).join('');

/** A listed pizza holds tomato, so one without it is logged in words. Otherwise tomato could be blamed for the day. */
function itemFor({ foodId, name, without = [] }, dropped, language) {
  if (!foodById(foodId)) return { freeText: name };
  const usual = partsWithin(foodId).slice(1);
  const leftOut = [
    ...without.filter((id) => usual.some((part) => isLeftOut(part, [id]))),
    ...dropped.filter((id) => usual.includes(id)),
  ];
  const isRecipe = foodById(foodId).ingredients.length > 0;
  return isRecipe && leftOut.length > 0 ? { freeText: clipped(nameWithout(foodId, leftOut, language)) } : { foodId };
}

/** The foods that one tick logs, unless the user changes them. */
export const expectedFoods = ({ foods }) => foods.filter(({ expected }) => expected).map(({ foodId }) => foodId);

/**
 * One meal for now, holding the `eaten` among a dish's foods, or its name if there are none. The Meal comes first.
 * @param {{name: string, original: string, foods: import('./cardFoods.js').CardFood[]}} dish
 */
export function dishMealChanges({ name, original, foods }, { eaten, language, now = new Date() }) {
  const time = localTime(now);
  const meal = putRow('Meal', {
    dayLogId: localDate(now),
    type: mealTypeAt(time),
    time,
    // The dish is ticked when it is ordered, or long after.
    approximate: true,
    source: 'menuScan',
    freshness: 'restaurant',
    note: original,
  });
  const dropped = foods.map(({ foodId }) => foodId).filter((id) => !eaten.includes(id));
  const held = foods.filter(({ foodId }) => eaten.includes(foodId)).map((food) => itemFor(food, dropped, language));
  const items = held.length > 0 ? held : [{ freeText: clipped(name) }];
  return [meal, ...items.map((item, position) => putRow('MealItem', { mealId: meal.rowId, position, ...item }))];
}
