import { factorName, medicineClass } from '../factors/index.js';
import { FOODS, foodById, foodMatches, itemReader, readFoods } from '../foods/index.js';
import { identitiesOf, isLeftOut } from '../foods/relations.js';
import { dictionaryForms } from '../language/grammar.js';
import { readSymptoms } from '../language/health.js';
import { splitWords } from '../language/words.js';
import { SYMPTOM_TYPES, languageOf } from '../schema/choices.js';
import { symptomName } from '../wording/translator.js';

const BUILT_IN_MEDICINES = { painkiller: 'painkiller', antihistamine: 'antihistamine', dao: 'daoSupplement' };
const SHORTEST_INSIDE_WORD = 5;

const readers = new WeakMap();

/** Each keystroke searches the same wordings, so they are read once for as long as the caller keeps their list. */
function readerFor(wordings, locale) {
  const kept = readers.get(wordings);
  if (kept?.locale !== locale) readers.set(wordings, { locale, read: itemReader(locale) });
  return readers.get(wordings).read;
}

/**
 * A test for texts that hold every word of the query, in any inflection.
 * @param {boolean} partly The start of a word is enough, and so is a long piece from inside one.
 */
function wordsTest(query, language, partly) {
  const wanted = splitWords(query).map(({ key }) => ({ key, forms: dictionaryForms(key, language) }));
  const fits = ({ key, forms }, word) =>
    (partly && (key.length >= SHORTEST_INSIDE_WORD ? word.includes(key) : word.startsWith(key))) ||
    (word[0] === key[0] && dictionaryForms(word, language).some((form) => forms.includes(form)));
  return (text) => {
    const words = splitWords(text ?? '');
    return wanted.length > 0 && wanted.every((each) => words.some(({ key }) => fits(each, key)));
  };
}

/**
 * Whether someone who looks for `wanted` expects this food. Of a sauce in a dish only the main ingredient counts, or
 * "wine" would find every roast with gravy.
 */
function shows(foodId, wanted, without = [], isIngredient = false) {
  if (identitiesOf(foodId).includes(wanted)) return true;
  const { category, ingredients } = foodById(foodId);
  const parts = isIngredient && category !== 'dishes' ? ingredients.slice(0, 1) : ingredients;
  return parts.some((id) => !isLeftOut(id, without) && shows(id, wanted, without, true));
}

/**
 * What a search of the journal looks for. A query that is a food finds its dishes and kinds, and one that is a symptom
 * finds it in any words. Only a query that is neither is taken for the start of a word, so "ham" finds no hamburger.
 * @param {object} typed What the user has written.
 * @param {{freeText: string, recipes?: object[], wording?: string}[]} typed.foods `freeTexts` has their `wording`, if given.
 * @param {{type: string, label: string}[]} typed.symptoms
 * @param {object[]} [typed.factors] Factor rows, medicines among them.
 * @param {string[]} [typed.notes]
 * @param {object} [typed.personal] From `personalReader`.
 * @returns {Record<'foodIds' | 'ownIds' | 'freeTexts' | 'types' | 'labels' | 'factorIds' | 'notes', string[]>}
 */
export function wantedFor(query, { foods, symptoms, factors = [], notes = [], personal = {} }, locale, t) {
  const { own, ownFoods = [], read = readerFor(foods, locale) } = personal;
  const language = languageOf(locale);
  const asSymptom = readSymptoms(query);
  const namedTypes = asSymptom.whole ? asSymptom.types.filter((type) => type !== 'other') : [];
  const asFood = readFoods(query, locale, own);
  const isFood = namedTypes.length === 0 && asFood.unread.length === 0 && asFood.foods.every(({ guessed }) => !guessed);
  const namedDishes = isFood ? asFood.ownIds : [];
  let namedFoods = isFood && namedDishes.length === 0 ? asFood.foodIds : [];
  const isKnown = namedTypes.length + namedFoods.length + namedDishes.length > 0;
  const fits = wordsTest(query, language, !isKnown);

  const types = SYMPTOM_TYPES.filter((type) => namedTypes.includes(type) || fits(symptomName({ type }, t)));
  const labels = symptoms
    .map(({ label }) => label)
    .filter((label) => fits(label) || readSymptoms(label).types.some((type) => namedTypes.includes(type)));
  // "Antihistamine" also finds Cetirizine.
  const fitsClass = (kind) => kind in BUILT_IN_MEDICINES && fits(t(`terms:factor.${BUILT_IN_MEDICINES[kind]}`));
  const factorIds = factors
    .filter((factor) => fits(factorName(factor, t)) || fitsClass(medicineClass(factor)))
    .map(({ id }) => id);
  const found = { types, labels, factorIds, notes: notes.filter(fits) };

  const texts = foods.map(({ freeText }) => freeText);
  const byName = foodMatches(query, { locale, limit: Infinity })
    .map(({ food }) => food)
    .filter(({ names }) => namedTypes.length === 0 && names[language].slice(0, isKnown ? 1 : Infinity).some(fits));
  // A typing error is tried only when nothing else fits, or "pain" would find every day with pasta.
  if (!isKnown && [byName, texts.filter(fits), ...Object.values(found)].every((list) => list.length === 0)) {
    const [match] = splitWords(query).length === 1 ? foodMatches(query, { locale, limit: 1 }) : [];
    namedFoods = match && (!match.guessed || asFood.foodIds.includes(match.food.id)) ? [match.food.id] : [];
  }

  const holdsAll = (held) =>
    namedFoods.length > 0 && namedFoods.every((id) => held.some(({ foodId, without }) => shows(foodId, id, without)));
  function isWanted(item) {
    const { freeText } = item;
    if (namedDishes.length > 0) return namedDishes.every((id) => read(item).ownIds.includes(id));
    if (namedFoods.length === 0) return fits(freeText);
    const { foods: held, absent } = read(item);
    return holdsAll(held) || (fits(freeText) && !namedFoods.some((id) => absent.includes(id)));
  }
  return {
    foodIds: FOODS.filter((food) => byName.includes(food) || holdsAll([{ foodId: food.id }])).map(({ id }) => id),
    ownIds:
      namedTypes.length > 0
        ? []
        : ownFoods.filter(({ name }) => isWanted({ freeText: name })).map(({ ownId }) => ownId),
    freeTexts: namedTypes.length > 0 ? [] : foods.filter(isWanted).map(({ freeText, wording = freeText }) => wording),
    ...found,
  };
}
