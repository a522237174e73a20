import { FOOD_LANGUAGES } from '../foods/allNames.js';
import { isKindOf, partsWithin } from '../foods/index.js';
import { allergensNamed, markReader } from './allergenKey.js';
import { ILLEGIBLE, codesIn } from './printedMarks.js';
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
function dishFrom(dish, language) {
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

/** The dishes of a model's transcript. It copies the marks and their key, and the code puts them together. */
export function readTranscribed({ dishes, allergenKey, language }) {
  const codesOf = (mark) => (/^[\w\s,.()]+$/.test(mark) ? codesIn(mark) : [mark.trim() || ILLEGIBLE]);
  const key = allergenKey.flatMap(({ mark, english }) =>
    codesOf(mark).map((code) => ({ code, foodIds: allergensNamed(english, 'en'), sure: true })),
  );
  const marks = dishes.map(({ allergenMarks }) => allergenMarks.flatMap(codesOf));
  const readMarks = markReader(marks.flat(), key, language);
  return dishes.map((dish, at) => ({ ...dishFrom(dish, language), ...readMarks(marks[at], false) }));
}
