import { FOOD_LANGUAGES } from '../foods/allNames.js';
import { allergensIn, allergensOf, effectiveRating, foodById, verdictsByFood } from '../foods/index.js';
import { holds, leavingOut, ratingOf, troubleIn, worstOf } from '../foods/judge.js';
import { languageOf } from '../schema/choices.js';
import { hidesStock } from './vocabulary.js';
import { waiterRequest } from './waiterRequests.js';
import { dishName, dishReason } from './wording.js';

/**
 * @typedef {object} Judgement
 * @property {'safe' | 'moderate' | 'unknown' | 'avoid'} verdict
 * @property {Map<string, string>} verdicts The user's, with the foods that the dish is without counted as harmless.
 * @property {string[]} personal The foods whose rating the user's own tolerances changed.
 * @property {string[]} allergens
 */

const BEST_FIRST = ['safe', 'moderate', 'unknown', 'avoid'];
const MOST_REQUESTED = 5;
const FLAVOURS = ['fruit', 'nuts', 'seasonings', 'sweets'];

/** A line that says only "Coconut" gives the flavour of an ice cream, a tea or a spirit. */
function isFlavour(foodId) {
  const { category, ingredients } = foodById(foodId);
  return FLAVOURS.includes(category) && ingredients.length === 0;
}

function verdictOn({ original, present, unknownWords, sectionFoods, doubtful }, verdicts) {
  if (present.length === 0) return 'unknown';
  const worst = worstOf(present, verdicts);
  if (worst === 'avoid') return worst;
  const withSection = worstOf([...present, ...sectionFoods], verdicts);
  if (worst === 'moderate') return withSection === 'avoid' || unknownWords.length > present.length ? 'unknown' : worst;
  const mayHoldMore = doubtful || unknownWords.length > 0 || present.every(isFlavour) || hidesStock(original);
  return withSection === 'safe' && !mayHoldMore ? 'safe' : 'unknown';
}

/** A topping can be left out. What the dish is named for cannot, so the waiter is asked for another dish. */
function requestFor({ named, present }, { verdict, verdicts }) {
  if (verdict === 'safe') return { kind: 'fresh' };
  if (verdict === 'unknown') return { kind: 'ingredients' };

  const atFault = (id) => ratingOf(id, verdicts) === verdict;
  const culpritsIn = (id) => {
    const isRecipe = foodById(id).category === 'dishes' || (id === named[0] && foodById(id).category === 'sweets');
    const parts = isRecipe ? troubleIn(id, verdicts).filter(atFault) : [];
    return parts.length > 0 ? parts : [id];
  };
  const foodIds = [...new Set(present.filter(atFault).flatMap(culpritsIn))].slice(0, MOST_REQUESTED);
  if (foodIds.every((id) => foodById(id).forms.length > 0 && !verdicts.has(id))) return { kind: 'kind', foodIds };
  // A dish lists what it is mostly made of first.
  const isMain = (id) => id === named[0] || (named.length > 0 && id === foodById(named[0]).ingredients[0]);
  const isDessert = named.length > 0 && foodById(named[0]).category === 'sweets' && atFault(named[0]);
  if (!isDessert && !foodIds.some(isMain)) return { kind: 'without', foodIds };
  // A moderate dish can be eaten, so what matters is that nothing worse hides in it.
  return verdict === 'moderate' ? { kind: 'fresh' } : { kind: 'instead', foodIds };
}

function judge(dish, ownVerdicts, allergies) {
  const verdicts = leavingOut(dish.absent, ownVerdicts);
  const isPersonal = (id) => ratingOf(id, ownVerdicts) !== effectiveRating(id).rating;
  const personal = [...ownVerdicts.keys()].filter((own) => dish.present.some((id) => isPersonal(id) && holds(id, own)));
  const allergens = allergensIn(dish.present, allergies);
  const verdict = verdictOn(dish, verdicts);
  // A dish with an allergen must not stand among the best choices, however little histamine it has.
  return { verdict: allergens.length > 0 && verdict !== 'avoid' ? 'unknown' : verdict, verdicts, personal, allergens };
}

/**
 * Gives each dish the user's verdict and wording, best choices first. A dish printed twice is listed once.
 * @param {{dishes: import('./readMenu.js').ReadDish[], language: string}} menu
 * @param {import('../assistant/context.js').Context} context
 */
export function rateDishes({ dishes, language: menuLanguage }, { locale, profile, tolerances }) {
  const language = languageOf(locale);
  const verdicts = verdictsByFood(tolerances);
  const allergies = allergensOf(profile, language);
  const distinct = new Map(dishes.map((dish) => [`${dish.original}|${dish.present}`, dish]));

  const judged = [...distinct.values()].map((dish) => {
    const judgement = judge(dish, verdicts, allergies);
    const count = (test) => dish.present.filter(test).length;
    const order = [
      BEST_FIRST.indexOf(judgement.verdict),
      judgement.allergens.length,
      // Someone choosing a meal is not helped by a list that starts with water.
      Number(dish.present.length === count((id) => foodById(id).category === 'drinks')),
      count((id) => ratingOf(id, judgement.verdicts) === judgement.verdict && judgement.verdict !== 'safe'),
      dish.unknownWords.length,
    ];
    return { dish, judgement, order };
  });
  judged.sort((a, b) => a.order.map((rank, at) => rank - b.order[at]).find(Boolean) ?? 0);

  return judged.map(({ dish, judgement }) => {
    const request = requestFor(dish, judgement);
    return {
      name: dishName(dish, language, menuLanguage),
      original: dish.original,
      verdict: judgement.verdict,
      reason: dishReason(dish, judgement, language),
      waiterAsk: waiterRequest(request, language),
      waiterAskOriginal: waiterRequest(request, FOOD_LANGUAGES.includes(menuLanguage) ? menuLanguage : 'en'),
      // A guess or a choice may warn against a dish, but must not enter the journal and be blamed for a bad day.
      foodIds: dish.present.filter((id) => !dish.guessed.includes(id)),
    };
  });
}
