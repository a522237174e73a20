// For the server only: importing this from the app would add three languages' names to its bundle.
import { LANGUAGES } from '../schema/choices.js';
import { foodById } from './catalogue.js';
import { MENU_NAME_TABLES } from './menuNames/index.js';
import { readNames, readTable } from './table.js';

export const FOOD_LANGUAGES = [...LANGUAGES, 'it', 'fr', 'es'];

const menuNames = new Map(
  MENU_NAME_TABLES.flatMap(readTable).map(([id, it, fr, es]) => [
    id,
    { it: readNames(it), fr: readNames(fr), es: readNames(es) },
  ]),
);

/** A food's name and then its aliases, in one of FOOD_LANGUAGES. */
export const namesOf = (foodId, language) =>
  foodById(foodId)?.names[language] ?? menuNames.get(foodId)?.[language] ?? [];
