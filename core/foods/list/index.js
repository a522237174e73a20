import alcohol from './alcohol.js';
import dairy from './dairy.js';
import desserts from './desserts.js';
import drinks from './drinks.js';
import fish from './fish.js';
import fruit from './fruit.js';
import grains from './grains.js';
import lightMeals from './lightMeals.js';
import mainCourses from './mainCourses.js';
import meat from './meat.js';
import nuts from './nuts.js';
import pastaAndRice from './pastaAndRice.js';
import sauces from './sauces.js';
import seasonings from './seasonings.js';
import soupsAndSalads from './soupsAndSalads.js';
import sweets from './sweets.js';
import vegetables from './vegetables.js';

export const TABLES_BY_CATEGORY = {
  vegetables: [vegetables],
  fruit: [fruit],
  grains: [grains],
  meat: [meat],
  fish: [fish],
  dairy: [dairy],
  nuts: [nuts],
  seasonings: [seasonings],
  sauces: [sauces],
  sweets: [sweets, desserts],
  drinks: [drinks],
  alcohol: [alcohol],
  dishes: [soupsAndSalads, lightMeals, pastaAndRice, mainCourses],
};
