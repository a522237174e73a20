import { SYMPTOM_TYPES, TRANSIT } from './choices.js';
import {
  decimal,
  fivePoints,
  hourAndMinute,
  integer,
  isoDate,
  oneOf,
  privateNote,
  shortWords,
  yesOrNo,
} from './kinds.js';

export const MAX_DURATION_MINUTES = 7 * 24 * 60;
/** A symptom that lasts longer is a constant one. The limit also says how far back a read of days must look. */
export const MAX_LATER_DAYS = 30;
const MAX_STOOL_COUNT = 30;

const MEASURES = {
  sleepHours: decimal(0, 24),
  sleepQuality: fivePoints,
  stress: fivePoints,
  energy: fivePoints,
  transit: oneOf(TRANSIT),
  stoolCount: integer(0, MAX_STOOL_COUNT),
  bristolType: integer(1, 7),
  cycleDay: { ...integer(1, 999), hiddenBy: 'cycle' },
  menstruating: { ...yesOrNo, hiddenBy: 'cycle' },
  spotting: { ...yesOrNo, hiddenBy: 'cycle' },
};
const MEASURE_NAMES = Object.keys(MEASURES);

/** @type {Record<string, import('./tables.js').Table>} */
export const DAY_AND_SYMPTOM_TABLES = {
  DayLog: {
    keyed: true,
    idFrom: ({ date }) => date,
    dated: 'date',
    single: 'log',
    logsDay: (log) => log.noSymptoms === true || MEASURE_NAMES.some((field) => log[field] != null),
    required: ['date'],
    assistant: ['sleepHours', 'sleepQuality', 'stress', 'energy', 'transit', 'menstruating', 'noSymptoms'],
    editor: ({ date }) => ['Today', { date }],
    fields: { date: isoDate, ...MEASURES, noSymptoms: yesOrNo },
  },
  Symptom: {
    dated: 'dayLogId',
    list: 'symptoms',
    orderBy: 'onset',
    required: ['dayLogId', 'type', 'intensity', 'onset'],
    together: ['onset', 'approximate'],
    assistant: ['type', 'label', 'intensity', 'onset', 'approximate', 'allDay'],
    namedBy: ['label', 'type'],
    editor: ({ id, dayLogId }) => ['SymptomEditor', { date: dayLogId, symptomId: id }],
    fields: {
      dayLogId: isoDate,
      type: oneOf(SYMPTOM_TYPES, { unknownAs: 'other', terms: 'symptom' }),
      intensity: fivePoints,
      onset: hourAndMinute,
      label: shortWords,
      durationMinutes: integer(1, 7 * 24 * 60),
      approximate: yesOrNo,
      // A constant symptom. Its onset means nothing.
      allDay: yesOrNo,
      ongoing: yesOrNo,
      // On how many days after its own it was there, where `durationMinutes` cannot say. See journal/lasting.js.
      laterDays: integer(1, MAX_LATER_DAYS),
      note: privateNote,
    },
  },
};
