import { DAY_AND_SYMPTOM_TABLES } from './days.js';
import { DOCTOR_TABLES } from './doctor.js';
import { FACTOR_TABLES } from './factors.js';
import { FOOD_TABLES } from './foods.js';
import { MEAL_TABLES } from './meals.js';
import { PHASE_TABLES } from './phases.js';
import { PROFILE_TABLES } from './profile.js';
import { SERVER_TABLES } from './serverOwned.js';

export { PROFILE_ID } from './profile.js';

/**
 * All that storage, sync, the export, the assistant and the privacy switches know about a table.
 * @typedef {object} Table
 * @property {Record<string, import('./kinds.js').Kind>} fields Any field outside `required` may be null or absent.
 * @property {string[]} required
 * @property {string[]} [together] Fields that always get a new stamp together.
 * @property {string[]} [united] Lists in which two yielding writes, such as two onboardings, both count.
 * @property {string[]} [fixed] Fields that cannot change once they are set.
 * @property {boolean} [keyed] It exists once per key, so it is cleared and never deleted.
 * @property {(fields: object) => string} [idFrom] The row id, where the fields decide it.
 * @property {boolean} [serverOwned] Devices only pull it.
 * @property {string[][]} [indexes] On the device, beside those for `dated` and `parent`.
 *
 * @property {string} [dated] The field that names the day which a row belongs to.
 * @property {{table: string, field: string}} [parent] The row is part of that entry: hidden without it, and deleted
 *   with it. A parent is declared before its children, and has no parent of its own.
 * @property {string} [list] The name of its records in their parent, or their day, or else the journal.
 * @property {string} [single] The same, where there is only one record. With neither, it is not in the journal.
 * @property {string} [orderBy] The field that orders the list.
 * @property {(record: object) => boolean} [listedIf] Leaves cleared records out of the list.
 * @property {(record: object) => boolean} [logsDay] Whether a dated record makes its day count as logged. Each does
 *   by default.
 *
 * @property {string[]} [assistant] The only fields that leave the device with a question or a menu.
 * @property {string[]} [namedBy] The first of these fields that is set names a record on the sync page.
 * @property {(record: object) => [string, object?]} [editor] The route and params at which a record is edited.
 */

/** @type {Record<string, Table>} */
export const TABLES = {
  ...PROFILE_TABLES,
  ...DAY_AND_SYMPTOM_TABLES,
  ...MEAL_TABLES,
  ...FACTOR_TABLES,
  ...FOOD_TABLES,
  ...PHASE_TABLES,
  ...DOCTOR_TABLES,
  ...SERVER_TABLES,
};

export const TABLE_NAMES = Object.keys(TABLES);
export const DEVICE_TABLES = TABLE_NAMES.filter((name) => !TABLES[name].serverOwned);

export const isKnownTable = (table) => Object.hasOwn(TABLES, table);

const UNDECLARED = { fields: {}, required: [] };

/** For rows that may come from a newer app, whose tables declare nothing here. @returns {Table} */
export const declarationOf = (table) => (isKnownTable(table) ? TABLES[table] : UNDECLARED);

const CHILDREN = new Map(
  TABLE_NAMES.map((table) => [table, TABLE_NAMES.filter((child) => TABLES[child].parent?.table === table)]),
);

export const childTablesOf = (table) => CHILDREN.get(table) ?? [];
