import { putRow } from '../sync/changes.js';
import { localDate, localTime } from '../basics/dates.js';
import { mealTypeAt } from '../journal/timeOfDay.js';
import { MAX_NAME_LENGTH } from '../schema/limits.js';

/** One meal for now, holding the foods found in a dish, or its name if there were none. The Meal comes first. */
export function dishMealChanges({ name, original, foodIds }, now = new Date()) {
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
  const items =
    foodIds.length > 0
      ? foodIds.map((foodId) => ({ foodId }))
      : [{ freeText: [...name].slice(0, MAX_NAME_LENGTH).join('') }];
  return [meal, ...items.map((item, position) => putRow('MealItem', { mealId: meal.rowId, position, ...item }))];
}
