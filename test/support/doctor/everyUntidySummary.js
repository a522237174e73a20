import { test } from 'node:test';
import { sectionsIn, summaryHtml } from './summaries.js';
import { untidyJournal } from './untidyJournal.js';

const summaries = Array.from({ length: Number(process.env.SUMMARY_SEEDS ?? 40) }, (_, index) => {
  const { records, ...dates } = untidyJournal(index + 1);
  const html = summaryHtml(records, { ...dates, dietitian: true });
  // Where page one cut a section short, the last of that title is the whole one.
  const section = (title) => sectionsIn(html, title).at(-1) ?? { text: '', paragraphs: [], rows: [] };
  return { seed: index + 1, records, html, section, ...dates };
});

/** A test that `check` holds for the summary of each seed's journal. */
export const forEverySummary = (name, check) =>
  test(name, () => {
    for (const summary of summaries) {
      try {
        check(summary);
      } catch (cause) {
        throw new Error(`Seed ${summary.seed}: ${cause.message}`, { cause });
      }
    }
  });
