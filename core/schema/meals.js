import { FRESHNESS, MEAL_SOURCES, MEAL_TYPES } from './choices.js';
import { hourAndMinute, idOf, isoDate, oneOf, privateNote, shortWords, sortPosition, yesOrNo } from './kinds.js';

/** @type {Record<string, import('./tables.js').Table>} */
export const MEAL_TABLES = {
  Meal: {
    dated: 'dayLogId',
    list: 'meals',
    orderBy: 'time',
    required: ['dayLogId', 'type', 'time', 'source'],
    together: ['time', 'approximate'],
    assistant: ['type', 'time', 'freshness'],
    namedBy: ['type'],
    editor: ({ id, dayLogId }) => ['MealEditor', { date: dayLogId, mealId: id }],
    fields: {
      dayLogId: isoDate,
      type: oneOf(MEAL_TYPES, { unknownAs: 'snack', terms: 'mealType' }),
      time: hourAndMinute,
      note: privateNote,
      source: oneOf(MEAL_SOURCES, { unknownAs: 'manual' }),
      freshness: oneOf(FRESHNESS),
      approximate: yesOrNo,
    },
  },
  MealItem: {
    parent: { table: 'Meal', field: 'mealId' },
    list: 'items',
    orderBy: 'position',
    required: ['mealId'],
    assistant: ['foodId', 'freeText'],
    namedBy: ['foodId', 'freeText'],
    fields: {
      mealId: idOf('Meal'),
      foodId: idOf('Food'),
      freeText: { ...shortWords, essential: true },
      amount: shortWords,
      position: sortPosition,
    },
  },
};
