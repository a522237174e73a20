import terms from '#core/wording/copy/de.js';
import account from './account/de.js';
import assistant from './assistant/de.js';
import backup from './backup/de.js';
import common from './common/de.js';
import doctor from './doctor/de.js';
import entries from './entries/de.js';
import factors from './factors/de.js';
import foods from './foods/de.js';
import insights from './insights/de.js';
import journal from './journal/de.js';
import meals from './meals/de.js';
import medicines from './medicines/de.js';
import menus from './menus/de.js';
import phases from './phases/de.js';
import reintroductions from './reintroductions/de.js';
import search from './search/de.js';
import settings from './settings/de.js';
import subscription from './subscription/de.js';
import syncStatus from './syncStatus/de.js';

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
