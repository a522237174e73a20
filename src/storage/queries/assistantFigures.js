import { answerQuestion } from '#core/assistant/answer.js';
import { figuresText, hasFigures } from '#core/assistant/figures.js';
import { findingsAbout } from '#core/assistant/findings.js';
import { treatmentText, treatmentsAsked } from '#core/assistant/treatments.js';
import { createPacer } from '#core/backup/pacing.js';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { findPatternsAtPace, openingRange } from '#core/patterns/index.js';
import { figuresKey, readContext, revisionKey } from './assistant.js';
import { readFirstDate } from './journal.js';
import { readJournalForRange } from './patterns.js';
import { readAroundMedicine, readAroundPhase } from './phases.js';

/**
 * The server sees 14 days, so it can suggest a food that stands out in the longer journal. The device then answers
 * the question again without that food. Resolves to the topic of the answer that is shown.
 */
async function revise(store, { id, topic, text }, question, findings) {
  if (findingsAbout(topic.foodIds, findings).length === 0) return topic;
  const context = await readContext(store, question.locale);
  const answer = answerQuestion({ ...context, ...question, today: localDate() }, findings);
  const dropsFood = topic.foodIds.some((foodId) => !answer.topic.foodIds.includes(foodId));
  // A server of another release may have read the message differently, and its advice on help must stay.
  const namesHelp = (said) => said.includes('112');
  if (!dropsFood || answer.topic.kind !== topic.kind || namesHelp(text) !== namesHelp(answer.text)) return topic;
  await store.local.set(revisionKey(id), answer.text);
  return answer.topic;
}

async function fromInsights(store, reply, question) {
  const range = openingRange(await readFirstDate(store), localDate());
  const journal = await readJournalForRange(store, range);
  const patterns = await findPatternsAtPace(journal, range, createPacer());
  const topic = await revise(store, reply, question, patterns.findings);
  // The day asked about may lie before the range.
  const days = topic.date ? await store.days(shiftDate(topic.date, -1), topic.date) : [];
  return figuresText(topic, { journal: { ...journal, days }, range, patterns }, question.locale);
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
export async function addFigures(store, reply, message, locale, previousMessages = []) {
  const { id, topic } = reply;
  const text =
    topic?.kind === 'change'
      ? await fromTreatment(store, message, locale)
      : hasFigures(topic) && (await fromInsights(store, reply, { message, locale, previousMessages }));
  if (text) await store.local.set(figuresKey(id), text);
}
