import { integer, isoDate, oneOf, ownName } from './kinds.js';

/** The three phases of the guideline on ingested histamine, in their order. */
export const GUIDELINE_KINDS = ['avoidance', 'test', 'longTerm'];
/** `restricted` is a diet of which only the start is known, and `own` a change that the user named. */
export const PHASE_KINDS = ['restricted', ...GUIDELINE_KINDS, 'own'];

export const MAX_PHASE_NAME_LENGTH = 60;
const MOST_PLANNED_DAYS = 365;

/** @type {Record<string, import('./tables.js').Table>} */
export const PHASE_TABLES = {
  Phase: {
    keyed: true,
    // Read through `phasesOf`, which leaves out the removed ones and adds the profile's diet date.
    list: 'phaseRecords',
    required: [],
    together: ['kind', 'name'],
    namedBy: ['name'],
    editor: () => ['Phases'],
    fields: {
      kind: oneOf(PHASE_KINDS, { unknownAs: 'own' }),
      name: ownName(MAX_PHASE_NAME_LENGTH),
      startsOn: isoDate,
      endsOn: isoDate,
      plannedDays: integer(1, MOST_PLANNED_DAYS),
      // The `Profile.dietSince` whose phase was removed, so that the same date arriving again makes none.
      removedDietDate: isoDate,
    },
  },
};
