import { shiftDate } from '../basics/dates.js';
import { frequencies, grouped } from '../basics/grouped.js';
import { contentsOf, foodById, groupsOf, itemKey, rateReading } from '../foods/index.js';
import { isRunning, phasesOf } from '../phases/index.js';
import { FOOD_GROUPS } from './foodGroups.js';
import { isInRange, rangeLength } from './range.js';

/**
 * A day on which a meal with any food was logged.
 * @typedef {object} MealDay
 * @property {string} date
 * @property {{items: object[], avoided: string[], hasAvoided: boolean}[]} meals Their shared items and avoid-rated
 *   foods. One that was left out is not named, but still counts in `hasAvoided`.
 * @property {Set<string>} named The foods as they were logged: ids, or the `itemKey` of words that name no listed food.
 * @property {Set<string>} held Those with their ingredients and broader kinds, so a pizza holds tomato and cheese.
 *   What was left out of the document counts here too, or a food would seem to be missing from the diet.
 */

export const FULL_DAY_MEALS = 3;
export const FULL_WEEK_DAYS = 5;
const STAPLE_SHARE = 1 / 4;
const DROPPED = { eatenDays: 3, daysSince: 14, missedDays: 4 };
const NO_NOURISHMENT = ['drinks', 'alcohol', 'seasonings'];

const isNourishing = (id) => !NO_NOURISHMENT.includes(foodById(id)?.category);
const daysByFood = (days) => frequencies(days.flatMap(({ named }) => [...named]));

/** By the list's rating. The user's own verdicts change during a diet, so phases could not be compared by them. */
export const isAvoidRated = (reading) => rateReading(reading).rating === 'avoid';

/** @returns {MealDay[]} */
function mealDaysOf({ journal, unfiltered, read, privacy }) {
  const sharedItems = new Map(journal.days.flatMap(({ meals }) => meals.map(({ id, items }) => [id, items])));
  const known = new Map();
  function foodsOf(item) {
    const reading = read(item);
    if (!known.has(reading)) {
      const ids = reading.foodIds.filter((foodId) => foodById(foodId) && privacy.allowsFood({ foodId }));
      const isAvoided = isAvoidRated(reading);
      known.set(reading, {
        isAvoided,
        named: reading.foodIds.some(foodById) ? ids : [itemKey(item)],
        held: contentsOf(reading).flatMap((id) => [id, ...groupsOf(id)]),
        avoided: isAvoided ? ids.filter((id) => foodById(id).listRating === 'avoid') : [],
      });
    }
    return known.get(reading);
  }
  const among = (items, kind) => new Set(items.flatMap((item) => foodsOf(item)[kind]));

  return unfiltered.days.flatMap((day) => {
    const eaten = day.meals.filter(({ items }) => items.length > 0);
    if (eaten.length === 0) return [];
    const meals = eaten.map((meal) => {
      const items = sharedItems.get(meal.id) ?? [];
      return {
        items,
        avoided: [...among(items, 'avoided')],
        hasAvoided: meal.items.some((item) => foodsOf(item).isAvoided),
      };
    });
    const [shared, all] = [meals, eaten].map((some) => some.flatMap(({ items }) => items));
    return { date: day.date, meals, named: among(shared, 'named'), held: among(all, 'held') };
  });
}

function logging(days, { range, read }) {
  const meals = days.flatMap((day) => day.meals);
  const items = meals.flatMap((meal) => meal.items);
  return {
    total: rangeLength(range),
    days: days.length,
    fullDays: days.filter((day) => day.meals.length >= FULL_DAY_MEALS).length,
    meals: meals.length,
    items: items.length,
    unread: items.filter((item) => !read(item).complete).length,
  };
}

/** Whole weeks, counted back from the range's last day, since part of a week would look like a narrower diet. */
function weeksOf(days, range) {
  const count = Math.floor(rangeLength(range) / 7);
  return Array.from({ length: count }, (_, index) => {
    const from = shiftDate(range.to, 1 - 7 * (count - index));
    const week = { from, to: shiftDate(from, 6) };
    const own = days.filter(({ date }) => isInRange(date, week));
    return { from, days: own.length, foods: daysByFood(own).filter(([id]) => isNourishing(id)).length };
  });
}

function staples(days) {
  const items = days.flatMap(({ meals }) => meals.flatMap((meal) => meal.items));
  const itemOf = (id) => (foodById(id) ? { foodId: id } : items.findLast((item) => itemKey(item) === id));
  return daysByFood(days)
    .filter(([id, count]) => isNourishing(id) && count >= Math.max(2, STAPLE_SHARE * days.length))
    .map(([id, count]) => ({ item: itemOf(id), days: count }));
}

/** Foods that have been missing for so long that, at their earlier rate, they would have come several times. */
function dropped(allDays) {
  return daysByFood(allDays).flatMap(([foodId, days]) => {
    if (days < DROPPED.eatenDays || !foodById(foodId)) return [];
    const until = allDays.findLastIndex(({ held }) => held.has(foodId)) + 1;
    const since = allDays.length - until;
    const isMissed = since >= DROPPED.daysSince && (since * days) / until >= DROPPED.missedDays;
    return isMissed ? { foodId, lastDate: allDays[until - 1].date } : [];
  });
}

function avoidRatedByPhase(days, journal) {
  const phases = phasesOf(journal).filter(({ kind }) => kind !== 'own');
  const phaseOn = (date) => phases.find((phase) => isRunning(phase, date)) ?? null;
  // The days before a diet and those after it are in no phase, but are not one span.
  const spanOf = ({ date }) => phaseOn(date) ?? phases.filter(({ from }) => from <= date).length;
  return [...grouped(days, spanOf).values()].map((own) => {
    const meals = own.flatMap((day) => day.meals);
    return {
      phase: phaseOn(own[0].date),
      from: own[0].date,
      to: own.at(-1).date,
      meals: meals.length,
      withAvoided: meals.filter(({ hasAvoided }) => hasAvoided).length,
      foods: frequencies(meals.flatMap(({ avoided }) => avoided)),
    };
  });
}

/** What the dietitian's page counts. @param {import('./facts.js').Facts} facts */
export function dietFigures(facts) {
  const allDays = mealDaysOf(facts);
  const days = allDays.filter(({ date }) => isInRange(date, facts.range));
  const eaten = [...new Set(days.flatMap(({ held }) => [...held]))];
  return {
    logging: logging(days, facts),
    different: daysByFood(days).filter(([id]) => isNourishing(id)).length,
    weeks: weeksOf(days, facts.range),
    staples: staples(days),
    groups: Object.entries(FOOD_GROUPS).map(([group, belongs]) => {
      const members = eaten.filter(belongs);
      return { group, days: days.filter(({ held }) => members.some((id) => held.has(id))).length };
    }),
    dropped: dropped(allDays),
    byPhase: avoidRatedByPhase(days, facts.journal),
  };
}
