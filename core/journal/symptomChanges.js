import { daysBetween, localDate } from '../basics/dates.js';
import { MAX_LATER_DAYS } from '../schema/days.js';
import { putRow } from '../sync/changes.js';
import { approximateFlag, blankToNull, editOf } from './entryChanges.js';
import { isStillGoing } from './lasting.js';
import { dateOfEntry } from './timeOfDay.js';

/**
 * What the editor or the card has collected.
 * @typedef {import('./timeOfDay.js').When & {picked: {type: string, label?: string, intensity: number}[],
 *   durationMinutes?: number, ongoing?: boolean, allDay?: boolean, note?: string}} SymptomEntry
 */

/** Every symptom needs an onset, so a constant one has the day's first minute. */
export const ALL_DAY = { allDay: true, onset: '00:00', approximate: true };
const NO_LENGTH = { durationMinutes: null, ongoing: null, laterDays: null };

export const laterDaysUpTo = (began, date) => Math.min(MAX_LATER_DAYS, Math.max(0, daysBetween(began, date))) || null;

export const noLongerClear = (date) => putRow('DayLog', { date, noSymptoms: null });

/** Nothing if it was left alone, since the editor does not show all that is known of a length. */
function lengthFields({ allDay, ongoing = false, durationMinutes = null }, date, opened, today) {
  if (allDay) return NO_LENGTH;
  const isSame = opened && ongoing === isStillGoing(opened) && durationMinutes === (opened.durationMinutes ?? null);
  if (isSame && (!ongoing || opened.dayLogId === date)) return {};
  return ongoing ? { ...NO_LENGTH, ongoing, laterDays: laterDaysUpTo(date, today) } : { ...NO_LENGTH, durationMinutes };
}

/**
 * @param {SymptomEntry} entry
 * @param {object} [opened] The stored symptom as the editor found it; none for new ones.
 */
export function symptomChanges(madeOn, entry, opened, today = localDate()) {
  const date = dateOfEntry(madeOn, entry);
  const timed = { allDay: null, onset: entry.time, approximate: approximateFlag(entry.approximate, opened) };
  const shared = {
    dayLogId: date,
    ...(entry.allDay ? ALL_DAY : timed),
    ...lengthFields(entry, date, opened, today),
    note: blankToNull(entry.note),
  };
  const changes = entry.picked.flatMap(({ type, label, intensity }) => {
    const fields = { ...shared, type, label: blankToNull(label), intensity };
    return opened ? editOf('Symptom', fields, opened) : [putRow('Symptom', fields)];
  });
  return opened?.dayLogId === date ? changes : [...changes, noLongerClear(date)];
}
