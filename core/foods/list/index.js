import dairy from './dairy.js';
import drinks from './drinks.js';
import grains from './grains.js';
import mainCourses from './mainCourses.js';
import meat from './meat.js';
import vegetables from './vegetables.js';

export const TABLES_BY_CATEGORY = {
  vegetables: [vegetables],
  grains: [grains],
  meat: [meat],
  dairy: [dairy],
  drinks: [drinks],
  dishes: [mainCourses],
};
