// This loads the whole list and the reader. What draws Today imports names.js instead.
export { FOODS, FOOD_CATEGORIES, foodById, partsOf, worstRating } from './catalogue.js';
export { allergensIn, maySuggest, rateReading, reactionsReaching } from './cautions.js';
export { foodName, itemKey, itemName, sortedByName } from './names.js';
export { RATING_OF_VERDICT, effectiveRating, verdictsByFood } from './ratings.js';
export { allergensOf } from './reader/allergies.js';
export { foodsIn, itemReader, personalWords, readFoods } from './reader/readFoods.js';
export { contentsOf, groupsOf, isKindOf, partsWithin } from './relations.js';
export { exactFood, foodMatches, matchedAlias, readerWarmUps, searchFoods } from './search.js';
export { toleranceChange } from './tolerances.js';
