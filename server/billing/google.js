import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { planOf } from '#core/account/plans.js';
import { MINUTE_MS } from '../instants.js';
import { callStore } from './callStore.js';
import { readKeyFile } from './settings.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// A cancelled subscription runs to the end of its paid time. One that is pending, paused, on hold or revoked does not.
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);
// The token becomes part of a path, which it must not be able to leave.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

/** OAuth 2.0 for a service account: a signed claim is exchanged for a token, which is kept while it lasts. */
function accessTokens({ client_email: iss, private_key: key, token_uri: aud }, clock) {
  let kept = { until: 0 };
  return async (signal) => {
    const now = clock.now();
    if (now < kept.until) return kept.token;
    const assertion = await new SignJWT({ iss, aud, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + 30 * MINUTE_MS))
      .sign(key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const granted = await callStore(aud, { method: 'POST', body, signal });
    kept = { token: granted.access_token, until: now + granted.expires_in * 1000 - MINUTE_MS };
    return kept.token;
  };
}

/**
 * The Google Play Developer API. The purchase token is both the receipt and the reference.
 * @returns {import('./stores.js').Store}
 */
export function openGooglePlay({ appId, testPurchases, keyFile, url }, clock) {
  const account = readKeyFile('GOOGLE_KEY_FILE', keyFile, (bytes) => serviceAccount.parse(JSON.parse(bytes)));
  const accessToken = accessTokens(account, clock);
  const call = async (path, request) =>
    callStore(new URL(`/androidpublisher/v3/applications/${appId}/purchases/${path}`, url), {
      ...request,
      token: await accessToken(request.signal),
    });

  return {
    referenceIn: async (receipt) => (PURCHASE_TOKEN.test(receipt) ? receipt : null),

    async lookUp(reference, signal) {
      const isUnknown = (status) => [400, 404, 410].includes(status);
      const found = await call(`subscriptionsv2/tokens/${reference}`, { signal, isUnknown });
      const item = found?.lineItems
        .filter(({ productId }) => planOf(productId))
        // After a change of plan there is an item for each. One that has not begun has no expiry.
        .map((each) => ({ ...each, endsAt: Date.parse(each.expiryTime) || 0 }))
        .sort((a, b) => b.endsAt - a.endsAt)[0];
      if (!item || (found.testPurchase && !testPurchases)) return null;

      const owner =
        found.externalAccountIdentifiers ?? found.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      return {
        reference,
        ownerId: owner?.obfuscatedExternalAccountId ?? null,
        paid: PAID_STATES.includes(found.subscriptionState),
        // A pending payment counts as just ended, so that it is asked about again.
        endsAt: found.subscriptionState === 'SUBSCRIPTION_STATE_PENDING' ? clock.now() : item.endsAt,
        renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
        productId: item.productId,
        acknowledged: found.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING',
      };
    },

    // Google refunds a purchase that nobody acknowledges within three days.
    async acknowledge({ reference, productId, paid, acknowledged }, signal) {
      if (!paid || acknowledged) return;
      await call(`subscriptions/${productId}/tokens/${reference}:acknowledge`, { method: 'POST', json: {}, signal });
    },
  };
}
