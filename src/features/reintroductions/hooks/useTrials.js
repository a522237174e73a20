import { assembleJournal } from '#core/journal/days.js';
import { useLive } from '@/storage';

async function readTrials(store) {
  const records = {
    Reintroduction: await store.records('Reintroduction'),
    ReintroCheck: await store.records('ReintroCheck'),
  };
  return assembleJournal(records).reintroductions;
}

/** Every reintroduction with its checks, or undefined until first read. */
export const useTrials = () => useLive(readTrials, ['Reintroduction', 'ReintroCheck']);
