import { amountReadings } from './amounts.js';
import { exactFood } from './search.js';

const JOINT = /(\s+(?:and|with|[sșş]i|cu|und|mit|[&+])\s+)/i;
const MOST_PARTS = 10;

function itemNamed(text, locale) {
  for (const { amount, name } of [{ amount: null, name: text }, ...amountReadings(text)]) {
    const food = exactFood(name, locale);
    if (food) return { foodId: food.id, freeText: null, amount };
  }
  return null;
}

/** `pieces` are names with a joint between each two. The longest name wins, so "fish and chips" stays one dish. */
function itemsOf(pieces, locale) {
  for (let end = pieces.length; end > 0; end -= 2) {
    const item = itemNamed(pieces.slice(0, end).join(''), locale);
    if (!item) continue;
    const rest = end === pieces.length ? [] : itemsOf(pieces.slice(end + 1), locale);
    if (rest) return [item, ...rest];
  }
  return null;
}

/** The meal items in a phrase such as "2 eggs with bread and butter", or null unless each part is an exact name. */
export function listedItems(text, locale) {
  const pieces = text.trim().split(JOINT);
  return pieces.length < 2 * MOST_PARTS ? itemsOf(pieces, locale) : null;
}
