import { minutesOf } from '../basics/dates.js';
import { dayPartBegin } from '../journal/timeOfDay.js';

/** A remedy and the symptom that it was for are often logged together, and in that order. */
const ONE_SITTING_MINUTES = 10;

/**
 * The minute of the day from which a dose or meal may have followed a symptom. It is negative just after midnight.
 * Where either time is approximate, their order within one part of the day is not known.
 */
export const earliestOnset = (onset, approximate) =>
  minutesOf(approximate ? dayPartBegin(onset) : onset) - ONE_SITTING_MINUTES;

/** Whether a dose surely came before every symptom that began on its day, mild ones included. */
export const cameBeforeSymptoms = ({ time, approximate }, { symptoms }) =>
  symptoms.every(
    (symptom) =>
      symptom.allDay ||
      (time != null && minutesOf(time) < earliestOnset(symptom.onset, approximate || symptom.approximate)),
  );
