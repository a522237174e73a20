import { anyObject, appText, isoDate, isoInstant, oneOf, words, yesOrNo } from './kinds.js';

/** @type {Record<string, import('./tables.js').Table>} */
export const SERVER_TABLES = {
  ChatMessage: {
    serverOwned: true,
    indexes: [['createdAt']],
    required: ['role', 'text', 'createdAt'],
    fields: {
      role: oneOf(['user', 'assistant'], { unknownAs: 'assistant' }),
      text: words(Infinity),
      createdAt: isoInstant,
      isAI: yesOrNo,
      emergency: yesOrNo,
    },
  },
  MenuScan: {
    serverOwned: true,
    required: ['status', 'createdAt'],
    fields: {
      imageKey: appText(Infinity),
      status: oneOf(['uploading', 'analysing', 'done', 'failed'], { unknownAs: 'failed' }),
      resultJson: anyObject,
      createdAt: isoInstant,
    },
  },
  Report: {
    serverOwned: true,
    required: ['kind', 'periodStart', 'periodEnd'],
    fields: {
      kind: oneOf(['weekly', 'monthly'], { unknownAs: 'monthly' }),
      periodStart: isoDate,
      periodEnd: isoDate,
      text: appText(Infinity),
      stats: anyObject,
      createdAt: isoInstant,
    },
  },
};
