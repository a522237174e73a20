import { factorEntry, factorName, medicineClass } from '../factors/index.js';
import { foodMatches, foodName, readFoods } from '../foods/index.js';
import { DAY_PARTS } from '../journal/days.js';
import { symptomsOn } from '../journal/lasting.js';
import { readSymptoms } from '../language/health.js';
import { isOwnId, nameOfFood } from '../meals/ownFoods.js';
import { SYMPTOM_TYPES, languageOf } from '../schema/choices.js';
import { TABLES, childTablesOf } from '../schema/tables.js';
import { symptomName } from '../wording/translator.js';
import { calledSo, holdingFood } from './foodTests.js';
import { remembering, wordTests } from './wordTests.js';

/**
 * @typedef {object} Find One reason why a day was found.
 * @property {'meal' | 'checkIn' | 'symptom' | 'factor' | 'note'} kind
 * @property {object} record The meal with only the items found, the check-in, the symptom, the day's FactorEntry with
 *   its `factor`, or `{text}`.
 */

const BUILT_IN_MEDICINES = { painkiller: 'painkiller', antihistamine: 'antihistamine', dao: 'daoSupplement' };

const noteFieldsOf = remembering((table) =>
  Object.keys(TABLES[table].fields).filter((field) => TABLES[table].fields[field].hiddenBy === 'notes'),
);

function notesOn(day) {
  const notes = [];
  const recordsOf = (table, holder) => holder[TABLES[table].list] ?? [holder[TABLES[table].single]];
  function collect(table, records) {
    for (const record of records) {
      for (const field of noteFieldsOf(table)) if (record[field]) notes.push(record[field]);
      for (const child of childTablesOf(table)) collect(child, recordsOf(child, record));
    }
  }
  for (const table of DAY_PARTS) collect(table, recordsOf(table, day));
  collect('ReintroCheck', day.checkIns ?? []);
  return [...new Set(notes)];
}

/** The symptoms that a query is the name of, or else the own foods, or else the listed ones. */
function namedBy(query, locale, own) {
  const nothing = { types: [], ownIds: [], foods: [] };
  const { whole, types } = readSymptoms(query);
  const listed = types.filter((type) => SYMPTOM_TYPES.includes(type) && type !== 'other');
  if (whole && listed.length > 0) return { ...nothing, types: listed };
  const { unread, foods, ownIds } = readFoods(query, locale, own);
  if (unread.length > 0 || foods.some(({ guessed }) => guessed)) return nothing;
  return { ...nothing, ownIds, foods: foods.filter(({ ownId }) => !ownId) };
}

/**
 * Searches days. Keep it while the user types, since it remembers the words of the texts that it has seen.
 * @param {{factors: object[], ownFoods?: object[], own?: object, read: Function}} user With `personalReader`'s two.
 */
export function journalSearcher({ factors, ownFoods, own, read }, locale, t) {
  const language = languageOf(locale);
  const testFor = wordTests(language);
  const typesIn = remembering((label) => readSymptoms(label).types);
  const notesOf = remembering(notesOn);

  /** A meal is found if each of these tests is passed by one of its items. */
  function itemTests({ types, ownIds, foods }, fits) {
    const tests = [
      ...ownIds.map((id) => (item) => read(item).ownIds.includes(id)),
      ...foods.map(({ foodId, text }) => holdingFood(foodId, testFor(text, false), { read, language })),
    ];
    return tests.length + types.length > 0 ? tests : [calledSo(fits, { read, language })];
  }

  /**
   * Only a query that names no food or symptom is taken for the start of a word, so "ham" finds no hamburger.
   * @returns {(day: import('../journal/days.js').Day) => Find[]}
   */
  function finderFor(query) {
    const named = namedBy(query, locale, own);
    const fitsWhole = testFor(query, false);
    const fits = Object.values(named).flat().length > 0 ? fitsWhole : testFor(query, true);

    const tests = itemTests(named, fits);
    const holdsAll = (items) => tests.length > 0 && tests.every((passes) => items.some(passes));
    const narrowed = (meal) => ({ ...meal, items: meal.items.filter((item) => tests.some((passes) => passes(item))) });
    const wasEaten = ({ ate, foodId }) =>
      ate && holdsAll([isOwnId(foodId) ? { freeText: nameOfFood(foodId, locale, ownFoods) } : { foodId }]);

    const types = SYMPTOM_TYPES.filter(
      (type) => type !== 'other' && (named.types.includes(type) || fits(symptomName({ type }, t))),
    );
    const isType = (type) => types.includes(type);
    const isSymptom = ({ type, label }) => isType(type) || (label && (fits(label) || typesIn(label).some(isType)));

    // "Antihistamine" also finds Cetirizine.
    const isClass = (kind) => kind in BUILT_IN_MEDICINES && fitsWhole(t(`terms:factor.${BUILT_IN_MEDICINES[kind]}`));
    const wantedFactors = factors.filter((factor) => fits(factorName(factor, t)) || isClass(medicineClass(factor)));

    return (day) => {
      const finds = [];
      const add = (kind, record) => finds.push({ kind, record });
      for (const meal of day.meals) if (holdsAll(meal.items)) add('meal', narrowed(meal));
      for (const checkIn of day.checkIns ?? []) if (wasEaten(checkIn)) add('checkIn', checkIn);
      for (const symptom of symptomsOn(day)) if (isSymptom(symptom)) add('symptom', symptom);
      for (const factor of wantedFactors) {
        const entry = factorEntry(day, factor.id);
        if (entry.present && entry.amount !== 0) add('factor', { ...entry, factor });
      }
      for (const text of notesOf(day)) if (fits(text)) add('note', { text });
      return finds;
    };
  }

  /** The name of the food that one word may be a misspelling of. Try it only when the word itself finds nothing. */
  function respelt(query) {
    const [food, ...others] = readFoods(query, locale, own).foods;
    if (!food?.guessed || others.length > 0 || food.text !== query) return null;
    const [match] = foodMatches(query, { locale, limit: 1 });
    return match?.food.id === food.foodId ? foodName(food.foodId, locale) : null;
  }

  return { finderFor, respelt };
}
