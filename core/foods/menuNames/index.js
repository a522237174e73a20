import dairy from './dairy.js';
import drinks from './drinks.js';
import grains from './grains.js';
import mainCourses from './mainCourses.js';
import meat from './meat.js';
import vegetables from './vegetables.js';

export const MENU_NAME_TABLES = [dairy, drinks, grains, mainCourses, meat, vegetables];
