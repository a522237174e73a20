/**
 * A subscription as its store describes it now.
 * @typedef {object} Purchase
 * @property {string} reference What the store is asked with. It stays the same through renewals.
 * @property {string | null} ownerId The user whose id the app gave to the store at the purchase.
 * @property {boolean} paid Also during a grace period; not after a refund.
 * @property {number} endsAt The end of the paid time or of the grace period, past or future.
 * @property {boolean} renews
 */

/**
 * Both calls give null for what is not this app's subscription. `lookUp` throws if the store gives no clear answer.
 * @typedef {object} Store
 * @property {(receipt: string) => Promise<string | null>} referenceIn
 * @property {(reference: string, signal: AbortSignal) => Promise<Purchase | null>} lookUp
 * @property {(purchase: Purchase, signal: AbortSignal) => Promise<void>} [acknowledge]
 */

/** A server that sells nothing loads none of this code. @returns {Promise<Map<string, Store>>} */
export async function openStores({ apple, google }, clock) {
  const stores = new Map();
  if (apple) stores.set('apple', (await import('./apple.js')).openAppStore(apple, clock));
  if (google) stores.set('google', (await import('./google.js')).openGooglePlay(google, clock));
  return stores;
}
