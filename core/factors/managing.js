import { putOnce, putRow } from '../sync/changes.js';
import { byField } from '../journal/days.js';
import { catalogueFactor, factorKind, isCatalogueKey, isMedicine } from './catalogue.js';
import { factorNamed, idForOwnFactor, isCatalogueNameOf, nameProblem, tidyName, unpickedFactors } from './names.js';
import { changesToAnswer, putValue } from './recording.js';

/** @typedef {import('../sync/changes.js').Change} Change */

export const trackedFactors = (factors) => factors.filter((factor) => !factor.archived).sort(byField('position'));
export const archivedFactors = (factors) => factors.filter((factor) => factor.archived).sort(byField('position'));

const nextPosition = (factors) => factors.reduce((next, { position }) => Math.max(next, (position ?? 0) + 1), 0);
const editFactor = ({ id }, fields) => [putRow('Factor', fields, id)];

export const changesToArchive = (factor) => editFactor(factor, { archived: true });
export const changesToRestore = (factor) => editFactor(factor, { archived: false });
export const changesToCountAsMedicine = (factor, countsAsMedicine) => editFactor(factor, { countsAsMedicine });
export const changesToSetUsualDose = (factor, typed) => editFactor(factor, { usualDose: typed.trim() || null });

/** Yes or no is what the form starts with. Any other kind was chosen, and could never be put right later. */
function builtInFor({ name, kind }, factors) {
  const fitting = unpickedFactors(factors).filter((builtIn) => kind === 'yesNo' || kind === builtIn.kind);
  return factorNamed(name, fitting);
}

/** A tick can become a medicine, since each yes is a dose. A count or a level cannot be read as doses. */
function planForExisting(existing, wanted, factors) {
  if (wanted.kind === 'medicine' && !isMedicine(existing)) {
    if (existing.builtIn || factorKind(existing) !== 'yesNo')
      return { outcome: 'refused', problem: { code: 'other_kind' } };
    const others = factors.filter((factor) => factor !== existing);
    const { factor, changes } = planNewFactor(wanted, others);
    return { outcome: 'converted', factor, replaces: existing, changes: [...changes, ...changesToArchive(existing)] };
  }
  const dose =
    wanted.kind === 'medicine' && wanted.usualDose?.trim() ? changesToSetUsualDose(existing, wanted.usualDose) : [];
  if (!existing.archived) return { outcome: 'tracked', factor: existing, changes: dose };
  return { outcome: 'restored', factor: existing, changes: [...changesToRestore(existing), ...dose] };
}

/**
 * What tracking a name comes to. A name that exists leads to that factor, and a built-in's name to the built-in.
 * After `converted`, hand the values of the factor that it `replaces` to `changesToCarryOver`.
 * @param {{name: string, kind: string, usualDose?: string, countsAsMedicine?: boolean}} wanted
 * @returns {{outcome: 'refused', problem: object} |
 *   {outcome: 'added' | 'restored' | 'tracked' | 'converted', factor: object, changes: Change[], replaces?: object}}
 */
export function planNewFactor(wanted, factors) {
  const { name, kind, usualDose, countsAsMedicine } = wanted;
  const problem = nameProblem(name);
  if (problem) return { outcome: 'refused', problem };

  const existing = factorNamed(name, factors);
  if (existing) return planForExisting(existing, wanted, factors);

  const own = { name: tidyName(name), kind, builtIn: false };
  const { id, ...fields } = builtInFor(own, factors) ?? { id: idForOwnFactor(own, factors), ...own };
  Object.assign(fields, { archived: false, position: nextPosition(factors) });
  if (fields.kind === 'medicine' && usualDose?.trim()) fields.usualDose = usualDose.trim();
  if (fields.kind !== 'medicine' && countsAsMedicine != null) fields.countsAsMedicine = countsAsMedicine;
  return { outcome: 'added', factor: { id, ...fields }, changes: editFactor({ id }, fields) };
}

/** Moves a tick's history to the medicine that replaces it. The amounts of those days are not known. */
export const changesToCarryOver = (values, medicine) =>
  values.flatMap(({ dayLogId, factorId, present, time, note }) => [
    ...(present
      ? [putOnce('Dose', { dayLogId, factorId: medicine.id, time }, (dose) => `${dose.dayLogId}/${factorId}`)]
      : []),
    ...(present === false || note
      ? [putValue(dayLogId, medicine.id, { present: present ? null : present, note })]
      : []),
    ...changesToAnswer(dayLogId, factorId, null),
    putValue(dayLogId, factorId, { note: null }),
  ]);

/** @param {(string | {name: string, kind: string})[]} chosen Catalogue keys and the user's own factors, in order. */
export function changesForChoices(chosen) {
  const factors = [];
  return chosen.flatMap((choice) => {
    const plan = planNewFactor(typeof choice === 'string' ? catalogueFactor(choice) : choice, factors);
    if (plan.outcome !== 'added') return [];
    factors.push(plan.factor);
    return plan.changes;
  });
}

/** The id stays, and with it the history. @returns {{problem: object} | {changes: Change[]}} */
export function planRename(factor, typed, factors) {
  const problem = nameProblem(typed);
  if (problem) return { problem };
  const others = factors.filter((other) => other.id !== factor.id);
  if (factorNamed(typed, others)) return { problem: { code: 'name_taken', field: 'name' } };

  // Giving a built-in its own name back lets it follow the app's language again.
  const isOriginal = isCatalogueKey(factor.id) && isCatalogueNameOf(factor.id, typed);
  return { changes: editFactor(factor, { name: isOriginal ? catalogueFactor(factor.id).name : tidyName(typed) }) };
}

/** Moves a tracked factor up (-1) or down (1). Numbering all afresh also settles ties between two devices. */
export function changesToMove(factor, step, factors) {
  const order = trackedFactors(factors);
  const from = order.findIndex(({ id }) => id === factor.id);
  if (from < 0 || !order[from + step]) return [];
  [order[from], order[from + step]] = [order[from + step], order[from]];
  return order.flatMap((moved, position) => (moved.position === position ? [] : editFactor(moved, { position })));
}
