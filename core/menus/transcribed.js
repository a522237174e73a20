import { FOOD_LANGUAGES } from '../foods/allNames.js';
import { isKindOf, partsWithin } from '../foods/index.js';
import { readDish } from './readDish.js';

/** The parts, with those of `more` that none of them accounts for. A pizza accounts for its tomato and its cheese. */
function joined(parts, more) {
  const known = parts.flatMap(({ foodId }) => partsWithin(foodId));
  return [...parts, ...more.filter(({ foodId }) => !known.some((id) => isKindOf(id, foodId)))];
}

/**
 * A dish as a model transcribed it. Its English can only add to the foods that the code finds in the printed words, and
 * an ingredient that it merely expects counts as cooked in.
 * @returns {import('./readDish.js').ReadDish}
 */
export function readTranscribed(dish, language) {
  const isKnown = FOOD_LANGUAGES.includes(language);
  const printed = readDish(
    { title: dish.printedName, description: dish.printedDescription },
    isKnown ? language : 'en',
  );
  const english = readDish({ title: dish.englishName, description: dish.englishDescription }, 'en');
  const usual = readDish({ title: '', description: dish.englishIngredients.join('. ') }, 'en');
  const expected = usual.parts.map((part) => ({ ...part, source: 'possible', removable: false }));
  return {
    ...printed,
    translation: dish.translatedName.trim() || undefined,
    literal: false,
    parts: joined(joined(isKnown ? printed.parts : [], english.parts), expected),
    unknownWords: [...new Set([...english.unknownWords, ...usual.unknownWords])],
    doubtful: english.doubtful || dish.englishIngredients.length === 0,
  };
}
