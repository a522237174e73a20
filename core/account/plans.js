/** Each plan's product id, which is the same in the App Store and on Google Play. The first is offered first. */
export const PRODUCT_IDS = { yearly: 'histamine_journal_yearly', monthly: 'histamine_journal_monthly' };

export const PLANS = Object.keys(PRODUCT_IDS);

/** @returns {'monthly' | 'yearly' | null} */
export const planOf = (productId) => PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
