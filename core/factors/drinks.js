// Listed here, so that Today can draw without the food list. A test compares the two.
export const DRINKS_OF_FACTOR = new Map([
  ['coffee', new Set(['coffee', 'espresso', 'latte', 'cappuccino', 'mocha'])],
  [
    'alcohol',
    new Set(
      `alcohol wine red-wine white-wine rose-wine low-histamine-wine sparkling-wine champagne fortified-wine mulled-wine
      sangria beer cider spirits vodka gin whisky tequila plum-brandy brandy rum liqueur cocktail sake`.split(/\s+/),
    ),
  ],
]);

/** @typedef {(item: object) => string[]} DrinkReader The drinks in a meal item that is typed, or is an own dish. */

/** The day's first meal with a drink that the factor stands for. @param {DrinkReader} [drinksIn] */
export function mealWithDrink({ meals }, factorId, drinksIn) {
  const drinks = DRINKS_OF_FACTOR.get(factorId);
  const isDrink = (item) =>
    item.foodId ? drinks.has(item.foodId) : item.freeText && drinksIn?.(item).some((id) => drinks.has(id));
  return drinks && meals?.find(({ items }) => items.some(isDrink));
}
