import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealOp, outcomeOf, upsertOp } from '../../test/support/apiClient.js';
import { onEachDatabase } from '../../test/support/databases.js';
import { createClock } from '../../test/support/server.js';
import { DAY_MS } from '../instants.js';

const START = '2027-03-01T10:00:00.000Z';
const TRIAL_END = '2027-03-15T10:00:00.000Z';

const standingOf = async (user) => (await user.pull()).account;
const sendReceipt = (user, receipt, store = 'local') => user.request('POST', '/billing/receipt', { store, receipt });
const paidCall = async (user) =>
  outcomeOf(await user.request('POST', '/reports/generate', { kind: 'weekly', periodStart: '2027-02-01' }));

onEachDatabase('billing', ({ start }) => {
  const startAt = (t, options) => start(t, { clock: createClock(START), ...options });

  test("the trial starts once, by the server's clock, and ends after 14 days", async (t) => {
    const server = await startAt(t);
    const user = await server.signUp({ onboarded: false });
    assert.equal(await paidCall(user), '402 payment_required');
    const onboard = (onboardedAt, stamp) => user.push([upsertOp('Profile', 'me', { onboardedAt }, stamp)]);
    await onboard('2099-01-01T00:00:00.000Z');
    const trial = { subscription: 'trial', trialEndsAt: TRIAL_END, paywall: true, localBilling: true };
    assert.deepEqual(await standingOf(user), trial);

    server.clock.advance(14 * DAY_MS - 1);
    await onboard('2099-06-01T00:00:00.000Z', '09999999999999-00000000');
    assert.equal(await paidCall(user), '200');
    server.clock.advance(1);
    assert.deepEqual(await standingOf(user), { ...trial, subscription: 'expired' });
    assert.equal(await paidCall(user), '402 payment_required');
    assert.equal((await user.push([mealOp('still-free')]))[0].ok, true);
  });

  test('local receipts set the subscription', async (t) => {
    const user = await (await startAt(t)).signUp();
    for (const [receipt, subscription, trialEndsAt, call] of [
      ['expired', 'expired', START, '402 payment_required'],
      ['monthly', 'active', START, '200'],
      ['trial', 'trial', TRIAL_END, '200'],
      ['yearly', 'active', TRIAL_END, '200'],
    ]) {
      const { body } = await sendReceipt(user, receipt);
      assert.deepEqual(body, { subscription, trialEndsAt, paywall: true, localBilling: true });
      assert.deepEqual([await standingOf(user), await paidCall(user)], [body, call]);
    }
  });

  test('a forged or unknown receipt changes nothing', async (t) => {
    const user = await (await startAt(t)).signUp();
    assert.equal(outcomeOf(await sendReceipt(user, 'lifetime')), '400 bad_receipt');
    assert.equal(outcomeOf(await sendReceipt(user, 'monthly', 'constructor')), '400 store_unavailable');
    assert.equal((await standingOf(user)).subscription, 'trial');
  });

  test('a deployed server refuses local receipts, and says so beforehand', async (t) => {
    const user = await (await startAt(t, { local: false })).signUp();
    assert.equal(user.user.localBilling, false);
    assert.equal(outcomeOf(await sendReceipt(user, 'yearly')), '400 store_unavailable');
    assert.equal((await standingOf(user)).subscription, 'trial');
  });

  test('a deployed server with no store locks nobody out, unless the operator asks for it', async (t) => {
    for (const [env, expected] of [
      [{}, [false, '200']],
      [{ PAYWALL: 'on' }, [true, '402 payment_required']],
    ]) {
      const server = await startAt(t, { local: false, env });
      const user = await server.signUp();
      server.clock.advance(30 * DAY_MS);
      assert.deepEqual([(await standingOf(user)).paywall, await paidCall(user)], expected);
    }
  });

  test('with the paywall off everything outlasts the trial', async (t) => {
    const server = await startAt(t, { env: { PAYWALL: 'off' } });
    const user = await server.signUp();
    server.clock.advance(30 * DAY_MS);
    assert.deepEqual([(await standingOf(user)).paywall, await paidCall(user)], [false, '200']);
  });
});
