import { useEffect, useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { journalSearcher } from '#core/search/journalSearch.js';
import { useFormats } from '@/shared/hooks';
import { usePersonalFoods, useRecords, useStore } from '@/storage';
import { keepEveryDay } from '@/storage/queries/everyDay';

export const DAYS_A_PAGE = 30;

const LONGEST_STRETCH_MS = 25;
// It names nothing, so looking for it reads every text, and the first real query finds them read.
const WARM_UP = 'qqq';

/** Goes back through the journal, with pauses for typing and drawing. `onPage` gets the first page when it is full. */
async function scan(journal, findsOn, run, onPage) {
  const days = [];
  let pausedAt = Date.now();
  for (const month of await journal.months()) {
    if (run.isOver) break;
    const hadPage = days.length >= DAYS_A_PAGE;
    for (const day of await journal.daysIn(month)) {
      const finds = findsOn(day);
      if (finds.length > 0) days.push({ date: day.date, finds });
    }
    if (!hadPage && days.length >= DAYS_A_PAGE) onPage?.([...days]);
    if (Date.now() - pausedAt < LONGEST_STRETCH_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    pausedAt = Date.now();
  }
  return days;
}

/**
 * `{query, days, isComplete, respelt}` of the latest query that has an answer, kept current. `days` are `{date, finds}`,
 * newest first. `respelt` is the food that they were found for, if the query itself found none.
 */
export function useFoundDays(query) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const store = useStore();
  const personal = usePersonalFoods();
  const factors = useRecords('Factor');
  const [writes, noteWrite] = useReducer((count) => count + 1, 0);
  const journal = useMemo(() => keepEveryDay(store, noteWrite), [store]);
  useEffect(() => journal.forget, [journal]);
  const searcher = useMemo(
    () => personal && factors && journalSearcher({ ...personal, factors }, locale, t),
    [personal, factors, locale, t],
  );
  const [found, setFound] = useState(null);

  useEffect(() => {
    const run = { isOver: false };
    const show = (next) => run.isOver || setFound(next);
    // After an edit, the list stays whole until its successor is, and so keeps its scroll position.
    const showPage = (days) => show((shown) => (shown?.query === query ? shown : { query, days }));
    async function search() {
      if (!query) show(null);
      const days = await scan(journal, searcher.finderFor(query || WARM_UP), run, showPage);
      if (!query || run.isOver) return;
      const respelt = days.length === 0 ? searcher.respelt(query) : null;
      const guessed = respelt && (await scan(journal, searcher.finderFor(respelt), run));
      show({ query, days: guessed ?? days, respelt, isComplete: true });
    }
    if (searcher) search().catch((error) => store.isClosed() || show({ error }));
    return () => {
      run.isOver = true;
    };
  }, [store, journal, searcher, query, writes]);

  // A failed read must not pass for a journal without such a day.
  if (found?.error) throw found.error;
  return found;
}
