import { useState } from 'react';

/** A fraction from 0 to 1 that redraws only when its whole percentage changes. */
export function useProgress() {
  const [percent, setPercent] = useState(0);
  return [percent / 100, (fraction) => setPercent(Math.floor(fraction * 100))];
}
