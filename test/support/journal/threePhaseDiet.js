import { localDate, shiftDate } from '#core/basics/dates.js';
import { foodById } from '#core/foods/index.js';
import { recordOf } from '#core/schema/records.js';
import { TABLES } from '#core/schema/tables.js';
import { generateJournal } from '../generateJournal.js';
import { createDice } from './dice.js';

const BASELINE_DAYS = 28;
const PHASES = [
  { kind: 'avoidance', after: 0, plannedDays: 14 },
  { kind: 'test', after: 14, plannedDays: 42 },
  { kind: 'longTerm', after: 56 },
];
const TESTS = [
  { foodId: 'strawberry', after: 16, reactions: [0, 0, 0], verdict: 'tolerated' },
  { foodId: 'tomato', after: 25, reactions: [1, 3, 4], verdict: 'reaction' },
  { foodId: 'avocado', after: 36, reactions: [0, 1, 2], verdict: 'moderate' },
  { foodId: 'parmesan', after: 47, reactions: [5], verdict: null },
];

/** The days of `earlier` before a date and those of `later` from it on, with no avoid-rated food in the latter. */
function joinedAt(date, earlier, later) {
  const records = { ...later, Reintroduction: [], ReintroCheck: [] };
  for (const [table, { dated }] of Object.entries(TABLES).filter(([, each]) => each.dated)) {
    records[table] = [
      ...earlier[table].filter((row) => row[dated] < date),
      ...later[table].filter((row) => row[dated] >= date),
    ];
  }
  const meals = new Set(records.Meal.map(({ id }) => id));
  const allowed = later.MealItem.filter(({ foodId }) => foodById(foodId)?.listRating !== 'avoid');
  records.MealItem = [...earlier.MealItem, ...allowed].filter(({ mealId }) => meals.has(mealId));
  records.Tolerance = later.Tolerance.filter(({ source }) => source === 'manual');
  records.Profile = [{ ...later.Profile[0], dietSince: null }];
  return records;
}

function addTest(add, startDate, { foodId, reactions, verdict }) {
  const status = verdict ? 'completed' : 'abandoned';
  const reintroductionId = add('Reintroduction', { foodId, startDate, days: 3, status, verdict });
  reactions.forEach((reaction, dayIndex) => {
    const dayLogId = shiftDate(startDate, dayIndex);
    add('ReintroCheck', { reintroductionId, dayIndex, ate: true, reaction });
    const mealId = add('Meal', { dayLogId, type: 'snack', time: '10:30', source: 'manual' });
    add('MealItem', { mealId, position: 0, foodId });
    if (reaction > 1) add('Symptom', { dayLogId, type: 'flushing', intensity: reaction, onset: '11:15' });
  });
  const setAt = `${shiftDate(startDate, 2)}T20:00:00.000Z`;
  if (verdict) add('Tolerance', { foodId, verdict, source: 'reintroduction', setAt });
}

/**
 * Someone who reacts to tomato, as records like those of `generateJournal`: 28 days as usual, 14 of avoidance, 42 of
 * testing, and then the long-term diet. Of four reintroductions, the last is stopped after a reaction of 5.
 * With fewer `days`, the journal ends earlier in that story: 33 gives day 5 of avoidance.
 */
export function threePhaseJournal({ days = 105, endDate = localDate(), seed = 1, locale } = {}) {
  const dateAt = (after) => shiftDate(endDate, 1 - days + BASELINE_DAYS + after);
  const records = joinedAt(
    dateAt(0),
    generateJournal({ days, endDate, seed, trigger: 'tomato', sensitiveTo: ['coffee', 'shortSleep'] }),
    generateJournal({ days, endDate, seed: seed + 1000, locale }),
  );
  const dice = createDice(seed + 2000);
  function add(table, fields) {
    const id = TABLES[table].idFrom?.(fields) ?? dice.uuid();
    records[table].push(recordOf(table, id, fields));
    const date = fields.dayLogId;
    if (date && !records.DayLog.some((log) => log.date === date)) add('DayLog', { date });
    return id;
  }
  for (const { after, ...phase } of PHASES) {
    if (dateAt(after) <= endDate) add('Phase', { ...phase, startsOn: dateAt(after) });
  }
  for (const test of TESTS) if (dateAt(test.after + 2) <= endDate) addTest(add, dateAt(test.after), test);
  return records;
}
