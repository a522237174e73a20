import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startStandIn } from './standIn.js';

const STATE = {
  grace: 'IN_GRACE_PERIOD',
  retrying: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};
const CALL =
  /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/(?:subscriptionsv2\/tokens\/(\w+)|subscriptions\/\w+\/tokens\/(\w+):acknowledge)$/;

const describe = ({ state, renews, productId, endsAt, graceEndsAt, ownerId, acknowledged, test }) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${STATE[state] ?? (renews ? 'ACTIVE' : 'CANCELED')}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  lineItems: [
    {
      productId,
      ...(state !== 'pending' && { expiryTime: new Date(state === 'grace' ? graceEndsAt : endsAt) }),
      autoRenewingPlan: renews ? { autoRenewEnabled: true } : {},
    },
  ],
  ...(ownerId && { externalAccountIdentifiers: { obfuscatedExternalAccountId: ownerId } }),
  ...(test && { testPurchase: {} }),
});

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A stand-in for the Google Play Developer API and its token service. */
export async function startGooglePlay(clock) {
  const tokenEnds = new Map();

  async function grantToken(form) {
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      issuer: account.client_email,
      audience: account.token_uri,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    });
    if (form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') return [400];
    if (payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') return [400];
    const token = randomUUID();
    tokenEnds.set(token, clock.now() + 3_599_000);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  const store = await startStandIn(clock, async ({ path, token, body }) => {
    if (path === '/token') return grantToken(new URLSearchParams(body));
    if (!(clock.now() < tokenEnds.get(token))) return [401];
    const [, appId, asked, acknowledged] = CALL.exec(path);
    const sale = store.sold.get(asked ?? acknowledged);
    if (sale?.appId !== appId) return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (asked) return [200, describe(sale)];
    sale.acknowledged = true;
    return [204];
  });

  const account = {
    client_email: 'billing@example.org',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${store.url}/token`,
  };
  const env = { GOOGLE_KEY_FILE: store.keyFile('key.json', JSON.stringify(account)), GOOGLE_API_URL: store.url };
  return Object.assign(store, { name: 'google', env, receiptOf: async (sale) => sale.id });
}
