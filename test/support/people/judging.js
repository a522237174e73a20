import { foodById } from '#core/foods/index.js';
import { isMadeWith, isRatedAvoid } from './eating.js';

const OFTEN_EATEN = 15;

/**
 * How a result of `findPatterns` compares with the truth about a simulated person.
 * @param {ReturnType<import('./index.js').simulatedPerson>} person
 */
export function judge({ findings, tolerated }, { causes, lived }) {
  const meals = lived.flatMap(({ meals: own, had }) => own.map((meal) => ({ ...meal, had })));
  const has = (id) => (meal) =>
    meal.had.includes(id) ||
    (id === 'leftovers' && meal.leftover) ||
    meal.foods.some((food) => (id === 'load' ? isRatedAvoid(food) : isMadeWith(food, id)));
  const carries = (id, cause) => id === cause || (foodById(id) && has(cause)({ had: [], foods: [id] }));
  const isGuilty = (id) => causes.some((cause) => carries(id, cause));

  /** Named beside a cause, with which it shared at least half of its meals. */
  function isCompanion(id, subjects) {
    const own = meals.filter(has(id));
    return subjects.filter(isGuilty).some((guilty) => 2 * own.filter(has(guilty)).length >= own.length);
  }

  const toleratedIds = tolerated.map(({ subject }) => subject.id);
  const eaten = meals.flatMap(({ foods }) => foods);
  const deserving = [...new Set(eaten)].filter(
    (id) => isRatedAvoid(id) && !isGuilty(id) && eaten.filter((food) => food === id).length >= OFTEN_EATEN,
  );
  return {
    named: causes.every((cause) => findings.some(({ subjects }) => subjects.includes(cause))),
    innocent: findings.flatMap(({ subjects }) => subjects.filter((id) => !isGuilty(id) && !isCompanion(id, subjects))),
    wronglyTolerated: toleratedIds.filter(isGuilty),
    deserving: deserving.length,
    cleared: deserving.filter((id) => toleratedIds.includes(id)).length,
  };
}
