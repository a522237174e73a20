import { exactFood } from './search.js';

const JOINT = /(\s+(?:and|with|[sșş]i|cu|und|mit|[&+])\s+)/i;
const AMOUNT_FIRST = /^(\d{1,4}(?:[.,/]\d{1,2})?(?: ?(?:k?g|gr|ml|l|x))?) (?:of |de )?(.+)$/i;
const MOST_PARTS = 10;

function itemNamed(text, locale) {
  const [, amount, name] = (!exactFood(text, locale) && AMOUNT_FIRST.exec(text)) || [text, null, text];
  const food = exactFood(name, locale);
  return food && { foodId: food.id, freeText: null, amount };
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
