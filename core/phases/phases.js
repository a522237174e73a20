import { daysBetween, shiftDate } from '../basics/dates.js';
import { GUIDELINE_KINDS, PHASE_KINDS } from '../schema/phases.js';

/**
 * @typedef {object} Phase
 * @property {string} id
 * @property {'avoidance' | 'test' | 'longTerm' | 'restricted' | 'own'} kind
 * @property {string | null} name The user's words for an `own` one.
 * @property {string} from It can lie ahead.
 * @property {string | null} to Its last day: `endsOn`, or the day before the diet's next phase. It can lie ahead.
 * @property {string | null} endsOn The last day as the user entered it.
 * @property {number | null} plannedDays A phase does not end by itself when they are over.
 */

/** The phase that begins on `Profile.dietSince`. */
export const DIET_DATE_ID = 'diet-date';

// Release 1.0 knows only that date. Its phase is worked out at each read and never copied, so there is one
// however often and by whichever way the date arrives. The row holds what the user has changed about it.
function withDietDate(records, dietSince) {
  const row = records.find(({ id }) => id === DIET_DATE_ID);
  if (!dietSince || dietSince === row?.removedDietDate) return records;
  const phase = { ...row, id: DIET_DATE_ID, kind: row?.kind ?? 'restricted', startsOn: dietSince };
  return [phase, ...records.filter((record) => record !== row)];
}

const sortKey = ({ startsOn, kind, id }) => `${startsOn}${PHASE_KINDS.indexOf(kind)}${id}`;

/**
 * Every phase, oldest first. A phase of the guideline ends the diet phase before it. Own changes run alongside.
 * @param {{profile?: object, phaseRecords?: object[]}} journal
 * @returns {Phase[]}
 */
export function phasesOf({ profile, phaseRecords = [] }) {
  return withDietDate(phaseRecords, profile?.dietSince)
    .filter(({ kind, startsOn }) => kind && startsOn)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .flatMap(({ id, kind, name = null, startsOn: from, endsOn: entered, plannedDays = null }, index, all) => {
      const next = kind !== 'own' && all.slice(index + 1).find((later) => GUIDELINE_KINDS.includes(later.kind));
      if (next?.startsOn === from) return [];
      // One device can move the start past the end that another has set.
      const endsOn = entered >= from ? entered : null;
      const [to = null] = [endsOn, next && shiftDate(next.startsOn, -1)].filter(Boolean).sort();
      return { id, kind, name, from, to, endsOn, plannedDays };
    });
}

export const isRunning = ({ from, to }, date) => from <= date && !(to && to < date);

/** Those that run on a date: the diet's phase first, then own changes, the newest first. */
export const phasesOn = (phases, date) =>
  phases
    .filter((phase) => isRunning(phase, date))
    .reverse()
    .sort((a, b) => GUIDELINE_KINDS.includes(b.kind) - GUIDELINE_KINDS.includes(a.kind));

/** Its first day is day 1. */
export const dayOfPhase = ({ from }, date) => daysBetween(from, date) + 1;

export const kindAfter = (kind) => ({ restricted: 'test', avoidance: 'test', test: 'longTerm' })[kind] ?? null;

/** The guideline's next phase, once this one has run its time and the user has set no end or successor. */
export function nextKindDue(phase, today) {
  const isOverdue = !phase.to && phase.plannedDays && dayOfPhase(phase, today) > phase.plannedDays;
  return isOverdue ? kindAfter(phase.kind) : null;
}

const NEWLY_DUE_DAYS = 7;

/** The first week in which the next phase is due. Someone who stays on for longer has seen the suggestion. */
export const isNewlyDue = (phase, today) =>
  Boolean(nextKindDue(phase, today)) && dayOfPhase(phase, today) <= phase.plannedDays + NEWLY_DUE_DAYS;

export const USUAL_DAYS = { avoidance: 14, test: 42 };

/** A diet of which only the start is known is taken to begin with avoidance. */
export const isAvoidingOn = (phases, date) =>
  phasesOn(phases, date).some(
    (phase) =>
      phase.kind === 'avoidance' || (phase.kind === 'restricted' && dayOfPhase(phase, date) <= USUAL_DAYS.avoidance),
  );

/** The first day of the unbroken run of diet phases that includes `date`, or null. Own changes do not count. */
export function restrictedSince(phases, date) {
  const phase = phases.find((each) => each.kind !== 'own' && isRunning(each, date));
  return phase ? (restrictedSince(phases, shiftDate(phase.from, -1)) ?? phase.from) : null;
}

/** Each first day of a phase, and each day after a last one, in order. */
export const phaseBoundaries = (phases) =>
  [...new Set(phases.flatMap(({ from, to }) => (to ? [from, shiftDate(to, 1)] : from)))].sort();
