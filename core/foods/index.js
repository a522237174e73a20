export { FOODS, FOOD_CATEGORIES, foodById, foodName, partsOf, sortedByName, worstRating } from './catalogue.js';
export { itemKey, itemName } from './items.js';
export { listedItems } from './phrases.js';
export { RATING_OF_VERDICT, effectiveRating, verdictsByFood } from './ratings.js';
export { exactFood, matchedAlias, searchFoods } from './search.js';
export { toleranceChange } from './tolerances.js';
