import { foldText } from '../language/typedInput.js';
import { RATINGS, languageOf } from '../schema/choices.js';
import { TABLES_BY_CATEGORY } from './list/index.js';
import { readNames, readTable } from './table.js';

/**
 * @typedef {object} Food
 * @property {string} id Stable for good, because journals store it.
 * @property {string} category
 * @property {'safe' | 'moderate' | 'avoid'} listRating
 * @property {'listed' | 'derived'} basis Whether SIGHI rates this very food.
 * @property {'safe' | 'moderate' | 'avoid' | null} ownRating Its rating apart from its ingredients or forms.
 * @property {string | null} like The listed food or class that it takes its rating from.
 * @property {string[]} ingredients What it is usually made of. An ingredient can have ingredients too.
 * @property {string[]} forms The foods that a bare word such as "fish" may stand for.
 * @property {string[]} notes Reason codes, worded in copy/.
 * @property {Record<'en' | 'ro' | 'de', string[]>} names The name to show, then its aliases.
 */

export const worstRating = (ratings) => RATINGS[Math.max(...ratings.map((rating) => RATINGS.indexOf(rating)))];

/** The foods whose ratings count towards this one's. */
export const partsOf = (food) => (food.forms.length > 0 ? food.forms : food.ingredients);

const wordsOf = (cell) => (cell ? cell.split(' ') : []);

// A basis is a rating, `like FOOD`, `any FOODS` or `of FOODS`. The first two may be followed by `of FOODS`.
function readFood([id, basisCell, notes, en, ro, de], category) {
  const [own, ingredients] = basisCell.split(/(?:^| )of /);
  const [keyword, ...others] = wordsOf(own);
  const listed = RATINGS.includes(keyword);
  return {
    id,
    category,
    listRating: null,
    basis: listed ? 'listed' : 'derived',
    ownRating: listed ? keyword : null,
    like: keyword === 'like' ? others[0] : null,
    ingredients: wordsOf(ingredients),
    forms: keyword === 'any' ? others : [],
    notes: wordsOf(notes),
    names: { en: readNames(en), ro: readNames(ro), de: readNames(de) },
  };
}

export const FOOD_CATEGORIES = Object.keys(TABLES_BY_CATEGORY);

/** @type {Food[]} */
export const FOODS = FOOD_CATEGORIES.flatMap((category) =>
  TABLES_BY_CATEGORY[category].flatMap(readTable).map((row) => readFood(row, category)),
);

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

function settleRating(id) {
  const food = foodsById.get(id);
  if (!food) throw new Error(`The food list refers to "${id}", which it does not have.`);
  if (!food.listRating) {
    if (food.like) food.ownRating = settleRating(food.like);
    food.listRating = worstRating([food.ownRating, ...partsOf(food).map(settleRating)]);
  }
  return food.listRating;
}

for (const { id } of FOODS) settleRating(id);

/** @returns {Food | null} */
export const foodById = (id) => foodsById.get(id) ?? null;

/** An id that this version's list lacks, synced from a newer app, is spelled out instead of being hidden. */
export const foodName = (id, locale) => foodById(id)?.names[languageOf(locale)][0] ?? id.replace(/-/g, ' ');

/** A copy in the order of the shown names. Comparing folded text is far quicker on a phone than a collator. */
export function sortedByName(items, foodIdOf, locale) {
  return items
    .map((item) => ({ item, name: foldText(foodName(foodIdOf(item), locale)) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ item }) => item);
}
