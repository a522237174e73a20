/**
 * What sets one kind of simulated person apart. Everything else about them is drawn by `personOf`.
 * @typedef {object} Kind
 * @property {string[]} [causes] `food` and `factor` are drawn for each person. The others are subjects as findings name
 *   them: `tomato`, `wheat`, `load`, `leftovers`, `shortSleep` or `missedDose:antihistamine`.
 * @property {boolean} [longFlares] A flare lasts about three days.
 * @property {boolean} [mild] Nothing is ever worse than 3.
 * @property {boolean} [dailyFatigue]
 * @property {boolean} [nextMorning] When a cause's reaction comes.
 * @property {boolean} [loose] Rough times, with 20% of meals and 15% of days missing.
 * @property {boolean} [fullerWhenBad] Meals, foods, factors and whole days go missing, except around a bad day.
 * @property {boolean} [bloatedAfterDinner]
 * @property {boolean} [worseAtWeekends] They also drink then.
 * @property {boolean} [luckyDiet] They get better by luck just as they drop the avoid-rated foods.
 * @property {boolean} [sickFood] They cook in batches, and have rice and tea while unwell.
 */

const food = (more) => ({ causes: ['food'], ...more });
const factor = (more) => ({ causes: ['factor'], ...more });

/** @type {Record<string, Kind>} */
export const FOOD_CAUSES = {
  'One food': food(),
  'One food, flares last three days': food({ longFlares: true }),
  'One food, never worse than 3': food({ mild: true }),
  'One food, and fatigue of 4 every day': food({ dailyFatigue: true }),
  'One food, loosely logged': food({ loose: true }),
  'One food, with the reaction next morning': food({ nextMorning: true }),
  'Tomato, mostly inside dishes': { causes: ['tomato'] },
  'Wheat, eaten nearly every day': { causes: ['wheat'] },
  'Histamine that adds up': { causes: ['load'] },
};

export const FACTOR_CAUSES = {
  'A factor': factor(),
  'A factor, never worse than 3': factor({ mild: true }),
  'A factor, and fatigue of 4 every day': factor({ dailyFatigue: true }),
};

export const OTHER_CAUSES = {
  'Two foods': { causes: ['food', 'food'] },
  'A food and a factor': { causes: ['food', 'factor'] },
  'One food, logged more fully around bad days': food({ fullerWhenBad: true }),
  Leftovers: { causes: ['leftovers'] },
  'Short sleep': { causes: ['shortSleep'] },
  'A missed dose': { causes: ['missedDose:antihistamine'] },
};

export const NO_CAUSE = {
  Plain: {},
  'Bloated after any dinner': { bloatedAfterDinner: true },
  'Worse at weekends, when they also drink': { worseAtWeekends: true },
  'Better by luck as a diet began': { luckyDiet: true },
  'Long flares, batch cooking, rice and tea while unwell': { longFlares: true, sickFood: true },
  'Loosely logged': { loose: true },
  'Logged more fully around bad days': { fullerWhenBad: true },
};
