import { mean, sum } from '../basics/arithmetic.js';
import { MINUTES_PER_DAY, dayNumber, minutesOf } from '../basics/dates.js';
import { MEAL_TYPES } from '../schema/choices.js';

/**
 * The meals or the days of a range: what a reaction can follow.
 * @typedef {object} Occasions
 * @property {{day: object, number: number, at: number, meal: object | null, isRough: boolean}[]} list In time order.
 *   `number` is the date's `dayNumber`, and `at` is in `wallMinutes`: a meal's time, or a day's midnight.
 * @property {Circumstance[]} circumstances
 *
 * Something that makes reactions more or less frequent whatever was eaten, such as the weekend.
 * @typedef {object} Circumstance
 * @property {Int32Array} levels Each occasion's, counted from 0.
 * @property {number} firmness About how many reactions it takes to believe that a level differs from the others.
 * @property {boolean} [onlyRaises] Level 0 is the normal state, and no other is taken to be safer.
 */

const FIRMNESS = { timeOfDay: 0.5, weekend: 1, diet: 1, month: 2, week: 7, fullness: 3 };
const HOURS_A_SNACK_SLOT = 4;
// From Thursday, on which day numbers begin. Friday, Saturday and Sunday each have habits of their own.
const WEEKDAY_LEVELS = [0, 1, 2, 3, 0, 0, 0];
const FULLNESS_STEPS = [0.75, 1, 1.25];

const circumstance = (name, list, levelOf) => ({
  firmness: FIRMNESS[name],
  levels: Int32Array.from(list.map(levelOf)),
});

function calendarOf(list, changeDates) {
  const changes = changeDates.map(dayNumber);
  // Only spans with an entry are counted, so that a long break in the journal costs no time.
  function spanOf(length, offset) {
    const spanAt = (index) => Math.floor((list[index].number - list[0].number + offset) / length);
    let level = 0;
    return (_, index) => (index > 0 && spanAt(index) > spanAt(index - 1) ? (level += 1) : level);
  }
  return [
    circumstance('weekend', list, ({ number }) => WEEKDAY_LEVELS.at(number % 7)),
    circumstance('diet', list, ({ number }) => changes.filter((change) => change <= number).length),
    circumstance('month', list, spanOf(21, 10)),
    circumstance('week', list, spanOf(7, 0)),
  ];
}

// People list more foods around a bad day. The largest meal is left out, since a trigger on the plate lengthens it too.
function fullnessOf(list, combine) {
  const sizes = list.map(({ day }) => {
    const counts = day.meals.map(({ items }) => items.length).sort((a, b) => a - b);
    return combine(counts.slice(0, -1));
  });
  const usual = mean(sizes.filter((size) => size >= 0));
  return circumstance('fullness', sizes, (size) => FULLNESS_STEPS.filter((step) => size > step * usual).length);
}

function timeOfDay({ meal: { type, time } }) {
  const isMain = type !== 'snack' && MEAL_TYPES.includes(type);
  return isMain ? MEAL_TYPES.indexOf(type) : MEAL_TYPES.length + Math.floor(minutesOf(time) / 60 / HOURS_A_SNACK_SLOT);
}

/**
 * @param {import('../journal/days.js').Day[]} logged The range's logged days.
 * @param {string[]} changeDates When a phase of the diet began or ended. Times before and after are held apart.
 * @returns {Record<'meals' | 'days' | 'daysWithMeals', Occasions>}
 */
export function occasionsOf(logged, changeDates) {
  const days = logged.map((day) => {
    const number = dayNumber(day.date);
    return { day, number, at: number * MINUTES_PER_DAY, meal: null, isRough: false };
  });
  const hasFood = ({ items }) => items.length > 0;
  const daysWithMeals = days.filter(({ day }) => day.meals.some(hasFood));
  const meals = days
    .flatMap(({ day, number, at }) =>
      day.meals
        .filter(hasFood)
        .map((meal) => ({ day, number, at: at + minutesOf(meal.time), meal, isRough: Boolean(meal.approximate) })),
    )
    .sort((a, b) => a.at - b.at);
  const varies = ({ levels }, index) => index === 0 || levels.some((level) => level !== levels[0]);
  const among = (list, ...own) => ({ list, circumstances: [...own, ...calendarOf(list, changeDates).filter(varies)] });
  return {
    meals: among(meals, circumstance('timeOfDay', meals, timeOfDay), fullnessOf(meals, mean)),
    daysWithMeals: among(daysWithMeals, fullnessOf(daysWithMeals, sum)),
    days: among(days),
  };
}
