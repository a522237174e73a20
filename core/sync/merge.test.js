import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { deletedRow, mergeRows } from './merge.js';
import { STAMP_PATTERN, nextStamp } from './stamps.js';

const RUNS = { seed: 1, numRuns: 2000 };
const ADDRESS = { table: 'Meal', rowId: 'm' };

// So few stamps that equal ones, on equal and on different values, come up all the time.
const stamps = fc.constantFrom('00000000000001-0000000a', '00000000000001-0000000b', '00000000000002-0000000a');
const writes = fc.tuple(fc.constantFrom(null, 0, 1, 'a', 'b', false, ['a'], ['b']), stamps);
const liveRows = fc.dictionary(fc.constantFrom('time', 'note', 'type'), writes).map((fields) => {
  const part = (index) => Object.fromEntries(Object.entries(fields).map(([field, write]) => [field, write[index]]));
  return { ...ADDRESS, op: 'upsert', payload: part(0), updatedAt: part(1) };
});
const rows = fc.oneof({ weight: 6, arbitrary: liveRows }, { weight: 1, arbitrary: fc.constant(deletedRow(ADDRESS)) });

const forAllRows = (check) => fc.assert(fc.property(rows, rows, rows, check), RUNS);

test('merge is commutative', () => forAllRows((a, b) => assert.deepEqual(mergeRows(a, b), mergeRows(b, a))));

test('merge is associative', () =>
  forAllRows((a, b, c) => assert.deepEqual(mergeRows(mergeRows(a, b), c), mergeRows(a, mergeRows(b, c)))));

test('merge is idempotent, and says so by returning the stored row itself', () =>
  forAllRows((a, b) => {
    const merged = mergeRows(a, b);
    for (const again of [a, b, merged]) assert.equal(mergeRows(merged, structuredClone(again)), merged);
  }));

test('in any order, a row is live if its last edit is later than its last stamped delete', () => {
  const marked = fc.oneof(
    fc.tuple(liveRows, stamps).map(([row, editedAt]) => ({ ...row, editedAt })),
    stamps.map((deletedAt) => ({ ...deletedRow(ADDRESS), deletedAt })),
  );
  const property = fc.property(fc.array(marked, { minLength: 1 }), (list) => {
    const last = (mark) =>
      list
        .map((row) => row[mark] ?? '')
        .sort()
        .at(-1);
    assert.equal(list.reduce(mergeRows).op, last('editedAt') > last('deletedAt') ? 'upsert' : 'delete');
  });
  fc.assert(property, RUNS);
});

test('a delete without a stamp wins and keeps no content', () =>
  forAllRows((a) => assert.deepEqual(mergeRows(a, { ...a, op: 'delete' }), deletedRow(ADDRESS))));

test('a new stamp beats all of its row, however wrong the clock', () => {
  const clocks = fc.double({ min: -1e13, max: 1e13, noNaN: true });
  const property = fc.property(clocks, clocks, (then, now) => {
    const earlier = nextStamp(then);
    const later = nextStamp(now, { note: earlier });
    assert.match(later, STAMP_PATTERN);
    assert.ok(later > earlier);
  });
  fc.assert(property, RUNS);
});
