import fc from 'fast-check';
import { EDITS, NEWER_EDITS } from './edits.js';

const HOUR_MS = 3_600_000;
const weighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

/** The first three devices belong to one user. The last is someone else's, and writes the same keyed ids. */
const device = fc.constantFrom(0, 0, 0, 1, 1, 1, 2, 2, 3);
// More often than the rest, so that deletes meet edits in most stories.
const AROUND_DELETES = ['removeMeal', 'undoRemoval', 'undoRemoval', 'editMeal', 'addItem'];
const edit = fc.record({
  name: fc.constantFrom(...Object.keys({ ...EDITS, ...NEWER_EDITS }), ...AROUND_DELETES),
  pick: fc.nat(11),
});
/** How many SQL statements the device survives. */
const crashAfter = (most) => weighted([5, fc.constant(null)], [1, fc.noBias(fc.nat(most))]);

/** What happens to one request, and what the user does while it is under way. */
const passage = fc.record({
  fault: fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostReply', 'repeated', 'late', 'tooLarge'),
  meanwhile: fc.option(edit, { freq: 2 }),
});

const steps = weighted(
  [12, step('edit', { device, edit, crashAfter: crashAfter(14) })],
  [9, step('sync', { device, passages: fc.array(passage, { maxLength: 3 }), crashAfter: crashAfter(30) })],
  [1, step('deliverLate')],
  [1, step('backUp')],
  [1, step('restore')],
  [2, step('deleteAndUndo', { device, pick: fc.nat(11), syncing: fc.array(device, { maxLength: 2 }) })],
  [1, step('upgradeServer')],
  [1, step('upgradeDevice', { device })],
  [1, step('forge', { device })],
  [1, step('setClock', { device, error: fc.integer({ min: -72 * HOUR_MS, max: 72 * HOUR_MS }) })],
);

/** Everything that happens in one run. With `rightClocks`, its `setClock` steps do nothing. */
export const stories = fc.record({
  rightClocks: fc.boolean(),
  steps: fc.array(steps, { maxLength: 80, size: 'max' }),
});
