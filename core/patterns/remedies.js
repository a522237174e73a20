import { foodById } from '../foods/index.js';

export { isRemedy } from '../factors/index.js';

/** What people fall back on once they feel unwell. */
export const isBlandFood = ({ foodId, freeText }) =>
  foodById(foodId)?.listRating === 'safe' ||
  /(?:\b(?:tea|ceai|broth|rusk|toast|pretzel|porridge|banana|cola)|tee)\b/i.test(foodId || freeText);
