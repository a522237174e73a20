import { figuresText, hasFigures } from '#core/assistant/figures.js';
import { createPacer } from '#core/backup/pacing.js';
import { localDate } from '#core/basics/dates.js';
import { findPatternsAtPace, openingRange } from '#core/patterns/index.js';
import { figuresKey } from './assistant.js';
import { readFirstDate } from './journal.js';
import { readJournalForRange } from './patterns.js';

/** Works out what the device adds to a reply, and keeps it among the values that never leave the device. */
export async function addFigures(store, { id, topic }, message, locale) {
  if (!hasFigures(topic)) return;
  const range = openingRange(await readFirstDate(store), localDate());
  const journal = await readJournalForRange(store, range);
  const patterns = await findPatternsAtPace(journal, range, createPacer());
  await store.local.set(
    figuresKey(id),
    figuresText({ ...topic, message }, { journal, range, patterns }, locale) || null,
  );
}
