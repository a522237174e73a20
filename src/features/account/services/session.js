import { foldKey } from '#core/account/credentials.js';
import { api, configureApi } from '@/shared/api';
import { removeLeftoverFiles } from '@/shared/platform/localFiles';
import { eraseSecret, readSecret, writeSecret } from '@/shared/platform/secrets';
import { adoptStoreOf, eraseUserStore, openUserStore, previousUserIdOf, releaseUserStore } from '@/storage';
import { applyReminders } from './reminderSchedule';

/**
 * What the keychain holds.
 * @typedef {object} Session
 * @property {string | null} token Null once the server has refused it.
 * @property {{id: string, onboardedAt: string | null}} user As it was at sign-in.
 * @property {'key' | 'email'} provider
 * @property {string} credential The private key or the email address.
 * @property {'signedOut' | 'deleted'} [ending] Set while the device is cleared, so that a restart finishes the job.
 */

const SECRET = 'session';

const keep = (session) => writeSecret(SECRET, JSON.stringify(session));

async function clearDevice({ user, ending }) {
  const released = await (ending === 'deleted' ? eraseUserStore(user.id) : releaseUserStore(user.id));
  // A phone that cannot reach its notifications must still let the user out.
  await applyReminders([]).catch(() => {});
  await eraseSecret(SECRET);
  return { farewell: released?.kept ? 'kept' : ending };
}

/**
 * Needs no network.
 * @returns {Promise<{session?: Session, store?: object, lapsed?: Session, farewell?: 'signedOut' | 'kept' | 'deleted'}>}
 */
export async function resumeSession() {
  removeLeftoverFiles();
  const session = JSON.parse(await readSecret(SECRET));
  if (!session) return {};
  if (session.ending) return clearDevice(session);
  return session.token ? { session, store: await openUserStore(session.user.id) } : { lapsed: session };
}

/** @param {{provider: 'key', token: string} | {provider: 'email', email: string, token: string}} proof */
export async function beginSession(proof) {
  const credential = proof.email ?? foldKey(proof.token);
  const { data } = await api.post('/auth/signin', { ...proof, previousUserId: await previousUserIdOf(credential) });
  await adoptStoreOf({ credential, userId: data.user.id, previousDeleted: data.previousDeleted });
  await keep({ token: data.token, user: data.user, provider: proof.provider, credential });
}

/** @param {'signedOut' | 'deleted' | 'refused'} reason */
export async function endSession({ session, store }, reason) {
  // Not awaited, since signing out must work offline. A token that stays unused expires.
  if (reason === 'signedOut') api.post('/auth/signout').catch(() => {});
  configureApi(null);
  if (reason === 'refused') {
    // The credential stays, since this may be the only copy of a private key.
    await keep({ ...session, token: null });
    await store.close();
  } else {
    await keep({ user: { id: session.user.id }, ending: reason });
  }
  return resumeSession();
}
