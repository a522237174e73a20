import { eraseSecret, readSecret, writeSecret } from '@/shared/platform/secrets';
import { createSerial } from '@/storage/serial';

/**
 * The key and the address are there only if they were typed or made on this device: the server has just their hashes.
 * @typedef {object} Session
 * @property {string | null} token Null once the server has refused it.
 * @property {{id: string, onboardedAt: string | null}} user `onboardedAt` is set once the server has the profile.
 * @property {string} [key]
 * @property {string} [email]
 * @property {{key: boolean, email: boolean}} [waysIn] What the account had when the server was last asked.
 * @property {'signedOut' | 'deleted'} [ending] Set while the device is cleared, so that a restart finishes the job.
 *
 * @typedef {{userId: string, key?: string, email?: string}} Lapsed What is left of a session that the server refused.
 */

const inTurn = createSerial();

/** One JSON value in the keychain. `update(change)` stores and gives `change(value)`; null erases it. */
function keychainEntry(name, upgrade = (value) => value) {
  const read = async () => upgrade(JSON.parse(await readSecret(name)));
  const update = (change) =>
    inTurn(async () => {
      const value = change(await read());
      await (value === null ? eraseSecret(name) : writeSecret(name, JSON.stringify(value)));
      return value;
    });
  return { read, update, write: (value) => update(() => value) };
}

/** Release 1.0 stored its one way in as `provider` and `credential`. */
function upgradeSession(stored) {
  if (!stored?.provider) return stored;
  const { provider, credential, ...session } = stored;
  return { ...session, [provider]: credential };
}

export const storedSession = keychainEntry('session', upgradeSession);

/** A list of Lapsed. It is apart from the session, so that another person's sign-in erases nobody's only key. */
export const lapsedSessions = keychainEntry('lapsed', (list) => list ?? []);

/** The language picked on Welcome, which holds until a profile has one. */
export const chosenLanguage = keychainEntry('language');

export const forgetLapsed = (...userIds) =>
  lapsedSessions.update((list) => list.filter(({ userId }) => !userIds.includes(userId)));
