import { v4 as randomUuid, v5 as saltedHash } from 'uuid';
import { createSerial } from './serial.js';
import { openStore } from './store.js';

// A browser cannot list or rename SQLite's files, so a small database says whose each one is.
// A file's random name is also the salt of its credentials' hashes, which `credentialHash` lists with spaces.
const DIRECTORY_FILE = 'journals.db';
const DIRECTORY_SCHEMA = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS journal (file TEXT PRIMARY KEY, userId TEXT NOT NULL UNIQUE, credentialHash TEXT)`;

const opensWith = (credential, { file, credentialHash }) => credentialHash?.includes(saltedHash(credential, file));

/**
 * One database file for each user of this device.
 * @param {{openDatabaseAsync: Function, deleteDatabaseAsync: Function}} sqlite expo-sqlite, or its like.
 */
export function createUserStores(sqlite, { now } = {}) {
  const inTurn = createSerial();
  const opened = new Map();
  let directory;

  const withDirectory =
    (task) =>
    (...args) =>
      inTurn(async () => {
        if (!directory) {
          const connection = await sqlite.openDatabaseAsync(DIRECTORY_FILE);
          await connection.execAsync(DIRECTORY_SCHEMA);
          directory = connection;
        }
        return task(...args);
      });

  const findJournal = async (matches) => (await directory.getAllAsync('SELECT * FROM journal', [])).find(matches);
  const journalOf = (userId) => findJournal((journal) => journal.userId === userId);
  const journalFor = (credential) => findJournal((journal) => opensWith(credential, journal));

  async function addJournal(userId) {
    const file = randomUuid();
    await directory.runAsync('INSERT INTO journal (file, userId) VALUES (?, ?)', [file, userId]);
    return { file };
  }

  async function closeStoreOf(userId) {
    await opened.get(userId)?.close();
    opened.delete(userId);
  }

  async function open(userId) {
    if (opened.get(userId)?.isClosed() === false) return opened.get(userId);
    await closeStoreOf(userId);
    const { file } = (await journalOf(userId)) ?? (await addJournal(userId));
    opened.set(userId, await openStore(await sqlite.openDatabaseAsync(`${file}.db`), { userId, now }));
    return opened.get(userId);
  }

  async function erase(userId) {
    await closeStoreOf(userId);
    const journal = await journalOf(userId);
    if (!journal) return;
    // expo-sqlite deletes only the main file, and fails if there is none. Writing to it first makes sure of one,
    // and clears any rollback journal that a crash left beside it. A damaged file must still go.
    const connection = await sqlite.openDatabaseAsync(`${journal.file}.db`);
    await connection.execAsync('PRAGMA application_id = 0').catch(() => {});
    await connection.closeAsync();
    await sqlite.deleteDatabaseAsync(`${journal.file}.db`);
    await directory.runAsync('DELETE FROM journal WHERE file = ?', [journal.file]);
  }

  async function countWaiting(userId) {
    try {
      const { pending, failed } = await (await open(userId)).outbox.count();
      return pending + failed;
    } finally {
      await closeStoreOf(userId);
    }
  }

  async function release(userId) {
    const kept = (await countWaiting(userId)) > 0;
    if (!kept) await erase(userId);
    return { kept };
  }

  async function list() {
    const journals = await directory.getAllAsync('SELECT userId FROM journal', []);
    // A damaged file is listed too, so that it can be erased.
    for (const journal of journals) journal.waiting = await countWaiting(journal.userId).catch(() => undefined);
    return journals;
  }

  async function noteCredential(userId, credential) {
    const journal = (await journalOf(userId)) ?? (await addJournal(userId));
    if (opensWith(credential, journal)) return;
    const hashes = [journal.credentialHash, saltedHash(credential, journal.file)].join(' ');
    await directory.runAsync('UPDATE journal SET credentialHash = ? WHERE file = ?', [hashes.trim(), journal.file]);
  }

  async function adopt({ credential, userId }) {
    const earlier = await journalFor(credential);
    if (earlier && !(await journalOf(userId))) {
      await closeStoreOf(earlier.userId);
      await directory.runAsync('UPDATE journal SET userId = ? WHERE file = ?', [userId, earlier.file]);
    }
    await noteCredential(userId, credential);
  }

  return {
    /** The user's store, made if there is none. While it is open, every call gives the same one. */
    openUserStore: withDirectory(open),

    /** Closes the store and removes its file, whatever is waiting. */
    eraseUserStore: withDirectory(erase),

    /**
     * For sign-out. Closes the store, and removes its file unless changes are waiting or failed.
     * @type {(userId: string) => Promise<{kept: boolean}>}
     */
    releaseUserStore: withDirectory(release),

    /**
     * Before sign-in: the user id under which this device holds a journal for the credential, to send as
     * `previousUserId`. A credential is the key or the email address, always normalised the same way.
     * @type {(credential: string) => Promise<string | undefined>}
     */
    previousUserIdOf: withDirectory(async (credential) => (await journalFor(credential))?.userId),

    /**
     * After every sign-in, before `openUserStore`. If the credential had another user id here, the server has lost
     * that account, so the journal passes to the new id and is uploaded again. Erase a deleted account's first.
     * @type {(signIn: {credential: string, userId: string}) => Promise<void>}
     */
    adoptStoreOf: withDirectory(adopt),

    /** For a way in that was added while signed in. @type {(userId: string, credential: string) => Promise<void>} */
    noteCredentialOf: withDirectory(noteCredential),

    /**
     * Every journal on this device, with its count of unsynced entries. It closes them, so nobody may be signed in.
     * @type {() => Promise<{userId: string, waiting?: number}[]>}
     */
    listUserStores: withDirectory(list),
  };
}
