import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { readSecret } from '@/shared/platform/secrets';
import { comeToFront, find, openApp, openLink, press } from './support/openApp';
import { addPurchase, sellThroughStore, sheet, tellShop } from './support/storeSheet';

sellThroughStore();

const ACTIVE = 'Your subscription is active';
const see = (text) => screen.findByText(text, {}, { timeout: 20_000 });

async function openPlans() {
  await openApp();
  await find('button', 'Synced');
  await openLink('subscription');
}

test("a plan is bought at the store's price, in the user's name, after a first try was cancelled", async () => {
  await openPlans();
  await find('radio', /€39.99 a year/, { checked: true });
  await press('radio', /€4.99 a month/);
  sheet.answer = 'cancel';
  await press('button', 'Subscribe');
  await waitFor(() => expect(sheet.shown).toBe(1));
  expect(screen.queryByText(/could not/)).toBeNull();

  sheet.answer = 'pay';
  await press('button', 'Subscribe');
  await see(ACTIVE);
  await see('Change or cancel a subscription');
  expect(sheet.held).toMatchObject([{ productId: 'histamine_journal_monthly' }]);
  expect(sheet.buyerId).toBe(JSON.parse(await readSecret('session')).user.id);
  await waitFor(() => expect(sheet.finished.size).toBe(1));
});

test('a purchase that cannot be confirmed stays open, is not sold twice, and arrives by itself', async () => {
  await openPlans();
  await tellShop('trouble', 500);
  await press('button', 'Subscribe');
  await see(/You will not pay twice/);
  await press('button', 'Subscribe');
  await see(/The store is not answering/);
  expect([sheet.shown, sheet.finished.size]).toEqual([1, 0]);

  await tellShop('trouble', null);
  await comeToFront();
  await see(ACTIVE);
});

test('a pending payment unlocks nothing and is not finished', async () => {
  sheet.answer = 'payLater';
  await openPlans();
  await press('button', 'Subscribe');
  await see(/waiting for your payment/);
  expect([screen.queryByText(ACTIVE), sheet.finished.size]).toEqual([null, 0]);
});

test("prices can be loaded again, and restoring tells of nothing, of another account's purchase or of one's own", async () => {
  sheet.reachable = false;
  await openPlans();
  await see(/prices could not be loaded/);
  sheet.reachable = true;
  await press('button', 'Load prices again');
  await find('button', 'Subscribe');
  await press('button', 'Restore purchase');
  await see(/No earlier purchase/);
  await addPurchase('histamine_journal_yearly', randomUUID());
  await press('button', 'Restore purchase');
  await see(/belongs to another journal account/);
  sheet.held = [];
  await addPurchase('histamine_journal_yearly');
  await press('button', 'Restore purchase');
  expect(await see(ACTIVE)).toBeOnTheScreen();
});

test('a build without the native module says where to subscribe', async () => {
  delete globalThis.expo.modules.ExpoIap;
  await openPlans();
  expect(await see(/Subscribe in the (iPhone|Android) app/)).toBeOnTheScreen();
});
