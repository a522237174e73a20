import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { lookUpFood } from '#core/meals/lookUp.js';
import { useFormats } from '@/shared/hooks';
import { useLive } from '@/storage';
import { readUseCounts } from '@/storage/queries/meals';

const PAUSE_MS = 120;
const HABIT_MEALS = 300;

/** `typed` follows each key. `query` and what it has `found` follow once typing pauses, or at once when it is cleared. */
export function useFoodSearch(personal) {
  const { locale } = useFormats();
  const useCounts = useLive(readUseCounts, ['Meal', 'MealItem'], [HABIT_MEALS]);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const askSoon = useMemo(() => debounce(setQuery, PAUSE_MS), []);
  useEffect(() => askSoon.cancel, [askSoon]);

  function type(text) {
    setTyped(text);
    askSoon(text.trim());
    if (!text.trim()) askSoon.flush();
  }

  const found = useMemo(
    () => (query && personal ? lookUpFood(query, personal, { locale, useCounts }) : null),
    [query, personal, locale, useCounts],
  );
  return { typed, type, query, found };
}
