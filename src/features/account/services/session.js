import { holdOnly } from '@/features/reminders';
import { api, configureApi } from '@/shared/api';
import { setLanguage } from '@/shared/copy';
import { removeLeftoverFiles } from '@/shared/platform/localFiles';
import { eraseUserStore, listUserStores, openUserStore, releaseUserStore, untilOnlyTab } from '@/storage';
import { chosenLanguage, forgetLapsed, lapsedSessions, storedSession } from './keychain';

/**
 * A journal on this device whose owner is not signed in.
 * @typedef {import('./keychain').Lapsed & {waiting?: number}} KeptJournal
 */

async function clearDevice({ user, ending }) {
  const released = await (ending === 'deleted' ? eraseUserStore(user.id) : releaseUserStore(user.id));
  // A phone that cannot reach its notifications must still let the user out.
  await holdOnly([]).catch(() => {});
  await storedSession.write(null);
  return released?.kept ? 'kept' : ending;
}

/** The key stays on the device, since this may be its only copy. */
async function setAside({ user, key, email }) {
  await lapsedSessions.update((list) => [
    { userId: user.id, key, email },
    ...list.filter(({ userId }) => userId !== user.id),
  ]);
  await storedSession.write(null);
}

/** An iPhone's keychain outlives a reinstall, so a lapsed session may have no file. @returns {Promise<KeptJournal[]>} */
async function keptJournals() {
  const byUser = new Map();
  for (const part of [...(await lapsedSessions.read()), ...(await listUserStores())]) {
    byUser.set(part.userId, { ...byUser.get(part.userId), ...part });
  }
  return [...byUser.values()];
}

async function speakChosenLanguage() {
  const language = await chosenLanguage.read();
  if (language) await setLanguage(language).catch(() => {});
}

/**
 * Needs no network.
 * @returns {Promise<{session: import('./keychain').Session, store: object}
 *   | {kept: KeptJournal[], farewell?: 'signedOut' | 'kept' | 'deleted'}>}
 */
export async function resumeSession() {
  removeLeftoverFiles();
  const session = await storedSession.read();
  if (!session?.user.onboardedAt) await speakChosenLanguage();
  if (session?.token) return { session, store: await openUserStore(session.user.id) };

  const farewell = session && (await (session.ending ? clearDevice(session) : setAside(session)));
  return { farewell, kept: await keptJournals() };
}

/** Begins to open the signed-in user's journal, which `resumeSession` then finds open. A failure recurs there. */
export async function openJournalAhead() {
  try {
    await untilOnlyTab();
    const session = await storedSession.read();
    if (session?.token) await openUserStore(session.user.id);
  } catch {}
}

/** A late change to a session that has ended since is dropped. */
export const amendSession = ({ token }, patch) =>
  storedSession.update((stored) => (stored?.token === token ? { ...stored, ...patch } : stored));

/** @param {'signedOut' | 'deleted' | 'refused'} reason */
export async function endSession({ session, store }, reason) {
  // Not awaited, since signing out must work offline. A token that stays unused expires.
  if (reason === 'signedOut') api.post('/auth/signout').catch(() => {});
  configureApi(null);
  if (reason === 'refused') {
    await amendSession(session, { token: null });
    await store.close();
  } else {
    await storedSession.write({ user: { id: session.user.id }, ending: reason });
  }
  return resumeSession();
}

export async function eraseKeptJournal(userId) {
  await eraseUserStore(userId);
  // They go on ringing while a session is lapsed.
  await holdOnly([]).catch(() => {});
  await forgetLapsed(userId);
}
