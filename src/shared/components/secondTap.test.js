import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSecondTap } from './secondTap.js';

test('on a phone, a second tap is one that comes soon and in the same place', () => {
  const tap = (timestamp, pageX) => isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 300 } });
  assert.equal(tap(1000, 100), false);
  assert.equal(tap(1200, 108), true);
  assert.equal(tap(1400, 108), false, 'steady tapping is not held off for good');
  assert.equal(tap(1500, 160), false, 'the next chip can be tapped at any speed');
});
