// All that Today needs of foods. It imports neither the list nor the reader, so that they stay out of the first bundle.
import { foldText } from '../language/typedInput.js';
import { LANGUAGES, languageOf } from '../schema/choices.js';
import SHOWN_NAMES from './shownNames.js';

const rows = new Map();

function rowOf(id) {
  if (!rows.has(id)) {
    const start = SHOWN_NAMES.indexOf(`\n${id}|`);
    if (start < 0) return null;
    rows.set(id, SHOWN_NAMES.slice(start, SHOWN_NAMES.indexOf('\n', start + 1)).split('|'));
  }
  return rows.get(id);
}

/** An id that this version's list lacks, synced from a newer app, is spelled out instead of being hidden. */
export const foodName = (id, locale) => rowOf(id)?.[1 + LANGUAGES.indexOf(languageOf(locale))] ?? id.replace(/-/g, ' ');

export const itemName = ({ foodId, freeText }, locale) => (foodId ? foodName(foodId, locale) : (freeText ?? ''));

/** The same for meal items that are one food, however its free text was spelled. */
export const itemKey = ({ foodId, freeText }) => foodId || `text:${foldText(freeText ?? '')}`;

/** A copy in the order of the shown names. Comparing folded text is far quicker on a phone than a collator. */
export function sortedByName(items, nameOf) {
  return items
    .map((item) => ({ item, name: foldText(nameOf(item)) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ item }) => item);
}
