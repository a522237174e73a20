import { useEffect } from 'react';

const AFTER_START_MS = 500;

export const loadSymptomEditor = () => import('../screens/SymptomEditor').then((m) => m.SymptomEditor);
export const loadDayEditor = () => import('../screens/DayEditor').then((m) => m.DayEditor);

/** The editors bring the word lists and Zod, so they are fetched once Today is drawn and before they are asked for. */
export function useEditorsReady() {
  useEffect(() => {
    // A failure is shown if it recurs when an editor is opened.
    const timer = setTimeout(() => Promise.allSettled([loadSymptomEditor(), loadDayEditor()]), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
}
