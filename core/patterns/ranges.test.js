import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '../basics/dates.js';
import { openingRange, openingSpan, spansFor } from './index.js';

const TODAY = '2026-06-30';
const begun = (days) => shiftDate(TODAY, 1 - days);

test('Insights opens on the whole journal, up to a year', () => {
  assert.deepEqual(
    [1, 30, 31, 91, 365, 366].map((days) => openingSpan(begun(days), TODAY)),
    [30, 30, 90, 'all', 'all', 365],
  );
  assert.deepEqual(openingRange(begun(40), TODAY), { from: begun(40), to: TODAY });
  assert.deepEqual(openingRange(begun(900), TODAY), { from: begun(365), to: TODAY });
  assert.deepEqual(
    [spansFor(begun(365), TODAY), spansFor(begun(366), TODAY)],
    [
      [30, 90, 'all'],
      [30, 90, 365, 'all'],
    ],
  );
});

test('an empty journal, or one that begins ahead of the clock, has today as its range', () => {
  for (const first of [null, shiftDate(TODAY, 1)])
    assert.deepEqual(openingRange(first, TODAY), { from: TODAY, to: TODAY });
});
