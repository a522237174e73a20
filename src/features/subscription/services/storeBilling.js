import { PLANS, PRODUCT_IDS, planOf } from '#core/account/plans.js';
import { errorCodeOf } from '@/shared/api';
import { connectAppStore } from '@/shared/platform/appStore';
import { updateStanding } from './standing';

const REFUSALS = ['bad_receipt', 'receipt_in_use'];

/**
 * Billing through the App Store or Google Play.
 * @returns {import('../hooks/useBilling').Billing}
 */
export function createStoreBilling(store, name, userId) {
  async function held() {
    const purchases = await (await connectAppStore()).heldPurchases();
    return purchases.filter(({ productId }) => planOf(productId));
  }

  async function offers() {
    const onSale = await (await connectAppStore()).offersFor(Object.values(PRODUCT_IDS));
    if (onSale.length === 0) throw new Error('The store sells neither plan');
    return onSale
      .map((offer) => ({ ...offer, plan: planOf(offer.productId) }))
      .sort((a, b) => PLANS.indexOf(a.plan) - PLANS.indexOf(b.plan));
  }

  /** @returns {Promise<'restored' | 'pending' | null>} Null for a purchase that has ended. */
  async function deliver(purchase) {
    const standing = await updateStanding(store, '/billing/receipt', { store: name, receipt: purchase.purchaseToken });
    if (purchase.purchaseState === 'pending') return 'pending';
    // The backend has the purchase by now, and the next delivery finishes it if this fails.
    await connectAppStore()
      .then((appStore) => appStore.finish(purchase))
      .catch(() => {});
    return standing.subscription === 'active' ? 'restored' : null;
  }

  async function deliverHeld() {
    let best = null;
    for (const purchase of await held()) {
      const outcome = await deliver(purchase);
      if (best !== 'restored') best = outcome ?? best;
    }
    return best;
  }

  return {
    name,
    offers,
    status: async () => ({ plan: planOf((await held()).find((each) => each.purchaseState !== 'pending')?.productId) }),

    async buy(plan) {
      // Google would sell the second plan to someone who is already paying for the first.
      const earlier = await deliverHeld();
      if (earlier) return earlier;

      const offer = (await offers()).find((each) => each.plan === plan);
      const { purchase, outcome } = await (await connectAppStore()).order(offer, userId);
      if (outcome === 'owned') return (await deliverHeld()) ?? 'lapsed';
      if (!purchase) return outcome;
      try {
        return { restored: 'bought', pending: 'pending' }[await deliver(purchase)] ?? 'lapsed';
      } catch (error) {
        if (REFUSALS.includes(errorCodeOf(error))) throw error;
        return 'unconfirmed';
      }
    },

    async restore() {
      const stopped = await (await connectAppStore()).reloadPurchases();
      return stopped ? 'cancelled' : ((await deliverHeld()) ?? 'nothingToRestore');
    },

    /** Hands over what the backend may have missed, without showing anything. */
    async catchUp({ paywall }) {
      await deliverHeld();
      if (!paywall) await offers().then(() => updateStanding(store, '/billing/can-buy'));
    },
  };
}
