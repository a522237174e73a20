// The answers to "Is it over?".
import { datesBetween, daysBetween, localDate, localTime, shiftDate, wallMinutes } from '../basics/dates.js';
import { MAX_DURATION_MINUTES } from '../schema/days.js';
import { putRow } from '../sync/changes.js';
import { daysReached, laterDaysOf } from './lasting.js';
import { laterDaysUpTo } from './symptomChanges.js';

/**
 * Without `time`, only its last day is known.
 * @typedef {{name: string, date: string, time?: string, approximate?: boolean}} End
 */

const PARTS = { night: '03:00', morning: '08:00', afternoon: '15:30', evening: '20:00' };
const MOST_EARLIER_DAYS = 6;
const UNDER_AN_HOUR_MINUTES = 30;

export const lastSeenOn = (symptom) => shiftDate(symptom.dayLogId, laterDaysOf(symptom));

/** When it can have ended since it was last confirmed, the earliest first. @returns {End[]} */
export function endChoices(symptom, now = new Date()) {
  const [today, timeNow, lastSeen] = [localDate(now), localTime(now), lastSeenOn(symptom)];
  const after = wallMinutes(lastSeen, lastSeen === symptom.dayLogId ? symptom.onset : PARTS.night);
  const isPossible = ({ date, time }) => wallMinutes(date, time) > after && (date < today || time < timeNow);
  const partsOf = (date) =>
    Object.entries(PARTS).map(([part, time]) => ({
      name: `${date < today ? 'yesterday' : 'today'}.${part}`,
      date,
      time,
      approximate: true,
    }));
  const earlierDays = datesBetween(lastSeen, today).filter((date) => daysBetween(date, today) > 1);
  return [
    ...earlierDays.slice(0, MOST_EARLIER_DAYS).map((date) => ({ name: 'day', date })),
    ...[shiftDate(today, -1), today].flatMap(partsOf).filter(isPossible),
    { name: 'now', date: today, time: timeNow },
    { name: 'unknown', date: lastSeen },
  ];
}

/** @param {End} end */
export function endedChange({ id, dayLogId, onset }, { date, time, approximate }) {
  if (!time) return putRow('Symptom', { ongoing: null, laterDays: laterDaysUpTo(dayLogId, date) }, id);
  const exact = Math.max(1, wallMinutes(date, time) - wallMinutes(dayLogId, onset));
  // A part of the day must not pass for a length known to the minute.
  const minutes = approximate ? exact - (exact % 60) || UNDER_AN_HOUR_MINUTES : exact;
  const lastDate = shiftDate(dayLogId, daysReached(onset, minutes));
  const laterDays = minutes > MAX_DURATION_MINUTES ? laterDaysUpTo(dayLogId, lastDate) : null;
  return putRow('Symptom', { ongoing: null, durationMinutes: Math.min(minutes, MAX_DURATION_MINUTES), laterDays }, id);
}

/** It leaves `ongoing` alone, so that it cannot undo an end which another device has recorded. */
export const stillGoingChange = ({ id, dayLogId }, date) =>
  putRow('Symptom', { laterDays: laterDaysUpTo(dayLogId, date) }, id);
