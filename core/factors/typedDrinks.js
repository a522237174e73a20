import { foodById, readFoods } from '../foods/index.js';
import { grammarOf } from '../language/grammar.js';
import { splitWords } from '../language/words.js';
import { LANGUAGES } from '../schema/choices.js';
import { DRINKS_OF_FACTOR } from './drinks.js';

const COOKED_CATEGORIES = ['vegetables', 'grains', 'meat', 'fish', 'dairy', 'sauces'];
const MOST_REMEMBERED = 20_000;
const remembered = new Map();

function coursesIn(text) {
  const joints = splitWords(text).filter(
    ({ key, from }) =>
      (key === '+' || text[from - 1] === ' ') && LANGUAGES.some((language) => grammarOf(language).and.has(key)),
  );
  return [...joints, {}].flatMap(({ from }, at) => text.slice(joints[at - 1]?.to, from).split(/[,;]/));
}

/** "Oat latte" is a coffee and "decaf latte" is not. Wine in one phrase with a food, as in "beef in red wine", was cooked. */
function readDrinks(text) {
  const { foodIds } = readFoods(text, 'en');
  const kindsIn = (factorId) => foodIds.filter((id) => DRINKS_OF_FACTOR.get(factorId).has(id));
  const [coffee, alcohol] = [kindsIn('coffee'), kindsIn('alcohol')];
  const isPoured = (id) => alcohol.includes(id) || foodById(id)?.category === foodById('coffee').category;
  const isCooked = !foodIds.every(isPoured) || /sauce|so(ß|ss)e|\bsos/i.test(text);
  return [...(foodIds.includes('decaf') ? [] : coffee), ...(isCooked ? [] : alcohol)];
}

function drinksNamedIn(text) {
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  return remembered.get(text) ?? remembered.set(text, coursesIn(text).flatMap(readDrinks)).get(text);
}

/** Wine beside beef and onions went into the pot. Rum beside lime, or beer beside a finished pizza, was drunk. */
function drinksOfRecipe({ ingredients }) {
  const idsBy = (read) => ingredients.flatMap(({ foodId, freeText }) => foodId ?? read(freeText ?? ''));
  const drinks = idsBy(drinksNamedIn);
  const isAlcohol = (id) => DRINKS_OF_FACTOR.get('alcohol').has(id);
  const isCooked = (id) => COOKED_CATEGORIES.includes(foodById(id)?.category);
  const isPoured = drinks.some(isAlcohol) && !idsBy((text) => readFoods(text, 'en').foodIds).some(isCooked);
  return drinks.filter((id) => (isAlcohol(id) ? isPoured : DRINKS_OF_FACTOR.get('coffee').has(id)));
}

/** @type {import('./drinks.js').DrinkReader} */
export const drinksIn = ({ freeText, recipes }) => [
  ...drinksNamedIn(freeText),
  ...(recipes ?? []).flatMap(drinksOfRecipe),
];
