import { symptomsOn } from '../journal/lasting.js';
import { listedTypeOf } from '../journal/symptomChoices.js';

export const BODY_SYSTEMS = {
  skin: ['flushing', 'itching', 'hives', 'rash', 'faceSwelling'],
  gut: ['bloating', 'diarrhoea', 'nausea', 'vomiting', 'abdominalPain', 'reflux'],
  airway: ['congestion', 'sneezing', 'cough', 'wheezing', 'breathingTrouble', 'throatSwelling'],
  circulation: ['palpitations', 'dizziness', 'fainting', 'chestPain'],
  general: ['headache', 'migraine', 'fatigue', 'brainFog', 'jointPain', 'anxiety', 'insomnia', 'other'],
};

const SYSTEM_OF_TYPE = new Map(
  Object.entries(BODY_SYSTEMS).flatMap(([system, types]) => types.map((type) => [type, system])),
);

export const systemOf = (symptom) => SYSTEM_OF_TYPE.get(listedTypeOf(symptom)) ?? 'general';

/**
 * Gathers the symptoms that share a key, the most frequent first.
 * @returns {{key: string, example: object, worstByDate: Map<string, number>}[]}
 */
export function symptomsBy(keyOf, days) {
  const groups = new Map();
  for (const day of days) {
    const { date } = day;
    for (const symptom of symptomsOn(day)) {
      const key = keyOf(symptom);
      if (!groups.has(key)) groups.set(key, { key, example: symptom, worstByDate: new Map() });
      const { worstByDate } = groups.get(key);
      worstByDate.set(date, Math.max(worstByDate.get(date) ?? 0, symptom.intensity));
    }
  }
  return [...groups.values()].sort((a, b) => b.worstByDate.size - a.worstByDate.size);
}
