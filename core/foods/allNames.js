import { LANGUAGES } from '../schema/choices.js';
import { foodById } from './catalogue.js';
import { MENU_NAME_TABLES } from './menuNames/index.js';
import { readNames, readTable } from './table.js';

export const FOOD_LANGUAGES = [...LANGUAGES, 'it', 'fr', 'es'];

let menuNames;

function menuNamesOf(foodId, language) {
  menuNames ??= new Map(MENU_NAME_TABLES.flatMap(readTable).map(([id, it, fr, es]) => [id, { it, fr, es }]));
  const cell = menuNames.get(foodId)?.[language];
  return cell ? readNames(cell) : [];
}

/** A food's name and then its aliases, in one of FOOD_LANGUAGES. */
export const namesOf = (foodId, language) => foodById(foodId)?.names[language] ?? menuNamesOf(foodId, language);
