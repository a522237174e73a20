import { useRecords } from '@/storage';

/** `factors` is undefined until loaded. After that, no `factor` means this device has none with that id. */
export function useFactor(factorId) {
  const factors = useRecords('Factor');
  return { factors, factor: factors?.find(({ id }) => id === factorId) };
}
