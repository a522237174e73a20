// Whole meals that one tap logs.
import { minutesOf } from '../basics/dates.js';
import { mealHoursBegin } from '../journal/timeOfDay.js';
import { foodsKey, foodsOf, guessMealTime, isCooked, missingMainMeals } from './habits.js';
import { itemOf, ownFoodsInUse } from './ownFoods.js';

/**
 * All that a tap on it stores, but for the time.
 * @typedef {object} Offer
 * @property {string} key
 * @property {string} type
 * @property {'usual' | 'dayBefore' | 'dish' | 'leftovers'} reason
 * @property {import('./ownFoods.js').Item[]} items
 * @property {string | null} freshness
 * @property {string} [time] When it is usually eaten, if that is known of this very meal.
 *
 * @typedef {object} Known
 * @property {import('./habits.js').MealHabits} habits
 * @property {object[]} mealsBefore Those of the day before.
 * @property {import('./ownFoods.js').OwnFood[]} ownFoods
 */

const OFFERS_ON_TODAY = 3;
const SNACK_DUE_MINUTES = 60;

const isRepeatable = ({ items, freshness, source }) =>
  items.length > 0 && freshness !== 'restaurant' && source !== 'menuScan';

/**
 * The meals of one type that are worth offering, the likeliest first. Where the day before's is a usual one, it is
 * offered as usual, so that one evening's bottle does not replace the usual glass.
 * @param {Known} known
 * @returns {Offer[]}
 */
export function offersFor(type, { habits, mealsBefore, ownFoods }) {
  const usual = habits[type].usual.map((meal) => ({ ...meal, reason: 'usual' }));
  const dayBefore = mealsBefore
    .filter((meal) => meal.type === type && isRepeatable(meal))
    .map((meal) => {
      const key = foodsKey(meal.items);
      const once = { key, reason: 'dayBefore', items: foodsOf(meal), freshness: meal.freshness ?? null };
      return usual.find((other) => other.key === key) ?? { ...once, ...(type === 'snack' && { time: meal.time }) };
    });
  const dishes = ownFoodsInUse(ownFoods)
    .filter(({ mealType }) => mealType === type)
    .map((dish) => [itemOf(dish)])
    .map((items) => ({ key: foodsKey(items), reason: 'dish', items, freshness: null }))
    .map((dish) => usual.find(({ key }) => key === dish.key) ?? dish);
  const retired = new Set(ownFoods.filter(({ archived }) => archived).map((food) => foodsKey([itemOf(food)])));
  return [...usual.slice(0, 1), ...dayBefore.reverse(), ...dishes, ...usual.slice(1)]
    .filter((offer, at, all) => all.findIndex(({ key }) => key === offer.key) === at)
    .filter(({ items }) => !items.some((item) => retired.has(foodsKey([item]))))
    .map((offer) => ({ ...offer, type }));
}

/** The latest lunch or dinner among `meals`, to be eaten again at another. Histamine builds up in what is kept. */
export function leftoversFor(type, meals) {
  const cooked = isCooked(type) && meals.findLast((meal) => isCooked(meal.type) && isRepeatable(meal));
  return cooked ? [{ key: 'leftovers', type, reason: 'leftovers', items: foodsOf(cooked), freshness: 'leftover' }] : [];
}

/**
 * Today's offers, each with its `when`: one for each main meal that the day lacks and whose hours have begun, one for
 * a snack that is due, and second choices while there is room.
 * @param {Known} known
 */
export function offersOnDay(meals, timeNow, known) {
  const isDue = ({ key, time }) =>
    !meals.some((meal) => meal.type === 'snack' && foodsKey(meal.items) === key) &&
    (!time || !timeNow || minutesOf(time) - minutesOf(timeNow) <= SNACK_DUE_MINUTES);
  const byType = [
    ...missingMainMeals(meals)
      .filter((type) => !timeNow || mealHoursBegin(type) <= timeNow)
      .map((type) => offersFor(type, known))
      .reverse(),
    offersFor('snack', known).filter(isDue).slice(0, 1),
  ].filter((offers) => offers.length > 0);
  return [0, 1, 2]
    .flatMap((rank) => byType.flatMap((offers) => offers[rank] ?? []))
    .slice(0, Math.max(byType.length, OFFERS_ON_TODAY - meals.length))
    .map((offer) => ({ ...offer, when: guessMealTime(offer.type, known.habits, timeNow, { ownTime: offer.time }) }));
}
