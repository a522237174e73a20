import { csvDocument } from '../basics/csv.js';
import { treatmentEntries } from './csv/treatmentEntries.js';
import { journalEntries } from './entries.js';
import { wordsFor } from './words.js';

const COLUMNS = ['date', 'time', 'kind', 'name', 'value', 'unit', 'details', 'note'];
const DATE_AND_TIME = [0, 1];

/** One table in time order, as a spreadsheet set to `locale` expects it. @param {import('./facts.js').Facts} facts */
export function doctorCsv(facts, locale) {
  const words = wordsFor(locale, facts.factors, facts);
  const entries = [...treatmentEntries(facts, words), ...journalEntries(facts, words)];
  entries.sort((a, b) => (a.date > b.date) - (a.date < b.date));
  const rows = entries.map((entry) => {
    const worded = {
      ...entry,
      kind: words.term(`kind.${entry.kind}`),
      unit: entry.unit ? words.term(`unit.${entry.unit}`) : entry.typedUnit,
    };
    return COLUMNS.map((column) => worded[column]);
  });
  return csvDocument([COLUMNS.map((column) => words.term(`column.${column}`)), ...rows], locale, DATE_AND_TIME);
}
