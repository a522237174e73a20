import { searchFoods } from '../foods/index.js';
import { symptomName } from '../wording/translator.js';
import { foldText } from '../language/typedInput.js';
import { SYMPTOM_TYPES, languageOf } from '../schema/choices.js';
import { freeTextsLike } from './typedFoods.js';

/**
 * What a search of the journal looks for. The food list's guesses at typing errors and other languages count only when
 * nothing else fits, or "pain" would find every day with bread. A symptom's whole name is no food: "hives" is not chives.
 * @param {{foods: object[], symptoms: object[]}} typedNames The wordings that the user has typed.
 */
export function wantedFor(query, typedNames, locale, t) {
  const wanted = foldText(query);
  const fits = (name) => foldText(name).includes(wanted);
  const fitsSymptom = (symptom) => fits(symptomName(symptom, t));
  const types = SYMPTOM_TYPES.filter((type) => fitsSymptom({ type }));
  const labels = typedNames.symptoms.filter(fitsSymptom).map(({ label }) => label);

  const isSymptom = types.some((type) => foldText(symptomName({ type }, t)) === wanted);
  const possible = isSymptom ? [] : searchFoods(query, { locale, limit: Infinity });
  // Inside a word that is not shown, a match would look like a mistake: "Eis" is in "Weißbrot", an alias of bread.
  const startsAWord = (alias) => ` ${foldText(alias)}`.includes(` ${wanted}`);
  const fitsFood = ([shown, ...aliases]) => fits(shown) || aliases.some(startsAWord);
  const named = possible.filter(({ names }) => fitsFood(names[languageOf(locale)]));
  const foods = named.length + types.length + labels.length > 0 ? named : possible;
  return {
    foodIds: foods.map(({ id }) => id),
    freeTexts: freeTextsLike(query, typedNames.foods).map(({ freeText }) => freeText),
    types,
    labels,
  };
}
