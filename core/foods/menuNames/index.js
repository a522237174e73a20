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

export const MENU_NAME_TABLES = [
  alcohol,
  dairy,
  desserts,
  drinks,
  fish,
  fruit,
  grains,
  lightMeals,
  mainCourses,
  meat,
  nuts,
  pastaAndRice,
  sauces,
  seasonings,
  soupsAndSalads,
  sweets,
  vegetables,
];
