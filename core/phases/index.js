export { FEWEST_LOGGED_DAYS, LONGEST_SPAN_DAYS, MEASURES_COMPARED, beforeAndSince } from './beforeAndSince.js';
export { phaseName } from './names.js';
export { isRunning, phasesOf, phasesOn, restrictedSince } from './phases.js';
export { treatmentTurns } from './turns.js';
export { phaseWording } from './wording.js';
