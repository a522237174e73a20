import { itemKey } from '../foods/names.js';
import { approximateFlag, blankToNull, editOf } from '../journal/entryChanges.js';
import { dateOfEntry } from '../journal/timeOfDay.js';
import { putOnce, putRow, removeRow } from '../sync/changes.js';

/** @typedef {import('../journal/timeOfDay.js').When} When */

/**
 * @param {When & {type: string, freshness?: string, note?: string, items: object[]}} meal
 * @param {object} [opened] The stored meal as the editor found it; none for a new meal.
 * @param {object} [current] The stored meal now.
 */
export function mealChanges(date, meal, opened, current = opened) {
  const fields = {
    dayLogId: dateOfEntry(date, meal),
    type: meal.type,
    time: meal.time,
    approximate: approximateFlag(meal.approximate, opened),
    freshness: meal.freshness ?? null,
    note: blankToNull(meal.note),
  };
  const created = opened ? [] : [putRow('Meal', { source: 'manual', ...fields })];
  const mealId = opened?.id ?? created[0].rowId;
  const openedItems = opened?.items ?? [];
  const nextPosition = Math.max(-1, ...openedItems.map((item) => item.position ?? 0)) + 1;
  const isIn = (items, { id }) => items.some((item) => item.id === id);

  const itemChanges = meal.items.flatMap(({ id, foodId, freeText, amount, recipes }, index) => {
    const before = openedItems.find((item) => item.id === id);
    if (before) return isIn(current.items, before) ? editOf('MealItem', { amount: blankToNull(amount) }, before) : [];
    const item = { mealId, foodId, freeText, recipes, amount: blankToNull(amount), position: nextPosition + index };
    // Two devices that add the same food to one meal add it once. A second helping on one device is its own row.
    const isFirst = ![...openedItems, ...meal.items.slice(0, index)].some((other) => itemKey(other) === itemKey(item));
    return opened && isFirst
      ? putOnce('MealItem', item, (held) => `${mealId}/${itemKey(held)}`)
      : putRow('MealItem', item);
  });
  const removals = openedItems.filter((item) => !isIn(meal.items, item)).map(({ id }) => removeRow('MealItem', id));
  return [...(opened ? editOf('Meal', fields, opened) : created), ...itemChanges, ...removals];
}
