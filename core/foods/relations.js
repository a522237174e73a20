import { FOODS, foodById } from './catalogue.js';
import { AMBIGUOUS, KINDS, PREPARED, PRODUCTS, WHOLE_CATEGORIES } from './relationTables.js';

/** From each food to those directly above it. */
function upwards(table) {
  const above = new Map(FOODS.map(({ id }) => [id, []]));
  for (const [id, below] of Object.entries(table)) for (const each of below.split(/\s+/)) above.get(each).push(id);
  return above;
}

function readLinks() {
  const kind = upwards(KINDS);
  for (const { id, forms } of FOODS) {
    if (!AMBIGUOUS.includes(id) && !WHOLE_CATEGORIES.includes(id)) forms.forEach((form) => kind.get(form).push(id));
  }
  for (const { id, category } of FOODS) {
    if (WHOLE_CATEGORIES.includes(category) && id !== category && kind.get(id).length === 0)
      kind.get(id).push(category);
  }
  return { kind, prepared: upwards(PREPARED), product: upwards(PRODUCTS) };
}

let links;

/** The foods one step from this one. @param {('kind' | 'prepared' | 'product' | 'ingredients' | 'forms')[]} relations */
export function linkedTo(foodId, relations) {
  links ??= readLinks();
  const food = foodById(foodId);
  return food ? relations.flatMap((relation) => links[relation]?.get(foodId) ?? food[relation]) : [];
}

/** A function from a food to itself and all that these relations lead to. */
export function following(...relations) {
  const known = new Map();
  return (foodId) => {
    if (!foodById(foodId)) return [foodId];
    if (!known.has(foodId)) {
      const reached = new Set([foodId]);
      reached.forEach((id) => linkedTo(id, relations).forEach((next) => reached.add(next)));
      known.set(foodId, [...reached]);
    }
    return known.get(foodId);
  };
}

const withGroups = following('kind');

/** The broader foods that this one is a kind of: Parmesan is an aged cheese, and a cheese. */
export const groupsOf = (foodId) => withGroups(foodId).slice(1);

/** Whether a food is `group` or one of its kinds. */
export const isKindOf = (foodId, group) => withGroups(foodId).includes(group);

/** A food, its ingredients at any depth, and their base foods: tomato paste is tomato, and pasta is wheat. */
export const partsWithin = following('ingredients', 'prepared');

/** A food and what it is, apart from its ingredients: smoked salmon is salmon, smoked fish and fish. */
export const identitiesOf = following('kind', 'prepared');

/** That, and what it is made from: mozzarella is cheese, and comes from milk. */
export const originsOf = following('kind', 'prepared', 'product');

/** Whether "without" one of these takes the food away: "no cheese" takes the mozzarella off a pizza, and "no stock" a stock cube. */
export const isLeftOut = (foodId, without) =>
  without.some((id) => originsOf(foodId).includes(id) || foodById(id)?.forms.includes(foodId));

function partsWithout(foodId, without) {
  if (without.length === 0) return partsWithin(foodId);
  const kept = linkedTo(foodId, ['ingredients', 'prepared']).filter((id) => !isLeftOut(id, without));
  return [foodId, ...kept.flatMap((id) => partsWithout(id, without))];
}

/** `partsWithin` for all the foods of a Reading, less what its text leaves out. */
export const contentsOf = ({ foods }) => [
  ...new Set(foods.flatMap(({ foodId, without }) => partsWithout(foodId, without))),
];
