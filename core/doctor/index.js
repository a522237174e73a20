export { comingVisits, pastVisits } from './appointments.js';
export { PAPER } from './document/paper.js';
export { exportName, summaryDocument } from './document/summaryDocument.js';
export { gatherFacts } from './facts.js';
export {
  changesToAsk,
  changesToDismiss,
  changesToDrop,
  changesToPick,
  changesToReorder,
  changesToReword,
  questionsAnsweredAt,
} from './questions/list.js';
export { TOP_QUESTIONS, planQuestions } from './questions/suggestions.js';
export {
  changesToKeepPrintout,
  changesToRecordAnswers,
  changesToRemoveAppointment,
  printoutFor,
  questionsAt,
} from './questions/visits.js';
export { MAX_RANGE_YEARS, daysToRead, lastWeeks, rangeLength, rangeProblem, rangesToOffer } from './range.js';
export { doctorCsv } from './spreadsheet.js';
export { USUAL_TESTS, latestByName, parseMinutes } from './testResults.js';
export { changeToChoose, changesToConfirm, switchesOff, wordJudge } from './wordChoices.js';
export { wordsToReview } from './wordReview.js';
export { ROWS_A_STEP, inReadingOrder, stepsToCheck } from './wordSteps.js';
