import { useMemo } from 'react';
import { allergensOf, itemReader, rateReading } from '#core/foods/index.js';
import { useFormats } from '@/shared/hooks';
import { useProfile } from '@/storage';
import { useTolerances } from './useTolerances';

/** A function from a meal item, listed or typed, to its `rateReading` for this user. Undefined until that is known. */
export function useItemRating() {
  const { locale } = useFormats();
  const verdicts = useTolerances()?.verdicts;
  const allergies = useProfile()?.allergies;
  return useMemo(() => {
    if (!verdicts) return undefined;
    const read = itemReader(locale);
    const user = { verdicts, allergens: allergensOf({ allergies }, locale) };
    return (item) => rateReading(read(item), user);
  }, [locale, verdicts, allergies]);
}
