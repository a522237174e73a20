import { SYMPTOM_TYPES, TRANSIT } from './choices.js';
import { decimal, fivePoints, hourAndMinute, integer, isoDate, oneOf, shortWords, yesOrNo } from './kinds.js';

const MEASURES = {
  sleepHours: decimal(0, 24),
  sleepQuality: fivePoints,
  stress: fivePoints,
  energy: fivePoints,
  transit: oneOf(TRANSIT),
  cycleDay: { ...integer(1, 999), hiddenBy: 'cycle' },
  menstruating: { ...yesOrNo, hiddenBy: 'cycle' },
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
    assistant: ['type', 'intensity', 'onset'],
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
    },
  },
};
