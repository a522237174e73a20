import { useLive } from '@/storage';

const LISTS = { Meal: 'meals', Symptom: 'symptoms' };

async function readEntry(store, table, id) {
  const [record] = id ? await store.records(table, { id }) : [];
  if (!record) return null;
  const [day] = await store.days(record.dayLogId, record.dayLogId);
  return day?.[LISTS[table]].find((entry) => entry.id === id) ?? null;
}

/** A meal or symptom as it is stored now, or null. It is found by id, since another device may move it to another day. */
export const useStoredEntry = (table, id) => useLive(readEntry, ['Meal', 'MealItem', 'Symptom'], [table, id]);
