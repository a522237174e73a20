import { putRow } from '../sync/changes.js';

/** A null verdict clears the tolerance. @param {'manual' | 'reintroduction'} source */
export const toleranceChange = (foodId, verdict, source) =>
  putRow('Tolerance', { foodId, verdict, source, setAt: new Date().toISOString() });
