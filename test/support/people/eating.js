import { foodById } from '#core/foods/index.js';
import { someOf } from './person.js';

const words = (text) => text.trim().split(/\s+/);

// What there is, and how many of each a person's own menu takes: about 60 in all.
const SHELVES = {
  breakfast: [5, words('oats porridge bread muesli cornflakes millet scrambled-eggs yoghurt rye-bread croissant')],
  topping: [7, words('butter honey milk blueberry banana jam cream-cheese ham cheddar strawberry peach chia avocado')],
  drink: [4, words('coffee black-tea rooibos peppermint-tea orange-juice apple-juice latte green-tea')],
  protein: [7, words('chicken turkey beef lamb pork egg salmon trout tuna mozzarella feta lentils sausage tofu')],
  starch: [5, words('rice potato pasta quinoa sweet-potato couscous bread polenta chips')],
  vegetable: [
    11,
    words(`broccoli carrot zucchini cucumber lettuce bell-pepper cauliflower pumpkin onion peas spinach tomato mushrooms
      fennel asparagus olives green-beans cabbage`),
  ],
  dish: [
    11,
    words(`pizza spaghetti-bolognese goulash lasagne greek-salad chicken-curry burger chilli-con-carne ratatouille risotto
      carbonara schnitzel stir-fry pumpkin-soup chicken-soup omelette sushi pilaf quiche fried-rice pancakes falafel`),
  ],
  snack: [
    8,
    words('apple pear grapes melon almond walnut chocolate biscuits rice-cakes crisps cake orange kiwi dates'),
  ],
};
const TOMATO_DISHES = words(
  'tomato pizza spaghetti-bolognese goulash lasagne greek-salad chicken-curry burger ketchup',
);
const SICK_FOOD = [
  ['rice', 'chamomile-tea'],
  ['rice', 'carrot', 'black-tea'],
  ['rusk', 'chamomile-tea'],
];
const MEALS = {
  breakfast: {
    hours: [6.5, 9],
    chance: 0.93,
    shelves: [
      ['breakfast', 'topping', 'drink'],
      ['breakfast', 'topping', 'topping'],
    ],
  },
  lunch: {
    hours: [11.75, 14],
    chance: 0.97,
    shelves: [['protein', 'starch', 'vegetable'], ['dish'], ['dish', 'vegetable']],
  },
  snack: { hours: [15, 17], chance: 0.55, shelves: [['snack'], ['snack', 'drink']] },
  dinner: {
    hours: [18, 20.5],
    chance: 0.99,
    shelves: [['protein', 'starch', 'vegetable', 'vegetable'], ['protein', 'starch', 'vegetable'], ['dish']],
  },
};
const PLANTED_CHANCE = 0.2;

export const isMadeWith = (id, part) => id === part || foodById(id).ingredients.some((one) => isMadeWith(one, part));
export const isRatedAvoid = (id) => foodById(id).listRating === 'avoid';

/** The first of a list is picked most often, as with a few staples and many occasional foods. */
const favourite = (dice, list) => list[Math.floor(list.length * dice.random() ** 1.7)];

/**
 * Gives a function from a day's circumstances to its meals.
 * @returns {(day: {isWeekend: boolean, isOnDiet: boolean}) => {type: string, minute: number, foods: string[], leftover: boolean}[]}
 */
export function kitchenOf(dice, person) {
  const { causes, plantedFoods, sideDish } = person;
  const rare = [...plantedFoods, ...causes.filter((cause) => cause === 'tomato')];
  const isEveryday = (id) => !rare.some((food) => isMadeWith(id, food));
  const menu = Object.fromEntries(
    Object.entries(SHELVES).map(([shelf, [count, foods]]) => [shelf, someOf(dice, foods.filter(isEveryday), count)]),
  );
  if (causes.includes('wheat')) [menu.breakfast[1], menu.starch[1]] = ['bread', 'pasta'];
  const freshPlate = (type) => dice.pick(MEALS[type].shelves).map((shelf) => favourite(dice, menu[shelf]));
  const usualPlates = Object.fromEntries(
    Object.keys(MEALS).map((type) => [type, Array.from({ length: dice.between(4, 9) }, () => freshPlate(type))]),
  );
  let pot = null;

  function mealOf(type, isWeekend) {
    const [earliest, latest] = MEALS[type].hours;
    const minute = 5 * dice.between(12 * earliest, 12 * latest) + (isWeekend ? 45 : 0);
    const isCooked = type === 'lunch' || type === 'dinner';
    const leftover = isCooked && pot !== null && dice.chance(person.batchChance);
    const foods = leftover ? pot : dice.chance(person.routine) ? favourite(dice, usualPlates[type]) : freshPlate(type);
    if (isCooked) pot = foods;
    return { type, minute, leftover, isCooked, foods: [...foods] };
  }

  return ({ isWeekend, isOnDiet }) => {
    const types = Object.keys(MEALS).filter((type) => dice.chance(MEALS[type].chance));
    const meals = types.map((type) => mealOf(type, isWeekend));
    const cooked = meals.filter(({ isCooked }) => isCooked);
    if (cooked.length === 0) return meals;
    for (const food of plantedFoods.filter(() => dice.chance(PLANTED_CHANCE))) {
      const withSide = sideDish && food === plantedFoods[0] && dice.chance(0.7);
      dice.pick(dice.chance(0.7) ? cooked : meals).foods.push(food, ...(withSide ? [sideDish] : []));
    }
    if (sideDish && dice.chance(0.1)) dice.pick(cooked).foods.push(sideDish);
    if (causes.includes('tomato') && dice.chance(0.28)) dice.pick(cooked).foods = [dice.pick(TOMATO_DISHES)];
    if (person.worseAtWeekends && dice.chance(isWeekend ? 0.8 : 0.05)) {
      cooked.at(-1).foods.push(favourite(dice, ['red-wine', 'beer']), 'crisps');
    }
    const keptToDiet = (id) => (isOnDiet && isRatedAvoid(id) && dice.chance(0.95) ? dice.pick(['rice', 'apple']) : id);
    return meals.map((meal) => ({ ...meal, foods: [...new Set(meal.foods.map(keptToDiet))] }));
  };
}

export const sickFood = (dice) => dice.pick(SICK_FOOD);
