import assert from 'node:assert/strict';
import { test } from 'node:test';
import { journalWithSymptoms, patternsIn, plainDay, reactionAfter, spread } from '../../test/support/patternDays.js';
import { repeated } from '../../test/support/writtenJournal.js';
import { shiftDate } from '../basics/dates.js';
import { catalogueFactor } from '../factors/index.js';
import { findPatterns } from './index.js';

const often = (...foods) =>
  spread(5, [...repeated(3, plainDay(...foods)), reactionAfter(), ...repeated(3, plainDay())]);
const idsOf = ({ tolerated }) => tolerated.map(({ subject }) => subject.id).sort();
const toleratedIn = (days, more) => idsOf(patternsIn(days, more));
const signAfter = (food, type = 'throatSwelling', label) => [
  plainDay(food),
  { symptoms: [{ type, label, intensity: 2, onset: '12:00' }] },
];

test('an avoid- or moderate-rated food looks tolerated once it was eaten often without more reactions', () => {
  assert.deepEqual(toleratedIn(often('banana', 'pear', 'apple')), ['banana', 'pear']);
  assert.deepEqual(toleratedIn(spread(7, plainDay('banana'))), []);
});

test('an ingredient that only a usual recipe speaks for does not', () => {
  assert.deepEqual(toleratedIn(often('pumpkin-soup', 'croissant')), ['croissant', 'pumpkin-soup']);
});

test('a trigger does not, nor a dish that holds it, nor a food that a daily symptom follows', () => {
  assert.deepEqual(toleratedIn([...spread(30, reactionAfter('tomato')), ...spread(9, plainDay('tomato-juice'))]), []);
  const daily = (...foods) => ({ ...plainDay(...foods), symptoms: [{ type: 'hives', intensity: 3, onset: '14:00' }] });
  assert.deepEqual(toleratedIn(repeated(30, daily('banana'))), []);
});

test('it is said when DAO or an antihistamine was mostly taken with it', () => {
  const Factor = ['daoSupplement', 'antihistamine'].map(catalogueFactor);
  const takenWith = (doses) =>
    patternsIn(
      often('banana').map((day) => ({ ...day, doses })),
      { Factor },
    ).tolerated[0].takenWith;
  assert.deepEqual(takenWith({ daoSupplement: '12:45' }), ['dao']);
  assert.deepEqual(takenWith({ daoSupplement: '18:45', antihistamine: '22:00' }), ['antihistamine']);
  assert.deepEqual(takenWith({}), []);
});

test('never an allergy’s family, a food marked as a reaction or failed in a test, or a dish that holds one', () => {
  const days = often('walnut', 'guacamole');
  const isAmong = (id, more) => toleratedIn(days, more).includes(id);
  assert.deepEqual([isAmong('walnut'), isAmong('guacamole')], [true, true]);
  assert.equal(isAmong('walnut', { Profile: [{ allergies: 'peanuts' }] }), false);
  assert.equal(isAmong('guacamole', { Profile: [{ allergies: 'Avocado' }] }), false);
  assert.equal(isAmong('guacamole', { Tolerance: [{ foodId: 'lime', verdict: 'reaction' }] }), false);
  const stoppedTest = {
    Reintroduction: [{ id: 'test', foodId: 'walnut', status: 'abandoned' }],
    ReintroCheck: [{ reintroductionId: 'test', ate: true, reaction: 5 }],
  };
  assert.equal(isAmong('walnut', stoppedTest), false);
});

test('never a food eaten in the 24 hours before an emergency sign, also one from before the range', () => {
  function toleratedAfter(earlier) {
    const { journal, range } = journalWithSymptoms([...earlier, ...repeated(98, null), ...often('walnut', 'banana')]);
    return idsOf(findPatterns(journal, { ...range, from: shiftDate(range.from, 100) }));
  }
  assert.deepEqual(toleratedAfter(signAfter('walnut', 'itching')), ['banana', 'walnut']);
  assert.deepEqual(toleratedAfter(signAfter('walnut')), ['banana']);
  assert.deepEqual(toleratedAfter(signAfter('baklava', 'other', 'swollen tongue')), ['banana']);
});

const dropped = [...often('banana'), ...repeated(15, plainDay())];
const suggestedIn = (days, more) => patternsIn(days, more).nextToTest?.foodId;

test('the next food to test is one that was dropped without reason, or else a gentle one', () => {
  assert.equal(suggestedIn(dropped), 'banana');
  assert.equal(suggestedIn(dropped, { Tolerance: [{ foodId: 'banana', verdict: 'moderate' }] }), 'green-beans');
  assert.equal(suggestedIn(dropped, { Profile: [{ allergies: 'banana, green beans' }] }), 'pear');
  assert.equal(suggestedIn([...signAfter('banana'), ...dropped]), 'green-beans');
  assert.equal(suggestedIn([...spread(9, reactionAfter('banana')), ...repeated(15, plainDay())]), 'green-beans');
});

test('nothing is suggested during a flare, a test or a phase of avoidance', () => {
  const { range } = journalWithSymptoms(dropped);
  assert.equal(suggestedIn([...dropped, reactionAfter(), plainDay()]), undefined);
  assert.equal(suggestedIn(dropped, { Reintroduction: [{ id: 'test', foodId: 'pear', status: 'active' }] }), undefined);
  assert.equal(suggestedIn(dropped, { Profile: [{ dietSince: shiftDate(range.to, -5) }] }), undefined);
  const phase = (kind) => ({ Phase: [{ id: 'phase', kind, startsOn: range.from }] });
  assert.deepEqual(
    [suggestedIn(dropped, phase('avoidance')), suggestedIn(dropped, phase('test'))],
    [undefined, 'banana'],
  );
});
