import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doctorCsv } from '#core/doctor/index.js';
import { assembleJournal } from '#core/journal/days.js';
import { findPatterns } from '#core/patterns/index.js';
import { dayAt, firstDays, handwritten, offsets } from './support/doctor/handwritten.js';
import { factsOf, summaryHtml } from './support/doctor/summaries.js';

const listed = (...ids) => ids.map((foodId) => ({ foodId }));

/** The ids of what stands out, where a headache follows each lunch that `culpritOn` gives. */
function findingsWhere(culpritOn, write) {
  const journal = handwritten({ locale: 'en' });
  write(journal);
  for (const day of offsets(84)) {
    const culprit = [0, 3, 7].includes(day % 11) && culpritOn(day);
    journal.meal(day, '12:30', culprit ? [{ freeText: culprit }] : ['rice', 'carrot']);
    journal.meal(day, '19:00', ['potato']);
    if (culprit) journal.symptom(day, 'headache', 4, '13:30');
    else journal.log(day, { noSymptoms: true });
  }
  const { findings } = findPatterns(assembleJournal(journal.records), firstDays(84));
  return findings.map(({ subject }) => subject.food.foodId ?? subject.food.freeText);
}

test('patterns find a food inside a dish and a corrected text, and an own food by its name', () => {
  const hidden = ({ add }) => {
    add('OwnFood', { ownId: 'own:a', name: 'Red bowl', ingredients: listed('rice', 'tomato') });
    add('Correction', { text: 'zorblax', foodIds: ['tomato', 'carrot'] });
  };
  assert.deepEqual(
    findingsWhere((day) => (day % 2 ? 'Red bowl' : 'Zorblax'), hidden),
    ['tomato'],
  );

  const shake = ({ add }) => add('OwnFood', { ownId: 'own:b', name: 'Morning mix', formerNames: ['Zorblax'] });
  assert.deepEqual(
    findingsWhere((day) => (day % 2 ? 'Morning mix' : 'zorblax'), shake),
    ['Morning mix'],
  );
});

test('the doctor reads a dish by name and as it was eaten, without what a switch hides', () => {
  const { add, meal, records } = handwritten({ locale: 'en' });
  add('OwnFood', { ownId: 'own:a', name: 'Sunday pot', ingredients: listed('lamb') });
  add('OwnFood', { ownId: 'own:wine-punch', name: 'My wine punch' });
  for (const foodId of ['own:a', 'own:wine-punch'])
    add('Tolerance', { foodId, verdict: 'reaction', setAt: `${dayAt(0)}T10:00:00Z` });
  meal(1, '12:00', [
    { freeText: 'Sunday pot', recipes: [{ ownId: 'own:a', ingredients: listed('beef', 'red-wine') }] },
  ]);

  const all = { range: firstDays(7) };
  assert.match(doctorCsv(factsOf(records, all), 'en'), /Sunday pot \(Beef, Red wine\)/);
  assert.match(summaryHtml(records, all), /My wine punch.*Sunday pot/s);
  const discreet = { ...all, include: { alcohol: false } };
  assert.match(doctorCsv(factsOf(records, discreet), 'en'), /Sunday pot \(Beef\)/);
  assert.doesNotMatch(summaryHtml(records, discreet), /wine/i);
});
