import { phraseIndex, phrasesIn } from '../../language/matcher.js';
import { spacedList, splitWords } from '../../language/words.js';
import { FOOD_LANGUAGES } from '../allNames.js';
import { MEAL_PACKS } from './lexicon.js';
import { readFoods } from './readFoods.js';

const MAJOR_ALLERGENS = ['milk', 'egg', 'wheat', 'nuts', 'peanut', 'soya', 'fish', 'seafood', 'sesame'];

let otherWords;

/** How people and menus name an allergen without naming a food of the list: "dairy", "molluscs". */
function impliedBy(text) {
  otherWords ??= FOOD_LANGUAGES.map((language) =>
    phraseIndex(
      Object.entries(MEAL_PACKS[language].allergies).flatMap(([id, list]) =>
        spacedList(list).map((word) => [word, id]),
      ),
      language,
    ),
  );
  const words = splitWords(text);
  return otherWords.flatMap((index) => phrasesIn(index, words).flatMap(({ meaning }) => meaning ?? []));
}

/** The foods named in the profile's free-text allergies. They bring a warning, and never change a rating. */
export function allergensOf({ allergies }, locale) {
  if (!allergies) return [];
  const { foodIds, absent } = readFoods(allergies, locale);
  // In this field "nuts milk" is two allergies, and "no nuts" is one.
  const alone = splitWords(allergies).flatMap(({ text }) => readFoods(text, locale).foodIds);
  const major = alone.filter((id) => MAJOR_ALLERGENS.includes(id));
  return [...new Set([...foodIds, ...absent, ...major, ...impliedBy(allergies)])];
}
