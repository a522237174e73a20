import { GUIDELINE_KINDS } from '../schema/phases.js';
import { newRowId, putRow } from '../sync/changes.js';
import { DIET_DATE_ID } from './phases.js';

/** @typedef {Pick<import('./phases.js').Phase, 'kind' | 'name' | 'from' | 'endsOn' | 'plannedDays'> & {id?: string}} PhaseEdit */

/**
 * Why an edit cannot be saved, by field.
 * @param {PhaseEdit} edit
 * @returns {{name?: 'unnamed', from?: 'sameStart' | 'noStart', endsOn?: 'endsBeforeStart'}}
 */
export function phaseProblems({ id, kind, name, from, endsOn }, phases) {
  const isRival = (other) => other.id !== id && other.from === from && GUIDELINE_KINDS.includes(other.kind);
  return {
    ...(kind === 'own' && !name?.trim() && { name: 'unnamed' }),
    ...(kind !== 'own' && phases.some(isRival) && { from: 'sameStart' }),
    ...(!from && { from: 'noStart' }),
    ...(endsOn && endsOn < from && { endsOn: 'endsBeforeStart' }),
  };
}

/** Two devices that begin the same phase of the guideline on the same day write one row. */
function idForNew({ kind, from }, phases) {
  const shared = `${kind}/${from}`;
  return kind === 'own' || phases.some(({ id }) => id === shared) ? newRowId() : shared;
}

/** Adds a phase, or changes the one with the edit's `id`. @param {PhaseEdit} edit */
export function phaseChanges(edit, phases) {
  const { id = idForNew(edit, phases), kind, name, from, endsOn = null, plannedDays = null } = edit;
  const fields = { kind, name: kind === 'own' ? name.trim() : null, startsOn: from, endsOn, plannedDays };
  if (id !== DIET_DATE_ID) return [putRow('Phase', fields, id)];
  return [putRow('Phase', { ...fields, removedDietDate: null }, id), putRow('Profile', { dietSince: from })];
}

export const phaseEnding = ({ id }, lastDay) => [putRow('Phase', { endsOn: lastDay }, id)];

export function phaseRemoval({ id, from }) {
  const cleared = { kind: null, name: null };
  if (id !== DIET_DATE_ID) return [putRow('Phase', cleared, id)];
  return [
    putRow('Phase', { ...cleared, endsOn: null, plannedDays: null, removedDietDate: from }, id),
    putRow('Profile', { dietSince: null }),
  ];
}
