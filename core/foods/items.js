import { foldText } from '../language/typedInput.js';
import { foodName } from './catalogue.js';

export const itemName = ({ foodId, freeText }, locale) => (foodId ? foodName(foodId, locale) : (freeText ?? ''));

/** The same for meal items that are one food, however its free text was spelled. */
export const itemKey = ({ foodId, freeText }) => foodId || `text:${foldText(freeText ?? '')}`;
