import { verdictsByFood } from '#core/foods/index.js';
import { useLive } from '@/storage';

const NO_VERDICTS = new Map();

async function readTolerances(store) {
  const tolerances = (await store.records('Tolerance')).filter(({ verdict }) => verdict);
  return { tolerances, verdicts: verdictsByFood(tolerances) };
}

/** `{tolerances, verdicts}` without the cleared ones, or undefined until first read. */
export const useTolerances = () => useLive(readTolerances, ['Tolerance']);

/** Food id to the user's verdict. Empty until first read. */
export const useVerdicts = () => useTolerances()?.verdicts ?? NO_VERDICTS;
