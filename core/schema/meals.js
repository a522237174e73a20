import { FRESHNESS, MEAL_SOURCES, MEAL_TYPES } from './choices.js';
import {
  appKey,
  groupOf,
  hourAndMinute,
  idOf,
  isoDate,
  listOf,
  oneOf,
  ownName,
  privateNote,
  shortWords,
  sortPosition,
  yesOrNo,
} from './kinds.js';

export const MAX_INGREDIENTS = 60;
export const MAX_FORMER_NAMES = 20;

const LISTED_OR_TYPED = { foodId: idOf('Food'), freeText: shortWords };
const recipe = groupOf({ ownId: appKey(128), ingredients: listOf(MAX_INGREDIENTS, groupOf(LISTED_OR_TYPED)) }, [
  'ownId',
  'ingredients',
]);

/** @type {Record<string, import('./tables.js').Table>} */
export const MEAL_TABLES = {
  Meal: {
    dated: 'dayLogId',
    list: 'meals',
    orderBy: 'time',
    required: ['dayLogId', 'type', 'time', 'source'],
    together: ['time', 'approximate'],
    assistant: ['type', 'time', 'approximate', 'freshness'],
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
    assistant: ['foodId', 'freeText', 'recipes'],
    namedBy: ['foodId', 'freeText'],
    fields: {
      mealId: idOf('Meal'),
      foodId: idOf('Food'),
      freeText: { ...shortWords, essential: true },
      amount: shortWords,
      position: sortPosition,
      // The own foods that `freeText` names, as they were made then.
      recipes: listOf(MAX_INGREDIENTS, recipe),
    },
  },
  // A meal holds it by name, as `freeText`, which an app that lacks this table still shows.
  OwnFood: {
    keyed: true,
    idFrom: ({ ownId }) => ownId,
    list: 'ownFoods',
    orderBy: 'name',
    required: ['ownId', 'name'],
    assistant: ['ownId', 'name', 'formerNames', 'ingredients', 'mergedInto'],
    namedBy: ['name'],
    editor: ({ ownId }) => ['FoodDetail', { foodId: ownId }],
    fields: {
      // Tolerances and reintroductions have it as their `foodId`.
      ownId: appKey(128),
      name: ownName(),
      formerNames: listOf(MAX_FORMER_NAMES, shortWords),
      ingredients: listOf(MAX_INGREDIENTS, groupOf({ ...LISTED_OR_TYPED, amount: shortWords })),
      mealType: oneOf(MEAL_TYPES, { terms: 'mealType' }),
      mergedInto: idOf('Food'),
      archived: yesOrNo,
    },
  },
  Correction: {
    keyed: true,
    list: 'corrections',
    listedIf: ({ foodIds }) => foodIds != null,
    required: ['text'],
    together: ['foodIds', 'partial'],
    assistant: ['text', 'foodIds', 'partial'],
    namedBy: ['text'],
    fields: {
      text: ownName(),
      foodIds: listOf(MAX_INGREDIENTS, idOf('Food')),
      // The text may hold more than these, so it is never rated safe.
      partial: yesOrNo,
    },
  },
};
