import { useEffect, useState } from 'react';
import { EMERGENCY_SIGNS } from '#core/schema/choices.js';
import { laterCode } from '@/shared/laterCode';

/** Whether any of the symptoms calls for the advice. The word lists are fetched only for one that has a typed name. */
export function useNeedsUrgentCare(symptoms) {
  const [reader, setReader] = useState(null);
  const hasTypedName = symptoms.some(({ label }) => label);
  useEffect(() => {
    // Without them the card still works, and the editor has given the advice when the name was typed.
    if (hasTypedName) laterCode().then(setReader, () => {});
  }, [hasTypedName]);
  return symptoms.some((symptom) => EMERGENCY_SIGNS.includes(symptom.type) || reader?.needsUrgentCare(symptom));
}
