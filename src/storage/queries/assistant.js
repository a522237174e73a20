import { CONTEXT_DAYS, contextSchema } from '#core/assistant/context.js';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { byField } from '#core/journal/days.js';

/** What a question or a menu scan carries. The schema drops every field that the server has no use for. */
export async function readContext(store, locale) {
  const today = localDate();
  const { profile, tolerances, days } = await store.journal({ from: shiftDate(today, 1 - CONTEXT_DAYS), to: today });
  return contextSchema.parse({ locale, profile, tolerances, logs: days });
}

/** The latest `limit` messages, oldest first. */
export async function readThread(store, limit) {
  const latest = await store.query('SELECT id FROM ChatMessage ORDER BY createdAt DESC, id DESC LIMIT ?', [limit]);
  const messages = await store.records('ChatMessage', { id: latest.map(({ id }) => id) });
  return messages.sort(byField('createdAt'));
}
