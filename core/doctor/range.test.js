import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastWeeks, rangeProblem, weeksToOffer } from './range.js';

const TODAY = '2026-03-31';

test('the last weeks end today', () => {
  assert.deepEqual(lastWeeks(2, TODAY), { from: '2026-03-18', to: TODAY });
});

test('a young journal is offered the fewest weeks that hold it', () => {
  const offered = [null, '2026-03-18', '2026-03-17', '2026-03-03', '2020-01-01'].map((first) =>
    weeksToOffer(first, TODAY),
  );
  assert.deepEqual(offered, [2, 2, 4, 12, 12]);
});

test('a range can be one day or ten years, but not reversed, ahead or longer', () => {
  const problem = (from, to = TODAY) => rangeProblem({ from, to }, TODAY);
  assert.deepEqual([problem(TODAY), problem('2016-03-31')], [null, null]);
  assert.deepEqual(
    [problem('2026-04-01'), problem(TODAY, '2026-04-01'), problem('2016-03-30')],
    ['reversed', 'future', 'tooLong'],
  );
});
