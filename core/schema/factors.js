import { FACTOR_KINDS, MEAL_TYPES } from './choices.js';
import {
  appKey,
  decimal,
  groupOf,
  hourAndMinute,
  idOf,
  integer,
  isoDate,
  listOf,
  oneOf,
  ownName,
  privateNote,
  shortWords,
  sortPosition,
  yesOrNo,
} from './kinds.js';
import { MAX_FACTOR_NAME_LENGTH } from './limits.js';

export const MOST_SLOTS = 12;
export const LONGEST_INTERVAL_DAYS = 60;

const slotKey = appKey(20);
const SLOT = { key: slotKey, time: hourAndMinute, meal: oneOf(MEAL_TYPES), amount: shortWords, remind: yesOrNo };

const ENTRY_OF_FACTOR = {
  dated: 'dayLogId',
  indexes: [['factorId', 'dayLogId']],
  required: ['dayLogId', 'factorId'],
  namedBy: ['factorId'],
  editor: ({ dayLogId }) => ['FactorsEditor', { date: dayLogId }],
};

/** @type {Record<string, import('./tables.js').Table>} */
export const FACTOR_TABLES = {
  Factor: {
    keyed: true,
    list: 'factors',
    orderBy: 'position',
    required: ['name'],
    // The kind says what every stored value of the factor means.
    fixed: ['kind'],
    namedBy: ['id'],
    editor: ({ id }) => ['FactorDetail', { factorId: id }],
    fields: {
      name: ownName(MAX_FACTOR_NAME_LENGTH),
      builtIn: yesOrNo,
      archived: yesOrNo,
      kind: oneOf(FACTOR_KINDS, { unknownAs: 'yesNo' }),
      position: sortPosition,
      usualDose: shortWords,
      // The user's answer about a tick, count or scale whose name reads like a medicine.
      countsAsMedicine: yesOrNo,
    },
  },
  FactorValue: {
    ...ENTRY_OF_FACTOR,
    keyed: true,
    idFrom: ({ dayLogId, factorId }) => `${dayLogId}/${factorId}`,
    list: 'factorValues',
    logsDay: ({ present }) => present != null,
    together: ['present', 'amount'],
    fields: {
      dayLogId: isoDate,
      factorId: idOf('Factor'),
      present: yesOrNo,
      note: privateNote,
      amount: decimal(0, 9999),
      time: hourAndMinute,
    },
  },
  Dose: {
    ...ENTRY_OF_FACTOR,
    list: 'doses',
    orderBy: 'time',
    fields: {
      dayLogId: isoDate,
      factorId: idOf('Factor'),
      time: hourAndMinute,
      amount: shortWords,
      rescue: yesOrNo,
      helped: yesOrNo,
      // The planned dose that this is. Its day is the one before `dayLogId` if it was taken after midnight.
      slot: slotKey,
      forDate: isoDate,
      symptomId: idOf('Symptom'),
    },
  },
  // Apart from Dose, so that every Dose is one that was taken, also to an app that knows nothing of plans.
  DoseMark: {
    ...ENTRY_OF_FACTOR,
    keyed: true,
    idFrom: ({ dayLogId, factorId, slot }) => `${dayLogId}/${factorId}/${slot}`,
    list: 'doseMarks',
    listedIf: ({ skipped }) => skipped === true,
    required: ['dayLogId', 'factorId', 'slot'],
    fields: { dayLogId: isoDate, factorId: idOf('Factor'), slot: slotKey, skipped: yesOrNo },
  },
  MedicinePlan: {
    keyed: true,
    idFrom: ({ factorId, startsOn }) => `${factorId}/${startsOn}`,
    list: 'medicinePlans',
    orderBy: 'startsOn',
    listedIf: ({ kind }) => kind != null,
    required: ['factorId', 'startsOn'],
    // Half of one device's plan and half of another's would be a regimen that nobody entered.
    together: ['kind', 'slots', 'amount', 'weekdays', 'everyDays', 'countedFrom', 'endsOn'],
    namedBy: ['factorId'],
    editor: ({ factorId }) => ['FactorDetail', { factorId }],
    fields: {
      factorId: idOf('Factor'),
      startsOn: isoDate,
      endsOn: isoDate,
      kind: oneOf(['scheduled', 'asNeeded', 'stopped']),
      slots: listOf(MOST_SLOTS, groupOf(SLOT, ['key', 'time'])),
      amount: shortWords,
      weekdays: listOf(7, integer(0, 6)),
      everyDays: integer(2, LONGEST_INTERVAL_DAYS),
      countedFrom: isoDate,
      namedInReminders: yesOrNo,
    },
  },
};
