import { foodMatches, itemKey, readFoods } from '../foods/index.js';
import { grammarOf } from '../language/grammar.js';
import { foldText } from '../language/typedInput.js';
import { LANGUAGES } from '../schema/choices.js';

const SEARCH_RESULTS = 8;

// A comma between digits is a decimal mark, as in "milk 1,5%", and one in brackets belongs to the dish before them.
const SEPARATOR = /(?:[;\n]|,(?!\d)|(?<!\d),)(?<!\([^)]*)/;

// A one-line field turns the line breaks of a pasted list into spaces, which leaves only its bullets.
const BULLET = /(?:^|\s)[-–•*]\s/g;
const withoutBullets = (typed) => (typed.trimStart().search(BULLET) === 0 ? typed.replace(BULLET, '\n') : typed);

/** @param {'and' | 'of'} kind */
function withoutLeading(kind, text) {
  const [first, ...rest] = text.trim().split(/\s+/);
  const leads = rest.length > 0 && LANGUAGES.some((language) => grammarOf(language)[kind].has(foldText(first)));
  return (leads ? rest : [first, ...rest]).join(' ');
}

function namesOnlyAbsentFoods(text, locale) {
  const { foods, absent, unread } = readFoods(text, locale);
  return absent.length > 0 && foods.length + unread.length === 0;
}

/** The names in a typed list. In "pizza, no cheese" the second part is about the first, and stays with it. */
export function splitTypedFoods(typed, locale = 'en') {
  const names = [];
  for (const part of withoutBullets(typed).split(SEPARATOR)) {
    const name = withoutLeading('and', part);
    if (!name) continue;
    names.push(names.length > 0 && namesOnlyAbsentFoods(name, locale) ? `${names.pop()}, ${name}` : name);
  }
  return names;
}

function itemsFromName(name, locale, own) {
  const { foods, ownIds, amounts, onlyNames, leftover } = readFoods(name, locale, own);
  const mark = leftover && { leftover };
  if (onlyNames) return foods.map(({ foodId, amount }) => ({ foodId, freeText: null, amount, ...mark }));
  // Kept apart, so that 100 g and 200 g of boiled rice are one food.
  const [amount] = amounts;
  const leads =
    amounts.length === 1 && amount.from === 0 && foods.length + ownIds.length > 0 && foods.every((food) => food.amount);
  if (!leads) return { foodId: null, freeText: name, ...mark };
  return { foodId: null, freeText: withoutLeading('of', name.slice(amount.to)), amount: amount.text, ...mark };
}

/**
 * A text of nothing but listed names and amounts becomes those foods. Any other stays as typed, and is read wherever
 * it is used. `leftover` marks the items of a text that says so.
 * @param {object} [own] From `personalWords`.
 */
export const itemsFromNames = (names, locale, own) => names.flatMap((name) => itemsFromName(name, locale, own));

/** `items` followed by those of `added` that are not there yet. One that is there gains the new amount: "2 + 1". */
export function withItems(items, added) {
  const all = [...items];
  for (const { foodId, freeText, amount = null } of added) {
    const item = { foodId, freeText, amount };
    const at = all.findIndex((other) => itemKey(other) === itemKey(item));
    if (at < 0) all.push(item);
    else if (amount) all[at] = { ...all[at], amount: [all[at].amount, amount].filter(Boolean).join(' + ') };
  }
  return all;
}

/** The meal with these items too. "Leftover rice" marks it as a leftover, unless the user has said how fresh it is. */
export const mealWith = (meal, added) => ({
  ...meal,
  items: withItems(meal.items, added),
  ...(!meal.freshness && added.some(({ leftover }) => leftover) && { freshness: 'leftover' }),
});

/** Works something out once for each of the user's foods, and not at every keystroke. */
function onceEach(workOut) {
  const known = new WeakMap();
  return (use, locale) => (known.has(use) ? known : known.set(use, workOut(use.freeText ?? '', locale))).get(use);
}

const foldedText = onceEach(foldText);
const isListedName = onceEach((text, locale) => readFoods(text, locale).onlyNames);

/**
 * The user's own typed foods that fit, then the list's, with the amount that was typed.
 * @param {import('./foodUse.js').FoodUse[]} foodUse
 */
export function foodsMatching(name, foodUse, locale, own) {
  const useCounts = new Map(foodUse.map(({ foodId, uses }) => [foodId, uses]));
  const listed = foodMatches(name, { locale, useCounts, limit: SEARCH_RESULTS, own });
  const { foods, amounts, leftover } = readFoods(name, locale, own);
  const onlyAmount = foods.length < 2 && amounts.length === 1 && amounts[0].from === 0 && amounts[0].to < name.length;
  const amountOf = (id) => (onlyAmount ? amounts[0].text : (foods.find(({ foodId }) => foodId === id)?.amount ?? null));

  const wanted = foldText(name);
  const typedBefore = foodUse
    .filter((use) => !use.foodId && foldedText(use).includes(wanted))
    .slice(0, SEARCH_RESULTS / 2)
    // A "tomat" that was once left in the field is no food of its own.
    .filter((use) => !isListedName(use, locale));
  return [
    ...typedBefore,
    ...listed.map(({ food, guessed }) => ({
      foodId: food.id,
      freeText: null,
      amount: amountOf(food.id),
      leftover,
      guessed,
    })),
  ];
}
