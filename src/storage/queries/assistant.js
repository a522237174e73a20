import { CONTEXT_DAYS, contextOf } from '#core/assistant/sharedFields.js';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { byField } from '#core/journal/days.js';

export const figuresKey = (replyId) => `assistantFigures/${replyId}`;
/** Of the text that this device shows in place of a reply's own. */
export const revisionKey = (replyId) => `assistantRevision/${replyId}`;

/** What a question or a menu scan carries. */
export async function readContext(store, locale) {
  const today = localDate();
  return contextOf(await store.journal({ from: shiftDate(today, 1 - CONTEXT_DAYS), to: today }), locale);
}

/** The latest `limit` messages, oldest first. */
export async function readThread(store, limit) {
  const latest = await store.query('SELECT id FROM ChatMessage ORDER BY createdAt DESC, id DESC LIMIT ?', [limit]);
  const messages = await store.records('ChatMessage', { id: latest.map(({ id }) => id) });
  return messages.sort(byField('createdAt'));
}
