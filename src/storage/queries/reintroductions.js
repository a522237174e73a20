import { assembleJournal } from '#core/journal/days.js';

export const TRIAL_TABLES = ['Reintroduction', 'ReintroCheck'];

/** Every reintroduction with its checks, oldest first. */
export async function readTrials(store) {
  const [Reintroduction, ReintroCheck] = await Promise.all(TRIAL_TABLES.map((table) => store.records(table)));
  return assembleJournal({ Reintroduction, ReintroCheck }).reintroductions;
}
