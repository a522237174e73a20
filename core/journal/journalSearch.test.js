import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTranslator } from '../wording/translator.js';
import { wantedFor } from './journalSearch.js';

const translatorFor = createTranslator({ en: {}, ro: {}, de: {} });
const wanted = (query, locale = 'en') => wantedFor(query, { foods: [], symptoms: [] }, locale, translatorFor(locale));

test('a search for a symptom finds no food that only sounds like it', () => {
  assert.deepEqual(wanted('pain'), { foodIds: [], freeTexts: [], types: ['abdominalPain'], labels: [] });
  assert.deepEqual(wanted('Hives'), { foodIds: [], freeTexts: [], types: ['hives'], labels: [] });
});

test('a food is found by its name in the language of the app, inside a word too', () => {
  assert.deepEqual(wanted('beer').foodIds, ['beer', 'alcohol-free-beer']);
  assert.ok(wanted('Wein', 'de').foodIds.includes('red-wine'));
  assert.ok(!wanted('Eis', 'de').foodIds.includes('bread'));
});

test('a typing error or another language is tried when nothing else fits', () => {
  assert.equal(wanted('zuchini').foodIds[0], 'zucchini');
  assert.equal(wanted('Kartoffel').foodIds[0], 'potato');
});
