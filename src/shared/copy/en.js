import terms from '#core/wording/copy/en.js';
import account from './account/en.js';
import assistant from './assistant/en.js';
import backup from './backup/en.js';
import common from './common/en.js';
import doctor from './doctor/en.js';
import entries from './entries/en.js';
import factors from './factors/en.js';
import foods from './foods/en.js';
import insights from './insights/en.js';
import journal from './journal/en.js';
import meals from './meals/en.js';
import medicines from './medicines/en.js';
import menus from './menus/en.js';
import phases from './phases/en.js';
import reintroductions from './reintroductions/en.js';
import search from './search/en.js';
import settings from './settings/en.js';
import subscription from './subscription/en.js';
import syncStatus from './syncStatus/en.js';

export default {
  account,
  assistant,
  backup,
  common,
  doctor,
  entries,
  factors,
  foods,
  insights,
  journal,
  meals,
  medicines,
  menus,
  phases,
  reintroductions,
  search,
  settings,
  subscription,
  syncStatus,
  terms,
};
