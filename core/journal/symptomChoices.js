import { soundsLikeEmergency } from '../assistant/emergency.js';
import { readSymptoms } from '../language/health.js';
import { foldText } from '../language/typedInput.js';
import { EMERGENCY_SIGNS, SYMPTOM_TYPES } from '../schema/choices.js';

const MOST_REMEMBERED = 500;
const readings = new Map();

/** A long journal asks about the same few names thousands of times. */
function readingOf({ type, label }) {
  if (type !== 'other' || !label) return { types: [type], whole: true };
  if (readings.size >= MOST_REMEMBERED) readings.clear();
  if (!readings.has(label)) readings.set(label, readSymptoms(label));
  return readings.get(label);
}

/** The listed symptom that an "other" names in people's words, such as "tummy ache", or else its own type. */
export function listedTypeOf(symptom) {
  const { types, whole } = readingOf(symptom);
  return whole && types.length === 1 && SYMPTOM_TYPES.includes(types[0]) ? types[0] : symptom.type;
}

/** A frightened person may type a sign as an "other" without seeing its chip. */
export const isEmergencySign = (symptom) =>
  readingOf(symptom).types.some((type) => type === 'otherEmergency' || EMERGENCY_SIGNS.includes(type));

/** A name that is not plainly one symptom brings the advice if it so much as sounds like an emergency. */
export function needsUrgentCare(symptom) {
  const { types, whole } = readingOf(symptom);
  return isEmergencySign(symptom) || (!(whole && types.length === 1) && soundsLikeEmergency(symptom.label));
}

export function storedKindOf(symptom) {
  const type = listedTypeOf(symptom);
  return { type, label: (type === 'other' && symptom.label?.trim()) || null };
}

const MOST_MATCHES = 4;

/** The choices that a name being typed may mean: by what it says in people's words, then by how their names begin. */
export function symptomsMatching(typed, choices, nameOf) {
  const begun = foldText(typed);
  if (begun.length < 2) return [];
  const { types } = readSymptoms(typed);
  const meant = choices.filter(({ type }) => type !== 'other' && types.includes(type));
  const begin = choices.filter((choice) => ` ${foldText(nameOf(choice))}`.includes(` ${begun}`));
  return [...new Set([...meant, ...begin])].slice(0, MOST_MATCHES);
}
