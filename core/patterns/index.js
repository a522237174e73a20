export { earliestOnset } from './beforeSymptoms.js';
export { HIGH_STRESS, NIGHT_ENDS, SHORT_SLEEP_HOURS } from './exposures.js';
export { PATTERN_LOOKBACK_DAYS, findPatterns, strongestComparisons } from './findPatterns.js';
export { isRemedy } from './remedies.js';
export { describeComparison, describeSuspect } from './wording.js';
