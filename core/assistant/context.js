import { z } from 'zod';
import { TABLES, childTablesOf } from '../schema/tables.js';
import { calendarDate, listUpTo, nameUpTo, schemaOfFields } from '../schema/values.js';
import { DAY_PARTS, JOURNAL_PARTS, byField, emptyDay } from '../journal/days.js';
import { CONTEXT_DAYS, sharedTables } from './sharedFields.js';

const MAX_ENTRIES = 200;
const MAX_UNDATED = 5000;

function partsOf(tables, most = MAX_ENTRIES) {
  const parts = sharedTables(tables).map((table) => {
    const { list, single, assistant } = TABLES[table];
    const record = schemaOfFields(TABLES[table], assistant).extend(partsOf(childTablesOf(table)));
    return list ? [list, listUpTo(most, record).default([])] : [single, record.default({})];
  });
  return Object.fromEntries(parts);
}

/**
 * What a question or a menu scan carries: the fields that each table declares for the assistant. `logs` are Days.
 * @typedef {z.infer<typeof contextSchema>} Context
 */
export const contextSchema = z.object({
  locale: nameUpTo(35).default('en'),
  ...partsOf(JOURNAL_PARTS, MAX_UNDATED),
  logs: listUpTo(
    366,
    z.object({ date: calendarDate, ...partsOf(DAY_PARTS), carried: partsOf(['Symptom']).symptoms }),
  ).default([]),
});

function wholeDay(logged) {
  const day = { ...emptyDay(logged.date), ...logged };
  for (const { list, orderBy } of DAY_PARTS.map((table) => TABLES[table])) {
    if (orderBy) day[list] = [...day[list]].sort(byField(orderBy));
  }
  return day;
}

/** The last 14 of `logs` as whole Days, in the order that the pattern rules expect. */
export const recentDays = (logs) => [...logs].sort(byField('date')).slice(-CONTEXT_DAYS).map(wholeDay);

/** The id of the ChatMessage that answers a question. It sorts right after the question's own. */
export const replyIdOf = (messageId) => `${messageId}/reply`;
