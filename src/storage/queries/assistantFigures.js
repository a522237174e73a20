import { figuresText, hasFigures } from '#core/assistant/figures.js';
import { treatmentText, treatmentsAsked } from '#core/assistant/treatments.js';
import { createPacer } from '#core/backup/pacing.js';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { findPatternsAtPace, openingRange } from '#core/patterns/index.js';
import { figuresKey } from './assistant.js';
import { readFirstDate } from './journal.js';
import { readJournalForRange } from './patterns.js';
import { readAroundMedicine, readAroundPhase } from './phases.js';

async function fromInsights(store, topic, locale) {
  const range = openingRange(await readFirstDate(store), localDate());
  const journal = await readJournalForRange(store, range);
  const patterns = await findPatternsAtPace(journal, range, createPacer());
  // The day asked about may lie before the range.
  const days = topic.date ? await store.days(shiftDate(topic.date, -1), topic.date) : [];
  return figuresText(topic, { journal: { ...journal, days }, range, patterns }, locale);
}

async function fromTreatment(store, message, locale) {
  const today = localDate();
  const { phases, factors } = treatmentsAsked(message, await store.journal({ from: today, to: today }), today, locale);
  const reads = await Promise.all([
    ...phases.map(async (phase) => ({ id: phase.id, ...(await readAroundPhase(store, phase, today)) })),
    ...factors.map(async ({ id }) => ({ id, ...(await readAroundMedicine(store, id, today)) })),
  ]);
  return treatmentText(reads, today, locale);
}

/** Works out what the device adds to a reply, and keeps it among the values that never leave the device. */
export async function addFigures(store, { id, topic }, message, locale) {
  const text =
    topic?.kind === 'change'
      ? await fromTreatment(store, message, locale)
      : hasFigures(topic) && (await fromInsights(store, topic, locale));
  if (text) await store.local.set(figuresKey(id), text);
}
