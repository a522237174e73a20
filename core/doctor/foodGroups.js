import { foodById, isKindOf } from '../foods/index.js';

const PULSES = ['beans', 'lentils', 'chickpeas', 'peas', 'soya', 'edamame', 'tempeh'];
const EGGS = ['egg', 'egg-white', 'egg-yolk'];
// They are no source of calcium or protein, which is what a dietitian looks to dairy for.
const DAIRY_FATS = ['butter', 'ghee', 'cream', 'sour-cream', 'creme-fraiche'];
const IMITATIONS = ['vegan-cheese', 'plant-yoghurt', 'meat-substitute'];

const kindOf = (groups) => (id) => groups.some((group) => isKindOf(id, group));
const inCategory =
  (category, ...except) =>
  (id) =>
    foodById(id)?.category === category && !kindOf(except.flat())(id);

/** The groups that a dietitian checks a diet for, each with a test of whether a food belongs to it. */
export const FOOD_GROUPS = {
  vegetables: inCategory('vegetables', PULSES, IMITATIONS, ['tofu', 'split-peas']),
  fruit: inCategory('fruit'),
  grains: inCategory('grains'),
  pulses: kindOf(PULSES),
  meat: inCategory('meat'),
  fish: inCategory('fish'),
  eggs: kindOf(EGGS),
  dairy: inCategory('dairy', EGGS, DAIRY_FATS),
  nuts: kindOf(['nuts', 'seeds']),
};
