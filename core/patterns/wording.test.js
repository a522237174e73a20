import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeComparison, describeSuspect } from './index.js';

const SUSPECT = {
  items: [{ foodId: 'tomato' }],
  beforeBad: 5,
  badDays: 6,
  beforeOther: 4,
  otherDays: 22,
  standsOut: false,
};
const COFFEE = {
  kind: 'factor',
  factor: { id: 'coffee', name: 'Coffee' },
  lag: 0,
  badWith: 1,
  daysWith: 1,
  badWithout: 0,
  daysWithout: 3,
  verdict: 'needsMore',
  missing: { daysWith: 4, daysWithout: 1, badDays: 2 },
};

test('a food is told in counts, in each language', () => {
  const counts = (locale) => describeSuspect(SUSPECT, locale).counts;
  assert.equal(counts('en'), 'Eaten before 5 of 6 bad days and 4 of 22 other days.');
  assert.equal(counts('ro'), 'Apare înainte de 5 din 6 zile proaste și de 4 din alte 22 de zile.');
  assert.equal(counts('de-AT'), 'Gegessen vor 5 von 6 schlechten Tagen und vor 4 von 22 anderen Tagen.');
});

test("the user's own words stay as typed, even when they look like a placeholder", () => {
  const items = [{ freeText: '{{others}} <b>' }, { freeText: '$t(nextDay) $&' }];
  const title = '{{others}} <b> (often with $t(nextDay) $&)';
  assert.equal(describeSuspect({ ...SUSPECT, items }, 'en').sentence.slice(0, title.length), title);
});

test('a thin comparison says what it still needs', () => {
  assert.equal(
    describeComparison(COFFEE, 'en').meaning,
    'A comparison needs 4 more days with it and 1 more day without it.',
  );
  const noBadDays = { ...COFFEE, missing: { daysWith: 0, daysWithout: 0, badDays: 2 } };
  assert.match(describeComparison(noBadDays, 'en').meaning, /too few bad days/);
});

test('a comparison by amount names the amount and the day', () => {
  const { title, counts } = describeComparison({ ...COFFEE, lag: 1, atLeast: 2.5 }, 'de');
  assert.equal(title, 'Kaffee, am Tag danach');
  assert.equal(counts, 'Starke Symptome am Tag nach 1 von 1 Tag mit 2,5 oder mehr und nach 0 von 3 Tagen mit weniger.');
});
