import { readFoods } from '../foods/index.js';
import { phraseForm } from '../language/matcher.js';
import { derivedRowId, putRow } from '../sync/changes.js';

// Spellings that the reader takes for the same words share a row.
const rowIdOf = (text) => derivedRowId(`correction/${phraseForm(text).replaceAll(' ', '')}`);

/**
 * Says for good that a text holds one more food, or one less. The whole text is corrected, and not the word that was
 * misread: that the "milk" of a chocolate bar's name is none says nothing of a glass of milk.
 * @param {string[]} held The foods that the text is read as now.
 */
export function toggledInReading(text, held, foodId, locale) {
  const isAdded = !held.includes(foodId);
  const foodIds = isAdded ? [...held, foodId] : held.filter((id) => id !== foodId);
  const listed = readFoods(text, locale);
  const explains = foodIds.some((id) => !listed.foodIds.includes(id));
  if (!explains && foodIds.length === listed.foodIds.length)
    return putRow('Correction', { text, foodIds: null, partial: null }, rowIdOf(text));
  // Taking a food away does not say what the unread words were.
  return putRow('Correction', { text, foodIds, partial: !listed.complete && !explains }, rowIdOf(text));
}
