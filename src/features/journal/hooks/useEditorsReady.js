import { useEffect } from 'react';
import { laterCode } from '@/shared/laterCode';

const AFTER_START_MS = 500;

/** The editors bring the word lists, so they are fetched once Today is drawn and before they are asked for. */
export function useEditorsReady() {
  useEffect(() => {
    // A failure is shown if it recurs when an editor is opened.
    const timer = setTimeout(
      () =>
        laterCode().then(
          (code) => [code.SymptomEditor, code.DayEditor],
          () => {},
        ),
      AFTER_START_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
