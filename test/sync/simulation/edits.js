import { newRowId, putRow, removeRow } from '#core/sync/changes.js';

// Few keys, so that devices often write the same row.
const DATES = ['2026-03-01', '2026-03-02'];
const VERDICTS = ['tolerated', 'moderate', 'reaction'];

/**
 * What a user may do, as changes to what their device shows. Every `serial()` is new, so a value names its write.
 * @type {Record<string, (context: {choose: Function, shown: Function, serial: () => number, undo: object[]}) => object[]>}
 */
export const EDITS = {
  setSleep: ({ choose, serial }) => [putRow('DayLog', { date: choose(DATES), sleepHours: serial() / 77 })],
  setCycleDay: ({ choose, serial }) => [putRow('DayLog', { date: choose(DATES), cycleDay: serial() })],
  clearSleep: ({ choose }) => [putRow('DayLog', { date: choose(DATES), sleepHours: null })],

  addMeal({ choose, serial }) {
    const meal = putRow('Meal', {
      dayLogId: choose(DATES),
      type: 'lunch',
      time: '12:00',
      source: 'manual',
      note: `note ${serial()}`,
    });
    return [meal, putRow('MealItem', { mealId: meal.rowId, freeText: `food ${serial()}` })];
  },
  editMeal: ({ shown, serial }) => shown('Meal').map((id) => putRow('Meal', { note: `note ${serial()}` }, id)),
  removeMeal: ({ shown }) => shown('Meal').map((id) => removeRow('Meal', id)),
  undoRemoval: ({ undo }) => undo,

  addItem: ({ shown, serial }) =>
    shown('Meal').map((mealId) => putRow('MealItem', { mealId, freeText: `food ${serial()}` })),
  renameItem: ({ shown, serial }) =>
    shown('MealItem').map((id) => putRow('MealItem', { freeText: `food ${serial()}` }, id)),
  weighItem: ({ shown, serial }) => shown('MealItem').map((id) => putRow('MealItem', { amount: `${serial()} g` }, id)),
  removeItem: ({ shown }) => shown('MealItem').map((id) => removeRow('MealItem', id)),

  setTolerance: ({ choose, serial }) => [
    putRow('Tolerance', {
      foodId: 'tomato',
      verdict: choose(VERDICTS),
      source: 'manual',
      setAt: new Date(serial()).toISOString(),
    }),
  ],

  startTest: () => [putRow('Reintroduction', { foodId: 'tomato', startDate: DATES[0], days: 3, status: 'active' })],
  checkIn: ({ shown, serial }) =>
    shown('Reintroduction').map((reintroductionId) =>
      putRow('ReintroCheck', { reintroductionId, dayIndex: 0, note: `check ${serial()}` }),
    ),
  removeTest: ({ shown }) => shown('Reintroduction').map((id) => removeRow('Reintroduction', id)),
};

/** What only the newer app can do. */
export const NEWER_EDITS = {
  setPlace: ({ shown, serial }) => shown('Meal').map((id) => putRow('Meal', { place: `place ${serial()}` }, id)),
  clearPlace: ({ shown }) => shown('Meal').map((id) => putRow('Meal', { place: null }, id)),
  reheat: ({ shown }) => shown('Meal').map((id) => putRow('Meal', { freshness: 'reheated' }, id)),
  addPhoto: ({ shown, serial }) =>
    shown('Meal').map((mealId) => putRow('MealPhoto', { mealId, caption: `photo ${serial()}` }, newRowId())),
  removePhoto: ({ shown }) => shown('MealPhoto').map((id) => removeRow('MealPhoto', id)),
};
