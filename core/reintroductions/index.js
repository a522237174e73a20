export { STRONG_REACTION, arrangeTrials, lastDateOf, statusOf, stepDue, tallyOf, trialDays } from './progress.js';
export { TRIAL_LENGTHS, abandonChanges, checkInChanges, startChanges, verdictChanges } from './steps.js';
