import { useMemo, useSyncExternalStore } from 'react';
import { DAY_SOURCES, emptyDay } from '#core/journal/days.js';
import { earliestReaching } from '#core/journal/lasting.js';
import { TABLES } from '#core/schema/tables.js';
import { sharedLiveQuery } from '../liveQuery';
import { localTopic } from '../localValues';
import { useStore } from '../JournalProvider';

/**
 * What `read(store, ...args)` resolves to, kept current as `tables` change. It is undefined until read, also after
 * `args` change, so one day's data is never drawn under another's date. Components share a `read` declared outside them.
 * @param {import('../watchers').DateRange} [dates] If `read` looks only at these days, writes to others do not run it.
 */
export function useLive(read, tables, args, dates) {
  const store = useStore();
  const key = JSON.stringify([tables, args, dates]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the rest
  const query = useMemo(() => sharedLiveQuery(store, read, tables, args, dates), [store, key]);
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}

const READS = {
  records: (store, table, where) => store.records(table, where),
  days: (store, from, to) => store.days(from, to),
  day: async (store, date) => (await store.days(date, date))[0] ?? emptyDay(date),
  profile: async (store) => (await store.records('Profile'))[0] ?? {},
  local: (store, key) => store.local.get(key),
};

export function useRecords(table, where) {
  // A child shows only once its parent is there.
  const tables = [table, TABLES[table].parent?.table].filter(Boolean);
  return useLive(READS.records, tables, [table, where]);
}

// A symptom of an earlier day may last into these.
const withLeadIn = (from, to) => ({ from: from && earliestReaching(from), to });

export const useDays = (from, to) => useLive(READS.days, DAY_SOURCES, [from, to], withLeadIn(from, to));

export const useDay = (date) => useLive(READS.day, DAY_SOURCES, [date], withLeadIn(date, date));

export const useProfile = () => useLive(READS.profile, ['Profile']);

export const useLocal = (key) => useLive(READS.local, [localTopic(key)], [key]);
