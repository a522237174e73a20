import { X509Certificate, createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { planOf } from '#core/account/plans.js';
import { MINUTE_MS } from '../instants.js';
import { readSignedByApple } from './appleSignature.js';
import { callStore } from './callStore.js';
import { readKeyFile } from './settings.js';

// The other statuses are expired (2), payment being retried (3) and refunded (5).
const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;
// An invalid transaction id, and one that was not found as an original or at all.
const NO_SUCH_TRANSACTION = [4000006, 4040005, 4040010];

/**
 * The App Store Server API. A receipt is a signed transaction, and a reference is `environment:originalTransactionId`.
 * @returns {import('./stores.js').Store}
 */
export function openAppStore({ appId, testPurchases, keyFile, keyId, issuerId, rootFile, urls }, clock) {
  const key = readKeyFile('APPLE_KEY_FILE', keyFile, createPrivateKey);
  const root = readKeyFile('APPLE_ROOT_FILE', rootFile, (bytes) => new X509Certificate(bytes));

  const isOurs = ({ bundleId, productId, environment }) =>
    bundleId === appId &&
    planOf(productId) &&
    (environment === 'Production' || (environment === 'Sandbox' && testPurchases));

  const signToken = () =>
    new SignJWT({ iss: issuerId, aud: 'appstoreconnect-v1', bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(clock.now() + 5 * MINUTE_MS))
      .sign(key);

  return {
    // Transaction ids can be guessed, so the signature is what shows that the caller holds the purchase.
    async referenceIn(receipt) {
      const bought = await readSignedByApple(receipt, root).catch(() => null);
      return bought && isOurs(bought) ? `${bought.environment}:${bought.originalTransactionId}` : null;
    },

    async lookUp(reference, signal) {
      const [environment, id] = reference.split(':');
      const reply = await callStore(new URL(`/inApps/v1/subscriptions/${id}`, urls[environment]), {
        token: await signToken(),
        signal,
        isUnknown: (_status, { errorCode }) => NO_SUCH_TRANSACTION.includes(errorCode),
      });
      const last = reply?.data
        .flatMap((group) => group.lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === id);
      if (!last) return null;

      const latest = await readSignedByApple(last.signedTransactionInfo, root);
      const renewal = await readSignedByApple(last.signedRenewalInfo, root);
      if (!isOurs(latest)) return null;
      const inGrace = last.status === IN_GRACE_PERIOD;
      return {
        reference,
        ownerId: latest.appAccountToken?.toLowerCase() || null,
        paid: last.status === ACTIVE || inGrace,
        endsAt: inGrace ? renewal.gracePeriodExpiresDate : (latest.revocationDate ?? latest.expiresDate),
        renews: renewal.autoRenewStatus === 1,
      };
    },
  };
}
