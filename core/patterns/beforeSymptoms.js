import { minutesOf } from '../dates.js';
import { dayPartBegin } from '../journal/timeOfDay.js';

/** A remedy and the symptom that it was for are often logged together, and in that order. */
const ONE_SITTING_MINUTES = 10;

/**
 * Whether a dose or meal surely came before every symptom of its day, mild ones included.
 * Where either time is approximate, their order within one part of the day is not known.
 */
export const cameBeforeSymptoms = ({ time, approximate }, { symptoms }) =>
  symptoms.every((symptom) => {
    const earliestOnset = approximate || symptom.approximate ? dayPartBegin(symptom.onset) : symptom.onset;
    return time != null && minutesOf(time) < minutesOf(earliestOnset) - ONE_SITTING_MINUTES;
  });
