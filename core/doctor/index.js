export { pastAppointments } from './appointments.js';
export { PAPER } from './document/paper.js';
export { exportName, summaryDocument } from './document/summaryDocument.js';
export { gatherFacts } from './facts.js';
export {
  changesToAsk,
  changesToDismiss,
  changesToDrop,
  changesToPick,
  changesToRecordAnswers,
  changesToRemoveAppointment,
  changesToReorder,
  changesToReword,
  questionsAnsweredAt,
} from './questions/list.js';
export { TOP_QUESTIONS, planQuestions, questionsAt } from './questions/suggestions.js';
export {
  MAX_RANGE_YEARS,
  RANGE_WEEKS,
  daysToRead,
  lastWeeks,
  rangeLength,
  rangeProblem,
  weeksToOffer,
} from './range.js';
export { doctorCsv } from './spreadsheet.js';
