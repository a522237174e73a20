import { assembleJournal } from '#core/journal/days.js';

export const TRIAL_TABLES = ['Reintroduction', 'ReintroCheck'];

/** Every reintroduction with its checks, oldest first. */
export async function readTrials(store) {
  const records = {
    Reintroduction: await store.records('Reintroduction'),
    ReintroCheck: await store.records('ReintroCheck'),
  };
  return assembleJournal(records).reintroductions;
}
