import { FOODS, foodById, maySuggest } from '../foods/index.js';
import { holds, ratingOf } from '../foods/judge.js';
import { findingsAbout } from './findings.js';
import { DIETS, MEALS, SWAPS } from './pantry.js';

const MOST_IDEAS = 3;
const MOST_ALTERNATIVES = 4;
const MOST_IN_CATEGORY = 10;

function holdsCategory(foodId, categories) {
  const { category, ingredients } = foodById(foodId);
  return categories.includes(category) || ingredients.some((id) => holdsCategory(id, categories));
}

/** Safe for this user, not unwanted, no allergen of theirs, and nothing that stands out in their journal. */
function suits(foodId, question, { verdicts, allergens, findings }) {
  const diets = question.named('diets').map((name) => DIETS[name]);
  const categories = [...question.unwantedCategories, ...diets.flatMap((diet) => diet.categories)];
  const unwanted = [...question.unwanted, ...question.blamed, ...allergens, ...diets.flatMap(({ foods }) => foods)];
  return (
    ratingOf(foodId, verdicts) === 'safe' &&
    !holdsCategory(foodId, categories) &&
    maySuggest(foodId, { verdicts, allergens: unwanted }) &&
    findingsAbout([foodId], findings()).length === 0
  );
}

/** The device is told of every food on offer, since it may know from the longer journal that one stands out. */
function offered(foods, { suggested }) {
  for (const id of foods.flat()) suggested.add(id);
  return foods;
}

const inRound = (list, size, round = 0) => list.slice(round * size, (round + 1) * size);

/** Foods that the user has rated come first, then the `everyday` ones. */
function bestKnownIn(category, fits, everyday, { verdicts }) {
  const ids = FOODS.filter((food) => food.category === category && fits(food)).map(({ id }) => id);
  const rank = (id) => 2 * verdicts.has(id) + everyday.includes(id);
  return ids.sort((a, b) => rank(b) - rank(a));
}

function suitingIn(category, question, user) {
  const everyday = [...Object.values(MEALS).flat(2), ...SWAPS.flatMap(({ instead }) => instead)];
  return bestKnownIn(category, ({ id }) => suits(id, question, user), everyday, user);
}

export const safeFoodsIn = (category, question, user) =>
  offered(inRound(suitingIn(category, question, user), MOST_IN_CATEGORY, question.round), user);

/** Bare words are left out, since some of their forms are fine. */
export function foodsToAvoidIn(category, user) {
  const isAvoided = ({ id, forms }) => forms.length === 0 && ratingOf(id, user.verdicts) === 'avoid';
  return bestKnownIn(
    category,
    isAvoided,
    SWAPS.map(({ foods }) => foods[0]),
    user,
  ).slice(0, MOST_IN_CATEGORY);
}

/** With `closeOnly`, only foods that do the same job in a kitchen, and not just others of its category. */
export function alternativesTo(foodId, question, user, { closeOnly }) {
  const { like, forms, category } = foodById(foodId);
  const swap = SWAPS.find(({ foods }) => foods.includes(foodId)) ?? SWAPS.find(({ foods }) => foods.includes(like));
  const close = [...(swap?.instead ?? []), ...forms].filter((id) => suits(id, question, user));
  const candidates = close.length > 0 || closeOnly ? close : suitingIn(category, question, user);
  return offered([...new Set(candidates)].filter((id) => !holds(id, foodId)).slice(0, MOST_ALTERNATIVES), user);
}

/** Simple meals whose every food suits the user. Those with a food that was asked for come first. */
export function mealIdeas(question, user) {
  const wanted = (idea) => idea.filter((id) => question.present.includes(id)).length;
  const meals = { ...MEALS, lunch: MEALS.main, dinner: [...MEALS.main].reverse() };
  const suiting = (meals[question.meal] ?? MEALS.main)
    .filter((idea) => idea.every((id) => suits(id, question, user)))
    .sort((a, b) => wanted(b) - wanted(a));
  return offered(inRound(suiting, MOST_IDEAS, question.round), user);
}
