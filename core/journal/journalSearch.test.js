import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTranslator } from '../wording/translator.js';
import { wantedFor } from './journalSearch.js';

const translatorFor = createTranslator({ en: {}, ro: {}, de: {} });
const wanted = (query, locale = 'en', typed = {}) =>
  wantedFor(query, { foods: [], symptoms: [], ...typed }, locale, translatorFor(locale));

test('a search for a symptom finds no food that only sounds like it', () => {
  assert.deepEqual([wanted('pain').foodIds, wanted('pain').types], [[], ['abdominalPain', 'jointPain', 'chestPain']]);
  assert.deepEqual([wanted('Hives').foodIds, wanted('Hives').types], [[], ['hives']]);
});

test('a food is found by its name in the language of the app, inside a word too', () => {
  assert.deepEqual(wanted('beer').foodIds, ['alcohol-free-beer', 'beer', 'pork-knuckle']);
  assert.ok(wanted('Wein', 'de').foodIds.includes('red-wine'));
  assert.ok(!wanted('Eis', 'de').foodIds.includes('bread'));
});

test('a typing error or another language is tried when nothing else fits', () => {
  assert.equal(wanted('zuchini').foodIds[0], 'zucchini');
  assert.equal(wanted('Kartoffel').foodIds[0], 'potato');
});

const typedFoods = (...texts) => ({ foods: texts.map((freeText) => ({ freeText })) });

test('a food finds its dishes, its kinds and the texts that hold it', () => {
  for (const [query, locale, ids] of [
    ['tomatoes', 'en', 'tomato tomato-paste ketchup pizza spaghetti-bolognese tomato-pasta'],
    ['fish', 'en', 'trout smoked-salmon tuna-salad sushi'],
    ['Käse', 'de', 'cheese parmesan mozzarella pizza'],
    ['brânza', 'ro', 'telemea cheese-pie'],
  ]) {
    const { foodIds } = wanted(query, locale);
    assert.deepEqual(
      ids.split(' ').filter((id) => !foodIds.includes(id)),
      [],
      query,
    );
  }
  const typed = typedFoods('Heinz Ketchup', 'pizza without tomato', 'jam sandwich', 'chopped tomato');
  assert.deepEqual(wanted('tomatoes', 'en', typed).freeTexts, ['Heinz Ketchup', 'chopped tomato']);
});

test('a word that is a food finds nothing that only has its letters', () => {
  assert.deepEqual(
    wanted('Wein', 'de').foodIds.filter((id) => ['pork', 'pork-roast', 'grapes'].includes(id)),
    [],
  );
  assert.deepEqual(wanted('Wein', 'de', typedFoods('Schweinenacken', 'kernlose Weintrauben')).freeTexts, []);
  assert.deepEqual(wanted('Ei', 'de').types, []);
  assert.deepEqual(
    wanted('ham').foodIds.filter((id) => ['chamomile-tea', 'burger', 'champagne'].includes(id)),
    [],
  );
});

test('a symptom is found in any words, also where it was stored under the user’s own', () => {
  const symptoms = ['pounding head', 'Ringing ears'].map((label) => ({ type: 'other', label }));
  for (const [query, locale] of [
    ['headaches', 'en'],
    ['Kopfweh', 'de'],
    ['dureri de cap', 'ro'],
  ]) {
    const { types, labels } = wanted(query, locale, { symptoms });
    assert.deepEqual([types, labels], [['headache'], ['pounding head']], query);
  }
  assert.deepEqual(wanted('diarrhea').types, ['diarrhoea']);
  assert.deepEqual(wanted('ear', 'en', { symptoms }).labels, ['Ringing ears']);
});

test('medicines are found by name and class, and notes by their words', () => {
  const factors = [
    { id: 'a', name: 'Cetirizine 10 mg', kind: 'medicine' },
    { id: 'b', name: 'Sauna', kind: 'yesNo' },
  ];
  assert.deepEqual(wanted('cetiri', 'en', { factors }).factorIds, ['a']);
  assert.deepEqual(wanted('antihistamines', 'en', { factors }).factorIds, ['a']);
  const notes = ['At Ana’s wedding', 'Birmingham', 'ham was off'];
  assert.deepEqual(wanted('Weddings', 'en', { notes }).notes, ['At Ana’s wedding']);
  assert.deepEqual(wanted('ham', 'en', { notes }).notes, ['ham was off']);
});
