export { earliestOnset } from './beforeSymptoms.js';
export { isCoveredBy } from './comparisons.js';
export { isClearlyMore } from './counting.js';
export { HIGH_STRESS, SHORT_SLEEP_HOURS } from './dayObservations.js';
export { findPatterns, findPatternsAtPace, foodHistory } from './findPatterns.js';
export { openingRange, openingSpan, rangeOfSpan, spansFor } from './ranges.js';
export { PATTERN_LOOKBACK_DAYS } from './study.js';
export { NIGHT_ENDS } from './windows.js';
export { describeFinding } from './wording.js';
export {
  describeFoodToTest,
  describeHint,
  describeMethod,
  describeSuspect,
  describeTimeEaten,
} from './otherWording.js';
