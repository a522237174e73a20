import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { Platform } from 'react-native';
import { connectTo } from './backend';

const PRICES = { histamine_journal_monthly: '€4.99', histamine_journal_yearly: '€39.99' };
const onIos = Platform.OS === 'ios';
const events = new EventEmitter();
let shop;

const nextResult = async () => (await once(shop, 'message'))[0].result;

/** Runs one of the calls in `shopProcess.js`. */
export function tellShop(...call) {
  shop.send(call);
  return nextResult();
}

/** `answer` is what the person does on the store's sheet: 'pay', 'payLater' or 'cancel'. */
export const sheet = {};

export async function addPurchase(productId, ownerId, pending = false) {
  const id = randomUUID();
  const purchaseToken = await tellShop('sell', { ownerId, productId, state: pending ? 'pending' : 'active' });
  const details = { transactionId: id, transactionDate: Date.now(), quantity: 1, isAutoRenewing: true };
  const purchaseState = pending ? 'pending' : 'purchased';
  sheet.held.push({ id, productId, purchaseToken, purchaseState, store: onIos ? 'apple' : 'google', ...details });
  return sheet.held.at(-1);
}

const playOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
});

/** The native half of expo-iap. Its JavaScript half runs for real. */
const ExpoIap = {
  initConnection: async () => sheet.reachable,
  addListener: (name, listener) => events.on(name, listener) && { remove: () => events.off(name, listener) },
  fetchProducts: async () =>
    Object.entries(PRICES).map(([id, price]) => ({
      id,
      platform: Platform.OS,
      displayPrice: onIos ? price : 'Free',
      subscriptionOffers: onIos ? null : [playOffer('promotion', 'Free', price), playOffer('base', price)],
    })),
  async requestPurchase({ request, skus, obfuscatedAccountId, subscriptionOffers }) {
    const fail = (code) => void events.emit('purchase-error', { code });
    const later = sheet.answer === 'payLater';
    sheet.shown += 1;
    if (sheet.answer === 'cancel') return fail('user-cancelled');
    if (onIos && later) return fail('deferred-payment');
    if (!onIos && subscriptionOffers[0].offerToken !== 'base') return fail('sku-offer-mismatch');
    sheet.buyerId = request?.apple.appAccountToken ?? obfuscatedAccountId;
    events.emit('purchase-updated', await addPurchase(request?.apple.sku ?? skus[0], sheet.buyerId, later));
  },
  getAvailableItems: async () => sheet.held,
  syncIOS: async () => true,
  finishTransaction: async ({ purchaseToken }) => sheet.finished.add(purchaseToken),
  acknowledgePurchaseAndroid: async (purchaseToken) => sheet.finished.add(purchaseToken),
};

/** Gives the phone a store, and a backend that sells through it, for this file's tests. */
export function sellThroughStore() {
  beforeAll(async () => {
    shop = fork('test/support/stores/shopProcess.js', [Platform.OS], { env: {}, execArgv: [] });
    connectTo(await nextResult());
  });
  beforeEach(() => {
    globalThis.expo.modules.ExpoIap = ExpoIap;
    Object.assign(sheet, { answer: 'pay', reachable: true, shown: 0, held: [], finished: new Set() });
  });
  afterAll(() => {
    shop.disconnect();
    return once(shop, 'exit');
  });
}
