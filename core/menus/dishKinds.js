// What a kitchen can and cannot take off a plate, by the kind of food.
import { foodById, partsWithin } from '../foods/index.js';
import { spacedList } from '../language/words.js';

// Dishes that are put together to order, each with those of its usual ingredients that go on last.
const TOPPINGS = {
  pizza: 'tomato mozzarella',
  'ham-mushroom-pizza': 'cooked-ham mushrooms',
  'hawaiian-pizza': 'cooked-ham pineapple',
  'salami-pizza': 'salami',
  'tarte-flambee': 'onion bacon',
  'mixed-salad': 'tomato cucumber vinaigrette',
  'caesar-salad': 'parmesan anchovies egg breadcrumbs',
  'greek-salad': 'tomato feta olives onion',
  'goat-cheese-salad': 'walnut honey vinaigrette',
  'tuna-salad': 'onion sweetcorn vinaigrette',
  caprese: 'tomato basil',
  sandwich: 'butter ham cheese tomato',
  'club-sandwich': 'bacon tomato mayonnaise',
  burger: 'tomato gherkins ketchup',
  cheeseburger: 'cheddar',
  'hot-dog': 'mustard ketchup',
  kebab: 'tomato onion yoghurt',
  shawarma: 'gherkins aioli ketchup',
  gyros: 'tzatziki tomato onion',
  tacos: 'salsa cheese',
  nachos: 'jalapeno salsa',
  'patatas-bravas': 'tomato hot-paprika aioli',
  'grilled-vegetables': 'aubergine onion bell-pepper',
  'polenta-with-cheese': 'aged-cheese sour-cream',
  carpaccio: 'parmesan rocket lemon',
  'wiener-schnitzel': 'lemon',
  'fish-and-chips': 'vinegar',
};

// Besides meat, fish and cheese, these come with other foods on or beside them, and not stirred in.
const PLATED = spacedList(`bread bread-roll baguette sourdough rye-bread flatbread focaccia tortilla-wrap bagel potato
  roast-potatoes sweet-potato chips rosti polenta lettuce lambs-lettuce asparagus melon porridge pancakes waffles
  panna-cotta rice-pudding ice-cream schnitzel chicken-schnitzel turkey-schnitzel skewers boiled-beef`);

// These stay apart even from a stew.
const SIDES = spacedList(`chips fried-potatoes potato-croquettes dumplings spaetzle garlic-bread mixed-salad coleslaw
  cucumber-salad tomato-salad potato-salad rocket aioli ketchup tartare-sauce tzatziki guacamole chutney vinaigrette
  ranch-dressing cocktail-sauce salsa chimichurri romesco hollandaise bearnaise ice-cream`);

// A description that names one of these gives the recipe, and not what lies on the plate.
const RECIPE_SIGNS = spacedList('wheat breading yeast starch');

const COOKING_LIQUIDS = spacedList('stock stock-cube broth bors');
const FLAVOURS = ['fruit', 'nuts', 'seasonings', 'sweets'];
const DRINKS = ['drinks', 'alcohol'];
const FILLING = ['meat', 'fish', 'dishes'];

const isOf = (categories, foodId) => categories.includes(foodById(foodId)?.category);

export const toppingsOf = (foodId) =>
  foodId in TOPPINGS ? partsWithin(foodId).flatMap((id) => spacedList(TOPPINGS[id])) : [];

export const isPlated = (foodId) =>
  foodId in TOPPINGS || PLATED.includes(foodId) || isOf(['meat', 'fish', 'dairy'], foodId);

export const isSide = (foodId) => SIDES.includes(foodId);
export const isRecipeSign = (foodId) => RECIPE_SIGNS.includes(foodId);
export const isCookingLiquid = (foodId) => COOKING_LIQUIDS.includes(foodId) || isOf(['alcohol'], foodId);
export const isFilling = (foodId) => isOf(FILLING, foodId);
export const isMeatOrFish = (foodId) => isOf(['meat', 'fish'], foodId);
export const isCondiment = (foodId) => isOf(['sauces', 'seasonings'], foodId);

/** A dish or a dessert with a usual recipe. */
export const isRecipe = (foodId) => isOf(['dishes', 'sweets'], foodId) && foodById(foodId).ingredients.length > 0;

/** A line that says only "Coconut" gives the flavour of an ice cream, a tea or a spirit. */
export const isFlavour = (foodId) => isOf(FLAVOURS, foodId) && foodById(foodId).ingredients.length === 0;

/** A bare word such as "cheese", which is rated by its worst kind. */
export const dependsOnKind = (foodId, verdicts) => foodById(foodId)?.forms.length > 0 && !verdicts.has(foodId);

/** "Coffee with cream" is a drink. "Beer-battered cod" and "Pears in wine" are not. */
export function isDrink({ parts }, amongDrinks = false) {
  const titled = parts.filter(({ inTitle }) => inTitle);
  const ids = (titled.length > 0 ? titled : parts).map(({ foodId }) => foodId);
  if (ids.some((id) => isFilling(id) || isRecipe(id))) return false;
  return amongDrinks || (isOf(DRINKS, ids[0]) && !ids.some((id) => isOf(['grains', 'vegetables'], id)));
}
