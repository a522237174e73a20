import { sum } from '../basics/arithmetic.js';
import { foodById, groupsOf, partsWithin } from '../foods/index.js';
import { listedFood } from './holdings.js';
import { FEWEST_REACTIONS } from './reactions.js';

const SHARES = { foods: 0.42, load: 0.3, leftovers: 0.03 };
const WEIGHT_OF_RATING = { avoid: 2, moderate: 1.5 };
/** A short menu is no reason to believe sooner in any one food. */
const LEAST_TOTAL_WEIGHT = 80;
const STAPLE = { meals: 20, share: 0.07 };
const MEAL_WINDOWS = { soon: 0.72, slow: 0.06, late: 0.08, nextMorning: 0.14 };
const LOAD_WINDOWS = { soon: 0.9, slow: 0.06, late: 0.04 };

const LOAD_STEPS = [1, 2, 3, 4, 6, 8];
const LOAD_HALF_LIFE_MINUTES = 240;
/** If one food is in nearly all meals that have any load, the load is likely just another name for that food. */
const ONE_FOOD = { ofMeals: 0.8, share: 0.0002 };
const ONE_KIND = 0.65;

function inEveryUnit(indexes, units) {
  const daysOf = ({ list }) => {
    const days = [];
    let day = 0;
    for (const index of indexes) {
      while (list[day].number < units.meals.list[index].number) day += 1;
      if (days[days.length - 1] !== day) days.push(day);
    }
    return { indexes: days };
  };
  return { meals: { indexes }, daysWithMeals: daysOf(units.daysWithMeals), days: daysOf(units.days) };
}

function foodsEaten(meals, holdingOf) {
  const foods = new Map();
  meals.forEach(({ meal }, index) => {
    for (const item of meal.items) {
      const { held, named, foodOf } = holdingOf(item);
      for (const id of held) {
        if (!foods.has(id))
          foods.set(id, { subject: { kind: 'food', id, food: foodOf(id) }, indexes: [], timesNamed: 0 });
        const eaten = foods.get(id);
        if (eaten.indexes[eaten.indexes.length - 1] !== index) eaten.indexes.push(index);
        if (named.includes(id)) eaten.timesNamed += 1;
      }
    }
  });
  return [...foods.values()];
}

/** Cheese, citrus or fish of any kind, where no one kind makes up most of it. */
function kindsEaten(foods) {
  const members = new Map(foods.map((food) => [food.subject.id, [food]]));
  for (const food of foods) {
    for (const id of groupsOf(food.subject.id)) members.set(id, [...(members.get(id) ?? []), food]);
  }
  return [...members].flatMap(([id, kinds]) => {
    if (kinds.length === 1 || foodById(id).listRating === 'unrated') return [];
    const indexes = [...new Set(kinds.flatMap((kind) => kind.indexes))].sort((a, b) => a - b);
    if (kinds.some((kind) => kind.indexes.length > ONE_KIND * indexes.length)) return [];
    return { subject: { kind: 'food', id, food: listedFood(id), anyKind: true }, indexes, timesNamed: 0 };
  });
}

// The list's ratings are used, since the user's own verdicts came from these same reactions.
const isRatedAvoid = (id) => foodById(id)?.listRating === 'avoid';
/** A pizza adds its tomato, and not itself as well. */
const addsToLoad = (id) => isRatedAvoid(id) && !partsWithin(id).some((part) => part !== id && isRatedAvoid(part));

/** Each step is one guess at where this person's bucket runs over. Around it, the risk rises with the load. */
function loadObservations(foods, units) {
  const meals = units.meals.list;
  const sources = foods.filter(({ subject }) => addsToLoad(subject.id));
  const own = new Float64Array(meals.length);
  for (const { indexes } of sources) for (const index of indexes) own[index] += 1;
  const loads = own.slice();
  for (let index = 1; index < meals.length; index += 1) {
    loads[index] += loads[index - 1] * 0.5 ** ((meals[index].at - meals[index - 1].at) / LOAD_HALF_LIFE_MINUTES);
  }
  const loaded = own.filter(Boolean).length;
  const isOneFood = sources.some(({ indexes }) => indexes.length >= ONE_FOOD.ofMeals * loaded);

  return LOAD_STEPS.map((atLeast) => {
    const amountAt = (index) => Math.min(1, 0.5 + (loads[index] - atLeast) / Math.max(1, atLeast / 1.5));
    const indexes = [...loads.keys()].filter((index) => amountAt(index) > 0);
    return {
      subject: { kind: 'load', id: 'load', atLeast },
      share: (isOneFood ? ONE_FOOD.share : SHARES.load) / LOAD_STEPS.length,
      windows: LOAD_WINDOWS,
      presence: { ...inEveryUnit(indexes, units), meals: { indexes, amounts: indexes.map(amountAt) } },
    };
  });
}

/**
 * Each food that was eaten, the histamine load at several heights, and leftovers.
 * @param {ReturnType<import('./occasions.js').occasionsOf>} units
 * @returns {import('./subjects.js').Observation[]}
 */
export function mealObservations(units, holdingOf) {
  const meals = units.meals.list;
  const eaten = foodsEaten(meals, holdingOf);
  const foods = [...eaten, ...kindsEaten(eaten)];
  const weightOf = ({ subject, indexes }) =>
    indexes.length < FEWEST_REACTIONS ? 0 : (WEIGHT_OF_RATING[foodById(subject.id)?.listRating] ?? 1);
  // Luck seldom makes a staple look guilty, so it can be believed sooner at little risk.
  const stapleWeight = ({ indexes }) =>
    Math.max(1, indexes.length / Math.max(STAPLE.meals, STAPLE.share * meals.length));
  const totalWeight = Math.max(LEAST_TOTAL_WEIGHT, sum(foods.map(weightOf)));
  const observed = ({ indexes, ...about }, share) => ({
    ...about,
    share,
    windows: MEAL_WINDOWS,
    presence: inEveryUnit(indexes, units),
  });
  const isLeftover = ({ freshness, items }) =>
    freshness === 'leftover' || items.some((item) => holdingOf(item).leftover);
  const leftovers = [...meals.keys()].filter((index) => isLeftover(meals[index].meal));
  return [
    ...foods.map((food) => observed(food, (SHARES.foods * weightOf(food) * stapleWeight(food)) / totalWeight)),
    ...loadObservations(eaten, units),
    observed({ subject: { kind: 'leftovers', id: 'leftovers' }, indexes: leftovers }, SHARES.leftovers),
  ];
}
