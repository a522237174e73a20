import { generateKeyPairSync } from 'node:crypto';
import { SignJWT, jwtVerify } from 'jose';
import { certifyLikeApple } from './certificates.js';
import { startStandIn } from './standIn.js';

const STATUS = { active: 1, expired: 2, retrying: 3, grace: 4, refunded: 5 };

/** A stand-in for the App Store Server API, with a root certificate of its own. */
export async function startAppStore(clock) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificates = await certifyLikeApple();

  const sign = (sale, content, { key, chain } = certificates.signer) =>
    new SignJWT({
      originalTransactionId: sale.id,
      environment: sale.test ? 'Sandbox' : 'Production',
      signedDate: clock.now(),
      ...content,
    })
      .setProtectedHeader({ alg: 'ES256', x5c: chain.map((der) => der.toString('base64')) })
      .sign(key);

  function receiptOf(sale, signer) {
    const { appId: bundleId, productId, ownerId: appAccountToken, endsAt: expiresDate } = sale;
    const refund = sale.state === 'refunded' && { revocationDate: clock.now() };
    return sign(sale, { bundleId, productId, appAccountToken, expiresDate, ...refund }, signer);
  }

  const store = await startStandIn(clock, async ({ path, token }) => {
    const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
      issuer: 'the-issuer',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    });
    if (protectedHeader.kid !== 'THEKEY') return [401];
    const sale = store.sold.get(path.replace('/inApps/v1/subscriptions/', ''));
    if (sale?.appId !== payload.bid) return [404, { errorCode: 4040010 }];
    const last = {
      originalTransactionId: sale.id,
      status: STATUS[sale.state],
      signedTransactionInfo: await receiptOf(sale),
      signedRenewalInfo: await sign(sale, { autoRenewStatus: +sale.renews, gracePeriodExpiresDate: sale.graceEndsAt }),
    };
    return [200, { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }] }];
  });

  const env = {
    APPLE_KEY_FILE: store.keyFile('key.p8', privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APPLE_KEY_ID: 'THEKEY',
    APPLE_ISSUER_ID: 'the-issuer',
    APPLE_ROOT_FILE: store.keyFile('root.cer', certificates.root.chain[0]),
    APPLE_API_URL: store.url,
    APPLE_SANDBOX_URL: store.url,
  };
  return Object.assign(store, { name: 'apple', env, certificates, receiptOf });
}
