import assert from 'node:assert/strict';
import { test } from 'node:test';
import { momentTyped } from './ticking.js';

test('a bedtime dose that was taken late in the night is not stored on the morning before', () => {
  const dateOf = (planned, typed) => momentTyped({ date: '2026-10-24', time: planned }, typed).date;
  for (const typed of ['00:10', '03:30', '06:45']) assert.equal(dateOf('23:00', typed), '2026-10-25');
  assert.equal(dateOf('23:00', '19:00'), '2026-10-24');
  assert.equal(dateOf('08:00', '03:30'), '2026-10-24');
});
