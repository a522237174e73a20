import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entitlementOf } from './entitlement.js';

const onboardedAt = '2027-01-01T10:00:00.000Z';
const at = (account, now) => {
  const { status, paid, daysLeft } = entitlementOf(account, Date.parse(now));
  return [status, paid, daysLeft];
};

test('the trial runs 14 days from onboarding, to the millisecond', () => {
  assert.deepEqual(at({ onboardedAt }, '2027-01-01T09:58:00Z'), ['trial', true, 14]);
  assert.deepEqual(at({ onboardedAt }, '2027-01-15T09:59:59.999Z'), ['trial', true, 1]);
  assert.deepEqual(at({ onboardedAt }, '2027-01-15T10:00:00Z'), ['expired', false, 0]);
});

test("the server's word comes before the device's count", () => {
  assert.deepEqual(at({ onboardedAt, subscription: 'active' }, '2030-01-01'), ['active', true, 0]);
  assert.deepEqual(at({ onboardedAt, subscription: 'trial', trialEndsAt: onboardedAt }, '2027-01-02'), [
    'expired',
    false,
    0,
  ]);
  assert.deepEqual(at({ subscription: 'none' }, '2027-01-02'), ['none', false, 0]);
});
