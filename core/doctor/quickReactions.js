import { itemKey } from '../foods/index.js';
import { groupedIntoReactions, onsetsIn } from '../journal/onsets.js';
import { mealsBefore } from './episodes.js';
import { isInRange } from './range.js';

const QUICK_REACTIONS = ['hives', 'throatSwelling', 'vomiting'];
const QUICK_REACTION_MINUTES = 120;
const LEAST_SHARE_TO_NAME = 1 / 3;

/** Foods by key, each with the meals of it that a quick reaction followed. A meal or a reaction counts once. */
function foodsBeforeQuickReactions(sharedDays, days) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const foods = new Map();
  for (const reaction of groupedIntoReactions(onsetsIn(sharedDays))) {
    for (const { key: type, date, at } of reaction.filter(({ key }) => QUICK_REACTIONS.includes(key))) {
      for (const meal of mealsBefore({ date, at }, QUICK_REACTION_MINUTES, daysByDate)) {
        for (const item of meal.items) {
          const key = itemKey(item);
          if (!foods.has(key)) foods.set(key, { item, types: new Set(), reactions: new Set(), meals: new Set() });
          const food = foods.get(key);
          food.types.add(type);
          food.reactions.add(reaction);
          food.meals.add(meal.id);
        }
      }
    }
  }
  return foods;
}

/**
 * Hives, swelling or vomiting soon after the same food, at least twice; null without any.
 * A staple comes before many reactions by chance. So `foods` holds only the one followed most reliably, with any
 * that the journal cannot tell from it. It is empty if that food mostly passed quietly, or may not be shown.
 * @returns {{types: string[], foods: {item: object, times: number, eaten: number}[]} | null}
 */
export function findQuickReactions(sharedDays, days, range, allowsFood) {
  const foods = foodsBeforeQuickReactions(sharedDays, days);
  for (const food of foods.values()) food.times = Math.min(food.reactions.size, food.meals.size);
  for (const meal of days.filter(({ date }) => isInRange(date, range)).flatMap((day) => day.meals)) {
    for (const item of meal.items) foods.get(itemKey(item))?.meals.add(meal.id);
  }
  const share = ({ times, meals }) => times / meals.size;
  const twice = [...foods.values()].filter(({ times }) => times >= 2).sort((a, b) => share(b) - share(a));
  if (twice.length === 0) return null;

  const likeliest = twice.filter((food) => share(food) === share(twice[0]));
  const mayName = share(twice[0]) >= LEAST_SHARE_TO_NAME && likeliest.every(({ item }) => allowsFood(item));
  return {
    types: QUICK_REACTIONS.filter((type) => likeliest.some((food) => food.types.has(type))),
    foods: mayName ? likeliest.map(({ item, times, meals }) => ({ item, times, eaten: meals.size })) : [],
  };
}
