import { z } from 'zod';
import { FACTOR_KINDS, FRESHNESS, MEAL_SOURCES, MEAL_TYPES, SYMPTOM_TYPES, TRANSIT, VERDICTS } from './choices.js';
import {
  MAX_FACTOR_NAME_LENGTH,
  calendarDate,
  clockTime,
  identifier,
  instant,
  listUpTo,
  nameUpTo,
  noteText,
  oneToFive,
  shortText,
  textUpTo,
  wholeNumber,
} from './values.js';

export const PROFILE_ID = 'me';

/**
 * @typedef {object} Table
 * @property {Record<string, z.ZodType>} fields Any field outside `required` may also be null or absent.
 * @property {string[]} required
 * @property {boolean} [keyed] It exists once per key, so it is cleared and never deleted.
 * @property {(fields: object) => string} [idFrom] The row id, where the fields decide it.
 * @property {{table: string, field: string}} [parent] The row is hidden without a live parent, and deleted with it.
 * @property {string[]} [together] Fields that always get a new stamp together.
 * @property {boolean} [serverOwned] Devices only pull it.
 */

/** @type {Record<string, Table>} */
export const TABLES = {
  Profile: {
    keyed: true,
    idFrom: () => PROFILE_ID,
    required: [],
    fields: {
      locale: nameUpTo(35),
      conditions: listUpTo(8, nameUpTo(30)),
      tracksCycle: z.boolean(),
      timeZone: nameUpTo(64),
      consentedAt: instant,
      onboardedAt: instant,
      name: shortText,
      birthDate: calendarDate,
      allergies: noteText,
      symptomsSince: calendarDate,
      dietSince: calendarDate,
    },
  },
  DayLog: {
    keyed: true,
    idFrom: ({ date }) => date,
    required: ['date'],
    fields: {
      date: calendarDate,
      sleepHours: z.number().min(0).max(24),
      sleepQuality: oneToFive,
      stress: oneToFive,
      energy: oneToFive,
      transit: z.enum(TRANSIT),
      cycleDay: wholeNumber(1, 999),
      menstruating: z.boolean(),
      noSymptoms: z.boolean(),
    },
  },
  Meal: {
    required: ['dayLogId', 'type', 'time', 'source'],
    together: ['time', 'approximate'],
    fields: {
      dayLogId: calendarDate,
      type: z.enum(MEAL_TYPES),
      time: clockTime,
      note: noteText,
      source: z.enum(MEAL_SOURCES),
      freshness: z.enum(FRESHNESS),
      approximate: z.boolean(),
    },
  },
  MealItem: {
    parent: { table: 'Meal', field: 'mealId' },
    required: ['mealId'],
    fields: { mealId: identifier, foodId: identifier, freeText: shortText, amount: shortText, position: z.number() },
  },
  Symptom: {
    required: ['dayLogId', 'type', 'intensity', 'onset'],
    together: ['onset', 'approximate'],
    fields: {
      dayLogId: calendarDate,
      type: z.enum(SYMPTOM_TYPES),
      intensity: oneToFive,
      onset: clockTime,
      label: shortText,
      durationMinutes: wholeNumber(1, 7 * 24 * 60),
      approximate: z.boolean(),
    },
  },
  Factor: {
    keyed: true,
    required: ['name'],
    fields: {
      name: nameUpTo(MAX_FACTOR_NAME_LENGTH),
      builtIn: z.boolean(),
      archived: z.boolean(),
      kind: z.enum(FACTOR_KINDS),
      position: z.number(),
      usualDose: shortText,
    },
  },
  FactorValue: {
    keyed: true,
    idFrom: ({ dayLogId, factorId }) => `${dayLogId}/${factorId}`,
    required: ['dayLogId', 'factorId'],
    together: ['present', 'amount'],
    fields: {
      dayLogId: calendarDate,
      factorId: identifier,
      present: z.boolean(),
      note: noteText,
      amount: z.number().min(0).max(9999),
      time: clockTime,
    },
  },
  Dose: {
    required: ['dayLogId', 'factorId'],
    fields: {
      dayLogId: calendarDate,
      factorId: identifier,
      time: clockTime,
      amount: shortText,
      rescue: z.boolean(),
      helped: z.boolean(),
    },
  },
  Tolerance: {
    keyed: true,
    idFrom: ({ foodId }) => foodId,
    required: ['foodId'],
    together: ['verdict', 'source', 'setAt'],
    fields: {
      foodId: identifier,
      verdict: z.enum(VERDICTS),
      source: z.enum(['manual', 'reintroduction']),
      setAt: instant,
    },
  },
  Reintroduction: {
    required: ['foodId', 'startDate', 'days', 'status'],
    together: ['status', 'verdict'],
    fields: {
      foodId: identifier,
      startDate: calendarDate,
      days: wholeNumber(3, 7),
      // `awaitingVerdict` is worked out from the check-ins and the date, so it is never stored.
      status: z.enum(['active', 'completed', 'abandoned']),
      verdict: z.enum(VERDICTS),
    },
  },
  ReintroCheck: {
    keyed: true,
    idFrom: ({ reintroductionId, dayIndex }) => `${reintroductionId}/${dayIndex}`,
    parent: { table: 'Reintroduction', field: 'reintroductionId' },
    required: ['reintroductionId', 'dayIndex'],
    fields: {
      reintroductionId: identifier,
      dayIndex: wholeNumber(0, 6),
      ate: z.boolean(),
      reaction: wholeNumber(0, 5),
      note: noteText,
    },
  },
  Reminder: {
    required: ['time', 'days', 'enabled'],
    // Days are numbered as in Date#getDay: 0 is Sunday.
    fields: { time: clockTime, days: listUpTo(7, wholeNumber(0, 6)), enabled: z.boolean() },
  },
  Appointment: {
    required: ['date'],
    fields: { date: calendarDate, with: shortText, reason: noteText },
  },
  Question: {
    required: [],
    fields: {
      topic: textUpTo(200),
      text: noteText,
      position: z.number(),
      dismissed: z.boolean(),
      appointmentId: identifier,
      answer: noteText,
    },
  },
  ChatMessage: {
    serverOwned: true,
    required: ['role', 'text', 'createdAt'],
    fields: {
      role: z.enum(['user', 'assistant']),
      text: z.string(),
      createdAt: instant,
      isAI: z.boolean(),
      emergency: z.boolean(),
    },
  },
  MenuScan: {
    serverOwned: true,
    required: ['status', 'createdAt'],
    fields: {
      imageKey: z.string(),
      status: z.enum(['uploading', 'analysing', 'done', 'failed']),
      resultJson: z.looseObject({}),
      createdAt: instant,
    },
  },
  Report: {
    serverOwned: true,
    required: ['kind', 'periodStart', 'periodEnd'],
    fields: {
      kind: z.enum(['weekly', 'monthly']),
      periodStart: calendarDate,
      periodEnd: calendarDate,
      text: z.string(),
      stats: z.looseObject({}),
      createdAt: instant,
    },
  },
};

export const TABLE_NAMES = Object.keys(TABLES);
export const DEVICE_TABLES = TABLE_NAMES.filter((name) => !TABLES[name].serverOwned);
