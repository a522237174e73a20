export { FOODS, FOOD_CATEGORIES, foodById, foodName, partsOf, worstRating } from './catalogue.js';
export { itemKey, itemName } from './items.js';
export { RATING_OF_VERDICT, effectiveRating, verdictsByFood } from './ratings.js';
export { exactFood, searchFoods } from './search.js';
