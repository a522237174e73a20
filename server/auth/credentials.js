import { instantAt } from '../instants.js';

/**
 * A way into an account, as it is stored. An account has at most one of each provider in use.
 * @typedef {{provider: 'key' | 'email', credentialHash: string}} Credential
 */

export const findCredential = (db, { credentialHash }) =>
  db.selectFrom('credentials').selectAll().where('credentialHash', '=', credentialHash).executeTakeFirst();

/** @returns {Promise<{key?: string, email?: string}>} The hashes that open the account. */
export async function credentialsOf(db, userId) {
  const inUse = await db
    .selectFrom('credentials')
    .select(['provider', 'credentialHash'])
    .where('userId', '=', userId)
    .where('replacedAt', 'is', null)
    .execute();
  return Object.fromEntries(inUse.map(({ provider, credentialHash }) => [provider, credentialHash]));
}

/** False if an account has it already. */
export async function addCredential(db, userId, credential) {
  const added = await db
    .insertInto('credentials')
    .values({ userId, ...credential })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  return added.length > 0;
}

/** Its hash stays. A forgotten key would open a new account, into which a device would then upload the journal. */
export const retireCredential = (db, credentialHash, now) =>
  db
    .updateTable('credentials')
    .set({ replacedAt: instantAt(now) })
    .where('credentialHash', '=', credentialHash)
    .execute();
