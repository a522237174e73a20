import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastWeeks, rangeProblem, rangesToOffer } from './range.js';

const TODAY = '2026-03-31';

test('the last weeks end today', () => {
  assert.deepEqual(lastWeeks(2, TODAY), { from: '2026-03-18', to: TODAY });
});

test('a young journal’s summary begins on its first day, but covers at least two weeks', () => {
  const opened = [null, '2026-03-25', '2026-03-17', '2026-03-04', '2026-02-04', '2020-01-01'].map((first) => {
    const { presets, opening } = rangesToOffer(first, TODAY);
    return `${opening} ${presets.get(opening).from}`;
  });
  assert.deepEqual(opened, [
    '2 2026-03-18',
    '2 2026-03-18',
    'wholeJournal 2026-03-17',
    '4 2026-03-04',
    'wholeJournal 2026-02-04',
    '12 2026-01-07',
  ]);
});

test('a range can be one day or ten years, but not reversed, ahead or longer', () => {
  const problem = (from, to = TODAY) => rangeProblem({ from, to }, TODAY);
  assert.deepEqual([problem(TODAY), problem('2016-03-31')], [null, null]);
  assert.deepEqual(
    [problem('2026-04-01'), problem(TODAY, '2026-04-01'), problem('2016-03-30')],
    ['reversed', 'future', 'tooLong'],
  );
});
