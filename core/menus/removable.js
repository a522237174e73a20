// Which of a dish's printed foods the kitchen can leave off. In doubt a food stays, so that no false hope is given.
import { grammarOf } from '../language/grammar.js';
import { isCookingLiquid, isMeatOrFish, isPlated, isRecipe, isRecipeSign, isSide } from './dishKinds.js';
import { COOKED_IN, SERVED } from './vocabulary.js';

/** @typedef {ReturnType<typeof import('../foods/reader/mentions.js').findMentions>} Found */

const held = ({ mentions }) => mentions.filter(({ excluded }) => !excluded);

/** Flour or an additive's E number shows that a description lists what went into the pot. @param {Found} description */
const givesRecipe = (description) =>
  held(description).some(({ foodId }) => isRecipeSign(foodId)) ||
  description.words.some(({ text }, at, words) => text === 'E' && /^\d{3}$/.test(words[at + 1]?.text));

/** Where the name proper ends: before "with spinach" in "Roast lamb with spinach". @param {Found} title */
function endOfHead(title, language) {
  const [first] = held(title);
  const { with: adds } = grammarOf(language);
  const end = title.words.findIndex(
    ({ key, pause, inName }, at) => at > 0 && ((adds.has(key) && !inName) || (pause && at >= first?.end)),
  );
  return end < 0 ? title.words.length : end;
}

/** How the nearest words before a food tie it to the dish. @returns {'served' | 'cooked' | undefined} */
function tieOf({ start }, { words }, language) {
  const { with: adds, articles } = grammarOf(language);
  // "Al forno" and "à la plancha" say how it is cooked, and not in what.
  const namesMethod = (at) => {
    const next = words.findIndex(({ key }, index) => index > at && !articles.has(key));
    return adds.has(words[at].key) && words[next].role === 'plain' && !words[next].inName && !words[next + 1]?.inName;
  };
  const tieAt = (at) => {
    if (!words[at] || words[at].inName) return undefined;
    if (SERVED.has(words[at].key)) return 'served';
    return COOKED_IN[language].has(words[at].key) && !namesMethod(at) ? 'cooked' : undefined;
  };
  for (let at = start - 1; at >= 0; at--) {
    if (tieAt(at)) return tieAt(at);
    if (adds.has(words[at].key) && !words[at].inName) return tieAt(at - 1);
  }
  return undefined;
}

/**
 * @param {Found} title
 * @param {Found} description
 * @param {string} [sectionDish] The dish that its heading names, such as pizza.
 * @returns {Set<object>} The mentions that are a topping, a side or a dressing.
 */
export function removableMentions(title, description, language, sectionDish) {
  const headEnd = endOfHead(title, language);
  const head = held(title).filter(({ start }) => start < headEnd);
  const headIds = head.map(({ foodId }) => foodId);
  const recipes = sectionDish ? [sectionDish] : headIds.filter(isRecipe);
  // Beside a plain food, a strange word may be the real dish: "chicken jalfrezi".
  const isPlain = head.length > 0 && !title.unknown.some((at) => at < headEnd && !title.words[at].inName);
  const plated =
    (recipes.length > 0 ? recipes.every(isPlated) : isPlain && isPlated(headIds[0]) && !headIds.includes('soup')) &&
    !givesRecipe(description);

  // In "chicken and chips" the chips are a side. In "ham and cheese sandwich" nothing is.
  const firstAnd = title.words.findIndex(({ key, inName }) => grammarOf(language).and.has(key) && !inName);
  const hasSides = firstAnd > 0 && isMeatOrFish(headIds[0]) && recipes.length === 0;
  const named = hasSides ? head.filter(({ start }) => start < firstAnd) : head;
  const main = named.length > 0 || sectionDish ? named : [...held(title), ...held(description)].slice(0, 1);

  const comesOff = (mention, text) => {
    if (main.includes(mention) || isRecipeSign(mention.foodId)) return false;
    const tie = tieOf(mention, text, language);
    if (tie) return tie === 'served';
    return isSide(mention.foodId) || (plated && !isCookingLiquid(mention.foodId));
  };
  return new Set([title, description].flatMap((text) => held(text).filter((mention) => comesOff(mention, text))));
}
