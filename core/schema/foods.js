import { VERDICTS } from './choices.js';
import { idOf, integer, isoDate, isoInstant, oneOf, privateNote, yesOrNo } from './kinds.js';

/** @type {Record<string, import('./tables.js').Table>} */
export const FOOD_TABLES = {
  Tolerance: {
    keyed: true,
    idFrom: ({ foodId }) => foodId,
    list: 'tolerances',
    listedIf: ({ verdict }) => verdict != null,
    required: ['foodId'],
    together: ['verdict', 'source', 'setAt'],
    assistant: ['foodId', 'verdict'],
    namedBy: ['foodId'],
    editor: ({ foodId }) => ['FoodDetail', { foodId }],
    fields: {
      foodId: idOf('Food'),
      verdict: oneOf(VERDICTS),
      source: oneOf(['manual', 'reintroduction'], { unknownAs: 'manual' }),
      setAt: isoInstant,
    },
  },
  Reintroduction: {
    list: 'reintroductions',
    orderBy: 'startDate',
    indexes: [['startDate']],
    required: ['foodId', 'startDate', 'days', 'status'],
    together: ['status', 'verdict'],
    namedBy: ['foodId'],
    editor: () => ['Reintroductions'],
    fields: {
      foodId: idOf('Food'),
      startDate: isoDate,
      days: integer(3, 7),
      // `awaitingVerdict` is worked out from the check-ins and the date, so it is never stored.
      status: oneOf(['active', 'completed', 'abandoned'], { unknownAs: 'abandoned' }),
      verdict: oneOf(VERDICTS),
    },
  },
  ReintroCheck: {
    keyed: true,
    idFrom: ({ reintroductionId, dayIndex }) => `${reintroductionId}/${dayIndex}`,
    parent: { table: 'Reintroduction', field: 'reintroductionId' },
    list: 'checks',
    orderBy: 'dayIndex',
    required: ['reintroductionId', 'dayIndex'],
    fields: {
      reintroductionId: idOf('Reintroduction'),
      dayIndex: integer(0, 6),
      ate: yesOrNo,
      reaction: integer(0, 5),
      note: privateNote,
    },
  },
};
