import { putRow } from '../sync/changes.js';
import { approximateFlag, editOf } from './entryChanges.js';
import { storedKindOf } from './symptomChoices.js';
import { dateOfEntry } from './timeOfDay.js';

/** @typedef {import('./timeOfDay.js').When} When */

/**
 * @param {When & {picked: {type: string, label?: string, intensity: number}[], durationMinutes?: number}} entry
 * @param {object} [opened] The stored symptom as the editor found it; none for new ones.
 */
export function symptomChanges(madeOn, entry, opened) {
  const { picked, time, approximate, durationMinutes = null } = entry;
  const date = dateOfEntry(madeOn, entry);
  const changes = picked.flatMap(({ type, label, intensity }) => {
    const fields = {
      dayLogId: date,
      ...storedKindOf({ type, label }),
      intensity,
      onset: time,
      approximate: approximateFlag(approximate, opened),
      durationMinutes,
    };
    return opened ? editOf('Symptom', fields, opened) : [putRow('Symptom', fields)];
  });
  return opened?.dayLogId === date ? changes : [...changes, putRow('DayLog', { date, noSymptoms: null })];
}
