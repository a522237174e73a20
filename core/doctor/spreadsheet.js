import { csvDocument } from '../basics/csv.js';
import { journalEntries } from './entries.js';
import { wordsFor } from './words.js';

const COLUMNS = ['date', 'time', 'kind', 'name', 'value', 'unit', 'details', 'note'];

/** One table in time order, as a spreadsheet set to `locale` expects it. @param {import('./facts.js').Facts} facts */
export function doctorCsv(facts, locale) {
  const words = wordsFor(locale, facts.factors, facts);
  const rows = journalEntries(facts, words).map((entry) => {
    const worded = {
      ...entry,
      kind: words.term(`kind.${entry.kind}`),
      unit: entry.unit && words.term(`unit.${entry.unit}`),
    };
    return COLUMNS.map((column) => worded[column]);
  });
  return csvDocument([COLUMNS.map((column) => words.term(`column.${column}`)), ...rows], locale);
}
