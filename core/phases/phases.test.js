import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phaseChanges, phaseProblems } from './editing.js';
import {
  dayOfPhase,
  isAvoidingOn,
  isNewlyDue,
  kindAfter,
  nextKindDue,
  phaseBoundaries,
  phasesOf,
  phasesOn,
  restrictedSince,
} from './phases.js';

const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;
const row = (kind, day, more) => ({ id: `${kind}/${march(day)}`, kind, startsOn: march(day), ...more });
const phasesFrom = (phaseRecords, dietSince) => phasesOf({ phaseRecords, profile: { dietSince } });
const spans = (phases) => phases.map(({ kind, from, to }) => [kind, from, to]);

test('each phase of the diet ends the one before, and an own change runs alongside', () => {
  const phases = phasesFrom([row('test', 20), row('own', 10, { name: 'No gluten' }), row('avoidance', 5)], march(1));
  assert.deepEqual(spans(phases), [
    ['restricted', march(1), march(4)],
    ['avoidance', march(5), march(19)],
    ['own', march(10), null],
    ['test', march(20), null],
  ]);
  assert.deepEqual(
    phasesOn(phases, march(12)).map(({ kind }) => kind),
    ['avoidance', 'own'],
  );
  assert.deepEqual(phaseBoundaries(phases), [1, 5, 10, 20].map(march));
  assert.equal(restrictedSince(phases, march(25)), march(1));
});

test('a break in the diet restarts the time that it has been restricted', () => {
  const phases = phasesFrom([row('avoidance', 1, { endsOn: march(10) }), row('test', 20)]);
  assert.deepEqual(
    [15, 25].map((day) => restrictedSince(phases, march(day))),
    [null, march(20)],
  );
});

test('the next phase is suggested after the planned days, unless an end or a successor is set', () => {
  const avoidance = row('avoidance', 1, { plannedDays: 14 });
  const [open] = phasesFrom([avoidance]);
  assert.equal(dayOfPhase(open, march(5)), 5);
  assert.deepEqual(
    [14, 15].map((day) => nextKindDue(open, march(day))),
    [null, 'test'],
  );
  assert.equal(nextKindDue(phasesFrom([avoidance, row('test', 18)])[0], march(15)), null);
});

test('the next phase is newly due for a week', () => {
  const [phase] = phasesFrom([row('avoidance', 1, { plannedDays: 14 })]);
  assert.deepEqual(
    [14, 15, 21, 22].map((day) => isNewlyDue(phase, march(day))),
    [false, true, true, false],
  );
});

test('a diet that has only a date leads on to the test phase, which is never due', () => {
  const [phase] = phasesFrom([], march(1));
  assert.deepEqual([kindAfter(phase.kind), nextKindDue(phase, march(20))], ['test', null]);
});

test('avoidance lasts until the user goes on, and for 14 days of a diet that has only a date', () => {
  const avoiding = (phases) => [1, 2, 15, 16, 25].map((day) => isAvoidingOn(phases, march(day)));
  const dated = phasesFrom([row('avoidance', 2, { plannedDays: 10 }), row('test', 25)]);
  assert.deepEqual(avoiding(dated), [false, true, true, true, false]);
  assert.deepEqual(avoiding(phasesFrom([], march(2))), [false, true, true, false, false]);
});

test('what two devices can make of a phase still has its days in order', () => {
  assert.deepEqual(spans(phasesFrom([row('own', 9, { endsOn: march(3) })])), [['own', march(9), null]]);
  assert.deepEqual(spans(phasesFrom([row('test', 9), row('avoidance', 9)], march(9))), [['test', march(9), null]]);
});

test('an edit needs a name, a free first day and a last day that is not before it', () => {
  const phases = phasesFrom([row('avoidance', 5)]);
  assert.deepEqual(phaseProblems({ kind: 'own', name: ' ', from: march(5), endsOn: march(4) }, phases), {
    name: 'unnamed',
    endsOn: 'endsBeforeStart',
  });
  assert.deepEqual(phaseProblems({ kind: 'test', from: march(5) }, phases), { from: 'sameStart' });
  assert.deepEqual(phaseProblems(phases[0], phases), {});
});

test('a new phase never takes the row of one that was moved from its date', () => {
  const phases = phasesFrom([row('avoidance', 20, { startsOn: march(1) })]);
  assert.notEqual(phaseChanges({ kind: 'avoidance', from: march(20) }, phases)[0].rowId, phases[0].id);
});
