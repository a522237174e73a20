import { FACTOR_KINDS } from './choices.js';
import {
  decimal,
  hourAndMinute,
  idOf,
  isoDate,
  oneOf,
  ownName,
  privateNote,
  shortWords,
  sortPosition,
  yesOrNo,
} from './kinds.js';
import { MAX_FACTOR_NAME_LENGTH } from './limits.js';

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
    },
  },
};
