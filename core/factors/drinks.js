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

/** @typedef {(freeText: string) => string[]} DrinkReader The drinks in a meal item that is in the user's own words. */

/** The day's first meal with a drink that the factor stands for. @param {DrinkReader} [drinksIn] */
export function mealWithDrink({ meals }, factorId, drinksIn) {
  const drinks = DRINKS_OF_FACTOR.get(factorId);
  const isDrink = ({ foodId, freeText }) =>
    foodId ? drinks.has(foodId) : freeText && drinksIn?.(freeText).some((id) => drinks.has(id));
  return drinks && meals?.find(({ items }) => items.some(isDrink));
}
