export default {
  banner: {
    trial_one: 'Free trial: {{count}} day left',
    trial_other: 'Free trial: {{count}} days left',
    expired: 'Trial or subscription ended. Your journal stays free',
  },
  standing: {
    none: 'No subscription',
    trial: 'Free trial until {{date}}',
    active: 'Your subscription is active',
    expired: 'Your trial or subscription has ended',
    free: 'Everything is free on this server',
  },
  paywall: {
    title: 'Subscription',
    unlocks: 'One plan covers the assistant, menu scans, Insights and reintroductions.',
    alwaysFree: 'Your journal, food search, doctor preparation and every export stay free.',
    locked: {
      assistant: 'The assistant needs a subscription',
      menuScan: 'Menu scans need a subscription',
      reports: 'Insights need a subscription',
      reintroductions: 'Reintroductions need a subscription',
    },
    included: 'Included',
    features: {
      assistant: { title: 'Assistant', text: 'Answers that know your tolerances' },
      menuScan: { title: 'Menu scans', text: 'What to order, and what to ask the waiter' },
      reports: { title: 'Insights', text: 'Weekly and monthly patterns' },
      reintroductions: { title: 'Reintroductions', text: 'Test one food over a few days' },
    },
    choosePlan: 'Choose a plan',
    plan: { monthly: 'Monthly', yearly: 'Yearly' },
    renewal: { monthly: 'One payment a month', yearly: 'One payment a year' },
    subscribe: 'Subscribe',
    restore: 'Restore purchase',
    noCharge: 'This server uses test billing. Nothing is charged.',
    bought: 'Thank you. Everything is unlocked.',
    restored: 'Your purchase has been restored.',
    nothingToRestore: 'No earlier purchase was found on this device.',
    price: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
    renews:
      'You pay through your {{store}} account. The plan renews by itself unless you cancel there at least 24 hours before it ends.',
    terms: 'Terms of use',
    noPrices:
      'The store’s prices could not be loaded. Check your connection, and that this phone is signed in to its store.',
    loadPrices: 'Load prices again',
    pending: 'The store is waiting for your payment or an approval. Everything unlocks once that is done.',
    unconfirmed:
      'Your purchase went through, but we could not confirm it yet. You will not pay twice. Tap Restore purchase in a moment, or open the app again later.',
    lapsed: 'The store found an earlier subscription that is not running. Try again, or check it in the store.',
    elsewhere: {
      either: 'Subscribe in the phone app',
      apple: 'Subscribe in the iPhone app',
      google: 'Subscribe in the Android app',
      text: 'Sign in there with this account. Your subscription then works here too.',
    },
    noStore: {
      title: 'Subscriptions cannot be bought here yet',
      text: 'No app store is connected to this server. Ask whoever runs it for access.',
    },
    local: { title: 'Test billing', expired: 'Expire now', trial: 'Restart the trial' },
  },
  stores: { apple: 'App Store', google: 'Google Play' },
  manage: 'Change or cancel a subscription',
  failure: {
    receipt_in_use:
      'The subscription on this phone belongs to another journal account. Sign in with that account to use it.',
    store_silent: 'The store is not answering. Try again in a few minutes.',
    bad_receipt: 'The store did not confirm this purchase. If you were charged, ask the store for a refund.',
    unknown: 'The store could not complete this. Check your connection and payment method, then try again.',
  },
};
