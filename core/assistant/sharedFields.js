import { DAY_PARTS, JOURNAL_PARTS } from '../journal/days.js';
import { TABLES, childTablesOf } from '../schema/tables.js';

export const CONTEXT_DAYS = 14;

export const sharedTables = (tables) => tables.filter((table) => TABLES[table].assistant);

function sharedParts(holder, tables) {
  const parts = sharedTables(tables).map((table) => {
    const { list, single, assistant } = TABLES[table];
    const cutDown = (record) => ({
      ...Object.fromEntries(assistant.map((field) => [field, record[field]])),
      ...sharedParts(record, childTablesOf(table)),
    });
    return list ? [list, holder[list].map(cutDown)] : [single, cutDown(holder[single])];
  });
  return Object.fromEntries(parts);
}

/** A journal cut down to the fields that its tables declare for the assistant. @returns {import('./context.js').Context} */
export const contextOf = (journal, locale) => ({
  locale,
  ...sharedParts(journal, JOURNAL_PARTS),
  logs: journal.days.map((day) => ({
    date: day.date,
    ...sharedParts(day, DAY_PARTS),
    carried: sharedParts({ symptoms: day.carried ?? [] }, ['Symptom']).symptoms,
  })),
});
