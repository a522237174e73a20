import { soundsLikeEmergency } from '../assistant/emergency.js';
import { isNameOf } from '../language/termNames.js';
import { foldText } from '../language/typedInput.js';
import { EMERGENCY_SIGNS, SYMPTOM_TYPES } from '../schema/choices.js';

export const isEmergencySign = ({ type }) => EMERGENCY_SIGNS.includes(type);

/** A frightened person may type a sign as an "other" without seeing its chip. */
export const needsUrgentCare = (symptom) => isEmergencySign(symptom) || soundsLikeEmergency(symptom.label ?? '');

/** An "other" with a listed symptom's name, in any of the app's languages, is that symptom. */
export function storedKindOf({ type, label }) {
  const name = (type === 'other' && label?.trim()) || null;
  const listed = name && SYMPTOM_TYPES.find((key) => isNameOf('symptom', key, name));
  return listed ? { type: listed, label: null } : { type, label: name };
}

/** Each named "other" is a symptom of its own. */
export const symptomKey = ({ type, label }) => (type === 'other' ? `other:${foldText(label ?? '')}` : type);

/**
 * The everyday symptoms and the user's own named ones, the most frequent first.
 * Emergency signs are left out: they keep a fixed place, where a frightened person can find them.
 * @param {{type: string, label: string | null, uses: number}[]} symptomUse
 */
export function symptomChoices(symptomUse) {
  const listed = SYMPTOM_TYPES.map((type) => ({ type, label: null, uses: 0 }));
  const byKey = new Map();
  for (const { type, label, uses } of [...listed, ...symptomUse]) {
    if (isEmergencySign({ type }) || (type === 'other' && !label)) continue;
    const key = symptomKey({ type, label });
    if (!byKey.has(key)) byKey.set(key, { key, type, label: type === 'other' ? label : null, uses: 0 });
    byKey.get(key).uses += uses;
  }
  return [...byKey.values()].sort((a, b) => b.uses - a.uses);
}
