import { useEffect, useState } from 'react';
import { DRINKS_OF_FACTOR } from '#core/factors/drinks.js';
import { laterCode } from '@/shared/laterCode';

// Reading words builds the food list's indexes, which must not hold up the start.
const WAIT_MS = 1500;

const mayHoldTypedDrink = (factors, { meals, factorValues }) =>
  meals.some(({ items }) => items.some(({ foodId }) => !foodId)) &&
  factors.some(
    ({ id }) => DRINKS_OF_FACTOR.has(id) && !factorValues.some((value) => value.factorId === id && value.present),
  );

/** The reader of drinks in the user's own words, fetched only if the day's answers can depend on it. */
export const drinkReaderFor = async (factors, day) =>
  mayHoldTypedDrink(factors, day) ? (await laterCode()).drinksIn : undefined;

/** Undefined until it has arrived. */
export function useTypedDrinks(factors, day) {
  const [reader, setReader] = useState();
  useEffect(() => {
    if (reader || !factors || !mayHoldTypedDrink(factors, day)) return undefined;
    const fetchReader = () =>
      drinkReaderFor(factors, day).then(
        (drinksIn) => setReader(() => drinksIn),
        () => {},
      );
    const timer = setTimeout(fetchReader, WAIT_MS);
    return () => clearTimeout(timer);
  }, [reader, factors, day]);
  return reader;
}
