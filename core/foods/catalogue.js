import { RATINGS } from '../schema/choices.js';
import { TABLES_BY_CATEGORY } from './list/index.js';
import { readNames, readTable } from './table.js';

/**
 * @typedef {object} Food
 * @property {string} id Stable for good, because journals store it.
 * @property {string} category
 * @property {'safe' | 'moderate' | 'avoid' | 'unrated'} listRating
 * @property {'listed' | 'derived' | 'none'} basis Whether SIGHI rates this very food, others that it follows, or nothing.
 * @property {Food['listRating'] | null} ownRating Its rating apart from its ingredients or forms.
 * @property {string | null} like The listed food or class that it takes its rating from.
 * @property {string[]} ingredients What it is usually made of. An ingredient can have ingredients too.
 * @property {string[]} forms The foods that a bare word such as "fish" may stand for.
 * @property {string[]} notes Reason codes, worded in copy/.
 * @property {Record<'en' | 'ro' | 'de', string[]>} names The name to show, then its aliases.
 */

// Something unrated keeps a meal from being safe, and hides no warning.
const MILDEST_FIRST = ['safe', 'unrated', 'moderate', 'avoid'];

export const worstRating = (ratings) => MILDEST_FIRST.findLast((rating) => ratings.includes(rating));

/** The foods whose ratings count towards this one's. */
export const partsOf = (food) => (food.forms.length > 0 ? food.forms : food.ingredients);

const wordsOf = (cell) => (cell ? cell.split(' ') : []);

// A basis is a rating, `like FOOD`, `any FOODS`, `of FOODS` or `unrated`. The first two may be followed by `of FOODS`.
function readFood([id, basisCell, notes, en, ro, de], category) {
  const [own, ingredients] = basisCell.split(/(?:^| )of /);
  const [keyword, ...others] = wordsOf(own);
  const basis = RATINGS.includes(keyword) ? 'listed' : keyword === 'unrated' ? 'none' : 'derived';
  return {
    id,
    category,
    listRating: null,
    basis,
    ownRating: basis === 'derived' ? null : keyword,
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
