import { FOODS, foodById, maySuggest } from '../foods/index.js';
import { holds, ratingOf } from '../foods/judge.js';
import { findingAbout } from './findings.js';
import { MEALS, SWAPS } from './pantry.js';

const MOST_IDEAS = 3;
const MOST_ALTERNATIVES = 4;
const MOST_IN_CATEGORY = 10;

function holdsCategory(foodId, categories) {
  const { category, ingredients } = foodById(foodId);
  return categories.includes(category) || ingredients.some((id) => holdsCategory(id, categories));
}

/** Safe for this user, not unwanted, no allergen of theirs, and nothing that stands out in their journal. */
function suits(foodId, { absent, diets }, { verdicts, allergens, standingOut }) {
  if (diets.some(({ categories }) => holdsCategory(foodId, categories))) return false;
  const unwanted = [...absent, ...allergens, ...diets.flatMap(({ foods }) => foods)];
  const suspected = findingAbout(foodId, standingOut);
  return ratingOf(foodId, verdicts) === 'safe' && !suspected && maySuggest(foodId, { verdicts, allergens: unwanted });
}

/** Foods that the user has rated come first, then the `everyday` ones. */
function bestKnownIn(category, fits, everyday, { verdicts }) {
  const ids = FOODS.filter((food) => food.category === category && fits(food)).map(({ id }) => id);
  const rank = (id) => 2 * verdicts.has(id) + everyday.includes(id);
  return ids.sort((a, b) => rank(b) - rank(a)).slice(0, MOST_IN_CATEGORY);
}

export function safeFoodsIn(category, question, user) {
  const everyday = [...Object.values(MEALS).flat(2), ...SWAPS.flatMap(({ instead }) => instead)];
  return bestKnownIn(category, ({ id }) => suits(id, question, user), everyday, user);
}

/** Bare words are left out, since some of their forms are fine. */
export function foodsToAvoidIn(category, user) {
  const isAvoided = ({ id, forms }) => forms.length === 0 && ratingOf(id, user.verdicts) === 'avoid';
  return bestKnownIn(
    category,
    isAvoided,
    SWAPS.map(({ foods }) => foods[0]),
    user,
  );
}

/** With `closeOnly`, only foods that do the same job in a kitchen, and not just others of its category. */
export function alternativesTo(foodId, question, user, { closeOnly }) {
  const { like, forms, category } = foodById(foodId);
  const swap = SWAPS.find(({ foods }) => foods.includes(foodId)) ?? SWAPS.find(({ foods }) => foods.includes(like));
  const close = [...(swap?.instead ?? []), ...forms].filter((id) => suits(id, question, user));
  const candidates = close.length > 0 || closeOnly ? close : safeFoodsIn(category, question, user);
  return [...new Set(candidates)].filter((id) => !holds(id, foodId)).slice(0, MOST_ALTERNATIVES);
}

/** Simple meals whose every food suits the user. Those with a food that was asked for come first. */
export function mealIdeas(question, user) {
  const wanted = (idea) => idea.filter((id) => question.present.includes(id)).length;
  const meals = { ...MEALS, lunch: MEALS.main, dinner: [...MEALS.main].reverse() };
  return (meals[question.meal] ?? MEALS.main)
    .filter((idea) => idea.every((id) => suits(id, question, user)))
    .sort((a, b) => wanted(b) - wanted(a))
    .slice(0, MOST_IDEAS);
}
