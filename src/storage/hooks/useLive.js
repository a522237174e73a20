import { useMemo, useSyncExternalStore } from 'react';
import { DAY_TABLES, emptyDay } from '#core/days.js';
import { TABLES } from '#core/schema/tables.js';
import { createLiveQuery } from '../liveQuery';
import { localTopic } from '../localValues';
import { JOURNAL_TABLES } from '../records';
import { useStore } from '../JournalProvider';

/**
 * What `read(store)` resolves to, kept current as `tables` change. It is undefined at first, and again
 * whenever `deps` change, so one day's data is never drawn under another's date.
 * @param {import('../watchers').DateRange} [dates] If `read` looks only at these days, writes to others do not run it.
 */
export function useLive(read, tables, deps = [], dates = {}) {
  const store = useStore();
  const key = JSON.stringify([tables, dates]);
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- `deps` stands for `read`
  const query = useMemo(() => createLiveQuery(store, read, tables, dates), [store, key, ...deps]);
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}

export function useRecords(table, where) {
  // A child shows only once its parent is there.
  const tables = [table, TABLES[table].parent?.table].filter(Boolean);
  return useLive((store) => store.records(table, where), tables, [JSON.stringify(where)]);
}

export const useDays = (from, to) => useLive((store) => store.days(from, to), DAY_TABLES, [], { from, to });

export const useDay = (date) =>
  useLive(async (store) => (await store.days(date, date))[0] ?? emptyDay(date), DAY_TABLES, [], {
    from: date,
    to: date,
  });

export const useJournal = (from, to) =>
  useLive((store) => store.journal({ from, to }), JOURNAL_TABLES, [], { from, to });

export const useProfile = () => useLive(async (store) => (await store.records('Profile'))[0] ?? {}, ['Profile']);

export const useLocal = (key) => useLive((store) => store.local.get(key), [localTopic(key)]);
