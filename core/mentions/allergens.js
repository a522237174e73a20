import { FOODS, foodById } from '../foods/index.js';
import { foldText } from '../language/typedInput.js';
import { findMentions, foodsOf } from './index.js';
import { holds } from './judge.js';

const EGGS = ['egg', 'egg-white', 'egg-yolk', 'quail-egg'];
const inCategory = (name) => FOODS.filter(({ category }) => category === name).map(({ id }) => id);

// The list says what a dish is made of, but not that cheese is milk. An allergy to one of a family warns of all of it.
const FAMILIES = [
  EGGS,
  [...inCategory('dairy').filter((id) => !EGGS.includes(id)), 'lactose', 'white-chocolate', 'hot-chocolate'],
  inCategory('fish'),
  'nuts almond brazil-nut cashew hazelnut macadamia marzipan peanut pecan pine-nuts pistachio walnut walnut-oil'.split(
    ' ',
  ),
  'gluten wheat wheat-germ spelt khorasan barley malt rye oats sourdough rye-bread spelt-bread'.split(' '),
  'soya tofu soya-milk soy-sauce'.split(' '),
];

// How people name an allergy without naming a food of the list.
const OTHER_WORDS = { milk: /\b(?:dairy|lactate|ca[sz]ein|kasein)/, gluten: /\b(?:co?eliac|celiachi|zoe?liak)/ };

// Meat is no family, since an allergy to chicken says nothing of lamb.
const formsOf = (id) => (id === 'meat' ? inCategory('meat') : foodById(id).forms);
const kindsOf = (id) => [id, ...formsOf(id), ...(FAMILIES.find((family) => family.includes(id)) ?? [])];

/** The foods named in the profile's free-text allergies. They bring a warning, and never change a rating. */
export function allergensOf({ allergies }, language) {
  const { present, absent } = foodsOf(findMentions(allergies ?? '', language).mentions);
  const implied = Object.keys(OTHER_WORDS).filter((id) => OTHER_WORDS[id].test(foldText(allergies ?? '')));
  // "No nuts" in that field means an allergy to nuts.
  return [...new Set([...present, ...absent, ...implied])];
}

/** Those of `allergens` that one of the foods is, holds or is related to. */
export const allergensIn = (foodIds, allergens) =>
  allergens.filter((allergen) => kindsOf(allergen).some((kind) => foodIds.some((id) => holds(id, kind))));
