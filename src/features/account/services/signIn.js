import { foldKey } from '#core/account/credentials.js';
import { api } from '@/shared/api';
import { adoptStoreOf, previousUserIdOf } from '@/storage';
import { forgetLapsed, lapsedSessions, storedSession } from './keychain';
import { eraseKeptJournal } from './session';

async function knownUserOf(credential) {
  const lapsed = (await lapsedSessions.read()).find(({ key, email }) => [key, email].includes(credential));
  return (await previousUserIdOf(credential)) ?? lapsed?.userId;
}

/**
 * @param {{provider: 'key', token: string} | {provider: 'email', email: string, token: string}} proof
 * @param {{onlyToJournal?: boolean}} [options] With `onlyToJournal`, an account that has no journal is not entered.
 * @returns {Promise<{signedIn: boolean, previousDeleted: boolean}>}
 */
export async function beginSession(proof, { onlyToJournal = false } = {}) {
  const credential = proof.email ?? foldKey(proof.token);
  const previousUserId = await knownUserOf(credential);
  const { token, user, previousDeleted } = (await api.post('/auth/signin', { ...proof, previousUserId })).data;
  if (previousDeleted) await eraseKeptJournal(previousUserId);

  const hasJournal = user.onboardedAt || (previousUserId && !previousDeleted);
  if (onlyToJournal && !hasJournal) {
    api.post('/auth/signout', undefined, { headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
    return { signedIn: false, previousDeleted };
  }

  await adoptStoreOf({ credential, userId: user.id });
  await storedSession.write({ token, user, [proof.provider]: credential });
  await forgetLapsed(user.id, previousUserId);
  return { signedIn: true, previousDeleted };
}
