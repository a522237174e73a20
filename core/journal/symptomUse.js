// Today draws from this, so it reads no typed words. What does is in symptomChoices.js.
import { foldText } from '../language/typedInput.js';
import { EMERGENCY_SIGNS, SYMPTOM_TYPES } from '../schema/choices.js';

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
    if (EMERGENCY_SIGNS.includes(type) || (type === 'other' && !label)) continue;
    const key = symptomKey({ type, label });
    if (!byKey.has(key)) byKey.set(key, { key, type, label: type === 'other' ? label : null, uses: 0 });
    byKey.get(key).uses += uses;
  }
  const logged = new Set(symptomUse.map(symptomKey));
  for (const choice of byKey.values()) choice.wasLogged = logged.has(choice.key);
  return [...byKey.values()].sort((a, b) => b.uses - a.uses);
}
