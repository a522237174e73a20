import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoJournal } from '../../scripts/lib/demoJournal.js';
import { FOOD_CAUSES, NO_CAUSE, simulatedPerson } from '../../test/support/people/index.js';
import { judge } from '../../test/support/people/judging.js';
import { datesBetween } from '../basics/dates.js';
import { assembleJournal } from '../journal/days.js';
import { findPatterns, openingRange } from './index.js';

// A small sample with wide bounds, to catch a broken engine. `npm run bench patterns` measures it.
const judged = (kinds) =>
  Object.values(kinds).flatMap((kind, index) =>
    Array.from({ length: 8 }, (_, seed) => {
      const person = simulatedPerson(kind, { seed: 100 * index + seed, dayCount: 90 });
      return judge(findPatterns(person.journal, person.range), person);
    }),
  );
const shareOf = (results, holds) => results.filter(holds).length / results.length;

test('by day 90 most causes are named, and few journals blame something innocent', () => {
  const withCause = judged(FOOD_CAUSES);
  assert.ok(shareOf(withCause, ({ named }) => named) >= 0.8);
  assert.ok(shareOf([...withCause, ...judged(NO_CAUSE)], ({ innocent }) => innocent.length > 0) <= 0.09);
});

test('the demo names tomato and nothing else, on whichever weekday it is made', () => {
  for (const today of datesBetween('2026-03-02', '2026-03-08')) {
    const journal = assembleJournal(demoJournal(today));
    const { findings, tolerated } = findPatterns(journal, openingRange(journal.days[0].date, today));
    assert.deepEqual([findings.map(({ subjects }) => subjects), tolerated.length > 0], [[['tomato']], true], today);
  }
});
