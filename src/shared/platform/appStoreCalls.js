import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

const NO_PURCHASE_BECAUSE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'owned',
};

function asOutcome(error) {
  if (error.code in NO_PURCHASE_BECAUSE) return { outcome: NO_PURCHASE_BECAUSE[error.code] };
  throw error;
}

export async function connect() {
  if (!(await initConnection())) throw new Error('This phone may not make purchases');
}

// Google lists a base plan beside its promotions, which have cheaper phases first. The app shows and buys the former.
function offerOf({ id, platform, displayPrice, subscriptionOffers }) {
  if (platform === 'ios') return { productId: id, price: displayPrice };
  const base = subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  return base ? { productId: id, price: base.displayPrice, offerToken: base.offerTokenAndroid } : [];
}

/** Those of the products that are on sale to this person. @returns {Promise<{productId: string, price: string}[]>} */
export const offersFor = async (skus) => (await fetchProducts({ skus, type: 'subs' })).flatMap(offerOf);

/** Shows the store's sheet. @returns {Promise<{purchase: object} | {outcome: 'cancelled' | 'pending' | 'owned'}>} */
export function order({ productId: sku, offerToken }, userId) {
  const request = {
    apple: { sku, appAccountToken: userId },
    google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers: [{ sku, offerToken }] },
  };
  let listeners = [];
  return new Promise((resolve, reject) => {
    const arrive = (purchase) => purchase?.productId === sku && resolve({ purchase });
    listeners = [purchaseUpdatedListener(arrive), purchaseErrorListener(reject)];
    // The result is an event, but iOS sends none for a transaction that it has announced before, and only returns it.
    requestPurchase({ type: 'subs', request }).then((result) => result?.id && resolve({ purchase: result }), reject);
  })
    .catch(asOutcome)
    .finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The running and pending purchases of the phone's store account. */
export const heldPurchases = () => getAvailablePurchases();

/** May ask for the store's password, so only a tap may lead here. @returns {Promise<{outcome: string} | undefined>} */
export const reloadPurchases = () => restorePurchases().catch(asOutcome);

export const finish = (purchase) => finishTransaction({ purchase, isConsumable: false });
