import { createPacer } from './pacing.js';

const PAGE_ROWS = 2000;
const OUTCOMES = ['added', 'updated', 'unchanged', 'deleted'];

/**
 * What restoring the rows would do, asked of the store page by page so that the app keeps drawing.
 * @returns {Promise<{added: number, updated: number, unchanged: number, deleted: number, addedByTable: Record<string, number>}>}
 */
export async function previewRestore(store, rows, onProgress = () => {}) {
  const preview = { added: 0, updated: 0, unchanged: 0, deleted: 0, addedByTable: {} };
  const pace = createPacer();
  for (let start = 0; start < rows.length; start += PAGE_ROWS) {
    onProgress(start / rows.length);
    const page = await store.previewMerge(rows.slice(start, start + PAGE_ROWS));
    for (const outcome of OUTCOMES) preview[outcome] += page[outcome];
    for (const [table, { added }] of Object.entries(page.tables)) {
      if (added > 0) preview.addedByTable[table] = (preview.addedByTable[table] ?? 0) + added;
    }
    await pace();
  }
  return preview;
}
