import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeated, writtenJournal } from '../../test/support/writtenJournal.js';
import { catalogueFactor } from '../factors/index.js';
import { describeComparison, describeSuspect, findPatterns } from './index.js';

const day = (...had) => ({
  meals: { '13:00': ['rice', ...had.filter((thing) => thing !== 'alcohol')] },
  factors: { alcohol: had.includes('alcohol') },
});
const quiet = (count, ...had) => repeated(count, day(...had), day());
const bad = (count, ...had) => repeated(count, { ...day(...had), bad: '15:00' }, day());

function patternsIn(...spells) {
  const { journal, range } = writtenJournal(spells.flat(), { Factor: [catalogueFactor('alcohol')] });
  return findPatterns(journal, range);
}

function standingOut({ suspects, comparisons }) {
  const titles = (findings, describe) =>
    findings.filter(({ standsOut }) => standsOut).map((finding) => describe(finding, 'en').title);
  return [...titles(suspects, describeSuspect), ...titles(comparisons, describeComparison)];
}

test('the usual side dish of a trigger does not stand out, and says why', () => {
  const patterns = patternsIn(bad(10, 'tomato', 'pasta'), bad(4, 'tomato'), quiet(4, 'pasta'));
  assert.deepEqual(standingOut(patterns), ['Tomato']);
  assert.match(describeSuspect(patterns.suspects[1], 'en').sentence, /^Pasta: .* something else .* Could be chance\.$/);
});

test('nor does it when the trigger was never eaten without it', () => {
  assert.deepEqual(standingOut(patternsIn(bad(10, 'tomato', 'pasta'), quiet(6, 'pasta'))), ['Tomato']);
});

test('with too few days apart to tell, both foods are named as one finding', () => {
  const patterns = patternsIn(bad(8, 'tomato', 'pasta'), bad(1, 'tomato'), quiet(1, 'pasta'), bad(1));
  assert.deepEqual(standingOut(patterns), ['Tomato (often with Pasta)']);
});

test('two triggers both stand out, also when they often share a meal', () => {
  const patterns = patternsIn(bad(6, 'tomato', 'salami'), bad(5, 'tomato'), bad(4, 'salami'), quiet(5));
  assert.deepEqual(standingOut(patterns), ['Tomato', 'Salami']);
});

test('a factor clears the food that came with it, and a food clears the factor', () => {
  const together = bad(10, 'alcohol', 'salami');
  assert.deepEqual(standingOut(patternsIn(together, bad(4, 'alcohol'), quiet(4, 'salami'))), ['Alcohol']);

  const patterns = patternsIn(together, bad(4, 'salami'), quiet(4, 'alcohol'));
  assert.deepEqual(standingOut(patterns), ['Salami']);
  assert.equal(describeComparison(patterns.comparisons[0], 'en').verdict, 'Could be chance');
});

test('the period clears the chocolate that is craved around it, over all cycles', () => {
  const cycle = Array.from({ length: 28 }, (_, index) => ({
    ...day(...([1, 2, 3, 4, 15].includes(index) ? ['chocolate'] : [])),
    menstruating: index === 3,
    ...([1, 3, 5].includes(index) && { bad: '15:00' }),
  }));
  const patterns = patternsIn(repeated(6, ...cycle));
  assert.deepEqual([standingOut(patterns), patterns.suspects[0].bystander], [['Around your period'], true]);
});

test('a drink and its factor both stand out when they are the same thing', () => {
  assert.deepEqual(standingOut(patternsIn(bad(8, 'alcohol', 'red-wine'), quiet(4))), ['Red wine', 'Alcohol']);
});
