import { assembleJournal } from '#core/journal/days.js';
import { checkInsOf } from '#core/reintroductions/checkIns.js';

export const TRIAL_TABLES = ['Reintroduction', 'ReintroCheck'];

/** Every reintroduction with its checks, oldest first. */
export async function readTrials(store) {
  const records = {
    Reintroduction: await store.records('Reintroduction'),
    ReintroCheck: await store.records('ReintroCheck'),
  };
  return assembleJournal(records).reintroductions;
}

/** The days that a search has found, together with the check-ins of these foods' tests. Newest day first. */
export async function withCheckIns(store, foundDays, foodIds) {
  const byDate = new Map(foundDays.map(({ date, entries }) => [date, entries]));
  const trials = (await readTrials(store)).filter(({ foodId }) => foodIds.includes(foodId));
  for (const checkIn of trials.flatMap(checkInsOf)) {
    byDate.set(checkIn.date, [...(byDate.get(checkIn.date) ?? []), checkIn]);
  }
  return [...byDate.keys()]
    .sort()
    .reverse()
    .map((date) => ({ date, entries: byDate.get(date) }));
}
