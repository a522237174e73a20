import { shiftDate } from '../basics/dates.js';
import { medicineCourses, medicineEvents } from '../medicines/history.js';
import { phasesOf } from './phases.js';

/**
 * A day on which treatment changed: a phase or a medicine began or ended, or a dose was changed.
 * A medicine's turn is a MedicineEvent, so it also has `factorId`, `regimen`, `before` and `source`.
 * @typedef {object} Turn
 * @property {string} key
 * @property {string} subjectId The phase's or the medicine's id.
 * @property {'start' | 'change' | 'stop'} type
 * @property {string} date The first day of the new state.
 * @property {string} until The last day of that state so far.
 * @property {import('./phases.js').Phase} [phase]
 */

const DIET = Symbol('diet');

/** The diet's phases follow one another, so together they are one treatment. */
const treatmentOf = ({ phase, subjectId }) => (phase && phase.kind !== 'own' ? DIET : subjectId);

export const isSameTreatment = (one, other) => treatmentOf(one) === treatmentOf(other);

function phaseTurns(phases) {
  const turn = (phase, type, date) => ({ subjectId: phase.id, phase, type, date });
  const starts = phases.map((phase) => turn(phase, 'start', phase.from));
  const isTakenOver = (stop) => starts.some((start) => start.date === stop.date && isSameTreatment(start, stop));
  const stops = phases.filter(({ to }) => to).map((phase) => turn(phase, 'stop', shiftDate(phase.to, 1)));
  return [...stops.filter((stop) => !isTakenOver(stop)), ...starts];
}

/**
 * Every turn up to a date, in order.
 * @param {import('../journal/days.js').Journal} journal
 * @returns {Turn[]}
 */
export function treatmentTurns(journal, upTo, courses = medicineCourses(journal, upTo)) {
  const ofMedicines = medicineEvents(courses).map((event) => ({ ...event, subjectId: event.factorId }));
  const turns = [...phaseTurns(phasesOf(journal)), ...ofMedicines]
    .filter(({ date }) => date <= upTo)
    .sort((a, b) => a.date.localeCompare(b.date))
    .map((turn) => ({ ...turn, key: `${turn.subjectId}/${turn.type}/${turn.date}`, until: upTo }));

  const latest = new Map();
  for (const turn of turns) {
    const earlier = latest.get(treatmentOf(turn));
    if (earlier?.date < turn.date) earlier.until = shiftDate(turn.date, -1);
    latest.set(treatmentOf(turn), turn);
  }
  return turns;
}
