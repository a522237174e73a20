import { useFormats } from '@/shared/hooks';
import { laterCode } from '@/shared/laterCode';
import { readPersonalFoods } from '../queries/meals';
import { useLive } from './useLive';

async function readWithRater(store, locale, wanted) {
  if (!wanted) return undefined;
  // It brings the food list and the reader, which Today is drawn without.
  const [{ personalRater }, records] = await Promise.all([laterCode(), readPersonalFoods(store)]);
  return { ...records, ...personalRater(records, locale) };
}

/** `{ownFoods, tolerances}` with the `own`, `read` and `rate` of `personalRater`. Undefined until read, or while not `wanted`. */
export function usePersonalFoods(wanted = true) {
  const { locale } = useFormats();
  return useLive(readWithRater, ['OwnFood', 'Correction', 'Tolerance', 'Profile'], [locale, wanted]);
}
