import { useEffect } from 'react';

const AFTER_START_MS = 500;

export const loadMealEditor = () => import('../screens/MealEditor').then((m) => m.MealEditor);

/** The editor brings the food list and the reader, so it is fetched once Today is drawn and before it is asked for. */
export function useMealEditorReady() {
  useEffect(() => {
    // A failure is shown if it recurs when the editor is opened.
    const timer = setTimeout(() => loadMealEditor().catch(() => {}), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
}
