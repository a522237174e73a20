import { readFileSync } from 'node:fs';
import { z } from 'zod';

const optional = (description) => z.string().optional().describe(description);
const address = (url, description) =>
  z
    .url({ protocol: /^https?$/, error: 'must look like https://host' })
    .default(url)
    .describe(`${description} (${url})`);
const onOrOff = z.stringbool({ error: 'must be on or off' });

export const BILLING_VARIABLES = {
  PAYWALL: onOrOff.optional().describe('off gives every feature to everyone (on with a store or --local, else off)'),
  STORE_APP_ID: z
    .string()
    .default('app.histaminejournal')
    .describe("The app's id in the stores (app.histaminejournal)"),
  TEST_PURCHASES: onOrOff.default(false).describe("on accepts the stores' free test purchases (off)"),
  APPLE_KEY_FILE: optional('In-App Purchase key (.p8), to sell in the App Store'),
  APPLE_KEY_ID: optional('Id of that key'),
  APPLE_ISSUER_ID: optional('Issuer id shown with that key'),
  APPLE_ROOT_FILE: optional("Apple's root certificate, AppleRootCA-G3.cer"),
  APPLE_API_URL: address('https://api.storekit.apple.com', 'App Store Server API'),
  APPLE_SANDBOX_URL: address('https://api.storekit-sandbox.apple.com', 'The same for test purchases'),
  GOOGLE_KEY_FILE: optional('Service account key (.json), to sell on Google Play'),
  GOOGLE_API_URL: address('https://androidpublisher.googleapis.com', 'Google Play Developer API'),
};

/** These are set together or not at all. */
export const APPLE_VARIABLES = ['APPLE_KEY_FILE', 'APPLE_KEY_ID', 'APPLE_ISSUER_ID', 'APPLE_ROOT_FILE'];

export function billingSettings(env, local) {
  const shared = { appId: env.STORE_APP_ID, testPurchases: env.TEST_PURCHASES };
  const stores = {};
  if (env.APPLE_KEY_FILE) {
    stores.apple = {
      ...shared,
      keyFile: env.APPLE_KEY_FILE,
      keyId: env.APPLE_KEY_ID,
      issuerId: env.APPLE_ISSUER_ID,
      rootFile: env.APPLE_ROOT_FILE,
      urls: { Production: env.APPLE_API_URL, Sandbox: env.APPLE_SANDBOX_URL },
    };
  }
  if (env.GOOGLE_KEY_FILE) stores.google = { ...shared, keyFile: env.GOOGLE_KEY_FILE, url: env.GOOGLE_API_URL };
  return {
    stores,
    paywall: env.PAYWALL ?? (local || Object.keys(stores).length > 0),
    paywallForAll: env.PAYWALL ?? local,
  };
}

/** A parser's message may quote the key, so the error names only the setting. */
export function readKeyFile(setting, file, parse) {
  try {
    return parse(readFileSync(file));
  } catch (error) {
    throw new Error(`${setting} ${error.syscall ? 'cannot be read' : 'is not the kind of file that the store issues'}`);
  }
}
