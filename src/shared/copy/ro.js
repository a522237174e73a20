import terms from '#core/wording/copy/ro.js';
import account from './account/ro.js';
import assistant from './assistant/ro.js';
import backup from './backup/ro.js';
import common from './common/ro.js';
import doctor from './doctor/ro.js';
import entries from './entries/ro.js';
import factors from './factors/ro.js';
import foods from './foods/ro.js';
import insights from './insights/ro.js';
import journal from './journal/ro.js';
import meals from './meals/ro.js';
import medicines from './medicines/ro.js';
import menus from './menus/ro.js';
import phases from './phases/ro.js';
import reintroductions from './reintroductions/ro.js';
import search from './search/ro.js';
import settings from './settings/ro.js';
import subscription from './subscription/ro.js';
import syncStatus from './syncStatus/ro.js';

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
