import { itemKey } from '../foods/names.js';
import { putOnce, putRow, removeRow } from '../sync/changes.js';
import { TABLES } from '../schema/tables.js';
import { storedKindOf } from './symptomChoices.js';
import { dateOfEntry } from './timeOfDay.js';

/** @typedef {import('./timeOfDay.js').When} When */

const blankToNull = (text) => text?.trim() || null;

/**
 * Only what the user changed since the editor opened. Saving the rest as well would undo
 * what another device has changed in the meantime.
 */
function editOf(table, fields, opened) {
  const { together = [] } = TABLES[table];
  const differs = (field) => (opened[field] ?? null) !== fields[field];
  const changed = Object.entries(fields).filter(([field]) =>
    (together.includes(field) ? together : [field]).some(differs),
  );
  return changed.length > 0 ? [putRow(table, Object.fromEntries(changed), opened.id)] : [];
}

// Absent means exact, so an exact entry that is saved untouched changes nothing.
const approximateFlag = (approximate, opened) =>
  Boolean(approximate) === Boolean(opened?.approximate) ? (opened?.approximate ?? null) : approximate;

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

  const itemChanges = meal.items.flatMap(({ id, foodId, freeText, amount }, index) => {
    const before = openedItems.find((item) => item.id === id);
    if (before) return isIn(current.items, before) ? editOf('MealItem', { amount: blankToNull(amount) }, before) : [];
    const item = { mealId, foodId, freeText, amount: blankToNull(amount), position: nextPosition + index };
    // Two devices that add the same food to one meal add it once. A second helping on one device is its own row.
    const isFirst = ![...openedItems, ...meal.items.slice(0, index)].some((other) => itemKey(other) === itemKey(item));
    return opened && isFirst ? putOnce('MealItem', item, `${mealId}/${itemKey(item)}`) : putRow('MealItem', item);
  });
  const removals = openedItems.filter((item) => !isIn(meal.items, item)).map(({ id }) => removeRow('MealItem', id));
  return [...(opened ? editOf('Meal', fields, opened) : created), ...itemChanges, ...removals];
}

/**
 * @param {When & {picked: {type: string, label?: string, intensity: number}[], durationMinutes?: number}} entry
 * @param {object} [opened] The stored symptom as the editor found it; none for new ones.
 */
export function symptomChanges(madeOn, entry, opened) {
  const { picked, time, approximate, durationMinutes = null } = entry;
  const date = dateOfEntry(madeOn, entry);
  const changes = picked.flatMap(({ type, label, intensity }) => {
    const fields = {
      dayLogId: date,
      ...storedKindOf({ type, label }),
      intensity,
      onset: time,
      approximate: approximateFlag(approximate, opened),
      durationMinutes,
    };
    return opened ? editOf('Symptom', fields, opened) : [putRow('Symptom', fields)];
  });
  return opened?.dayLogId === date ? changes : [...changes, putRow('DayLog', { date, noSymptoms: null })];
}
