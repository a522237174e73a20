import { v5 as uuidFromName } from 'uuid';
import { fieldProblem } from '../schema/validate.js';
import { isNameOf } from '../language/termNames.js';
import { foldText } from '../language/typedInput.js';
import { FACTOR_CATALOGUE, catalogueFactor, hasCatalogueName, isMedicine } from './catalogue.js';

// Every device must derive the same id from the same name, so this never changes.
const ID_NAMESPACE = '3f6c1c52-8a0e-4d57-9b41-5e2d7c90a6b3';

export const tidyName = (typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** @returns {import('../schema/validate.js').Problem | null} */
export const nameProblem = (typed) => fieldProblem('Factor', 'name', tidyName(typed));

export const isCatalogueNameOf = (key, typed) => isNameOf('factor', key, typed);

/** The factor, tracked or archived, that goes by this name in any case, accent or language. */
export function factorNamed(typed, factors) {
  const named = factors.filter((factor) => foldText(factor.name) === foldText(typed));
  return (
    named.find((factor) => !factor.archived) ??
    named.find(isMedicine) ??
    named[0] ??
    factors.find((factor) => hasCatalogueName(factor) && isCatalogueNameOf(factor.id, typed))
  );
}

/** The built-ins that have not been picked yet. */
export const unpickedFactors = (factors) =>
  Object.keys(FACTOR_CATALOGUE)
    .filter((key) => !factors.some((factor) => factor.id === key))
    .map(catalogueFactor);

/** The same on every device for the same kind and name, unless a renamed factor already holds it. */
export function idForOwnFactor({ name, kind }, factors) {
  const base = uuidFromName(`${kind}:${foldText(name)}`, ID_NAMESPACE);
  const taken = new Set(factors.map((factor) => factor.id));
  let id = base;
  for (let counter = 2; taken.has(id); counter += 1) id = `${base}-${counter}`;
  return id;
}
