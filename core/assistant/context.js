import { z } from 'zod';
import { TABLES } from '../schema/tables.js';
import { calendarDate, listUpTo, nameUpTo } from '../schema/values.js';
import { byField } from '../journal/days.js';

export const CONTEXT_DAYS = 14;
const MAX_ENTRIES = 200;
const MAX_TOLERANCES = 5000;

// Only these fields leave the device with a question or a menu. Notes and the user's name are not among them.
function fieldsOf(table, names) {
  const { fields, required } = TABLES[table];
  return z.object(
    Object.fromEntries(names.map((name) => [name, required.includes(name) ? fields[name] : fields[name].nullish()])),
  );
}

const listOf = (schema, max = MAX_ENTRIES) => listUpTo(max, schema).default([]);

const day = z.object({
  date: calendarDate,
  log: fieldsOf('DayLog', [
    'sleepHours',
    'sleepQuality',
    'stress',
    'energy',
    'transit',
    'menstruating',
    'noSymptoms',
  ]).default({}),
  meals: listOf(
    fieldsOf('Meal', ['type', 'time', 'freshness']).extend({
      items: listOf(fieldsOf('MealItem', ['foodId', 'freeText'])),
    }),
  ),
  symptoms: listOf(fieldsOf('Symptom', ['type', 'intensity', 'onset'])),
});

/**
 * What a question or a menu scan carries. `logs` are Days, cut down to the fields above.
 * @typedef {z.infer<typeof contextSchema>} Context
 */
export const contextSchema = z.object({
  locale: nameUpTo(35).default('en'),
  profile: fieldsOf('Profile', ['conditions', 'tracksCycle', 'allergies']).default({}),
  tolerances: listOf(fieldsOf('Tolerance', ['foodId', 'verdict']), MAX_TOLERANCES),
  logs: listOf(day, 366),
});

/** The last 14 of `logs` as whole Days, in the order that the pattern rules expect. */
export const recentDays = (logs) =>
  [...logs]
    .sort(byField('date'))
    .slice(-CONTEXT_DAYS)
    .map((logged) => ({
      ...logged,
      meals: [...logged.meals].sort(byField('time')),
      symptoms: [...logged.symptoms].sort(byField('onset')),
      factorValues: [],
      doses: [],
    }));

/** The id of the ChatMessage that answers a question. It sorts right after the question's own. */
export const replyIdOf = (messageId) => `${messageId}/reply`;
