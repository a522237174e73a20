import { expect } from '@playwright/test';
import english from '../../src/shared/copy/en.js';

const SHORTEST_PHRASE = 4;
// Left over from a missing translation: "meal.add", "terms:yes", a placeholder, or a value that was not there.
const RAW_KEY = /\b[a-z]\w{2,}[.:][a-z]\w{2,}\b|\{\{|\bundefined\b|\bNaN\b/g;

const textsOf = (copy) => (typeof copy === 'string' ? [copy] : Object.values(copy).flatMap(textsOf));

/** Asserts that the page shows and speaks no English from the app's wording that `translated` lacks, and no raw key. */
export async function expectOnlyLanguageOf(translated, page) {
  const own = textsOf(translated).join('\n');
  const phrases = textsOf(english)
    .flatMap((text) => text.split(/\{\{.*?\}\}/))
    .map((phrase) => phrase.replace(/^\P{L}+|\P{L}+$/gu, ''))
    .filter((phrase) => phrase.length >= SHORTEST_PHRASE && !own.includes(phrase));

  async function foreignWords() {
    const shown = await page.locator('body').ariaSnapshot();
    const words = ` ${shown.replace(/^\s*- '?\/?\w+|\[[\w=]+\]/gm, '').replace(/\P{L}+/gu, ' ')} `;
    const isShown = (phrase) => words.includes(` ${phrase.replace(/\P{L}+/gu, ' ')} `);
    return [...phrases.filter(isShown), ...(shown.match(RAW_KEY) ?? [])];
  }
  await expect.poll(foreignWords).toEqual([]);
}
