const USUAL_MEALS = {
  breakfast: [
    ['oats', 'blueberry', 'maple-syrup'],
    ['oats', 'apple', 'chia'],
    ['bread', 'butter', 'honey'],
    ['bread', 'cream-cheese', 'cucumber'],
    ['millet', 'peach', 'milk'],
  ],
  lunch: [
    ['chicken', 'rice', 'broccoli'],
    ['quinoa', 'zucchini', 'bell-pepper', 'olive-oil'],
    ['potato', 'carrot', 'butter'],
    ['pasta', 'mozzarella', 'basil'],
    ['turkey', 'sweet-potato', 'lettuce'],
    ['bread', 'mozzarella', 'lettuce', 'cucumber'],
  ],
  dinner: [
    ['chicken', 'potato', 'carrot', 'olive-oil'],
    ['rice', 'zucchini', 'onion'],
    ['turkey', 'quinoa', 'broccoli'],
    ['pasta', 'ricotta', 'zucchini'],
    ['pumpkin', 'potato', 'bread'],
    ['beef', 'sweet-potato', 'cauliflower'],
    ['lamb', 'rice', 'fennel'],
  ],
  snack: [['apple'], ['blueberry'], ['melon'], ['cherry', 'macadamia'], ['carrot', 'cream-cheese']],
};
const NOW_AND_THEN = ['tomato', 'spinach', 'avocado', 'parmesan', 'salami', 'strawberry', 'banana', 'walnut'];
const ON_THE_SIDE = {
  breakfast: ['rooibos', 'rooibos', 'apple-juice', 'peppermint-tea'],
  lunch: ['parsley', 'apple', 'radish', 'grapes'],
  dinner: ['parsley', 'peppermint-tea', 'asparagus', 'beetroot'],
};
const EARLIEST = { breakfast: '07:00', lunch: '12:00', snack: '15:30', dinner: '18:15' };
const EATEN_ON = { breakfast: 0.95, lunch: 0.97, snack: 0.55, dinner: 0.99 };

/** Adds a day's meals. A trigger is on the table on one day in five. @returns {string | null} When it was eaten. */
export function addMeals({ add, dice, trigger }, date) {
  const triggerMeal = trigger && dice.chance(0.2) ? dice.pick(['lunch', 'dinner']) : null;
  let triggerTime = null;
  for (const type of Object.keys(EARLIEST)) {
    if (type !== triggerMeal && !dice.chance(EATEN_ON[type])) continue;
    const isMain = type === 'lunch' || type === 'dinner';
    const time = dice.timeAfter(EARLIEST[type], 0, 90);
    const freshness = isMain ? dice.pick(['fresh', 'fresh', 'fresh', null, null, null, 'frozen', 'leftover']) : null;
    const meal = add('Meal', { dayLogId: date, type, time, source: 'manual', freshness });

    const extras = isMain && dice.chance(0.35) ? [dice.pick(NOW_AND_THEN)] : [];
    if (type !== 'snack') extras.push(dice.pick(ON_THE_SIDE[type]));
    const items = [...dice.pick(USUAL_MEALS[type]), ...extras]
      .filter((foodId) => foodId !== trigger)
      .map((foodId) => ({ foodId }));
    if (type === 'snack' && dice.chance(0.1)) items.push({ freeText: 'Office cake' });
    if (type === triggerMeal) {
      items.push({ foodId: trigger });
      triggerTime = time;
    }
    items.forEach((item, position) => add('MealItem', { mealId: meal.id, position, ...item }));
  }
  return triggerTime;
}
