import { MINUTES_PER_DAY, minutesOf, timeFromMinutes } from '../basics/dates.js';
import { changesToAnswer } from '../factors/recording.js';
import { putRow, removeRow } from '../sync/changes.js';
import { momentNow } from './ticking.js';

/** @typedef {{id: string, usualDose?: string | null, removed?: true}} RescueEdit A medicine ticked, or unticked. */

/** Symptoms that began together share their doses. Release 1.0 tied a dose to its symptom only by that time. */
export const dosesForSymptom = (day, symptom) =>
  symptom
    ? day.doses.filter((dose) => dose.rescue && (dose.symptomId === symptom.id || dose.time === symptom.onset))
    : [];

const ownDoses = (day, symptom) =>
  dosesForSymptom(day, symptom).filter(({ symptomId }) => (symptomId ?? symptom.id) === symptom.id);

/** It keeps its distance from the onset, as far as the day and the clock allow. */
function followed(dose, symptom, { date, time, allDay }, now) {
  if (allDay || symptom.allDay) return putRow('Dose', { dayLogId: date, symptomId: symptom.id }, dose.id);
  const delay = dose.time ? minutesOf(dose.time) - minutesOf(symptom.onset) : 0;
  const latest = date === now.date ? Math.max(minutesOf(now.time), minutesOf(time)) : MINUTES_PER_DAY - 1;
  const minutes = Math.max(0, Math.min(minutesOf(time) + delay, latest));
  return putRow('Dose', { dayLogId: date, time: timeFromMinutes(minutes), symptomId: symptom.id }, dose.id);
}

/**
 * What saving a symptom does to its doses. A new dose also clears a "no" that the day may hold for its medicine.
 * @param {RescueEdit[]} edits
 * @param {{symptomId: string, date: string, time: string | null, allDay?: boolean}} saved The symptom's id, day and
 *   onset as they are saved. One that lasts `allDay` has no onset, so `time` is then only that of new doses.
 * @param {{day: object, symptom: object}} [stored] The symptom before this save, and the day that holds it.
 */
export function rescueDoseChanges(edits, saved, { day, symptom } = {}, now = momentNow()) {
  const { symptomId, date, time } = saved;
  const held = dosesForSymptom(day, symptom);
  const isRemoved = ({ factorId }) => edits.some(({ id, removed }) => removed && id === factorId);
  const hasMoved = symptom && (symptom.dayLogId !== date || symptom.onset !== time);
  const following = hasMoved ? ownDoses(day, symptom).filter((dose) => !isRemoved(dose)) : [];
  const added = edits.filter(({ id, removed }) => !removed && !held.some(({ factorId }) => factorId === id));
  return [
    ...held.filter(isRemoved).map(({ id }) => removeRow('Dose', id)),
    ...following.map((dose) => followed(dose, symptom, saved, now)),
    ...added.flatMap(({ id, usualDose = null }) => [
      putRow('Dose', { dayLogId: date, factorId: id, time, amount: usualDose, rescue: true, symptomId }),
      ...changesToAnswer(date, id, null),
    ]),
  ];
}

/** A deleted symptom's doses pass to one that began with it, or else go with it. */
export function doseChangesOnDelete(day, symptom) {
  const heir = day.symptoms.find(({ id, onset }) => id !== symptom.id && onset === symptom.onset);
  return ownDoses(day, symptom).map(({ id }) =>
    heir ? putRow('Dose', { symptomId: heir.id }, id) : removeRow('Dose', id),
  );
}
