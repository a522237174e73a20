import assert from 'node:assert/strict';
import { test } from 'node:test';
import { trackDayInUse } from './dayInUse.js';

test('a day that is being filled in outlasts midnight, until a pause', () => {
  let clock = '2027-01-04T23:58';
  const { dayInUse, noteUse } = trackDayInUse(() => new Date(clock));
  function dayUsedAt(time) {
    clock = time;
    noteUse();
    return dayInUse();
  }
  assert.equal(dayUsedAt('2027-01-05T00:01'), '2027-01-04');
  assert.equal(dayUsedAt('2027-01-05T00:05'), '2027-01-04');
  assert.equal(dayUsedAt('2027-01-05T00:11'), '2027-01-05');
});
