import { parseDecimal } from '../language/typedInput.js';
import { momentNow } from '../medicines/ticking.js';
import { fieldProblem } from '../schema/validate.js';
import { putRow, removeRow } from '../sync/changes.js';
import { factorKind } from './catalogue.js';
import { answeredEntry, saidNo } from './entries.js';
import { changesToAnswer, changesToSetAmount, putValue } from './recording.js';

/**
 * Only what the user touched in one factor's editor, so that saving leaves alone what another device wrote meanwhile.
 * @typedef {object} EntryEdits
 * @property {boolean | null} [present]
 * @property {string} [amount] As typed.
 * @property {string | null} [time]
 * @property {string} [note]
 * @property {Record<string, object | null>} [doses] By id: the changed fields, a whole dose marked `isNew`, or null to remove it.
 */

const textOrNull = (typed) => typed?.trim() || null;

/** A typed count such as `2` or `0,5`; nothing typed is no amount. @returns {{amount: number | null} | {problem: object}} */
function readCount(typed) {
  if (typed.trim() === '') return { amount: null };
  const amount = parseDecimal(typed);
  const problem = fieldProblem('FactorValue', 'amount', amount);
  return problem ? { problem } : { amount };
}

export const isAheadOfClock = (date, time, now = momentNow()) => date === now.date && Boolean(time) && time > now.time;

/** The day's doses as they stand with the edits, new ones last. */
export function editedDoses(doses, edits = {}) {
  const isStored = (id) => doses.some((dose) => dose.id === id);
  const added = Object.keys(edits).filter((id) => edits[id]?.isNew && !isStored(id));
  return [...doses, ...added.map((id) => ({ id }))]
    .filter(({ id }) => edits[id] !== null)
    .map((dose) => ({ ...dose, ...edits[dose.id] }));
}

function doseChanges(date, factorId, stored, edits = {}) {
  return Object.entries(edits).flatMap(([id, edit]) => {
    const isStored = stored.some((dose) => dose.id === id);
    if (edit === null) return isStored ? [removeRow('Dose', id)] : [];
    const { isNew, ...fields } = edit;
    if ('amount' in fields) fields.amount = textOrNull(fields.amount);
    return isStored || isNew ? [putRow('Dose', { dayLogId: date, factorId, ...fields }, id)] : [];
  });
}

function medicineChanges(factorId, day, edits) {
  const { doses, present } = answeredEntry(day, factorId);
  const isTaken = editedDoses(doses, edits.doses).length > 0;
  const changes = doseChanges(day.date, factorId, doses, edits.doses);
  if (isTaken) return present === false ? [...changes, ...changesToAnswer(day.date, factorId, null)] : changes;
  const wasNo = saidNo(day, factorId);
  const answered = 'present' in edits && (edits.present === false) !== wasNo;
  return answered ? [...changes, ...changesToAnswer(day.date, factorId, wasNo ? null : false)] : changes;
}

/** @param {EntryEdits} edits @returns {{changes: import('../sync/changes.js').Change[]} | {problem: object}} */
export function planEntryEdits(factor, day, edits, now) {
  const timed = [edits, ...Object.values(edits.doses ?? {})];
  if (timed.some((edit) => isAheadOfClock(day.date, edit?.time, now))) return { problem: { code: 'time_ahead' } };

  const entry = answeredEntry(day, factor.id);
  const fields = 'note' in edits && textOrNull(edits.note) !== entry.note ? { note: textOrNull(edits.note) } : {};
  const withFields = (changes) => ({
    changes: Object.keys(fields).length > 0 ? [...changes, putValue(day.date, factor.id, fields)] : changes,
  });
  if (factorKind(factor) === 'medicine') return withFields(medicineChanges(factor.id, day, edits));

  const { amount, problem } = 'amount' in edits ? readCount(edits.amount) : entry;
  if (problem) return { problem };
  // A time can only be typed under a yes, which a drink in a meal may have given.
  const answer = 'present' in edits ? edits.present : Boolean(edits.time) || entry.present;
  const present = amount === null ? answer : amount > 0;
  if (present && 'time' in edits) fields.time = edits.time;
  if (present === entry.present && amount === entry.amount) return withFields([]);
  return withFields(
    amount === null ? changesToAnswer(day.date, factor.id, present) : changesToSetAmount(day.date, factor.id, amount),
  );
}
